import { Cancelled } from '@/lib/files/job';
import { shareAll } from '@/store/export-actions';
import { checkNewName, createFile, deleteFile, renameFile } from '@/store/file-actions';
import { ignoreWarning } from '@/store/ignore-actions';
import { addLeftOut } from '@/store/import-actions';
import { noteCursor } from '@/store/bookkeeping';
import { currentProject, openProject, useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { analysed } from '@/store/workspace-store';
import {
  disk,
  fileAt,
  fillDisk,
  held,
  atDesk,
  link,
  openGame,
  questionsIn,
  story,
  saveAll,
  told,
  type,
  under,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, importMore, installServices, storedText, writer } from './support/services';
import { zipOf } from './support/zips';

beforeEach(() => installServices());

test('an update takes, keeps, adds and names each file by what has changed since it was last read', async () => {
  await openGame({ same: 'S', there: 'T', here: 'H', gone: 'G', alike: 'A', broken: 'B' });
  type('story/here.dialogue', 'H2');
  type('story/alike.dialogue', 'A2');
  atDesk({ same: '\uFEFFS', there: 'T2', alike: 'A2', fresh: 'F', broken: Buffer.from([0xff]) });
  services.gateway.disk.delete('game/story/gone.dialogue');
  expect(told(await updateFromFolder())).toEqual([
    'added story/fresh.dialogue',
    'gone story/gone.dialogue',
    'kept story/here.dialogue',
    expect.stringMatching(/^refused story\/broken.dialogue: Cannot read file/),
    'taken story/there.dialogue',
    'unchanged story/alike.dialogue',
    'unchanged story/same.dialogue',
  ]);
  expect(await held()).toEqual(
    story({ same: 'S', there: 'T2', here: 'H2', gone: 'G', alike: 'A2', broken: 'B', fresh: 'F' }),
  );
  expect(await storedText('there')).toBe('T2');
});

describe('a file changed on both sides', () => {
  beforeEach(async () => {
    await openGame({ a: 'Old', b: 'B' });
    type('story/a.dialogue', 'Unsaved');
    atDesk({ a: 'Desk', b: 'B2' });
  });

  test.each([
    ['both', { 'story/a.dialogue': 'Desk', 'a_mine.dialogue': 'Unsaved' }, 'Desk'],
    ['mine', { 'story/a.dialogue': 'Unsaved' }, 'Unsaved'],
    ['theirs', { 'story/a.dialogue': 'Desk' }, 'Desk'],
  ])('keeps %s, is not asked about again, and is saved so', async (answer, texts, saved) => {
    const conflicts = jest.fn(async () => [answer]);
    await updateFromFolder({ conflicts });
    await updateFromFolder({ conflicts });
    await saveAll();
    expect(conflicts.mock.calls).toEqual([
      [[{ kind: 'both', path: 'story/a.dialogue', mine: 'Unsaved', theirs: 'Desk' }]],
    ]);
    expect(await held()).toEqual({ ...texts, ...story({ b: 'B2' }) });
    expect(disk()).toEqual(under('game', { 'project.godot': '', ...story({ a: saved, b: 'B2' }) }));
  });

  test('changes nothing when the question is cancelled', async () => {
    await expect(updateFromFolder({ conflicts: async () => undefined })).rejects.toThrow(Cancelled);
    expect(await held()).toEqual(story({ a: 'Unsaved', b: 'B' }));
  });

  test('changes nothing when a text is typed while the update runs', async () => {
    const conflicts = async () => (type('story/b.dialogue', 'Typed'), ['both']);
    await expect(updateFromFolder({ conflicts })).rejects.toThrow('nothing was changed');
    expect(await held()).toEqual(story({ a: 'Unsaved', b: 'Typed' }));
  });
});

test('a later zip updates by path, whatever wraps it, and in either Unicode form', async () => {
  const zip = (wrapper, name, text) =>
    zipOf(under(wrapper, { 'project.godot': '', [`${name}/${name}.dialogue`]: text }));
  await importAndOpen({ 'v1.zip': await zip('game-v1', 'café', 'One') });
  await importMore({ 'v2.zip': await zip('game-v2', 'café'.normalize('NFD'), 'Two') });
  expect(Object.values(await held())).toEqual(['Two']);
});

test('a file that has been emptied there, as by a failed sync, does not take the text here with it', async () => {
  await openGame({ a: 'A' });
  atDesk({ a: '' });
  expect(await questionsIn(updateFromFolder)).toEqual(['emptied story/a.dialogue']);
  expect(await held()).toEqual({ 'story/a.dialogue': 'A' });
});

test('a text that was shared is no change made at the desk when it comes back', async () => {
  await openGame({ a: 'A', b: 'B' });
  type('story/a.dialogue', 'Shared A');
  type('story/b.dialogue', 'Shared B');
  await shareAll(writer());
  await updateFromFolder();
  type('story/a.dialogue', 'Later A');
  atDesk({ a: 'Shared A', b: 'Desk' });
  expect(told(await updateFromFolder())).toEqual([
    'kept story/a.dialogue',
    'keptBoth story/b.dialogue: b_mine.dialogue',
  ]);
});

test('a rename keeps the folder, and no update brings back a renamed or deleted file unasked', async () => {
  await openGame({ a: 'A', b: 'B', c: 'C' });
  await renameFile(fileAt('story/a.dialogue'), 'inn');
  await deleteFile(fileAt('story/b.dialogue').id);
  await deleteFile(fileAt('story/c.dialogue').id);
  await saveAll();
  atDesk({ c: 'C, changed since' });
  const report = await updateFromFolder();
  const { leftOut } = report;
  expect(disk()).toMatchObject(under('game', story({ a: 'A', inn: 'A', b: 'B' })));
  expect(await held()).toEqual(story({ inn: 'A', c: 'C, changed since' }));
  expect(leftOut.map(({ path }) => path)).toEqual(['story/a.dialogue', 'story/b.dialogue']);
  await addLeftOut([leftOut[1]], report, writer());
  expect(await held()).toHaveProperty(['story/b.dialogue'], 'B');
});

test('a file that is renamed back is the same file to the game', async () => {
  await openGame({ a: 'A' });
  await renameFile(fileAt('story/a.dialogue'), 'b');
  await renameFile(fileAt('story/b.dialogue'), 'a');
  atDesk({ a: 'A2' });
  expect([told(await updateFromFolder()), currentProject().leftBehind]).toEqual([['taken story/a.dialogue'], []]);
});

test("a rename cannot take another file's name in the game", async () => {
  await importAndOpen({ 'g.zip': await zipOf({ 'a/x.dialogue': '', 'b/x.dialogue': '', 'b/y.dialogue': '' }) });
  await deleteFile(fileAt('a/x.dialogue').id);
  expect(checkNewName('X', fileAt('b/y.dialogue'))).toBe('x_2.dialogue has this name in the game.');
});

test('loose and new files find their places in an update, by their text or their name', async () => {
  await importAndOpen({ 'intro.dialogue': 'B', 'shop.dialogue': 'Old' });
  await createFile('inn', 'Mine alone');
  type('intro.dialogue', 'B2');
  fillDisk(under('game', { 'a/intro.dialogue': 'A', 'b/intro.dialogue': 'B', 'c/shop.dialogue': 'Desk' }));
  await link('game');
  expect(await questionsIn(updateFromFolder)).toEqual([]);
  expect(await held()).toEqual({
    'a/intro.dialogue': 'A',
    'b/intro.dialogue': 'B2',
    'c/shop.dialogue': 'Desk',
    'inn.dialogue': 'Mine alone',
  });
});

test('an update leaves the Cast and the Game State, and one that changes no text is not an edit', async () => {
  await openGame({ a: 'A' });
  const { id: projectId, updatedAt } = currentProject();
  const mira = { id: 'c', projectId, name: 'Mira', colorHex: '#000000', note: '' };
  const global = { id: 'g', projectId, autoloadName: 'G', language: 'gdscript', shortcut: false };
  await services.repository.write((tables) => Promise.all([tables.characters.save(mira), tables.globals.save(global)]));
  await updateFromFolder();
  expect(currentProject().updatedAt).toBe(updatedAt);
  atDesk({ a: 'A2' });
  await updateFromFolder();
  expect(useProject.getState()).toMatchObject({ characters: [mira], globals: [global] });
});

describe("the writer's marks in a file", () => {
  const SCENE = '~ start\nMira: Hello.\nMira: Goodbye.\n=> END';
  const warnings = async () =>
    (await analysed()).reports.get(fileAt('story/a.dialogue').id).problems.map(({ line }) => line);

  test.each([
    ['lines come in above', `# One\n# Two\n${SCENE}`, 'Mira: Good‸bye.'],
    ['its line is reworded', `# One\n${SCENE.replace('Goodbye', 'Farewell')}`, 'Mira: Farewell.‸'],
    ['the text shrinks', '~ other', '~ other‸'],
  ])('the cursor stays with its line when %s', async (_, text, line) => {
    await openGame({ a: SCENE });
    noteCursor(fileAt('story/a.dialogue').id, SCENE.indexOf('bye'));
    atDesk({ a: text });
    await updateFromFolder();
    const { cursor } = fileAt('story/a.dialogue');
    expect(`${text.slice(0, cursor)}‸${text.slice(cursor)}`.split('\n')).toContain(line);
  });

  test('an ignored warning follows its line, also after a relaunch, and ends when the line changes', async () => {
    const text = '~ start\nIf has_key\n=> END';
    await openGame({ a: text });
    await ignoreWarning((await analysed()).reports.get(fileAt('story/a.dialogue').id).problems[0]);
    atDesk({ a: `# One\n${text}` });
    await updateFromFolder();
    const { id } = currentProject();
    await openProject('none');
    await openProject(id);
    expect(await warnings()).toEqual([]);
    atDesk({ a: `# One\n${text.replace('key', 'map')}` });
    await updateFromFolder();
    expect(await warnings()).toEqual([3]);
  });
});

test('a file that a second zip of the same pick replaces has its new line count', async () => {
  const zipWith = (text) => zipOf({ 'project.godot': '', 'a.dialogue': text });
  await importAndOpen({ 'one.zip': await zipWith('One'), 'two.zip': await zipWith('One\nTwo') });
  expect([await storedText('a'), fileAt('a.dialogue').lineCount]).toEqual(['One\nTwo', 2]);
});
