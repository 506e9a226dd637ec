import { ungrouped, type BinaryNode, type ExpressionNode, type UnaryNode } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { isEnumValue, isKnown } from './value-rules';

export const isAnd = ({ operator }: BinaryNode): boolean => operator.text === 'and' || operator.text === '&&';

const isEquality = ({ operator }: BinaryNode): boolean => operator.text === '==' || operator.text === '!=';
const mayBeFlag = ({ type }: Typed): boolean => type.base === 'bool' || !isKnown(type);

/** The joints of `a and b or c`, from left to right. */
export function jointsOf(chain: BinaryNode): BinaryNode[] {
  const joints = [chain];
  for (let { left } = chain; left.kind === 'logic'; left = left.left) joints.push(left);
  return joints.reverse();
}

export function operandsOf(joints: readonly BinaryNode[]): ExpressionNode[] {
  const operands = [joints[0].left];
  for (let at = 0; at < joints.length; at++) operands.push(joints[at].right);
  return operands;
}

/** The addon's compiler drops each pair of `not`s. */
export function withoutDoubleNots(node: ExpressionNode): ExpressionNode {
  return node.kind === 'not' && node.operand.kind === 'not' ? withoutDoubleNots(node.operand.operand) : node;
}

/** `not a == b` means the same in either order only when both are flags. */
export function checkNot(not: UnaryNode, comparison: BinaryNode, left: Typed, right: Typed, walk: Walk): void {
  const areFlags = mayBeFlag(left) && mayBeFlag(right) && (isKnown(left.type) || isKnown(right.type));
  if (!isEquality(comparison) || !areFlags)
    walk.faults.push({ check: 'not-before-comparison', span: comparison, not, comparison });
}

/** `a < b == c` compares a flag with `c`, which is sound when `c` is one. */
export function checkChain(node: BinaryNode, first: BinaryNode, right: Typed, walk: Walk): void {
  if (!isEquality(node) || !mayBeFlag(right))
    walk.faults.push({ check: 'chained-comparison', span: node, node, first });
}

function checkLateAnds(joints: readonly BinaryNode[], walk: Walk): void {
  const lateAnds = joints.filter((joint, at) => at > 0 && isAnd(joint) && !isAnd(joints[at - 1]));
  const runs = lateAnds.map((joint) => {
    const at = joints.indexOf(joint);
    const next = joints.slice(at).find((each) => !isAnd(each));
    return { start: joints[at - 1].right.start, end: (next?.left ?? joints[joints.length - 1]).end };
  });
  if (runs.length > 0) walk.faults.push({ check: 'or-before-and', span: runs[0], runs, lateAnds });
}

function isFixedValue({ node, type, member }: Typed): boolean {
  if (member) return member.kind === 'constant' && isEnumValue(type);
  const value = ungrouped(node);
  return value.kind === 'literal' && value.type !== 'bool' && value.type !== 'null';
}

export function checkLogic(
  joints: readonly BinaryNode[],
  operands: readonly Typed[],
  isCase: boolean,
  walk: Walk,
): boolean {
  const chain = joints[joints.length - 1];
  const values = operands.filter(isCase ? (each) => !mayBeFlag(each) : isFixedValue);
  if (values.length > 0) {
    const nodes = values.map(({ node }) => node);
    walk.faults.push({ check: 'bare-alternative', span: nodes[0], chain, values: nodes, isCase });
    return false;
  }
  if (joints.length > 1) checkLateAnds(joints, walk);
  return true;
}
