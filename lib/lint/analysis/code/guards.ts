import { sameItems } from '@/lib/collections';
import { pathOf, ungrouped, walkExpression, type BinaryNode, type ExpressionNode } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { isAnd } from './order';
import { isList } from './value-rules';

/** What a test makes sure of about `subject`: that it has `key`, has any items, or is not null. */
type Guard = { subject: ExpressionNode | null } & ({ of: 'key'; key: ExpressionNode } | { of: 'items' | 'object' });

/** Whether both are the same path of names, or the same literal. */
function areAlike(a: ExpressionNode | null, b: ExpressionNode | null): boolean {
  if (a?.kind === 'literal') return b?.kind === 'literal' && a.value === b.value;
  const [first, second] = [a && pathOf(a), b && pathOf(b)];
  return first !== null && second !== null && sameItems(first, second);
}

function guardOf(test: ExpressionNode): Guard | undefined {
  const node = ungrouped(test);
  if (node.kind === 'not') return guardOf(node.operand);
  if (node.kind === 'call') {
    const { receiver: subject, name, args } = node;
    if (name.text === 'has' && args.length === 1) return { subject, of: 'key', key: args[0] };
    return name.text === 'size' || name.text === 'is_empty' ? { subject, of: 'items' } : undefined;
  }
  if (node.kind !== 'comparison') return undefined;
  const { left, operator, right } = node;
  if (operator.text === 'in') return { subject: right, of: 'key', key: left };
  return right.kind === 'literal' && right.value === null ? { subject: left, of: 'object' } : guardOf(left);
}

function needsGuard(node: ExpressionNode, guard: Guard): boolean {
  if (guard.of === 'object') return node.kind === 'call' && !node.isOptional && areAlike(node.receiver, guard.subject);
  if (node.kind !== 'index' || !areAlike(node.target, guard.subject)) return false;
  return guard.of === 'key' ? areAlike(node.key, guard.key) : node.key.kind !== 'literal' || node.key.type === 'int';
}

/** The part of `operand` that fails whenever `test` should have kept the game from it. */
function guardedPart({ node: test, type }: Typed, operand: ExpressionNode): ExpressionNode | undefined {
  const ofItself = type.base === 'Object' ? 'object' : isList(type) ? 'items' : undefined;
  const guard: Guard | undefined = ofItself ? { subject: test, of: ofItself } : guardOf(test);
  let part: ExpressionNode | undefined;
  if (guard) walkExpression(operand, (node) => (part ??= needsGuard(node, guard) ? node : undefined));
  return part;
}

/** Version 3 works out both sides of every `and` and `or`, and so does version 4 in an assignment. */
export function checkEagerLogic(operands: readonly Typed[], walk: Walk): void {
  for (let at = 1; at < operands.length; at++) {
    for (const test of operands.slice(0, at)) {
      const part = guardedPart(test, operands[at].node);
      if (part) return void walk.faults.push({ check: 'useless-guard', span: part, test: test.node, part });
    }
  }
}

/** `do met and greet()` calls regardless in version 3, and `do bow() and greet()` never greets in version 4. */
export function checkLogicStatement(joints: readonly BinaryNode[], operands: readonly Typed[], walk: Walk): void {
  const [{ node: test, type }, { node: part }] = operands;
  if (part.kind !== 'call') return;
  if (walk.version === 3 && test.kind !== 'call') walk.faults.push({ check: 'useless-guard', span: part, test, part });
  else if (walk.version === 4 && type.base === 'void' && isAnd(joints[0]))
    walk.faults.push({ check: 'skipped-call', span: part, test, part });
}
