import { shareFile } from '@/store/export-actions';
import { services } from '@/store/services';
import {
  disk,
  fileAt,
  fillDisk,
  held,
  link,
  questionsIn,
  saveAll,
  sceneOf,
  told,
  type,
  under,
  updateFromFolder,
} from './support/round-trip';
import { fileNamed, importAndOpen, importMore, installServices } from './support/services';
import { zipOf } from './support/zips';

const [MIRA, TOM] = ['Mira', 'Tom'].map(sceneOf);

beforeEach(() => installServices());

describe('two files of one name, imported one after the other,', () => {
  const GAME = { 'project.godot': '', 'act1/intro.dialogue': MIRA, 'act2/intro.dialogue': TOM };

  beforeEach(async () => {
    await importAndOpen({ 'intro.dialogue': MIRA });
    await importMore({ 'intro.dialogue': TOM });
    type('intro_2.dialogue', 'Edited');
    fillDisk(under('game', GAME));
  });

  test('are two files, and each is shared under its real name', async () => {
    await shareFile(fileNamed('intro_2'));
    expect([fileNamed('intro_2').isSecondVersion, services.gateway.shared[0].name]).toEqual([false, 'intro.dialogue']);
  });

  test.each([
    ['a save', saveAll],
    ['an update and a save', async () => (await updateFromFolder(), saveAll())],
  ])('find their own places in %s', async (_, run) => {
    await link('game');
    await run();
    expect(await questionsIn(updateFromFolder)).toEqual([]);
    expect(await held()).toEqual({ 'act1/intro.dialogue': MIRA, 'act2/intro.dialogue': 'Edited' });
    expect(disk()).toEqual(under('game', { ...GAME, 'act2/intro.dialogue': 'Edited' }));
  });

  test('are told apart when both have changed at the desk', async () => {
    fillDisk(under('game', { 'act1/intro.dialogue': `${MIRA}\n# Desk`, 'act2/intro.dialogue': `${TOM}\n# Desk` }));
    type('intro_2.dialogue', TOM);
    const { id } = fileNamed('intro_2');
    await link('game');
    await updateFromFolder();
    expect([fileAt('act2/intro.dialogue').id, Object.keys(await held()).length]).toEqual([id, 2]);
  });

  test('are known when they come again', async () => {
    expect(told(await importMore({ 'intro.dialogue': TOM }))).toEqual(['kept intro_2.dialogue']);
  });
});

describe('five loose files', () => {
  const FILES = Object.fromEntries([...'abcde'].map((name) => [`${name}.dialogue`, sceneOf(name)]));

  beforeEach(async () => {
    await importAndOpen(FILES);
    type('a.dialogue', 'Edited');
  });

  test('that come again add nothing, and only one with a new text is a question', async () => {
    const again = (answers) => importMore({ ...FILES, 'b.dialogue': 'Desk' }, answers);
    await importMore(FILES, { doubts: undefined, conflicts: undefined });
    expect(await questionsIn(again)).toEqual(['loose b.dialogue: b.dialogue']);
    expect(await held()).toEqual({ ...FILES, 'a.dialogue': 'Edited', 'b_2.dialogue': 'Desk' });
  });

  test('are updated from a folder, and only one that was edited here too is a question', async () => {
    fillDisk(under('game/story', Object.fromEntries(Object.keys(FILES).map((name) => [name, `Desk ${name}`]))));
    await link('game');
    expect(await questionsIn(updateFromFolder)).toEqual(['both story/a.dialogue']);
    expect(await held()).toHaveProperty(['story/b.dialogue'], 'Desk b.dialogue');
  });

  test('lose no edit when the writer says that a new text is of an edited one', async () => {
    await importMore({ 'a.dialogue': 'Desk' }, { doubts: async () => [0] });
    expect(await held()).toMatchObject({ 'a.dialogue': 'Desk', 'a_mine.dialogue': 'Edited' });
  });
});

test('a loose file can update either namesake, the more alike being offered first', async () => {
  await importAndOpen({ 'game.zip': await zipOf({ 'a/intro.dialogue': MIRA, 'b/intro.dialogue': TOM }) });
  const doubts = jest.fn(async () => [0]);
  await importMore({ 'intro.dialogue': `${TOM}\n# Later` }, { doubts });
  expect(doubts.mock.calls[0][0][0].candidates.map(({ path }) => path)).toEqual([
    'b/intro.dialogue',
    'a/intro.dialogue',
  ]);
  expect(await held()).toEqual({ 'a/intro.dialogue': MIRA, 'b/intro.dialogue': `${TOM}\n# Later` });
});
