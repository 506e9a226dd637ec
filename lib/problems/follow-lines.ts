import { groupBy } from '@/lib/collections';
import { sharedEnds } from '@/lib/text/shared-ends';

type Lines = readonly string[];

/** How many neighbours must agree, above and below, for two lines to be paired. */
type Surroundings = readonly (readonly [above: number, below: number])[];

/** The strictest first. */
// prettier-ignore
const SURROUNDINGS = {
  anywhere: [[3, 3], [1, 1], [2, 0], [0, 2], [1, 0], [0, 1], [0, 0]],
  'same scene': [[3, 3], [0, 2]],
} as const satisfies Record<string, Surroundings>;

function indexesOf(texts: ReadonlySet<string>, lines: Lines, from: number, to: number): number[] {
  const found: number[] = [];
  for (let index = from; index < to; index++) if (texts.has(lines[index])) found.push(index);
  return found;
}

/** Pairs lines that read the same, one to one. Their neighbours tell twins apart, and then their order. */
function pairTwins(
  before: Lines,
  olds: number[],
  after: Lines,
  news: number[],
  surroundings: Surroundings,
): Map<number, number> {
  const pairs = new Map<number, number>();
  let unpaired = news;
  for (const [above, below] of surroundings) {
    const keyOf = (lines: Lines, index: number): string =>
      JSON.stringify([lines.slice(Math.max(0, index - above), index), lines.slice(index, index + below + 1)]);
    const waiting = groupBy([...unpaired].reverse(), (index) => keyOf(after, index));
    for (const old of olds) {
      const match = pairs.has(old) ? undefined : waiting.get(keyOf(before, old))?.pop();
      if (match !== undefined) pairs.set(old, match);
    }
    unpaired = [...waiting.values()].flat().sort((a, b) => a - b);
  }
  return pairs;
}

/** Where each of the `wanted` lines of `before` stands in `after`, all counted from 0. A changed line has no entry. */
export function followLines(
  before: Lines,
  after: Lines,
  wanted: readonly number[],
  reach: keyof typeof SURROUNDINGS = 'anywhere',
): Map<number, number> {
  const growth = after.length - before.length;
  const { head: start, tail } = sharedEnds(before, after);
  const end = before.length - tail;

  const texts = new Set(wanted.filter((index) => index >= start && index < end).map((index) => before[index]));
  const moves = pairTwins(
    before,
    indexesOf(texts, before, start, end),
    after,
    indexesOf(texts, after, start, end + growth),
    SURROUNDINGS[reach],
  );
  for (const index of wanted) {
    if (index < start) moves.set(index, index);
    else if (index >= end) moves.set(index, index + growth);
  }
  return moves;
}
