import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import { followsGap, isStatement, type Jump, type Line, type TreeNode } from '@/lib/script';
import type { Section } from './section';

/** Where play goes next. Null is off the end of the section. */
export type Next = TreeNode | null;

const isLaterBranch = ({ line }: TreeNode): boolean => line.kind === 'elif' || line.kind === 'else';

/** A line that is only a `=><`. */
export const isCall = ({ kind, jump }: Line): boolean => kind === 'jump' && jump!.returns;

export const isCase = ({ parent }: TreeNode): boolean => parent !== null && parent.line.kind === 'match';

/** True for every response of a menu, and every line of a `%` group, but the first. */
export function continuesGroup(node: TreeNode): boolean {
  const { line, previous } = node;
  if (previous === null) return false;
  if (line.isRandom) return previous.line.isRandom && !followsGap(node);
  return line.kind === 'response' && previous.line.kind === 'response';
}

/** True for a line that play reaches through the one before it at its level, and not after it. */
export function continuesStatement(node: TreeNode): boolean {
  const { line, previous } = node;
  if (previous === null) return false;
  if (line.isSimultaneous || isCase(node)) return true;
  return isLaterBranch(node) ? previous.line.kind === 'if' || isLaterBranch(previous) : continuesGroup(node);
}

/** When every condition in a `%` group fails, the game still takes its first line's jump or block. */
export const isTakenUnpicked = ({ line }: TreeNode): boolean => line.jump !== null || line.kind === 'random';

/** The order in which the game runs one section's lines. Its lists are by line index. */
export class Order {
  private readonly firstChildren: (TreeNode | undefined)[];
  private readonly nextSiblings: (TreeNode | undefined)[];
  /** A line with its other branches, responses, `%` lines or simultaneous lines. */
  private readonly statements: (TreeNode[] | undefined)[];

  private constructor(readonly section: Section) {
    const { lines } = section;
    this.firstChildren = new Array(lines.length);
    this.nextSiblings = new Array(lines.length);
    this.statements = new Array(lines.length);
  }

  static *of(section: Section): Pausing<Order> {
    const order = new Order(section);
    const { firstChildren, nextSiblings, statements } = order;
    const { nodes } = section;
    for (let at = 0; at < nodes.length; at++) {
      if (isPauseDue(at)) yield;
      const node = nodes[at];
      const { parent, previous } = node;
      if (previous === null) {
        if (parent !== null) firstChildren[parent.index] = node;
        continue;
      }
      nextSiblings[previous.index] = node;
      if (continuesStatement(node)) (statements[node.index] = statements[previous.index] ??= [previous]).push(node);
    }
    return order;
  }

  siblingAfter(node: TreeNode): Next {
    return this.nextSiblings[node.index] ?? null;
  }

  childrenOf(node: TreeNode): TreeNode[] {
    const children: TreeNode[] = [];
    for (let child = this.firstChildren[node.index]; child; child = this.nextSiblings[child.index])
      children.push(child);
    return children;
  }

  statementOf(node: TreeNode): readonly TreeNode[] {
    return this.statements[node.index] ?? [node];
  }

  /** The menu of a response, or the group of a `%` line. */
  groupOf(node: TreeNode): TreeNode[] | null {
    if (node.line.kind !== 'response' && !node.line.isRandom) return null;
    return this.statementOf(node).filter(({ line }) => !line.isSimultaneous);
  }

  /** The `|` lines that are said together with a line. */
  simultaneousWith(node: TreeNode): TreeNode[] {
    const others: TreeNode[] = [];
    for (let next = this.siblingAfter(node); next?.line.isSimultaneous; next = this.siblingAfter(next))
      others.push(next);
    return others;
  }

  /** Version 3 also follows a jump on the last line of continued speech. */
  jumpOf(node: TreeNode): Jump | null {
    const { line } = node;
    if (line.jump !== null || line.kind !== 'speech' || this.section.version !== 3) return line.jump;
    return this.childrenOf(node).at(-1)?.line.jump ?? null;
  }

  /** Where play goes once a line is done, with its body and the rest of its statement. */
  after(node: TreeNode): Next {
    const statement = this.statements[node.index];
    if (statement === undefined) return this.stepPast(node);
    // A group that opens with `% =><` takes that line's return point for the way out of all its lines.
    return isCall(statement[0].line) ? statement[1] : this.stepPast(statement[statement.length - 1]);
  }

  into(node: TreeNode): Next {
    return this.firstChildren[node.index] ?? this.after(node);
  }

  /** Where play goes when a line's test fails: to the next branch or case, or else on. */
  whenFalse(node: TreeNode): Next {
    const next = this.siblingAfter(node);
    return next !== null && continuesStatement(next) ? next : this.after(node);
  }

  /** Where a `=><` on this line comes back to. On a `%` line that is the next of its group, which is rolled again. */
  returnPoint(node: TreeNode): Next {
    return node.line.isRandom ? this.stepPast(node) : this.after(node);
  }

  /** The way out of a `%` group leads to the blank line or comment below it, where the game's look-ahead stops. */
  leadsToGap(node: TreeNode): boolean {
    const last = this.statementOf(node).at(-1)!;
    const { parent, line } = last;
    const next = this.siblingAfter(last);
    if (next !== null) return line.isRandom && followsGap(next);
    if (parent !== null) return parent.line.kind !== 'while' && this.leadsToGap(parent);
    return line.isRandom && !isStatement(this.section.lines.at(-1)!);
  }

  /** In a `match`, the game has no way on from the end of an `else` that has a `when` below it. */
  failsAfter(branch: TreeNode): boolean {
    if (branch.line.kind !== 'else' || !isCase(branch) || this.siblingAfter(branch) === null) return false;
    const exit = this.after(branch);
    const reached = new Set<Next>([this.into(branch)]);
    for (const node of reached) {
      if (node === exit) return true;
      for (const next of this.waysOn(node!)) reached.add(next);
    }
    return false;
  }

  /** Every line of the section that can come next. The lines of a statement each lead to the following one. */
  waysOn(node: TreeNode): Next[] {
    const { kind, code } = node.line;
    const jump = this.jumpOf(node);
    const sibling = this.siblingAfter(node);
    const other: Next[] = sibling !== null && continuesGroup(sibling) ? [sibling] : [];
    if (node.line.gate !== null && this.maySkipGroup(node)) other.push(this.after(node));
    if (jump !== null) return jump.returns ? [this.returnPoint(node), ...other] : other;
    if (kind === 'speech' || kind === 'mutation' || kind === 'cue') return [this.after(node), ...other];
    if (kind === 'response' || kind === 'random' || kind === 'match') return [this.into(node), ...other];
    if (kind === 'while' && code[0].expression.source.trim() === 'true') return [this.into(node)];
    if (code.length > 0) return [this.into(node), this.whenFalse(node)];
    // An `else` ends its chain, but the game tries every `when` before it.
    return sibling !== null && isCase(node) ? [this.into(node), sibling] : [this.into(node)];
  }

  /** The next line at the same level, or whatever follows the end of the block. */
  private stepPast(node: TreeNode): Next {
    const { parent } = node;
    return this.siblingAfter(node) ?? (parent === null || parent.line.kind === 'while' ? parent : this.after(parent));
  }

  private maySkipGroup(node: TreeNode): boolean {
    if (!node.line.isRandom || continuesGroup(node)) return false;
    return this.groupOf(node)!.every(({ line }) => line.gate !== null);
  }
}

/** A section and lint's copy of it share their nodes, and so what is worked out from them. */
const nodesOf = ({ nodes }: Section): object => nodes;

export const orderOf = pausingOncePer(Order.of, nodesOf);

/** How many ways lead to each line that play can reach from a cue or the top, and off the section's end. */
export const waysInOf = pausingOncePer(function* (section: Section): Pausing<ReadonlyMap<Next, number>> {
  const order = yield* orderOf.pausing(section);
  const ways = new Map<Next, number>([[section.nodes[0] ?? null, 0]]);
  for (const cue of section.cues) ways.set(cue, 0);
  let count = 0;
  // A map's iterator also visits the entries that are added while it runs.
  for (const node of ways.keys()) {
    const onward = node === null ? [] : order.waysOn(node);
    for (let at = 0; at < onward.length; at++)
      if (onward.indexOf(onward[at]) === at) ways.set(onward[at], (ways.get(onward[at]) ?? 0) + 1);
    if (isPauseDue(count++)) yield;
  }
  return ways;
}, nodesOf);
