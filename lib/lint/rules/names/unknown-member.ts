import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Names, type Type } from '@/lib/game';
import type { Span } from '@/lib/text/edits';
import type { Dotted } from '@/lib/typing';
import { isGlobal, isUnknownMember, type UnknownName } from '@/lib/undeclared';
import { readings } from '../../fixes';
import { quote } from '../../wording';
import { codeRule } from '../code/source';
import { declareFixes } from './declare';
import { subjectOfUnknown } from './every-use';
import { describeUnknown } from './replacements';

const membersOf = oncePer((type: Type) => type.members(true));

/** The other globals that have this member. */
function rightOwners({ node, owner }: Dotted, names: Names): string[] {
  if (!isGlobal(owner.type, names)) return [];
  return [...names.globals].flatMap(([global, { member }]) => {
    const found = member.type.member(node.name.text, node.kind === 'call');
    return found && isGamesOwn(found) ? global : [];
  });
}

export const unknownMember = codeRule<UnknownName & { kind: 'member'; span: Span }>({
  check: 'unknown-member',
  code: 'unknown_member',
  onCode: {
    dotted: (part) =>
      !part.member &&
      isUnknownMember(part) && { kind: 'member', span: part.node.name, name: part.node.name.text, part },
  },
  subject: subjectOfUnknown,
  describesProject: true,
  describe(finding, source) {
    const { name, part } = finding;
    const { type, written } = part.owner;
    const { names, scope } = source.context;
    if (scope.find(type.name).source === 'class' && names.type(type.name).member(name))
      return {
        message: `${quote(name)} belongs to each ${type.name}, so the game needs the name of one before the dot.`,
      };
    const lack = `${type.name} has no member ${quote(name)}.`;
    const owners = rightOwners(part, names);
    if (owners.length > 0) {
      const changes = owners.flatMap((other) => source.change(written, other));
      return {
        message: `${lack} It belongs to ${owners[0]}.`,
        fixes: [...readings(changes), ...declareFixes(finding, source.context)],
      };
    }
    return describeUnknown(finding, lack, { members: membersOf(type) }, source);
  },
});
