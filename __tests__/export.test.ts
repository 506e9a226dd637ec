import { linkFolder, saveFilesToFolder, saveStubToFolder, shareAll } from '@/store/export-actions';
import { editProject } from '@/store/library-store';
import { saveGlobal } from '@/store/project-actions';
import { currentProject, openProject, useProject } from '@/store/project-store';
import { setText } from '@/store/script-store';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import { fileNamed, importAndOpen, installServices } from './support/services';
import { unzip, zipOf } from './support/zips';

const withGames = hasConformance ? test : test.skip;
let gateway;

const fillFolder = (files) =>
  Object.entries(files).forEach(([path, text]) => gateway.folder.set(path, Buffer.from(text)));
const folderTexts = () =>
  Object.fromEntries([...gateway.folder].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]));
const allButForeign = async (plan) => plan.filter(({ finds }) => finds !== 'foreign');
const saveAll = (confirm = allButForeign) => saveFilesToFolder(useProject.getState().files, confirm);

async function planOfSave() {
  let seen;
  await saveAll(async (plan) => ((seen = plan), []));
  return seen.map(({ path, finds }) => `${path} ${finds}`);
}

beforeEach(async () => {
  gateway = await installServices();
});

test('the zip is named after the project, made safe as a file name', async () => {
  await importAndOpen({ 'a.dialogue': 'A' });
  await editProject(currentProject().id, '../Act 1: "Inn"', 4);
  await openProject(currentProject().id);
  await shareAll();
  expect(gateway.shared[0].name).toBe('.._Act 1_ _Inn_.zip');
});

test('a file from a zip goes back to its path, with or without the folder that wrapped it, and others go to the top', async () => {
  await importAndOpen({
    'g.zip': await zipOf({ 'game/a/intro.dialogue': 'A', 'game/b/intro.dialogue': 'B', 'game/c/intro.dialogue': 'C' }),
    'new.dialogue': 'N',
  });
  fillFolder({ 'game/a/intro.dialogue': '\uFEFFA', 'b/intro.dialogue': 'B', 'intro.dialogue': 'unrelated' });
  setText(fileNamed('intro_2').id, 'B2');
  expect(await planOfSave()).toEqual([
    'game/a/intro.dialogue same',
    'b/intro.dialogue ours',
    'intro_3.dialogue nothing',
    'new.dialogue nothing',
  ]);
});

test('two files never land on one path', async () => {
  await importAndOpen({ 'g.zip': await zipOf({ 'a/intro.dialogue': 'A', 'intro.dialogue': 'Top' }) });
  fillFolder({ 'intro.dialogue': 'Top' });
  await saveAll();
  expect(Object.values(folderTexts()).sort()).toEqual(['A', 'Top']);
});

test('what the app wrote is its own, until it is changed in the folder', async () => {
  await importAndOpen({ 'a.dialogue': 'One' });
  setText(fileNamed('a').id, 'Two');
  await saveAll();
  setText(fileNamed('a').id, 'Three');
  expect([await planOfSave(), currentProject().folderLastSaved]).toEqual([['a.dialogue ours'], expect.any(Number)]);
  fillFolder({ 'a.dialogue': 'Two, edited on the desktop' });
  expect(await planOfSave()).toEqual(['a.dialogue foreign']);
});

test('a stub does not replace an implemented autoload by default', async () => {
  await importAndOpen({ 'a.dialogue': '' });
  await saveGlobal({ autoloadName: 'GameState', language: 'gdscript' });
  fillFolder({ 'GameState.gd': 'extends Node # real work' });
  expect(await saveStubToFolder(useProject.getState().globals[0], allButForeign)).toBe(0);
  expect(folderTexts()).toEqual({ 'GameState.gd': 'extends Node # real work' });
});

test('a write that does not read back is reported, and not counted as saved', async () => {
  await importAndOpen({ 'a.dialogue': 'Whole text' });
  gateway.writeToFolder = async () => fillFolder({ 'a.dialogue': 'Whole' });
  await expect(saveAll()).rejects.toThrow('a.dialogue did not read back');
  expect(currentProject().folderLastSaved).toBeNull();
});

test('cancelling the folder picker changes nothing', async () => {
  await importAndOpen({ 'a.dialogue': 'A' });
  await linkFolder();
  const linked = currentProject();
  gateway.link = null;
  await linkFolder();
  expect(currentProject()).toEqual({ ...linked, folderName: 'game' });
});

withGames('every real game, imported as a zip and exported again, gives back each file unchanged', async () => {
  for (const { project } of conformanceRows('real.jsonl')) {
    const game = realGame(project);
    await importAndOpen({ 'game.zip': await zipOf(game) }, 3);
    await shareAll();
    const expected = useProject.getState().files.map(({ name, sourcePath }) => [`${name}.dialogue`, game[sourcePath]]);
    expect(expected).toHaveLength(Object.keys(game).length);
    expect(await unzip(gateway.shared.pop().bytes)).toEqual(Object.fromEntries(expected));
  }
});
