import * as fc from 'fast-check';
import { engineClassNames, engineType } from '@/lib/godot/engine';
import { listDeclarations } from '@/lib/godot/notation';
import { pascalCase, reservedByNode } from '@/lib/godot/reserved';
import { findType, nearestType } from '@/lib/godot/types';
import { checkDefault, checkParams, parseParams } from '@/lib/game-state/signature';
import { checkMember } from '@/lib/game-state/name-rules';
import { words } from '@/lib/text/words';

export { generateStub } from '@/lib/stub';

const STRUCTS = words('Vector2 Vector2i Vector3 Vector3i Vector4 Vector4i Rect2 Rect2i Plane Quaternion Color');
const TYPES = [
  ...STRUCTS,
  ...words('Variant bool int float String StringName NodePath Array Dictionary Object AABB RID Callable Signal'),
  ...words('Transform2D Transform3D Basis Projection Item Array[Item] Array[int] Array[float] Array[String]'),
  ...words('Array[Vector2] Array[Node] Array[Array] Dictionary[String,int] Dictionary[int,Color] Array[StringName]'),
  ...words('Byte Int32 Int64 Float32 Float64 String Vector2 Vector3 Vector4 Color').map((of) => `Packed${of}Array`),
];

const VALUES = [
  ...words('0 -7 +3 .5 5. 1e3 1E-3 1_000 0xFF 0b101 -0.0 010 2147483647 -2147483648 1e21 0.1 PI -TAU INF -INF NAN'),
  ...words('true false null [] {} [1,2,] [1.5] ["a","b",] [[1],[]] [null] {a=1} {"a":1,} {1:"red"} {1:2,1.0:3}'),
  ...words('[Vector2(1,2)] [Vector2.UP] [Color.RED] [Vector3(1,2,3)] {"a":{"b":[1]}} {null:1} {[1]:2} [&"a"]'),
  ...words(String.raw`"" "a\nb" 'it\'s' "\u00e9\U01F600" r"a\n" &"a" ^"a/b" """a"b""" "\a\b\f\v\t" "{0}%s$" "#f80"`),
  ...words('"red" Color("#ff880080") Color(1,0,0) Color(1,0,0,.5) NodePath("a") StringName("a")'),
  ...STRUCTS.flatMap((name) => ['', '1,-2', '1,2,3', '1,2,3,4', '.5,1e3'].map((parts) => `${name}(${parts})`)),
  ...words('Transform2D() Basis() Callable() RID() AABB() PackedStringArray(["a"]) PackedByteArray() int() String()'),
  ...fc
    .sample(fc.string({ unit: 'binary', maxLength: 12 }), { seed: 1, numRuns: 60 })
    .map((text) => JSON.stringify(text)),
];

const member = (kind, name, type = 'int', rest = {}) => ({ kind, name, type, params: [], doc: '', ...rest });

function valueCases(type, text) {
  if (checkDefault(text, type)) return [];
  const params = `given: ${type} = ${text}`;
  const give = checkParams(params, 'method') ? [] : [member('method', 'give', 'void', { params: parseParams(params) })];
  const members = [member('property', 'value', type, { defaultValue: text }), ...give];
  return [{ label: `${type} = ${text}`, members, typed: `var value: ${nearestType(type).gdscript} = ${text}` }];
}

const constantCases = (type) =>
  listDeclarations(engineType(type)?.members ?? '')
    .filter(({ kind }) => kind === 'constant')
    .flatMap(({ name }) => valueCases(type, `${type}.${name}`));

const typeCase = (type) => ({
  label: type,
  members: [
    member('property', 'value', type),
    member('method', 'take', type, { params: [{ name: 'it', type }] }),
    member('signal', 'sent', '', { params: [{ name: 'it', type }] }),
  ],
});

const KINDS = ['property', 'method', 'signal'];
const NEAR_GOLD = words('get_gold set_gold add_gold remove_gold goldEventHandler backing_gold EmitSignalgold Gold');
const NEAR_CSHARP = words('object string value base event Colors System Variant Mathf GD Obsolete Export Signal');

/** Names that stand close to what C# and Godot's generators take, alone and beside a `gold` of each kind. */
function nameCases() {
  const alone = [...NEAR_CSHARP, ...[...reservedByNode()].map(pascalCase)].map((name) => [name]);
  const pairs = NEAR_GOLD.flatMap((name) => KINDS.map((kind) => [name, member(kind, 'gold')]));
  return [...alone, ...pairs].flatMap(([name, ...others]) =>
    KINDS.filter((kind) => !checkMember({ kind, name }, others, 'Stub')).map((kind) => ({
      label: [{ kind, name }, ...others].map((each) => `${each.kind} ${each.name}`).join(' beside '),
      members: [...others, member(kind, name), member('property', 'tint', 'Color', { defaultValue: 'Color.RED' })],
    })),
  );
}

const paramNameCases = () =>
  words('object string value base event args method signal take sent Godot SignalName')
    .filter((name) => !checkParams(name, 'method'))
    .map((name) => {
      const params = parseParams(`${name}: int, at: Color = Color.RED`);
      const members = [member('method', 'take', 'int', { params }), member('signal', 'sent', '', { params })];
      return { label: `parameter ${name}`, members };
    });

/** Globals that the forms accept. `typed` declares `value` with the default as the writer typed it. */
export const acceptedCases = () =>
  [
    ...TYPES.flatMap((type) => VALUES.flatMap((text) => valueCases(type, text))),
    ...TYPES.flatMap(constantCases),
    ...[...TYPES, ...engineClassNames().filter(findType)].map(typeCase),
    ...nameCases(),
    ...paramNameCases(),
  ].map(({ members, ...rest }, index) => ({ ...rest, global: { autoloadName: `Stub${index}`, members } }));
