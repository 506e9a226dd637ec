import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { discardUnsaved, saveBeforeLeaving, saveNow, unsavedText, useAutosave } from '@/store/autosave-store';
import { recoverDrafts } from '@/store/draft-recovery';
import { draftedFileIds, readDraft, writeDraft } from '@/store/drafts';
import { deleteFile } from '@/store/file-actions';
import { deleteProject } from '@/store/library-store';
import { currentProject } from '@/store/project-store';
import { services } from '@/store/services';
import { setText } from '@/store/workspace-store';
import { fileNamed, importAndOpen, installServices, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { reopen } from './support/workspace';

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
  const HOUR = 3_600_000;
  const long = (letter) => `#${letter.repeat(600_000)}`;

  /** Ends the app as a crash does: only what the drafts hold at this moment outlasts it. */
  async function crash() {
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    discardUnsaved(idOf('a'));
    await wait(0);
    await AsyncStorage.multiSet(rows);
    connection.failOn = null;
  }

  async function typeUnsaved(text) {
    refuseTexts();
    setText(idOf('a'), text);
    await saveNow();
  }

  test('a draft is saved though the clock went back before it was typed', async () => {
    jest.setSystemTime(Date.now() - HOUR);
    await typeUnsaved('A typed');
    await crash();
    expect([await recoverDrafts(), await storedText('a'), await draftedFileIds()]).toEqual([[], 'A typed', []]);
  });

  test('a draft is saved over an earlier save that landed after it was written', async () => {
    connection.failOn = (_, params) => params?.includes('A two');
    setText(idOf('a'), 'A one');
    const saving = saveNow();
    setText(idOf('a'), 'A two');
    saveBeforeLeaving();
    const [row] = await AsyncStorage.multiGet([`draft:${idOf('a')}`]);
    await saving;
    await wait(0);
    await crash();
    await AsyncStorage.setItem(...row);
    expect([await storedText('a'), await recoverDrafts(), await storedText('a')]).toEqual(['A one', [], 'A two']);
  });

  test('a draft keeps up with a save that more typing has overtaken', async () => {
    await typeUnsaved('A one');
    connection.failOn = null;
    setText(idOf('a'), 'A two');
    const saving = saveNow();
    setText(idOf('a'), 'A three');
    await saving;
    await crash();
    expect([await recoverDrafts(), await storedText('a')]).toEqual([[], 'A three']);
  });

  test('a draft never replaces later work, whatever the clock said, and is kept beside it', async () => {
    await writeDraft(idOf('a'), draftOf('A typed long ago', Date.now() + HOUR), ['A before']);
    const [{ file, copy }] = await recoverDrafts();
    await reopen();
    expect([file.name, copy.name, fileNamed('a_draft').isSecondVersion]).toEqual(['a', 'a_draft', true]);
    expect([await storedText('a'), await storedText('a_draft')]).toEqual(['A', 'A typed long ago']);
    expect(await draftedFileIds()).toEqual([]);
  });

  test('a draft that is stored already, or is of no file, is dropped with no word', async () => {
    await writeDraft(idOf('a'), draftOf('A'), ['A before']);
    await writeDraft('gone', draftOf('Gone'), ['']);
    expect([await recoverDrafts(), await draftedFileIds()]).toEqual([[], []]);
    expect(await services.repository.read((tables) => tables.files.list(currentProject().id))).toHaveLength(2);
  });

  test.each(['draft:ID', 'draft-part:ID:0', 'draft-part:ID:1'])(
    'a long draft is not used if storage refused its row %s, and kept an older one',
    async (pattern) => {
      const key = pattern.replace('ID', idOf('a'));
      await typeUnsaved(long('x'));
      const older = await AsyncStorage.getItem(key);
      await typeUnsaved(long('y'));
      await crash();
      await AsyncStorage.setItem(key, older);
      expect([(await recoverDrafts()).map(({ file }) => file.name), await storedText('a')]).toEqual([['a'], 'A']);
    },
  );

  test("release 1.1's drafts open: a newer one as its file, in parts too, and an older one beside it", async () => {
    await AsyncStorage.multiSet([
      [`draft:${idOf('a')}`, JSON.stringify({ ...draftOf('A in '), moreParts: 1 })],
      [`draft-part:${idOf('a')}:0`, '"two parts"'],
      [`draft:${idOf('b')}`, JSON.stringify({ ...draftOf('B, clock set back', 1), moreParts: 0 })],
    ]);
    await recoverDrafts();
    await reopen();
    expect(await Promise.all(['a', 'b', 'b_draft'].map(storedText))).toEqual([
      'A in two parts',
      'B',
      'B, clock set back',
    ]);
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
    await writeDraft(idOf('b'), draftOf('B typed'), ['B']);
    expect((await recoverDrafts()).map(({ file, copy }) => [file.name, copy])).toEqual([['a', undefined]]);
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
