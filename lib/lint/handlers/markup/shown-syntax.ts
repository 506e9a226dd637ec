import { sliceOf } from '@/lib/text/edits';
import type { ShownSyntax } from '../../analysis/markup/shown-syntax';
import { changeFix } from '../../fixes';
import type { Handlers } from '../handler';
import { quote } from '../../wording';

export const SHOWN_SYNTAX_HANDLERS: Handlers<ShownSyntax> = {
  'single-braces': {
    code: 'misread_syntax',
    describe({ where, span }) {
      const written = sliceOf(where.line.text, span);
      return {
        message: `The game will show ${quote(written)} as text. A value needs two braces on each side.`,
        fixes: [changeFix(where, span, `{${written}}`)],
      };
    },
  },
  'shown-backslash': {
    code: 'misread_syntax',
    describe: ({ where, span }) => ({
      message: 'Version 3 shows this backslash on a continued line. A longer dash needs none.',
      fixes: [changeFix(where, span, '–')],
    }),
  },
};
