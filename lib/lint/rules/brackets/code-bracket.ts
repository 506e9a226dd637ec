import { sliceOf } from '@/lib/text/edits';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { expressionFixes, TOO_DEEP } from './code-fixes';
import { faultyCode, type FaultyCode } from './faulty-code';

const ENDINGS: Record<string, string> = {
  unclosed: 'is never closed',
  unopened: 'closes nothing',
  mismatched: 'does not match the bracket that is open',
};

export const codeBracket: Rule<FaultyCode> = {
  check: 'code-bracket',
  code: 'unbalanced_bracket',
  on: faultyCode(({ cause }) => cause.type === 'bracket'),
  severity: () => 'error',
  describe({ where, span, code }, context) {
    const ending = ENDINGS[code.expression.fault!.type];
    return {
      message: ending ? `This ${quote(sliceOf(where.line.text, span))} ${ending}.` : TOO_DEEP,
      fixes: expressionFixes(where, code, context),
    };
  },
};
