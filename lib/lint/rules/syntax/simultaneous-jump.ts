import { contentOf } from '@/lib/script';
import type { Rule } from '../../rule';

export const simultaneousJump: Rule = {
  check: 'simultaneous-jump',
  code: 'invalid_syntax',
  on: {
    withSigns: (where) =>
      where.line.isSimultaneous &&
      contentOf(where.line).includes(' =>') && { where, span: where.line.jump ?? where.line, refused: !where.ignored },
  },
  describe: () => ({ message: 'A "|" line cannot jump. Put the jump on the line that it joins.', fixes: [] }),
};
