import { checkDefault, parseParams } from '@/lib/game-state/signature';
import { generateMembers, generateStub } from '@/lib/stub';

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

test('for a script that the game has, the members come alone', () => {
  const written = (language) => generateMembers({ autoloadName: 'GameState', language, members: [MEMBERS[0]] });
  expect(written('gdscript')).toBe('var gold: int = 0\n');
  expect(written('csharp')).toBe('    [Export] public int gold { get; set; } = 0;\n');
});

test('the header says how to register it and reach bare names', () => {
  expect(stub('gdscript').text).toMatch(/autoload named GameState[^]*using GameState[^]*State Autoload Shortcuts/);
});

test.each([
  ['float', '2', 'float = 2.0', 'double', '2.0'],
  ['string', 'Old "Wren"', 'String = "Old \\"Wren\\""', 'string', '"Old \\"Wren\\""'],
  ['String', '“Mira”', 'String = "Mira"', 'string', '"Mira"'],
  ['String', 'C:\\new\u2028x', 'String = "C:\\\\new\\u2028x"', 'string', '"C:\\\\new\\u2028x"'],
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
  ['Array[Item]', '[]', 'Array = []', 'Godot.Collections.Array', 'new Godot.Collections.Array { }'],
  ['String', '"a\\nb\\u00e9"', 'String = "a\\nbé"', 'string', '"a\\nbé"'],
  ['String', 'r"a\\n"', 'String = "a\\\\n"', 'string', '"a\\\\n"'],
  ['', '&"a"', 'Variant = &"a"', 'Variant', 'new StringName("a")'],
  ['', '[“a”, "b",]', 'Variant = ["a", "b"]', 'Variant', 'new Godot.Collections.Array { "a", "b" }'],
  ['', '{a = 1}', 'Variant = {"a": 1}', 'Variant', 'new Godot.Collections.Dictionary { { "a", 1 } }'],
  ['float', '.5', 'float = 0.5', 'double', '0.5'],
  ['', '1e3', 'Variant = 1000.0', 'Variant', '1000.0'],
  ['int', '1_000', 'int = 1000', 'int', '1000'],
  ['int', '-0xFF', 'int = -255', 'int', '-255'],
  ['float', '-INF', 'float = -INF', 'double', 'double.NegativeInfinity'],
  ['Color', null, 'Color = Color()', 'Color', 'new Color(0f, 0f, 0f)'],
  ['Color', '"#ff8800"', 'Color = Color("#ff8800")', 'Color', 'new Color("#ff8800")'],
  ['Color', 'Color.WHITE', 'Color = Color.WHITE', 'Color', 'Godot.Colors.White'],
  ['Vector2', 'Vector2.DOWN', 'Vector2 = Vector2.DOWN', 'Vector2', 'Godot.Vector2.Down'],
  ['', 'Vector3i.MAX', 'Variant = Vector3i.MAX', 'Variant', 'Godot.Vector3I.MaxValue'],
  ['Basis', null, 'Basis = Basis()', 'Basis', 'Basis.Identity'],
  ['PackedFloat32Array', '[1.5]', 'PackedFloat32Array = PackedFloat32Array([1.5])', 'float[]', 'new float[] { 1.5f }'],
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

test.each([
  ['lots', 'int', 'not a value of type int'],
  ['1.5', 'int', 'whole number'],
  ['3000000000', 'int', 'at most'],
  ['1e999', 'float', 'not a number'],
  ['1 + 2', 'int', 'plain value'],
  ['Mood.CALM', 'Mood', 'name from the game'],
  ['preload("res://a.png")', 'Texture2D', 'a call'],
  ['tr("HELLO")', 'String', 'a call'],
  ['null', 'String', 'type String'],
  ['"open', 'String', 'closing quote'],
  ['"C:\\query"', 'String', 'escape'],
  ['hello', '', 'in quotes'],
  ['[1, 2', 'Array', '"]" is missing'],
  ['["a"]', 'Array[int]', 'type int'],
  ['{a = 1, "a": 2}', 'Dictionary', 'same'],
  ['Color.WIHTE', 'Color', 'Color.WIHTE'],
  ['Vector3(1, 2, 3)', 'Vector2', 'type Vector2'],
  ['Vector2(1)', 'Vector2', '2 numbers'],
  ['[256]', 'PackedByteArray', '255'],
])('the form refuses the default %s for type %j, and says why', (written, type, reason) => {
  expect(checkDefault(written, type)).toContain(reason);
});

test('optional parameters keep their defaults, by overloads where C# takes no constant', () => {
  const params = parseParams('item: String, at: Vector2 = Vector2(1, 2), count: int = 1');
  const give = member('method', 'give', 'void', { params });
  expect(code('gdscript', give)[1]).toBe(
    'func give(item: String, at: Vector2 = Vector2(1, 2), count: int = 1) -> void: pass',
  );
  expect(code('csharp', give).slice(3, -1)).toEqual([
    'public void give(string item, Vector2 at, int count = 1) { }',
    'public void give(string item) => this.give(item, new Vector2(1f, 2f), 1);',
  ]);
});

test('in C#, a property is a field when a member has the name of its accessor', () => {
  expect(code('csharp', MEMBERS[0], member('method', 'get_gold', 'int')).slice(3, -1)).toEqual([
    '[Export] public int gold = 0;',
    'public int get_gold() { return 0; }',
  ]);
});

test('a stored name that C# cannot take is left out, and named', () => {
  const members = [MEMBERS[3], member('property', 'rangEventHandler', 'int'), member('property', 'Name', 'String')];
  expect(code('csharp', ...members)).toEqual(code('csharp', MEMBERS[3]));
  expect(stub('csharp', ...members).text).toMatch(/rangEventHandler is left out[^]*Name is left out/);
});
