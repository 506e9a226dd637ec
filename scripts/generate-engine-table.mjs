// Writes lib/godot/engine-table.json, in the form that lib/godot/notation.ts reads, and engine-names.json beside it.
// Needs `godot` on PATH.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const words = (text) => new Set(text.split(' '));

/** The value types whose members the addon can reach. */
const REACHED_VALUES = words(
  'String StringName Array PackedStringArray Dictionary Vector2 Vector3 Vector4 Quaternion Color Signal Callable',
);
const SCALARS = words('bool int float');
/** Classes that dialogue calls directly, which get their parameters too. */
const DETAILED = words('Object Node SceneTree Engine Input OS Time TranslationServer');
/** Besides nodes, the classes whose members are listed. The rest are left open, to keep the table small. */
const LISTED = words('RefCounted Resource MainLoop SceneTreeTimer Tween RandomNumberGenerator ProjectSettings');

function dumpApi() {
  const folder = mkdtempSync(join(tmpdir(), 'godot-api-'));
  try {
    execFileSync('godot', ['--headless', '--dump-extension-api'], { cwd: folder });
    return JSON.parse(readFileSync(join(folder, 'extension_api.json'), 'utf8'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function typeName(type = 'void') {
  if (/^(enum|bitfield)::/.test(type)) return 'int';
  if (type.startsWith('typedarray::')) return 'Array';
  if (type.startsWith('typeddictionary::')) return 'Dictionary';
  return /^\w+$/.test(type) && type !== 'Variant' ? type : '';
}

function paramsOf({ arguments: params = [], is_vararg: isVariadic }) {
  const written = params.map((each) => `${each.name}${'default_value' in each ? '?' : ''}:${typeName(each.type)}`);
  return [...written, ...(isVariadic ? ['...'] : [])].join(',');
}

const property = ({ name, type }) => `${name}:${typeName(type)}`;

function valueRow({ name, members = [], constants = [], methods = [] }) {
  if (SCALARS.has(name)) return '';
  const entries = [
    ...members.map(property),
    ...constants.map((each) => `${each.name}=${each.type}`),
    ...(REACHED_VALUES.has(name) ? methods : []).map(
      (each) => `${each.name}(${paramsOf(each)})${typeName(each.return_type)}`,
    ),
  ];
  return ['', ...entries, ...(REACHED_VALUES.has(name) ? [] : ['*'])].join(' ');
}

function classRow({ name, inherits = '', properties = [], methods = [], signals = [], constants = [], enums = [] }) {
  const isDetailed = DETAILED.has(name);
  if (!isDetailed && !LISTED.has(name) && !isNode(name)) return `${inherits} *`;
  const params = (each) => (isDetailed ? paramsOf(each) : '...');
  const accessors = new Set(properties.flatMap((each) => ['get', 'set', 'is'].map((verb) => `${verb}_${each.name}`)));
  const called = methods.filter((each) => !each.is_virtual && (isDetailed || !accessors.has(each.name)));
  return [
    inherits,
    ...properties.filter((each) => /^\w+$/.test(each.name)).map(property),
    ...called.map((each) => `${each.name}(${params(each)})${typeName(each.return_value?.type)}`),
    ...signals.map((each) => `${each.name}!(${params(each)})`),
    ...[...constants, ...enums.flatMap((each) => each.values)].map((each) => `${each.name}=int`),
  ].join(' ');
}

const api = dumpApi();
const parents = new Map(api.classes.map(({ name, inherits }) => [name, inherits]));
const isNode = (name) => name === 'Node' || (parents.has(name) && isNode(parents.get(name)));
const inGames = api.classes.filter((each) => each.api_type === 'core');
const node = api.classes.filter(({ name }) => name === 'Node' || name === 'Object');
const namesOf = (all) => all.map(({ name }) => name).join(' ');
const { version_major: major, version_minor: minor, version_patch: patch } = api.header;

const table = {
  source: `Godot ${major}.${minor}.${patch} (MIT), godot --dump-extension-api`,
  singletons: namesOf(api.singletons.filter(({ type }) => inGames.some(({ name }) => name === type))),
  functions: namesOf(api.utility_functions),
  editorClasses: namesOf(api.classes.filter((each) => !inGames.includes(each))),
  nodeCallbacks: namesOf(node.flatMap(({ methods }) => methods.filter((each) => each.is_virtual))),
  nodeEnums: namesOf(node.flatMap(({ enums }) => enums)),
  values: Object.fromEntries(
    api.builtin_classes.filter(({ name }) => name !== 'Nil').map((each) => [each.name, valueRow(each)]),
  ),
  classes: Object.fromEntries(inGames.map((each) => [each.name, classRow(each)])),
};
// The engine binds these two by hand, so its own list leaves them out.
table.classes.Object += ' script: free()void';

/** Every other member's name, less the `get_x`, `set_x` and `is_x` that follow from a name `x`. */
function otherNames() {
  const members = [...api.builtin_classes, ...inGames].flatMap((each) =>
    [
      each.members,
      each.properties,
      each.methods,
      each.signals,
      each.constants,
      each.enums?.flatMap(({ values }) => values),
    ].flat(),
  );
  const all = new Set(
    members.flatMap((each) => (each && !each.is_virtual && /^\w+$/.test(each.name) ? each.name : [])),
  );
  const listed = new Set(
    Object.values({ ...table.values, ...table.classes })
      .join(' ')
      .match(/(?<= )\w+(?=[:=!(])/g),
  );
  const isAccessor = (name) => all.has(/^(?:get|set|is)_(.+)/.exec(name)?.[1]);
  return [...all].filter((name) => !listed.has(name) && !isAccessor(name)).sort();
}

const write = (name, data) =>
  writeFileSync(new URL(`../lib/godot/${name}.json`, import.meta.url), `${JSON.stringify(data, null, 2)}\n`);
write('engine-table', table);
write('engine-names', { source: table.source, names: otherNames().join(' ') });
