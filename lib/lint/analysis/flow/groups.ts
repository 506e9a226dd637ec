import type { Section } from '@/lib/project';
import { computedJumpTrap } from '@/lib/project/flow';
import { continuesGroup, isTakenUnpicked, orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';
import { conditionClaim } from './claims';
import { Knowledge } from './knowledge';

export type GroupFinding =
  | Found<'random-return', { group: readonly TreeNode[] }>
  | Found<'no-open-roll', { section: Section; group: readonly TreeNode[] }>
  | Found<
      'computed-jump',
      { spot: TreeNode; trap: NonNullable<ReturnType<typeof computedJumpTrap>>; isFollowed: boolean }
    >
  | Found<'parted-question', { section: Section; question: TreeNode; spot: TreeNode; last: TreeNode }>;

const mayAllFail = (group: readonly TreeNode[]): boolean =>
  group.every(({ line }) => line.gate !== null) &&
  !group.reduce((known, { line }) => known.given(conditionClaim(line.gate!.expression), false), Knowledge.NONE)
    .isImpossible;

export function checkRandomGroup(section: Section, first: TreeNode, report: Report<GroupFinding>): void {
  const order = orderOf(section);
  const group = order.groupOf(first)!;
  const call = group.find(({ line }, at) => line.jump?.returns && at < group.length - 1);
  if (call) {
    report({ check: 'random-return', spot: call, span: call.line, group });
  } else if (isTakenUnpicked(first) && mayAllFail(group)) {
    const below = order.after(first)?.line;
    const isSameWay = below?.kind === 'jump' && !below.isRandom && below.jump!.target === first.line.jump?.target;
    if (!isSameWay) report({ check: 'no-open-roll', section, spot: first, span: first.line, group });
  }
}

export function checkComputedJump(section: Section, node: TreeNode, report: Report<GroupFinding>): void {
  const order = orderOf(section);
  const before = node.previous?.line.kind;
  // Speech elsewhere may lead to a menu that opens a cue.
  const trap = computedJumpTrap(order, node, before === 'speech' || before === 'cue');
  const isFollowed = order.simultaneousWith(node).length > 0;
  if (trap) report({ check: 'computed-jump', spot: node, span: node.line.jump!, trap, isFollowed });
}

/** Takes a mutation that follows speech. */
export function checkQuestion(section: Section, mutation: TreeNode, report: Report<GroupFinding>): void {
  const order = orderOf(section);
  const question = order.statementOf(mutation.previous!)[0];
  if (order.jumpOf(question)) return;
  let last = mutation;
  for (let next = order.siblingAfter(last); next?.line.kind === 'mutation'; next = order.siblingAfter(next))
    last = next;
  const next = order.after(last);
  if (next?.line.kind === 'response' && !continuesGroup(next))
    report({ check: 'parted-question', section, spot: mutation, span: mutation.line, question, last });
}
