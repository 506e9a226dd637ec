import type { Section } from '@/lib/project';
import { orderOf, type Order } from '@/lib/project/flow-order';
import { followsGap, type TreeNode } from '@/lib/script';
import { editFix } from '../../fixes';
import type { Rule } from '../../rule';
import { gapsClosed } from './model/edits';

const opensSecondGroup = (node: TreeNode | null): node is TreeNode =>
  node !== null && node.line.isRandom && node.previous !== null && node.previous.line.isRandom && followsGap(node);

/** Two groups in a row are ordinary, but a `%` line with nothing to be picked against is always played. */
const isSplit = (order: Order, node: TreeNode | null): node is TreeNode =>
  opensSecondGroup(node) &&
  [node, node.previous!].some((each) => each.line.gate === null && order.groupOf(each)!.length === 1);

/** One finding stands for a run of splits. */
export const splitRoll: Rule<{ section: Section; where: TreeNode }> = {
  check: 'split-roll',
  code: 'broken_flow',
  on: {
    withPercent(where, { section }) {
      if (!opensSecondGroup(where)) return null;
      const order = orderOf(section);
      const opensRun = isSplit(order, where) && !isSplit(order, order.statementOf(where.previous!)[0]);
      return opensRun && { section, where, span: where.line };
    },
  },
  describe({ section, where }) {
    const order = orderOf(section);
    const parted: TreeNode[] = [];
    for (let at: TreeNode | null = where; isSplit(order, at); at = order.siblingAfter(order.statementOf(at).at(-1)!))
      parted.push(at);
    return {
      message:
        'A blank line or a comment ends a "%" group, so the game never picks between this line and the one above.',
      fixes: [editFix('Join them into one group', gapsClosed(section, parted))],
    };
  },
};
