import { afterFirstFix, brief, SHORTCUTS, lint } from './support/lint';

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
