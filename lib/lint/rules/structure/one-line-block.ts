import type { Line } from '@/lib/script';
import { replacement, type Span } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { headerEnd } from '../../recover/tree/faults';
import type { Rule } from '../../rule';
import { onTreeSlips, type TreeFacts } from './tree-slips';

function colonIn(line: Line): Span {
  const start = headerEnd(line) ?? line.end;
  return { start, end: Math.min(start + 2, line.end) };
}

export const oneLineBlock: Rule<TreeFacts> = {
  check: 'one-line-block',
  code: 'invalid_syntax',
  on: onTreeSlips(['one-line'], colonIn),
  describe({ where, span, slip }) {
    const { line } = where;
    const split = replacement(span, `\n${'\t'.repeat(line.depth + 1)}`);
    return {
      message: `What belongs to this "${slip.node.line.kind}" must stand on an indented line under it.`,
      fixes: [lineFix(where, 'Move it to its own line', split)],
    };
  },
};
