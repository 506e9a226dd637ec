import { insertion, sliceOf } from '@/lib/text/edits';
import type { BracketFinding } from '../../analysis/repair/brackets';
import { lineFix } from '../fixes';
import type { Handlers } from '../handler';
import { quote } from '../wording';
import { looseBracketFixes, spokenEnd } from './bracket-fixes';
import { TOO_DEEP } from './expressions';

export const BRACKET_HANDLERS: Handlers<BracketFinding> = {
  'loose-bracket': {
    code: 'unbalanced_bracket',
    severity: () => 'error',
    describe({ spot, span, bracket, loose }, { version }) {
      if (bracket.type === 'nesting') return { message: TOO_DEEP, fixes: [] };
      const ending = bracket.type === 'unclosed' ? 'is never closed' : 'closes nothing';
      return {
        message: `This ${quote(sliceOf(spot.line.text, span))} ${ending}.`,
        fixes: looseBracketFixes(spot, bracket, loose, version),
      };
    },
  },
  'aside-over-lines': {
    code: 'unbalanced_bracket',
    describe: ({ spot, span }) => ({
      message: `This ${quote(sliceOf(spot.line.text, span))} closes on a later line. The game shows each line on its own.`,
      fixes: [],
    }),
  },
  'unpaired-condition-tag': {
    code: 'unbalanced_bracket',
    describe: ({ spot, tag }) =>
      tag.name === 'if'
        ? {
            message: 'This [if] has no [/if], so the game will ignore the condition.',
            fixes: [lineFix(spot, 'Add [/if]', insertion(Math.max(tag.end, spokenEnd(spot.line)), '[/if]'))],
          }
        : { message: `This [${tag.name}] has no [if …] before it.`, fixes: [] },
  },
};
