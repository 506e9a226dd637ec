import type { Section } from '@/lib/project';
import { isCase, orderOf, waysInOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import { caseClaims, conditionClaim, type Claim } from './claims';
import { implies, isSettled, Knowledge } from './knowledge';

/** An earlier test that rules a branch out by itself. */
export interface Cover {
  node: TreeNode;
  /** It is the `same` test, a `wider` one of the same statement, or one that play has `passed` on its way there. */
  how: 'same' | 'wider' | 'passed';
}

export type BranchFinding =
  | Found<'covered-branch', { section: Section; spot: TreeNode; cover: Cover | null }>
  | Found<'covered-value', { removal: Span }>
  | Found<'early-else', { section: Section; spot: TreeNode }>;

/** The tests that play has just made, the latest first. */
interface Tested {
  knowledge: Knowledge;
  latest: { node: TreeNode; claim: Claim; holds: boolean; before: Tested } | null;
}

const UNTESTED: Tested = { knowledge: Knowledge.NONE, latest: null };
const MAX_LOOK_BACK = 100;

const after = (before: Tested, node: TreeNode, claim: Claim, holds: boolean): Tested => ({
  knowledge: before.knowledge.given(claim, holds),
  latest: { node, claim, holds, before },
});

function coverOf(section: Section, branch: TreeNode, claim: Claim, tested: Tested): Cover | null {
  const order = orderOf(section);
  for (let at = tested.latest, count = 0; at && count < MAX_LOOK_BACK; at = at.before.latest, count++) {
    if (!Knowledge.NONE.given(at.claim, at.holds).given(claim, true).isImpossible) continue;
    if (order.statementOf(at.node) !== order.statementOf(branch)) return { node: at.node, how: 'passed' };
    return { node: at.node, how: implies(at.claim, claim) ? 'same' : 'wider' };
  }
  return null;
}

/** After `== true` and `== false`, an `else` is still there for a value that is null. */
const isFallback = ({ line, previous }: TreeNode): boolean =>
  line.kind === 'else' &&
  (previous?.line.code[0]?.expression.tokens.some(({ text }) => text === 'true' || text === 'false') ?? false);

/** Follows what each test of a section tells the next, for as long as nothing is played in between. */
export class BranchChecker {
  /** By line index: what is known in a branch's body, and once its test has failed. */
  private readonly inside: (Tested | undefined)[] = [];
  private readonly failed: (Tested | undefined)[] = [];
  private readonly waiting: (boolean | undefined)[] = [];

  constructor(
    private readonly section: Section,
    private readonly report: Report<BranchFinding>,
  ) {}

  /** Takes each `if`, `elif`, `else` and `when` in turn. */
  check(node: TreeNode): void {
    const { kind, code } = node.line;
    // One test alone leaves both ways open, so its claim is read only when a second test follows it.
    if (kind === 'else' && this.isPutOff(node.previous)) return this.putOff(node);
    const tested = this.testedBefore(node);
    if (kind === 'if' && tested === UNTESTED) {
      this.putOff(node);
    } else if (tested.knowledge.isImpossible) {
      if (!isFallback(node)) this.reportCovered(node, null);
    } else if (kind === 'when') {
      this.checkCase(node, tested);
    } else if (code.length > 0) {
      this.checkCondition(node, tested);
    } else if (!isCase(node)) {
      this.inside[node.index] = tested;
    } else {
      this.failed[node.index] = tested;
    }
  }

  private putOff(node: TreeNode): void {
    this.waiting[node.index] = true;
  }

  private isPutOff(node: TreeNode | null): boolean {
    return node !== null && this.waiting[node.index] === true;
  }

  private catchUp(node: TreeNode): void {
    if (!this.isPutOff(node)) return;
    this.waiting[node.index] = false;
    if (node.line.kind === 'if') this.checkCondition(node, UNTESTED);
    else this.inside[node.index] = this.testedBefore(node);
  }

  private testedBefore({ line, parent, previous, above }: TreeNode): Tested {
    const source = previous ?? parent;
    // A new `if` is like an `elif` when every branch above it jumps away.
    const isNewIf = previous !== null && line.kind === 'if';
    if (source === null || (isNewIf && above!.line.jump === null)) return UNTESTED;
    this.catchUp(source);
    const tested = (previous ? this.failed : this.inside)[source.index] ?? UNTESTED;
    if (!isNewIf || tested === UNTESTED) return tested;
    return waysInOf(this.section).get(orderOf(this.section).siblingAfter(source)) === 1 ? tested : UNTESTED;
  }

  private checkCondition(node: TreeNode, tested: Tested): void {
    const claim = conditionClaim(node.line.code[0].expression);
    if (isSettled(claim)) {
      this.failed[node.index] = tested;
      return;
    }
    const inside = after(tested, node, claim, true);
    const failed = after(tested, node, claim, false);
    if (inside.knowledge.isImpossible) {
      this.reportCovered(node, coverOf(this.section, node, claim, tested));
      this.failed[node.index] = tested;
    } else {
      this.inside[node.index] = inside;
      this.failed[node.index] = failed;
    }
  }

  private checkCase(node: TreeNode, before: Tested): void {
    const { line, previous } = node;
    if (previous?.line.kind === 'else' && orderOf(this.section).failsAfter(previous))
      this.report({ check: 'early-else', section: this.section, spot: previous, span: previous.line });
    const values = caseClaims(line.code[0].expression);
    const covered: number[] = [];
    let tested = before;
    for (let at = 0; at < values.length; at++) {
      if (tested.knowledge.given(values[at].claim, true).isImpossible) covered.push(at);
      else tested = after(tested, node, values[at].claim, false);
    }
    this.failed[node.index] = tested;
    if (covered.length === values.length) {
      this.reportCovered(node, coverOf(this.section, node, values[0].claim, before));
    } else if (covered.length > 0) {
      const [at] = covered;
      const inLine = (start: number, end: number): Span => ({
        start: line.code[0].start + start,
        end: line.code[0].start + end,
      });
      const { start, end } = values[at].span;
      const removal = at > 0 ? inLine(values[at - 1].span.end, end) : inLine(start, values[1].span.start);
      this.report({ check: 'covered-value', spot: node, span: inLine(start, end), removal });
    }
  }

  private reportCovered(node: TreeNode, cover: Cover | null): void {
    this.report({ check: 'covered-branch', section: this.section, spot: node, span: node.line, cover });
  }
}
