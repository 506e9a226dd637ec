import type { NumberedLine, Tag } from '@/lib/script';
import { insertion, sliceOf } from '@/lib/text/edits';
import type { BracketFinding } from '../../analysis/repair/brackets';
import { changeFix, lineFix } from '../../fixes';
import type { DraftFix, Handlers } from '../handler';
import { quote } from '../../wording';
import { looseBracketFixes, spokenEnd } from './bracket-fixes';
import { TOO_DEEP } from './expressions';

/** Other languages end a condition with `[endif]` and the like. */
function closingFixes(where: NumberedLine, open: Tag): DraftFix[] {
  const { line } = where;
  const foreign = line.markup!.tags.findLast((tag) => tag.start >= open.end && /if\]$/i.test(sliceOf(line.text, tag)));
  return [
    ...(foreign ? [changeFix(where, foreign, '[/if]')] : []),
    lineFix(where, 'Add [/if]', insertion(Math.max(open.end, spokenEnd(line)), '[/if]')),
  ];
}

export const BRACKET_HANDLERS: Handlers<BracketFinding> = {
  'loose-bracket': {
    code: 'unbalanced_bracket',
    severity: () => 'error',
    describe({ where, span, bracket, loose }, { version }) {
      if (bracket.type === 'nesting') return { message: TOO_DEEP, fixes: [] };
      const ending = bracket.type === 'unclosed' ? 'is never closed' : 'closes nothing';
      return {
        message: `This ${quote(sliceOf(where.line.text, span))} ${ending}.`,
        fixes: looseBracketFixes(where, bracket, loose, version),
      };
    },
  },
  'aside-over-lines': {
    code: 'unbalanced_bracket',
    describe: ({ where, span }) => ({
      message: `This ${quote(sliceOf(where.line.text, span))} closes on a later line. The game shows each line on its own.`,
      fixes: [],
    }),
  },
  'unpaired-condition-tag': {
    code: 'unbalanced_bracket',
    describe: ({ where, tag }) =>
      tag.name === 'if'
        ? {
            message: 'This [if] has no [/if], so the game will ignore the condition.',
            fixes: closingFixes(where, tag),
          }
        : { message: `This [${tag.name}] has no [if …] before it.`, fixes: [] },
  },
};
