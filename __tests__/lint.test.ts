import { Linter, lintProject } from '@/lib/lint';
import { HIDING } from '@/lib/lint/hiding';
import { RULES } from '@/lib/lint/rules';
import { EXTREME_SCRIPTS } from './support/extreme-scripts';
import { brief, SHORTCUTS, lint } from './support/lint';

const declared = { globals: SHORTCUTS };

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
    const text = 'import "res://inn.dialogue" as inn\n=>< inn/greet\n- Pay [if silver /]';
    const run = (inn, options) => brief(lint(text, { linter, others: { 'inn.dialogue': inn }, ...options }));
    expect(run('~ greet')).toEqual([]);
    expect(run('~ welcome')).toEqual(['2 unknown_jump error']);
    expect(run('~ greet', declared)).toEqual(['3 unknown_member warning']);
    expect(run('~ greet', { version: 3 })).toEqual(['3 invalid_syntax error']);
  });
});

test.each([
  ['a 1 MB line of speech', 1],
  ['50,000 lines', 0],
  ['10,000 unknown jumps', 10_000],
  ['10,000 over-indents', 10_000],
  ['10,000 open brackets', 15],
])('%s gives the right number of problems', (name, count) => {
  expect(new Set(lint(EXTREME_SCRIPTS[name](1), declared).map(({ line }) => line)).size).toBe(count);
});

test('a line past the limit gets one warning, and keeps its place in the tree', () => {
  const long = `if ${'gold + '.repeat(1000)}`;
  expect(lint(`${long}\n\tA.\nelse\n\tB.`).map(({ line, check, severity }) => [line, check, severity])).toEqual([
    [1, 'long-line', 'warning'],
  ]);
});

test('each check has a name of its own, and the hiding table names no other', () => {
  const checks = RULES.map(({ check }) => check);
  expect(checks).toEqual([...new Set(checks)]);
  expect(checks).toEqual(expect.arrayContaining(HIDING.flatMap(({ causes, echoes }) => [...causes, ...echoes])));
});

test('long names that differ at their ends are offered whole', () => {
  const name = 'a_cue_with_a_name_that_goes_on_and_';
  const [{ message, fixes }] = lint(`~ ${name}on\n=> ${name}no`);
  expect(message).toBe(`No cue named "${name}no". Did you mean "${name}on"?`);
  expect(fixes[0].title).toBe(`Change to "${name}on"`);
});
