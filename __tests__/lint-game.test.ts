import { readGame } from '@/lib/game';
import { lintProject } from '@/lib/lint';
import { lanternFiles, lanternGame } from './support/lantern-game';
import { afterFirstFix, lint } from './support/lint';

/** Each problem as its check and the text that it marks. */
const marked = (text, game) =>
  lint(text, { game }).map(({ check, line, column, endColumn }) => {
    return `${check} ${text.split('\n')[line - 1].slice(column - 1, endColumn - 1)}`;
  });

/** A game of these scripts, in which each one at the root is an autoload named like its file. */
function gameOf(scripts, shortcuts = []) {
  const autoloads = Object.keys(scripts).filter((path) => !path.includes('/'));
  const settings = [
    '[autoload]',
    ...autoloads.map((path) => `${path.split('.')[0]}="*res://${path}"`),
    '[dialogue_manager]',
    `runtime/state_autoload_shortcuts=${JSON.stringify(shortcuts)}`,
  ];
  const files = Object.entries({ 'project.godot': settings.join('\n'), ...scripts });
  return readGame(files.map(([path, text]) => ({ path, text })));
}

test('a sound game gets no problem', () => {
  const files = lanternFiles()
    .filter(({ path }) => path.endsWith('.dialogue'))
    .map(({ path, text }) => ({ id: path, path, content: text }));
  expect(files).toHaveLength(2);
  expect(lintProject({ files, globals: [], game: lanternGame(), addonVersion: 4 })).toEqual([]);
});

test('with no globals and no game, no name is checked', () => {
  expect(lint('using Nope\ndo Audio.play(gordon)')).toEqual([]);
});

test.each([
  ['do Sound.stop()\nset Sound.volume_db = 0', []],
  ['do keeper.move_and_slide()\ndo keeper.wave()', []],
  ['do keeper.wav()', ['unknown-member wav']],
  ['{{position.x}}\ndo Gate.hide()', []],
  ['do Gate.unheard_of()', ['untyped-member unheard_of']],
  ['do Ledger.QueueFree()\ndo Ledger.DebtPaid.emit(1)', []],
  ['do Saves.anything(Saves.at_all)', []],
  ['do Saves.slot.wipe()', []],
  ['using Saves\n{{anything}}', []],
  ['using DialogueManager', []],
  ['do start_storm()\ndo start_storm(0.5)', []],
  ['do GameState.give()', ['argument-count give']],
  ['do Pay(1)\n{{Debt}}', ['missing-using Pay']],
  ['Using GameState\nset gold = 1', ['misread-start Using ']],
  ['using Sound\nusing Nope\nset gold = 1', ['unknown-using Nope', 'missing-using gold']],
])('%j gets %j', (text, expected) => {
  expect(marked(text, lanternGame())).toEqual(expected);
});

describe('a script that cannot be read', () => {
  test.each([
    ['Inn.gd', 'extends Node\nfunc ring(times:'],
    ['Inn.gd', 'version https://example.com/spec\nsize 5466'],
    ['Inn.gd', '\0\u0001GDSC\ufffd'],
    ['Inn.gd', 'extends FromAnExtension'],
    ['Inn.cs', 'public partial class Inn : Node { void Ring() {'],
  ])('%s of %j has any member', (path, text) => {
    expect(marked('do Inn.open(Inn.rooms)', gameOf({ [path]: text }))).toEqual([]);
  });

  test('still gives its names to the scene, and hides no other', () => {
    const game = gameOf({
      'levels/inn.gd': 'class_name Inn\nfunc ring(\nvar rooms = 2',
      'levels/Mill.cs': 'public partial class Mill : Node {\npublic int Sacks;\npublic void Grind() {',
    });
    expect(marked('do ring(rooms, Inn.X)\ndo Grind(Sacks)\ndo nope()', game)).toEqual(['unknown-name nope']);
  });
});

test('a variable may hold any class below the one that it is declared as', () => {
  const game = gameOf({
    'Cast.gd': 'extends Node\nvar hero: Node2D\nvar thing',
    'actors/hero.gd': 'extends CharacterBody2D\nfunc bow():\n\tpass',
  });
  const text = 'do Cast.hero.bow()\ndo Cast.hero.play()\ndo Cast.thing.bwo()\ndo Cast.hero.bwo()';
  expect(lint(text, { game }).map(({ line, fixes }) => [line, fixes[0].title])).toEqual([
    [3, 'Change to "bow"'],
    [4, 'Change to "bow"'],
  ]);
});

test('a C# class inherits through generics, parts and namespaces', () => {
  const game = gameOf({
    'Inn.cs': 'partial class Inn : Lone<Inn> { }',
    'more/Inn.Rooms.cs': 'partial class Inn { public int Rooms; }',
    'more/Base.cs': 'partial class Lone<T> : Timer where T : Node { public void Reset() { } }',
    'more/Timer.cs': 'namespace Mine; partial class Timer : Godot.Timer { public int Laps; }',
    'more/Paths.cs': 'class Paths { class Timer { } }',
  });
  const text = 'do Inn.Reset()\n{{Inn.Rooms + Inn.Laps + Inn.wait_time + Inn.Beds}}';
  expect(marked(text, game)).toEqual(['unknown-member Beds']);
});

test.each([
  ['x/a.gd', 'func talk():\n\tDialogueManager.show_dialogue_balloon(file, "a", [Inn])'],
  ['x/a.gd', 'var inn = get_node("/root/Inn")\nfunc talk():\n\tballoon.start(file, "a", [self, inn])'],
  ['x/a.gd', 'func _ready():\n\tDialogueManager.game_states.append(Inn)'],
  ['x/A.cs', 'class A : Node { void Talk() { DialogueManager.Show(f, "a", new Array<Variant> { Inn.Instance }); } }'],
])('an autoload that %s hands over by %j needs no using', (path, text) => {
  const inn = { 'Inn.gd': 'extends Node\nvar rooms := 2' };
  expect(marked('{{rooms}}', gameOf(inn))).toEqual(['missing-using rooms']);
  expect(marked('{{rooms}}', gameOf({ ...inn, [path]: text }))).toEqual([]);
});

test("an addon's scripts are in a scene only if it uses dialogue", () => {
  const tool = { 'addons/doors/door.gd': 'extends Node\nvar is_shut := true' };
  const talker = { 'addons/doors/talk.gd': 'func talk():\n\tDialogueManager.show_dialogue_balloon(file)' };
  expect(marked('{{is_shut}}', gameOf(tool))).toEqual(['unknown-name is_shut']);
  expect(marked('{{is_shut}}', gameOf({ ...tool, ...talker }))).toEqual([]);
});

test("the game's own copy of the addon says which calls are built in", () => {
  const runtime =
    'func resolve():\n\tmatch function_name:\n\t\t&"emit", &"Emit":\n\t\t\tpass\n\tmatch other:\n\t\t"has":\n';
  const game = gameOf({ 'addons/dialogue_manager/dialogue_manager.gd': runtime });
  expect(marked('do emit("rang")\ndo has()', game)).toEqual(['unknown-name has']);
});

test('a signal that lists no parameters may be sent with any', () => {
  expect(marked('do Inn.rang.emit("twice")', gameOf({ 'Inn.gd': 'extends Node\nsignal rang' }))).toEqual([]);
});

test.each([
  ['do Inn.lod()', 'do Inn.load()'],
  ['{{Inn.lod}}', '{{Inn.lord}}'],
  ['{{Inn.lamp}}{{Inn.amp}}', '{{Inn.lamp}}{{Inn.lamp}}'],
  ['{{Inn.camp}}{{Inn.amp}}', '{{Inn.camp}}{{Inn.camp}}'],
  ['{{Inn.guests.length}}', '{{Inn.guests.size()}}'],
  ['{{Inn.isOpenLate}}', '{{Inn.is_open_late}}'],
])('the near name in %j is the one that suits its place', (text, fixed) => {
  const game = gameOf({
    'Inn.gd': 'extends Node\nvar lord\nvar guests := []\nvar camp\nvar lamp\nvar is_open_late\nfunc load():\n\tpass',
  });
  expect(afterFirstFix(text, { game })).toBe(fixed);
});

test.each([
  ['if title == sir\n\tA.', 'Put it in quotes'],
  ['match title\n\twhen sir\n\t\tA.', 'Put it in quotes'],
  ['do give(key)', 'Put it in quotes'],
  ['if nick == "Bo"\n\tA.', 'Declare Inn.nick'],
  ['set nick = title', 'Declare Inn.nick'],
  ['{{len(guests)}}', 'Change to "guests.size()"'],
  ['{{len(title)}}', 'Change to "title.length()"'],
])('the first fix of %j is %s', (text, title) => {
  const script = 'extends Node\nvar title := ""\nvar guests := []\nfunc give(item: String):\n\tpass';
  expect(lint(text, { game: gameOf({ 'Inn.gd': script }, ['Inn']) })[0].fixes[0].title).toBe(title);
});

test('a name that two scripts give different classes is still checked after its dot', () => {
  const game = gameOf({
    'x/a.gd': 'var stage: Node',
    'x/b.gd': 'var stage: Node2D',
    'x/c.gd': 'extends Node\nfunc _get(name):\n\tpass',
  });
  expect(marked('do stage.hide()\ndo stage.hdie()', game)).toEqual(['untyped-member hdie']);
});
