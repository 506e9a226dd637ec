import type { Member, Names, Parameter, Scope, Type } from '@/lib/game';
import type {
  AddonVersion,
  BinaryNode,
  CallNode,
  Code,
  ExpressionNode,
  IndexNode,
  LiteralNode,
  NameNode,
  UnaryNode,
  Word,
} from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found } from '../analysis';

export type Named = NameNode | CallNode;

/** A part of an expression, with what is known of its value. */
export interface Typed {
  node: ExpressionNode;
  type: Type;
  /** What it names, or calls. */
  member?: Member;
  /** What stands before its dot, or its index. */
  owner?: Typed;
  /** The items of a list that is written out. */
  items?: readonly Typed[];
}

interface NameFacts {
  'unknown-name': { name: string; node: Named };
  'unknown-member': { name: string; node: Named; owner: Type };
  'missing-using': { name: string; node: Named; autoloads: readonly string[] };
}

interface MemberFacts {
  'uncalled-method': { node: NameNode; member: Member };
  'called-value': { node: CallNode; member: Member };
  'argument-count': { callee: Member; given: number; least: number; most: number };
  /** A member of a value that the addon cannot look inside. */
  'sealed-value': { owner: Type };
  /** `Count`, `Length` or `IsEmpty` in version 3. */
  'newer-member': { node: Named; owner: Type };
}

interface TypeFacts {
  /** The left side of a `when` is its `match`, whose node lies in another line. */
  'unlike-comparison': { operator: string; left: Typed; right: Typed; isCase: boolean };
  'unlike-arithmetic': { node: BinaryNode; left: Typed; right: Typed };
  'unlike-element': { value: Typed; wanted: Type; collection: Typed };
  'unlike-assignment': { target: Typed; value: Typed };
  'unlike-argument': { callee: string; param: Parameter; value: Typed };
  'endless-wait': { value: Typed };
  'lost-fraction': { target: Typed };
  'untyped-collection': { value: Typed; wanted: Type; assignment?: BinaryNode };
  'unsupported-parameter': { callee: string; param: Parameter };
  'read-only': { target: Typed; member: Member };
  'unsettable-part': { owner: Typed };
  'bare-node-property': { name: string };
  'division-by-zero': unknown;
  'wrong-format': { wanted: number; given: number };
  'no-value': { node: ExpressionNode };
  'collection-condition': { value: Typed };
  'awaited-signal': { node: ExpressionNode };
  'not-indexable': { node: IndexNode; owner: Type };
  'wrong-index': { key: Typed };
  'negative-index': { node: IndexNode };
}

interface OrderFacts {
  'not-before-comparison': { not: UnaryNode; comparison: BinaryNode };
  /** `runs` are what GDScript would work out first, and `lateAnds` the first joint of each. */
  'or-before-and': { runs: readonly Span[]; lateAnds: readonly BinaryNode[] };
  'chained-comparison': { node: BinaryNode; first: BinaryNode };
  /** Values that stand alone among the operands of `and` and `or`. */
  'bare-alternative': { chain: BinaryNode; values: readonly ExpressionNode[]; isCase: boolean };
  'leading-sign': { node: UnaryNode };
  /** The game works out `part` whatever `test` gives. */
  'useless-guard': { test: ExpressionNode; part: ExpressionNode };
  'skipped-call': { test: ExpressionNode; part: ExpressionNode };
}

interface ReadingFacts {
  'text-condition': { node: LiteralNode };
  'glued-operator': { word: Word };
  'ignored-index': { node: IndexNode };
  /** `later` holds each index that follows another. */
  'chained-index': { later: readonly IndexNode[] };
  'unjoined-text': { node: CallNode };
  'unquoted-key': { node: ExpressionNode };
  'logic-in-dictionary': { node: ExpressionNode };
  'stray-value': { items: readonly ExpressionNode[] };
  'missing-value': { node: ExpressionNode };
  'assigning-condition': { node: BinaryNode };
  'named-argument': { node: BinaryNode };
  unassignable: { node: BinaryNode };
  /** `mayWait`: it could be a signal, which a waiting mutation waits for. */
  'idle-mutation': { node: ExpressionNode; mayWait: boolean };
  /** `keepsType`: the result could be stored where the receiver is. */
  'dropped-result': { node: CallNode; keepsType: boolean };
}

type Faults<Facts> = { [Check in keyof Facts]: Facts[Check] & { check: Check; span: Span } }[keyof Facts];
type Findings<Facts> = { [Check in keyof Facts & string]: Found<Check, Facts[Check] & { code: Code }> }[keyof Facts &
  string];

/** A finding that has no line yet. Its span, like every node's, counts from the start of the expression. */
export type Fault = Faults<NameFacts & MemberFacts & TypeFacts & OrderFacts & ReadingFacts>;

export type NameUseFinding = Findings<NameFacts>;
export type MemberFinding = Findings<MemberFacts>;
export type TypeFinding = Findings<TypeFacts>;
export type OrderFinding = Findings<OrderFacts>;
export type ReadingFinding = Findings<ReadingFacts>;
export type CodeFinding = MemberFinding | TypeFinding | OrderFinding | ReadingFinding;

export interface CodeContext {
  version: AddonVersion;
  names: Names;
  scope: Scope;
}

/** One walk over one expression. */
export interface Walk extends CodeContext {
  faults: Fault[];
}
