import { insertion } from '@/lib/text/edits';
import { changeFix, lineFix, ranked } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { tagFaults, type TagFault } from './model/tag-faults';
import { removeFix, shownAsText } from './model/tag-fixes';

export const unopenedTag: Rule<TagFault> = {
  check: 'unopened-tag',
  code: 'misread_syntax',
  on: tagFaults('unopened-tag'),
  describe({ where, span, use, uses }) {
    // Two closers in a row: the first was meant to open.
    const next = uses.slice(uses.indexOf(use) + 1).find(({ meant }) => meant === use.meant);
    const canOpen = use.written.known!.takes === 'nothing' || use.written.known!.takes === 'options';
    const opener = `[${use.meant}]`;
    const isFirstOfTwo = canOpen && next?.written.isCloser === true && next.span.start > span.end;
    const opening = canOpen
      ? [lineFix(where, `Add ${quote(opener)} at the start`, insertion(where.line.speechStart, opener))]
      : [];
    const isRepeat = uses[uses.indexOf(use) - 1]?.written.text === use.written.text;
    const fixes = isFirstOfTwo ? [changeFix(where, span, opener), removeFix(use)] : [removeFix(use), ...opening];
    return {
      message: `${shownAsText(use)} No ${opener} is open here.`,
      fixes: ranked(fixes, isFirstOfTwo || (isRepeat && where.line.text.endsWith(use.written.text, span.start))),
    };
  },
};
