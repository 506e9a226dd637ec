import { oncePer } from '@/lib/collections';
import type { Expression } from './expression';
import type { CallNode, ExpressionNode, NameNode } from './expression-nodes';
import { parseTokens } from './expression-tree-parser';

/**
 * The expression as the addon's runtime groups it, with offsets into its source. From tightest to loosest:
 * `* / %`, `+ -`, `not`, comparisons, `and` with `or`, assignment. Each level goes from left to right.
 * Any expression has a tree, even one that the compiler refuses.
 */
export const treeOf = oncePer((expression: Expression): ExpressionNode => parseTokens(expression.tokens));

/** In source order. */
export function childrenOf(node: ExpressionNode): readonly ExpressionNode[] {
  switch (node.kind) {
    case 'literal':
    case 'missing':
      return [];
    case 'name':
      return node.receiver ? [node.receiver] : [];
    case 'call':
      return node.receiver ? [node.receiver, ...node.args] : node.args;
    case 'index':
      return [node.target, node.key];
    case 'array':
    case 'sequence':
      return node.items;
    case 'dictionary':
      return node.entries.flatMap(({ key, value }) => [key, value]);
    case 'group':
      return [node.inner];
    case 'not':
    case 'sign':
      return [node.operand];
    default:
      return [node.left, node.right];
  }
}

/** Visits parents before their children. */
export function walkExpression(
  node: ExpressionNode,
  visit: (node: ExpressionNode, parent: ExpressionNode | null) => void,
  parent: ExpressionNode | null = null,
): void {
  visit(node, parent);
  const children = childrenOf(node);
  for (let index = 0; index < children.length; index++) walkExpression(children[index], visit, node);
}

export const ungrouped = (node: ExpressionNode): ExpressionNode =>
  node.kind === 'group' ? ungrouped(node.inner) : node;

export const partsOf = (node: ExpressionNode): readonly ExpressionNode[] =>
  node.kind === 'sequence' ? node.items : [node];

/** The names of `a.b.c`, or null for any other expression. */
export function pathOf(node: ExpressionNode): string[] | null {
  if (node.kind !== 'name') return null;
  const path = node.receiver ? pathOf(node.receiver) : [];
  return path && [...path, node.name.text];
}

/** The name or call whose name touches `offset`. Its receiver is the chain before the dot. */
export function nameAt(expression: Expression, offset: number): NameNode | CallNode | null {
  let found: NameNode | CallNode | null = null;
  walkExpression(treeOf(expression), (node) => {
    if ('name' in node && node.name.start <= offset && offset <= node.name.end) found = node;
  });
  return found;
}
