import { escapeEdit, isIdentifier, nameSpan } from '@/lib/script';
import { changeFix, lineFix, ranked } from '../../fixes';
import type { Rule } from '../../rule';
import { KEEP_AS_TEXT } from '../../wording';

export const badUsing: Rule = {
  check: 'bad-using',
  code: 'invalid_syntax',
  on: { using: (where) => !isIdentifier(where.line.name) && { where, span: where.line, refused: true } },
  describe({ where }) {
    const { line } = where;
    const name = line.name.slice(0, -1);
    const keep = lineFix(where, KEEP_AS_TEXT, escapeEdit(line));
    return {
      message: 'After "using" the game expects one name, as in "using GameState". To have it spoken, put "\\" first.',
      fixes: isIdentifier(name)
        ? ranked([changeFix(where, nameSpan(line), name), keep], /^[A-Z]/.test(name))
        : ranked([keep], /^[a-z]+ [a-z]/.test(name)),
    };
  },
};
