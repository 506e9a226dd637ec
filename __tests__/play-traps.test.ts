import { NOTES } from '@/lib/play/notes';
import { notes, play, said } from './support/play';

const ASK = '=>< ask\n- Stay\n\tSit.\n=> END\n~ ask\n';

// Each row is what the addon's runtime does: the note, the lines said, and what it then waits for.
test.each([
  ['rolled-again', '% =>< a\n% B.\nOn.\n~ a\nA.', [2], 4, ['B.'], 'random'],
  ['rolled-again', '% A. =>< a\n% B.\n=> END\n~ a\nIn.', [1], 4, ['A.', 'In.'], 'random'],
  ['taken-unpicked', '% [if a /] => a\n% [if b /] B.\n=> END\n~ a\nA.', [false, false], 4, ['A.'], 'ended'],
  ['taken-unpicked', '% [if a]\n\tA.\n% [if b] B.', [false, false], 3, ['A.'], 'ended'],
  ['taken-unpicked', '% [if a /] =>< {{topic}}\nBack.\n~ a\nA.', [false, 'a'], 4, ['A.'], 'ended'],
  ['restarts', '~ first\nWell?\n- Chat => {{topic}}\n- Go', [3], 4, ['Well?', 'Well?'], 'response'],
  ['restarts', '~ first\nHi.\n% A.\n% => {{topic}}', [4], 4, ['Hi.', 'Hi.'], 'random'],
  ['passes', 'if a\n\tWell?\n\t- Chat => {{topic}}\nOn.', [true, 3], 4, ['Well?', 'On.'], 'ended'],
  ['one-way', 'Hi. =>< {{topic}}\nBack.\n~ a\nA.', ['a'], 4, ['Hi.', 'A.'], 'ended'],
  ['menu-repeats', `${ASK}Staying?`, [2], 3, ['Staying?', 'Sit.'], 'response'],
  ['menu-dropped', `${ASK}Staying?\nset met = true`, [null], 4, ['Staying?'], 'ended'],
  ['line-skipped', `${ASK}Hello.\nStaying? => END`, [], 4, ['Hello.'], 'response'],
  ['roll-skipped', 'Well?\n% => a\n% => END\n~ a\n- Yes', [], 4, ['Well?'], 'response'],
  ['jump-skipped', 'if a\n\tGo.\n\t=> {{place}}\n- Stay', [true], 4, ['Go.'], 'response'],
  ['return-lost', 'Well?\n~ hub\n=>< a\nBack.\n~ a\n- Yes', [6], 4, ['Well?'], 'ended'],
  [
    'return-mistaken',
    `=> a\n~ b\n=>< c\nInner.\n~ c\nC.\n=> END\n~ a${'\n'.repeat(22)}=>< b\nOuter.`,
    [],
    4,
    ['C.', 'Outer.'],
    'ended',
  ],
  ['early-else', 'match a\n\telse\n\t\tElse.\n\twhen 1\n\t\tOne.', [0], 4, ['Else.'], 'ended'],
])('Play shows and explains %s', (note, text, answers, version, lines, prompt) => {
  const state = play(text, answers, { version });
  expect([notes(state)[0], said(state), state.prompt.type]).toEqual([NOTES[note], lines, prompt]);
});

test('Play says that the game fails to bring a menu back from another file', () => {
  const state = play('import "res://inn.dialogue" as inn\n=>< inn/ask\n- Stay', [], {
    others: { inn: '~ ask\nStaying?' },
  });
  expect([notes(state), state.prompt.type]).toEqual([[NOTES['wrong-file']], 'response']);
});

test('a menu says when it is parted from the speech before it', () => {
  expect(play('Soup?\nif open\n\t- Yes', [true]).prompt.note).toBe(NOTES['empty-balloon']);
  expect(play('% Soup?\n\n- Yes', [1]).prompt.note).toBe(NOTES['empty-balloon']);
  expect(play('% Soup?\n- Yes', [1]).prompt.note).toBeUndefined();
  expect(play('Soup?\n- Yes\n\t- Hot', [2]).prompt.note).toBeUndefined();
  expect(play('Soup?\nset met = true\n- Yes', [null]).prompt.note).toBe(NOTES['empty-balloon']);
  expect(play('set met = true\nSoup?\n- Yes', [null]).prompt.note).toBeUndefined();
});

test.each([
  ['version 4 returns to a menu once', `${ASK}Staying?`, [2], 4],
  ['a jump on the question itself returns once in version 3', `${ASK}Staying? => END`, [2], 3],
  ['a computed jump works on a menu that stands alone', '- Chat => {{topic}}\n~ a\nA.', [1, 'a'], 4],
  ['random blocks return once', '%\n\t=>< a\n%\n\t=>< a\n=> END\n~ a\nA.', [1], 4],
])('Play has nothing to say where %s', (_name, text, answers, version) => {
  const state = play(text, answers, { version });
  expect([notes(state), state.prompt.type]).toEqual([[], 'ended']);
});
