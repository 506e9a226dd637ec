import { codeRule } from './source';

export const divisionByZero = codeRule({
  check: 'division-by-zero',
  code: 'wrong_type',
  onCode: {
    arithmetic({ node, operator, ownType, parts }) {
      const divisor = (operator === '/' || operator === '%') && ownType.base === 'int' && parts[1].node;
      return divisor && divisor.kind === 'literal' && divisor.value === 0 && { span: node };
    },
  },
  describe: () => ({ message: 'The game fails on a division by zero.' }),
});
