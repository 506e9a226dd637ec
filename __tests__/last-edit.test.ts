import * as fc from 'fast-check';
import { shiftLines } from '@/lib/editing/indent';
import { applyEdits } from '@/lib/text/edits';
import { takingBack } from '@/lib/writing/last-edit';
import { saveNow } from '@/store/autosave-store';
import { openWriter } from './support/editor';
import { GLOBALS } from './support/lint';
import { installServices } from './support/services';

let writer;
const text = () => writer.editor.state.document.text;
const offered = () => writer.editor.state.fixesOf(writer.editor.state.problems[0]);
const sureness = () => offered().map(({ isGuess }) => !isGuess);

/** "⇥" is the indent key. The cursor then leaves the line. */
async function edit(marked, keys) {
  writer = await openWriter(marked, GLOBALS);
  if (keys === '⇥') writer.editor.act((script, selection) => shiftLines(script, selection, 'in'));
  else await writer.type(keys);
  await writer.moveTo(text().length);
}

async function takeFirstFix() {
  await writer.editor.applyFix(writer.editor.state.problems[0], offered()[0]);
  await writer.pause();
}

beforeEach(() => installServices());
afterEach(async () => {
  writer?.close();
  await saveNow();
});

test.each([
  ['a tab added to a response', 'Mira: Well?\n- Yes¦\n\tMira: Good.\n- No\n\tMira: Oh.\nBye.', '⇥'],
  ['a tab added to a branch', 'if true\n\tA.\nelse¦\n\tB.\nBye.', '⇥'],
  ['a tab lost in a block', 'if true\n\t¦do GameState.rest()\n\tdo GameState.rest()\nBye.', '⌫'],
  ['a closing tag deleted', 'Mira: [if true]Stop[/if]¦ right there.\nBye.', '⌫⌫⌫⌫⌫'],
  ['a bracket deleted', 'Mira: Well (maybe)¦ I will, or not.\nBye.', '⌫'],
  ['a stray bracket', 'Mira: Well, ¦maybe.\nBye.', '('],
  ['a letter lost from a jump', '=> cave¦\n~ cave\nA.\n=> cav2\n~ cav2\nB.', '⌫'],
])('after %s, the one sure fix takes it back', async (_, marked, keys) => {
  await edit(marked, keys);
  expect(sureness()).toEqual(offered().map((__, rank) => rank === 0));
  await takeFirstFix();
  expect(text()).toBe(marked.replace('¦', ''));
});

test.each([
  ['above', '=> inn\n¦~ inn\nOld.', '~ inn\nNew.\n=> END\n', '=> inn\n~ inn_2\nNew.\n=> END\n~ inn\nOld.'],
  ['below', '~ inn\nOld.¦\nBye.', '\n~ inn\nNew.', '~ inn\nOld.\n~ inn_2\nNew.\nBye.'],
])('a duplicate cue typed %s the original is the one to rename', async (_, marked, keys, mended) => {
  await edit(marked, keys);
  expect(sureness()).toEqual([true, false]);
  await takeFirstFix();
  expect(text()).toBe(mended);
});

test.each([
  ['a jump to a cue that is yet to be written', '~ collar\nA.\n¦\n~ last', '=> cellar'],
  ['a branch over lines that are yet to be indented', '¦\nMira: Hi.\nBye.', 'if true'],
  ['a cue whose name is shortened', '=> caves\n~ caves¦\nDark.', '⌫'],
])('%s keeps the first fix that the linter gives', async (_, marked, keys) => {
  await edit(marked, keys);
  expect(offered()[0]).toBe(writer.editor.state.problems[0].fixes[0]);
});

test('taking back a letter is only ever a last guess', async () => {
  await edit('if true\n\tA.\n¦\t- B\n\t\tC.\nelse\n\tD.', 'x');
  const fix = offered().find(({ edits }) => applyEdits(text(), edits) === text().replace('x', ''));
  expect(fix.isGuess || writer.editor.state.problems[0].fixes.includes(fix)).toBe(true);
});

test('an edit is no evidence for a problem that it did not cause, nor once it is undone', async () => {
  await edit('Mira: (One.\n~ b\nMira: (Two)¦ more.\nBye.', '⌫');
  const { problems, fixesOf } = writer.editor.state;
  expect(fixesOf(problems[0])).toBe(problems[0].fixes);
  await writer.editor.undo();
  await writer.editor.redo();
  await writer.pause();
  const [, again] = writer.editor.state.problems;
  expect(writer.editor.state.fixesOf(again)).toBe(again.fixes);
});

test('a run of edits is taken back as one', () => {
  const step = fc.record({ at: fc.nat(), length: fc.nat(3), text: fc.string({ maxLength: 3 }) });
  const property = fc.property(fc.string({ minLength: 8 }), fc.array(step, { minLength: 1 }), (original, steps) => {
    let [script, run] = [original, undefined];
    for (const { at, length, text: typed } of steps) {
      const end = run ? run.start + (at % (run.end - run.start + 1)) : at % script.length;
      const change = { start: Math.max(0, end - length), end, text: typed };
      run = takingBack(script, change, run);
      script = applyEdits(script, [change]);
    }
    expect(applyEdits(script, [run])).toBe(original);
  });
  fc.assert(property, { seed: 1 });
});
