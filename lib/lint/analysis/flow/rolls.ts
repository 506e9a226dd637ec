import type { Section } from '@/lib/project';
import { continuesGroup, isTakenUnpicked, orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';
import { conditionClaim } from './claims';
import { Knowledge } from './knowledge';

export type RollFinding =
  | Found<'random-return', { group: readonly TreeNode[] }>
  | Found<'no-open-roll', { section: Section; group: readonly TreeNode[] }>
  /** `where` is the menu that a gap cuts off from the group that `last` ends. */
  | Found<'parted-roll', { section: Section; last: TreeNode }>
  /** `parted` are the `%` lines that a gap cuts off from the one above. */
  | Found<'split-roll', { section: Section; parted: readonly TreeNode[] }>;

function mayAllFail(group: readonly TreeNode[]): boolean {
  if (group.some(({ line }) => line.gate === null)) return false;
  const gates = group.map(({ line }) => line.gate!.expression);
  const { parent, previous } = group[0];
  const guard = previous === null ? parent?.line.code.find(({ role }) => role === 'condition')?.expression : undefined;
  if (guard && gates.every(({ source }) => guard.source.includes(source.trim()))) return false;
  const known = guard ? Knowledge.NONE.given(conditionClaim(guard), true) : Knowledge.NONE;
  return !gates.reduce((left, gate) => left.given(conditionClaim(gate), false), known).isImpossible;
}

function checkGapToMenu(section: Section, last: TreeNode, report: Report<RollFinding>): void {
  if (last.line.kind !== 'speech' || last.line.jump !== null) return;
  const { lines } = section;
  let length = 0;
  let at = last.index + 1;
  for (; lines[at]?.kind === 'blank' || lines[at]?.kind === 'comment'; at++) length += lines[at].text.length + 1;
  if (length === 0 || lines[at]?.kind !== 'response' || lines[at].depth !== last.depth) return;
  const where = { line: lines[at], index: at, offset: last.offset + last.line.text.length + 1 + length };
  report({ check: 'parted-roll', section, where, span: where.line, last });
}

function checkGroup(section: Section, group: readonly TreeNode[], report: Report<RollFinding>): void {
  const [first] = group;
  const call = group.find(({ line }, at) => line.jump?.returns && at < group.length - 1);
  if (call) {
    report({ check: 'random-return', where: call, span: call.line, group });
  } else if (isTakenUnpicked(first) && mayAllFail(group)) {
    const below = orderOf(section).after(first)?.line;
    const isSameWay = below?.kind === 'jump' && !below.isRandom && below.jump!.target === first.line.jump?.target;
    if (!isSameWay) report({ check: 'no-open-roll', section, where: first, span: first.line, group });
  }
}

/** Two groups in a row are ordinary, but a `%` line with nothing to be picked against is always played. */
const isAlone = (group: readonly TreeNode[]): boolean => group.length === 1 && group[0].line.gate === null;

/** Takes all the `%` lines of a section. */
export function checkRolls(section: Section, lines: readonly TreeNode[], report: Report<RollFinding>): void {
  const groups: TreeNode[][] = [];
  const groupAt: TreeNode[][] = [];
  for (let at = 0; at < lines.length; at++) {
    const node = lines[at];
    if (continuesGroup(node)) (groupAt[node.index] = groupAt[node.previous!.index]).push(node);
    else groups.push((groupAt[node.index] = [node]));
  }
  /** The splits so far in the run that each group ends. */
  let splits: Map<TreeNode[], TreeNode[]> | undefined;
  for (const group of groups) {
    checkGroup(section, group, report);
    checkGapToMenu(section, group[group.length - 1], report);
    const [first] = group;
    const above = first.previous && groupAt[first.previous.index];
    if (!above || !(isAlone(above) || isAlone(group))) continue;
    const parted = splits?.get(above) ?? [];
    if (parted.push(first) === 1) report({ check: 'split-roll', section, where: first, span: first.line, parted });
    (splits ??= new Map()).set(group, parted);
  }
}
