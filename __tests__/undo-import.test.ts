import { Cancelled } from '@/lib/files/job';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveNow } from '@/store/autosave-store';
import { createFile, deleteFile, renameFile } from '@/store/file-actions';
import { ignoreWarning } from '@/store/ignore-actions';
import { addLeftOut, importIntoProject } from '@/store/import-actions';
import { currentProject, openProject } from '@/store/project-store';
import { services } from '@/store/services';
import { analysed } from '@/store/workspace-store';
import {
  atDesk,
  disk,
  fileAt,
  fillDisk,
  held,
  openGame,
  pickFolder,
  saveAll,
  story,
  storedState,
  type,
  under,
  undoImport,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, importMore, installServices, writer } from './support/services';
import { openSqlite } from './support/sqlite';
import { zipOf } from './support/zips';

const WARNED = '~ start\nIf has_key\n=> END';
const GAME = { 'project.godot': '[application]\nconfig/name="Lantern"', 'state.gd': 'var gold' };
let connection;

async function relaunch() {
  const { id } = currentProject();
  await openProject('none');
  connection = await openSqlite(connection.bytes());
  await installServices(await openSqliteRepository(connection), services.gateway);
  await openProject(id);
}

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  await openGame({ a: WARNED, b: 'B', c: 'C' }, GAME);
});

test('an update is undone whole after a relaunch: texts, new files, moves, ignores and the game', async () => {
  await ignoreWarning((await analysed()).reports.get(fileAt('story/a.dialogue').id).problems[0]);
  type('story/b.dialogue', 'Here');
  const before = await storedState();
  services.gateway.disk.delete('game/story/c.dialogue');
  atDesk({ a: 'Desk', b: 'Desk too', fresh: 'F' });
  fillDisk({ 'game/talk/inn.dialogue': 'C', 'game/state.gd': 'var silver' });
  await updateFromFolder();
  await analysed();
  await relaunch();
  expect(await storedState()).toMatchObject({ ignores: [], files: { length: 5 } });
  await undoImport();
  expect(await storedState()).toEqual(before);
  await expect(undoImport()).rejects.toThrow('There is no import or update to undo.');
});

test("another game's folder is undone with its link", async () => {
  const before = await storedState();
  fillDisk(
    under('other', {
      'project.godot': '[application]\nconfig/name="Dragon"',
      'q.gd': 'var q',
      ...story({ a: 'Theirs' }),
    }),
  );
  pickFolder('other');
  await importIntoProject('folder', writer({ otherGame: async () => true, conflicts: async () => ['theirs'] }));
  await undoImport();
  expect(await storedState()).toEqual(before);
});

test('an update that finds nothing new leaves the one before it to be undone', async () => {
  atDesk({ b: 'Desk' });
  await updateFromFolder();
  expect((await updateFromFolder()).isUndoable).toBe(false);
  await undoImport();
  expect(await held()).toHaveProperty(['story/b.dialogue'], 'B');
});

test('only the last import is undone, with the files that its report added again', async () => {
  await importMore({ 'one.dialogue': '1' });
  await deleteFile(fileAt('story/c.dialogue').id);
  atDesk({ b: 'Desk' });
  const report = await updateFromFolder();
  await addLeftOut(report.leftOut, report, writer());
  await undoImport();
  expect(await held()).toEqual({ ...story({ a: WARNED, b: 'B' }), 'one.dialogue': '1' });
});

test('what has been typed since is kept, and the question says so first', async () => {
  atDesk({ b: 'Desk', edited: 'E', untouched: 'U' });
  await updateFromFolder();
  type('story/b.dialogue', 'Desk, and mine');
  type('story/edited.dialogue', 'E, and mine');
  const [before, undo] = [await held(), jest.fn(async () => undefined)];
  await expect(undoImport({ undo })).rejects.toThrow(Cancelled);
  expect([await held(), undo.mock.calls[0][0].lines.map(({ outcome }) => outcome)]).toEqual([
    before,
    ['kept', 'removed', 'keptBoth'],
  ]);
  await undoImport();
  expect(await held()).toEqual({
    ...story({ a: WARNED, b: 'B', c: 'C', edited: 'E, and mine' }),
    'b_later.dialogue': 'Desk, and mine',
  });
});

test('a replaced text comes back though its file has been deleted, unless another file has it', async () => {
  type('story/b.dialogue', 'Mine');
  atDesk({ b: 'Desk', c: 'Desk too' });
  await updateFromFolder();
  for (const name of 'bc') await deleteFile(fileAt(`story/${name}.dialogue`).id);
  await renameFile(fileAt('b_mine.dialogue'), 'b');
  await undoImport();
  expect(await held()).toEqual({ ...story({ a: WARNED, b: 'Mine' }), 'c_old.dialogue': 'C' });
});

test("after an undo, a save does not take the desk's work for the earlier text", async () => {
  atDesk({ b: 'Desk' });
  await updateFromFolder();
  await undoImport();
  await saveAll();
  expect(disk()['game/story/b.dialogue']).toBe('Desk');
});

test("a file placed since is asked for its folder again, when the project's paths go back to another start", async () => {
  await importAndOpen({ 'part.zip': await zipOf({ 'b.dialogue': 'B', 'c.dialogue': 'C' }) });
  await importIntoProject('folder', writer());
  await createFile('inn', 'I');
  await saveAll();
  await undoImport();
  expect(await held()).toEqual({ 'b.dialogue': 'B', 'c.dialogue': 'C', 'inn.dialogue': 'I' });
  expect(fileAt('inn.dialogue').sourcePath).toBeNull();
});

test('an update or an undo that cannot be stored changes nothing', async () => {
  await importMore({ 'one.dialogue': '1' });
  atDesk({ b: 'Desk' });
  const before = await storedState();
  connection.failOn = (statement) => /^(?:insert into "imported_files"|delete from "last_imports")/.test(statement);
  await expect(updateFromFolder()).rejects.toThrow();
  await expect(undoImport()).rejects.toThrow();
  connection.failOn = null;
  await saveNow();
  expect(await storedState()).toEqual(before);
});
