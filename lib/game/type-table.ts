import { engineAncestry, engineType } from '@/lib/godot/engine';
import { findDeclaration, listDeclarations } from '@/lib/godot/notation';
import { findType } from '@/lib/godot/types';
import { ADDED_PROPERTIES } from './built-ins';
import type { Declaration, DeclaredMember } from './game';
import { OPEN_LAYER, Type, VARIANT, type Layer, type Member } from './type';

const VOID = new Type('void', 'void', () => [OPEN_LAYER]);
const COLLECTION = /^(Array|Dictionary)\[(.+)\]$/;

export function remembered<Key, Value>(cache: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key)!;
}

/** Turns the names of types into types, and declarations into members. */
export class TypeTable {
  private readonly types = new Map<string, Type>();
  private readonly engineLayers = new Map<string, Layer>();

  /** `Variant` for a name that is not known. */
  named(written: string): Type {
    return remembered(this.types, written, () => this.resolve(written));
  }

  /** The members of an engine class or value type, with those that it inherits. */
  engineChain(name: string): Layer[] {
    return engineAncestry(name).map((each) =>
      remembered(this.engineLayers, each, () => {
        const { members, isOpen } = engineType(each)!;
        const open = isOpen ? 'all' : each === 'Dictionary' ? 'values' : undefined;
        return { ...this.notationLayer(members + (ADDED_PROPERTIES.get(each) ?? ''), 'engine'), open };
      }),
    );
  }

  notationLayer(notation: string, origin: Member['origin']): Layer {
    const found = new Map<string, Member[]>();
    const toMember = (declaration: Declaration): Member => this.member(declaration, origin, (type) => this.named(type));
    let all: Member[] | undefined;
    return {
      find: (name) =>
        remembered(found, name, () => {
          const declaration = findDeclaration(notation, name);
          return declaration ? [toMember(declaration)] : [];
        }),
      list: () => (all ??= listDeclarations(notation).map(toMember)),
    };
  }

  formLayer(declared: readonly DeclaredMember[]): Layer {
    // The form takes a type however it is spelt: `string`, `Int`, `double`.
    const typeOf = (written: string): Type =>
      this.named(
        written === '' || written === 'void' || engineType(written)
          ? written
          : (findType(written)?.gdscript ?? written),
      );
    const found = new Map<DeclaredMember, Member>();
    const toMember = (each: DeclaredMember): Member => remembered(found, each, () => this.member(each, 'form', typeOf));
    return {
      find: (name) => declared.filter((each) => each.name === name).map(toMember),
      list: () => declared.map(toMember),
    };
  }

  private member(declaration: Declaration, origin: Member['origin'], typeOf: (written: string) => Type): Member {
    const { kind, name, type, params = [], isVariadic = false, isStatic = false, doc = '' } = declaration;
    return {
      kind,
      name,
      type: kind === 'signal' ? this.named('Signal') : typeOf(type),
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

  private resolve(written: string): Type {
    if (written === 'void') return VOID;
    const [, base, inner] = COLLECTION.exec(written) ?? [];
    if (base) {
      const elements = inner.split(',').map((element) => this.named(element.trim()));
      return new Type(written, base, () => this.engineChain(base), elements);
    }
    const engine = engineType(written);
    if (!engine) return VARIANT;
    if (engine.isValue) return new Type(written, written, () => this.engineChain(written));
    return new Type(written, 'Object', () => [...this.engineChain(written), OPEN_LAYER]);
  }
}
