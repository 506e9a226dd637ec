import { escapeEdit, isIdentifier, nameSpan } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import type { RefusedFinding } from '../../analysis/syntax/refused';
import { changeFix, lineFix } from '../../fixes';
import type { Handlers } from '../handler';
import { KEEP_AS_TEXT, quote } from '../../wording';

export const REFUSED_HANDLERS: Handlers<RefusedFinding> = {
  'bad-cue-name': {
    code: 'invalid_syntax',
    describe({ where, span, names }) {
      const { name, text, start } = where.line;
      const commentAt = name.indexOf(' #');
      const keepComment = commentAt < 0 ? [] : [insertion(0, `${text.slice(0, start)}${name.slice(commentAt + 1)}\n`)];
      return {
        message: /^\d/.test(name)
          ? "A cue's name cannot start with a digit."
          : 'A cue\'s name can only hold plain letters, digits and "_".',
        fixes: names.map((to) => lineFix(where, `Rename to ${quote(to)}`, ...keepComment, replacement(span, to))),
      };
    },
  },
  'lone-id': {
    code: 'invalid_syntax',
    describe({ where, above }) {
      const message = 'A line id must share its line with the speech that it names.';
      if (above?.index !== where.index - 1 || above.line.kind !== 'speech' || above.line.markup?.id)
        return { message, fixes: [] };
      const gap = { start: above.line.end - above.line.text.length - 1, end: where.line.head };
      return { message, fixes: [lineFix(where, 'Join to the line above', replacement(gap, ' '))] };
    },
  },
  'bad-using': {
    code: 'invalid_syntax',
    describe({ where }) {
      const { line } = where;
      const name = line.name.slice(0, -1);
      return {
        message: 'The game reads this as the name of an autoload, because it starts with "using".',
        fixes: [
          ...(isIdentifier(name) ? [changeFix(where, nameSpan(line), name)] : []),
          lineFix(where, KEEP_AS_TEXT, escapeEdit(line)),
        ],
      };
    },
  },
  'unclosed-jump-value': {
    code: 'invalid_syntax',
    describe: ({ where, span }) => ({
      message: 'This "{{" is never closed.',
      fixes: [
        lineFix(where, 'Close with "}}"', insertion(span.end, where.line.text[span.end - 1] === '}' ? '}' : '}}')),
      ],
    }),
  },
  'simultaneous-jump': {
    code: 'invalid_syntax',
    describe: () => ({ message: 'A "|" line cannot jump. Put the jump on the line that it joins.', fixes: [] }),
  },
  'unread-gate': {
    code: 'invalid_syntax',
    describe: () => ({ message: 'The game cannot find where the condition on this response ends.', fixes: [] }),
  },
};
