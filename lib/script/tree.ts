import { NO_ITEMS, withItem } from '@/lib/collections';
import { isStatement, type Line } from './line';

/** A line with its position, counted from 0 in a section or in a file. */
export interface NumberedLine {
  line: Line;
  index: number;
  offset: number;
}

/** A statement in the tree. Links only point backwards, so a tree can be continued from any node in several ways. */
export interface TreeNode extends NumberedLine {
  /** Its place among the statements of its tree. */
  position: number;
  depth: number;
  parent: TreeNode | null;
  /** The sibling before it. */
  previous: TreeNode | null;
  /** The statement before it in the text. */
  above: TreeNode | null;
  /** Under a mutation or jump, where the compiler does not read it. */
  ignored: boolean;
}

const dropsChildren = (line: Line): boolean => line.kind === 'mutation' || (line.kind === 'jump' && !line.isRandom);

/** True when a blank line or a comment lies directly above, which splits `%` groups and simultaneous lines. */
export const followsGap = (node: TreeNode): boolean => node.above !== null && node.index > node.above.index + 1;

export function placeNode(above: TreeNode | null, line: Line, depth: number, index: number, offset: number): TreeNode {
  let parent = above;
  let previous: TreeNode | null = null;
  while (parent !== null && parent.depth >= depth) {
    previous = parent;
    parent = parent.parent;
  }
  const ignored = parent !== null && (parent.ignored || dropsChildren(parent.line));
  const position = above === null ? 0 : above.position + 1;
  return { line, index, offset, position, depth, parent, previous, above, ignored };
}

export interface Tree {
  nodes: TreeNode[];
  /** `import` and `using` lines. */
  directives: readonly NumberedLine[];
}

export function buildTree(lines: readonly Line[]): Tree {
  const nodes: TreeNode[] = [];
  let directives: readonly NumberedLine[] = NO_ITEMS;
  let above: TreeNode | null = null;
  let offset = 0;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (line.isPlain || isStatement(line)) nodes.push((above = placeNode(above, line, line.depth, index, offset)));
    else if (line.kind === 'import' || line.kind === 'using')
      directives = withItem(directives, { line, index, offset });
    offset += line.text.length + 1;
  }
  return { nodes, directives };
}
