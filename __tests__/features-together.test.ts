import { Names } from '@/lib/game';
import { UserError } from '@/lib/model/user-error';
import { planRename } from '@/lib/refactor';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveBeforeLeaving, saveNow } from '@/store/autosave-store';
import { recoverDrafts } from '@/store/draft-recovery';
import { writeDraft } from '@/store/drafts';
import { Editor } from '@/store/editor-store';
import { deleteFile, renameFile } from '@/store/file-actions';
import { createProject } from '@/store/library-store';
import { noteCursor } from '@/store/bookkeeping';
import { setAddonVersion } from '@/store/project-actions';
import { currentProject, openProject, useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { casting, declaring, deleteGlobal, writeCharacter, writeGlobal } from '@/store/state-actions';
import { Step, textChanges } from '@/store/step';
import { analysed } from '@/store/workspace-store';
import { fillDisk, held, saveAll, told, type, updateFromFolder } from './support/round-trip';
import { fileNamed, installServices, openAsProject, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { reopen, reportIn, textIn } from './support/workspace';

const SCENE = '~ start\nMira: Hello. [ID:hello]\nMira: Goodbye 🙂\n=> END';
const LFS_POINTER = `version https://git-lfs.github.com/spec/v1\noid sha256:${'0'.repeat(64)}\nsize 120\n`;

let connection;
const atDesk = (text) => fillDisk({ 'game/a.dialogue': text });
const messagesIn = (name) => reportIn(name).problems.map(({ message }) => message);
const openAnother = async () => openProject(await createProject('Another', 4));

async function renaming(from, to) {
  const { project, texts } = await analysed();
  const { edits } = await planRename({ kind: 'character', from, to }, project, new Names([]));
  return new Step({ texts: textChanges(texts, edits) });
}

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  fillDisk({ 'game/a.dialogue': SCENE, 'game/b.dialogue': 'Tom: Yes.' });
  await openAsProject('folder');
});

afterEach(() => {
  connection.failOn = null;
  return saveNow();
});

describe('a spare that Keep both has left', () => {
  beforeEach(async () => {
    type('a.dialogue', `${SCENE}\n# Mine`);
    atDesk(`${SCENE}\n# Theirs`);
    await updateFromFolder();
    await analysed();
  });

  test('shares its line ids with its original without an error in either', () => {
    expect([messagesIn('a'), messagesIn('a_mine')]).toEqual([[], []]);
  });

  test('still hears of an id that it repeats itself', async () => {
    type('a_mine.dialogue', 'Mira: One. [ID:x]\nMira: Two. [ID:x]');
    await analysed();
    expect(messagesIn('a_mine')).toEqual(['The line id "x" is also used on line 1.']);
  });

  test("is not named for another file's clash", async () => {
    type('b.dialogue', 'Tom: Yes. [ID:hello]');
    await analysed();
    expect(messagesIn('a')).toEqual(['The line id "hello" is also used in b.dialogue.']);
  });

  test('clashes once it has been given a place in the game', async () => {
    await saveAll({ places: async () => [''] });
    await analysed();
    expect(messagesIn('a')).toEqual(['The line id "hello" is also used in a_mine.dialogue.']);
  });
});

describe('the cursor of a closed file', () => {
  const lineAtCursor = () => textIn('a').slice(fileNamed('a').cursor).split('\n')[0];

  test('stays with its line through a step, its undo and a relaunch', async () => {
    noteCursor(fileNamed('a').id, SCENE.indexOf('=> END'));
    const step = await renaming('Mira', 'Miranda');
    await step.apply();
    await reopen();
    expect(lineAtCursor()).toBe('=> END');
    await step.undo();
    expect(lineAtCursor()).toBe('=> END');
  });

  test('never opens inside a character, which a key would cut in two', () => {
    const editor = new Editor({ ...fileNamed('a'), cursor: SCENE.indexOf('🙂') + 1 }, SCENE, () => undefined);
    expect(editor.state.selection.end).toBe(SCENE.indexOf('🙂'));
  });
});

describe('Undo and Redo are refused whole, and say why,', () => {
  const global = (autoloadName, id) => writeGlobal({ id, autoloadName, language: 'gdscript', shortcut: false });
  const records = () => ['characters', 'globals'].map((table) => useProject.getState()[table]);

  async function expectRefusal(move, reason = /Game State or Cast has changed/) {
    const before = [records(), await held()];
    const error = await move().catch((thrown) => thrown);
    expect(error).toBeInstanceOf(UserError);
    expect(error.message).toMatch(reason);
    await reopen();
    expect([records(), await held()]).toEqual(before);
  }

  test("when a global's old name has been taken since", async () => {
    await new Step({ write: global('Old') }).apply();
    const step = new Step({ write: global('New', useProject.getState().globals[0].id) });
    await step.apply();
    await new Step({ write: global('Old') }).apply();
    await expectRefusal(() => step.undo());
  });

  test('when the speaker has joined the Cast another way', async () => {
    const step = casting(['Mira']);
    await step.apply();
    await step.undo();
    await new Step({ write: writeCharacter({ name: 'Mira', colorHex: '#ffffff', note: '' }) }).apply();
    await expectRefusal(() => step.apply());
  });

  test("when a declared member's global has been deleted", async () => {
    await new Step({ write: global('State') }).apply();
    const step = declaring([{ autoloadName: 'State', member: { kind: 'property', name: 'gold', type: 'int' } }]);
    await step.apply();
    await step.undo();
    await deleteGlobal(useProject.getState().globals[0].id);
    await expectRefusal(() => step.apply());
  });

  test('when a global that the step made has gained a member', async () => {
    const step = declaring([{ autoloadName: 'State' }]);
    await step.apply();
    await declaring([{ autoloadName: 'State', member: { kind: 'property', name: 'gold', type: 'int' } }]).apply();
    await expectRefusal(() => step.undo());
  });

  test('when the addon version has been switched back', async () => {
    const step = new Step({ write: (tables, { id }) => tables.projects.update(id, { addonVersion: 3 }) });
    await step.apply();
    await setAddonVersion(4);
    await expectRefusal(() => step.undo(), /addon version has changed/);
  });

  test('when an update has changed one of its files', async () => {
    const step = await renaming('Mira', 'Miranda');
    await step.apply();
    await saveAll();
    atDesk('Miranda: From the desk.');
    await updateFromFolder();
    await expectRefusal(() => step.undo(), /^a.dialogue has been edited/);
  });

  test('when one of its files has been deleted', async () => {
    const step = await renaming('Mira', 'Miranda');
    await step.apply();
    await deleteFile(fileNamed('a').id);
    await expectRefusal(() => step.undo(), /deleted/);
  });
});

test('a step is undone in a file that has been renamed since', async () => {
  const step = await renaming('Mira', 'Miranda');
  await step.apply();
  await renameFile(fileNamed('a'), 'c');
  await step.undo();
  expect(await storedText('c')).toBe(SCENE);
});

describe('typing that storage has not taken', () => {
  const refuseTexts = () => (connection.failOn = (statement) => /^update "\w*files" .*"content"/.test(statement));

  test('outlasts an update that fails, and is kept by the next', async () => {
    refuseTexts();
    type('a.dialogue', 'Mine');
    atDesk('Theirs');
    await expect(updateFromFolder()).rejects.toThrow();
    expect(await held()).toEqual({ 'a.dialogue': 'Mine', 'b.dialogue': 'Tom: Yes.' });
    connection.failOn = null;
    await updateFromFolder();
    await saveNow();
    expect([await storedText('a'), await storedText('a_mine')]).toEqual(['Theirs', 'Mine']);
  });

  test('does not come back over an update from a draft that stayed behind', async () => {
    const draft = { projectId: currentProject().id, text: 'Mine', at: Date.now() - 1 };
    type('a.dialogue', draft.text);
    saveBeforeLeaving();
    atDesk('Theirs');
    await updateFromFolder();
    await writeDraft(fileNamed('a').id, draft, [SCENE]);
    await recoverDrafts();
    expect([await storedText('a'), await storedText('a_mine')]).toEqual(['Theirs', 'Mine']);
  });
});

describe('a write that damages a file in the game', () => {
  beforeEach(() => {
    const write = services.gateway.writeToFolder.bind(services.gateway);
    services.gateway.writeToFolder = (uri, path, bytes) => write(uri, path, bytes.subarray(0, 1));
    type('a.dialogue', 'Mine');
  });

  test('is told of even when the app cannot store its record of the save', async () => {
    connection.failOn = (statement) => statement.startsWith('insert');
    await expect(saveAll()).rejects.toThrow(/a.dialogue may be incomplete there/);
  });

  test('keeps the old text though another project was opened meanwhile', async () => {
    const { id } = currentProject();
    await saveAll({ writes: (writes) => openAnother().then(() => writes) });
    await openProject(id);
    expect(await held()).toMatchObject({ 'a.dialogue': 'Mine', 'a_old.dialogue': SCENE });
  });
});

describe('when another project is opened', () => {
  test("while an update asks, neither project's files change", async () => {
    const { id } = currentProject();
    type('a.dialogue', 'Mine');
    atDesk('Theirs');
    const conflicts = () => openAnother().then(() => ['theirs']);
    await expect(updateFromFolder({ conflicts })).rejects.toThrow('Another project was opened');
    expect(await held()).toEqual({});
    await openProject(id);
    expect(await held()).toMatchObject({ 'a.dialogue': 'Mine' });
  });

  test('while a job still reads its texts, the job does not go on with that project', async () => {
    const { id } = currentProject();
    const files = Object.fromEntries([...'cdefghijk'].map((name) => [`game/${name}.dialogue`, name]));
    fillDisk(files);
    await openAsProject('folder');
    const { id: largerId } = currentProject();
    await openProject(id);
    await openProject(largerId);
    const opening = openProject(id);
    await expect(updateFromFolder()).rejects.toThrow('Another project was opened');
    await opening;
    expect(await held()).toEqual({ 'a.dialogue': SCENE, 'b.dialogue': 'Tom: Yes.' });
  });
});

describe('a Git LFS pointer', () => {
  const GAME = {
    'game/project.godot': '[autoload]\nState="*res://state.gd"',
    'game/state.gd': 'extends Node\nvar gold := 0',
    'game/inn.gd': 'extends Node',
    'game/b.dialogue': 'using State\nTom: {{State.gold}}',
  };

  test('in place of a dialogue file is refused, and the text here stays', async () => {
    atDesk(LFS_POINTER);
    expect(told(await updateFromFolder())[0]).toMatch(/^refused a.dialogue: .*Git LFS/);
    expect(await storedText('a')).toBe(SCENE);
  });

  test('in place of a script is named, and its members go unchecked', async () => {
    fillDisk({ ...GAME, 'game/state.gd': LFS_POINTER });
    expect((await updateFromFolder()).reading.unread).toEqual([
      { path: 'state.gd', reason: 'It is only a Git LFS pointer.' },
    ]);
    await analysed();
    expect(messagesIn('b')).toEqual([]);
  });

  test.each([
    ['a pointer', LFS_POINTER],
    ['empty', ''],
    ['other text', '<html>Not found</html>'],
  ])('or any project.godot that is %s counts as no game read', async (_, text) => {
    fillDisk({ ...GAME, 'game/project.godot': text });
    const { reading } = await updateFromFolder();
    expect(reading.refusal.reason).toMatch(/^Its project.godot could not be read./);
    await analysed();
    expect([useProject.getState().game, reportIn('b').counts.error]).toEqual([null, 0]);
    expect(await storedText('b')).toBe(GAME['game/b.dialogue']);
  });
});
