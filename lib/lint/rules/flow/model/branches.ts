import { oncePer } from '@/lib/collections';
import type { Section } from '@/lib/project';
import { isCase, orderOf, waysInOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import { caseClaims } from './claims';
import { isTiedWith, knowledgeOf, type Tested } from './tested';

/** What an `if`, `elif`, `else` or `when` is told by the tests before it, and tells those after it. */
export interface Branch {
  before: Tested | null;
  /** What is known in its body, and once its test has failed. */
  inside: Tested | null;
  failed: Tested | null;
  /** It is never taken: `before` leaves no case over, or rules out its own test. */
  covered?: 'exhausted' | 'ruled-out';
  /** In a `when` that can be taken, the place of its first value that cannot. */
  coveredValue?: number;
}

const knownBranches = oncePer((_: Section) => new Map<TreeNode, Branch>());

const isBranch = ({ line: { kind } }: TreeNode): boolean =>
  kind === 'if' || kind === 'elif' || kind === 'else' || kind === 'when';

/** Tests are followed for as long as nothing is played in between. */
function testedBefore(section: Section, { line, parent, previous, above }: TreeNode): Tested | null {
  if (previous === null) return parent !== null && isBranch(parent) ? branchAt(section, parent).inside : null;
  if (!isBranch(previous)) return null;
  if (line.kind !== 'if') return branchAt(section, previous).failed;
  // A new `if` is like an `elif` when every branch above it jumps away.
  if (above!.line.jump === null || above!.line.jump.returns) return null;
  const { failed } = branchAt(section, previous);
  return failed !== null && waysInOf(section).get(orderOf(section).siblingAfter(previous)) === 1 ? failed : null;
}

function conditionBranch(node: TreeNode, before: Tested | null): Branch {
  const isTied = before !== null && isTiedWith(before, node.line.code[0].expression);
  const inside: Tested = { before, node, holds: true, isTied, claim: null, knowledge: null };
  if (isTied && knowledgeOf(inside).isImpossible) return { before, inside: null, failed: before, covered: 'ruled-out' };
  return { before, inside, failed: { before, node, holds: false, isTied, claim: null, knowledge: null } };
}

function caseBranch(node: TreeNode, before: Tested | null): Branch {
  const values = caseClaims(node.line.code[0].expression);
  let coveredValue: number | undefined;
  let failed = before;
  for (let at = 0; at < values.length; at++) {
    const { claim } = values[at];
    if (failed !== null && knowledgeOf(failed).given(claim, true).isImpossible) coveredValue ??= at;
    else failed = { before: failed, node, holds: false, isTied: true, claim, knowledge: null };
  }
  if (coveredValue !== undefined && failed === before) return { before, inside: null, failed, covered: 'ruled-out' };
  return { before, inside: null, failed, coveredValue };
}

function readBranch(node: TreeNode, before: Tested | null): Branch {
  if (before !== null && before.isTied && knowledgeOf(before).isImpossible)
    return { before, inside: null, failed: null, covered: 'exhausted' };
  if (node.line.kind === 'when') return caseBranch(node, before);
  if (node.line.code.length > 0) return conditionBranch(node, before);
  return isCase(node) ? { before, inside: null, failed: before } : { before, inside: before, failed: null };
}

/** The walk asks in the order of the lines, so the branches that this one rests on are already known. */
export function branchAt(section: Section, node: TreeNode): Branch {
  const known = knownBranches(section);
  let branch = known.get(node);
  if (branch === undefined) known.set(node, (branch = readBranch(node, testedBefore(section, node))));
  return branch;
}

/** False for the first test of a run, which nothing can cover. */
export const followsTest = ({ previous, parent }: TreeNode): boolean =>
  previous === null ? parent !== null && isBranch(parent) : isBranch(previous);
