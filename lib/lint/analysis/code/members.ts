import { VARIANT, type Member, type Type } from '@/lib/game';
import type { AddonVersion } from '@/lib/script';
import { words } from '@/lib/text/words';
import type { Named, Typed, Walk } from './findings';
import { isKnown, untyped } from './value-rules';
import { asValue, isMethodName } from './values';

/** The values whose members the addon can reach. Plain numbers and flags have none, which `Names` tells. */
const REACHABLE: ReadonlySet<string> = new Set([
  ...words('Object String StringName Array PackedStringArray Dictionary Vector2 Vector3 Vector4 Quaternion Color'),
  ...words('Signal Callable int float bool null'),
]);

export const isReachable = ({ base }: Type): boolean => REACHABLE.has(base);

/** On a dictionary these are far likelier to be its methods than its keys. */
const DICTIONARY_QUESTIONS: readonly string[] = ['size', 'is_empty'];

const isWordOperator = (text: string): boolean => text === 'not' || text === 'and' || text === 'or' || text === 'in';

/** `Count`, `Length` and `IsEmpty`, which version 4 adds to value types. */
const isTooNew = ({ origin, name }: Member, owner: Type, version: AddonVersion): boolean =>
  version === 3 && origin === 'engine' && owner.base !== 'Object' && /^[A-Z][a-z]/.test(name);

/** The members of a value that dialogue can use. */
export const membersInReach = (owner: Type, version: AddonVersion): Member[] =>
  isReachable(owner) ? owner.members().filter((member) => !isTooNew(member, owner, version)) : [];

function lookUpLeading(node: Named, walk: Walk): Member | undefined {
  const { name: span } = node;
  const name = span.text;
  const meaning = walk.scope.find(name, node.kind === 'call');
  if (meaning.source === 'needs_using')
    walk.faults.push({ check: 'missing-using', span, name, node, autoloads: meaning.autoloads });
  else if (meaning.source === 'built_in' && node.kind === 'name' && /^Vector.i$/.test(name))
    walk.faults.push({ check: 'sealed-value', span, owner: walk.names.type(name) });
  else if (meaning.member) return meaning.member;
  else if (isWordOperator(name)) walk.faults.push({ check: 'glued-operator', span, word: span });
  else if (meaning.source === 'unknown') walk.faults.push({ check: 'unknown-name', span, name, node });
  return meaning.member;
}

export function lookUpMember(node: Named, { type: owner, member: holder }: Typed, walk: Walk): Member | undefined {
  if (!isKnown(owner)) return undefined;
  const { name: span } = node;
  const name = span.text;
  if (!isReachable(owner)) {
    walk.faults.push({ check: 'sealed-value', span, owner });
    return undefined;
  }
  const isCall = node.kind === 'call';
  const isQuestion = owner.base === 'Dictionary' && holder?.origin !== 'addon' && DICTIONARY_QUESTIONS.includes(name);
  const member = owner.member(name, isCall || isQuestion);
  if (!member && !owner.isOpen(isCall)) walk.faults.push({ check: 'unknown-member', span, name, node, owner });
  if (member && isTooNew(member, owner, walk.version)) {
    if (owner.base === 'Dictionary') return undefined;
    walk.faults.push({ check: 'newer-member', span, node, owner });
  }
  return member;
}

/** A method's name may stand before `.call()` or `.bind()`. Before anything else, its own brackets are missing. */
export function asOwner(typed: Typed, { name }: Named, walk: Walk): Typed {
  const isCallable = isMethodName(typed) && typed.type.member(name.text, true) !== undefined;
  return asValue(typed, walk, isCallable ? VARIANT : undefined);
}

/** The type of a name, or of what a call gives. */
export function resolve(node: Named, owner: Typed | undefined, walk: Walk): Typed {
  const member = owner ? lookUpMember(node, owner, walk) : lookUpLeading(node, walk);
  if (!member) return { node, type: owner?.type.elements[1] ?? VARIANT, owner };
  const isMethod = member.kind === 'method';
  if (node.kind === 'name') return { node, type: isMethod ? walk.names.type('Callable') : member.type, member, owner };
  if (isMethod) return { node, type: member.type, member, owner };
  walk.faults.push({ check: 'called-value', span: node.name, node, member });
  return untyped(node);
}
