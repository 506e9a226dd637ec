import { insertion } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

export const unclosedJumpValue: Rule = {
  check: 'unclosed-jump-value',
  code: 'invalid_syntax',
  on: {
    withComputedJump(where) {
      const span = where.line.jump!;
      const { target } = span;
      return (
        target[0] === '{' && target[1] === '{' && !target.includes('}}') && { where, span, refused: !where.ignored }
      );
    },
  },
  describe: ({ where, span }) => ({
    message: 'This "{{" is never closed.',
    fixes: [lineFix(where, 'Close with "}}"', insertion(span.end, where.line.text[span.end - 1] === '}' ? '}' : '}}'))],
  }),
};
