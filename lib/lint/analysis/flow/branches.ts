import type { Section } from '@/lib/project';
import { isCase, orderOf, waysInOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import { shiftedSpan, type Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import { caseClaims, type Claim } from './claims';
import { implies, Knowledge } from './knowledge';
import { claimOf, isTiedWith, knowledgeOf, MAX_LOOK_BACK, type Tested } from './tested';

/** An earlier test that rules a branch out by itself. */
export interface Cover {
  node: TreeNode;
  /** It is the `same` test, a `wider` one of the same statement, or one that play has `passed` on its way there. */
  how: 'same' | 'wider' | 'passed';
}

export type BranchFinding =
  | Found<'covered-branch', { section: Section; where: TreeNode; cover: Cover | null }>
  | Found<'covered-value', { removal: Span }>
  | Found<'early-else', { section: Section; where: TreeNode }>;

function coverOf(section: Section, branch: TreeNode, claim: Claim, tested: Tested | null): Cover | null {
  const order = orderOf(section);
  for (let at = tested, count = 0; at && count < MAX_LOOK_BACK; at = at.before, count++) {
    if (!Knowledge.NONE.given(claimOf(at), at.holds).given(claim, true).isImpossible) continue;
    if (order.statementOf(at.node) !== order.statementOf(branch)) return { node: at.node, how: 'passed' };
    return { node: at.node, how: implies(claimOf(at), claim) ? 'same' : 'wider' };
  }
  return null;
}

/** After `== true` and `== false`, an `else` is still there for a value that is null. */
const isFallback = ({ line, previous }: TreeNode): boolean =>
  line.kind === 'else' &&
  (previous?.line.code[0]?.expression.tokens.some(({ text }) => text === 'true' || text === 'false') ?? false);

/** By line index: what is known in a branch's body, and once its test has failed. */
interface Walk {
  section: Section;
  report: Report<BranchFinding>;
  inside: (Tested | null | undefined)[];
  failed: (Tested | null | undefined)[];
}

function reportCovered({ section, report }: Walk, node: TreeNode, cover: Cover | null): void {
  report({ check: 'covered-branch', section, where: node, span: node.line, cover });
}

function testedBefore(walk: Walk, { line, parent, previous, above }: TreeNode): Tested | null {
  if (previous === null) return (parent && walk.inside[parent.index]) ?? null;
  const failed = walk.failed[previous.index] ?? null;
  if (failed === null || line.kind !== 'if') return failed;
  // A new `if` is like an `elif` when every branch above it jumps away.
  if (above!.line.jump === null || above!.line.jump.returns) return null;
  return waysInOf(walk.section).get(orderOf(walk.section).siblingAfter(previous)) === 1 ? failed : null;
}

function checkCondition(walk: Walk, node: TreeNode, before: Tested | null): void {
  const isTied = before !== null && isTiedWith(before, node.line.code[0].expression);
  const inside: Tested = { before, node, holds: true, isTied, claim: null, knowledge: null };
  if (isTied && knowledgeOf(inside).isImpossible) {
    reportCovered(walk, node, coverOf(walk.section, node, claimOf(inside), before));
    walk.failed[node.index] = before;
  } else {
    walk.inside[node.index] = inside;
    walk.failed[node.index] = { before, node, holds: false, isTied, claim: null, knowledge: null };
  }
}

function reportValue({ report }: Walk, node: TreeNode, values: readonly { span: Span }[], at: number): void {
  const [code] = node.line.code;
  const inLine = (start: number, end: number): Span => shiftedSpan({ start, end }, code.start);
  const { start, end } = values[at].span;
  const removal = at > 0 ? inLine(values[at - 1].span.end, end) : inLine(start, values[1].span.start);
  report({ check: 'covered-value', where: node, span: inLine(start, end), removal });
}

function checkCase(walk: Walk, node: TreeNode, before: Tested | null): void {
  const { section } = walk;
  const { line, previous } = node;
  if (previous?.line.kind === 'else' && orderOf(section).failsAfter(previous))
    walk.report({ check: 'early-else', section, where: previous, span: previous.line });
  const values = caseClaims(line.code[0].expression);
  let firstCovered = -1;
  let tested = before;
  for (let at = 0; at < values.length; at++) {
    const { claim } = values[at];
    if (tested === null || !knowledgeOf(tested).given(claim, true).isImpossible)
      tested = { before: tested, node, holds: false, isTied: true, claim, knowledge: null };
    else if (firstCovered < 0) firstCovered = at;
  }
  walk.failed[node.index] = tested;
  if (firstCovered < 0) return;
  if (tested === before) reportCovered(walk, node, coverOf(section, node, values[0].claim, before));
  else reportValue(walk, node, values, firstCovered);
}

/** Follows what each `if`, `elif`, `else` and `when` tells the next, for as long as nothing is played in between. */
export function checkBranches(section: Section, branches: readonly TreeNode[], report: Report<BranchFinding>): void {
  const walk: Walk = {
    section,
    report,
    inside: new Array(section.lines.length),
    failed: new Array(section.lines.length),
  };
  for (let at = 0; at < branches.length; at++) {
    const node = branches[at];
    const tested = testedBefore(walk, node);
    if (tested !== null && tested.isTied && knowledgeOf(tested).isImpossible) {
      if (!isFallback(node)) reportCovered(walk, node, null);
    } else if (node.line.kind === 'when') {
      checkCase(walk, node, tested);
    } else if (node.line.code.length > 0) {
      checkCondition(walk, node, tested);
    } else {
      (isCase(node) ? walk.failed : walk.inside)[node.index] = tested;
    }
  }
}
