import { groupByCause, mergeFixes, rowsOf } from '@/lib/problems';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { saveNow } from '@/store/autosave-store';
import { fixesForAllLike, stepForFix } from '@/store/fix-actions';
import { ignoreWarning } from '@/store/ignore-actions';
import { currentProject, useProject } from '@/store/project-store';
import { Step } from '@/store/step';
import { writeDeclarations } from '@/store/state-actions';
import { StepHistory } from '@/store/step-history';
import { analysed } from '@/store/workspace-store';
import { importAndOpen, installServices, storedText } from './support/services';
import { openSqlite } from './support/sqlite';
import { reportIn, retype, textIn } from './support/workspace';

let connection;
let history;
const firstIn = (name) => reportIn(name).problems[0];

async function fixAll(problem) {
  const [best] = (await fixesForAllLike(problem)).offers;
  await history.perform(best.step, best.fix.title);
  await analysed();
  return best;
}

beforeEach(async () => {
  connection = await openSqlite();
  await installServices(await openSqliteRepository(connection));
  history = new StepHistory();
});
afterEach(saveNow);

describe('Fix all', () => {
  const FILES = {
    a: '~ tavern\n- A => tavren\n- B => tavren\n- C => tavern',
    b: '~ tavern\nHi.\n=> tavren',
    c: '~ tavre\nHi.\n=> tavren',
  };
  const texts = () => Object.keys(FILES).map(textIn);
  beforeEach(() => importAndOpen(Object.fromEntries(Object.entries(FILES).map(([n, t]) => [`${n}.dialogue`, t]))));

  test('writes the same name wherever it fits, and no other name elsewhere', async () => {
    const { uses, step } = await fixAll(firstIn('a'));
    expect([uses, step.texts.length, await storedText('b')]).toEqual([3, 2, '~ tavern\nHi.\n=> tavern']);
    expect(texts()).toEqual([FILES.a.replaceAll('tavren', 'tavern'), '~ tavern\nHi.\n=> tavern', FILES.c]);
  });

  test('is undone and redone as one step', async () => {
    await fixAll(firstIn('a'));
    const fixed = texts();
    await history.undo();
    expect([texts(), await storedText('b')]).toEqual([Object.values(FILES), FILES.b]);
    await history.redo();
    expect([texts(), history.store.getState().news]).toEqual([fixed, 'Redone: Change to "tavern"']);
  });

  test('never spreads a guess', async () => {
    const { offers } = await fixesForAllLike(firstIn('a'));
    expect(firstIn('a').fixes.at(-1)).toMatchObject({ title: 'Create cue "tavren"', isGuess: true });
    expect(offers.map(({ fix }) => fix.title)).toEqual(['Change to "tavern"']);
  });

  test('is not undone over later typing, and then no longer blocks the steps before it', async () => {
    await history.perform(stepForFix(firstIn('c'), firstIn('c').fixes[0]), 'One');
    await analysed();
    await fixAll(firstIn('a'));
    await retype('b', 'Newer');
    await expect(history.undo()).rejects.toThrow('b.dialogue has been edited');
    expect(textIn('a')).not.toContain('tavren');
    await history.undo();
    expect(textIn('c')).toBe(FILES.c);
  });

  test('refuses a problem of a text that has since changed', async () => {
    const stale = firstIn('a');
    await retype('a', `# Note\n${FILES.a}`);
    await expect(fixesForAllLike(stale)).rejects.toThrow('The text has changed');
  });
});

test('Fix all mends a fault with no name line by line, and leaves an ignored one', async () => {
  await importAndOpen({ 'a.dialogue': '~ a\n=>END\n~ b\n=>END', 'b.dialogue': '~ c\nHi.\n=>c' });
  await ignoreWarning(firstIn('a'));
  await fixAll(firstIn('a'));
  expect([textIn('a'), textIn('b')]).toEqual(['~ a\n=>END\n~ b\n=> END', '~ c\nHi.\n=> c']);
});

test('slips of different keywords are different causes', async () => {
  await importAndOpen({ 'a.dialogue': 'doo give("key")\nser gold = 5\nDo give("map")' });
  await fixAll(firstIn('a'));
  expect(textIn('a')).toBe('do give("key")\nser gold = 5\ndo give("map")');
});

test('Fix all mends a misspelt tag whatever its value, and says that the fixes differ', async () => {
  await importAndOpen({ 'a.dialogue': 'Mira: One[wiat=1].\nMira: Two[wiat=2].' });
  const { fix } = await fixAll(firstIn('a'));
  expect([fix.title, textIn('a')]).toEqual([
    'Change to "[wait=1]" and the like',
    'Mira: One[wait=1].\nMira: Two[wait=2].',
  ]);
});

test('Fix all gives each use of one line id an id of its own', async () => {
  await importAndOpen({ 'a.dialogue': 'A. [ID:k]\nB. [ID:k]\nC. [ID:k]', 'b.dialogue': 'D. [ID:k]' });
  const { uses } = await fixAll(firstIn('a'));
  const ids = ['a', 'b'].flatMap((name) => textIn(name).match(/ID:\w+/g));
  expect([uses, new Set(ids).size, (await analysed()).counts.error]).toEqual([4, 4, 0]);
});

test('Fix all declares every member that an unknown global is asked for, and Undo takes them all back', async () => {
  await importAndOpen({
    'a.dialogue': 'do Audio.play("bell")\ndo Audio.stop()',
    'b.dialogue': 'do Audio.play("door")',
  });
  await new Step({ write: (tables, project) => writeDeclarations(tables, project, [{ autoloadName: 'Inn' }]) }).apply();
  await analysed();
  const declared = () => useProject.getState().globals.map(({ members }) => members.map(({ name }) => name));
  const { fix } = await fixAll(firstIn('a'));
  expect([fix.title, declared(), (await analysed()).counts.warning]).toEqual([
    'Declare Audio.play and 1 more',
    [[], ['play', 'stop']],
    0,
  ]);
  await history.undo();
  expect(declared()).toEqual([[]]);
});

test('a fix of the project is undone too, and changes nothing when storage refuses it', async () => {
  await importAndOpen({ 'a.dialogue': '- Pay [if rich]\n- Go' });
  const toVersion3 = () => {
    const fix = firstIn('a').fixes.find(({ kind }) => kind === 'version');
    return history.perform(stepForFix(firstIn('a'), fix), fix.title);
  };
  connection.failOn = (statement) => statement.includes('"updated_at" = ');
  await expect(toVersion3()).rejects.toThrow();
  connection.failOn = null;
  expect([(await analysed()).project.version, history.store.getState().past]).toEqual([4, []]);
  await toVersion3();
  expect(currentProject().addonVersion).toBe(3);
  await history.undo();
  expect(currentProject().addonVersion).toBe(4);
});

describe('a renamed cue', () => {
  const inn = (cue) => `~ start\n- In => tavern\n- Out => END\n${cue}\nMira: Ale?\nMira: Or wine?\n=> END`;
  const importer = (alias) => `import "res://inn.dialogue" as ${alias}\n~ start\n=> ${alias}/tavern`;
  const firstFixes = () => ['inn', 'road'].map((name) => firstIn(name).fixes[0].title);
  beforeEach(() =>
    importAndOpen({
      'inn.dialogue': inn('~ tavern'),
      'road.dialogue': importer('inn'),
      'town.dialogue': importer('pub'),
      'other.dialogue': '~ start\n=> tavern',
    }),
  );

  test.each([
    ['at once', [inn('~ bar')]],
    ['key by key, through an empty name', ['~ tav', '~ ', '~', '~ b', '~ bar'].map(inn)],
    ['twice', ['~ cellar', '~ bar'].map(inn)],
    ['with other edits', [`# New\n${inn('~ bar')}\n`]],
    ['before other edits', [inn('~ bar'), `# New\n\n${inn('~ bar')}`]],
  ])('is followed by the first fix when retyped %s', async (_, texts) => {
    await retype('inn', ...texts);
    expect(firstFixes()).toEqual(Array(2).fill('Point all 3 jumps at "bar"'));
  });

  test.each(['inn', 'road'])('is followed in every file from %s, under each alias', async (name) => {
    await retype('inn', inn('~ bar'));
    const { step } = await fixAll(firstIn(name));
    expect([step.texts.length, textIn('town'), textIn('other')]).toEqual([
      3,
      importer('pub').replace('tavern', 'bar'),
      '~ start\n=> tavern',
    ]);
    expect((await analysed()).counts.error).toBe(1);
  });

  test('is not made up when the scene was deleted and another written elsewhere', async () => {
    await retype('inn', '~ stable\nTom: Hay.\n=> END\n~ start\n- In => tavern\n- Out => END');
    expect(firstIn('inn').fixes.filter(({ isGuess }) => !isGuess)).toEqual([]);
  });

  test('is forgotten once the old name is back', async () => {
    await retype('inn', inn('~ bar'), inn('~ tavern'), `${inn('~ tavern')}\n~ bar`, `${inn('# Gone')}\n~ bar`);
    expect(firstIn('inn').fixes.filter(({ isGuess }) => !isGuess)).toEqual([]);
  });
});

test('Fix all goes by remedy, and never by what a title starts with', async () => {
  const problem = (start, fix) => ({
    fixes: [{ kind: 'edit', edits: [{ fileId: 'a', start, end: start, text: ' ' }], ...fix }],
  });
  const group = [
    problem(0, { title: 'Add the space', remedy: 'space after colon' }),
    problem(1, { title: 'Add a space after "Tom:"', remedy: 'space after colon' }),
    problem(2, { title: 'Add the space', remedy: 'space after arrow' }),
    problem(3, { title: 'Add the colon' }),
    problem(4, { title: 'Add the space', remedy: 'space after colon', isGuess: true }),
  ];
  const [{ fix }] = await mergeFixes(group[0], group);
  expect([fix.title, fix.edits.map(({ start }) => start)]).toEqual(['Add the space and the like', [0, 1]]);
});

test("Fix all for a speaker's missing space does not make narration into speech", async () => {
  const text = 'Mira: Hi.\nMira: So.\nMira:Well.\nMira:Yes.\nMira Levenor has joined the party!';
  await importAndOpen({ 'a.dialogue': text });
  await fixAll(firstIn('a'));
  expect(textIn('a')).toBe(text.replace(/:(?=\w)/g, ': '));
});

test('of two fixes that overlap, only the first is made', async () => {
  const problem = (start, end) => ({
    subject: '',
    fixes: [{ kind: 'edit', title: 'Mend', edits: [{ fileId: 'a', start, end, text: `${start}` }] }],
  });
  const group = [problem(4, 8), problem(6, 9), problem(4, 4), problem(8, 9), problem(0, 4)];
  const [{ fix, uses }] = await mergeFixes(group[0], group);
  expect([uses, fix.edits.map(({ start }) => start)]).toEqual([3, [0, 4, 8]]);
});

test("a project's list has errors first, one row a cause, and unfolds in file order", async () => {
  await importAndOpen({ 'a.dialogue': '~ a\n=>END\n~ b\n=> lost', 'b.dialogue': '~ a\n- A => gone\n- B => lost' });
  const groups = groupByCause([...(await analysed()).reports.values()].flatMap(({ problems }) => problems));
  const listed = (unfolded) => rowsOf(groups, new Set(unfolded)).map(({ problem }) => problem.line);
  expect([listed([]), listed([groups[0].key])]).toEqual([
    [4, 2, 2],
    [4, 3, 2, 2],
  ]);
  expect(groups.map(({ problems }) => problems[0].severity)).toEqual(['error', 'error', 'warning']);
});
