import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { recoverDrafts, useAutosave } from '@/store/autosave-store';
import { cursorOf, Editor } from '@/store/editor-store';
import { deleteFile, duplicateFile, renameFile, saveGlobal, setAddonVersion } from '@/store/project-actions';
import { currentProject, useProject } from '@/store/project-store';
import { scriptsLoaded, textOf } from '@/store/script-store';
import { useSettings } from '@/store/settings-store';
import { brief } from './support/lint';
import { fileNamed, importAndOpen, installServices, storedText } from './support/services';
import { openSqlite } from './support/sqlite';

let connection;
let editor;
let close;
const refusals = [];

async function open(text, others = {}) {
  await importAndOpen({ 'a.dialogue': text, ...others });
  jest.useFakeTimers();
  const { id } = fileNamed('a');
  editor = new Editor(id, 'a', await textOf(id), (message) => refusals.push(message));
  close = editor.connect();
}

const append = (typed) => editor.type(editor.state.document.shown + typed);
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const settle = () => Promise.all([scriptsLoaded(), wait(50)]);

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  useSettings.setState(useSettings.getInitialState());
});

afterEach(async () => {
  close();
  await wait(5000);
  jest.useRealTimers();
});

test('lint runs 300 ms after typing stops, and the save 800 ms after', async () => {
  await open('~ start\n');
  append('=> no');
  await wait(299);
  append('where');
  await wait(299);
  expect(editor.state.problems).toEqual([]);
  await wait(1);
  expect([brief(editor.state.problems), fileNamed('a').errorCount, await storedText('a')]).toEqual([
    ['2 unknown_jump error'],
    1,
    '~ start\n',
  ]);
  await wait(500);
  expect(await storedText('a')).toBe('~ start\n=> nowhere');
});

test('leaving saves at once', async () => {
  await open('');
  append('A\nB');
  close();
  await wait(0);
  expect([await storedText('a'), fileNamed('a').lineCount]).toEqual(['A\nB', 2]);
});

test('when the database fails in the middle of a save, the text is kept and saved later', async () => {
  await open('Old');
  connection.failOn = (statement) => statement.startsWith('update "projects"');
  append(' and new');
  await wait(800);
  expect([useAutosave.getState().isFailing, await storedText('a'), editor.state.document.text]).toEqual([
    true,
    'Old',
    'Old and new',
  ]);
  expect(await AsyncStorage.getAllKeys()).toContain(`draft:${editor.fileId}`);
  connection.failOn = null;
  await wait(2000);
  expect([useAutosave.getState().isFailing, await storedText('a')]).toEqual([false, 'Old and new']);
  expect(await AsyncStorage.getAllKeys()).not.toContain(`draft:${editor.fileId}`);
});

test.each([
  ['newer', 1, 'Draft'],
  ['older', -1, 'Stored'],
])('a draft from an earlier launch that is %s than the file', async (_, age, expected) => {
  await open('Stored');
  const draft = { projectId: currentProject().id, text: 'Draft', at: fileNamed('a').updatedAt + age };
  await AsyncStorage.setItem(`draft:${editor.fileId}`, JSON.stringify(draft));
  await recoverDrafts();
  expect(await storedText('a')).toBe(expected);
});

test('a fix is one undo step, and still lands right after more typing', async () => {
  await open('~ tavern\n=> tavren');
  const [problem] = editor.state.problems;
  editor.type(`# note\n${editor.state.document.shown}`);
  await editor.applyFix(problem, problem.fixes[0]);
  expect([editor.state.document.text, editor.state.problems]).toEqual(['# note\n~ tavern\n=> tavern', []]);
  editor.undo();
  expect(editor.state.document.text).toBe('# note\n~ tavern\n=> tavren');
});

test('the cursor is kept out of the middle of a tab, in the direction that it moved', async () => {
  await open('\t\ta');
  const move = (shown) => (editor.select({ start: shown, end: shown }), editor.state.selection.start);
  expect([1, 3, 3].map(move)).toEqual([1, 2, 1]);
});

test('a paste past the file limit is refused, and changes nothing', async () => {
  await open('A');
  append('x'.repeat(2 * 1024 * 1024));
  expect([editor.state.document.text, refusals]).toEqual(['A', [expect.stringContaining('2 MB')]]);
});

test('the limit is in bytes, as it is for an import', async () => {
  refusals.length = 0;
  await open('日'.repeat(699_050));
  append('é');
  append('x');
  expect([Buffer.byteLength(editor.state.document.text), refusals.length]).toEqual([2 * 1024 * 1024, 1]);
});

test('the view follows the end of a selection that is being dragged', async () => {
  await open('one\ntwo\nthree');
  const drag = (start, end) => (editor.select({ start, end }), cursorOf(editor.state));
  expect([drag(4, 7), drag(1, 7), drag(1, 10), drag(10, 10)]).toEqual([7, 1, 10, 10]);
});

test('with warnings off, they leave the editor', async () => {
  useSettings.setState({ warningsOn: false });
  await open('=>END\n=> no');
  expect(brief(editor.state.problems)).toEqual(['2 unknown_jump error']);
});

test('any change to the project brings every badge up to date', async () => {
  await open('~ greet', { 'b.dialogue': 'import "res://a.dialogue" as aa\n=> aa/greet\n- Pay [if rich /] [ID:pay]' });
  const badgeAfter = async (change) => {
    await change;
    await settle();
    return [fileNamed('b').errorCount, fileNamed('b').warningCount];
  };
  append('ing');
  expect(await badgeAfter(wait(300))).toEqual([1, 0]);
  expect(await badgeAfter(renameFile(fileNamed('a'), 'c'))).toEqual([0, 1]);
  expect(await badgeAfter(saveGlobal({ autoloadName: 'GameState', language: 'gdscript' }))).toEqual([0, 2]);
  expect(await badgeAfter(duplicateFile(fileNamed('b')))).toEqual([1, 2]);
  expect(await badgeAfter(deleteFile(fileNamed('b_2').id))).toEqual([0, 2]);
  expect(await badgeAfter(setAddonVersion(3))).toEqual([1, 1]);
  expect(useProject.getState().files.map(({ name }) => name)).toEqual(['b', 'c']);
});
