import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '@/lib/storage/migrate';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { ALL_RECORDS, readAll } from './support/sample-records';
import { openSqlite } from './support/sqlite';

// Written by release 1.0.0, and never to be written again: every later release must open it whole.
const openReleaseOne = () => openSqlite(readFileSync(join(__dirname, 'fixtures/release-1.db')));

test('a database from release 1 opens whole', async () => {
  expect(await readAll(await openSqliteRepository(await openReleaseOne()))).toEqual(ALL_RECORDS);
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
