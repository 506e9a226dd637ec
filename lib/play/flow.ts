import { buildTree, followsGap, type Line, type TreeNode } from '@/lib/script';

/** Where play goes next. Null is the end of the file. */
export type Next = TreeNode | null;

const isLaterBranch = (node: Next): node is TreeNode => node?.line.kind === 'elif' || node?.line.kind === 'else';

/** The order in which the game runs one file's lines. */
export class Flow {
  readonly nodes: readonly TreeNode[];
  readonly cues = new Map<string, TreeNode>();
  /** The path of each alias. */
  readonly imports = new Map<string, string>();
  private readonly childLists = new Map<TreeNode, TreeNode[]>();
  private readonly nextSiblings = new Map<TreeNode, TreeNode>();
  private readonly groups = new Map<TreeNode, TreeNode[]>();

  constructor(lines: readonly Line[]) {
    const { nodes, directives } = buildTree(lines);
    this.nodes = nodes;
    for (const { line } of directives) if (line.importPath) this.imports.set(line.name, line.importPath);
    for (const node of nodes) {
      const { line, parent, previous } = node;
      if (line.kind === 'cue' && !this.cues.has(line.name)) this.cues.set(line.name, node);
      if (parent && !previous) this.childLists.set(parent, []);
      if (parent) this.childLists.get(parent)!.push(node);
      if (previous) this.nextSiblings.set(previous, node);
      if (line.kind !== 'response' && !line.isRandom) continue;
      const continues = line.isRandom
        ? previous?.line.isRandom && !followsGap(node)
        : previous?.line.kind === 'response';
      const group = continues ? this.groups.get(previous!)! : [];
      group.push(node);
      this.groups.set(node, group);
    }
  }

  childrenOf(node: TreeNode): readonly TreeNode[] {
    return this.childLists.get(node) ?? [];
  }

  /** The menu of a response, or the group of a `%` line. */
  groupOf(node: TreeNode): readonly TreeNode[] | undefined {
    return this.groups.get(node);
  }

  /** The `|` lines that are said together with a line. */
  simultaneousWith(node: TreeNode): TreeNode[] {
    const others: TreeNode[] = [];
    for (let next = this.siblingAfter(node); next?.line.isSimultaneous; next = this.siblingAfter(next))
      others.push(next);
    return others;
  }

  /** The next line at the same level, or whatever follows the end of the block. */
  stepPast(node: TreeNode): Next {
    return this.siblingAfter(node) ?? this.leaveBlock(node);
  }

  /** Where play goes once a line, with its body, its menu or its other branches, is done. */
  after(node: TreeNode): Next {
    const last = this.lastOfStatement(node);
    return node.parent?.line.kind === 'match' ? this.leaveBlock(node) : this.stepPast(last);
  }

  into(node: TreeNode): Next {
    return this.childrenOf(node)[0] ?? this.after(node);
  }

  whenFalse(node: TreeNode): Next {
    const next = this.siblingAfter(node);
    return node.line.kind !== 'while' && isLaterBranch(next) ? next : this.after(node);
  }

  /** Where a `=><` on this line comes back to. On a `%` line that is the next of its group, as in the game. */
  returnPoint(node: TreeNode): Next {
    return node.line.isRandom ? this.stepPast(node) : this.after(node);
  }

  private siblingAfter(node: TreeNode): Next {
    return this.nextSiblings.get(node) ?? null;
  }

  private lastOfStatement(node: TreeNode): TreeNode {
    let last = this.groupOf(node)?.at(-1) ?? this.simultaneousWith(node).at(-1) ?? node;
    if (node.line.kind !== 'if' && !isLaterBranch(node)) return last;
    for (let next = this.siblingAfter(last); isLaterBranch(next); next = this.siblingAfter(next)) last = next;
    return last;
  }

  private leaveBlock({ parent }: TreeNode): Next {
    return !parent || parent.line.kind === 'while' ? parent : this.after(parent);
  }
}
