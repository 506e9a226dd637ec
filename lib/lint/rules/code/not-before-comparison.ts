import { isKnown, mayBeFlag, withoutDoubleNots } from '@/lib/typing';
import { quote } from '../../wording';
import { isEquality, regrouped } from './regrouping';
import { around, codeRule } from './source';

export const notBeforeComparison = codeRule({
  check: 'not-before-comparison',
  code: 'misread_syntax',
  onCode: {
    comparison({ node, operator, parts }) {
      if (node.kind !== 'comparison' || node.left.kind !== 'not' || parts[1].written !== node.right) return false;
      const not = withoutDoubleNots(node.left);
      const types = parts.map(({ type }) => type);
      // `not a == b` means the same in either order only when both are flags.
      if (not.kind !== 'not' || (isEquality(operator) && types.every(mayBeFlag) && types.some(isKnown))) return false;
      return {
        span: node,
        not,
        operator,
        regroup: () => around({ start: not.operand.start, end: node.end }, '(', ')'),
      };
    },
  },
  describe: (finding, source) => ({
    message: `The game applies ${quote(finding.not.operator.text)} to ${source.quoted(finding.not.operand)} alone, before ${quote(finding.operator)}. Put the comparison in brackets.`,
    fixes: source.fix('Bracket the comparison', regrouped(finding, source)),
  }),
});
