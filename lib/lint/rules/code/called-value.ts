import { insertion, replacement } from '@/lib/text/edits';
import type { DraftFix } from '../../rule';
import { quote } from '../../wording';
import { codeRule } from './source';

export const calledValue = codeRule({
  check: 'called-value',
  code: 'unknown_member',
  onCode: { call: ({ node, member, callee }) => !callee && member && { span: node.name, node, member } },
  describe({ node: { name, args, end }, member }, source) {
    const add = (method: string): DraftFix[] => source.fix(`Add ".${method}"`, [insertion(name.end, `.${method}`)]);
    if (member.kind === 'signal')
      return { message: `${quote(member.name)} is a signal, and is sent with ".emit()".`, fixes: add('emit') };
    if (member.type.base === 'Callable')
      return { message: `${quote(member.name)} holds a Callable, which is run with ".call()".`, fixes: add('call') };
    return {
      message: `${quote(member.name)} is ${member.kind === 'enum' ? 'an' : 'a'} ${member.kind}, so the game fails on "()" after it.`,
      fixes: source.fix('Remove "()"', args.length === 0 && [replacement({ start: name.end, end }, '')]),
    };
  },
});
