import { Cancelled } from '@/lib/files/job';
import { UserError } from '@/lib/model/user-error';
import { createFile, deleteFile, renameFile } from '@/store/file-actions';
import { currentProject, useProject } from '@/store/project-store';
import { saveStubToFolder } from '@/store/save-actions';
import { Step } from '@/store/step';
import {
  disk,
  fileAt,
  fillDisk,
  held,
  link,
  pickFolder,
  saveAll,
  told,
  type,
  under,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, installServices, openAsProject, writer } from './support/services';

const GAME = under('game', { 'story/a.dialogue': 'A', 'story/b.dialogue': 'B\r\n', 'shop/c.dialogue': 'C' });
const all = async (writes) => writes;
let gateway;

beforeEach(async () => {
  gateway = await installServices();
  fillDisk(GAME);
  await openAsProject('folder');
});

test('the report tells what was written from what was the same, and only a write counts as a save', async () => {
  await saveAll();
  expect(currentProject().folderLastSaved).toBeNull();
  type('story/a.dialogue', 'A2');
  expect(told(await saveAll())).toEqual(['same shop/c.dialogue', 'same story/b.dialogue', 'written story/a.dialogue']);
  expect([disk(), currentProject().folderLastSaved]).toEqual([
    { ...GAME, 'game/story/a.dialogue': 'A2' },
    expect.any(Number),
  ]);
});

test('what changed or went in the folder is left as it is, unless the writer says otherwise', async () => {
  type('story/a.dialogue', 'A2');
  fillDisk({ 'game/story/a.dialogue': 'Desk' });
  gateway.disk.delete('game/shop/c.dialogue');
  expect(told(await saveAll())).toEqual([
    'same story/b.dialogue',
    'skipped shop/c.dialogue: It has gone from the folder.',
    'skipped story/a.dialogue: It has changed in the folder.',
  ]);
  await saveAll({ writes: all });
  expect(disk()).toEqual({ ...GAME, 'game/story/a.dialogue': 'A2' });
});

test('a change that syncs in while the question is open is not overwritten', async () => {
  type('story/a.dialogue', 'A2');
  await createFile('new', 'N');
  const synced = { 'game/story/a.dialogue': 'Synced in', 'game/story/NEW.dialogue': 'Synced in too' };
  const report = await saveAll({ writes: async (writes) => (fillDisk(synced), writes) });
  expect(told(report).filter((line) => line.endsWith('It changed in the folder just now.'))).toHaveLength(2);
  expect(disk()).toEqual({ ...GAME, ...synced });
});

test("a second version that is given its original's name saves as that file", async () => {
  type('story/a.dialogue', 'Mine');
  fillDisk({ 'game/story/a.dialogue': 'Desk' });
  await updateFromFolder();
  await deleteFile(fileAt('story/a.dialogue').id);
  await renameFile(fileAt('a_mine.dialogue'), 'a');
  expect(told(await saveAll({ places: undefined }))).toContain('written story/a.dialogue');
  expect(disk()).toEqual({ ...GAME, 'game/story/a.dialogue': 'Mine' });
});

test('a new file under the name of a deleted one finds that unchanged', async () => {
  await deleteFile(fileAt('story/a.dialogue').id);
  await createFile('a', 'Afresh');
  expect(told(await saveAll())).toContain('written story/a.dialogue');
});

test("a rename that changes only letter case leaves the game's name as it is", async () => {
  await renameFile(fileAt('story/a.dialogue'), 'A');
  type('story/a.dialogue', 'A2');
  await saveAll();
  expect([fileAt('story/a.dialogue').name, currentProject().leftBehind]).toEqual(['A', []]);
  expect(disk()).toEqual({ ...GAME, 'game/story/a.dialogue': 'A2' });
});

test('a new file that a killed save has left empty is written by the next', async () => {
  await createFile('inn', 'I');
  fillDisk({ 'game/story/inn.dialogue': '' });
  expect(told(await saveAll())).toContain('written story/inn.dialogue');
});

test('an older text in the folder is called that, and is left by default', async () => {
  type('story/a.dialogue', 'A2');
  await saveAll();
  fillDisk({ 'game/story/a.dialogue': 'A' });
  expect(told(await saveAll())).toContain('skipped story/a.dialogue: The folder holds an older text of it.');
});

test('a file that cannot be read is neither written over nor taken for gone or moved', async () => {
  const find = gateway.findInFolder.bind(gateway);
  const inCloud = { size: 1, bytes: () => Promise.reject(new UserError('It has not been downloaded.')) };
  gateway.findInFolder = async (uri, path) => (path === 'story/a.dialogue' ? inCloud : find(uri, path));
  fillDisk({ 'game/shop/a.dialogue': 'A' });
  expect(told(await updateFromFolder()).filter((line) => line.includes('/a.'))).toEqual([
    'refused story/a.dialogue: It has not been downloaded.',
    'renamed shop/a.dialogue: a_2.dialogue',
  ]);
  type('story/a.dialogue', 'A2');
  expect(told(await saveAll({ writes: all }))).toContain('failed story/a.dialogue: It has not been downloaded.');
  expect(disk()['game/story/a.dialogue']).toBe('A');
});

describe('a file with no place', () => {
  test('is proposed for the folder with the most dialogue, and the answer is remembered', async () => {
    await createFile('inn', 'I');
    const places = jest.fn(async () => ['shop']);
    await saveAll({ places });
    type('shop/inn.dialogue', 'I2');
    await saveAll({ places });
    expect(places.mock.calls).toMatchObject([
      [{ startAt: 'story', files: [{ name: 'inn.dialogue', folder: 'story' }] }],
    ]);
    expect(disk()).toEqual({ ...GAME, 'game/shop/inn.dialogue': 'I2' });
  });

  test('is proposed for the only file of its name or its text, and else for none of several', async () => {
    await importAndOpen({ 'c.dialogue': 'C', 'a.dialogue': 'A third', 'b.dialogue': 'B\n' });
    fillDisk({ 'game/shop/a.dialogue': 'Another A', 'game/shop/b.dialogue': 'Another B' });
    type('b.dialogue', 'B2');
    type('c.dialogue', 'C2');
    expect(told(await saveAll())).toEqual([
      'skipped a.dialogue: No folder was chosen for it.',
      'written shop/c.dialogue',
      'written story/b.dialogue',
    ]);
  });

  test("never takes the place of another of the project's files", async () => {
    fillDisk({ 'game/shop/d.dialogue': 'Shop', 'game/story/d.dialogue': 'Story' });
    await updateFromFolder();
    const first = useProject.getState().files.find(({ name }) => name === 'd');
    await new Step({ write: (tables) => tables.files.delete(first.id) }).apply();
    await createFile('d', 'Mine');
    const report = await saveAll({ places: async () => ['story'], writes: all });
    expect(told(report)).toContain('skipped d.dialogue: story/d.dialogue is the place of a file of this project.');
  });

  test('needs no question where there is only one folder', async () => {
    await importAndOpen({ 'x.dialogue': 'X' });
    pickFolder('empty');
    expect(told(await saveAll({ places: undefined }))).toEqual(['written x.dialogue']);
  });
});

describe('a failed write', () => {
  const failWrites = (count) => {
    const write = gateway.writeToFolder.bind(gateway);
    gateway.writeToFolder = (uri, path, bytes) => write(uri, path, count-- > 0 ? bytes.subarray(0, 1) : bytes);
  };

  beforeEach(() => {
    type('story/b.dialogue', 'New B');
    type('shop/c.dialogue', 'New C');
  });

  test('that claims to have worked is undone, and the other files are saved', async () => {
    failWrites(1);
    expect(told(await saveAll())).toContain('failed story/b.dialogue: The old file is as it was.');
    expect(disk()).toEqual({ ...GAME, 'game/shop/c.dialogue': 'New C' });
  });

  test('that cannot be undone keeps the old text here, and no update takes the remains unasked', async () => {
    failWrites(2);
    expect(told(await saveAll())[0]).toMatch(/^failed story\/b.dialogue: .* kept here as b_old.dialogue/);
    await updateFromFolder({ conflicts: async () => ['mine'] });
    expect(await held()).toMatchObject({ 'b_old.dialogue': 'B\n', 'story/b.dialogue': 'New B' });
  });

  test('is not what a stopped save reports', async () => {
    const tell = (doing) => {
      if (doing === 'Saving file 3 of 3') throw new Cancelled();
    };
    expect(told(await saveAll({ tell })).slice(1)).toEqual([
      'skipped shop/c.dialogue: The save was stopped.',
      'written story/b.dialogue',
    ]);
  });
});

describe('when the picker opens at launch', () => {
  const relaunchAt = (uri) => (gateway.openFolder = async () => ({ uri, name: uri.split('/').pop() }));

  beforeEach(() => type('story/a.dialogue', 'A2'));

  test('the same folder at a new address needs no question', async () => {
    fillDisk(under('moved', GAME));
    relaunchAt('moved/game');
    await saveAll();
    expect([disk()['moved/game/story/a.dialogue'], currentProject().folderUri]).toEqual(['A2', 'moved/game']);
  });

  test('the same folder needs no question when every file in it has changed', async () => {
    fillDisk(Object.fromEntries(Object.keys(GAME).map((path) => [`moved/${path}`, `Rewritten ${path}`])));
    relaunchAt('moved/game');
    await updateFromFolder();
    expect(currentProject().folderUri).toBe('moved/game');
  });

  test.each(['other', 'other/game'])('another folder, %s, is a question', async (uri) => {
    const other = { [`${uri}/story/a.dialogue`]: 'Unrelated' };
    fillDisk(other);
    relaunchAt(uri);
    await expect(saveAll({ otherFolder: async () => undefined })).rejects.toThrow(Cancelled);
    expect([disk(), currentProject().folderUri]).toEqual([{ ...GAME, ...other }, 'game']);
  });
});

test('cancelling the folder picker changes nothing, and lost access says so', async () => {
  const linked = currentProject();
  gateway.linkFolder = async () => null;
  await expect(link('other')).rejects.toThrow(Cancelled);
  expect(currentProject()).toEqual(linked);
  gateway.isRevoked = true;
  await expect(saveAll()).rejects.toThrow('Folder access lost — link again.');
  await expect(updateFromFolder()).rejects.toThrow('Folder access lost — link again.');
});

describe('a stub', () => {
  const SCRIPT = { 'game/code/GameState.gd': 'extends Node # real work' };
  const saveStub = (answers, members = []) =>
    saveStubToFolder({ ...useProject.getState().globals[0], members }, writer(answers));

  beforeEach(() =>
    new Step({
      write: (tables, { id: projectId }) =>
        tables.globals.save({ id: 'g', projectId, autoloadName: 'GameState', language: 'gdscript' }),
    }).apply(),
  );

  test('does not replace an implemented autoload by default', async () => {
    fillDisk(SCRIPT);
    expect(told(await saveStub())).toEqual(['skipped code/GameState.gd: It has changed in the folder.']);
  });

  test("still replaces itself after the other language's has been saved", async () => {
    const save = (language, members) =>
      saveStubToFolder({ ...useProject.getState().globals[0], language, members }, writer());
    await save('gdscript', []);
    await save('csharp', []);
    const gold = { kind: 'property', name: 'gold', type: 'int', params: [], defaultValue: null, doc: '' };
    expect(told(await save('gdscript', [gold]))).toEqual(['written GameState.gd']);
  });

  test('is asked for its folder once, and then replaces itself', async () => {
    await saveStub({ places: async () => ['shop'] });
    const gold = { kind: 'property', name: 'gold', type: 'int', params: [], defaultValue: null, doc: '' };
    expect(told(await saveStub({ places: undefined }, [gold]))).toEqual(['written shop/GameState.gd']);
  });
});
