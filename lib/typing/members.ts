import type { Member, Type } from '@/lib/game';
import type { AddonVersion, CallNode } from '@/lib/script';
import { words } from '@/lib/text/words';
import type { Named, Typed } from './typed';

/** The values whose members the addon can reach. Plain numbers and flags have none, which `Names` tells. */
const REACHABLE: ReadonlySet<string> = new Set([
  ...words('Object String StringName Array PackedStringArray Dictionary Vector2 Vector3 Vector4 Quaternion Color'),
  ...words('Signal Callable int float bool null Variant'),
]);

export const isReachable = ({ base }: Type): boolean => REACHABLE.has(base);

/** `Count`, `Length` and `IsEmpty`, which version 4 adds to value types. */
export const isTooNew = ({ origin, name }: Member, owner: Type, version: AddonVersion): boolean =>
  version === 3 && origin === 'engine' && owner.base !== 'Object' && /^[A-Z][a-z]/.test(name);

/** The members of a value that dialogue can use. */
export const membersInReach = (owner: Type, version: AddonVersion): Member[] =>
  isReachable(owner) ? owner.members().filter((member) => !isTooNew(member, owner, version)) : [];

/** On a dictionary these are far likelier to be its methods than its keys. */
const DICTIONARY_QUESTIONS: readonly string[] = ['size', 'is_empty'];

/** What a name after a dot means. `isTarget`: it is being set, which on a dictionary makes a key of that name. */
export function memberOf(owner: Typed, node: Named, isTarget: boolean, version: AddonVersion): Member | undefined {
  const { type } = owner;
  const name = node.name.text;
  if (type.base === 'Variant' || !isReachable(type)) return undefined;
  if (type.base !== 'Dictionary') return type.member(name, node.kind === 'call');
  const isQuestion = !isTarget && owner.member?.origin !== 'addon' && DICTIONARY_QUESTIONS.includes(name);
  const member = type.member(name, node.kind === 'call' || isQuestion);
  return member && isTooNew(member, type, version) ? undefined : member;
}

const NAMES_A_MEMBER: readonly string[] = ['emit_signal', 'call', 'call_deferred'];

/** The member that `owner.emit_signal("name")` or `owner.call("name")` names, as if it were written `owner.name`. */
export function memberNamedBy({ name, receiver, args }: CallNode): Named | null {
  const first = args[0];
  if (!NAMES_A_MEMBER.includes(name.text) || first?.kind !== 'literal' || typeof first.value !== 'string') return null;
  const span = { start: first.end - 1 - first.value.length, end: first.end - 1 };
  const named = { receiver, name: { ...span, text: first.value }, isOptional: false, ...span };
  return name.text === 'emit_signal' ? { ...named, kind: 'name' } : { ...named, kind: 'call', args: args.slice(1) };
}

/** The least and the most arguments that a method or a signal takes. */
export function arityOf({ params, isVariadic }: Member): [number, number] {
  let least = params.length;
  while (least > 0 && params[least - 1].isOptional) least--;
  return [least, isVariadic ? Infinity : params.length];
}

export function takes(member: Member, count: number): boolean {
  if (count === member.params.length) return true;
  const [least, most] = arityOf(member);
  return least <= count && count <= most;
}

/** Godot names a signal for what has happened. These are the usual names that are not in the past tense. */
const EVENT_WORD = /(?:^|_)(?:\w+[^e_]ed|timeout|ready|done|complete|frame|signal)(?:_|$)|^on_|._(?:end|finish)$/;

export const isNamedLikeSignal = (name: string): boolean =>
  EVENT_WORD.test(name.replace(/(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase());
