import { isCollection, type CodeContext, type Typed, type TypedAs } from '@/lib/typing';

type Assignment = TypedAs<'assignment'>;

/** Whether a condition tests it, as in `if (gold = 5)`. */
export const isTested = ({ parent, purpose }: Typed): boolean =>
  parent ? (parent.kind === 'not' || parent.kind === 'logic') && isTested(parent) : purpose === 'condition';

/** Godot freezes a script's constant lists and dictionaries. */
export const isFrozen = ({ member }: Typed): boolean =>
  member?.origin === 'script' && (member.kind === 'constant' || member.kind === 'enum');

/** Why the game does not store what an assignment gives it. */
export function hindranceTo(
  assignment: Assignment,
  { names }: CodeContext,
): 'tested' | 'no-name' | 'part' | 'constant' | 'node-property' | undefined {
  if (assignment.purpose !== 'statement' && isTested(assignment)) return 'tested';
  const { written, member, owner } = assignment.parts[0];
  if (written.kind !== 'name' && written.kind !== 'index') return 'no-name';
  if (owner) {
    const { base } = owner.type;
    if (written.kind === 'name' && base !== 'Object' && base !== 'Dictionary') return member && 'part';
    if (base !== 'Object') return isCollection(owner.type) && isFrozen(owner) ? 'constant' : undefined;
  }
  if (member && member.kind !== 'property') return 'constant';
  // The addon passes over every property of a Node2D when it looks for a bare name to set.
  const isNodesOwn =
    !owner && member?.origin === 'engine' && names.type('Node2D').member(member.name)?.origin === 'engine';
  return isNodesOwn ? 'node-property' : undefined;
}

/** Whether it stores into a property, and not into a list or a dictionary. */
export const setsProperty = (assignment: Assignment, context: CodeContext): boolean =>
  assignment.parts[0].member !== undefined &&
  assignment.parts[0].owner?.type.base !== 'Dictionary' &&
  !hindranceTo(assignment, context);

/** What is written after the operator, which for `+=` is not what is stored. */
export const givenIn = ({ operator, parts: [, stored] }: Assignment): Typed =>
  operator === '=' ? stored : stored.parts[1];
