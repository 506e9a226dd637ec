import { escapeColonEdits } from '@/lib/script';
import { insertion, replacement, shifted } from '@/lib/text/edits';
import type { CloserFault } from '../../analysis/markup/closers';
import type { TagUse } from '../../analysis/markup/written-tag';
import { changeFix, editFix, lineFix } from '../../fixes';
import type { DraftFix, Handlers } from '../handler';
import { quote } from '../../wording';

const closerOf = ({ meant }: TagUse): string => `[/${meant}]`;

const shown = ({ written }: TagUse): string => `The game will show ${quote(written.text)} as text.`;

const removeFix = ({ node, span, written }: TagUse): DraftFix =>
  lineFix(node, `Remove ${quote(written.text)}`, replacement(span, ''));

export const CLOSER_HANDLERS: Handlers<CloserFault> = {
  'needless-closer': {
    code: 'misread_syntax',
    subject: ({ use }) => use.written.name,
    describe: ({ use }) => ({ message: `${shown(use)} [${use.meant}] needs no closer.`, fixes: [removeFix(use)] }),
  },
  'unopened-tag': {
    code: 'misread_syntax',
    describe: ({ use }) => ({ message: `${shown(use)} No [${use.meant}] is open here.`, fixes: [removeFix(use)] }),
  },
  'reopened-tag': {
    code: 'misread_syntax',
    describe: ({ where, span, use }) => ({
      message: `[${use.meant}] is opened twice and never closed, so it runs to the end of the speech.`,
      fixes: [changeFix(where, span, closerOf(use))],
    }),
  },
  'wrong-closer': {
    code: 'misread_syntax',
    describe({ where, span, use, open, crossed, isOpenFurtherOut }) {
      const closeFirst = editFix(`Close [${open.meant}] first`, [
        insertion(where.offset + span.start, closerOf(open)),
        ...(crossed ? [shifted(replacement(crossed.span, ''), crossed.node.offset)] : []),
      ]);
      return {
        message: `${shown(use)} The tag that is open here is [${open.meant}].`,
        fixes: [isOpenFurtherOut ? closeFirst : changeFix(where, span, closerOf(open))],
      };
    },
  },
  'tag-split-by-colon': {
    code: 'misread_syntax',
    describe({ where, use, closer }) {
      const { line } = where;
      const aroundSpeech = lineFix(
        where,
        'Move the tag after the speaker',
        replacement(use.span, ''),
        insertion(line.speechStart, use.written.text),
      );
      return {
        message: `The game takes all before the colon for the speaker, this tag too, and shows ${quote(closer.written.text)} as text.`,
        fixes: [lineFix(where, 'Escape the colon', ...escapeColonEdits(line)), aroundSpeech],
      };
    },
  },
};
