import { groupBy } from '@/lib/collections';
import { VARIANT, type DeclaredMember, type DeclaredParam, type Names } from '@/lib/game';
import { nearestType } from '@/lib/godot/types';
import type { NameUse } from './name-use';

const isNumber = (type: string): boolean => type === 'int' || type === 'float';

/** The type that suits every use. A result that is dropped, or a value with no clue, suits any. */
function commonType(types: readonly string[], names: Names): string {
  const telling = [...new Set(types)].filter((type) => type !== 'void' && type !== VARIANT.name);
  if (telling.length > 1) return telling.every(isNumber) ? 'float' : VARIANT.name;
  if (telling.length === 0) return types.every((type) => type === 'void') ? 'void' : VARIANT.name;
  // A type may be named for a script's file or a node, which the form cannot hold.
  return names.type(telling[0]).name === telling[0] ? telling[0] : VARIANT.name;
}

/** An argument that some calls leave out is optional. */
function commonParams(uses: readonly NameUse[], names: Names): DeclaredParam[] {
  const longest = uses.reduce((most, { args }) => Math.max(most, args.length), 0);
  return Array.from({ length: longest }, (_, at) => {
    const given = uses.flatMap(({ args }) => args[at] ?? []);
    const type = commonType(given, names);
    const param = { name: at === 0 ? 'value' : `value_${at + 1}`, type };
    return given.length < uses.length ? { ...param, defaultValue: nearestType(type).zero.gdscript } : param;
  });
}

/** The declaration that suits the most uses of one name. */
export function guessMember(name: string, all: readonly NameUse[], names: Names): DeclaredMember {
  const byKind = groupBy(all, ({ kind }) => kind);
  const uses = byKind.get('signal') ?? [...byKind.values()].reduce((a, b) => (b.length > a.length ? b : a));
  const { kind } = uses[0];
  if (kind === 'signal') {
    // Waiting for a signal says nothing of what it carries.
    const sent = uses.filter(({ args }) => args.length > 0);
    return { kind, name, type: '', params: commonParams(sent, names).map(({ name, type }) => ({ name, type })) };
  }
  // `if quest` suits an object as well as a flag, and `quest.title` suits no plain value.
  const isOwner = uses.some(({ next }) => next);
  const types = uses.map(({ type }) => (isOwner && (type === 'bool' || isNumber(type)) ? VARIANT.name : type));
  return { kind, name, type: commonType(types, names), params: commonParams(uses, names) };
}
