import { isReachable } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';

export const sealedValue = codeRule({
  check: 'sealed-value',
  code: 'unknown_member',
  onCode: {
    dotted: ({ node, owner: { type } }) => !isReachable(type) && { span: node.name, name: type.name },
    leading: ({ node: { kind, name }, meaning }) =>
      meaning!.source === 'built_in' &&
      kind === 'name' &&
      /^Vector.i$/.test(name.text) && { span: name, name: name.text },
  },
  describe: ({ name }) => ({ message: `Dialogue cannot reach the parts of ${quote(name)}, so the game fails here.` }),
});
