import { VARIANT, type Scope, type Type } from '@/lib/game';
import { treeOf, type AddonVersion, type Code, type Expression, type ExpressionNode, type Line } from '@/lib/script';
import type { CodeContext, Fault, Walk } from './findings';
import { infer } from './infer';
import { checkCases, checkCondition, checkMutation, checkValue } from './statements';

export interface CheckedCode {
  faults: readonly Fault[];
  /** The type of a `{{value}}`, or of what a `match` tests. */
  type: Type;
}

interface Remembered extends CheckedCode {
  scope: Scope;
  version: AddonVersion;
  role: Code['role'];
  subject: Type | undefined;
}

/** Lines share their expressions, so each keeps its latest verdict. */
const verdicts = new WeakMap<Expression, Remembered>();

const walkIn = ({ version, names, scope }: CodeContext): Walk => ({ version, names, scope, faults: [] });

/** `subject` is given for a `when`, and is the type of its `match`. */
export function checkCode({ expression, role }: Code, context: CodeContext, subject?: Type): CheckedCode {
  const { scope, version } = context;
  const known = verdicts.get(expression);
  if (known?.scope === scope && known.role === role && known.subject === subject && known.version === version)
    return known;
  const walk = walkIn(context);
  const tree = treeOf(expression);
  let type = VARIANT;
  if (subject) checkCases(tree, subject, walk);
  else if (role === 'condition') checkCondition(tree, walk);
  else if (role === 'mutation') checkMutation(tree, walk);
  else type = checkValue(tree, walk);
  const verdict = { faults: walk.faults, type, scope, version, role, subject };
  verdicts.set(expression, verdict);
  return verdict;
}

/** What the cases of a `when` under `parent` are compared with. */
export function subjectOf(parent: Line | undefined, context: CodeContext): Type {
  const tested = parent?.kind === 'match' ? parent.code[0] : undefined;
  return tested && !tested.expression.fault ? checkCode(tested, context).type : VARIANT;
}

/** The type of any part of any expression, half-typed ones included. `VARIANT` when it is not known. */
export const typeOf = (node: ExpressionNode, context: CodeContext): Type => infer(node, walkIn(context)).type;
