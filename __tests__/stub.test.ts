import { checkDefault, generateStub } from '@/lib/stub';

const member = (kind, name, type, rest) => ({ kind, name, type, params: [], defaultValue: null, doc: '', ...rest });
const stub = (language, ...members) => generateStub({ autoloadName: 'GameState', language, members });
const code = (...args) =>
  stub(...args)
    .text.split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !/^(#|\/\/)/.test(line));

const MEMBERS = [
  member('property', 'gold', 'int', { defaultValue: '0' }),
  member('method', 'give', '', { params: [{ name: 'item', type: 'String' }] }),
  member('method', 'owns', 'bool', { params: [{ name: 'object', type: '' }] }),
  member('signal', 'rang', '', { params: [{ name: 'volume', type: 'float' }] }),
];

test('GDScript', () => {
  expect(stub('gdscript').name).toBe('GameState.gd');
  expect(code('gdscript', ...MEMBERS)).toEqual([
    'extends Node',
    'signal rang(volume: float)',
    'var gold: int = 0',
    'func give(item: String) -> void: pass',
    'func owns(object: Variant) -> bool: return false',
  ]);
});

test('C#', () => {
  expect(stub('csharp').name).toBe('GameState.cs');
  expect(code('csharp', ...MEMBERS)).toEqual([
    'using Godot;',
    'public partial class GameState : Node',
    '{',
    '[Signal] public delegate void rangEventHandler(double volume);',
    '[Export] public int gold { get; set; } = 0;',
    'public void give(string item) { }',
    'public bool owns(Variant @object) { return false; }',
    '}',
  ]);
});

test('the header says how to register it and reach bare names', () => {
  expect(stub('gdscript').text).toMatch(/autoload named GameState[^]*using GameState[^]*State Autoload Shortcuts/);
});

test.each([
  ['float', '2', 'float = 2.0', 'double', '2.0'],
  ['string', 'Old "Wren"', 'String = "Old \\"Wren\\""', 'string', '"Old \\"Wren\\""'],
  ['String', '“Mira”', 'String = "Mira"', 'string', '"Mira"'],
  ['String', 'C:\\new\u2028', 'String = "C:\\\\new\\u2028"', 'string', '"C:\\\\new\\u2028"'],
  ['bool', 'True', 'bool = true', 'bool', 'true'],
  [
    'Array[int]',
    '[1, -2]',
    'Array[int] = [1, -2]',
    'Godot.Collections.Array<int>',
    'new Godot.Collections.Array<int> { 1, -2 }',
  ],
  [
    'Dictionary',
    "{'a': 1.5}",
    'Dictionary = {"a": 1.5}',
    'Godot.Collections.Dictionary',
    'new Godot.Collections.Dictionary { { "a", 1.5 } }',
  ],
  ['Vector2', 'Vector2(1, 0.5)', 'Vector2 = Vector2(1, 0.5)', 'Vector2', 'new Vector2(1f, 0.5f)'],
  ['Vector2i', null, 'Vector2i = Vector2i()', 'Vector2I', 'default'],
  ['TileMapLayer', null, 'TileMapLayer = null', 'Godot.TileMapLayer', 'null'],
  ['HTTPRequest', null, 'HTTPRequest = null', 'GodotObject', 'null'],
  ['EditorPlugin', null, 'Variant = null', 'Variant', 'default'],
  ['Array[Item]', '[]', 'Variant = []', 'Variant', 'new Godot.Collections.Array { }'],
  ['int', '1\nfunc evil(): pass', 'int = 0', 'int', '0'],
  ['Array[int]', '["a"]', 'Array[int] = []', 'Godot.Collections.Array<int>', 'new Godot.Collections.Array<int>()'],
])('a property of type %s with default %j', (type, defaultValue, gdscript, csharpType, csharpValue) => {
  const property = member('property', 'x', type, { defaultValue });
  expect(code('gdscript', property)).toEqual(['extends Node', `var x: ${gdscript}`]);
  expect(code('csharp', property).slice(3, -1)).toEqual([
    `[Export] public ${csharpType} x { get; set; } = ${csharpValue};`,
  ]);
});

test('what cannot be code is kept in a comment, on one line', () => {
  const hero = member('property', 'hero', 'Player', {
    defaultValue: 'Player.new()',
    doc: 'The </summary>\r\nhero\u2028x',
  });
  expect(stub('gdscript', hero).text).toContain(
    '# Declared type: Player\n# Declared default: Player.new()\n## The </summary> hero x\nvar hero: Variant = null',
  );
  expect(stub('csharp', hero).text).toContain('/// <summary>The &lt;/summary&gt; hero x</summary>\n');
});

test('the form refuses a number or flag that is not one', () => {
  expect([checkDefault('lots', 'int'), checkDefault('1.5', 'float'), checkDefault('anything', 'String')]).toEqual([
    'This is not a value of type int.',
    undefined,
    undefined,
  ]);
});
