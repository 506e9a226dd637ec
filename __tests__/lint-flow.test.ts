import * as fc from 'fast-check';
import { applyEdits } from '@/lib/text/edits';
import { lint } from './support/lint';
import { openCondition, sessionFor, stateOf } from './support/play';
import { SEEDED } from './support/scripts';

const flowOf = (text, options) => lint(`~ start\n${text}`, options).filter(({ code }) => code === 'broken_flow');

describe('sound flow gets no word', () => {
  test.each([
    ['a spare jump', 'A. => END\n=> END\n=> start'],
    ['a match with no else', 'match a\n\twhen 1\n\t\t=> END\nA.'],
    ['a cue inside a block', 'if a\n\t=> END\n\t~ inner\n\tA.'],
    ['a call that may roll dice', 'if flip()\n\tA.\nelif flip()\n\tB.'],
    ['a test after a mutation', 'if a\n\tset a = false\n\tif not a\n\t\tA.'],
    ['an else for null', 'if a == true\n\tA.\nelif a == false\n\tB.\nelse\n\tC.'],
    ['a branch that is switched off', 'if false\n\tA.\nelif true\n\tB.\nelse\n\tC.'],
    ['a loop that counts', 'while GameState.gold < 5\n\tset gold += 1'],
    ['a loop that may wait', 'do fade()\n=> start'],
    ['a cue between two answers', '- A => a\n- B => b\n~ a\nA.\n~ middle\nM.\n~ b\nB.'],
    ['an answer that runs back into its menu', '=> hub\n~ a\nA.\n~ hub\n- A => a\n- Again => hub\n=> END'],
    ["a mutation that ends a response's body", '- A\n\tB?\n\tset a = 1\n- C'],
    ['a statement before a jump to a menu', 'A.\nset a = 1\n=> menu\n~ menu\n- B'],
    ['staging between narration and a menu', 'The door opens.\ndo wait(2)\n- Enter'],
    ['tests of different things', 'if Inn.open\n\tA.\nelif Inn.full\n\tB.\nelse\n\tC.'],
    ['two % groups', '% A.\n% B.\n\n% C.\n% D.'],
    ['% jumps of which one is always open', '% [if a /] => END\n% [if not a /] => END!'],
    ['% jumps under a test that opens one', 'if gold > 5\n\t% [if gold > 2 /] => END\n\t% [if a /] => END!'],
    ['a =>< that ends its % group', '% A.\n% =>< a\n=> END\n~ a\nB.'],
  ])('%s', (_name, text) => expect(flowOf(text)).toEqual([]));
});

describe('one fault is one warning, and each fix mends it', () => {
  test.each([
    ['never-played', 5, '- A => END\n- B\n\t=> END\nC.'],
    ['never-played', 7, 'match a\n\twhen 1\n\t\t=> END\n\telse\n\t\tA. => END\nB.'],
    ['never-played', 4, 'A. => END\n| B.\nC.'],
    ['never-played', 4, '- A\n\t=> END\n\tset a = 1\n- B'],
    ['covered-branch', 6, 'if a < 10\n\tA.\nelif a < 20\n\tB.\nelif a < 15\n\tC.'],
    ['covered-branch', 4, 'if a or b\n\tA.\nelse if b:\n\tB.'],
    ['covered-branch', 4, 'if has("a")\n\tA.\nelif has(\'a\')\n\tB.'],
    ['covered-branch', 5, 'if a\n\tA.\nelse\n\tif a\n\t\tB.'],
    ['silent-loop', 4, '=> a\n~ a\n=> start'],
    ['silent-loop', 3, 'do! ring()\n=> start'],
    ['answer-runs-on', 9, '- A\n\t=> a\n- B\n\tB.\n\t=> b\n~ a\nif a\n\tA. => END\n~ b\nB.'],
    ['parted-question', 3, 'Soup? [#warm]\nset a = 1\n~ menu\n- Yes'],
    ['parted-question', 4, '% Soup?\n% Stew?\ndo ring()\nset a = 1\n- Yes'],
    ['parted-question', 3, 'Pick one.\nset a = 1\n- Yes'],
    ['split-roll', 4, '% => END\n\n% A.'],
    ['split-roll', 5, '%\n\tA.\n\n%\n\tB.'],
    ['no-open-roll', 2, '% [if open() /] => END\n% [if a and b /] => END!\nA.'],
    ['random-return', 2, '%2 A. =>< a\n% B.\n=> END\n~ a\nC.'],
    ['computed-jump', 3, 'A?\n- B =>< {{a}} [ID:b]\n- C'],
  ])('%s on line %i of %j', (check, line, text) => {
    const problems = flowOf(text);
    expect(problems).toMatchObject([{ check, line }]);
    for (const { edits } of problems[0].fixes) expect(lint(applyEdits(`~ start\n${text}`, edits))).toEqual([]);
  });
});

const indented = (lines) => lines.map((line) => `\t${line}`);
const anyJump = fc.constantFrom('=> END', '=> END!', '=> a', '=>< a', '=> start');
const { block: anyBlock } = fc.letrec((tie) => {
  const under = (...heads) =>
    fc
      .tuple(...heads.map(() => tie('block')))
      .map((bodies) => heads.flatMap((head, at) => [head, ...indented(bodies[at])]));
  return {
    block: fc.array(tie('statement'), { minLength: 1, maxLength: 3 }).map((statements) => statements.flat()),
    statement: fc.oneof(
      { maxDepth: 2 },
      fc.tuple(fc.constantFrom('', 'Mira: Hi. ', '- Go ', '% '), anyJump).map((parts) => [parts.join('')]),
      fc.constantFrom(['Mira: Hi.'], ['do ring()'], ['- Stay']),
      under('if flip()'),
      under('if flip()', 'else'),
      under('while flip()'),
      under('- One', '- Two'),
      under('%', '%'),
      under('when 1', 'else').map((cases) => ['match a', ...indented(cases)]),
    ),
  };
});

test('Play never reaches a line that lint calls never played', () => {
  fc.assert(
    fc.property(anyBlock, anyBlock, fc.array(fc.nat(5), { minLength: 20 }), (first, second, choices) => {
      const text = [...first, '~ a', ...second].join('\n');
      const dead = flowOf(text).flatMap(({ check, line }) => (check === 'never-played' ? line : []));
      const session = sessionFor(`~ start\n${text}`);
      for (const choice of choices) {
        const { prompt } = stateOf(session);
        const condition = openCondition(stateOf(session));
        if (condition) session.decide(condition, choice % 2 === 0, false);
        else if (prompt.options)
          session.answer({ type: 'pick', line: prompt.options[choice % prompt.options.length].line });
        else if (prompt.type === 'mutation') session.answer({ type: 'continue' });
      }
      expect(stateOf(session).path.filter(({ line }) => dead.includes(line))).toEqual([]);
    }),
    SEEDED,
  );
});

test('a mutation before an indented menu of one is moved only as a guess', () => {
  const isGuess = (menu) => lint(`Well?\n- Stay\n\tMira: Soup?\n\tset gold = 1\n${menu}`)[0].fixes[0].isGuess;
  expect([isGuess('\t- Go'), isGuess('\t- Yes\n\t- No')]).toEqual([true, undefined]);
});
