import { VARIANT, type Type } from '@/lib/game';
import { partsOf, pathOf, ungrouped, walkExpression, type ExpressionNode } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { infer, TESTED, valueOf } from './infer';
import { checkComparison } from './operators';
import { isCollection, isKnown, isText } from './value-rules';
import { asValue, checkNotSignal, isMethodName } from './values';

/** Godot names a signal for what has happened. These are the usual names that are not in the past tense. */
const EVENT_WORD = /(?:^|_)(?:\w+[^e_]ed|timeout|ready|done|complete|frame|signal)(?:_|$)|^on_|._(?:end|finish)$/;

export const isNamedLikeSignal = (name: string): boolean =>
  EVENT_WORD.test(name.replace(/(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase());

/** Whether running it can change anything: it assigns a value or calls something. */
function hasEffect(tree: ExpressionNode): boolean {
  let found = false;
  walkExpression(tree, (node) => {
    found ||= node.kind === 'call' || (node.kind === 'assignment' && node.right.kind !== 'missing');
  });
  return found;
}

function mayBeSignal({ node, type, member }: Typed): boolean {
  if (isKnown(type)) return type.base === 'Signal';
  return node.kind === 'name' && (member?.kind === 'signal' || isNamedLikeSignal(node.name.text));
}

/** `gold == count("key")` calls something, and is still an assignment gone wrong. */
const isIdle = (node: ExpressionNode): boolean =>
  ((node.kind === 'comparison' || node.kind === 'arithmetic') && pathOf(node.left) !== null) || !hasEffect(node);

function checkStatement(node: ExpressionNode, walk: Walk): void {
  if (node.kind === 'index' && node.target.kind === 'call') {
    // The game makes the call, and then works out the brackets as a list that nothing uses.
    checkStatement(node.target, walk);
    return partsOf(node.key).forEach((item) => infer(item, walk));
  }
  const before = walk.faults.length;
  const typed = infer(node, walk, { isStatement: true });
  if (node.kind === 'assignment') return;
  if (walk.faults.length > before && walk.faults.slice(before).some(({ check }) => check !== 'missing-using')) return;
  if (node.kind === 'call') {
    // No method of a String changes it.
    if (typed.member && typed.owner && isText(typed.owner.type))
      walk.faults.push({ check: 'dropped-result', span: node, node, keepsType: isText(typed.type) });
  } else if (isMethodName(typed)) asValue(typed, walk);
  else if (node.kind !== 'missing' && isIdle(node))
    walk.faults.push({ check: 'idle-mutation', span: node, node, mayWait: mayBeSignal(typed) });
}

/** The game runs each of several statements on one line. */
export function checkMutation(tree: ExpressionNode, walk: Walk): void {
  partsOf(tree).forEach((node) => checkStatement(node, walk));
}

export function checkCondition(tree: ExpressionNode, walk: Walk): void {
  const value = valueOf(tree, walk, TESTED);
  const node = ungrouped(tree);
  if (isCollection(value.type)) walk.faults.push({ check: 'collection-condition', span: tree, value });
  else if (node.kind === 'literal' && typeof node.value === 'string')
    walk.faults.push({ check: 'text-condition', span: node, node });
  else checkNotSignal(value, walk);
}

/** A `{{value}}`, or what a `match` tests. */
export function checkValue(tree: ExpressionNode, walk: Walk): Type {
  const value = valueOf(tree, walk);
  checkNotSignal(value, walk);
  return value.type.base === 'Signal' ? VARIANT : value.type;
}

function startsWithComparison(node: ExpressionNode): boolean {
  if (node.kind === 'comparison' && node.left.kind === 'missing') return true;
  return (node.kind === 'comparison' || node.kind === 'logic') && startsWithComparison(node.left);
}

/** `when 1, 2` compares each case with the subject, and `when > 5` puts the subject before it. */
export function checkCases(tree: ExpressionNode, subject: Type, walk: Walk): void {
  for (const node of partsOf(tree)) {
    const value = valueOf(node, walk, { subject });
    if (startsWithComparison(node)) continue;
    const left: Typed = { node: { kind: 'missing', start: node.start, end: node.start }, type: subject };
    checkComparison('==', left, value, node, walk);
  }
}
