import * as fc from 'fast-check';
import { isGameFile, readGame, readGamePaced } from '@/lib/game';
import { MAX_GAME_FILES, MAX_GAME_SCRIPT_TEXT } from '@/lib/game/read-game';
import { GameReader } from '@/lib/game/reading/game-reader';
import { lanternFiles, lanternGame } from './support/lantern-game';
import { lint } from './support/lint';

test('finds autoloads by script, scene and uid, with their shortcuts', () => {
  expect(lanternGame().autoloads).toEqual([
    { name: 'GameState', scriptPath: 'autoload/game_state.gd', shortcut: false },
    { name: 'Weather', scriptPath: 'autoload/weather.gd', shortcut: true },
    { name: 'Sound', scriptPath: 'autoload/sound.gd', nodeClass: 'AudioStreamPlayer', shortcut: false },
    { name: 'Ledger', scriptPath: 'autoload/Ledger.cs', shortcut: false },
    { name: 'Saves', scriptPath: 'autoload/saves.gd', shortcut: false },
  ]);
});

test('finds what scenes supply, custom tags and the uids of dialogue', () => {
  expect(lanternGame()).toMatchObject({
    passedKeys: ['visitor'],
    nodes: [
      { name: 'Harbour', nodeClass: 'Node2D', scriptPath: 'levels/harbour.gd' },
      { name: 'Keeper', nodeClass: 'CharacterBody2D', scriptPath: 'actors/keeper.gd' },
      { name: 'Gate', nodeClass: 'Sprite2D' },
    ],
    customTags: ['flicker'],
    dialogueUids: { 'uid://lanternshop': 'dialogue/shop.dialogue' },
  });
});

test('keeps none of the source', () => {
  expect(JSON.stringify(lanternGame())).not.toMatch(/direction_to\(|Debt -=/);
});

test('reads the shortcuts under their old name', () => {
  const text = '[autoload]\r\nInn="*res://inn.gd"\r\n\r\n[dialogue_manager]\r\ngeneral/states=["Inn"]\r\n';
  expect(readGame([{ path: 'project.godot', text }]).autoloads).toEqual([
    { name: 'Inn', scriptPath: 'inn.gd', shortcut: true },
  ]);
});

function outline({ kind, name, type, params, isVariadic, isStatic, values, doc }) {
  const written = params?.map((each) => `${each.name}${'defaultValue' in each ? '?' : ''}:${each.type}`);
  const list = written ? `(${[...written, ...(isVariadic ? ['...'] : [])]})` : '';
  return [isStatic && 'static', kind, name + list, type, values?.join(), doc && `# ${doc}`].filter(Boolean).join(' ');
}

const membersOf = (path, text) => readGame([{ path, text }]).classes[0].members.map(outline);

describe('GDScript', () => {
  test.each([
    ['## Coins.\n@export_range(0, 9) var gold: int = 0', ['property gold int # Coins.']],
    ['var a = 1\nvar b := 1.5\nconst C = "x" # note', ['property a', 'property b float', 'constant C String']],
    ['var hp: int:\n\tset(value):\n\t\tvar inner = 1\nvar mp:\n\tget: return 1', ['property hp int', 'property mp']],
    ['static var count := 0; var 金 := true', ['static property count int', 'property 金 bool']],
    ['var all: Array[int] = [\n1,\nTWO\n]\nvar next', ['property all Array[int]', 'property next']],
    [
      'func give(\n\titem: String, # what\n\tat := Vector2(1, 2),\n\tnote = "a, b)",\n) -> bool:\n\tvar x',
      ['method give(item:String,at?:Vector2,note?:) bool'],
    ],
    ['func log(level: int, ...parts):\n\tpass', ['method log(level:int,...)']],
    ['signal rang(times: int)\nsignal shut', ['signal rang(times:int)', 'signal shut(...)']],
    ['enum Mood {\n\tCALM = 2, # first\n\tWILD,\n}\nenum { UP }', ['enum Mood CALM,WILD', 'constant UP int']],
    ['var help = """\nfunc fake():\n"""\nvar real', ['property help', 'property real']],
    ['class Slot extends Node:\n    var item\nvar bag', ['class Slot a.gd::Slot', 'property bag']],
    ['const Bag = preload("things/bag.gd")', ['class Bag things/bag.gd']],
    ['tool\nexport(int) var speed = 1\nonready var door = $Door', ['property speed', 'property door']],
  ])('%j', (text, expected) => {
    expect(membersOf('a.gd', text)).toEqual(expected);
  });
});

describe('C#', () => {
  test.each([
    ['/// <summary>Coins.</summary>\n[Export] public int Gold { get; set; } = 3;', ['property Gold int # Coins.']],
    ['private double _a = 1, _b;', ['property _a float', 'property _b float']],
    ['public const string Name = "};";', ['constant Name String']],
    ['public static bool IsOpen => _gate != null;', ['static property IsOpen bool']],
    ['public Array<string> Items = new() { "a" };', ['property Items Array[String]']],
    [
      'public async Task<int> Roll(Dictionary<string, int> odds, int? sides = 6) { if (x) { Say("}"); } }',
      ['method Roll(odds:Dictionary,sides?:int) int'],
    ],
    ['public void Log(params string[] parts) { }', ['method Log(...) void']],
    ['[Signal] public delegate void RangEventHandler(int times);', ['signal Rang(times:int)']],
    ['public enum Mood { Calm, Wild = 3 }', ['enum Mood Calm,Wild']],
    ['public A() : base() { }\npublic event Action Shut;\n/* int Gone; */ int Kept;', ['property Kept int']],
    ['public static bool operator ==(A a, A b) { return true; }\nint After;', ['property After int']],
    ["#region Don't\nchar Brace = '{';\n#endregion", ['property Brace char']],
  ])('%j', (text, expected) => {
    expect(membersOf('A.cs', `namespace N { public partial class A : Node {\n${text}\n} }`)).toEqual(expected);
  });
});

describe('limits', () => {
  test('too many files are refused', () => {
    const files = Array.from({ length: MAX_GAME_FILES + 1 }, (_, at) => ({ path: `${at}.gd`, text: '' }));
    expect(() => readGame(files)).toThrow('The game has more than 50,000 script and scene files');
  });

  test('too much script text is refused', async () => {
    const files = [{ path: 'a.gd', text: '#'.repeat(MAX_GAME_SCRIPT_TEXT + 1) }];
    await expect(readGamePaced(files)).rejects.toThrow('more than 50 million characters');
  });

  test("Godot's cache is passed over", () => {
    expect(['a/b.gd', '.godot/mono/A.cs', 'a/project.godot', 'a.png'].filter(isGameFile)).toEqual(['a/b.gd']);
  });
});

test('the paced reader counts its files, and learns the same in any order', async () => {
  const onProgress = jest.fn();
  expect(await readGamePaced(lanternFiles().reverse(), onProgress)).toEqual(lanternGame());
  const total = lanternFiles().filter(({ path }) => isGameFile(path)).length;
  expect(onProgress).toHaveBeenLastCalledWith(total, total);
});

describe('one large file', () => {
  const COUNT = 10_000;
  const many = (line) => Array.from({ length: COUNT }, (_, at) => line(at)).join('\n');
  const countMembers = ({ classes }) => new Set(classes[0].members.map(({ name }) => name)).size;
  const countKeys = ({ passedKeys }) => passedKeys.length;
  const variables = many((at) => `var value_${at} := "text"`);

  test.each([
    ['a.gd', variables, countMembers],
    ['long_string.gd', `const A = """\nvar no\n"""\n${variables}`, (game) => countMembers(game) - 1],
    ['broken.gd', `${variables}\n?`, countMembers],
    ['keys.gd', `# dialogue\nconst KEYS = {\n${many((at) => `\t"key_${at}": 1,`)}\n}`, countKeys],
    ['A.cs', `class A : Node {\n${many((at) => `public int Value${at} { get; set; }`)}}`, countMembers],
    ['Keys.cs', `class Keys { Dialogue all = new() {\n${many((at) => `{ "key_${at}", 1 },`)} }; }`, countKeys],
    ['a.tscn', many((at) => `[node name="Door${at}" type="Node" parent="."]`), ({ nodes }) => nodes.length],
  ])('%s is read with pauses, and nothing is lost at them', async (path, text, count) => {
    expect([...new GameReader().add({ path, text })].length).toBeGreaterThanOrEqual(Math.floor(text.length / 40_000));
    expect(count(await readGamePaced([{ path, text }]))).toBe(COUNT);
  });
});

test('no damage to its files makes the reader, or lint after it, throw', () => {
  const files = lanternFiles();
  const dialogue = files.find(({ path }) => path.endsWith('harbour.dialogue')).text;
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(...'( ) [ ] { } " """ \' \\ /* # ; = < > :: \n \n\t __proto__ constructor'.split(' ')),
    fc.constantFrom(
      '\nextends Actor\n',
      '\nclass_name Actor\n',
      '\nclass A extends A:\n\t',
      ' class Ledger : Ledger {',
    ),
  );
  const damage = fc.record({ file: fc.nat(files.length - 1), at: fc.nat(600), cut: fc.nat(30), piece });
  fc.assert(
    fc.property(fc.array(damage, { minLength: 5, maxLength: 30 }), (damages) => {
      const damaged = structuredClone(files);
      for (const { file, at, cut, piece } of damages) {
        const { text } = damaged[file];
        const start = at % (text.length + 1);
        damaged[file].text = text.slice(0, start) + piece + text.slice(start + cut);
      }
      const game = readGame(damaged);
      expect(JSON.parse(JSON.stringify(game))).toEqual(game);
      for (const { message } of lint(dialogue, { game })) expect(message).not.toContain('undefined');
    }),
    { seed: 13, numRuns: 200 },
  );
});
