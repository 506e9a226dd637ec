import { groupBy } from '@/lib/collections';
import { across, type Script, type Section } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import type { Found, Report } from '../analysis';
import { NO_COUNTS, type Counts } from '../census';

/** With no `first`, the other use is in another file. `repeat` counts the key's findings in this file, from 1. */
export type RepeatedId = Found<'repeated-id', { key: string; first: NumberedLine | undefined; repeat: number }>;

export const idOf = ({ line }: NumberedLine): string => line.markup!.id!.key;

export function countIds({ ids }: Section): Counts {
  if (ids.length === 0) return NO_COUNTS;
  const counts = new Map<string, number>();
  for (const node of ids) if (!node.ignored) counts.set(idOf(node), (counts.get(idOf(node)) ?? 0) + 1);
  return counts;
}

/** A second version has its original's ids, so it is only held against itself. */
export function findRepeatedIds(script: Script, report: Report<RepeatedId>, repeated: Counts): void {
  const { isSecondVersion } = script;
  const uses = across(script, ({ ids }) =>
    ids.filter((node) => !node.ignored && (isSecondVersion || repeated.has(idOf(node)))),
  );
  for (const [key, spots] of groupBy(uses, idOf)) {
    const isUsedElsewhere = !isSecondVersion && repeated.get(key)! > spots.length;
    spots.slice(isUsedElsewhere ? 0 : 1).forEach((where, index) => {
      const first = where === spots[0] ? undefined : spots[0];
      report({
        check: 'repeated-id',
        where,
        span: where.line.markup!.id!,
        refused: true,
        key,
        first,
        repeat: index + 1,
      });
    });
  }
}
