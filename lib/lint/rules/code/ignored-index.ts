import { isApplied } from '@/lib/typing';
import { bracketsOf, indexCallFix } from './index-calls';
import { codeRule } from './source';

export const ignoredIndex = codeRule({
  check: 'ignored-index',
  code: 'misread_syntax',
  onCode: {
    index: (part) =>
      part.node.target.kind !== 'index' && !isApplied(part.node) && { span: bracketsOf(part.node), part },
  },
  describe: ({ part }, source) => ({
    message: `"[ ]" only works straight after a name, so the game ignores this and uses all of ${source.quoted(part.node.target)}.`,
    fixes: indexCallFix([part], source),
  }),
});
