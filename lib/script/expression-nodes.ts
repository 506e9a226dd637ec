import type { Span } from '@/lib/text/edits';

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
