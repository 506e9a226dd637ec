import { MAX_FILE_BYTES } from '@/lib/files/text';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveNow } from '@/store/autosave-store';
import { noteCursor, noteFileOpened } from '@/store/bookkeeping';
import { currentProject, useProject } from '@/store/project-store';
import { casting, deleteCharacter, writeCharacter } from '@/store/state-actions';
import { Step } from '@/store/step';
import { StepHistory } from '@/store/step-history';
import { analysed } from '@/store/workspace-store';
import { fileNamed, importAndOpen, installServices } from './support/services';
import { openSqlite } from './support/sqlite';
import { retype, textIn } from './support/workspace';

let connection;
const change = (name, to) => ({ fileId: fileNamed(name).id, from: textIn(name), to });
const character = (name) => writeCharacter({ name, colorHex: '#ffffff', note: '' });

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  await importAndOpen({ 'a.dialogue': 'Mira: A', 'b.dialogue': 'Mira: B' });
});

afterEach(async () => {
  connection.failOn = null;
  await saveNow();
});

test('a stored step has the project linted again, and a note does not', async () => {
  const first = await analysed();
  noteCursor(fileNamed('a').id, 3);
  noteFileOpened(fileNamed('a').id);
  expect(await analysed()).toBe(first);
  await casting(['Mira']).apply();
  expect(await analysed()).not.toBe(first);
});

test('only an edit moves the last-edited time', async () => {
  await new Step({ write: (tables, { id }) => tables.projects.update(id, { updatedAt: 1 }), isEdit: false }).apply();
  expect(currentProject().updatedAt).toBe(1);
  await casting(['Mira']).apply();
  expect(currentProject().updatedAt).toBeGreaterThan(1);
});

test('the stored game is read again only after a step that writes it', async () => {
  const write = (tables, { id }) => tables.games.delete(id);
  const game = { id: currentProject().id, readAt: 1, learnt: 'null' };
  await new Step({ write: ({ games }) => games.save(game) }).apply();
  expect(useProject.getState().game).toEqual(game);
  connection.failOn = (statement) => statement.includes('"learnt"');
  await casting(['Mira']).apply();
  expect(useProject.getState().game).toEqual(game);
  connection.failOn = null;
  await new Step({ write }).apply();
  expect(useProject.getState().game).toBeNull();
});

describe('the limit of 2 MB', () => {
  const comment = (bytes) => `#${'é'.repeat(bytes / 2 - 1)}.`;

  test('refuses the whole of a step that takes a file past it, and names the file', async () => {
    const texts = [change('a', 'Mara: A'), change('b', comment(MAX_FILE_BYTES + 2))];
    await expect(new Step({ texts, write: character('Mara') }).apply()).rejects.toThrow(
      'That would take b.dialogue past the limit of 2 MB, so nothing was changed.',
    );
    expect([textIn('a'), textIn('b'), useProject.getState().characters]).toEqual(['Mira: A', 'Mira: B', []]);
  });

  test('lets a file reach it, and one that is past it shrink', async () => {
    await new Step({ texts: [change('a', comment(MAX_FILE_BYTES))] }).apply();
    await retype('b', comment(MAX_FILE_BYTES + 4));
    await new Step({ texts: [change('b', comment(MAX_FILE_BYTES + 2))] }).apply();
    expect(['a', 'b'].map((name) => Buffer.byteLength(textIn(name)) - MAX_FILE_BYTES)).toEqual([0, 2]);
  });
});

describe("a screen's history lets go of", () => {
  let history;
  const offered = async () => {
    await history.dropOvertaken();
    const { past, future, news } = history.store.getState();
    return [past.length, future.length, news];
  };
  const idOf = (name) => useProject.getState().characters.find((each) => each.name === name).id;

  beforeEach(async () => {
    history = new StepHistory();
    await history.perform(casting(['Mira']), 'Add Mira');
    await history.perform(new Step({ texts: [change('a', 'Tom: A')], write: character('Tom') }), 'Add Tom');
  });

  test('nothing that still works', async () => {
    await history.perform(new Step({ write: character('Ann') }));
    await retype('b', 'Typed');
    await retype('a', 'Typed', 'Tom: A');
    expect(await offered()).toEqual([2, 0, 'Done: Add Tom']);
  });

  test('a step whose file has been edited, and offers the one before it', async () => {
    await retype('a', 'Typed');
    expect(await offered()).toEqual([1, 0, 'Done: Add Mira']);
    await history.undo();
    expect(useProject.getState().characters.map(({ name }) => name)).toEqual(['Tom']);
  });

  test('steps whose records have gone, and then has nothing to show', async () => {
    await deleteCharacter(idOf('Mira'));
    await deleteCharacter(idOf('Tom'));
    expect(await offered()).toEqual([0, 0, null]);
  });

  test('a Redo whose name has been taken', async () => {
    await history.undo();
    expect(await offered()).toEqual([1, 1, 'Undone: Add Tom']);
    await history.perform(new Step({ write: character('Tom') }));
    expect(await offered()).toEqual([1, 0, 'Done: Add Mira']);
  });
});
