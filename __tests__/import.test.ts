import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { Cancelled } from '@/lib/files/job';
import { MEGABYTE } from '@/lib/files/text';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { duplicateFile } from '@/store/file-actions';
import { currentProject, useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { fillDisk, held, told, under } from './support/round-trip';
import { fileNamed, importAndOpen, importMore, installServices, openAsProject, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { rawZip, zipOf } from './support/zips';

const TEXT = '~ start\n\tZoë: 商店  \n=> END';
const names = () => useProject.getState().files.map(({ name }) => name);
const projects = () => services.repository.read((tables) => tables.projects.list());
const importZip = async (zip) => told(await importAndOpen({ 'game.zip': zip }));
const saying = (...parts) => parts.map((part) => expect.stringContaining(part));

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
  expect(told(await importAndOpen({ 'a.dialogue': bytes }))).toEqual([
    'refused a.dialogue: Cannot read file. It is not plain UTF-8 text. Save it as UTF-8 and import it again.',
  ]);
  expect(await projects()).toEqual([]);
});

test('other kinds of file are refused, and the project is named after the first good one', async () => {
  expect(told(await importAndOpen({ 'notes.txt': 'a', 'Book Study.DIALOGUE': TEXT }))).toEqual([
    'added Book Study.DIALOGUE',
    'refused notes.txt: Only .dialogue files and zips can be imported.',
  ]);
  expect(currentProject().name).toBe('Book Study');
});

test('cancelling the picker stores nothing', async () => {
  await expect(importAndOpen({})).rejects.toThrow(Cancelled);
  expect(await projects()).toEqual([]);
});

test('two projects from one zip have different names, within the limit', async () => {
  const files = { [`${'n'.repeat(70)}.zip`]: await zipOf({ 'a.dialogue': '' }) };
  await importAndOpen(files);
  await importAndOpen(files);
  expect((await projects()).map(({ name }) => name)).toEqual(['n'.repeat(60), `${'n'.repeat(58)}_2`]);
});

test("a duplicate's name stays within 64 characters", async () => {
  const name = 'n'.repeat(64);
  await importAndOpen({ [`${name}.dialogue`]: TEXT });
  await duplicateFile(fileNamed(name));
  await duplicateFile(fileNamed(name));
  expect(names().sort()).toEqual([`${'n'.repeat(62)}_2`, `${'n'.repeat(62)}_3`, name]);
});

describe('a zip', () => {
  test('gives its dialogue files from any folder, and its addon version', async () => {
    const zip = await zipOf({
      'game/a/1.0.Dialogue': TEXT,
      'game\\b\\empty.dialogue': '',
      'game/a/1.0.dialogue.import': 'x',
      '__MACOSX/game/a/._1.0.dialogue': '\0',
      '../bad.dialogue': Buffer.from([0xff]),
      'game/addons/other/plugin.cfg': 'version="4.0"',
      'game/addons/dialogue_manager/plugin.cfg': '[plugin]\r\nversion="2.41.0"',
    });
    expect(await importZip(zip)).toEqual(saying('added', 'added', 'refused bad.dialogue'));
    expect(await held()).toEqual({ 'game/a/1.0.Dialogue': TEXT, 'game/b/empty.dialogue': '' });
    expect(currentProject().addonVersion).toBe(3);
  });

  test('refuses an entry whose bytes were changed, and not the others', async () => {
    const zip = await zipOf({ 'a.dialogue': 'Mira: Hello.', 'b.dialogue': 'Tom: Bye.' }, 'STORE');
    zip.write('J', zip.indexOf('Hello'));
    expect(await importZip(zip)).toEqual(saying('added b', 'damaged'));
  });

  test('refuses an entry that understates its size', async () => {
    const zip = await zipOf({ 'a.dialogue': 'a'.repeat(3 * MEGABYTE) });
    zip.writeUInt32LE(10, zip.indexOf('PK\x01\x02') + 24);
    expect(await importZip(zip)).toEqual(saying('damaged'));
  });

  test('that is damaged or past a limit is refused whole, naming the limit', async () => {
    const numbered = (count, text) =>
      zipOf(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.dialogue`, text])), 'STORE');
    const report = await importAndOpen({
      'big.dialogue': Buffer.alloc(2 * MEGABYTE + 1, 'a'),
      'cut.zip': (await zipOf({ 'a.dialogue': TEXT })).subarray(0, 60),
      'empty.zip': '',
      'many.zip': await numbered(2001, ''),
      'much.zip': await numbered(26, Buffer.alloc(2 * MEGABYTE, 'a')),
    });
    expect(told(report)).toEqual(saying('2 MB', 'damaged', 'damaged', '2,000', '50 MB'));
    expect(await projects()).toEqual([]);
  });

  test('past its size limit is not even read', async () => {
    const bytes = jest.fn();
    services.gateway.pickImport = async () => [{ name: 'a.zip', size: 101 * MEGABYTE, bytes }];
    expect(told(await openAsProject('files'))).toEqual(saying('100 MB for a zip. Import the game folder'));
    expect(bytes).not.toHaveBeenCalled();
  });

  test('loses no script whose name is in a Windows code page, and updates each by that name', async () => {
    // café, cafè; да, ая; ア, ヂ (whose second bytes are "A" and "a"); 表 (whose second byte is a backslash).
    const stems = ['636166e9', '636166e8', 'e4e0', 'e0ff', '8341', '8361', '955c'];
    const zipWith = (mark) =>
      rawZip(stems.map((stem) => ({ name: Buffer.from(`${stem}2e6469616c6f677565`, 'hex'), data: stem + mark })));
    const lines = await importZip(zipWith(''));
    expect(lines.filter((line) => line.startsWith('misnamed'))).toHaveLength(stems.length);
    expect(names().sort()).toEqual(['%83%41', '%83%61', '%95%5C', '%E0%FF', '%E4%E0', 'caf%E8', 'caf%E9']);
    await importMore({ 'later.zip': zipWith('!') });
    expect(Object.values(await held()).sort()).toEqual(stems.map((stem) => `${stem}!`).sort());
  });

  test('takes a UTF-8 name with or without its flag, or from the field that some tools add', async () => {
    const name = Buffer.from('caf\xe9.dialogue', 'latin1');
    const unicode = Buffer.from('café.dialogue');
    const extra = Buffer.from([0x75, 0x70, unicode.length + 5, 0, 1, 0, 0, 0, 0, ...unicode]);
    extra.writeInt32LE(CRC32.buf(name), 5);
    const zip = rawZip([
      { name, extra, data: '' },
      { name: '商店.dialogue', data: '' },
      { name: 'да.dialogue', flags: 0x800, data: '' },
    ]);
    expect(await importZip(zip)).toEqual(['added café.dialogue', 'added да.dialogue', 'added 商店.dialogue']);
  });

  test('keeps both of two entries of one path, or of paths that differ only in case or form', async () => {
    const paths = ['a', 'a', 'A', 'é', 'é'.normalize('NFD'), '__proto__'];
    const zip = rawZip(paths.map((path, index) => ({ name: `${path}.dialogue`, data: String(index) })));
    await importZip(zip);
    expect(told(await importMore({ 'again.zip': zip }))).toEqual(paths.map(() => expect.stringMatching(/^unchanged/)));
    expect(Object.values(await held()).sort()).toEqual(['0', '1', '2', '3', '4', '5']);
  });

  test('skips a symbolic link, and says so', async () => {
    const zip = new JSZip().file('a.dialogue', TEXT).file('b.dialogue', 'a.dialogue', { unixPermissions: 0o120777 });
    const bytes = await zip.generateAsync({ type: 'nodebuffer', platform: 'UNIX' });
    expect([await importZip(bytes), names()]).toEqual([['added a.dialogue', 'link b.dialogue'], ['a']]);
  });

  test.each([false, true])('is not refused for an entry that cannot be unpacked (zip64: %s)', async (isZip64) => {
    const entries = [
      { name: 'art.png', method: 14, data: 'LZMA' },
      { name: 'keys.txt', flags: 1, data: 'secret' },
      { name: 'a.dialogue', data: TEXT },
      { name: 'b.dialogue', method: 14, data: 'LZMA' },
      { name: 'c.dialogue', flags: 1, data: 'secret' },
    ];
    expect(await importZip(rawZip(entries, { isZip64 }))).toEqual(saying('added a', 'with Deflate', 'password'));
    expect(await storedText('a')).toBe(TEXT);
  });
});

describe('a game folder', () => {
  const GAME = {
    'project.godot': '',
    'story/a.dialogue': TEXT,
    '.godot/imported/a.dialogue': '',
    '.git/a.dialogue': '',
    'addons/dialogue_manager/example_balloon/example.dialogue': '',
    'addons/dialogue_manager/plugin.cfg': 'version="3.10.5"',
  };

  test.each(['game', 'game/repository/client'])('at %s gives its own dialogue, and is linked', async (root) => {
    fillDisk(under(root, GAME));
    await openAsProject('folder');
    expect(await held()).toEqual({ 'story/a.dialogue': TEXT });
    expect(currentProject()).toMatchObject({ name: 'game', addonVersion: 3, folderUri: 'game' });
  });

  test('with nothing in it says so', async () => {
    fillDisk({ 'game/art.png': '' });
    await expect(openAsProject('folder')).rejects.toThrow('game holds no .dialogue files and no game.');
  });

  test('can be cancelled at any step, and then stores nothing', async () => {
    fillDisk(under('game', GAME));
    const steps = [];
    await openAsProject('folder', { tell: (doing) => steps.push(doing) });
    expect(steps).toContain('Reading dialogue file 1 of 1');
    for (let allowed = 0; allowed < steps.length; allowed++) {
      let count = 0;
      const tell = () => {
        if (count++ >= allowed) throw new Cancelled();
      };
      await expect(openAsProject('folder', { tell })).rejects.toThrow(Cancelled);
    }
    expect(await projects()).toHaveLength(1);
  });
});

test('clashes get _2 and _3, whatever the letter case, and never take a name that another file brings', async () => {
  await importAndOpen({ 'intro.dialogue': 'first' });
  await importMore({
    'a.zip': await zipOf({ 'a/Intro.dialogue': 'second', 'b/intro.dialogue': 'third', 'intro_3.dialogue': 'own' }),
  });
  expect(names()).toEqual(['intro', 'Intro_2', 'intro_3', 'intro_4']);
  expect([await storedText('intro'), await storedText('intro_3')]).toEqual(['first', 'own']);
});

test('two zips picked at once do not update one another', async () => {
  await importAndOpen({ 'a.zip': await zipOf({ 'x.dialogue': 'A' }), 'b.zip': await zipOf({ 'x.dialogue': 'B' }) });
  expect(Object.values(await held()).sort()).toEqual(['A', 'B']);
});

test('when the database fails in the middle of an import, nothing is left of it', async () => {
  const connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  connection.failOn = (_statement, params) => params?.includes('f79');
  const files = Object.fromEntries(Array.from({ length: 80 }, (_, index) => [`f${index}.dialogue`, TEXT]));
  await expect(importAndOpen(files)).rejects.toThrow();
  expect(await projects()).toEqual([]);
  expect(await connection.query('SELECT count(*) FROM dialogue_files', [])).toEqual([[0]]);
});
