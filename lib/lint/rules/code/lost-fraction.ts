import { setsProperty } from './assignments';
import { codeRule } from './source';

export const lostFraction = codeRule({
  check: 'lost-fraction',
  code: 'wrong_type',
  onCode: {
    assignment(part, context) {
      const {
        node: { right },
        operator,
      } = part;
      if (right.kind !== 'literal' || right.type !== 'float' || Number.isInteger(right.value)) return false;
      const [target] = part.parts;
      return (
        target.type.base === 'int' &&
        operator !== '*=' &&
        operator !== '/=' &&
        setsProperty(part, context) && { span: right, target }
      );
    },
  },
  describe: ({ target }, source) => ({
    message: `${source.quoted(target.node)} holds whole numbers, so the game drops the fraction.`,
  }),
});
