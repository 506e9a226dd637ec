import { MAX_LINE_LENGTH } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import type { Rule } from '../../rule';

export const longLine: Rule = {
  check: 'long-line',
  code: 'misread_syntax',
  severity: () => 'warning',
  on: { overlong: (where) => ({ where, span: where.line }) },
  describe: () => ({
    message: `This line is past the limit of ${countOf(MAX_LINE_LENGTH, 'character')}, so it is not checked. Split it up.`,
    fixes: [],
  }),
};
