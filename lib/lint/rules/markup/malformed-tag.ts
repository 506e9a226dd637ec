import { replacement } from '@/lib/text/edits';
import { asGuess, lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { KEEP_AS_TEXT, quote } from '../../wording';
import { tagFaults, type TagFault } from './model/tag-faults';
import { meantText, rewriteFix, shownAsText } from './model/tag-fixes';
import { isSoundValue } from './model/tag-values';

export const malformedTag: Rule<TagFault> = {
  check: 'malformed-tag',
  code: 'misread_syntax',
  on: tagFaults('malformed-tag'),
  subject: ({ use }) => use.written.name,
  describe({ where, span, use }, { scope, version }) {
    const known = use.written.known!;
    const { text, value, isCloser } = use.written;
    const isTaken = known.isAddons && !isCloser && text.startsWith(`[${known.name}`);
    const canRewrite =
      isCloser || (value === '' ? known.takes === 'nothing' || known.takes === 'options' : known.takes !== 'nothing');
    const fits = canRewrite && (isCloser || value === '' || isSoundValue(known, value, scope, version));
    const form = fits ? meantText(use) : `[${known.name}${known.takes === 'nothing' ? '' : '=…'}]`;
    const asText = lineFix(where, KEEP_AS_TEXT, replacement(span, `\\${text.slice(0, -1)}\\]`));
    return {
      message: isTaken
        ? `The game takes ${quote(text)} for its ${known.name} tag, with no value. That is written ${quote(form)}.`
        : `${shownAsText(use)} The tag is written ${quote(form)}.`,
      fixes: [...(fits ? [rewriteFix(use)] : []), asGuess(asText)],
    };
  },
};
