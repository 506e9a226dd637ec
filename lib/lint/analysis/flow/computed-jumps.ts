import type { Section } from '@/lib/project';
import { computedJumpTrap, type ComputedJumpTrap } from '@/lib/project/flow';
import { orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';

/** `isFollowed` when `|` lines are said together with the jump's line. */
export type ComputedJumpFinding = Found<'computed-jump', { trap: ComputedJumpTrap; isFollowed: boolean }>;

export function checkComputedJump(section: Section, node: TreeNode, report: Report<ComputedJumpFinding>): void {
  const order = orderOf(section);
  const before = node.previous?.line.kind;
  // Speech elsewhere may lead to a menu that opens a cue.
  const trap = computedJumpTrap(order, node, before === 'speech' || before === 'cue');
  const isFollowed = order.simultaneousWith(node).length > 0;
  if (trap) report({ check: 'computed-jump', where: node, span: node.line.jump!, trap, isFollowed });
}
