import { VARIANT, type Type } from '@/lib/game';
import { ungrouped } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { converts, isKnown, packedElement, untyped } from './value-rules';

export const isMethodName = ({ node, member }: Typed): boolean =>
  member?.kind === 'method' && ungrouped(node).kind === 'name';

/**
 * Checks that a part gives a value. A method's bare name is one only where `wanted` can take a Callable.
 * Once a part has a fault its type counts as unknown, so that one cause gives one problem.
 */
export function asValue(typed: Typed, walk: Walk, wanted?: Type): Typed {
  const { type, member } = typed;
  if (type.base !== 'void' && type.base !== 'Callable') return typed;
  const node = ungrouped(typed.node);
  if (type.base === 'void') walk.faults.push({ check: 'no-value', span: node, node });
  else if (node.kind !== 'name' || member?.kind !== 'method') return typed;
  else if (wanted && member.origin !== 'addon' && converts(type, wanted)) return typed;
  else walk.faults.push({ check: 'uncalled-method', span: node.name, node, member });
  return untyped(typed.node);
}

/** The game waits for a signal that it is given as a value. One that carries nothing then gives null. */
export function checkNotSignal({ node, member }: Typed, walk: Walk): void {
  if (member?.kind === 'signal' && member.params.length === 0 && ungrouped(node).kind === 'name')
    walk.faults.push({ check: 'awaited-signal', span: node, node });
}

/** A list's element type, or a dictionary's key type. */
export function elementOf(type: Type, walk: Walk): Type {
  if (type.elements.length > 0) return type.elements[0];
  const packed = type.base[0] === 'P' && packedElement(type);
  return packed ? walk.names.type(packed) : VARIANT;
}

/** What an index gives. */
export const entryOf = (type: Type, walk: Walk): Type =>
  type.base === 'Dictionary' ? (type.elements[1] ?? VARIANT) : elementOf(type, walk);

export function checkElement(value: Typed, wanted: Type, collection: Typed, walk: Walk): void {
  if (isKnown(wanted) && !converts(value.type, wanted))
    walk.faults.push({ check: 'unlike-element', span: value.node, value, wanted, collection });
}

/** Godot freezes a script's constant lists and dictionaries. */
export function checkNotFrozen(collection: Typed, walk: Walk): void {
  const { member, node } = collection;
  if (member?.origin === 'script' && (member.kind === 'constant' || member.kind === 'enum'))
    walk.faults.push({ check: 'read-only', span: node, target: collection, member });
}
