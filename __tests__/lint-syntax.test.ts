import { applyEdits } from '@/lib/text/edits';
import { afterFirstFix, brief, lint } from './support/lint';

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
    ['~ a\nA.\n=> a # loop', '3 unknown_jump error', '~ a\nA.\n# loop\n=> a'],
    ['=> b\n~  b', '1 unknown_jump error', '=> b\n~ b'],
    ['~ a\nMira: [[done|over]]', '2 invalid_syntax error', '~ a\nMira: [[Done|over]]'],
    ['do give(key")', '1 invalid_syntax error', 'do give("key")'],
    ['set a = ["b, "c"]', '1 invalid_syntax error', 'set a = ["b", "c"]'],
    ['if a not in b\n\tA.', '1 invalid_syntax error', 'if not (a in b)\n\tA.'],
    ['if a > -b\n\tA.', '1 invalid_syntax error', 'if a > -1 * b\n\tA.'],
    ['set a = 10 / -b', '1 invalid_syntax error', 'set a = 10 / (-1 * b)'],
    ['set a + =1', '1 invalid_syntax error', 'set a += 1'],
    ['- Go [if a / => END', '1 unbalanced_bracket error', '- Go [if a /] => END'],
    ['set a++', '1 invalid_syntax error', 'set a += 1'],
    ['set --a', '1 invalid_syntax error', 'set a -= 1'],
    ['set has key = true', '1 invalid_syntax error', 'set has_key = true'],
    ['set a := 1', '1 invalid_syntax error', 'set a = 1'],
    ['set a 5', '1 invalid_syntax error', 'set a = 5'],
    ['do give "key"', '1 invalid_syntax error', 'do give("key")'],
    ['do wait (1)', '1 invalid_syntax error', 'do wait(1)'],
    ["set a = 'it's'", '1 invalid_syntax error', 'set a = "it\'s"'],
    ['set a = 1\nif a then\n\tA.', '2 invalid_syntax error', 'set a = 1\nif a\n\tA.'],
    ['if a\n\tA.\nelse: => END', '3 invalid_syntax error', 'if a\n\tA.\nelse\n\t=> END'],
    ['M: {{f(“a”)}} {{f(“b”)}}', '1 invalid_syntax error', 'M: {{f("a")}} {{f("b")}}'],
    ['M: [if a]Yes.[endif]', '1 unbalanced_bracket warning', 'M: [if a]Yes.[/if]'],
    ['M: [[a｜b]]', '1 misread_syntax warning', 'M: [[a|b]]'],
    ['M: A. [#calm]\nM: B. [calm]', '2 misread_syntax warning', 'M: A. [#calm]\nM: B. [#calm]'],
    ['Set a = 5.', '1 misread_syntax warning', 'set a = 5'],
    ['set. Gold = 5', '1 misread_syntax warning', 'set gold = 5'],
    ['// note', '1 misread_syntax warning', '# note'],
    ['% 2 Mira: A.\n% Mira: B.', '1 misread_syntax warning', '%2 Mira: A.\n% Mira: B.'],
    ['Mira: A.\nMira:: B.', '2 misread_syntax warning', 'Mira: A.\nMira: B.'],
    ['Old Wren; Hello.', '1 misread_syntax warning', 'Old Wren: Hello.'],
    ['=> aside\n~ asi de\nA.', '2 invalid_syntax error', '=> aside\n~ aside\nA.'],
    ['if a&&b\n\tA.', '1 invalid_syntax error', 'if a && b\n\tA.'],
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
    [
      'Well?\n- No => END\n- Buy => END\n\tTom: Sold.',
      '4 over_indent warning',
      'Well?\n- No => END\n- Buy\n\tTom: Sold.\n\t=> END',
    ],
    ['One.\n\t\tTwo.', '2 over_indent error', 'One.\nTwo.'],
    ['- A\n\t\t- B', '2 over_indent error', '- A\n- B'],
    ['do wait0.5)', '1 unbalanced_bracket error', 'do wait(0.5)'],
    ['if (a > 1 or b\n\tA.', '1 unbalanced_bracket error', 'if (a > 1) or b\n\tA.'],
    ['Mira: [#happy Hello.', '1 unbalanced_bracket error', 'Mira: [#happy] Hello.'],
    ['Mira: ]#happy] Hello.', '1 unbalanced_bracket error', 'Mira: [#happy] Hello.'],
    ['Mira: (So (far) (so good', '1 unbalanced_bracket error', 'Mira: (So (far) (so good))'],
    ['Mira: [Do give("a")]', '1 misread_syntax warning', 'Mira: [do give("a")]'],
    ['% do give("a")', '1 misread_syntax warning', '%\n\tdo give("a")'],
    ['~ a\n\u3000=> END', '2 space_indent warning', '~ a\n=> END'],
    ['Mira: Well?\n-Yes', '2 misread_syntax warning', 'Mira: Well?\n- Yes'],
    ['Mira: Hi. [if a /]', '1 misread_syntax warning', 'if a\n\tMira: Hi.'],
    ['using the key, she left', '1 invalid_syntax error', '\\using the key, she left'],
    ['Mira: A.\n[ID:a]', '2 invalid_syntax error', 'Mira: A. [ID:a]'],
    ['~ a\n=> tavern', '2 unknown_jump error', '~ a\n=> tavern\n\n~ tavern\n=> END\n'],
    [
      '~ a\n- Go. => tavern\n- Wait.\nMira: Or stay.\n',
      '2 unknown_jump error',
      '~ a\n- Go. => tavern\n- Wait.\nMira: Or stay.\n=> END\n\n~ tavern\n=> END\n',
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
  'do debug(a[0].b[1], "a[0][1]")',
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

test("one fix converts all of a file's spaces", () => {
  const text = '~ a\n- A\n   - B\n      C.\n~ b\n- D\n   E.';
  expect(applyEdits(text, lint(text)[0].fixes[0].edits)).toBe('~ a\n- A\n\t- B\n\t\tC.\n~ b\n- D\n\tE.');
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
