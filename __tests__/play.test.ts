import * as fc from 'fast-check';
import { answerPlay, problemsBlockingPlay, Program, startPlay } from '@/lib/play';
import { readLines } from '@/lib/script';
import { lint } from './support/lint';
import { anyScript, anyVersion, SEEDED } from './support/scripts';

/** An answer is true or false, a line to pick, a jump's target, or null for Continue. */
function play(text, answers = [], { version = 4, others = {}, remembered = new Map() } = {}) {
  const files = Object.entries({ main: text, ...others }).map(([id, content]) => ({
    id,
    path: `${id}.dialogue`,
    lines: () => readLines(content, version),
  }));
  const program = new Program(files, version);
  return answers.reduce(
    (state, given) => {
      const { prompt } = state;
      const condition = prompt.condition ?? prompt.options?.find(({ gate }) => gate && gate.holds === undefined)?.gate;
      const byType = {
        boolean: { type: 'truth', key: condition?.key, holds: given },
        number: { type: 'pick', line: given },
        string: { type: 'target', target: given },
      };
      return answerPlay(program, state, byType[typeof given] ?? { type: 'continue' }, remembered);
    },
    startPlay(program, 'main', null, remembered),
  );
}

const said = (state) => state.transcript.filter(({ type }) => type === 'say').map(({ text }) => text);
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
  expect([true, false].map((holds) => play(text, [holds]).transcript[0])).toMatchObject([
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
  expect([looping.prompt.type, looping.path.length]).toEqual(['loop', 501]);
  expect(play('Line.\n'.repeat(700)).prompt.type).toBe('ended');
});

test('a remembered answer is not asked again, and holds only in its own file', () => {
  const body = 'if a\n\tYes.\n';
  const others = { inn: `~ greet\n${body}` };
  const text = `import "res://inn.dialogue" as inn\n${body}=> inn/greet`;
  const remembered = new Map([[play(text, [], { others }).prompt.condition.key, true]]);
  const state = play(text, [], { others, remembered });
  expect([said(state), state.prompt.type, state.at.fileId]).toEqual([['Yes.'], 'condition', 'inn']);
});

test('a join is a line that more than one way leads to', () => {
  expect(joins(play('if a\n\tA.\nelse\n\tB.\nJoin.\nAfter.', [true]))).toEqual([5]);
  expect(joins(play('if a\n\t=> END\nelse\n\tB.\nOnly.', [false]))).toEqual([]);
  expect(joins(play('- A\n\tOne.\n- B\n\tTwo.', [3]))).toEqual([0]);
});

test('only errors that hide the order of play disable it', () => {
  const blocks = (text) => problemsBlockingPlay(lint(text)).length > 0;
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
