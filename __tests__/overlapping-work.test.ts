import * as fc from 'fast-check';
import { writeOver } from '@/lib/editing/change';
import { UserError } from '@/lib/model/user-error';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveBeforeLeaving, saveNow } from '@/store/autosave-store';
import { recoverDrafts } from '@/store/draft-recovery';
import { Editor } from '@/store/editor-store';
import { writeCharacter } from '@/store/state-actions';
import { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';
import { fillDisk, held, updateFromFolder } from './support/round-trip';
import { fileNamed, installServices, openAsProject } from './support/services';
import { openSqlite } from './support/sqlite';
import { reopen, textIn } from './support/workspace';

const appendingTo = (names, mark) =>
  names.map((name) => ({ fileId: fileNamed(name).id, from: textIn(name), to: `${textIn(name)}\n${mark}` }));

const TAPS = {
  type: ({ editor, typed }, mark) => {
    typed.push(mark);
    editor.act((text) => writeOver({ start: text.length, end: text.length }, `\n${mark}`));
  },
  textStep: ({ editor }, mark) => editor.perform(new Step({ texts: appendingTo(['a', 'b'], mark) })),
  recordStep: ({ editor }, name) =>
    editor.perform(
      new Step({
        texts: appendingTo(['a', 'b'], name),
        write: writeCharacter({ name, colorHex: '#ffffff', note: '' }),
      }),
    ),
  undo: ({ editor, typed }) => {
    typed.length = 0;
    return editor.undo();
  },
  redo: ({ editor }) => editor.redo(),
  update: (world, mark) => {
    world.isUpdating = true;
    fillDisk({ 'game/a.dialogue': `Desk ${mark}` });
    return updateFromFolder().finally(() => (world.isUpdating = false));
  },
};

const MOVES = {
  ...TAPS,
  fillStorage: ({ connection }) => void (connection.failOn = (statement) => /^(?:insert|update)/.test(statement)),
  freeStorage: ({ connection }) => void (connection.failOn = null),
  save: saveNow,
  leave: saveBeforeLeaving,
};

/** Each move starts after so many microtasks, whether or not those before it have ended. */
const moves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.constantFrom(0, 3, 20, 100, 2000)), {
  minLength: 5,
  maxLength: 14,
});

async function play(sequence) {
  const connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  fillDisk({ 'game/a.dialogue': 'A', 'game/b.dialogue': 'B' });
  await openAsProject('folder');
  const editor = new Editor(fileNamed('a'), 'A', () => undefined);
  const disconnect = editor.connect();
  const world = { connection, editor, typed: [] };
  const running = [];
  for (const [index, [name, turns]] of sequence.entries()) {
    // An update's progress dialog covers the screen.
    if (world.isUpdating && name in TAPS) continue;
    running.push(Promise.resolve(MOVES[name](world, `${name}_${index}_`)).catch((error) => error));
    for (let turn = 0; turn < turns; turn++) await undefined;
  }
  const errors = (await Promise.all(running)).filter((outcome) => outcome instanceof Error);
  connection.failOn = null;
  await analysed();
  await saveNow();
  const shown = await held();
  disconnect();

  expect(errors.filter((error) => !(error instanceof UserError) && !/^Failed query/.test(error.message))).toEqual([]);
  expect(editor.state.document.text).toBe(shown['a.dialogue']);
  for (const mark of world.typed) expect(Object.values(shown).join()).toContain(mark);
  await recoverDrafts();
  await reopen();
  expect(await held()).toEqual(shown);
}

const UNDO_BEHIND_A_FAILING_STEP = ['type', 'recordStep', 'fillStorage', 'undo'].map((name) => [name, 0]);

test(
  'typing, steps, undo and updates that overlap on failing storage lose no typing, and store what is shown',
  () => fc.assert(fc.asyncProperty(moves, play), { seed: 11, numRuns: 60, examples: [[UNDO_BEHIND_A_FAILING_STEP]] }),
  60_000,
);
