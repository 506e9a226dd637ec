import { words } from '@/lib/text/words';
import { engineClassSpelt, engineSingletons, engineType, isEditorClass } from './engine';

/** A type that Godot knows, as each stub language writes it. */
export interface GodotType {
  gdscript: string;
  csharp: string;
  /** The type without its element types: `Array` for `Array[int]`. */
  base: string;
  elements: GodotType[];
  /** Its default value in each language. */
  zero: { gdscript: string; csharp: string };
}

type Row = [gdscript: string, csharp: string, gdscriptZero: string, csharpZero: string];

const STRUCTS = words('Vector2 Vector2i Vector3 Vector3i Vector4 Vector4i Rect2 Rect2i Plane Callable Signal');
/** These start as the identity in GDScript, where C#'s `default` is all zeros. */
const TRANSFORMS = words('Transform2D Transform3D Quaternion Basis Projection');
const PACKED_ELEMENTS = {
  Byte: 'byte',
  Int32: 'int',
  Int64: 'long',
  Float32: 'float',
  Float64: 'double',
  String: 'string',
  Vector2: 'Vector2',
  Vector3: 'Vector3',
  Vector4: 'Vector4',
  Color: 'Color',
};

const ROWS: Row[] = [
  ['Variant', 'Variant', 'null', 'default'],
  ['bool', 'bool', 'false', 'false'],
  ['int', 'int', '0', '0'],
  ['float', 'double', '0.0', '0.0'],
  ['String', 'string', '""', '""'],
  ['StringName', 'StringName', '&""', '""'],
  ['NodePath', 'NodePath', '^""', '""'],
  ['Array', 'Godot.Collections.Array', '[]', 'new Godot.Collections.Array()'],
  ['Dictionary', 'Godot.Collections.Dictionary', '{}', 'new Godot.Collections.Dictionary()'],
  ['Object', 'GodotObject', 'null', 'null'],
  ['AABB', 'Aabb', 'AABB()', 'default'],
  ['RID', 'Rid', 'RID()', 'default'],
  ['Color', 'Color', 'Color()', 'new Color(0f, 0f, 0f)'],
  ...TRANSFORMS.map((name): Row => [name, name, `${name}()`, `${name}.Identity`]),
  ...STRUCTS.map((name): Row => [name, name.replace(/i$/, 'I'), `${name}()`, 'default']),
  ...Object.entries(PACKED_ELEMENTS).map(([name, element]): Row => [
    `Packed${name}Array`,
    `${element}[]`,
    `Packed${name}Array()`,
    `new ${element}[0]`,
  ]),
];

const typeOf = ([gdscript, csharp, gdscriptZero, csharpZero]: Row): GodotType => ({
  gdscript,
  csharp,
  base: gdscript,
  elements: [],
  zero: { gdscript: gdscriptZero, csharp: csharpZero },
});

const TYPES = new Map(ROWS.map((row) => [row[0], typeOf(row)]));

/** Writers also type `string`, `Int` or C#'s names. */
const BY_SPELLING = new Map([
  ...[...TYPES].map(([name, type]): [string, GodotType] => [name.toLowerCase(), type]),
  ...Object.entries({ double: 'float', long: 'int', boolean: 'bool', integer: 'int', godotobject: 'Object' }).map(
    ([spelling, name]): [string, GodotType] => [spelling, TYPES.get(name)!],
  ),
]);

export const VARIANT = TYPES.get('Variant')!;

/** The types that are not classes of nodes or resources. */
export const valueTypeNames = (): string[] => [...TYPES.keys()];

export const isVoid = (type: string): boolean => type.trim().toLowerCase() === 'void';

export const isEngineType = (name: string): boolean =>
  TYPES.has(name) || engineType(name) !== undefined || isEditorClass(name);

function findClass(spelling: string): GodotType | undefined {
  const name = engineClassSpelt(spelling);
  if (!name) return undefined;
  // C# respells acronyms and `Thread`, and makes singletons static, so those classes go by their base there.
  const csharp = /[A-Z]{2}|^Thread$/.test(name) || engineSingletons().includes(name) ? 'GodotObject' : `Godot.${name}`;
  return typeOf([name, csharp, 'null', 'null']);
}

/** Undefined for a type that Godot would not know, such as one of the game's own classes. */
export function findType(written: string): GodotType | undefined {
  const [, name, inner] = /^(\w+)(?:\[([^[\]]*)\])?$/.exec(written.trim()) ?? [];
  const type = name ? (BY_SPELLING.get(name.toLowerCase()) ?? findClass(name.toLowerCase())) : undefined;
  if (!type || inner === undefined) return type;
  const names = inner.split(',');
  const elements = names.flatMap((element) => findType(element) ?? []);
  const expected = { Array: 1, Dictionary: 2 }[type.base];
  if (names.length !== expected || elements.length !== expected) return undefined;
  const csharp = `${type.csharp}<${elements.map((element) => element.csharp).join(', ')}>`;
  const gdscript = `${type.base}[${elements.map((element) => element.gdscript).join(', ')}]`;
  return {
    gdscript,
    csharp,
    base: type.base,
    elements,
    zero: { gdscript: type.zero.gdscript, csharp: `new ${csharp}()` },
  };
}

/** The type that a stub writes: `Array` for an array of the game's own class, and `Variant` for such a class. */
export const nearestType = (written: string): GodotType =>
  findType(written) ?? findType(written.replace(/\[[^]*/, '')) ?? VARIANT;
