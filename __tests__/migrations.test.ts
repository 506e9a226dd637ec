import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MIGRATIONS } from '@/lib/storage/migrate';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { recoverDrafts } from '@/store/draft-recovery';
import { shareAllInFolders } from '@/store/export-actions';
import { openProject, useProject } from '@/store/project-store';
import { useSettings } from '@/store/settings-store';
import { analysed } from '@/store/workspace-store';
import { RELEASE_1_1 } from './support/release-1.1-records';
import { RELEASE_1_2 } from './support/release-1.2-records';
import { disk, fillDisk, saveAll, sceneOf, told, under } from './support/round-trip';
import { ALL_RECORDS, file, readAll } from './support/sample-records';
import { installServices, writer } from './support/services';
import { openSqlite } from './support/sqlite';
import { unzip } from './support/zips';

// Each was written by its release, and is never to be written again: every later release must open it whole.
const openRelease = (version) => openSqlite(readFileSync(join(__dirname, `fixtures/release-${version}.db`)));
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const openReleaseOne = () => openRelease('1');
const addToReleaseOne = (connection, name, path, text, importedText = text) =>
  connection.query(
    `INSERT INTO dialogue_files (id, project_id, name, source_path, synced_hash, line_count, error_count,
      warning_count, updated_at, content) VALUES (?, 'p', ?, ?, ?, 1, 0, 0, 0, ?)`,
    [name, name, path, sha256(importedText), text],
  );

// Every fixture's project has the same id.
afterEach(() => useProject.getState().project && openProject('none'));

test('a database from release 1 opens whole', async () => {
  expect(await readAll(await openSqliteRepository(await openReleaseOne()))).toEqual(ALL_RECORDS);
});

test.each([
  ['1.1', { ...RELEASE_1_1, lastImports: [], importedFiles: [] }],
  ['1.2', RELEASE_1_2],
])('a database from release %s opens whole', async (version, records) => {
  const repository = await openSqliteRepository(await openRelease(version));
  const added = await repository.read(async (tables) => ({
    games: [await tables.games.get('p')],
    ignores: await tables.ignores.listInProject('p'),
    lastImports: [await tables.lastImports.get('p')].filter(Boolean),
    importedFiles: await tables.importedFiles.list('p'),
  }));
  expect({ ...(await readAll(repository)), ...added }).toEqual(records);
});

test.each(['1.1', '1.2'])("release %s's learnt game and ignored warning still hold in lint", async (version) => {
  await installServices(await openSqliteRepository(await openRelease(version)));
  await openProject('p');
  const { reports } = await analysed();
  expect(reports.get('spare').problems.map(({ line, check }) => [line, check])).toEqual([[3, 'misspelt-tag']]);
  expect(reports.get('f').problems.some(({ check }) => check === 'started-cue')).toBe(version === '1.2');
});

test("release 1's settings and draft open with its database, and the draft is saved to the linked folder", async () => {
  const connection = await openReleaseOne();
  await connection.query('UPDATE dialogue_files SET synced_hash = ?', [sha256(file.content)]);
  await installServices(await openSqliteRepository(connection));
  const settings = { warningsOn: true, theme: 'light', tabWidth: 4, defaultLanguage: 'csharp', colouringOn: false };
  await AsyncStorage.multiSet([
    ['settings', JSON.stringify({ state: settings, version: 1 })],
    ['draft:f', JSON.stringify({ projectId: 'p', text: 'Drafted', at: file.updatedAt + 1 })],
  ]);
  await useSettings.persist.rehydrate();
  expect([useSettings.getState(), await recoverDrafts()]).toEqual([settings, []]);
  await openProject('p');
  fillDisk(under('content://game', { [file.sourcePath]: file.content }));
  await saveAll();
  expect(disk()).toEqual(under('content://game', { [file.sourcePath]: 'Drafted' }));
});

test("a project that release 1 doubled is saved to the game's own files, and its copies are left out", async () => {
  const connection = await openReleaseOne();
  await connection.exec('DELETE FROM dialogue_files');
  await addToReleaseOne(connection, 'Inn', 'game-main/story/Inn.dialogue', 'Edited', 'Old');
  await addToReleaseOne(connection, 'inn_2', null, 'Old');
  await installServices(await openSqliteRepository(connection));
  await openProject('p');
  const game = { 'project.godot': '', 'story/Inn.dialogue': 'Old' };
  fillDisk(under('content://game', game));
  expect(told(await saveAll())).toEqual([
    'skipped inn_2.dialogue: No folder was chosen for it.',
    'written story/Inn.dialogue',
  ]);
  expect(disk()).toEqual(under('content://game', { ...game, 'story/Inn.dialogue': 'Edited' }));
});

test("of release 1's files named like copies, only those that are like their originals are left out", async () => {
  const connection = await openReleaseOne();
  await connection.exec('DELETE FROM dialogue_files');
  await addToReleaseOne(connection, 'act', 'game-main/story/act.dialogue', sceneOf('Mira'));
  await addToReleaseOne(connection, 'act_2', null, '~ start\nTom: Quite another story begins here.\n=> END');
  await addToReleaseOne(connection, 'act_3', null, `# Later\n${sceneOf('Mira')}`);
  const gateway = await installServices(await openSqliteRepository(connection));
  await openProject('p');
  expect(await shareAllInFolders(writer({ zipStart: async (top) => top }))).toEqual(['act_3.dialogue']);
  expect(Object.keys(await unzip(gateway.shared[0].bytes))).toEqual(['story/act.dialogue', 'story/act_2.dialogue']);
});

test('a migration that fails half-way changes nothing', async () => {
  const connection = await openReleaseOne();
  const broken = [...MIGRATIONS, 'DELETE FROM dialogue_files;', 'NOT SQL'];
  await expect(openSqliteRepository(connection, broken)).rejects.toThrow('Nothing was changed');
  expect(await readAll(await openSqliteRepository(connection))).toEqual(ALL_RECORDS);
});

test('a migration that rebuilds a table keeps the records that belong to it', async () => {
  const rebuild = 'CREATE TABLE p2 AS SELECT * FROM projects; DROP TABLE projects; ALTER TABLE p2 RENAME TO projects;';
  expect(await readAll(await openSqliteRepository(await openReleaseOne(), [...MIGRATIONS, rebuild]))).toEqual(
    ALL_RECORDS,
  );
});

test('a database from a newer release is left alone', async () => {
  const connection = await openReleaseOne();
  await connection.exec('PRAGMA user_version = 999');
  await expect(openSqliteRepository(connection)).rejects.toThrow('newer version');
});
