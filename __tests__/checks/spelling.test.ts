import { Linter } from '@/lib/lint';
import { snapshotChecks } from '../support/check-snapshot';
import { afterFirstFix, brief, lint } from '../support/lint';
import { smallGame } from '../support/small-game';

const spokenBy = (name) => ({ others: { 'other.dialogue': `${name}: Hello.\n`.repeat(5) } });

const game = smallGame({
  'Game.gd':
    'extends Node\nvar flags := {}\nvar place: String\nvar lanterns\nfunc flag(key): pass\nfunc open():\n\tflags["gate_opened"] = true',
});
const tagged = (tag, times = 4) => ({ others: { 'other.dialogue': `Yes. [#${tag}]\n`.repeat(times) } });

snapshotChecks(
  ['spelling'],
  [
    ['misspelt-speaker', 'Junpier: Three.', spokenBy('Juniper')],
    ['misspelt-speaker', 'Juni\u200bper: Three.', spokenBy('Juniper')],
    ['misspelt-key', 'do Game.flag("gate_opend")', { game }],
    ['misspelt-key', 'do set_flag("met_mira")\nif flag("met_mria")\n\tYes.'],
    ['misspelt-label', 'Mira: No. [#hapy]', tagged('happy')],
    ['misspelt-value', 'set title = "captain"\nif title == "captian"\n\tMira: Yes.'],
  ],
);

test.each([
  ['Junipr', 'Juniper'],
  ['Jupnier', 'Juniper'],
  ['Junipe', 'Juniper'],
  ['Jumiper', 'Juniper'],
  ['juniper', 'Juniper'],
  ['Juníper', 'Juniper'],
  ['Juniper\u00a0', 'Juniper'],
  ['Old  Tom', 'Old Tom'],
  ['Tmo', 'Tom'],
  ['Mirra', 'Mira'],
  ['Mra', 'Mira'],
  ['Mirs', 'Mira'],
  ['Алексей', 'Алескей'],
])('%j is a slip for %j', (typed, meant) => {
  expect(afterFirstFix(`${typed}: Hi.`, spokenBy(meant))).toBe(`${meant}: Hi.`);
});

test.each([
  ['Tim', 'Tom'],
  ['Mara', 'Mira'],
  ['Kira', 'Mira'],
  ['Guard 2', 'Guard 1'],
  ['Guard B', 'Guard A'],
  ['Guards', 'Guard'],
  ['Daniela', 'Daniel'],
  ['Roberta', 'Roberto'],
  ['Mira?', 'Mira'],
  ['??', '???'],
  ['制片人', '制作人'],
])('stays quiet on %j beside %j', (other, common) => {
  expect(lint(`${other}: Hi.`, spokenBy(common))).toEqual([]);
});

test('a speaker in the Cast is never a slip, and is always common', () => {
  expect(lint('Junipr: Hi.', { ...spokenBy('Juniper'), cast: ['Junipr'] })).toEqual([]);
  expect(afterFirstFix('Junipr: Hi.', { cast: ['Juniper'] })).toBe('Juniper: Hi.');
});

test("a file's warning follows the speakers of the other files", () => {
  const linter = new Linter();
  const run = (options) => brief(lint('Junipr: Hi.', { linter, ...options }));
  expect([run(spokenBy('Juniper')), run(spokenBy('Tom')), run(spokenBy('Juniper')), run({})]).toEqual([
    ['1 misspelt_name warning'],
    [],
    ['1 misspelt_name warning'],
    [],
  ]);
});

describe('a string that a member is held against', () => {
  const given = (code) => ({ others: { 'other.dialogue': code } });

  test.each([
    'if "Captain" != title\n\tA.',
    'if title in ["Captain", "major"]\n\tA.',
    'match title\n\twhen "major", "Captain"\n\t\tA.',
    '- Salute [if title == "Captain" /]',
  ])('is checked in %j', (text) => {
    expect(afterFirstFix(text, given('set Inn.title = "captain"'))).toBe(text.replace('Captain', 'captain'));
  });

  test.each([
    'set title = "major"',
    'set rank = "captain"',
    'set title = "captain"\nset title = "captian"',
    'set title = "captain"\nset title = pick()',
  ])('is not said never to match after %j', (code) => {
    expect(lint('if title == "captian"\n\tA.', given(code)).map(({ check }) => check)).not.toContain('misspelt-value');
  });
});

test('a speaker needs four times the lines of a slip, which has at most three', () => {
  const count = (slips, sound) => lint('Junipr: Hi.\n'.repeat(slips) + 'Juniper: Hi.\n'.repeat(sound)).length;
  expect([count(1, 3), count(1, 4), count(2, 7), count(3, 12), count(4, 40)]).toEqual([0, 1, 0, 3, 0]);
});

test('a slip between two speakers offers both, as guesses', () => {
  const [{ fixes }] = lint('Marin: Hi.', { cast: ['Marian', 'Martin'] });
  expect(fixes.map(({ title, isGuess }) => [title, isGuess])).toEqual([
    ['Change to "Marian"', true],
    ['Change to "Martin"', true],
  ]);
});

describe('a key', () => {
  const twice = {
    others: { 'other.dialogue': 'do give("lantern")\ndo give("lantern")\nset locals.visits = locals.visits' },
  };

  test.each([
    ['do Game.flag(&"gate_opend")', 'gate_opend', 'gate_opened', { game }],
    ['{{Game.flags["Gate_opened"]}}', 'Gate_opened', 'gate_opened', { game }],
    ['{{Game.flags.gate_opend}}', 'gate_opend', 'gate_opened', { game }],
    ['- Go [if Game.place == "gate_opend" /]', 'gate_opend', 'gate_opened', { game }],
    ['{{"lantren" in items}}', 'lantren', 'lantern', twice],
    ['{{locals.vistis}}', 'vistis', 'visits', twice],
  ])('is surely a slip in %j', (text, typed, meant, options) => {
    expect(lint(text, options).map(({ check, fixes }) => [check, fixes[0].isGuess])).toEqual([
      ['misspelt-key', undefined],
    ]);
    expect(afterFirstFix(text, options)).toBe(text.replace(typed, meant));
  });

  test.each([
    'do give("lantren")\ndo take("lantren")',
    'do give("lanterns")\ndo give("lantern_2")\ndo give("rope")',
    'set title = "Lantern"',
    'do give("lantren" + size)',
    '{{name == "Lantern"}}',
    '{{hero.vistis}}',
    'do give("LANTERN")',
    'do play("Sp_01F")\ndo play("So_01F")',
    'do give("flame")\ndo give("fame")',
    'do greet("RaiDev")\ndo greet("Raidev")',
  ])('stays quiet in %j', (text) => expect(lint(text, twice)).toEqual([]));

  test('stays quiet when the game spells it so', () => {
    const others = { 'other.dialogue': 'do Game.flag("lanternss")\n'.repeat(2) };
    expect(lint('do Game.flag("lanterns")', { game, others })).toEqual([]);
  });

  test('is one problem when its member is given the right one', () => {
    const text = 'set title = "captain"\nset title = "captain"\n{{title == "captian"}}';
    expect(lint(text).map(({ check }) => check)).toEqual(['misspelt-value']);
  });
});

describe('a tag', () => {
  test('is checked word by word', () => {
    expect(afterFirstFix('No. [#loud, mood=hapy]', tagged('mood=happy'))).toBe('No. [#loud, mood=happy]');
  });

  test.each([
    ['hapy', tagged('happy', 3)],
    ['mood=mad', tagged('mood=sad')],
    ['face_2', tagged('face_1')],
    ['mood={{hapy}}', tagged('happy')],
    ['gate_opened', { ...tagged('gate_openned'), game }],
  ])('stays quiet on %j', (tag, options) => expect(lint(`No. [#${tag}]`, options)).toEqual([]));
});
