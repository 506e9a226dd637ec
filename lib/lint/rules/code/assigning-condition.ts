import { quote } from '../../wording';
import { isTested } from './assignments';
import { codeRule } from './source';

export const assigningCondition = codeRule({
  check: 'assigning-condition',
  code: 'misread_syntax',
  onCode: {
    assignment: (part) =>
      part.purpose !== 'statement' && isTested(part) && { span: part.node.operator, operator: part.node.operator },
  },
  describe: ({ operator }, source) => ({
    message: `${quote(operator.text)} sets a value, so the game changes it here and compares nothing.`,
    fixes: operator.text === '=' ? source.change(operator, '==') : [],
  }),
});
