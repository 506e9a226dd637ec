import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveNow } from '@/store/autosave-store';
import { createFile, deleteFile } from '@/store/file-actions';
import { setAddonVersion } from '@/store/project-actions';
import { currentProject, openProject } from '@/store/project-store';
import { services } from '@/store/services';
import { useSettings } from '@/store/settings-store';
import { analysed, linted, lintNow, setText, useWorkspace } from '@/store/workspace-store';
import { brief } from './support/lint';
import { fileNamed, importAndOpen, installServices } from './support/services';
import { openSqlite } from './support/sqlite';
import { reopen, reportIn, retype, textIn } from './support/workspace';

let connection;
const totals = async () => (await analysed()).counts;

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  useSettings.setState(useSettings.getInitialState());
  await importAndOpen({
    'inn.dialogue': '~ hall\nMira: Hello.\n=> END',
    'road.dialogue': 'import "res://inn.dialogue" as inn\n~ start\n=> inn/hall',
    'slips.dialogue': '~ start\n=>END\n~ start',
  });
});

afterEach(async () => {
  connection.failOn = null;
  await saveNow();
});

test("an edit changes its importers' problems, and leaves other files' reports the same objects", async () => {
  const untouched = reportIn('slips');
  await retype('inn', '~ hall\nMira: Hello again.\n=> END');
  expect(reportIn('slips')).toBe(untouched);
  await retype('inn', 'Mira: Hello again.');
  expect([brief(reportIn('road').problems), (await totals()).error]).toEqual([['3 unknown_jump error'], 2]);
});

test('files that come and go are counted, and a deleted text is let go', async () => {
  await createFile('more', '=> nowhere');
  expect((await totals()).error).toBe(2);
  await deleteFile(fileNamed('slips').id);
  expect([await totals(), useWorkspace.getState().texts.size]).toEqual([
    { error: 1, warning: 0, ignored: 0, switchedOff: 0 },
    3,
  ]);
});

test('a stored change to the project does not bring back an older text', async () => {
  setText(fileNamed('inn').id, 'Typed');
  await setAddonVersion(3);
  expect([(await analysed()).project.version, textIn('inn')]).toEqual([3, 'Typed']);
});

test('typing that storage refuses is still there after a visit to another project', async () => {
  connection.failOn = (statement) => statement.includes('"content" = ');
  await retype('inn', 'Typed');
  await saveNow();
  await reopen();
  expect(textIn('inn')).toBe('Typed');
});

test('a project opened while another is loading shows only its own files', async () => {
  const first = currentProject().id;
  await importAndOpen({ 'other.dialogue': '=> lost' });
  await Promise.all([openProject(first), openProject(currentProject().id)]);
  expect([...(await analysed()).texts.values()]).toEqual(['=> lost']);
});

test('switching warnings off counts them apart, and the stored counts still hold them', async () => {
  useSettings.setState({ warningsOn: false });
  expect(await totals()).toEqual({ error: 1, warning: 0, ignored: 0, switchedOff: 1 });
  await reopen();
  expect(fileNamed('slips')).toMatchObject({ errorCount: 1, warningCount: 1 });
});

test("a save does not wait for a large project's counts to be stored", async () => {
  await importAndOpen(Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`f${index}.dialogue`, '=> lost'])));
  const storedErrors = async () => {
    const files = await services.repository.read((tables) => tables.files.listSummaries(currentProject().id));
    return files.filter(({ errorCount }) => errorCount === 1).length;
  };
  setText(fileNamed('f0').id, '=> still_lost');
  await saveNow();
  expect(await storedErrors()).toBeLessThan(200);
  await new Promise((idle) => setTimeout(idle));
  expect(await storedErrors()).toBe(200);
});

test('texts that cannot be read give no verdict, and are tried again', async () => {
  connection.failOn = (statement) => statement.startsWith('select') && statement.includes('"content"');
  await expect(reopen()).rejects.toThrow('could not be read');
  expect(useWorkspace.getState()).toMatchObject({ status: 'failed', analysis: null });
  connection.failOn = null;
  expect((await totals()).error).toBe(1);
});

test('a key stops the lint that it outdates, and the next one gives the newest text its problems', async () => {
  const { id } = fileNamed('inn');
  const published = [];
  const stop = useWorkspace.subscribe(
    ({ analysis }, before) => analysis !== before.analysis && published.push(analysis),
  );
  // A clock that races makes lint pause at every chance.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  setText(id, '~ hall\n=> first');
  lintNow();
  setText(id, '~ hall\n=> second');
  await linted();
  expect(published).toEqual([]);
  await analysed();
  clock.mockRestore();
  stop();
  expect(published.map(({ reports }) => reports.get(id).problems[0].subject)).toEqual(['second']);
});
