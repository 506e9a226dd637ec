import type { Type } from '@/lib/game';
import { ungrouped, type BinaryNode, type ExpressionNode } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { checkArithmetic } from './operators';
import { converts, isCollection, isKnown } from './value-rules';
import { checkElement, checkNotFrozen } from './values';

/** What dialogue writes out is never a typed collection, and nor is a sum that holds it. */
function isWrittenOut(node: ExpressionNode): boolean {
  const inner = ungrouped(node);
  if (inner.kind === 'arithmetic') return isWrittenOut(inner.left) || isWrittenOut(inner.right);
  return inner.kind === 'array' || inner.kind === 'dictionary';
}

/** A collection that is declared with no types may still have them, so it gets the benefit of the doubt. */
function lacksTypes(value: Typed, wanted: Type): boolean {
  const { base, elements } = value.type;
  if (!isCollection(value.type)) return false;
  const differs = (element: Type, at: number): boolean =>
    isKnown(element) && element.base !== (wanted.elements[at] ?? element).base;
  return base !== wanted.base || elements.some(differs) || isWrittenOut(value.node);
}

function hasFraction(node: ExpressionNode): boolean {
  return node.kind === 'literal' && node.type === 'float' && !Number.isInteger(node.value);
}

/** False, with a fault, when the game cannot store anything there. */
function isSettable(target: Typed, walk: Walk): boolean {
  const { member, owner, node: span } = target;
  const before = walk.faults.length;
  if (
    span.kind === 'name' &&
    owner &&
    isKnown(owner.type) &&
    owner.type.base !== 'Object' &&
    owner.type.base !== 'Dictionary'
  ) {
    if (member) walk.faults.push({ check: 'unsettable-part', span, owner });
  } else if (owner && isCollection(owner.type)) {
    checkNotFrozen(owner, walk);
  } else if (member && member.kind !== 'property') {
    walk.faults.push({ check: 'read-only', span, target, member });
  } else if (
    !owner &&
    member?.origin === 'engine' &&
    walk.names.type('Node2D').member(member.name)?.origin === 'engine'
  ) {
    // The addon passes over every property of a Node2D when it looks for a bare name to set.
    walk.faults.push({ check: 'bare-node-property', span, name: member.name });
  }
  return walk.faults.length === before;
}

export function checkAssignment(node: BinaryNode, named: Typed, value: Typed, walk: Walk): void {
  if (!isSettable(named, walk)) return;
  // Setting `flags.size` makes a key of that name.
  if (named.member && named.owner?.type.base === 'Dictionary') return;
  const { type, owner } = named;
  const operator = node.operator.text;
  const stored = operator === '=' ? value : { node: value.node, type: checkArithmetic(node, named, value, walk) };
  if (owner && isCollection(owner.type)) {
    checkElement(stored, type, owner, walk);
  } else if (!converts(stored.type, type)) {
    walk.faults.push({ check: 'unlike-assignment', span: value.node, target: named, value: stored });
  } else if (type.base === 'int' && hasFraction(value.node) && operator !== '*=' && operator !== '/=') {
    walk.faults.push({ check: 'lost-fraction', span: value.node, target: named });
  } else if (type.elements.some(isKnown) && isKnown(stored.type) && lacksTypes(value, type)) {
    if (named.member?.origin !== 'engine')
      walk.faults.push({ check: 'untyped-collection', span: value.node, value, wanted: type, assignment: node });
  }
}
