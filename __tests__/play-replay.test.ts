import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { PlaySession } from '@/store/play-store';
import { analysisOf, answerAll, openCondition, play, said, sessionFor, stateOf } from './support/play';

const QUEST = `~ start
Mira: Helo.
if has_kye
	Mira: The key!
set met = true
- Enter the cav
	Mira: Dark.
	- Yes
		Mira: Brave.
	- No
		Mira: Wise.
- Leave
	Mira: Bye.
Mira: Done.`;

const resumed = (session, text, options) => new PlaySession(analysisOf(text, options), 'main', session.bookmark());

function playedQuest() {
  const session = new PlaySession(analysisOf(QUEST), 'main');
  session.start('start');
  answerAll(session, [true, null, 6, 10]);
  return session;
}

const outcome = (session) => [said(stateOf(session)).at(-2), session.store.getState().isCutShort];

test.each([
  ['a spoken line is mended', 'Helo', 'Hello'],
  ['the condition is mended', 'has_kye', 'has_key'],
  ['the chosen response is mended', 'the cav', 'the cave'],
  ['it is mended, with a line added above', '- Enter the cav', 'Mira: Well?\n- Enter the cave'],
  ['a response is added above it', '- Enter', '- Wait\n\tMira: Hm.\n- Enter'],
  ['the cue is renamed', '~ start', '~ opening'],
  ['a mutation is added', 'Mira: Dark.', 'do dim()\n\tMira: Dark.'],
  ['the mutation is deleted', 'set met = true\n', ''],
  ['the condition is deleted', 'if has_kye\n\tMira: The key!\n', ''],
  ['two responses change places', /(\t- Yes\n.*\n)(\t- No\n.*\n)/, '$2$1'],
])('every answer is kept when %s', (_, from, to) => {
  expect(outcome(resumed(playedQuest(), QUEST.replace(from, to)))).toEqual(['Wise.', false]);
});

test.each([
  ['the chosen response is deleted', '\t- No\n\t\tMira: Wise.\n', '', 'response', 'Dark.'],
  ['the first of a menu is deleted', /- Enter[^]*(?=- Leave)/, '', 'response', 'The key!'],
  ['it gets a condition', '- No', '- No [if timid /]', 'response', 'Dark.'],
  ['a condition is added', '\tMira: Dark.', '\tif lit\n\t\tMira: Dark.', 'condition', 'The key!'],
  ['a jump leaves early', 'set met = true', '=> END', 'ended', 'The key!'],
])('replay stops, and says so, when %s', (_, from, to, prompt, last) => {
  const session = resumed(playedQuest(), QUEST.replace(from, to));
  const state = stateOf(session);
  expect([state.prompt.type, said(state).at(-1), session.store.getState().isCutShort]).toEqual([prompt, last, true]);
});

test('answers outlast an edit that breaks the file, and one that cuts them short, until the writer moves', () => {
  const broken = resumed(playedQuest(), `${QUEST}\n=> nowhere`, { isLinted: true });
  expect(broken.isDisabled).toBe(true);
  const short = resumed(broken, QUEST.replace('set met = true', '=> END'));
  expect(outcome(resumed(short, QUEST))).toEqual(['Wise.', false]);
  short.back();
  expect(stateOf(resumed(short, QUEST)).prompt.type).toBe('condition');
});

test('with its cue gone, Play asks for another', () => {
  const { history, isCutShort } = resumed(playedQuest(), QUEST.replace('~ start\n', '')).store.getState();
  expect([history, isCutShort]).toEqual([[], true]);
});

test('a choice that was remembered late does not change the answers before it', () => {
  const text = 'if a\n\tOne.\nif a\n\tTwo.\nif a\n\tThree.';
  const session = sessionFor(text);
  session.decide(openCondition(stateOf(session)), false, false);
  session.decide(openCondition(stateOf(session)), true, true);
  const again = resumed(session, `Hi.\n${text}`);
  expect([said(stateOf(again)), [...again.store.getState().remembered.keys()]]).toEqual([
    ['Hi.', 'Two.', 'Three.'],
    ['a'],
  ]);
});

test('answers in an imported file, cases, random blocks and computed jumps are replayed', () => {
  const text = 'import "res://inn.dialogue" as inn\n=>< {{where}}\nmatch mood\n\twhen 1\n\t\tGlad.\n\telse\n\t\tFlat.';
  const inn = '~ greet\n%\n\tOne.\n%\n\tTwo.';
  const session = sessionFor(text, { others: { inn } });
  answerAll(session, ['inn/greet', 4, 0]);
  const again = resumed(session, `# Inn\n${text}`, { others: { inn: inn.replace('\n', '\nHi.\n') } });
  expect(said(stateOf(again))).toEqual(['Hi.', 'Two.', 'Flat.']);
});

test('after any moves, a replay under new comments reaches the same place, with the same steps for Back', () => {
  const texts = ['inn', 'market'].map((name) => readFileSync(`__tests__/support/${name}.dialogue`, 'utf8'));
  const summary = (session) =>
    session.store.getState().history.map(({ transcript, prompt }) => ({
      played: transcript.map(({ type, text, holds }) => [type, text, holds]),
      asks: [prompt.type, prompt.options?.map(({ gate }) => gate?.holds)],
    }));
  const move = (session, roll) => {
    const { history, remembered } = session.store.getState();
    const { prompt } = history.at(-1);
    const condition = openCondition({ prompt });
    const options = prompt.options?.filter(({ gate }) => gate?.holds !== false) ?? [];
    if (roll % 7 === 0 && history.length > 1) session.back();
    else if (roll % 7 === 1 && remembered.size > 0) session.forget([...remembered.keys()][0]);
    else if (condition) session.decide(condition, roll % 2 === 0, roll % 3 === 0);
    else if (options.length > 0) session.answer({ type: 'pick', line: options[roll % options.length].line });
    else if (prompt.type === 'mutation') session.answer({ type: 'continue' });
    else session.restart();
  };
  fc.assert(
    fc.property(fc.constantFrom(...texts), fc.array(fc.nat(41), { maxLength: 30, size: 'max' }), (text, rolls) => {
      const session = sessionFor(text);
      for (const roll of rolls) move(session, roll);
      expect(summary(resumed(session, `# Above\n${text}\n# Below`))).toEqual(summary(session));
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('"while true" and "if false" ask nothing', () => {
  const state = play('if false\n\tNever.\nwhile true:\n\tAgain?\n\t- Yes\n\t- No => END', [5]);
  expect([said(state), state.prompt.type]).toEqual([['Again?', 'Again?'], 'response']);
});

test('a computed jump says whether it returns', () => {
  expect(['=>< {{next}}', '=> {{next}}'].map((text) => play(text).prompt.returns)).toEqual([true, false]);
});
