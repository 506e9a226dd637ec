import { codeRule } from './source';

export const noValue = codeRule({
  check: 'no-value',
  code: 'wrong_type',
  onCode: { unusable: ({ node, ownType }) => ownType.base === 'void' && { span: node, node } },
  describe: ({ node }, source) => ({
    message: `${source.quoted(node)} does something but gives no value, so the game has none to use here.`,
  }),
});
