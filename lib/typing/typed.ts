import type { Meaning, Member, Names, Parameter, Scope, Type } from '@/lib/game';
import type {
  AddonVersion,
  BinaryNode,
  CallNode,
  ExpressionNode,
  IndexNode,
  NameNode,
  UnaryNode,
  Word,
} from '@/lib/script';

/** What code is read against. With the code itself, this is all that its types depend on. */
export interface CodeContext {
  version: AddonVersion;
  names: Names;
  /** The names that this file reaches. */
  scope: Scope;
}

export type Named = NameNode | CallNode;

/** What the game does with a whole expression, or with each of several on one line. */
export type Purpose = 'statement' | 'condition' | 'value' | 'case';

interface Common {
  /** With any brackets and pairs of `not` around it, which get no part of their own. */
  written: ExpressionNode;
  /** `Variant` when it is not known, and when its place cannot use what it gives, so that one cause has one effect. */
  type: Type;
  /** What it gives, before its place has a say. */
  ownType: Type;
  parent: Typed | null;
  /** Set where there is no parent. */
  purpose?: Purpose;
  /** The parameter that it is passed for, when the call has the right number of arguments. */
  param?: Parameter;
  /** What it names, or calls. */
  member?: Member;
  /** What stands before its dot, or its index. */
  owner?: Typed;
  /** Its arguments, items or operands, an index's key, or a dictionary's values. */
  parts: readonly Typed[];
}

export interface TypedName extends Common {
  kind: 'name';
  /** A call, for the method that `call("name")` names. */
  node: Named;
  /** Set for a leading name. */
  meaning?: Meaning;
}

export interface TypedCall extends Common {
  kind: 'call';
  node: CallNode;
  meaning?: Meaning;
  /** What takes the arguments: the method, the signal that is sent, or the member that a string names. */
  callee?: { member: Member; name: Word; args: readonly Typed[] };
}

export interface TypedIndex extends Common {
  kind: 'index';
  node: IndexNode;
  owner: Typed;
}

/**
 * `a += b` assigns the arithmetic of the same node. The case of `when 5` is compared with its `match`, whose part has a
 * missing node. In `not a > b` the left side is `a`, as it was meant.
 */
export interface TypedOperation<Kind extends 'comparison' | 'arithmetic' | 'assignment'> extends Common {
  kind: Kind;
  node: Kind extends 'comparison' ? ExpressionNode : BinaryNode;
  operator: string;
  parts: readonly [Typed, Typed];
}

/** A whole run of `and` and `or`. */
export interface TypedLogic extends Common {
  kind: 'logic';
  node: BinaryNode;
  /** From left to right. */
  joints: readonly BinaryNode[];
  /** The operands that are plain values where a test belongs, as `"b"` is in `x == "a" or "b"`. */
  loneValues: readonly Typed[];
  /** It is a case of `when`, and its `match` tests no flag. */
  isCase: boolean;
}

type Plain<Kind extends string, Node = ExpressionNode & { kind: Kind }> = Common & { kind: Kind; node: Node };

/** A part of an expression, with what is known of its value and of its place. */
export type Typed =
  | TypedName
  | TypedCall
  | TypedIndex
  | TypedOperation<'comparison'>
  | TypedOperation<'arithmetic'>
  | TypedOperation<'assignment'>
  | TypedLogic
  | Plain<'literal'>
  | Plain<'array'>
  | Plain<'dictionary'>
  | Plain<'sequence'>
  | Plain<'not', UnaryNode>
  | Plain<'sign', UnaryNode>
  | Plain<'namedArgument', BinaryNode>
  | Plain<'missing', ExpressionNode>;

/** A name or a call after a dot. */
export type Dotted = (TypedName | TypedCall) & { owner: Typed };

export type TypedAs<Kind extends Typed['kind']> = Extract<Typed, { kind: Kind }>;
