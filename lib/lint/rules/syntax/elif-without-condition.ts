import type { Rule } from '../../rule';
import { asElifFixes } from './as-elif';

export const elifWithoutCondition: Rule = {
  check: 'elif-without-condition',
  code: 'misread_syntax',
  on: { elif: (where) => where.line.code.length === 0 && { where, span: where.line } },
  describe: ({ where }) => ({
    message: 'The game finds nothing to test after this "elif", so it always plays. Write one like "elif gold > 5".',
    fixes: asElifFixes(where, 'Add the space'),
  }),
};
