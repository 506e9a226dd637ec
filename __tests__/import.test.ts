import { readImport } from '@/lib/files/read-import';
import { MEGABYTE } from '@/lib/files/text';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { importAsProject, importIntoProject } from '@/store/import-actions';
import { currentProject, useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { importAndOpen, installServices, pick, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { zipOf } from './support/zips';

const TEXT = '~ start\n\tZoë: 商店  \n=> END';
const reasons = ({ refused }) => refused.map(({ name, reason }) => `${name}: ${reason}`);
const names = () => useProject.getState().files.map(({ name }) => name);

beforeEach(() => installServices());

test.each([
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['a byte-order mark', `\uFEFF${TEXT}`],
])('%s gives the same text as a clean file', async (_, saved) => {
  await importAndOpen({ 'a.dialogue': saved });
  expect(await storedText('a')).toBe(TEXT);
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 with no mark', Buffer.from('~ start', 'utf16le')],
  ['Latin-1', Buffer.from('Zoë: Hi', 'latin1')],
])('%s is refused by name, with advice', async (_, bytes) => {
  expect(reasons(await pick({ 'a.dialogue': bytes }))).toEqual([
    'a.dialogue: Cannot read file. It is not plain UTF-8 text. Save it as UTF-8 and import it again.',
  ]);
});

test('other kinds of file are refused, and the project is named after the first good one', async () => {
  const batch = await pick({ 'notes.txt': 'a', 'Book Study.DIALOGUE': TEXT });
  expect([reasons(batch), batch.title]).toEqual([
    ['notes.txt: Only .dialogue files and zips can be imported.'],
    'Book Study',
  ]);
});

test('cancelling the picker gives nothing', async () => {
  expect(await pick({})).toBeNull();
});

test('a zip gives its dialogue files from any folder, and its addon version', async () => {
  const zip = await zipOf({
    'game/a/1.0.Dialogue': TEXT,
    'game\\b\\empty.dialogue': '',
    'game/a/1.0.dialogue.import': 'x',
    '__MACOSX/game/a/._1.0.dialogue': '\0',
    '../bad.dialogue': Buffer.from([0xff]),
    'game/addons/other/plugin.cfg': 'version="4.0"',
    'game/addons/dialogue_manager/plugin.cfg': '[plugin]\r\nversion="2.41.0"',
  });
  const batch = await pick({ 'game.zip': zip });
  expect(batch.files).toEqual([
    { name: '1.0', sourcePath: 'game/a/1.0.Dialogue', content: TEXT },
    { name: 'empty', sourcePath: 'game/b/empty.dialogue', content: '' },
  ]);
  expect([batch.addonVersion, batch.refused.map(({ name }) => name)]).toEqual([3, ['bad.dialogue']]);
});

test('a zip entry whose bytes were changed is refused, and the others are not', async () => {
  const zip = await zipOf({ 'a.dialogue': 'Mira: Hello.', 'b.dialogue': 'Tom: Bye.' }, 'STORE');
  zip.write('J', zip.indexOf('Hello'));
  const batch = await pick({ 'game.zip': zip });
  expect([batch.files.map(({ name }) => name), reasons(batch)]).toEqual([['b'], [expect.stringContaining('damaged')]]);
});

test('a zip entry that understates its size is refused', async () => {
  const zip = await zipOf({ 'a.dialogue': 'a'.repeat(3 * MEGABYTE) });
  zip.writeUInt32LE(10, zip.indexOf('PK\x01\x02') + 24);
  expect(reasons(await pick({ 'game.zip': zip }))).toEqual([expect.stringContaining('damaged')]);
});

test('a damaged zip and those past the limits are refused whole, naming the limit', async () => {
  const numbered = (count, text) =>
    zipOf(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.dialogue`, text])), 'STORE');
  const batch = await pick({
    'cut.zip': (await zipOf({ 'a.dialogue': TEXT })).subarray(0, 60),
    'many.zip': await numbered(2001, ''),
    'much.zip': await numbered(26, Buffer.alloc(2 * MEGABYTE, 'a')),
    'big.dialogue': Buffer.alloc(2 * MEGABYTE + 1, 'a'),
  });
  expect(batch.files).toEqual([]);
  expect(reasons(batch)).toEqual(['damaged', '2,000', '50 MB', '2 MB'].map((part) => expect.stringContaining(part)));
});

test('a zip past its size limit is not even read', async () => {
  const bytes = jest.fn();
  expect(reasons(await readImport([{ name: 'a.zip', size: 101 * MEGABYTE, bytes }]))).toEqual([
    expect.stringContaining('100 MB'),
  ]);
  expect(bytes).not.toHaveBeenCalled();
});

test('clashes get _2 and _3, whatever the letter case, and never take a name that another file brings', async () => {
  await importAndOpen({ 'intro.dialogue': 'first' });
  await importIntoProject(
    await pick({
      'a.zip': await zipOf({ 'a/Intro.dialogue': 'second', 'b/intro.dialogue': 'third', 'intro_3.dialogue': 'own' }),
    }),
  );
  expect(names()).toEqual(['intro', 'Intro_2', 'intro_3', 'intro_4']);
  expect([currentProject().name, await storedText('intro'), await storedText('intro_3')]).toEqual([
    'intro',
    'first',
    'own',
  ]);
});

test('when the database fails in the middle of an import, nothing is left of it', async () => {
  const connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  const batch = await pick(Object.fromEntries(Array.from({ length: 80 }, (_, index) => [`f${index}.dialogue`, TEXT])));
  connection.failOn = (_statement, params) => params?.includes('f79');
  await expect(importAsProject(batch, 4)).rejects.toThrow();
  expect(await services.repository.read((tables) => tables.projects.list())).toEqual([]);
  expect(await connection.query('SELECT count(*) FROM dialogue_files', [])).toEqual([[0]]);
});
