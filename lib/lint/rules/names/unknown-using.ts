import { nameSpan } from '@/lib/script';
import { isClearLead, isSurelySlip, nearNames } from '@/lib/text/nearness';
import { isUnknownUsing } from '@/lib/undeclared';
import { changeFix, ranked } from '../../fixes';
import type { Rule } from '../../rule';
import { didYouMean, quote } from '../../wording';
import { declareFixes } from './declare';

export const unknownUsing: Rule = {
  check: 'unknown-using',
  code: 'unknown_member',
  on: {
    using: (where, context) =>
      isUnknownUsing(where.line, context) && {
        where,
        span: nameSpan(where.line),
        refused: context.names.game !== undefined,
      },
  },
  subject: ({ where }) => where.line.name,
  describe({ where, span }, context) {
    const { name } = where.line;
    const near = nearNames(name, context.names.globals.keys()).slice(0, 2);
    const changes = near.map((each) => changeFix(where, span, each.name));
    const fixes = [...changes, ...declareFixes({ kind: 'using', name }, context)];
    const isSure = near.length === 0 || (isClearLead(near) && isSurelySlip(name, near[0].name));
    const lack = context.names.game
      ? `The game has no autoload named ${quote(name)}.`
      : `No global named ${quote(name)} is declared in Game State.`;
    return {
      message: lack + didYouMean(near.map((each) => each.name)),
      fixes: ranked(fixes, isSure),
    };
  },
};
