import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Names, type Type } from '@/lib/game';
import { shiftedSpan } from '@/lib/text/edits';
import type { NameFinding } from '../../analysis/names';
import { isGlobal } from '../../analysis/names/homes';
import { changeFix } from '../../fixes';
import type { Handler } from '../handler';
import { didYouMean, quote } from '../../wording';
import { declareFixes } from './declare';
import { likeliestOf } from './likeliest';

type Finding = NameFinding & { check: 'unknown-member' };

const membersOf = oncePer((type: Type) => type.members(true));

/** The other global that has this member. */
function rightOwner({ name, node, owner }: Finding, names: Names): string | undefined {
  if (!isGlobal(owner, names)) return undefined;
  return [...names.globals.keys()].find((global) => {
    const member = names.globals.get(global)!.member.type.member(name, node.kind === 'call');
    return member && isGamesOwn(member);
  });
}

export const unknownMember: Handler<Finding> = {
  code: 'unknown_member',
  subject: ({ owner, name }) => `${owner.name}.${name}`,
  describe(finding, context) {
    const { where, span, name, node, code, owner } = finding;
    const { names } = context;
    const declares = declareFixes(finding, context);
    if (names.scope([]).find(owner.name).source === 'class' && names.type(owner.name).member(name))
      return { message: `${quote(name)} is not static, so the class ${owner.name} cannot give it.`, fixes: [] };
    const lack = `${owner.name} has no member ${quote(name)}.`;
    const other = rightOwner(finding, names);
    if (other) {
      const receiver = shiftedSpan(node.receiver!, code.start);
      return { message: `${lack} It belongs to ${other}.`, fixes: [changeFix(where, receiver, other), ...declares] };
    }
    const near = likeliestOf(membersOf(owner), finding, context);
    const changes = near ? [near] : [];
    return {
      message: lack + didYouMean(changes),
      fixes: [...changes.map((text) => changeFix(where, span, text)), ...declares],
    };
  },
};
