import { replacement, shiftedSpan, sliceOf, type Span } from '@/lib/text/edits';
import { asGuess, lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { branchAt } from './model/branches';
import { caseClaims } from './model/claims';

/** `removal` takes a comma with the value. */
export const coveredValue: Rule<{ removal: Span }> = {
  check: 'covered-value',
  code: 'broken_flow',
  on: {
    when(where, { section }) {
      const at = branchAt(section, where).coveredValue;
      if (at === undefined) return null;
      const [code] = where.line.code;
      const spans = caseClaims(code.expression).map(({ span }) => shiftedSpan(span, code.start));
      const span = spans[at];
      const removal = at > 0 ? { start: spans[at - 1].end, end: span.end } : { start: span.start, end: spans[1].start };
      return { where, span, removal };
    },
  },
  describe({ where, span, removal }) {
    const value = quote(sliceOf(where.line.text, span));
    return {
      message: `The game never takes this case for ${value}, which is already covered before it.`,
      fixes: [asGuess(lineFix(where, `Remove ${value} here`, replacement(removal, '')))],
    };
  },
};
