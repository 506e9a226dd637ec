import { groupBy, lazily } from '@/lib/collections';
import type { Declaration } from '@/lib/game/game';
import { words } from '@/lib/text/words';
import table from './engine-table.json';
import { findDeclaration, listDeclarations } from './notation';

/** A class or a value type of Godot's. */
export interface EngineType {
  isValue: boolean;
  /** Empty for `Object` and for value types. */
  parent: string;
  /** Its own, in the form that `notation.ts` reads. */
  members: string;
  /** The table leaves its members out, since dialogue has little use for them. */
  isOpen: boolean;
}

const VALUES: Record<string, string> = table.values;
const CLASSES: Record<string, string> = table.classes;

export const ENGINE_SINGLETONS: readonly string[] = words(table.singletons);

export function engineType(name: string): EngineType | undefined {
  const isValue = Object.hasOwn(VALUES, name);
  if (!isValue && !Object.hasOwn(CLASSES, name)) return undefined;
  const row = isValue ? VALUES[name] : CLASSES[name];
  const gap = row.indexOf(' ');
  return { isValue, parent: gap < 0 ? row : row.slice(0, gap), members: row, isOpen: row.endsWith('*') };
}

/** The classes that a running game has. */
export const engineClassNames = (): string[] => Object.keys(CLASSES);

/** GDScript adds these to the engine's. */
const LANGUAGE_FUNCTIONS = 'len range char ord assert preload print_debug is_instance_of int float bool';

export const isGDScriptFunction = (name: string): boolean =>
  ` ${table.functions} ${LANGUAGE_FUNCTIONS} `.includes(` ${name} `);

export const editorClassNames = (): string[] => words(table.editorClasses);

/** What a script that extends `Node` inherits and dialogue cannot use: its callbacks, and the names of its enums. */
export const nodeInternals = (): string[] => words(`${table.nodeCallbacks} ${table.nodeEnums}`);

/** The class, its parent, and so on up to `Object`. Empty for a name that Godot does not know. */
export function engineAncestry(name: string): string[] {
  const type = engineType(name);
  return type ? [name, ...engineAncestry(type.parent)] : [];
}

const childrenByParent = lazily(() => groupBy(engineClassNames(), (name) => engineType(name)!.parent));

/** The class, and every class below it. */
export const engineFamily = (name: string): string[] => [
  name,
  ...(childrenByParent().get(name) ?? []).flatMap(engineFamily),
];

/** Its own, then those that it inherits. */
export const engineDeclarations = (name: string): Declaration[] =>
  engineAncestry(name).flatMap((each) => listDeclarations(engineType(each)!.members));

export const hasEngineMember = (type: string, name: string): boolean =>
  engineAncestry(type).some((each) => findDeclaration(engineType(each)!.members, name));

/** The table leaves out most `get_x`, `set_x` and `is_x`, since they follow from the property `x`. */
export function findAccessor(members: string, name: string): Declaration | undefined {
  const [, verb, rest] = /^(get|set|is)_(.+)/.exec(name) ?? [];
  const property = rest && findDeclaration(members, rest);
  if (!property || property.kind !== 'property') return undefined;
  return { kind: 'method', name, type: verb === 'set' ? 'void' : property.type, isVariadic: true };
}

/** As the constants of `Color` spell them: `ALICE_BLUE`. */
export const colourNames = (): string[] => VALUES.Color.match(/\w+(?==)/g)!;
