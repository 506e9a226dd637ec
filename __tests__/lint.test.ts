import { Linter, lintProject } from '@/lib/lint';
import { groupRepeats } from '@/lib/lint/repeats';
import { applyEdits } from '@/lib/text/edits';
import { EXTREME_SCRIPTS } from './support/extreme-scripts';
import { afterFirstFix, brief, GLOBALS, lint } from './support/lint';

const declared = { globals: GLOBALS };

describe('one problem, whose first fix mends it', () => {
  test.each([
    ['if a\n\tA.\nElse\n\tMira: B.', '3 misread_syntax error', 'if a\n\tA.\nelse\n\tMira: B.'],
    [
      'Match a\n\twhen 1\n\t\tA.\n\twhen 2\n\t\tB.',
      '1 misread_syntax error',
      'match a\n\twhen 1\n\t\tA.\n\twhen 2\n\t\tB.',
    ],
    ['if a\nif a\n\tA.', '1 invalid_syntax error', 'if a\n\tA.'],
    ['=> aside\n~aside\nA.', '2 misread_syntax error', '=> aside\n~ aside\nA.'],
    ['=> lamp\n~ lamp.\nA.', '2 invalid_syntax error', '=> lamp\n~ lamp\nA.'],
    ['~ café # first\nA.', '1 invalid_syntax error', '# first\n~ cafe\nA.'],
    ['~ a\n=> a # loop', '2 unknown_jump error', '~ a\n# loop\n=> a'],
    ['=> b\n~  b', '1 unknown_jump error', '=> b\n~ b'],
    ['~ a\nMira: [[done|over]]', '2 invalid_syntax error', '~ a\nMira: [[Done|over]]'],
    ['do give(key")', '1 invalid_syntax error', 'do give("key")'],
    ['set a = ["b, "c"]', '1 invalid_syntax error', 'set a = ["b", "c"]'],
    ['if a not in b\n\tA.', '1 invalid_syntax error', 'if not (a in b)\n\tA.'],
    ['if a&&b\n\tA.', '1 invalid_syntax error', 'if a && b\n\tA.'],
    ['if not(a)\n\tA.', '1 misread_syntax warning', 'if not (a)\n\tA.'],
    ['if a["x"]["y"] > 1\n\tA.', '1 invalid_syntax error', 'if a["x"].get("y") > 1\n\tA.'],
    ['Mira: {{a[0] [b[1][2]][3]}}', '1 invalid_syntax error', 'Mira: {{a[0].get(b[1].get(2)).get(3)}}'],
    ['set a[0][1][2] = b[3][4] # c', '1 invalid_syntax error', 'set a[0].get(1).set(2, b[3].get(4)) # c'],
    ['% [if a[0][1] /] A.', '1 invalid_syntax error', '% [if a[0].get(1) /] A.'],
    ['- A. [do f(a[0][1])]', '1 invalid_syntax warning', '- A. [do f(a[0].get(1))]'],
    ['do hud.show', '1 misread_syntax warning', 'do hud.show()'],
    ['Do door.opened', '1 misread_syntax warning', 'do door.opened'],
    ['o fade_finished', '1 misread_syntax warning', 'do fade_finished'],
    ['do door.open()\ndodoor.opened', '2 misread_syntax warning', 'do door.open()\ndo door.opened'],
    ['do play(&“walk”)', '1 invalid_syntax error', 'do play(&"walk")'],
    ['Mira: A.\n|Wren: B.', '2 misread_syntax warning', 'Mira: A.\n| Wren: B.'],
    ['If a or b\n\tMira: A.', '1 misread_syntax error', 'if a or b\n\tMira: A.'],
    ['If not a\n\tMira: A.', '1 misread_syntax error', 'if not a\n\tMira: A.'],
    ['if a\n\tA.\nElse if b\n\tMira: B.', '3 misread_syntax error', 'if a\n\tA.\nelse if b\n\tMira: B.'],
    ['match a\n\tWhen b, c\n\t\tA.', '2 misread_syntax error', 'match a\n\twhen b, c\n\t\tA.'],
    ['She walks away =>END', '1 misread_syntax warning', 'She walks away => END'],
    ['Mira: Bye. =>END', '1 misread_syntax warning', 'Mira: Bye. => END'],
    ['Mira: Bye. → END', '1 misread_syntax warning', 'Mira: Bye. => END'],
    ['%=> END', '1 misread_syntax warning', '% => END'],
    ['%2Mira: A.', '1 misread_syntax warning', '%2 Mira: A.'],
    ['%one.\n% Two.', '1 misread_syntax warning', '% one.\n% Two.'],
    ['Mira: A.\nse', '2 misread_syntax warning', 'Mira: A.\n# se'],
    ['One.\n\t\tTwo.', '2 over_indent error', 'One.\nTwo.'],
    ['- A\n\t\t- B', '2 over_indent error', '- A\n- B'],
    ['do wait0.5)', '1 unbalanced_bracket error', 'do wait(0.5)'],
    ['if (a > 1 or b\n\tA.', '1 unbalanced_bracket error', 'if (a > 1) or b\n\tA.'],
    ['Mira: [#happy Hello.', '1 unbalanced_bracket error', 'Mira: [#happy] Hello.'],
    ['Mira: ]#happy] Hello.', '1 unbalanced_bracket error', 'Mira: [#happy] Hello.'],
    ['Mira: (So (far) (so good', '1 unbalanced_bracket error', 'Mira: (So (far) (so good))'],
    ['Mira: [Do give("a")]', '1 misread_syntax warning', 'Mira: [do give("a")]'],
    ['% do give("a")', '1 misread_syntax warning', '%\n\tdo give("a")'],
    ['~ a\n\u3000=> a', '2 misread_syntax warning', '~ a\n=> a'],
    ['Mira: Well?\n-Yes', '2 misread_syntax warning', 'Mira: Well?\n- Yes'],
    ['Mira: Hi. [if a /]', '1 misread_syntax warning', 'if a\n\tMira: Hi.'],
    ['using the key, she left', '1 invalid_syntax error', '\\using the key, she left'],
    ['Mira: A.\n[ID:a]', '2 invalid_syntax error', 'Mira: A. [ID:a]'],
    ['~ a\n=> tavern', '2 unknown_jump error', '~ a\n=> tavern\n\n~ tavern\n=> END\n'],
    [
      '~ a\nMira: Go. => tavern\nMira: Or stay.\n',
      '2 unknown_jump error',
      '~ a\nMira: Go. => tavern\nMira: Or stay.\n=> END\n\n~ tavern\n=> END\n',
    ],
    ['~ a\nA.\n~ a_2\n~ a', '4 duplicate_cue error', '~ a\nA.\n~ a_2\n~ a_3'],
  ])('%j', (text, problem, fixed) => {
    expect(brief(lint(text))).toEqual([problem]);
    expect(afterFirstFix(text)).toBe(fixed);
    expect(lint(fixed)).toEqual([]);
  });
});

test.each([
  'Mira: (so :) there)',
  'Mira: Type "(" to open it.',
  'Mira: Pick a) or b) :]',
  'Mira: [door opens] Hello.',
  'Hello(sigh)',
  '你好(笑)',
  'Well,\n\twho knows?',
  'When ready\n\tpress the button.',
  '-One\n-Two\n-Three\n-Four\n-Five',
  'Mira: One plus one = two',
  'do debug(f()[0][1], [[1]][0][0], a[0].b[1], "a[0][1]")',
  '[ID:a]\n\tContinued.',
  'do player.animation_finished',
  'Do it, she shouted',
  'So tired',
  '%s has left.',
  'readme.txt',
  '|---|---|',
  '$> timers[0].timeout # wait',
  'Mira: One[do Door.FadeCompleted] two.',
])('stays quiet on %j', (text) => {
  expect(lint(text)).toEqual([]);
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
  expect(brief(lint(text, { globals: [{ autoloadName: 'GameState', members }] }))).toEqual(problems);
});

test('a fault that the compiler never reads is only a warning', () => {
  expect(brief(lint('=> END\n\t=> nowhere'))).toEqual(['2 over_indent warning', '2 unknown_jump warning']);
});

test('messages name the thing, and suggest a name only when it is near', () => {
  const messages = lint('~ tavern\n=> tavren\n=> cellar\n=> t\n~ tavern').map(({ message }) => message);
  expect(messages).toEqual([
    'No cue named "tavren". Did you mean "tavern"?',
    'No cue named "cellar".',
    'No cue named "t".',
    'There is already a cue named "tavern", on line 1.',
  ]);
});

test("a condition in the other version's form can be rewritten, or the project switched", () => {
  expect(lint('- Pay [if rich]')[0].fixes.map((fix) => fix.addonVersion)).toEqual([undefined, 3]);
  expect(lint('- Pay [if rich /]', { version: 3 })[0].fixes.map((fix) => fix.addonVersion)).toEqual([undefined, 4]);
});

test('brackets past the limit get a message that names it', () => {
  const nested = (depth) => `do debug${'('.repeat(depth)}1${')'.repeat(depth)}`;
  expect(lint(nested(100))).toEqual([]);
  expect(lint(nested(101))[0].message).toContain('100 deep');
});

describe('across a project', () => {
  const files = (texts) => Object.entries(texts).map(([id, content]) => ({ id, path: `${id}.dialogue`, content }));

  test('a line id used in two files is reported in both', () => {
    const problems = lintProject({
      files: files({ a: 'A. [ID:x]', b: 'B.\nC. [ID:x]' }),
      globals: [],
      addonVersion: 4,
    });
    expect(problems.map(({ fileId, line }) => [fileId, line])).toEqual([
      ['a', 1],
      ['b', 2],
    ]);
  });

  test('a change to another file, the globals or the version reaches a file that did not change', () => {
    const linter = new Linter();
    const text = 'import "res://inn.dialogue" as inn\n=> inn/greet\n- Pay [if silver /]';
    const run = (inn, options) => brief(lint(text, { linter, others: { 'inn.dialogue': inn }, ...options }));
    expect(run('~ greet')).toEqual([]);
    expect(run('~ welcome')).toEqual(['2 unknown_jump error']);
    expect(run('~ greet', declared)).toEqual(['3 unknown_member warning']);
    expect(run('~ greet', { version: 3 })).toEqual(['3 invalid_syntax error']);
  });
});

describe('Declare', () => {
  test.each([
    [
      'do take_gold(5, "why")',
      'GameState',
      {
        kind: 'method',
        name: 'take_gold',
        type: 'void',
        params: [
          { name: 'value', type: 'int' },
          { name: 'value_2', type: 'String' },
        ],
      },
    ],
    ['if is_night()\n\tA.', 'GameState', { kind: 'method', name: 'is_night', type: 'bool', params: [] }],
    ['if Quests.mood > 0.5\n\tA.', 'Quests', { kind: 'property', name: 'mood', type: 'float', params: [] }],
    ['using Quests\nset met = true', 'Quests', { kind: 'property', name: 'met', type: 'bool', params: [] }],
    ['do Quests.fade_finished', 'Quests', { kind: 'signal', name: 'fade_finished', type: '', params: [] }],
    ['set seen["inn"] = 1', 'GameState', { kind: 'property', name: 'seen', type: 'Dictionary', params: [] }],
    [
      'do Audio.rang.emit("bell")',
      'Audio',
      { kind: 'signal', name: 'rang', type: '', params: [{ name: 'value', type: 'String' }] },
    ],
  ])('guesses the member from %j', (text, autoloadName, member) => {
    expect(lint(text, declared)[0].fixes.find((fix) => fix.declaration).declaration).toEqual({ autoloadName, member });
  });

  test('an uncalled method is one problem', () => {
    expect(brief(lint('do rest', declared))).toEqual(['1 unknown_member warning']);
    expect(afterFirstFix('do rest', declared)).toBe('do rest()');
  });

  test('repeats of one name are grouped', () => {
    const groups = groupRepeats(lint('do shake()\n=> no\ndo shake()\n=> no', declared));
    expect(groups.map((group) => group.map(({ line }) => line))).toEqual([[1, 3], [2], [4]]);
  });
});

test("one fix converts all of a file's spaces", () => {
  const text = '~ a\n- A\n   - B\n      C.\n~ b\n- D\n   E.';
  expect(applyEdits(text, lint(text)[0].fixes[0].edits)).toBe('~ a\n- A\n\t- B\n\t\tC.\n~ b\n- D\n\tE.');
});

test.each([
  ['a 1 MB line of speech', 0],
  ['50,000 lines', 0],
  ['10,000 unknown jumps', 10_000],
  ['10,000 over-indents', 10_000],
  ['10,000 open brackets', 15],
])('%s gives the right number of problems', (name, count) => {
  expect(new Set(lint(EXTREME_SCRIPTS[name](1), declared).map(({ line }) => line)).size).toBe(count);
});
