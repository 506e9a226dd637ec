import { Linter } from '@/lib/lint';
import { snapshotChecks } from '../support/check-snapshot';
import { afterFirstFix, brief, lint } from '../support/lint';

const spokenBy = (name) => ({ others: { 'other.dialogue': `${name}: Hello.\n`.repeat(5) } });

snapshotChecks(
  ['spelling'],
  [
    ['misspelt-speaker', 'Junpier: Three.', spokenBy('Juniper')],
    ['misspelt-speaker', 'Juni\u200bper: Three.', spokenBy('Juniper')],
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
  ])('stays quiet after %j', (code) => {
    expect(lint('if title == "captian"\n\tA.', given(code))).toEqual([]);
  });
});
