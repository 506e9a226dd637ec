import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { cursorOf, Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { useSettings } from '@/store/settings-store';
import { Step } from '@/store/step';
import { analysed, setText, textOf } from '@/store/workspace-store';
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
  editor = new Editor(fileNamed('a'), await textOf(id), (message) => refusals.push(message));
  close = editor.connect();
}

const append = (typed) => editor.type(editor.state.document.shown + typed);
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
/** Lint lets the screen draw between its pieces, which takes timers. */
const settle = async (work) => (await Promise.allSettled([work, wait(200)]), work);
const text = () => editor.state.document.text;
const fixTitled = (title) => {
  const problem = editor.state.problems.find(({ fixes }) => fixes.some((fix) => title.test(fix.title)));
  return editor.applyFix(
    problem,
    problem.fixes.find((fix) => title.test(fix.title)),
  );
};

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
  expect([brief(editor.state.problems), editor.state.counts.error, await storedText('a')]).toEqual([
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

test('a fix is one undo step, and still lands right after more typing', async () => {
  await open('~ tavern\nMira: Hi.\n=> tavren');
  const [problem] = editor.state.problems;
  editor.type(`# note\n${editor.state.document.shown}`);
  await settle(editor.applyFix(problem, problem.fixes[0]));
  expect([editor.state.document.text, editor.state.problems]).toEqual(['# note\n~ tavern\nMira: Hi.\n=> tavern', []]);
  await settle(editor.undo());
  expect(editor.state.document.text).toBe('# note\n~ tavern\nMira: Hi.\n=> tavren');
});

test('a fix leaves the cursor after it, and its undo puts the cursor back', async () => {
  await open('~ tavern\n=> tavren\nBye.');
  await settle(fixTitled(/tavern/));
  expect(editor.state.selection.end).toBe('~ tavern\n=> tavern'.length);
  await settle(editor.undo());
  expect(editor.state.selection.end).toBe(0);
});

test('Undo after Declare takes back the declaration and keeps the typed line', async () => {
  await open('');
  const members = () => useProject.getState().globals[0].members.map(({ name }) => name);
  const global = { id: services.newId(), autoloadName: 'Inn', language: 'gdscript', shortcut: false };
  await settle(new Step({ write: (tables, { id }) => tables.globals.save({ ...global, projectId: id }) }).apply());
  append('do Inn.pour()');
  await wait(300);
  await settle(fixTitled(/^Declare/));
  expect([members(), editor.state.problems]).toEqual([['pour'], []]);
  await settle(editor.undo());
  expect([members(), text(), brief(editor.state.problems)]).toEqual([
    [],
    'do Inn.pour()',
    ['1 unknown_member warning'],
  ]);
  await settle(editor.undo());
  expect(text()).toBe('');
  await settle(editor.redo());
  await settle(editor.redo());
  expect([members(), text()]).toEqual([['pour'], 'do Inn.pour()']);
});

describe('a step across files', () => {
  const both = async () => [text(), await textOf(fileNamed('b').id)];
  const rename = (write) => {
    const texts = ['a', 'b'].map((name) => ({ fileId: fileNamed(name).id, from: `${name} old`, to: `${name} new` }));
    return editor.perform(new Step({ texts, write }));
  };
  const toVersion3 = (tables, { id }) => tables.projects.update(id, { addonVersion: 3 });

  beforeEach(async () => {
    await open('a', { 'b.dialogue': 'b old' });
    append(' old');
  });

  test('is undone and redone whole, in turn with typing', async () => {
    await settle(rename(toVersion3));
    append('!');
    await settle(editor.undo());
    expect([...(await both()), editor.version]).toEqual(['a new', 'b new', 3]);
    await settle(editor.undo());
    expect([...(await both()), editor.version]).toEqual(['a old', 'b old', 4]);
    await settle(editor.redo());
    expect([...(await both()), editor.version]).toEqual(['a new', 'b new', 3]);
  });

  test('can be undone before it has been stored', async () => {
    await settle(Promise.all([rename(toVersion3), editor.undo(), editor.undo()]));
    expect([...(await both()), editor.version, editor.state.canUndo]).toEqual(['a', 'b old', 4, false]);
  });

  test('leaves the history as it was when storage refuses it', async () => {
    connection.failOn = (statement) => statement.startsWith('update "projects"');
    await expect(settle(rename(toVersion3))).rejects.toThrow();
    connection.failOn = null;
    expect(await both()).toEqual(['a old', 'b old']);
    await settle(editor.undo());
    expect([text(), editor.state.canUndo]).toEqual(['a', false]);
  });

  test('is not undone over later work in the other file', async () => {
    await settle(rename());
    setText(fileNamed('b').id, 'b newer');
    await expect(settle(editor.undo())).rejects.toThrow('b.dialogue has been edited');
    expect([...(await both()), editor.state.canRedo]).toEqual(['a new', 'b newer', false]);
  });
});

test('a change from elsewhere is shown, keeps the cursor with its text, and can be undone', async () => {
  await open('One');
  append('\nTwo');
  await settle(new Step({ texts: [{ fileId: editor.fileId, from: 'One\nTwo', to: 'Zero\nOne\nTwo' }] }).apply());
  expect([text(), editor.state.selection.end]).toEqual(['Zero\nOne\nTwo', 12]);
  await settle(editor.undo());
  await settle(editor.undo());
  expect([text(), (await settle(analysed())).texts.get(editor.fileId)]).toEqual(['One', 'One']);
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
  expect(editor.state.counts).toMatchObject({ error: 1, warning: 0, switchedOff: 1 });
});
