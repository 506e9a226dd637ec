import { shareAll } from '@/store/export-actions';
import {
  atDesk,
  disk,
  held,
  openGame,
  questionsIn,
  saveAll,
  story,
  told,
  type,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, importMore, installServices, writer } from './support/services';
import { zipOf } from './support/zips';

const A = 'story/a.dialogue';
const gameZip = async (text) => ({ 'week.zip': await zipOf({ 'project.godot': '', [A]: text }) });

beforeEach(() => installServices());

describe('after an edit that was saved to the folder', () => {
  beforeEach(async () => {
    await openGame({ a: 'Old' });
    type(A, 'Edited');
    await saveAll();
  });

  test.each([
    ["last week's zip", async (answers) => importMore(await gameZip('Old'), answers)],
    ['a zip of the dialogue', async (answers) => importMore({ 'd.zip': await zipOf(story({ a: 'Old' })) }, answers)],
    ['a loose file', (answers) => importMore({ 'a.dialogue': 'Old' }, answers)],
    ['the old text, restored at the desk', (answers) => (atDesk({ a: 'Old' }), updateFromFolder(answers))],
  ])('%s is a question, and the edit stays and saves', async (_, bringIn) => {
    expect(await questionsIn(bringIn)).toEqual([`older ${A}`]);
    expect(await held()).toEqual({ [A]: 'Edited' });
    type(A, 'Edited again');
    expect(told(await saveAll())).toEqual([`written ${A}`]);
  });

  test('the older text can be taken, and the newer is then the older one', async () => {
    atDesk({ a: 'Old' });
    await updateFromFolder({ conflicts: async () => ['theirs'] });
    atDesk({ a: 'Edited' });
    expect([await questionsIn(updateFromFolder), await held()]).toEqual([[`older ${A}`], { [A]: 'Old' }]);
  });

  test("a teammate's zip with a text of their own is a question, unless it has every line of the edit", async () => {
    const conflicts = jest.fn(async () => ['mine']);
    await importMore(await gameZip('Old, with their change'), { conflicts });
    await importMore(await gameZip('Edited\nand carried on'), { conflicts });
    expect(conflicts.mock.calls).toMatchObject([[[{ kind: 'saved', mine: 'Edited' }]]]);
    expect(await held()).toEqual({ [A]: 'Edited\nand carried on' });
  });

  test('a new text in the folder is taken with no question', async () => {
    atDesk({ a: 'Desk' });
    expect([await questionsIn(updateFromFolder), await held()]).toEqual([[], { [A]: 'Desk' }]);
  });
});

test('zips that follow one another are taken, and every earlier one is then a question', async () => {
  await importAndOpen(await gameZip('One'));
  const bringIn = (text) => questionsIn(async (answers) => importMore(await gameZip(text), answers));
  const asked = [];
  for (const text of ['Two', 'Three', 'One', 'Two', 'Four']) asked.push((await bringIn(text)).length);
  expect([asked, await held()]).toEqual([[0, 0, 1, 1, 0], { [A]: 'Four' }]);
});

test('a text that was shared long ago is an older one too', async () => {
  await openGame({ a: 'Old' });
  for (const text of ['First', 'Second']) {
    type(A, text);
    await shareAll(writer());
  }
  await saveAll();
  atDesk({ a: 'First' });
  expect(await questionsIn(updateFromFolder)).toEqual([`older ${A}`]);
});

test('what a zip brought is not undone by a folder that has yet to get it, and is saved there', async () => {
  await openGame({ a: 'Old' });
  await importMore(await gameZip('Zipped'));
  expect([await questionsIn(updateFromFolder), await held()]).toEqual([[], { [A]: 'Zipped' }]);
  await saveAll();
  expect(disk()[`game/${A}`]).toBe('Zipped');
});
