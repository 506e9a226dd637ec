import { Cancelled } from '@/lib/files/job';
import { shareAll } from '@/store/export-actions';
import { createFile } from '@/store/file-actions';
import { currentProject } from '@/store/project-store';
import { services } from '@/store/services';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import { disk, fileAt, fillDisk, held, link, saveAll, told, type, under, updateFromFolder } from './support/round-trip';
import { importAndOpen, importMore, installServices, writer } from './support/services';
import { unzip, zipOf } from './support/zips';

const withGames = hasConformance ? test : test.skip;
const scriptsOf = (who) => ({ 'intro.dialogue': `${who} 1`, 'wave.dialogue': `${who} 2`, 'test.dialogue': 'Alike' });
const DIALOGUE = { ...under('talk/anne', scriptsOf('Anne')), ...under('talk/bernard', scriptsOf('Bernard')) };
const GAME = { 'project.godot': '', ...DIALOGUE };
const importZip = async (files, name = 'game') => importAndOpen({ [`${name}.zip`]: await zipOf(files) });

beforeEach(() => installServices());

describe.each([
  ['the game', GAME, 'talk/bernard/'],
  ['the game in a wrapper', under('game-main', GAME), 'talk/bernard/'],
  ['its dialogue in a wrapper', under('export', DIALOGUE), 'export/talk/bernard/'],
  ["a character's folder", under('bernard', scriptsOf('Bernard')), 'bernard/'],
  ["a character's files", scriptsOf('Bernard'), ''],
])('from a zip of %s', (_, zipped, prefix) => {
  test.each(['sync', 'sync/game', 'sync/game/talk', 'sync/game/talk/bernard'])(
    'a file goes back to its place when %s is linked',
    async (folder) => {
      await importZip(zipped);
      fillDisk(under('sync/game', GAME));
      type(`${prefix}intro.dialogue`, 'Edited');
      await link(folder);
      await saveAll();
      expect(disk()).toEqual(under('sync/game', { ...GAME, 'talk/bernard/intro.dialogue': 'Edited' }));
    },
  );
});

test('files outside the linked folder are left out and named', async () => {
  await importZip(GAME);
  fillDisk(under('game', GAME));
  await link('game/talk/bernard');
  const outside = ['intro', 'test', 'wave'].map((name) => `outside talk/anne/${name}.dialogue`);
  expect(told(await saveAll()).slice(0, 3)).toEqual(outside);
  expect(told(await updateFromFolder()).slice(0, 3)).toEqual(outside);
});

test("a project of one folder grows to the whole game, and its paths then start at the game's root", async () => {
  await importZip(scriptsOf('Bernard'));
  fillDisk(under('game', GAME));
  await link('game/talk/bernard');
  await importMore({ 'all.zip': await zipOf(under('game-main', GAME)) });
  expect(await held()).toEqual(DIALOGUE);
  expect(currentProject().folderAlignment).toEqual({ inProject: 'talk/bernard', inSource: '' });
});

describe("another character's folder, with the same file names,", () => {
  beforeEach(() => importZip(under('anne', scriptsOf('Anne'))));

  test('is a question when it is linked, and can be told apart', async () => {
    fillDisk(under('game', GAME));
    const alignment = jest.fn(async () => 'none');
    await link('game/talk/bernard', { alignment });
    expect(alignment.mock.calls[0][0].choices).toMatchObject([{ inProject: 'anne', matched: 3, same: 1 }]);
    await saveAll({ writes: async (writes) => writes });
    expect(disk()).toEqual(under('game', GAME));
  });

  test('is a question when it comes as a zip, and is then added beside ours', async () => {
    const zip = await zipOf(under('bernard', scriptsOf('Bernard')));
    await importMore({ 'more.zip': zip }, { alignment: async () => 'none' });
    expect(await held()).toEqual({ ...under('anne', scriptsOf('Anne')), ...under('bernard', scriptsOf('Bernard')) });
  });
});

describe('a flat zip', () => {
  const SHOP = { 'shop/till.dialogue': 'Till' };
  const flatZip = async () => (await shareAll(writer()), services.gateway.shared.at(-1).bytes);

  test("of the app's own comes back without doubling a file, and the game's older text does not then win", async () => {
    await importZip(GAME);
    await createFile('inn', 'Inn');
    type('talk/bernard/intro.dialogue', 'Edited');
    const before = await held();
    const { lines } = await importMore({ 'own.zip': await flatZip() });
    expect(lines.map(({ outcome }) => outcome)).toEqual(Array(7).fill('unchanged'));
    await importMore({ 'game.zip': await zipOf(GAME) });
    expect([await held(), fileAt('inn.dialogue').sourcePath]).toEqual([before, null]);
  });

  test('that was edited at the desk updates each file by the name that it has here', async () => {
    await importZip(GAME);
    const flat = await unzip(await flatZip());
    await importMore({ 'back.zip': await zipOf({ ...flat, 'wave_2.dialogue': 'Desk' }) });
    expect(await held()).toEqual({ ...DIALOGUE, 'talk/bernard/wave.dialogue': 'Desk' });
  });

  test('with a name that two folders have is a question', async () => {
    await importZip({ ...GAME, ...SHOP });
    const zip = await zipOf({ 'intro.dialogue': 'Whose?', 'till.dialogue': 'Desk' });
    await expect(importMore({ 'some.zip': zip }, { alignment: async () => undefined })).rejects.toThrow(Cancelled);
  });

  test.each([
    ['into a game', async (files) => (await importZip(GAME), importMore({ 'new.zip': await zipOf(files) }))],
    ['as a project', importZip],
  ])("of new files, imported %s, does not put them in the game's root", async (_, bringIn) => {
    await bringIn({ 'inn.dialogue': 'Inn' });
    fillDisk(under('game', GAME));
    await saveAll();
    expect(disk()).toEqual(under('game', { ...GAME, 'talk/anne/inn.dialogue': 'Inn' }));
  });

  test('of files from several folders sends each back to its own', async () => {
    await importZip({ 'intro.dialogue': 'Bernard 1', 'till.dialogue': 'Till' });
    type('intro.dialogue', 'Edited');
    type('till.dialogue', 'Edited too');
    fillDisk(under('game', { ...GAME, ...SHOP }));
    expect(told(await saveAll())).toEqual(['written shop/till.dialogue', 'written talk/bernard/intro.dialogue']);
  });
});

test('a folder that holds the game twice is a question, asked once', async () => {
  await importZip(GAME);
  fillDisk({ ...under('sync/backup', GAME), ...under('sync/game', GAME) });
  type('talk/anne/intro.dialogue', 'Edited');
  await link('sync', { whichGame: async () => 'game' });
  await saveAll();
  await updateFromFolder();
  const edited = { 'talk/anne/intro.dialogue': 'Edited' };
  expect(disk()).toEqual({ ...under('sync/backup', GAME), ...under('sync/game', { ...GAME, ...edited }) });
  expect(await held()).toEqual({ ...DIALOGUE, ...edited });
});

test('an empty folder is asked about, and is then filled', async () => {
  await importZip(GAME);
  await link('out', { alignment: async ({ choices }) => choices[0] });
  await saveAll();
  expect(disk()).toEqual(under('out', DIALOGUE));
});

test('many folders with one file name each are told apart', async () => {
  const game = Object.fromEntries(Array.from({ length: 200 }, (_, n) => [`npc/${n}/main.dialogue`, `Text ${n}`]));
  await importZip(game);
  fillDisk(under('game', { ...game, 'npc/77/main.dialogue': 'Desk' }));
  await link('game/npc/77');
  await updateFromFolder();
  expect(await held()).toEqual({ ...game, 'npc/77/main.dialogue': 'Desk' });
});

withGames('every folder of every real game, once linked, gets its own files and no others', async () => {
  for (const { project } of conformanceRows('real.jsonl')) {
    const game = realGame(project);
    const gateway = await installServices();
    await importZip(under('main', game));
    for (const folder of new Set(Object.keys(game).map((path) => `game/${path}`.replace(/\/[^/]*$/, '')))) {
      gateway.disk.clear();
      fillDisk(under('game', game));
      await link(folder);
      const outcomes = new Set((await saveAll()).lines.map(({ outcome }) => outcome));
      expect([folder, ...outcomes].filter((each) => each !== 'outside')).toEqual([folder, 'same']);
    }
  }
});
