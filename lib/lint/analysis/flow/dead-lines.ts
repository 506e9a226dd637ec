import type { Section } from '@/lib/project';
import { continuesStatement, isCall, orderOf, waysInOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';

/** `first` and `last` are the ends of a run of lines that play never reaches. `where` skips its spare jumps. */
export type DeadLinesFinding = Found<'never-played', { section: Section; first: TreeNode; last: TreeNode }>;

export const isPlainJump = ({ line }: TreeNode): boolean => line.kind === 'jump' && !line.jump!.returns;

/** Play takes such a line along with another, or the compiler drops it. */
const isCarried = ({ line, parent, ignored }: TreeNode): boolean =>
  ignored || line.isSimultaneous || (parent !== null && (parent.line.kind === 'speech' || parent.line.jump !== null));

/** A quick look at the line below a jump: false if some branch of the statement above it surely goes on. */
export function mayCutOff(below: TreeNode): boolean {
  if (below.previous === null || continuesStatement(below)) return below.line.isSimultaneous;
  let member = below.previous;
  if (member.line.kind === 'match' && member !== below.above) {
    member = below.above!;
    while (member.parent !== below.previous) member = member.parent!;
  }
  const { kind } = member.line;
  if (kind === 'if' || kind === 'elif' || kind === 'when') return false;
  for (; continuesStatement(member); member = member.previous!) if (member.above!.line.jump === null) return false;
  return true;
}

export function findDeadLines(section: Section, report: Report<DeadLinesFinding>): void {
  const reached = waysInOf(section);
  const { nodes } = section;
  for (let at = 0; at < nodes.length; at++) {
    const first = nodes[at];
    if (reached.has(first) || isCarried(first)) continue;
    let where = isPlainJump(first) ? null : first;
    while (at + 1 < nodes.length && !reached.has(nodes[at + 1])) if (!isPlainJump(nodes[++at])) where ??= nodes[at];
    // A group that opens with `% =><` may have no way out, which is its own finding.
    const isBelowRolls = first.previous?.line.isRandom && isCall(orderOf(section).statementOf(first.previous)[0].line);
    if (where && !isBelowRolls)
      report({ check: 'never-played', section, where, span: where.line, first, last: nodes[at] });
  }
}
