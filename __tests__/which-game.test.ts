import { Cancelled } from '@/lib/files/job';
import { createFile } from '@/store/file-actions';
import { importIntoProject } from '@/store/import-actions';
import { currentProject, useProject } from '@/store/project-store';
import { Step } from '@/store/step';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import {
  fileAt,
  fillDisk,
  held,
  link,
  pickFolder,
  questionsIn,
  saveAll,
  sceneOf,
  told,
  under,
  updateFromFolder,
} from './support/round-trip';
import { importAndOpen, importMore, installServices, openAsProject, writer } from './support/services';
import { zipOf } from './support/zips';

const withGames = hasConformance ? test : test.skip;
const MAIN = 'story/main.dialogue';
const gameOf = (name, autoload, dialogue) => ({
  'project.godot': `[application]\n${name ? `config/name="${name}"` : ''}\n[autoload]\n${autoload}="*res://state.gd"\n`,
  'state.gd': `var of_${autoload}`,
  ...dialogue,
});
const LANTERN = gameOf('Lantern', 'GameState', { [MAIN]: sceneOf('Mira'), 'story/inn.dialogue': sceneOf('Tom') });
const refusing = () => jest.fn(async () => undefined);

function openFolder(files, answers) {
  fillDisk(under('game', files));
  return openAsProject('folder', answers);
}

beforeEach(() => installServices());

describe.each([
  ['zip', async (files, answers) => importMore({ 'other.zip': await zipOf(files) }, answers)],
  [
    'folder',
    (files, answers) => (
      fillDisk(under('other', files)),
      pickFolder('other'),
      importIntoProject('folder', writer(answers))
    ),
  ],
  ['folder to link', (files, answers) => (fillDisk(under('other', files)), link('other', answers))],
])("another game's %s", (_, bringIn) => {
  beforeEach(() => openFolder(LANTERN));

  test.each([
    ['name', gameOf('Dragon', 'GameState', { [MAIN]: sceneOf('Anne'), 'story/inn.dialogue': 'Inn' })],
    ['autoloads', gameOf('', 'Quests', { [MAIN]: sceneOf('Anne'), 'story/inn.dialogue': 'Inn' })],
    ['dialogue', { [MAIN]: sceneOf('Anne'), 'story/cave.dialogue': 'Cave' }],
  ])('is told by its %s, and changes nothing once cancelled', async (kind, files) => {
    const state = async () => [await held(), currentProject(), useProject.getState().game];
    const [before, otherGame] = [await state(), refusing()];
    await expect(bringIn(files, { otherGame })).rejects.toThrow(Cancelled);
    expect([otherGame.mock.calls[0][0].difference.kind, await state()]).toEqual([kind, before]);
  });

  test('is not the same game with every file rewritten', async () => {
    await bringIn({ ...LANTERN, [MAIN]: 'One', 'story/inn.dialogue': 'Two', 'story/new.dialogue': 'Three' });
    expect(currentProject().gameName).toBe('Lantern');
  });
});

test("another game's file replaces no text unasked, even once the writer has gone ahead", async () => {
  await openFolder(LANTERN);
  const zip = await zipOf(gameOf('Dragon', 'Quests', { [MAIN]: sceneOf('Anne') }));
  const bringIn = (answers) => importMore({ 'other.zip': zip }, { ...answers, otherGame: async () => true });
  expect(await questionsIn(bringIn)).toEqual([`unrelated ${MAIN}`]);
  expect(Object.values(await held())).toContain(sceneOf('Mira'));
});

test("a project that does not know its game's name yet learns it, and a new project takes any game", async () => {
  await openFolder(LANTERN);
  await new Step({ write: (tables, { id }) => tables.projects.update(id, { gameName: null }) }).apply();
  await updateFromFolder();
  expect(currentProject().gameName).toBe('Lantern');
  await importAndOpen({ 'notes.dialogue': 'Notes' });
  expect(told(await importIntoProject('folder', writer()))).toContain(`added ${MAIN}`);
});

withGames('no real game that shares a path with another is taken for it', async () => {
  const games = conformanceRows('real.jsonl').map(({ project }) => ({ 'project.godot': '', ...realGame(project) }));
  for (const [at, game] of games.entries()) {
    await installServices();
    await importAndOpen({ 'ours.zip': await zipOf(game) });
    const [path] = Object.keys(await held());
    const other = await zipOf({ ...games[(at + 1) % games.length], [path]: sceneOf('Stranger') });
    if (Object.keys(game).length + Object.keys(games[(at + 1) % games.length]).length > 4)
      await expect(importMore({ 'other.zip': other }, { otherGame: refusing() })).rejects.toThrow(Cancelled);
  }
});

describe('what Godot does not read', () => {
  const OLD = { [MAIN]: 'An old text', 'state.gd': 'var old' };

  test.each([
    ['a marked folder', { 'old/.gdignore': '', ...under('old', OLD) }, ''],
    ['a marked copy of the game', { 'old/.gdignore': '', ...under('old', { ...LANTERN, ...OLD }) }, ''],
    ['a folder beside the game', under('old', OLD), 'lantern'],
  ])('is skipped and named: %s', async (_, others, root) => {
    const report = await openFolder({ ...(root ? under(root, LANTERN) : LANTERN), ...others });
    expect(told(report)).toContain(`ignored old/${MAIN}`);
    expect([fileAt(MAIN).name, useProject.getState().files.length]).toEqual(['main', 2]);
    expect(useProject.getState().game.learnt).not.toContain('old');
  });

  test('is not offered as a place to save to', async () => {
    await openFolder({ ...LANTERN, 'old/.gdignore': '', 'old/cave.dialogue': 'Old' });
    await createFile('cave', 'New');
    const places = jest.fn(writer().places);
    expect(told(await saveAll({ places }))).toContain('written story/cave.dialogue');
    expect(places.mock.calls[0][0].folders).toEqual(['', 'story']);
  });

  test('does not count towards the limit of files', async () => {
    const old = Array.from({ length: 2001 }, (_, n) => [`old${n}/.gdignore`, `old${n}/a.dialogue`]).flat();
    await importAndOpen({
      'game.zip': await zipOf({ ...LANTERN, ...Object.fromEntries(old.map((path) => [path, ''])) }, 'STORE'),
    });
    expect(useProject.getState().files).toHaveLength(2);
  });
});

test.each(['game backup', 'game/backup'])(
  'a second game, at %s, is a question that the folder asks once',
  async (backup) => {
    const whichGame = jest.fn(async () => 'game');
    await openFolder(
      { ...under('game', LANTERN), ...under(backup, gameOf('Lantern', 'Old', { [MAIN]: 'Old' })) },
      { whichGame },
    );
    await updateFromFolder();
    expect(whichGame.mock.calls.map(([{ roots }]) => roots)).toEqual([['game', backup]]);
    expect([(await held())[MAIN], useProject.getState().game.learnt]).toEqual([
      sceneOf('Mira'),
      expect.stringContaining('of_GameState'),
    ]);
  },
);
