import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { discardUnsaved, recoverDrafts, saveBeforeLeaving, unsavedText, useAutosave } from '@/store/autosave-store';
import { draftedFileIds, readDraft, writeDraft } from '@/store/drafts';
import { deleteFile } from '@/store/file-actions';
import { deleteProject } from '@/store/library-store';
import { currentProject } from '@/store/project-store';
import { setText } from '@/store/workspace-store';
import { fileNamed, importAndOpen, installServices, storedText } from './support/services';
import { openSqlite } from './support/sqlite';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

let connection;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const idOf = (name) => fileNamed(name).id;
const draftOf = (text, at = Date.now() + 1) => ({ projectId: currentProject().id, text, at });
const refuseTexts = () => (connection.failOn = (statement) => /^update "\w*files" .*"content"/.test(statement));

// Android stores a row of any size, and fails to read one that outgrows its cursor window.
const getItem = AsyncStorage.getItem.getMockImplementation();
AsyncStorage.getItem.mockImplementation(async (key) => {
  const row = await getItem(key);
  if (Buffer.byteLength(row ?? '') > ANDROID_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
  return row;
});

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  await importAndOpen({ 'a.dialogue': 'A', 'b.dialogue': 'B' });
  jest.useFakeTimers();
});

afterEach(async () => {
  connection.failOn = null;
  await wait(5000);
  jest.useRealTimers();
});

test('in 20 s of steady typing, storage is never more than 2 s behind', async () => {
  const KEY_MS = 200;
  for (let keys = 1; keys * KEY_MS <= 20_000; keys++) {
    setText(idOf('a'), 'A'.repeat(1 + keys));
    await wait(KEY_MS);
    const unstored = 1 + keys - (await storedText('a')).length;
    expect(unstored * KEY_MS).toBeLessThan(2000);
  }
});

describe('while storage refuses a text', () => {
  beforeEach(async () => {
    refuseTexts();
    setText(idOf('a'), 'A typed');
    await wait(800);
  });

  test('it is kept as a draft, and saved once storage mends', async () => {
    expect([useAutosave.getState().isFailing, (await readDraft(idOf('a'))).text]).toEqual([true, 'A typed']);
    connection.failOn = null;
    await wait(2000);
    expect([useAutosave.getState().isFailing, await storedText('a')]).toEqual([false, 'A typed']);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test.each([
    ['file', () => deleteFile(idOf('a'))],
    ['project', () => deleteProject(currentProject().id)],
  ])('deleting its %s ends "Not saved" and the draft', async (_, remove) => {
    await remove();
    await wait(0);
    expect([useAutosave.getState().isFailing, await draftedFileIds()]).toEqual([false, []]);
  });

  test('deleting another file leaves "Not saved" up', async () => {
    await deleteFile(idOf('b'));
    expect([useAutosave.getState().isFailing, unsavedText(idOf('a'))]).toEqual([true, 'A typed']);
  });
});

describe('at launch', () => {
  test('a draft newer than its file is saved, and an older one or one of no file is dropped', async () => {
    await writeDraft(idOf('a'), draftOf('A newer'));
    await writeDraft(idOf('b'), draftOf('B older', 1));
    await writeDraft('gone', draftOf('Gone'));
    expect(await recoverDrafts()).toEqual([]);
    expect([await storedText('a'), await storedText('b'), await draftedFileIds()]).toEqual(['A newer', 'B', []]);
  });

  test.each([
    ['tabs, which JSON doubles', '\t'.repeat(2 * 1024 * 1024)],
    ['emoji, cut between their halves', `x${'😀'.repeat(500_000)}`],
  ])('the largest draft comes back whole on Android: %s', async (_, text) => {
    refuseTexts();
    setText(idOf('a'), text);
    saveBeforeLeaving();
    await wait(0);
    expect((await readDraft(idOf('a'))).text === text).toBe(true);
    discardUnsaved(idOf('a'));
    await wait(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test.each([
    ['too large a row, as release 1 wrote it', () => JSON.stringify(draftOf('x'.repeat(ANDROID_ROW_BYTES)))],
    ['cut short', () => '{"projectId":'],
    ['of the wrong shape', () => '{"text":5}'],
    ['missing a part', () => JSON.stringify({ ...draftOf('Half'), moreParts: 1 })],
  ])('a draft that is %s is named and kept, and stops no other', async (_, row) => {
    await AsyncStorage.setItem(`draft:${idOf('a')}`, row());
    await writeDraft(idOf('b'), draftOf('B typed'));
    expect((await recoverDrafts()).map(({ name }) => name)).toEqual(['a']);
    expect([await storedText('a'), await storedText('b'), await draftedFileIds()]).toEqual([
      'A',
      'B typed',
      [idOf('a')],
    ]);
    setText(idOf('a'), 'A again');
    await wait(800);
    expect(await draftedFileIds()).toEqual([]);
  });

  test('drafts that cannot be listed do not stop it', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database Error'));
    expect(await recoverDrafts()).toBeNull();
  });
});
