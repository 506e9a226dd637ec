import * as fc from 'fast-check';
import { describeCounts, followIgnores, NO_PROBLEMS, verdictOn } from '@/lib/problems';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveNow } from '@/store/autosave-store';
import { deleteFile } from '@/store/file-actions';
import { ignoreWarning, restoreIgnores, stopIgnoring } from '@/store/ignore-actions';
import { currentProject } from '@/store/project-store';
import { services } from '@/store/services';
import { useSettings } from '@/store/settings-store';
import { Step } from '@/store/step';
import { StepHistory } from '@/store/step-history';
import { analysed } from '@/store/workspace-store';
import { fileNamed, importAndOpen, importMore, installServices, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { reopen, reportIn, retype } from './support/workspace';
import { zipOf } from './support/zips';

const SCENE = '~ start\nMira: One.\n=>END\n~ next\nMira: Two.\n=>END';

let connection;
const lines = () => ['problems', 'ignored'].map((list) => reportIn('a')[list].map(({ line }) => line));
const stored = () => services.repository.read((tables) => tables.ignores.listInProject(currentProject().id));
const gameZip = async (text) => ({ 'game.zip': await zipOf({ 'talk/a.dialogue': text }) });

describe('an ignored warning', () => {
  beforeEach(async () => {
    connection = await openSqlite();
    await installServices(await openSqliteRepository(connection));
    useSettings.setState(useSettings.getInitialState());
    await importAndOpen(await gameZip(SCENE));
    await ignoreWarning(reportIn('a').problems[1]);
    await analysed();
  });
  afterEach(saveNow);

  test('is counted apart from its twin, leaves the script alone, and lasts through a launch', async () => {
    await reopen();
    expect([lines(), describeCounts(reportIn('a').counts)]).toEqual([[[3], [6]], '1 warning, 1 ignored']);
    expect(await storedText('a')).toBe(SCENE);
  });

  test('follows its line through typing, and is stored there', async () => {
    await retype('a', `# One\n# Two\n# Three\n${SCENE}`);
    await saveNow();
    await reopen();
    expect(lines()).toEqual([[6], [9]]);
  });

  test('follows its line through an update that reorders the scenes', async () => {
    await importMore(await gameZip('~ next\nMira: Two.\n=>END\n~ start\nMira: One, at the desk.\n=>END\n'));
    await analysed();
    expect(lines()).toEqual([[6], [3]]);
  });

  test('ends when its line changes', async () => {
    await retype('a', `${SCENE} `);
    expect([lines(), await stored()]).toEqual([[[3, 6], []], []]);
  });

  test.each([
    ['changed', `${SCENE} `],
    ['deleted', SCENE.replace(/\n=>END$/, '')],
    ['deleted with all the rest', ''],
  ])('comes back, and is stored again, when its line is %s and that is undone', async (_, text) => {
    await retype('a', text, `# Note\n${text}`, `# Note\n${SCENE}`);
    expect(lines()).toEqual([[4], [7]]);
    await saveNow();
    await reopen();
    expect(lines()).toEqual([[4], [7]]);
  });

  test('comes back when the step that ended it is undone, and ends again on Redo', async () => {
    const history = new StepHistory();
    const texts = [{ fileId: fileNamed('a').id, from: SCENE, to: SCENE.replaceAll('=>END', '=> END') }];
    await history.perform(new Step({ texts }), 'Fix');
    await analysed();
    await history.undo();
    await analysed();
    expect(lines()).toEqual([[3], [6]]);
    await history.redo();
    await analysed();
    expect([lines(), await stored()]).toEqual([[[], []], []]);
  });

  test('can be restored after a launch, once, if its line is there again', async () => {
    const earlier = await stored();
    await retype('a', 'Gone');
    await saveNow();
    await reopen();
    await restoreIgnores(earlier);
    await analysed();
    expect(await stored()).toEqual([]);
    await retype('a', SCENE);
    await restoreIgnores(earlier);
    await analysed();
    await restoreIgnores(earlier);
    await analysed();
    expect([lines(), await stored(), reportIn('a').counts.ignored]).toEqual([[[3], [6]], earlier, 1]);
  });

  test('does not come back once it has been taken back', async () => {
    await stopIgnoring(reportIn('a').ignored[0]);
    await analysed();
    await retype('a', `${SCENE} `, SCENE);
    expect(lines()).toEqual([[3, 6], []]);
  });

  test('does not pass to its twin when its line is deleted', async () => {
    await retype('a', SCENE.replace(/\n=>END$/, ''), '# Note\n~ start\nMira: One.\n=>END\n~ next\nMira: Two!');
    expect(lines()).toEqual([[4], []]);
  });

  test('can be taken back', async () => {
    await stopIgnoring(reportIn('a').ignored[0]);
    await analysed();
    expect([lines(), await stored()]).toEqual([[[3, 6], []], []]);
  });

  test('goes with its file', async () => {
    await deleteFile(fileNamed('a').id);
    expect([(await analysed()).counts, await stored()]).toEqual([NO_PROBLEMS, []]);
  });

  test('is counted once when warnings are also switched off', async () => {
    useSettings.setState({ warningsOn: false });
    await analysed();
    expect(describeCounts(reportIn('a').counts)).toBe('1 warning switched off, 1 ignored');
  });

  test('shows again if storage refuses it', async () => {
    connection.failOn = (statement) => statement.startsWith('insert');
    await expect(ignoreWarning(reportIn('a').problems[0])).rejects.toThrow();
    await analysed();
    expect(lines()).toEqual([[3], [6]]);
  });

  test('does not cover another warning on its line', async () => {
    await retype('a', 'Mira: [wiat=1] Well [sped=2] then.');
    await ignoreWarning(reportIn('a').problems[0]);
    await analysed();
    expect(reportIn('a').problems.map(({ message }) => message)).toEqual([expect.stringContaining('sped')]);
  });
});

test('whatever happens to the other lines, an ignore stays on a line that reads the same', () => {
  const others = fc.array(fc.constantFrom('A', 'B', '', '=> END'), { maxLength: 8 });
  const property = fc.property(others, others, others, others, (above, below, nowAbove, nowBelow) => {
    const ignore = { line: above.length + 1, lineText: 'Aside' };
    const after = [...nowAbove, 'Aside', ...nowBelow].join('\n');
    const moved = [{ ...ignore, line: nowAbove.length + 1 }];
    for (const before of [[...above, 'Aside', ...below].join('\n'), undefined]) {
      expect(followIgnores([ignore], before, after)).toEqual(moved);
      expect(followIgnores([ignore], before, after.replace('Aside', 'Aside!'))).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [{}, { game: { usage: {} } }, 'No problems', /^Ready for the game, as far as lint can see/],
  [{}, { game: {} }, 'No problems', /^Lint sees nothing wrong. An earlier release .* add the checks/],
  [{}, { isEmpty: true }, 'No problems', /^Lint sees .* not been read, so no autoload or member was checked/],
  [{}, { isEmpty: false }, 'No problems', /^Lint sees .* not been read, so .* against the Game State/],
  [{ ignored: 1 }, { game: {} }, 'No errors', /^1 warning is not shown[^.]*\.$/],
  [{ ignored: 1, switchedOff: 2 }, { game: {} }, 'No errors', /^3 warnings are not shown.* in Settings/],
])('the verdict on %j, knowing %j, is "%s"', (counts, names, title, advice) => {
  expect(verdictOn({ ...NO_PROBLEMS, ...counts }, names)).toEqual({ title, advice: expect.stringMatching(advice) });
});
