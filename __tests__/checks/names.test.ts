import { snapshotChecks } from '../support/check-snapshot';
import { lanternGame } from '../support/lantern-game';
import { applyEdits } from '@/lib/text/edits';
import { afterFirstFix, GLOBALS, lint } from '../support/lint';
import { scene, SHOW, smallGame } from '../support/small-game';

const form = { globals: GLOBALS };
const game = { game: lanternGame() };

const starting = (states) => `func talk():\n\t${SHOW}(load("res://main.dialogue"), "start"${states})`;
const GAME =
  'extends Node\nvar gold: int\nvar coins_spent: int\nvar held\nfunc pay_out(sum: int): pass\nfunc rest(): pass';
const small = (files) => ({
  game: smallGame({ 'Game.gd': GAME, 'mine.gd': 'extends Node\nfunc cave_in(): pass', ...files }),
});
const scenes = (states) =>
  small({
    'dock.gd': `extends Node\nfunc moor(): pass\n${starting(states)}`,
    'dock.tscn': scene({ '.': 'Node', Dock: 'Node\nscript = <dock.gd>' }),
    'mine.tscn': scene({ '.': 'Node\nscript = <mine.gd>' }),
  });
const importing = (other) => ({ ...form, others: { 'other.dialogue': other } });
const IMPORT = 'import "res://other.dialogue" as other';
const checksOf = (text, options) => lint(text, options).map(({ check }) => check);

snapshotChecks(
  ['names'],
  [
    ['unknown-name', 'do take_gold()', form],
    ['unknown-name', 'do gordon.stop()', form],
    ['unknown-name', 'do Audio.play("bell")', form],
    ['unknown-name', 'if glod > 5\n\tRich.', form],
    ['unknown-name', 'using GameState\ndo give(lamp)', form],
    ['unknown-name', 'set GameState.has_key = True', form],
    ['unknown-name', 'do print("here")\nset GameState.gold = randi()', form],
    ['unknown-name', 'do emit("door_opened")', form],
    ['unknown-name', 'do emit("lamp_lit", 9)', game],
    ['unknown-name', 'do open_gaet()\ndo Leger.Pay(2)\n{{vistor}}', game],
    ['unknown-name', 'set GameState.mood = AFRAID', game],
    ['unknown-name', 'do keeper.create_tween().set_trans(Tween.TRANS_SINE)', game],
    ['unknown-member', 'set GameState.glod = 5', form],
    ['unknown-member', 'if GameState.stage > 1\n\tLater.', form],
    ['unknown-member', 'do Ledger.pay(2)\ndo Sound.ring_bel()', game],
    ['unknown-member', 'do GameState.lantern.refil()\nset GameState.mood = GameState.Mood.CLAM', game],
    ['unknown-member', 'if GameState.items.contains("oil")\n\tYes.', game],
    ['unknown-member', 'do Actor.walk_to("Gate")', game],
    ['missing-using', '~ start\nif gold > 5\n\tset gold -= 5', form],
    [
      'missing-using',
      'import "res://b.dialogue" as bb\n\n~ start\nset gold = stage',
      { ...form, others: { 'b.dialogue': '~ b' } },
    ],
    ['missing-using', 'do give("oil")', game],
    ['unknown-name', '~ start\ndo cave_in()', scenes(', [self]')],
    ['unknown-name', '~ start\ndo moor()', scenes('')],
    ['unknown-name', '{{Colr.RED}}', form],
    ['unknown-name', 'set GameState.gold = preload("res://a.png")', form],
    ['unknown-member', 'do Game.pay(2)\ndo Game.pay(3)', small()],
    ['untyped-member', 'do Game.held.cave_inn()\ndo Game.held.queue_fre()', small()],
    ['imported-using', `${IMPORT}\n=>< other/hi`, importing('using GameState\n~ hi\n{{gold}}')],
    ['unknown-using', 'using Gamestate\nset gold = 1', form],
    ['unknown-using', 'using Nope', game],
  ],
);

describe('a name after a dot, on a value of no known type', () => {
  test.each([
    'do Game.held.cave_in()\ndo Game.held.queue_free()',
    'set Game.held.visits = 1\n{{Game.held.visits}}',
    'set Game.held["visits"] = 1\n{{Game.held.visits}}',
    'set Game.held = {visits = 1}\n{{Game.held.visits}}',
    'set locals.visits = 1',
  ])('stays quiet in %j', (text) => expect(lint(text, small())).toEqual([]));

  test.each(['{{Game.held.visits}}', 'set Game.held.visits = 1', 'do Game.held.visits.climb()'])(
    'is reported once in %j',
    (text) =>
      expect(lint(text, small()).map(({ check, subject }) => [check, subject])).toEqual([['untyped-member', 'visits']]),
  );

  test('is left to the unknown name before it', () => {
    expect(checksOf('do Radio.tune()\ndo Game.radio.tune()', small())).toEqual(['unknown-name', 'unknown-member']);
  });

  test('stays quiet with no game read', () => {
    const members = [{ kind: 'property', name: 'held', type: 'Variant' }];
    expect(lint('do Game.held.climb()', { globals: [{ autoloadName: 'Game', members }] })).toEqual([]);
  });
});

describe('the "using" lines of the file that the game starts', () => {
  const calls = (head) => `${head}import "res://main.dialogue" as main\n=>< main/hi`;

  test('reach the files that it imports, and those that they import', () => {
    expect(checksOf('~ hi\n{{gold}}', importing(calls('')))).toEqual(['missing-using']);
    expect(lint('~ hi\n{{gold}}', importing(calls('using GameState\n')))).toEqual([]);
    const others = { 'other.dialogue': calls(''), 'first.dialogue': `using GameState\n${IMPORT}` };
    expect(lint('~ hi\n{{gold}}', { ...form, others })).toEqual([]);
  });

  test.each([
    ['~ hi\nHi.\n=> pay\n~ pay\n{{gold}}', ['imported-using']],
    ['~ hi\nHi.\n~ pay\n{{gold}}', ['imported-using']],
    ['~ hi\nHi.\n=> END\n~ pay\n{{gold}}', []],
    ['~ hi\n{{GameState.gold}} {{stage}}', []],
  ])('are asked for only by what a jump comes to, in %j', (other, checks) => {
    expect(checksOf(`${IMPORT}\n=>< other/hi\n=>< other/hi`, importing(`using GameState\n${other}`))).toEqual(checks);
  });

  test('are added where they count, when the game never starts this file', () => {
    const game = smallGame({ 'Game.gd': `${GAME}\n${starting('').replace('main', 'other')}` });
    const [{ fixes }] = lint('~ hi\n{{gold}}', { game, others: { 'other.dialogue': `~ start\n${calls('')}` } });
    expect(fixes[0].edits).toEqual([{ fileId: 'other.dialogue', start: 0, end: 0, text: 'using Game\n' }]);
  });
});

describe('the first fix of an unknown name', () => {
  const members = ['gold', 'door_1', 'bell', 'belt'].map((name) => ({ kind: 'property', name, type: 'int' }));
  const globals = [{ autoloadName: 'Inn', members }];

  test.each([
    ['Inn.glod', 'Change to "gold"', false],
    ['Inn.door_2', 'Change to "door_1"', true],
    ['Inn.bel', 'Change to "bell"', true],
    ['Inn.rooms', 'Declare Inn.rooms', false],
    ['Audio.volume', 'Declare Audio.volume', false],
    ['rooms', 'Declare rooms in Scene', true],
  ])('%s is %j, and a guess: %s', (name, title, isGuess) => {
    const [fix] = lint(`{{${name}}}`, { globals })[0].fixes;
    expect([fix.title, fix.isGuess ?? false]).toEqual([title, isGuess]);
  });

  test('is the name that the file uses, of two that are as near', () => {
    expect(afterFirstFix('{{Inn.bel}} {{Inn.belt}}', { globals })).toBe('{{Inn.belt}} {{Inn.belt}}');
  });

  test('is the name that suits its place', () => {
    const typed = [{ autoloadName: 'Inn', members: [members[2], { kind: 'property', name: 'belt', type: 'String' }] }];
    expect(afterFirstFix('set Inn.bel = "red"', { globals: typed })).toBe('set Inn.belt = "red"');
  });

  test('is never a declaration for a function that is written out', () => {
    const problems = lint('do Inn.get_children().filter(func(each): each > 1)', { globals });
    expect(problems.map(({ message, fixes }) => [message.split('.')[0], fixes])).toEqual([
      ['Dialogue cannot make a function with "func"', []],
    ]);
  });
});

describe('a member that the programmer renamed', () => {
  const texts = {
    'main.dialogue': 'using Game\nset Game.purse += 1\nMira: purse, {{purse}} and {{Game.gold}}.',
    'other.dialogue': 'if Game.purse > 2\n\tdo Game.rest()',
  };
  const problemsIn = () =>
    lint(texts['main.dialogue'], { ...small(), others: { 'other.dialogue': texts['other.dialogue'] } });

  test('can be changed to any member of its kind, those that no script uses first', () => {
    const { fixes } = problemsIn()[0].choices;
    expect(fixes.map(({ title, isGuess }) => [title, isGuess])).toEqual(
      ['coins_spent', 'held', 'gold'].map((name) => [`Change all 3 uses to "${name}"`, true]),
    );
  });

  test.each([0, 1])('is changed in every file by one fix, with or without its global (use %i)', (use) => {
    const { edits } = problemsIn()[use].choices.fixes[0];
    const results = Object.entries(texts).map(([path, text]) =>
      applyEdits(
        text,
        edits.filter(({ fileId }) => fileId === path),
      ),
    );
    expect(results).toEqual([
      'using Game\nset Game.coins_spent += 1\nMira: purse, {{coins_spent}} and {{Game.gold}}.',
      'if Game.coins_spent > 2\n\tdo Game.rest()',
    ]);
  });

  test.each([
    ['do Game.give_money(2)', 'Change to "pay_out"'],
    ['{{Game.spent_today}}', 'Change to "coins_spent"'],
  ])('in %j has its likely heir among the fixes, as a guess', (text, title) => {
    const { fixes } = lint(text, small())[0];
    expect(fixes.filter(({ kind }) => kind === 'edit')).toMatchObject([{ title }]);
    expect(fixes.every(({ isGuess }) => isGuess)).toBe(true);
  });
});
