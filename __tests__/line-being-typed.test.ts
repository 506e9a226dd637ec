import { Names } from '@/lib/game';
import { callHintAt } from '@/lib/writing/open-call';
import { saveNow } from '@/store/autosave-store';
import { Step } from '@/store/step';
import { parse } from './support/cursor';
import { openWriter } from './support/editor';
import { brief, GLOBALS } from './support/lint';
import { installServices } from './support/services';
import { reportIn } from './support/workspace';

const SCENE = 'using GameState\n~ start\nMira: Hello.\n¦\n=> END\n~ cellar\nMira: Dark.\n=> END';

let writer;
const open = async (marked = SCENE) => (writer = await openWriter(marked, GLOBALS));
const shown = () => brief(writer.editor.state.problems);
const marked = () =>
  writer.editor.state.document.chunks
    .flatMap(({ rows }) => rows)
    .flatMap(({ marks }) => marks.map((mark) => mark.payload));

beforeEach(() => installServices());
afterEach(async () => {
  writer?.close();
  await saveNow();
});

test.each([
  '~ ',
  '~ start',
  'import "res://inn.dialogue" ',
  'import "res://inn.dialogue" a',
  '- ',
  '=>',
  '=> cel',
  'if gold >',
  'if gold > 5',
  'if gold > 5\n',
  'if gold > 5 an',
  'if has_',
  'if GameState.',
  'match gold',
  'set gold',
  'do GameState.gi',
  'do give(',
  'do give("la',
  'do door_opened.em',
  'Mira: You have {{',
  'Mira: You have {{gold}',
  'Mira: [b]Now',
  'Mira: [b]Now[/',
  'Mira: Well (if you',
  'Mira: （ね',
  'Mira: ［a］（ね',
  'Mira: [[Hi|Hel',
  'Mira: [if has_key]Go in',
  'Mira: Well [if',
  '- Oh :( => cel',
  'Mira: [wait=',
  '- Pay [if gold > 5 /',
  'import "res://a.dia',
])('%j is held while it is typed, and shown once the cursor leaves', async (typed) => {
  await open();
  await writer.type(typed);
  const all = reportIn('a').problems;
  expect([shown(), marked()]).toEqual([[], []]);
  expect(writer.editor.state).toMatchObject({ counts: { error: 0, warning: 0 }, isWaiting: all.length > 0 });
  await writer.moveTo(0);
  expect([shown(), brief(marked())]).toEqual([brief(all), brief(all)]);
  expect(writer.editor.state).toMatchObject({ counts: reportIn('a').counts, isWaiting: false });
});

test.each([
  ['=> tavern', '4 unknown_jump error'],
  ['else', '4 orphan_branch error'],
  ['do take_gold()', '4 unknown_member warning'],
  ['Mira: Hi}}', '4 unbalanced_bracket error'],
  ['if gold = 5', '4 invalid_syntax error'],
  ['=>END', '4 misread_syntax warning'],
  ['do give(5)', '4 wrong_type warning'],
  ['\t- Yes', '4 over_indent error'],
])('%j cannot be the start of sound text, and shows at once', async (typed, problem) => {
  await open();
  await writer.type(typed);
  expect(shown()).toEqual([problem]);
});

test('a finished slip shows while the rest of its line is held', async () => {
  await open();
  await writer.type('Mira: {{glod}} and (more');
  expect([shown(), writer.editor.state.isWaiting]).toEqual([['4 unknown_member warning'], true]);
});

test('a value typed between closers is held too', async () => {
  await open(SCENE.replace('¦', 'Mira: {{¦}} coins.'));
  await writer.type('gold +');
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
});

test.each([
  ['a jump to the cue being retyped', '~ start\n=> cellar\n~ cellar¦\nDark.', '⌫⌫⌫'],
  ['the lines under a half-typed keyword', 'if true\n\tA.\n¦\n\t- B\n\t- C', 'el'],
  ['a scene that has no end yet', '~ start\n=>< aside\n=> END\n~ aside\n¦\n~ next\nB.', 'Mira: So'],
  ['the first of two cues, while the second is named', '¦\n~ start\nHi.', '~ start'],
])('what the line does to others is held: %s', async (_, text, typed) => {
  await open(text);
  await writer.type(typed);
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
});

test('a new name for a cue that another file jumps to shows at once, and the start of its old name does not', async () => {
  writer = await openWriter('~ tavern¦', GLOBALS, { 'b.dialogue': 'import "res://a.dialogue" as inn\n=> inn/tavern' });
  await writer.type('⌫⌫⌫');
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
  await writer.type('⌫⌫⌫bar');
  expect(shown()).toEqual(['1 unknown_jump warning']);
});

test('a problem that stood on another line stays in view, and in the counts', async () => {
  await open(`${SCENE}\n~ more\n=> attic`);
  await writer.type('~ at');
  expect(shown()).toContain('10 unknown_jump error');
  await writer.type('⌫⌫⌫⌫if gold >');
  expect([shown(), writer.editor.state.counts.error]).toEqual([['10 unknown_jump error'], 1]);
});

test('Enter leaves the line, but a branch waits while the cursor is on it or in its empty body', async () => {
  await open();
  await writer.type('if has_key\n');
  await writer.moveTo(writer.editor.state.selection.end - 2);
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
  await writer.moveTo(writer.editor.state.selection.end + 2);
  await writer.type('Mira: {{gold\n');
  expect(shown()).toEqual(['5 unbalanced_bracket error']);
});

test('the drawer and Play release it, even before the pause, and the next key holds it again', async () => {
  await open();
  const typing = writer.type('Mira: {{go');
  writer.editor.showAllProblems();
  await typing;
  expect([shown(), writer.editor.state.isWaiting]).toEqual([['4 unbalanced_bracket error'], false]);
  await writer.type('l');
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
});

test('nothing is held on a line that the cursor only visits', async () => {
  await open(SCENE.replace('¦', 'Mira: {{gold¦'));
  expect(shown()).toEqual(['4 unbalanced_bracket error']);
});

test('a lint that overtakes the trials is judged in its turn', async () => {
  await open();
  await writer.type('if gold >');
  await Promise.all([writer.type(' '), new Step({ write: async () => undefined }).apply()]);
  await writer.pause();
  expect([shown(), writer.editor.state.isWaiting]).toEqual([[], true]);
});

describe('inside a call', () => {
  const trade = {
    kind: 'method',
    name: 'trade',
    type: 'void',
    params: [
      { name: 'item', type: 'String' },
      { name: 'count', type: 'int', defaultValue: '1' },
    ],
  };
  const sold = { kind: 'signal', name: 'sold', type: '', params: [{ name: 'price', type: '' }] };
  const names = new Names([{ autoloadName: 'Shop', members: [trade, sold] }]);
  const hint = (line) => {
    const { text, selection } = parse(line);
    return callHintAt(text, selection.end, { names, scope: names.scope(['Shop']), version: 4 })?.join('|');
  };

  test.each([
    ['do trade(¦', 'trade(|item: String|, count?: int)'],
    ['do Shop.trade("a, (b", ¦)', 'trade(item: String, |count?: int|)'],
    ['do trade(unknown([1, 2¦', 'trade(|item: String|, count?: int)'],
    ['do trade("a", 1, ¦', 'trade(item: String, count?: int||)'],
    ["Mira: It's [do trade(¦", 'trade(|item: String|, count?: int)'],
    ['do sold.emit(¦', 'sold(|price|)'],
    ['do trade("a")¦', undefined],
    ['Mira: A fair trade(¦', undefined],
    ['# do trade(¦', undefined],
  ])('%j has the hint %j', (line, expected) => expect(hint(line)).toBe(expected));
});
