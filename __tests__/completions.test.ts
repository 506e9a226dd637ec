import * as fc from 'fast-check';
import { completionsAt } from '@/lib/editing/completions';
import { outlineOf } from '@/lib/editing/outline';
import { Names } from '@/lib/game';
import { readProject } from '@/lib/project';
import { applyEdits } from '@/lib/text/edits';
import { parse, show } from './support/cursor';
import { lanternGame } from './support/lantern-game';
import { GLOBALS, lint } from './support/lint';
import { anyScript, anyVersion, SEEDED } from './support/scripts';
import { smallGame } from './support/small-game';

const method = (name, type, params = []) => ({ kind: 'method', name, type, params });
const NAMES = new Names([
  ...GLOBALS,
  {
    autoloadName: 'Inn',
    shortcut: true,
    members: [
      { kind: 'property', name: 'lamps', type: 'Array[String]' },
      method('lamp_count', 'int', [{ name: 'lit', type: 'bool', defaultValue: 'true' }]),
      method('lamp_off', 'void'),
      { kind: 'signal', name: 'lamp_broke', type: '', params: [] },
    ],
  },
  { autoloadName: '', members: [method('play', 'void')] },
]);

function outline(text, { version = 4, names = NAMES, cast = [], problems = [] } = {}) {
  const files = [
    { id: 'a', path: 'a.dialogue', content: text },
    { id: 'inn', path: 'inn.dialogue', content: '~ greet' },
  ];
  const project = readProject(files, version);
  return outlineOf(project.script('a'), { project, names, cast, problems });
}

function completions(marked, { version = 4, names, limit } = {}) {
  const { text, selection } = parse(marked);
  const { items, isWhole } = completionsAt(
    text,
    selection,
    { outline: outline(text, { version, names }), version },
    limit,
  );
  return { isWhole, items: items.map((item) => ({ ...item, result: show(text, item.change) })) };
}

const labels = (...at) => completions(...at).items.map(({ label }) => label);
const first = (...at) => completions(...at).items[0].result;

test.each([
  ['do g¦', 'gold', 'do GameState.gold¦'],
  ['do g¦', 'give', 'do GameState.give(¦)'],
  ['do g¦', 'GameState', 'do GameState.¦'],
  ['using GameState\ndo r¦', 'rest', 'using GameState\ndo rest()¦'],
  ['do l¦', 'lamp_count', 'do lamp_count()¦'],
  ['do l¦', 'lamp_broke', 'do lamp_broke.emit()¦'],
  ['do pl¦', 'play', 'do play()¦'],
  ['do gi¦("ale")', 'give', 'do GameState.give¦("ale")'],
  ['if rol¦', 'roll_dice', 'if roll_dice(¦)'],
])('in %j, %s is written as the game needs it', (marked, label, expected) => {
  expect(completions(marked).items.find((item) => item.label === label).result).toBe(expected);
});

test("the game's names come first, after do its methods, each with its home and type", () => {
  expect(completions('do la¦').items.map(({ label, detail }) => `${label}: ${detail}`)).toEqual([
    'lamp_count: Inn · method → int',
    'lamp_off: Inn · method',
    'lamps: Inn · Array[String]',
    'lamp_broke: Inn · signal',
  ]);
  expect(labels('do g¦')).toEqual(['give', 'gold', 'GameState']);
  expect(labels('do G¦')[0]).toBe('GameState');
  expect(labels('do ge¦')).toContain('get_node');
});

test('the names that the scripts use most come before the rest', () => {
  expect(labels('do lamp_off()\ndo lamp_off()\n~ a\nHi {{Inn.lamp_count()}}\ndo lam¦').slice(0, 3)).toEqual([
    'lamp_off',
    'lamp_count',
    'lamps',
  ]);
  expect(labels('do hero.play()\ndo hero.play()\ndo rest()\ndo ¦')[0]).toBe('rest');
  expect(labels('set has_key = true\nset has_key = ¦').slice(0, 2)).toEqual(['has_key', 'true']);
});

test('a name that two homes have is offered for each, and bare only where the game finds it', () => {
  const names = new Names(
    ['', 'Music', 'Movie'].map((autoloadName) => ({ autoloadName, members: [method('play', 'void')] })),
  );
  const results = (marked) => completions(marked, { names }).items.map(({ result }) => result.split('do ')[1]);
  expect(results('do pla¦')).toEqual(['play()¦', 'Music.play()¦', 'Movie.play()¦']);
  expect(results('using Music\ndo pla¦')).toEqual(['play()¦', 'Movie.play()¦']);
});

test('a name that dialogue cannot write is not offered', () => {
  const names = new Names([{ autoloadName: '', members: ['rêver', 'rest'].map((name) => method(name, 'void')) }]);
  expect(labels('do r¦', { names })).toEqual(['rest', 'roll_dice', 'RollDice']);
});

test('after "using" come the globals that the file does not use yet', () => {
  expect(labels('using Inn\nusing ¦')).toEqual(['GameState', 'Quests']);
  expect(first('using qu¦')).toBe('using Quests¦');
  expect(completions('using Inn¦').isWhole).toBe(true);
});

describe('with nothing declared', () => {
  const names = new Names([]);
  const USES =
    'set Town.trust += 1\nset Town.trust = toll\ndo Town.tax(2)\ndo tidy()\ndo tidy()\ndo hero.turn()\nif true\n\tA.\n';
  const results = (marked) =>
    completions(USES + marked, { names }).items.map(({ result }) => result.split('\n').at(-1));

  test.each([
    ['set to¦', ['set Town.¦', 'set toll¦']],
    ['do tid¦', ['do tidy()¦']],
    ['do Town.t¦', ['do Town.trust¦', 'do Town.tax(¦)']],
    ['set Town.¦', ['set Town.trust¦']],
    ['do hero.¦', ['do hero.turn()¦']],
    ['if tru¦', ['if Town.trust¦', 'if true¦']],
    ['using Town\nif tru¦', ['if trust¦', 'if true¦']],
    ['if tur¦', []],
    ['if tol¦k', ['if toll¦']],
  ])('%j offers what the scripts use', (marked, expected) => expect(results(marked)).toEqual(expected));

  test('a name is whole only if it is used elsewhere too', () => {
    expect(['if toll¦', 'if tol¦'].map((marked) => completions(USES + marked, { names }).isWhole)).toEqual([
      true,
      false,
    ]);
  });

  test('once something is declared, they are no longer offered', () => {
    expect(labels(`${USES}do tid¦`)).toEqual([]);
  });
});

describe('with a game that was read', () => {
  const game = lanternGame();
  const names = new Names([], game);

  test.each([
    ['do open_g¦', 'do open_gate()¦', 'Scene · method'],
    ['Hi {{visi¦', 'Hi {{visitor¦}}', 'Scene · property'],
    ['do ring_b¦', 'do Sound.ring_bell()¦', 'Sound · method'],
    ['using Saves\ndo ring_b¦', 'using Saves\ndo Sound.ring_bell()¦', 'Sound · method'],
    ['do keeper.wal¦', 'do keeper.walk_to(¦)', 'method'],
    ['do keeper.face(Act¦', 'do keeper.face(Actor.¦', 'class'],
    ['do keeper.face(Actor.Facing.L¦', 'do keeper.face(Actor.Facing.LEFT¦', 'Facing'],
    ['set GameState.lantern.b¦', 'set GameState.lantern.brightness¦', 'float'],
    ['if GameState.items.is_e¦', 'if GameState.items.is_empty()¦', 'method → bool'],
    ['if GameState.items[0].begins¦', 'if GameState.items[0].begins_with(¦)', 'method → bool'],
    ['if keeper.get_tree().pau¦', 'if keeper.get_tree().paused¦', 'bool'],
  ])('%j becomes %j', (marked, result, detail) => {
    expect(completions(marked, { names }).items[0]).toMatchObject({ result, detail });
  });

  test('constants and enums are offered only where a value can stand', () => {
    expect(labels('if GameState.M¦', { names })).toEqual(['Mood', 'MAX_OIL', 'mood']);
    expect(labels('do GameState.M¦', { names })).toEqual(['mood']);
  });

  test('members that the addon cannot reach are left out', () => {
    expect(labels('if keeper.transform.¦', { names })).toEqual([]);
    expect([3, 4].map((version) => labels('if GameState.items.Cou¦', { names, version }))).toEqual([
      ['count'],
      ['Count', 'count'],
    ]);
  });

  test('every name that is offered is one that lint finds', () => {
    const lines = ['do ¦', 'if ¦', 'do GameState.¦', 'do keeper.¦', 'if keeper.tra¦'].flatMap((marked) =>
      completions(marked, { names }).items.map(({ result }) => result.replace('¦', '')),
    );
    const whole = lines.filter((line) => !line.endsWith('.'));
    const faults = lint(whole.join('\n\tHi.\n'), { game }).filter(
      ({ code, message }) =>
        code === 'missing_using' || (code === 'unknown_member' && !/in its brackets/.test(message)),
    );
    expect([whole.length > 30, faults.map(({ message }) => message)]).toEqual([true, []]);
  });
});

test.each([
  ['if lamp¦', ['lamps', 'lamp_count']],
  ['Hi {{Inn.¦}}', ['lamps', 'lamp_count']],
  ['do give(lamp¦', ['lamps', 'lamp_count']],
  ['set gold = lamp¦', ['lamps', 'lamp_count']],
  ['set lamp¦', ['lamps']],
  ['set Inn.¦', ['lamps']],
  ['Hi [set lamp¦]', ['lamps']],
  ['$> Inn.¦', ['lamp_count', 'lamp_off', 'lamps', 'lamp_broke']],
])('%j offers what can stand there', (marked, expected) => {
  expect(labels(marked)).toEqual(expected);
});

test.each([
  'if has_k¦',
  'while 1 and has_k¦',
  'when 1, has_k¦',
  'Mira: {{has_k¦',
  'Mira: {{has_k¦}}',
  '- Pay [if has_k¦ /]',
  '% [if has_k¦ /] Hi',
  'Hi [do give(has_k¦',
  '=> {{has_k¦}}',
])('completions stand in %j', (marked) => {
  expect(labels(marked)).toEqual(['has_key']);
});

test.each(['Mira: ha¦', 'do give("ha¦', 'do give("ha¦")', 'set a = 1 # ha¦', 'if hero.ha¦', 'if gold ¦', 'if 1¦'])(
  'completions stay away from %j',
  (marked) => {
    expect(labels(marked)).toEqual([]);
  },
);

test.each([
  [4, 'Hi {{lamps¦', 'Hi {{lamps¦}}'],
  [4, 'Hi {{lam¦. Bye {{gold}}', 'Hi {{lamps¦}}. Bye {{gold}}'],
  [4, 'Hi {{lam¦}}', 'Hi {{lamps¦}}'],
  [4, 'Hi {{lam¦ * 2', 'Hi {{lamps¦ * 2'],
  [4, 'Hi {{Quest¦', 'Hi {{Quests.¦}}'],
  [4, '=> {{lam¦', '=> {{lamps¦}}'],
  [4, 'Hi [if lam¦', 'Hi [if lamps¦][/if]'],
  [4, '[if lam¦ Lit.[/if]', '[if lamps¦] Lit.[/if]'],
  [4, 'Hi [do giv¦', 'Hi [do GameState.give(¦)]'],
  [4, 'Hi [do give(lam¦', 'Hi [do give(lamps¦)]'],
  [4, '- Pay [if lam¦ => shop', '- Pay [if lamps¦ /] => shop'],
  [3, '- Pay [if lam¦ => shop', '- Pay [if lamps¦] => shop'],
  [4, '- Pay [if lam¦ /]', '- Pay [if lamps¦ /]'],
  [4, '% [if lam¦', '% [if lamps¦ /]'],
])('in version %i, a completion in %j closes what is open', (version, marked, expected) => {
  expect(first(marked, { version })).toBe(expected);
});

test('after a dot come the members of the type, as far as it is known', () => {
  expect(labels('if Quests.¦')).toEqual(['stage']);
  expect(first('if Quests.is_inside_t¦')).toBe('if Quests.is_inside_tree()¦');
});

test('after an arrow come cues, imported cues and the ends', () => {
  expect(labels('import "res://inn.dialogue" as inn\n~ start\n=>< ¦')).toEqual(['start', 'inn/greet', 'END', 'END!']);
  expect(first('~ start\n- Go => s¦x')).toBe('~ start\n- Go => start¦');
  expect(labels('import "res://inn.dialogue" as inn\n=> gr¦')).toEqual(['inn/greet']);
});

test.each([
  ['=> END¦', true],
  ['=> EN¦', false],
  ['if lamps¦', true],
  ['if gold¦', false],
])('whether %j ends in a whole name', (marked, isWhole) => {
  expect(completions(marked).isWhole).toBe(isWhole);
});

test('among thousands of names, only those that are shown are looked up', () => {
  const members = Array.from({ length: 3000 }, (_, index) => ({
    kind: 'property',
    name: `flag_${index}`,
    type: 'bool',
  }));
  const names = new Names([{ autoloadName: 'Story', members }]);
  labels('if f¦', { names, limit: 1 });
  const find = jest.spyOn(names.scope([]), 'find');
  expect(labels('if flag_2¦', { names, limit: 3 })).toEqual(['flag_2', 'flag_20', 'flag_21']);
  expect(find.mock.calls.length).toBeLessThan(10);
});

test('a completion changes only the line that it is on, wherever the cursor is', () => {
  fc.assert(
    fc.property(anyScript, fc.nat(), anyVersion, (text, place, version) => {
      const at = place % (text.length + 1);
      const vocabulary = { outline: outline(text, { version }), version };
      for (const { change } of completionsAt(text, { start: at, end: at }, vocabulary, 3).items) {
        expect(change.edit.start).toBeLessThanOrEqual(at);
        expect(change.edit.end).toBeGreaterThanOrEqual(at);
        expect(applyEdits(text, [change.edit]).split('\n')).toHaveLength(text.split('\n').length);
      }
    }),
    SEEDED,
  );
});

test("speakers are the Cast and the file's own, once each, most used first, and none that is a slip", () => {
  const problems = [{ code: 'misspelt_name', line: 5, column: 1 }];
  const { speakers } = outline('Tom: A\nMira: B\n~ next\nTom: C\nMria: D', { cast: ['Wren', 'Mira'], problems });
  expect(speakers).toEqual(['Tom', 'Mira', 'Wren']);
});

describe('inside quotes', () => {
  const USED = 'do give("garlic")\ndo flag("gate_shut")\ndo flag("met")\ndo flag("met")\nset title = "gaoler"\n';
  const names = new Names([], smallGame({ 'Game.gd': 'extends Node\nvar flags = {"gate_opened": true}' }));

  test.each([
    ['if flag("¦")', ['met', 'gate_shut']],
    ['if flag("g¦")', ['gate_shut', 'garlic', 'gaoler']],
    ['if flag("ga¦")', ['gate_shut', 'garlic', 'gaoler', 'gate_opened']],
    ['if title == "¦', ['gaoler']],
    ['if flag("met"¦', []],
    ['if flag("a b ga¦', []],
    ['Mira: She said "ga¦', []],
    ['do rest() # "ga¦', []],
  ])('%j offers the keys %j', (line, keys) => expect(labels(USED + line, { names })).toEqual(keys));

  test.each([
    ['if flag("me¦")', 'if flag("met"¦)'],
    ["if flag('me¦)", "if flag('met'¦)"],
    ['if flag(&"m¦ex")', 'if flag(&"met"¦)'],
    ['- Go [if flags["gate_o¦', '- Go [if flags["gate_opened"¦'],
    ['Mira: {{flag("me¦")}} Hi.', 'Mira: {{flag("met"¦)}} Hi.'],
  ])('%j becomes %j', (line, result) => expect(first(USED + line, { names })).toBe(USED + result));

  test('a key that stands elsewhere is whole', () => {
    const lines = ['if flag("met¦")', 'if flag("gate_opened¦")', 'if flag("gate¦")'];
    expect(lines.map((line) => completions(USED + line, { names }).isWhole)).toEqual([true, true, false]);
  });
});

test.each([
  [4, '- Pay [if lamps /] => sh'],
  [3, '- Pay [if lamps] => sh'],
])("in version %i, cues are offered after a response's condition", (version, line) => {
  expect(labels(`~ shop\n${line}¦`, { version })).toEqual(['shop']);
});
