import { groupBy, keyed, lazily } from '@/lib/collections';
import { engineAncestry, engineType, findAccessor } from '@/lib/godot/engine';
import { findDeclaration, listDeclarations } from '@/lib/godot/notation';
import { ADDED_PROPERTIES } from './built-ins';
import type { Declaration } from './game';
import { ANY_SCRIPT, anyOf, OPEN_LAYER, Type, VARIANT, type Layer, type Member } from './type';

/** Gives the type that a declaration means, or that one of its parameters does. */
export type TypeFinder = (written: string) => Type;

const VOID = new Type('void', 'void', () => [OPEN_LAYER]);

export function toMember(declaration: Declaration, origin: Member['origin'], typeOf: TypeFinder): Member {
  const { kind, name, type, params = [], isVariadic = false, isStatic = false, doc = '' } = declaration;
  return {
    kind,
    name,
    type: kind === 'signal' ? plainType('Signal') : typeOf(type),
    params: params.map((param) => ({
      name: param.name,
      type: typeOf(param.type),
      isOptional: typeof param.defaultValue === 'string',
    })),
    isVariadic,
    isStatic,
    origin,
    doc,
  };
}

/** A name that stands for one thing for good, such as an autoload's. */
export const standingFor = (name: string, type: Type, origin: Member['origin']): Member =>
  toMember({ kind: 'constant', name, type: '' }, origin, () => type);

/** Makes each item's member when it is first asked for. */
export function layerOf<Item extends { name: string }>(items: readonly Item[], make: (item: Item) => Member): Layer {
  const memberOf = keyed(make);
  const byName = lazily(() => groupBy(items, ({ name }) => name));
  return { find: (name) => byName().get(name)?.map(memberOf) ?? [], list: () => items.map(memberOf) };
}

export function notationLayer(notation: string, origin: Member['origin'], typeOf: TypeFinder = plainType): Layer {
  const make = (declaration: Declaration): Member => toMember(declaration, origin, typeOf);
  return {
    find: keyed((name) => {
      const declaration = findDeclaration(notation, name) ?? (origin === 'engine' && findAccessor(notation, name));
      return declaration ? [make(declaration)] : [];
    }),
    list: lazily(() => listDeclarations(notation).map(make)),
  };
}

const engineLayer = keyed((name: string): Layer => {
  const { members, isOpen } = engineType(name)!;
  const open = isOpen ? 'all' : name === 'Dictionary' ? 'values' : undefined;
  return { ...notationLayer(members + (ADDED_PROPERTIES.get(name) ?? ''), 'engine'), open };
});

/** The members of an engine class or value type, with those that it inherits. */
export const engineLayers = (name: string): Layer[] => engineAncestry(name).map(engineLayer);

/** The engine's own name for one that is spelt as in C#. */
export const inSnakeCase = (name: string): string =>
  /^[A-Z][^_]*$/.test(name) ? name.replace(/(?<=[a-z])[A-Z\d]/g, '_$&').toLowerCase() : name;

/** C# also has each of the engine's members under a name of its own: `QueueFree` for `queue_free`. */
export function inPascalCase(layers: readonly Layer[]): Layer {
  const engine = anyOf(layers);
  return {
    find(name) {
      return /^[A-Z]/.test(name)
        ? engine.find(inSnakeCase(name)).map((member) => ({ ...member, name, isVariadic: true }))
        : [];
    },
    list: () => [],
  };
}

/** A type of Godot's, with no game to say what scripts an object of it may have. `Variant` for any other name. */
export const plainType: TypeFinder = keyed((written) => {
  const engine = engineType(written);
  if (!engine) return written === 'void' ? VOID : VARIANT;
  if (engine.isValue) return new Type(written, written, () => engineLayers(written));
  return new Type(written, 'Object', () => [...engineLayers(written), ANY_SCRIPT]);
});

/** Adds `Array[int]` and `Dictionary[String, int]` to the types that `typeOf` knows. */
export const withCollections = (typeOf: TypeFinder): TypeFinder =>
  keyed((written) => {
    const [, base, inner] = /^(Array|Dictionary)\[(.+)\]$/.exec(written) ?? [];
    if (!base) return typeOf(written);
    const elements = inner.split(',').map((element) => typeOf(element.trim()));
    return new Type(written, base, () => engineLayers(base), elements);
  });

export function enumType(name: string, values: readonly string[]): { itself: Type; value: Type } {
  const value = new Type(name, 'int', () => []);
  const constants = values.map((each) => standingFor(each, value, 'script'));
  const layers = (): Layer[] => [layerOf(constants, (each) => each), { ...engineLayer('Dictionary'), open: undefined }];
  return { itself: new Type(name, 'Dictionary', layers), value };
}
