import type { Section } from '@/lib/project';
import { continuesGroup, isTakenUnpicked, orderOf } from '@/lib/project/flow-order';
import { treeOf, type TreeNode } from '@/lib/script';
import { asGuess, editFix } from '../../fixes';
import type { DraftFix, Rule } from '../../rule';
import { conditionClaim } from './model/claims';
import { indentOf, lastUnder, shiftEdits } from './model/edits';
import { Knowledge } from './model/knowledge';
import { MAX_LOOK_BACK } from './model/tested';

function mayAllFail(group: readonly TreeNode[]): boolean {
  if (group.length > MAX_LOOK_BACK || group.some(({ line }) => line.gate === null)) return false;
  const conditions = group.map(({ line }) => line.gate!.expression);
  const { parent, previous } = group[0];
  const guard = previous === null ? parent?.line.code.find(({ role }) => role === 'condition')?.expression : undefined;
  if (guard && conditions.every(({ source }) => guard.source.includes(source.trim()))) return false;
  const known = guard ? Knowledge.NONE.given(conditionClaim(guard), true) : Knowledge.NONE;
  return !conditions.reduce((left, condition) => left.given(conditionClaim(condition), false), known).isImpossible;
}

function guardFix(section: Section, group: readonly TreeNode[]): DraftFix[] {
  const conditions = group.map(({ line }) => line.gate!.expression);
  if (conditions.some(({ fault, tokens }) => fault || tokens.some(({ type }) => type === 'comment'))) return [];
  const tests = conditions.map((each) =>
    treeOf(each).kind === 'logic' ? `(${each.source.trim()})` : each.source.trim(),
  );
  const [first, ...rest] = shiftEdits(section, group[0], lastUnder(section, group[group.length - 1]), 1);
  const guard = `${indentOf(group[0].depth)}if ${[...new Set(tests)].join(' or ')}\n`;
  return [asGuess(editFix('Skip the group when none holds', [{ ...first, text: guard + first.text }, ...rest]))];
}

export const noOpenRoll: Rule<{ section: Section; group: readonly TreeNode[] }> = {
  check: 'no-open-roll',
  code: 'broken_flow',
  on: {
    withPercent(where, { section }) {
      const { line } = where;
      if (line.gate === null || !line.isRandom || !isTakenUnpicked(where) || continuesGroup(where)) return null;
      const order = orderOf(section);
      const group = order.groupOf(where)!;
      const below = order.after(where)?.line;
      const isSameWay = below?.kind === 'jump' && !below.isRandom && below.jump!.target === line.jump?.target;
      const rollsAgain = group.some((each, at) => each.line.jump?.returns && at < group.length - 1);
      return !isSameWay && !rollsAgain && mayAllFail(group) && { section, where, span: line, group };
    },
  },
  describe: ({ section, group }) => ({
    message:
      group.length > 1
        ? 'When none of these conditions holds, the game takes this first "%" line anyway.'
        : 'The game takes this "%" line even when its condition fails.',
    fixes: guardFix(section, group),
  }),
};
