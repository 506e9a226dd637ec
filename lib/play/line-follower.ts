import { distance } from 'fastest-levenshtein';
import { followLines } from '@/lib/problems/follow-lines';
import type { Script } from '@/lib/project';

/** How far from a retyped line an unchanged one is looked for. */
const STEPS = [-1, 1, -2, 2, -3, 3];

/** Indenting a block does not make its lines others. */
const linesOf = ({ content }: Script): string[] => content.split('\n').map((line) => line.trim());

/** Where each of these lines stands after an edit, even one that was retyped. A deleted line has no entry. All count from 1. */
export function followThroughEdit(before: Script, after: Script, lines: readonly number[]): Map<number, number> {
  if (before.content === after.content) return new Map(lines.map((line) => [line, line]));
  const [olds, news] = [linesOf(before), linesOf(after)];
  const around = (index: number): number[] =>
    STEPS.map((step) => index + step).filter((other) => other >= 0 && other < olds.length);
  const indexes = [...new Set(lines)].map((line) => line - 1);
  const kept = followLines(olds, news, [...new Set(indexes.flatMap((index) => [index, ...around(index)]))]);
  const isNew = (index: number): boolean =>
    index >= 0 && index < news.length && !followLines(news, olds, [index]).has(index);
  const retyped = (index: number): number | undefined =>
    around(index)
      .flatMap((other) => (kept.has(other) ? [kept.get(other)! + index - other] : []))
      .concat(olds.length === news.length ? [index] : [])
      .filter((place) => isNew(place) && news[place] !== '')
      .sort((a, b) => distance(olds[index], news[a]) - distance(olds[index], news[b]))[0];
  return new Map(
    indexes.flatMap((index): [number, number][] => {
      const now = kept.get(index) ?? retyped(index);
      return now === undefined ? [] : [[index + 1, now + 1]];
    }),
  );
}
