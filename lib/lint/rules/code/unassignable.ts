import { hindranceTo } from './assignments';
import { codeRule } from './source';

export const unassignable = codeRule({
  check: 'unassignable',
  code: 'misread_syntax',
  onCode: {
    assignment(part, context) {
      const { left, operator } = part.node;
      return (
        left.kind !== 'name' &&
        left.kind !== 'missing' &&
        hindranceTo(part, context) === 'no-name' && { span: operator, left }
      );
    },
  },
  describe: ({ left }, source) => ({
    message: `The game fails to set ${source.quoted(left)}. Only a name can stand before "=".`,
  }),
});
