import { writeOver } from '@/lib/editing/change';
import { saveNow } from '@/store/autosave-store';
import { Editor } from '@/store/editor-store';
import { fixesForAllLike, stepForFix } from '@/store/fix-actions';
import { StepHistory } from '@/store/step-history';
import { analysed } from '@/store/workspace-store';
import { writerIn } from './support/editor';
import { brief } from './support/lint';
import { fileNamed, importAndOpen, installServices } from './support/services';
import { reportIn, retype, textIn } from './support/workspace';

const inn = (cue, jump = 'END') => `~ start\n=> ${jump}\n~ ${cue}`;
const road = (cue, alias = 'inn') => `import "res://inn.dialogue" as ${alias}\n~ start\n=> ${alias}/${cue}`;
const both = () => [textIn('inn'), textIn('road')];
const first = (name) => reportIn(name).problems[0];

beforeEach(async () => {
  await installServices();
  await importAndOpen({ 'inn.dialogue': inn('hall'), 'road.dialogue': road('hall') });
});
afterEach(saveNow);

describe('a retyped cue that another file jumps to', () => {
  test('is reported on its own line, until the jumps follow', async () => {
    await retype('inn', inn('great_hall'));
    expect([
      brief(reportIn('inn').problems),
      first('inn').message,
      first('inn').fixes.map(({ title }) => title),
    ]).toEqual([
      ['3 unknown_jump warning'],
      `road.dialogue still jumps to "hall", this cue's old name.`,
      ['Point the jump at "great_hall"', 'Change back to "hall"'],
    ]);
    await stepForFix(first('inn'), first('inn').fixes[0]).apply();
    expect([both(), (await analysed()).counts]).toMatchObject([
      [inn('great_hall'), road('great_hall')],
      { error: 0, warning: 0 },
    ]);
  });

  test('is shown at the first pause, unless the typing may be on its way back to the old name', async () => {
    const writer = await writerIn(fileNamed('inn'), inn('hall').length);
    const shown = () => [writer.editor.state.isWaiting, brief(writer.editor.state.problems)];
    await writer.type('⌫⌫');
    expect(shown()).toEqual([true, []]);
    await writer.type('ven');
    expect(shown()).toEqual([false, ['3 unknown_jump warning']]);
    writer.close();
  });

  test('counts the files, and is followed in each under its alias, and in its own', async () => {
    await importAndOpen({
      'inn.dialogue': inn('hall', 'hall'),
      'road.dialogue': `${road('hall')}\n~ again\n=> inn/hall`,
      'town.dialogue': road('hall', 'pub'),
    });
    await retype('inn', inn('bar', 'hall'));
    const problem = reportIn('inn').problems[1];
    expect([problem.message, problem.fixes[0].title]).toEqual([
      `2 other files still jump to "hall", this cue's old name.`,
      'Point all 4 jumps at "bar"',
    ]);
    await stepForFix(problem, problem.fixes[0]).apply();
    expect([textIn('inn'), textIn('town')]).toEqual([inn('bar', 'bar'), road('bar', 'pub')]);
  });

  test('is quiet when only its own file jumps to it, or the other has been mended', async () => {
    await retype('inn', inn('hall', 'hall'), inn('bar', 'hall'));
    await retype('road', road('bar'));
    expect(brief(reportIn('inn').problems)).toEqual(['2 unknown_jump error']);
  });

  test("is not followed to another cue's name, where the jumps would reach the other", async () => {
    await retype('inn', inn('start'));
    expect(reportIn('inn').problems.map(({ code }) => code)).toEqual(['duplicate_cue']);
    expect(first('road').fixes.filter(({ isGuess }) => !isGuess)).toEqual([]);
  });
});

describe('a rename and its following are one undo', () => {
  let editor;
  let close;

  function open(name) {
    editor = new Editor(fileNamed(name), textIn(name), () => undefined);
    close = editor.connect();
  }

  async function append(...pieces) {
    for (const piece of pieces) {
      editor.act((text) => writeOver({ start: text.length, end: text.length }, piece));
      await analysed();
    }
  }

  const follow = (name) => editor.perform(stepForFix(first(name), first(name).fixes[0]));

  afterEach(() => close?.());

  test("in the cue's Editor, however many entries the typing took", async () => {
    open('inn');
    editor.act(() => writeOver({ start: 0, end: 0 }, '# Note\n'));
    await append('_', 'of', '_fame');
    await follow('inn');
    await editor.undo();
    expect([both(), editor.state.selection.end <= textIn('inn').length]).toEqual([
      [`# Note\n${inn('hall')}`, road('hall')],
      true,
    ]);
    await editor.undo();
    expect([textIn('inn'), editor.state.canUndo]).toEqual([inn('hall'), false]);
    await editor.redo();
    await editor.redo();
    expect(both()).toEqual([`# Note\n${inn('hall_of_fame')}`, road('hall_of_fame')]);
  });

  test('and typing that came between them is kept, and can still be undone', async () => {
    open('inn');
    await append('way', '\nMira: Hello.');
    await follow('inn');
    await editor.undo();
    expect(both()).toEqual([`${inn('hall')}\nMira: Hello.`, road('hall')]);
    while (editor.state.canUndo) await editor.undo();
    expect(both()).toEqual([inn('hall'), road('hall')]);
  });

  test("in the other file's Editor", async () => {
    await retype('inn', inn('bar'));
    open('road');
    await follow('road');
    await editor.undo();
    expect(both()).toEqual([inn('hall'), road('hall')]);
  });

  test('by Fix all, in All problems', async () => {
    await retype('inn', inn('hall', 'hall'), inn('bar', 'hall'));
    const history = new StepHistory();
    await history.perform((await fixesForAllLike(first('road'))).offers[0].step, 'Fix all');
    await history.undo();
    expect(both()).toEqual([inn('hall', 'hall'), road('hall')]);
    await history.redo();
    expect(both()).toEqual([inn('bar', 'bar'), road('bar')]);
  });
});
