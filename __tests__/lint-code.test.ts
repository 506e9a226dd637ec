import { Linter } from '@/lib/lint';
import { afterFirstFix, brief, GLOBALS, SHORTCUTS, lint } from './support/lint';
import { TYPED_GAME } from './support/typed-game';

const declared = { globals: SHORTCUTS };

test.each([
  ['if not(a)\n\tA.', '1 misread_syntax warning', 'if not (a)\n\tA.'],
  ['if a["x"]["y"] > 1\n\tA.', '1 invalid_syntax error', 'if a["x"].get("y") > 1\n\tA.'],
  ['Mira: {{a[0] [b[1][2]][3]}}', '1 invalid_syntax error', 'Mira: {{a[0].get(b[1].get(2)).get(3)}}'],
  ['set a[0][1][2] = b[3][4] # c', '1 invalid_syntax error', 'set a[0].get(1).set(2, b[3].get(4)) # c'],
  ['% [if a[0][1] /] A.', '1 invalid_syntax error', '% [if a[0].get(1) /] A.'],
  ['- A. [do f(a[0][1])]', '1 invalid_syntax warning', '- A. [do f(a[0].get(1))]'],
  ['do hud.show', '1 misread_syntax warning', 'do hud.show()'],
])('%j is one problem, whose first fix mends it', (text, problem, fixed) => {
  expect(brief(lint(text))).toEqual([problem]);
  expect(afterFirstFix(text)).toBe(fixed);
  expect(lint(fixed)).toEqual([]);
});

describe('two indexes in a row', () => {
  test('are sound in version 3', () => {
    expect(lint('set a["x"]["y"] = b[0][1]', { version: 3 })).toEqual([]);
  });

  test.each(['do f(a[0][-1])', 'set a[0][1] += 1'])('%j gets no rewrite that would change its meaning', (text) => {
    expect(lint(text).map(({ fixes }) => fixes.map((fix) => fix.addonVersion))).toEqual([[3]]);
  });
});

test.each([
  ['do GameState.bell', []],
  ['do bell', []],
  ['do GameState.locked', ['1 misread_syntax warning']],
  ['do! GameState.bell', ['1 misread_syntax warning']],
  ['$>> bell', ['1 misread_syntax warning']],
  ['set bell', ['1 misread_syntax warning']],
])('only a waiting mutation of a signal has an effect with no call: %j', (text, problems) => {
  const members = [
    { kind: 'signal', name: 'bell', type: '', params: [] },
    { kind: 'property', name: 'locked', type: 'bool' },
  ];
  expect(brief(lint(text, { globals: [{ autoloadName: 'GameState', shortcut: true, members }] }))).toEqual(problems);
});

test('an uncalled method is one problem', () => {
  expect(brief(lint('do rest', declared))).toEqual(['1 unknown_member warning']);
  expect(afterFirstFix('do rest', declared)).toBe('do rest()');
});

describe('lines that share an expression are each checked in their own place:', () => {
  const linesOf = (text, options) =>
    lint(text, { game: TYPED_GAME, ...options }).map(({ line, check }) => `${line} ${check}`);

  test('under another "match"', () => {
    expect(linesOf('match gold\n\twhen 7\n\t\tA.\nmatch title\n\twhen 7\n\t\tA.')).toEqual(['5 unlike-comparison']);
  });

  test('as a value and as a mutation', () => {
    expect(linesOf('do rest()\n{{rest()}}')).toEqual(['2 no-value']);
  });

  test('after a "using" line is added', () => {
    const options = { game: undefined, globals: GLOBALS, linter: new Linter() };
    expect(linesOf('Hi.\n~ a\n{{gold}}', options)).toEqual(['3 missing-using']);
    expect(linesOf('using GameState\n~ a\n{{gold}}', options)).toEqual([]);
  });
});

test.each([
  ['set gold == 5', 'set gold = 5', false],
  ['set gold + 1', 'set gold += 1', true],
  ['set gold =- 1', 'set gold -= 1', true],
  ['set title = "Day " + gold', 'set title = "Day " + str(gold)', false],
  ['set gold = gold + "1"', 'set gold = gold + 1', true],
  ['set title = gold', 'set title = str(gold)', true],
  ['do serve(dish = "soup")', 'do serve("soup")', false],
  ['do serve(portions = "soup")', 'do serve("soup")', true],
  ['set flags = {seen: 1}', 'set flags = {"seen": 1}', false],
  ['set flags = {title: 1}', 'set flags = {"title": 1}', true],
  ['set met = not gold > 5', 'set met = not (gold > 5)', false],
  ['set met = met or met and met', 'set met = met or (met and met)', true],
  ['set gold = items.is_empty > title', 'set gold = items.is_empty() > title', true],
])('the first fix of %j gives %j, and is a guess: %s', (text, fixed, isGuess) => {
  expect(afterFirstFix(text, { game: TYPED_GAME })).toBe(fixed);
  expect(lint(text, { game: TYPED_GAME })[0].fixes[0].isGuess ?? false).toBe(isGuess);
});
