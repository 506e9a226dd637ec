import type { Code, NumberedLine } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { CodeContext, Dotted, Typed, TypedAs, TypedCall, TypedName } from '@/lib/typing';

/** What a check found in an expression. Its span, like every node's, counts from the start of the expression. */
export interface CodeFault {
  check: string;
  span: Span;
}

/** Where a fault of an expression stands, once it is a finding. */
export interface InCode {
  where: NumberedLine;
  code: Code;
}

/** Beside each kind of part, a rule can ask for any part that is one of these. */
interface Roles {
  /** A name or a call with no dot before it. */
  leading: TypedName | TypedCall;
  dotted: Dotted;
  /** Its place cannot use what it gives. */
  unusable: Typed;
  statement: Typed;
  condition: Typed;
}

export type CodeTopic = Exclude<Typed['kind'], 'name' | 'literal'> | keyof Roles;

/** A part is visited after its own parts. `earlier` holds what has been found so far in its expression. */
export type CodeVisitors<Facts> = {
  [Topic in CodeTopic]?: (
    part: Topic extends keyof Roles ? Roles[Topic] : Topic extends Typed['kind'] ? TypedAs<Topic> : never,
    context: CodeContext,
    earlier: readonly CodeFault[],
  ) => Facts | Facts[] | false | null | undefined;
};
