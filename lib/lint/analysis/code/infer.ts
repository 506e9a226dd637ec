import { VARIANT } from '@/lib/game';
import type { BinaryNode, DictionaryNode, ExpressionNode, IndexNode, SequenceNode, UnaryNode } from '@/lib/script';
import { checkAssignment } from './assignments';
import { checkCall } from './calls';
import type { Named, Typed, Walk } from './findings';
import { checkEagerLogic, checkLogicStatement } from './guards';
import { checkIndex } from './indexes';
import { asOwner, resolve } from './members';
import { checkArithmetic, checkComparison } from './operators';
import { checkChain, checkLogic, checkNot, jointsOf, operandsOf, withoutDoubleNots } from './order';
import { isKnown, isText, NULL, untyped } from './value-rules';
import { asValue, checkNotSignal } from './values';

/** Where an expression's root stands, when that changes what it may be. */
export interface Stance {
  /** The type of its `match`, in a `when`. */
  subject?: Typed['type'];
  /** Nothing uses its value. */
  isStatement?: boolean;
  /** It is tested, so an `=` in it was meant to compare. */
  isCondition?: boolean;
  /** It is what an assignment stores. */
  isAssigned?: boolean;
}

const PLAIN: Stance = {};
export const TESTED: Stance = { isCondition: true };

export const valueOf = (node: ExpressionNode, walk: Walk, stance = PLAIN): Typed =>
  asValue(infer(node, walk, stance), walk);

const flag = (node: ExpressionNode, walk: Walk): Typed => ({ node, type: walk.names.type('bool') });

function missing(node: ExpressionNode, walk: Walk): Typed {
  // Code that is too long to read is missing as a whole, and is no fault.
  if (node.kind !== 'missing' || node.start === node.end)
    walk.faults.push({ check: 'missing-value', span: node, node });
  return untyped(node);
}

function inferArgument(node: ExpressionNode, walk: Walk): Typed {
  if (node.kind !== 'assignment' || node.operator.text !== '=') return infer(node, walk);
  walk.faults.push({ check: 'named-argument', span: { start: node.start, end: node.operator.end }, node });
  infer(node.right, walk);
  return untyped(node);
}

function inferNamed(node: Named, walk: Walk): Typed {
  const { receiver } = node;
  if (receiver && (receiver.kind === 'missing' || node.name.text === '')) return missing(node, walk);
  const named = resolve(node, receiver ? asOwner(infer(receiver, walk), node, walk) : undefined, walk);
  if (node.kind === 'name') return named;
  const args = node.args.map((arg) => inferArgument(arg, walk));
  return checkCall(node, named, args, walk);
}

const inferIndex = (node: IndexNode, isTarget: boolean, walk: Walk): Typed =>
  checkIndex(node, valueOf(node.target, walk), valueOf(node.key, walk), isTarget, walk);

function inferDictionary(node: DictionaryNode, walk: Walk): Typed {
  node.entries.forEach(({ key, value }, at) => {
    if (key.kind !== 'literal' || typeof key.value !== 'string')
      walk.faults.push({ check: 'unquoted-key', span: key, node: key });
    // Version 4 takes all the earlier entries for the left side of the `and` or `or`.
    if (at > 0 && value.kind === 'logic' && walk.version === 4)
      walk.faults.push({ check: 'logic-in-dictionary', span: value, node: value });
    asValue(infer(value, walk), walk, VARIANT);
  });
  return { node, type: walk.names.type('Dictionary') };
}

function inferTruth(node: ExpressionNode, walk: Walk, stance: Stance): Typed {
  const value = valueOf(node, walk, stance);
  checkNotSignal(value, walk);
  return value;
}

function inferNot(node: UnaryNode, walk: Walk, { isCondition }: Stance): Typed {
  if (node.operand.kind === 'not') return { ...valueOf(node.operand.operand, walk), node };
  inferTruth(node.operand, walk, { isCondition });
  return flag(node, walk);
}

function inferComparison(node: BinaryNode, walk: Walk, { subject }: Stance): Typed {
  const first = withoutDoubleNots(node.left);
  const before = walk.faults.length;
  const left =
    subject && first.kind === 'missing'
      ? { node: first, type: subject }
      : valueOf(first.kind === 'not' ? first.operand : first, walk, first.kind === 'comparison' ? { subject } : PLAIN);
  const isLeftSound = walk.faults.length === before || isKnown(left.type);
  const right = valueOf(node.right, walk);
  if (first.kind === 'comparison') {
    const earlier = walk.faults.length;
    if (isLeftSound) checkChain(node, first, right, walk);
    if (!isLeftSound || walk.faults.length > earlier) return untyped(node);
  } else {
    if (first.kind === 'not') checkNot(first, node, left, right, walk);
    checkComparison(node.operator.text, left, right, node, walk);
  }
  return flag(node, walk);
}

function inferLogic(node: BinaryNode, walk: Walk, { subject, isStatement, isCondition, isAssigned }: Stance): Typed {
  const joints = jointsOf(node);
  const nodes = operandsOf(joints);
  const operands: Typed[] = [];
  for (let at = 0; at < nodes.length; at++) {
    const stance = at === 0 && subject ? { subject } : isCondition ? TESTED : PLAIN;
    operands.push(
      isStatement && nodes[at].kind === 'call' ? infer(nodes[at], walk) : inferTruth(nodes[at], walk, stance),
    );
  }
  if (isStatement) checkLogicStatement(joints, operands, walk);
  else if (walk.version === 3 || isAssigned) checkEagerLogic(operands, walk);
  const isCase = subject !== undefined && subject.base !== 'bool' && operands[0].node.kind !== 'comparison';
  return checkLogic(joints, operands, isCase, walk) ? flag(node, walk) : untyped(node);
}

function inferAssignment(node: BinaryNode, walk: Walk, { isCondition }: Stance): Typed {
  const { left, right } = node;
  const target = left.kind === 'index' ? inferIndex(left, true, walk) : infer(left, walk);
  const value = asValue(
    infer(right, walk, { isAssigned: true }),
    walk,
    node.operator.text === '=' ? target.type : undefined,
  );
  if (isCondition) walk.faults.push({ check: 'assigning-condition', span: node.operator, node });
  else if (left.kind !== 'name' && left.kind !== 'index') {
    if (left.kind !== 'missing') walk.faults.push({ check: 'unassignable', span: node.operator, node });
  } else checkAssignment(node, target, value.type.base === 'Signal' ? untyped(right) : value, walk);
  return untyped(node);
}

function inferSequence(node: SequenceNode, walk: Walk): Typed {
  const before = walk.faults.length;
  const { items } = node;
  items.forEach((item) => infer(item, walk));
  if (walk.faults.length === before)
    walk.faults.push({ check: 'stray-value', span: { start: items[1].start, end: node.end }, items });
  return untyped(node);
}

/** Works out a node's type, and notes every fault within it. */
export function infer(node: ExpressionNode, walk: Walk, stance = PLAIN): Typed {
  switch (node.kind) {
    case 'literal':
      return { node, type: node.type === 'null' ? NULL : walk.names.type(node.type) };
    case 'name':
    case 'call':
      return inferNamed(node, walk);
    case 'comparison':
      return inferComparison(node, walk, stance);
    case 'logic':
      return inferLogic(node, walk, stance);
    case 'assignment':
      return inferAssignment(node, walk, stance);
    case 'arithmetic':
      return { node, type: checkArithmetic(node, valueOf(node.left, walk), valueOf(node.right, walk), walk) };
    case 'not':
      return inferNot(node, walk, stance);
    case 'sign': {
      walk.faults.push({ check: 'leading-sign', span: node, node });
      const { type } = valueOf(node.operand, walk);
      return isText(type) ? untyped(node) : { node, type };
    }
    case 'group':
      return { ...infer(node.inner, walk, { isCondition: stance.isCondition }), node };
    case 'index':
      return inferIndex(node, false, walk);
    case 'array': {
      const items = node.items.map((item) => asValue(infer(item, walk), walk, VARIANT));
      return { node, type: walk.names.type('Array'), items };
    }
    case 'dictionary':
      return inferDictionary(node, walk);
    case 'sequence':
      return inferSequence(node, walk);
    case 'missing':
      return missing(node, walk);
  }
}
