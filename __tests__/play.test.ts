import * as fc from 'fast-check';
import { reasonForBlock } from '@/lib/play';
import { lint } from './support/lint';
import { play, said, sessionFor } from './support/play';
import { anyScript, anyVersion, SEEDED } from './support/scripts';

const shown = ({ transcript }) =>
  transcript.map(({ line, type, text, holds }) => `${line} ${type} ${text}${holds === undefined ? '' : ` ${holds}`}`);
const joins = (state) => state.path.filter(({ isJoin }) => isJoin).map(({ line }) => line);

test('a line shows its speaker, text and tags, with continued and simultaneous lines', () => {
  const { transcript, prompt } = play('Mira: [#calm, mood=low] One\\: a[do ring()] [ID:x]\n\ttwo.\n| Tom: Now!');
  expect(transcript).toMatchObject([
    { speaker: 'Mira', text: 'One: a\ntwo.', tags: ['calm', 'mood=low'], mutations: ['do ring()'] },
    { speaker: 'Tom', text: 'Now!', isSimultaneous: true },
  ]);
  expect(prompt.type).toBe('ended');
});

test('an inline condition is asked, and picks its text', () => {
  const text = 'You look [if rich]smug[do grin()][else]lost[/if].';
  expect(play(text).prompt).toMatchObject({ type: 'condition', condition: { text: 'rich' } });
  expect([true, false].map((holds) => play(text, [holds]).transcript[1])).toMatchObject([
    { text: 'You look smug.', mutations: ['do grin()'] },
    { text: 'You look lost.', mutations: [] },
  ]);
});

test('a while loop returns to its test, and a mutation waits', () => {
  expect(said(play('while a\n\tIn.\n\tset a = 0\nOut.', [true, null, true, null, false]))).toEqual([
    'In.',
    'In.',
    'Out.',
  ]);
});

test('a response carries the answer to its condition', () => {
  expect(play('- Pay [if rich /]\n- Go', [false]).prompt.options).toMatchObject([
    { label: 'Pay', gate: { text: 'rich', holds: false } },
    { label: 'Go' },
  ]);
});

test('a % group whose conditions all fail is passed over', () => {
  expect(said(play('% [if a /] A.\n% [if b /] B.\nC.', [false, false]))).toEqual(['C.']);
});

test('=>< comes back from an imported file, and END! does not', () => {
  const text = 'import "res://inn.dialogue" as inn\n=>< inn/greet\nBack.\n=>< inn/quit\nNever.';
  expect(said(play(text, [], { others: { inn: '~ quit\n=> END!\n~ greet\nHello.' } }))).toEqual(['Hello.', 'Back.']);
});

test('the transcript marks where play comes back into a cue', () => {
  expect(play('~ a\n=>< b\nBack.\n=> END\n~ b').transcript[2]).toMatchObject({ text: 'a', line: 3, isReturn: true });
});

test('an expression jump asks for its target', () => {
  const text = '=> {{place}}\n~ a\nA.\n=> END\n~ b\nB.';
  expect(play(text).prompt.targets).toEqual(['a', 'b', 'END', 'END!']);
  expect(said(play(text, ['b']))).toEqual(['B.']);
});

test('a jump into a file that the project lacks stops with a message', () => {
  expect(play('import "res://far.dialogue" as far\n=> far/away').prompt).toEqual({
    type: 'stuck',
    reason: 'Line 2 jumps to "far/away", which is not in this project.',
  });
});

test('only version 3 follows a jump on a continued line', () => {
  expect([3, 4].map((version) => said(play('One\n\ttwo. => END\nThree.', [], { version })).length)).toEqual([1, 2]);
});

test('a loop stops after 500 steps, and a long scene does not', () => {
  const looping = play('~ a\nRound.\n=> a');
  expect([looping.prompt.type, looping.path.length]).toEqual(['loop', 500]);
  expect(play('Line.\n'.repeat(700)).prompt.type).toBe('ended');
});

test.each([
  ['a mutation', '~ start\nMira: Round.\nset n += 1\n=> start', [null], false],
  ['several mutations', '~ start\nset a = 1\nset b = 2\n=> start', [null, null], true],
  ['a cue that calls itself', '~ start\nset a = 1\n=>< other\n~ other\nHi.\n=>< start', [null, null], false],
])('Continue is not a choice, so a loop with %s is found', (_name, text, answers, isSilent) => {
  expect(play(text, answers).prompt).toEqual({ type: 'loop', isSilent });
});

test('a cue that is called twice is no loop, however long the scene', () => {
  const text = `${'Line.\n'.repeat(600)}=>< pay\n=>< pay\n=> END\n~ pay\nset gold -= 1`;
  expect([[null], [null, null]].map((answers) => play(text, answers).prompt.type)).toEqual(['mutation', 'ended']);
});

test('a choice starts the count of steps anew', () => {
  expect(play('~ a\nset n += 1\n- Again => a', Array(200).fill([null, 3]).flat()).prompt.type).toBe('mutation');
});

test("the transcript has cues, the answers given on responses and in speech, and a response's tags", () => {
  const state = play('~ a\nHi[if met] again[/if].\n- Pay [#coin] [if rich /]\n- Go [if brave /]\n~ b', [
    true,
    true,
    false,
    3,
  ]);
  expect(shown(state)).toEqual([
    '1 cue a',
    '2 condition met true',
    '2 say Hi again.',
    '3 condition rich true',
    '4 condition brave false',
    '3 response Pay',
    '5 cue b',
  ]);
  expect(state.transcript[5].tags).toEqual(['coin']);
});

test.each([
  ['% lines', '%\n\tdo a()\n%\n\tdo a()\n% Other', ['do a() (line 1)', 'do a() (line 3)', 'Other']],
  ['responses', '- Yes [#a]\n- Yes [#b]\n- No', ['Yes (line 1)', 'Yes (line 2)', 'No']],
  ['cases', 'match a\n\twhen 1\n\t\tA.\n\twhen 1\n\t\tB.', ['when 1 (line 2)', 'when 1 (line 4)', 'None of these']],
])('%s that read alike are told apart by their lines', (_name, text, labels) => {
  expect(play(text).prompt.options.map(({ label }) => label)).toEqual(labels);
});

test('play stops at a jump into a file that cannot be played, and names a faulty import beforehand', () => {
  const text = 'import "res://inn.dialogue" as inn\nBefore.\n=> inn/greet';
  const options = {
    isLinted: true,
    others: { inn: 'import "res://far.dialogue" as far\n~ greet\n=> far/away', far: '~ away\nelse\n\tNo.' },
  };
  const state = play(text, [], options);
  expect([said(state), state.prompt.type, state.prompt.script.id]).toEqual([['Before.'], 'blocked', 'far']);
  expect(sessionFor(text, options).stage.firstFaulty).toBe('far');
});

test('an open bracket in prose is explained as prose, and one in code is not', () => {
  const reason = (text) => reasonForBlock(sessionFor(text).stage.project.scripts[0], lint(text));
  expect(reason('Mira: Well (maybe.')).toMatch(/^A bracket in spoken text/);
  expect(reason('do give("a"')).toMatch(/order of play/);
  expect(reason('Mira: Well (maybe.\n=> nowhere')).toMatch(/order of play/);
});

test('a join counts the ways from other files, and none from lines that are never played', () => {
  const text = 'import "res://inn.dialogue" as inn\nif a\n\t=> inn/greet\n=> inn/greet';
  expect(joins(play(text, [true], { others: { inn: '=> END\n~ greet\nHi.' } }))).toEqual([2]);
  expect(joins(play('=> b\nNever.\n~ b\nOnly.'))).toEqual([]);
});

test('a join is a line that more than one way leads to', () => {
  expect(joins(play('if a\n\tA.\nelse\n\tB.\nJoin.\nAfter.', [true]))).toEqual([5]);
  expect(joins(play('if a\n\t=> END\nelse\n\tB.\nOnly.', [false]))).toEqual([]);
  expect(joins(play('- A\n\tOne.\n- B\n\tTwo.', [3]))).toEqual([0]);
});

test('only errors that hide the order of play disable it', () => {
  const blocks = (text) => sessionFor(text, { isLinted: true }).stage.blocked.size > 0;
  expect(['=> no', 'Hi (', 'else\n\tA.', 'If a_b\n\tMira: A.', '~ a\n~ a', '=>END'].map(blocks)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('any text can be played to a prompt, whatever is answered', () => {
  fc.assert(
    fc.property(anyScript, anyVersion, fc.array(fc.nat(5), { maxLength: 8 }), (text, version, choices) => {
      const answers = [];
      for (const choice of choices) {
        const { prompt } = play(text, answers, { version });
        expect(prompt.type).toBeDefined();
        if (['ended', 'loop', 'stuck'].includes(prompt.type)) return;
        const picks =
          prompt.targets ?? prompt.options?.map(({ line }) => line) ?? (prompt.condition ? [true, false] : [null]);
        answers.push(picks[choice % picks.length]);
      }
    }),
    SEEDED,
  );
});
