import { orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import { editFix } from '../../fixes';
import type { Rule } from '../../rule';
import { jumpOnOwnLine } from './model/edits';

const isRolledCall = ({ line }: TreeNode): boolean => line.isRandom && line.jump?.returns === true;

export const randomReturn: Rule<{ group: readonly TreeNode[] }> = {
  check: 'random-return',
  code: 'broken_flow',
  on: {
    withPercent(where, { section }) {
      if (!isRolledCall(where)) return null;
      const group = orderOf(section).statementOf(where);
      const isFirst = group.find(isRolledCall) === where;
      return isFirst && group[group.indexOf(where) + 1]?.line.isRandom && { where, span: where.line, group };
    },
  },
  describe: ({ group }) => ({
    message: 'The game comes back from this "=><" to the next "%" line, and rolls the group again.',
    fixes: [editFix('Put each "=><" in a "%" block', group.filter(isRolledCall).flatMap(jumpOnOwnLine))],
  }),
};
