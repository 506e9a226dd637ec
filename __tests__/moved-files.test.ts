import { deleteFile, renameFile } from '@/store/file-actions';
import { ignoreWarning } from '@/store/ignore-actions';
import { services } from '@/store/services';
import { analysed } from '@/store/workspace-store';
import {
  disk,
  fileAt,
  fillDisk,
  held,
  openGame,
  pickFolder,
  questionsIn,
  saveAll,
  sceneOf,
  story,
  told,
  type,
  under,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, importMore, installServices, openAsProject } from './support/services';
import { zipOf } from './support/zips';

const [MIRA, TOM] = ['Mira', 'Tom'].map(sceneOf);
const importFile = (uid) => `[remap]\n\nimporter="dialogue_manager"\nuid="uid://${uid}"\n`;

/** As Godot does it, with the `.import` file. */
function move(from, to, text) {
  const files = services.gateway.disk;
  for (const extension of ['.dialogue', '.dialogue.import']) {
    const bytes = files.get(`game/${from}${extension}`);
    files.delete(`game/${from}${extension}`);
    if (bytes) files.set(`game/${to}${extension}`, bytes);
  }
  if (text !== undefined) fillDisk({ [`game/${to}.dialogue`]: text });
}

beforeEach(() => installServices());

test('five files that are moved stay five, and an edit made here is saved at the new place', async () => {
  const names = ['a', 'b', 'c', 'd', 'e'];
  await openGame(Object.fromEntries(names.map((name) => [name, `${sceneOf(name)}\n~ more\nIf has_key\n=> END`])));
  const { id } = fileAt('story/a.dialogue');
  const problems = async () => (await analysed()).reports.get(id).problems;
  await ignoreWarning((await problems())[0]);
  const edited = `# Edited\n${(await held())['story/a.dialogue']}`;
  type('story/a.dialogue', edited);
  for (const name of names) move(`story/${name}`, `talk/${name}`);
  expect(told(await updateFromFolder({ doubts: undefined }))).toEqual([
    'kept talk/a.dialogue',
    ...names.map((name) => `moved talk/${name}.dialogue: story/${name}.dialogue`),
  ]);
  await saveAll();
  expect([fileAt('talk/a.dialogue').id, await problems(), disk()['game/talk/a.dialogue']]).toEqual([id, [], edited]);
  expect(Object.keys(disk())).toHaveLength(6);
});

test.each([
  ['its text', {}, 'talk/inn', MIRA],
  ['its name', {}, 'talk/a', 'Rewritten'],
  ['its uid', { 'story/a.dialogue.import': importFile('a1') }, 'talk/inn', 'Rewritten'],
])('a file is followed by %s, with no question', async (_, others, to, text) => {
  await openGame({ a: MIRA, b: TOM }, others);
  const { id } = fileAt('story/a.dialogue');
  move('story/a', to, text);
  expect(await questionsIn(updateFromFolder)).toEqual([]);
  expect(await held()).toEqual({ [`${to}.dialogue`]: text, 'story/b.dialogue': TOM });
  expect(fileAt(`${to}.dialogue`)).toMatchObject({ id, name: to.split('/')[1] });
});

test('two files that swap their names are told apart by their uids', async () => {
  await openGame(
    { a: MIRA, b: TOM },
    { 'story/a.dialogue.import': importFile('a1'), 'story/b.dialogue.import': importFile('b1') },
  );
  type('story/a.dialogue', 'Edited');
  for (const [from, to] of ['ax', 'ba', 'xb']) move(`story/${from}`, `story/${to}`);
  expect([await questionsIn(updateFromFolder), await held()]).toEqual([[], story({ a: TOM, b: 'Edited' })]);
});

test('a file whose place another has taken keeps its text, and no longer saves there', async () => {
  await openGame({ a: MIRA, b: TOM }, { 'story/a.dialogue.import': importFile('a1') });
  move('story/a', 'story/b');
  await updateFromFolder();
  await saveAll();
  expect([await held(), disk()['game/story/b.dialogue']]).toEqual([
    { 'story/b.dialogue': MIRA, 'b.dialogue': TOM },
    MIRA,
  ]);
});

test('namesakes and files with one text follow their folders', async () => {
  const folderOf = (who) => ({ 'intro.dialogue': sceneOf(who), 'test.dialogue': 'Alike', 'wave.dialogue': who });
  await openGame({}, { ...under('anne', folderOf('Anne')), ...under('tom', folderOf('Tom')) });
  const ids = ['test', 'wave'].map((name) => fileAt(`tom/${name}.dialogue`).id);
  for (const who of ['anne', 'tom']) {
    move(`${who}/intro`, `cast/${who}/intro`);
    move(`${who}/test`, `cast/${who}/test`);
    move(`${who}/wave`, `cast/${who}/wave`, `${who}, rewritten`);
  }
  expect(await questionsIn(updateFromFolder)).toEqual([]);
  expect(['test', 'wave'].map((name) => fileAt(`cast/tom/${name}.dialogue`).id)).toEqual(ids);
});

describe('the writer is asked', () => {
  test('about a file that was renamed and edited, which is followed by default', async () => {
    await openGame({ a: MIRA });
    move('story/a', 'story/inn', `${MIRA}\n# Desk`);
    expect(await questionsIn(updateFromFolder)).toEqual(['gone story/a.dialogue: story/inn.dialogue']);
    expect(await held()).toEqual(story({ inn: `${MIRA}\n# Desk` }));
  });

  test('about a common name with another text, which is another file by default', async () => {
    await openGame({}, { 'mira/intro.dialogue': MIRA, 'tom/intro.dialogue': TOM });
    move('tom/intro', 'anne/intro', sceneOf('Anne'));
    expect(await questionsIn(updateFromFolder)).toEqual(['gone tom/intro.dialogue: anne/intro.dialogue']);
    expect(Object.keys(await held())).toHaveLength(3);
  });

  test('when a zip of a few files has one at another path', async () => {
    await openGame({ a: MIRA, b: TOM, c: 'C' });
    const zip = await zipOf({ 'story/a.dialogue': MIRA, 'talk/b.dialogue': TOM });
    const alignment = async () => ({ inProject: '', inSource: '' });
    const bringIn = (answers) => importMore({ 'some.zip': zip }, { ...answers, alignment });
    expect(await questionsIn(bringIn)).toEqual(['gone story/b.dialogue: talk/b.dialogue']);
  });
});

test('a file that was moved and changed on both sides is followed, and then asked about', async () => {
  await openGame({ a: MIRA });
  type('story/a.dialogue', `# Here\n${MIRA}`);
  move('story/a', 'talk/a', `# Desk\n${MIRA}`);
  expect(await questionsIn(updateFromFolder)).toEqual(['both talk/a.dialogue']);
  expect(await held()).toEqual({ 'talk/a.dialogue': `# Desk\n${MIRA}`, 'a_mine.dialogue': `# Here\n${MIRA}` });
});

test('a later zip moves a file, and the earlier zip neither moves it back nor adds it again', async () => {
  const zipWith = async (path) => ({ 'game.zip': await zipOf({ 'project.godot': '', [path]: MIRA }) });
  await importAndOpen(await zipWith('story/a.dialogue'));
  await importMore(await zipWith('talk/a.dialogue'));
  const { leftOut } = await importMore(await zipWith('story/a.dialogue'));
  expect([await held(), leftOut.length]).toEqual([{ 'talk/a.dialogue': MIRA }, 1]);
});

test('a file that is moved back in the folder is followed back', async () => {
  await openGame({ a: MIRA });
  for (const [from, to] of [
    ['story/a', 'talk/a'],
    ['talk/a', 'story/a'],
  ]) {
    move(from, to);
    await updateFromFolder();
  }
  expect(await held()).toEqual(story({ a: MIRA }));
});

test('a copy made at the desk is no move, and neither is a rename or a deletion made here', async () => {
  await openGame({ a: MIRA, b: TOM, c: 'C' }, { 'story/a.dialogue.import': importFile('a1') });
  fillDisk(under('game', { 'copy/a.dialogue': MIRA, 'copy/a.dialogue.import': importFile('a1') }));
  await renameFile(fileAt('story/b.dialogue'), 'inn');
  await deleteFile(fileAt('story/c.dialogue').id);
  await updateFromFolder();
  expect(await held()).toEqual({ ...story({ a: MIRA, inn: TOM }), 'copy/a.dialogue': MIRA });
});

test('the game is found again when its own folder is renamed inside the linked one', async () => {
  fillDisk(under('sync/game', { 'project.godot': '', ...story({ a: MIRA }) }));
  pickFolder('sync');
  await openAsProject('folder');
  services.gateway.disk.clear();
  fillDisk(under('sync/lantern', { 'project.godot': '', ...story({ a: MIRA }) }));
  expect(told(await updateFromFolder())).toEqual(['unchanged story/a.dialogue']);
});
