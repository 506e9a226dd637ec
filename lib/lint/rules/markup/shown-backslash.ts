import { changeFix } from '../../fixes';
import type { Rule } from '../../rule';

export const shownBackslash: Rule = {
  check: 'shown-backslash',
  code: 'misread_syntax',
  on: {
    narration(where, { version }) {
      const { text, head } = where.line;
      const isContinued = version === 3 && where.parent?.line.kind === 'speech';
      return isContinued && text.startsWith('\\-', head) && { where, span: { start: head, end: head + 2 } };
    },
  },
  describe: ({ where, span }) => ({
    message: 'Version 3 shows this backslash on a continued line. A longer dash needs none.',
    fixes: [changeFix(where, span, '–')],
  }),
};
