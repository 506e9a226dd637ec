import { groupBy, lazily } from '@/lib/collections';
import type { Declaration } from './declaration';
import { words } from '@/lib/text/words';
import type engineTable from './engine-table.json';
import { findDeclaration, hasWord, listDeclarations, wordsStartingWith } from './notation';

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

type Table = Omit<typeof engineTable, 'values' | 'classes'> & Record<'values' | 'classes', Record<string, string>>;

/** An import would load it as the app starts. */
const table = lazily((): Table => require('./engine-table.json'));

export const engineSingletons = lazily((): readonly string[] => words(table().singletons));

export function engineType(name: string): EngineType | undefined {
  const { values, classes } = table();
  const isValue = Object.hasOwn(values, name);
  if (!isValue && !Object.hasOwn(classes, name)) return undefined;
  const row = isValue ? values[name] : classes[name];
  const gap = row.indexOf(' ');
  return { isValue, parent: gap < 0 ? row : row.slice(0, gap), members: row, isOpen: row.endsWith('*') };
}

/** The classes that a running game has. */
export const engineClassNames = (): string[] => Object.keys(table().classes);

/** GDScript adds these to the engine's. */
const LANGUAGE_FUNCTIONS = 'len range char ord assert preload print_debug is_instance_of int float bool';

export const isGDScriptFunction = (name: string): boolean =>
  hasWord(`${table().functions} ${LANGUAGE_FUNCTIONS}`, name);

export const isEditorClass = (name: string): boolean => hasWord(table().editorClasses, name);

/** All that a script which extends `Node` inherits, its callbacks and the names of its enums included. */
export const namesOnNode = (): string[] => [
  ...engineDeclarations('Node').map(({ name }) => name),
  ...words(`${table().nodeCallbacks} ${table().nodeEnums}`),
];

const classesByLowerCase = lazily(() => new Map(engineClassNames().map((name) => [name.toLowerCase(), name])));

/** C# and writers both respell classes: `HttpRequest` for `HTTPRequest`. */
export const engineClassSpelt = (name: string): string | undefined => classesByLowerCase().get(name.toLowerCase());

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
const engineDeclarations = (name: string): Declaration[] =>
  engineAncestry(name).flatMap((each) => listDeclarations(engineType(each)!.members));

export const hasEngineMember = (type: string, name: string): boolean =>
  engineAncestry(type).some((each) => findDeclaration(engineType(each)!.members, name));

/** The members that the table leaves out, as names alone. Few scripts need them. */
const otherNames = lazily((): string => require('./engine-names.json').names);

const listedMembers = lazily(() => [...Object.values(table().values), ...Object.values(table().classes)].join(' '));

/** Whether any of Godot's classes or value types has a member or a constant of this name. */
export const isEngineMemberName = (name: string): boolean =>
  [name, name.replace(ACCESSOR, '')].some(
    (each) => findDeclaration(listedMembers(), each) || hasWord(otherNames(), each),
  );

export const engineMemberNames = (firstLetter: string): string[] => [
  ...new Set([listedMembers(), otherNames()].flatMap((list) => wordsStartingWith(list, firstLetter))),
];

const ACCESSOR = /^(?:get|set|is)_/;

/** The table leaves out most `get_x`, `set_x` and `is_x`, since they follow from the property `x`. */
export function findAccessor(members: string, name: string): Declaration | undefined {
  const [, verb, rest] = /^(get|set|is)_(.+)/.exec(name) ?? [];
  const property = rest && findDeclaration(members, rest);
  if (!property || property.kind !== 'property') return undefined;
  return { kind: 'method', name, type: verb === 'set' ? 'void' : property.type, isVariadic: true };
}

export const HEX_COLOUR = /^#?(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;

/** As the constants of `Color` spell them: `ALICE_BLUE`. */
export const colourNames = (): string[] => table().values.Color.match(/\w+(?==)/g)!;
