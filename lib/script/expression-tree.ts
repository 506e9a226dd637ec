import { oncePer } from '@/lib/collections';
import type { Span } from '@/lib/text/edits';
import type { Expression } from './expression';
import { parseTokens } from './expression-tree-parser';

/** A name or an operator as it is written. */
export interface Word extends Span {
  text: string;
}

export interface LiteralNode extends Span {
  kind: 'literal';
  type: 'int' | 'float' | 'String' | 'StringName' | 'bool' | 'null';
  value: number | string | boolean | null;
}

/** `gold` with no receiver, or `Inn.gold` with one. Half-typed code may end at the dot, with an empty name. */
export interface NameNode extends Span {
  kind: 'name';
  receiver: ExpressionNode | null;
  name: Word;
  /** Reached by `?.`. */
  isOptional: boolean;
}

export interface CallNode extends Omit<NameNode, 'kind'> {
  kind: 'call';
  args: readonly ExpressionNode[];
}

/** The game only applies an index whose target is a name or another index. */
export interface IndexNode extends Span {
  kind: 'index';
  target: ExpressionNode;
  key: ExpressionNode;
  /** Where the `[` stands. */
  open: number;
}

export interface ArrayNode extends Span {
  kind: 'array';
  items: readonly ExpressionNode[];
}

/** The key of `{key = value}` is a String literal. */
export interface DictionaryNode extends Span {
  kind: 'dictionary';
  entries: readonly { key: ExpressionNode; value: ExpressionNode }[];
}

export interface GroupNode extends Span {
  kind: 'group';
  inner: ExpressionNode;
}

/** `not` or `!`, or a sign, which the game cannot run. */
export interface UnaryNode extends Span {
  kind: 'not' | 'sign';
  operator: Word;
  operand: ExpressionNode;
}

/** The comparison of `when > 5` has a missing left side. */
export interface BinaryNode extends Span {
  kind: 'arithmetic' | 'comparison' | 'logic' | 'assignment';
  operator: Word;
  left: ExpressionNode;
  right: ExpressionNode;
}

/** The cases of `when 1, 2`, or values that stand side by side with no operator between them. */
export interface SequenceNode extends Span {
  kind: 'sequence';
  items: readonly ExpressionNode[];
}

/** Stands where a value should, or for code that is too long or deep to read. */
export interface MissingNode extends Span {
  kind: 'missing';
}

export type ExpressionNode =
  | LiteralNode
  | NameNode
  | CallNode
  | IndexNode
  | ArrayNode
  | DictionaryNode
  | GroupNode
  | UnaryNode
  | BinaryNode
  | SequenceNode
  | MissingNode;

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
