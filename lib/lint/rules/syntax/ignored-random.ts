import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

export const ignoredRandom: Rule = {
  check: 'ignored-random',
  code: 'misread_syntax',
  on: {
    withPercent: (where) =>
      !where.line.isRandom && { where, span: { start: where.line.start, end: where.line.head - 1 } },
  },
  describe({ where }) {
    const { line } = where;
    const split = replacement({ start: line.head - 1, end: line.head }, `\n${'\t'.repeat(line.depth + 1)}`);
    return {
      message: 'The game ignores "%" before this kind of line, so it is not random.',
      fixes: line.kind === 'mutation' ? [lineFix(where, 'Make it a "%" block', split)] : [],
    };
  },
};
