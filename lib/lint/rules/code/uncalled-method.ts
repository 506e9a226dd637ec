import { insertion } from '@/lib/text/edits';
import { takes } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';

export const uncalledMethod = codeRule({
  check: 'uncalled-method',
  code: 'unknown_member',
  onCode: {
    unusable: ({ node, member }) =>
      node.kind === 'name' && member?.kind === 'method' && { span: node.name, node, member },
  },
  describe: ({ node, member }, source) => ({
    message: `${quote(member.name)} is a method, and the game only calls it with "()" after its name.`,
    fixes: source.fix('Add "()"', takes(member, 0) && [insertion(node.end, '()')]),
  }),
});
