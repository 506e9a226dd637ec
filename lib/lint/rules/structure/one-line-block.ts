import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { headerEnd } from '../../recover/tree/faults';
import type { Rule } from '../../rule';
import { onTreeSlips, type TreeFacts } from './tree-slips';

export const oneLineBlock: Rule<TreeFacts> = {
  check: 'one-line-block',
  code: 'invalid_syntax',
  on: onTreeSlips(['one-line']),
  describe({ where, slip }) {
    const { line } = where;
    const colon = headerEnd(line) ?? headerEnd(slip.node.line)!;
    const split = replacement({ start: colon, end: colon + 2 }, `\n${'\t'.repeat(line.depth + 1)}`);
    return {
      message: `What belongs to this "${slip.node.line.kind}" must stand on an indented line under it.`,
      fixes: [lineFix(where, 'Move it to its own line', split)],
    };
  },
};
