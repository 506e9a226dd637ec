import type { NumberedLine } from '@/lib/script';
import { sliceOf, type Span } from '@/lib/text/edits';
import type { SpellingFinding } from '../../analysis/spelling';
import { changeFix } from '../../fixes';
import type { Handlers } from '../handler';
import { didYouMean, quote } from '../../wording';

const HIDDEN_CHARACTER = /\p{Cf}|[^\S ]/u;

const written = ({ where, span }: { where: NumberedLine; span: Span }): string => sliceOf(where.line.text, span);

const advice = (typed: string, meant: string): string =>
  HIDDEN_CHARACTER.test(typed) ? ' It holds a hidden character.' : didYouMean([meant]);

export const SPELLING_HANDLERS: Handlers<SpellingFinding> = {
  'misspelt-speaker': {
    code: 'misspelt_name',
    subject: written,
    describe: (finding) => ({
      message: `To the game, ${quote(written(finding))} is another speaker.${advice(written(finding), finding.name)}`,
      fixes: [changeFix(finding.where, finding.span, finding.name)],
    }),
  },
  'misspelt-value': {
    code: 'misspelt_name',
    subject: written,
    describe: (finding) => ({
      message: `No script sets ${finding.member} to ${quote(written(finding))}, so this never matches.${advice(written(finding), finding.name)}`,
      fixes: [changeFix(finding.where, finding.span, finding.name)],
    }),
  },
};
