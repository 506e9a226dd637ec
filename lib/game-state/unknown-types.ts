import { VARIANT, type Names } from '@/lib/game';
import { engineClassNames } from '@/lib/godot/engine';
import { findType, isEngineType, isVoid, valueTypeNames } from '@/lib/godot/types';
import type { StateMember } from '@/lib/model/records';
import { nearNames } from '@/lib/text/nearness';

/** A name in a written type that neither Godot nor the game has. */
export interface UnknownType {
  name: string;
  nearest: string | undefined;
}

const TYPE_NAME = /[\p{L}\p{Nd}_.]+/gu;

/** The names in a member's types: `Array` and `Item` for `Array[Item]`. */
export const typesOf = ({ type, params }: Pick<StateMember, 'type' | 'params'>): string[] => [
  ...new Set([type, ...params.map((param) => param.type)].join(' ').match(TYPE_NAME)),
];

export const withTypeRenamed = (written: string, from: string, to: string): string =>
  written.replace(TYPE_NAME, (name) => (name === from ? to : name));

/** `str`, `dict` and `vec2`. A class has a capital, so it is never taken for one of these. */
function abbreviated(name: string): string | undefined {
  const inOrder = new RegExp(`^${[...name.replaceAll('.', '')].join('.*')}`);
  return valueTypeNames().find((type) => inOrder.test(type.toLowerCase()));
}

/** Most members hold plain values, so those types are tried before the classes. */
function nearestTo(name: string, names: Names | undefined): string | undefined {
  const among = (known: readonly string[]): string | undefined => nearNames(name, known).at(0)?.name;
  const own = names?.game?.classes.flatMap((each) => each.name ?? []) ?? [];
  return abbreviated(name) ?? among([...valueTypeNames(), ...own]) ?? among(engineClassNames());
}

function isKnown(name: string, names: Names | undefined): boolean {
  if (isVoid(name) || findType(name) || isEngineType(name.split('.')[0])) return true;
  return names !== undefined && names.type(name).name !== VARIANT.name;
}

export const unknownTypes = (written: readonly string[], names: Names | undefined): UnknownType[] =>
  written.filter((name) => !isKnown(name, names)).map((name) => ({ name, nearest: nearestTo(name, names) }));
