import { shareAll, shareAllInFolders } from '@/store/export-actions';
import { createFile } from '@/store/file-actions';
import { editProject } from '@/store/library-store';
import { currentProject, openProject, useProject } from '@/store/project-store';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import { held, sceneOf, type, under } from './support/round-trip';
import { importAndOpen, importMore, installServices, writer } from './support/services';
import { unzip, zipOf } from './support/zips';

const withGames = hasConformance ? test : test.skip;
let gateway;

const lastZip = () => unzip(gateway.shared.at(-1).bytes);

beforeEach(async () => {
  gateway = await installServices();
});

test('the zip is named after the project, made safe as a file name', async () => {
  await importAndOpen({ 'a.dialogue': 'A' });
  await editProject(currentProject().id, '../Act 1: "Inn"', 4);
  await openProject(currentProject().id);
  await shareAll(writer());
  expect(gateway.shared[0].name).toBe('.._Act 1_ _Inn_.zip');
});

test("a zip with folders starts at the game's root, asks where a new file goes, and leaves second versions out", async () => {
  const game = { 'a/intro.dialogue': 'A', 'b/intro.dialogue': 'B', 'b/shop.dialogue': sceneOf('Tom') };
  await importAndOpen({ 'g.zip': await zipOf(under('game-main', { ...game, 'project.godot': '' })) });
  await importMore({ 'shop.dialogue': `${sceneOf('Tom')}\n# Later` });
  await createFile('inn', 'New');
  type('b/intro.dialogue', 'Unsaved');
  expect(await shareAllInFolders(writer())).toEqual(['shop_2.dialogue']);
  expect(await lastZip()).toEqual({ ...game, 'b/intro.dialogue': 'Unsaved', 'b/inn.dialogue': 'New' });
  expect(await held()).toHaveProperty(['b/inn.dialogue']);
});

test('the flat zip holds a second version only when the writer asks for it', async () => {
  await importAndOpen({ 'shop.dialogue': sceneOf('Tom') });
  await importMore({ 'shop.dialogue': `${sceneOf('Tom')}\n# Later` });
  await shareAll(writer());
  expect(Object.keys(await lastZip())).toEqual(['shop.dialogue']);
  await shareAll(writer({ secondVersions: async () => [true] }));
  expect(Object.keys(await lastZip())).toEqual(['shop.dialogue', 'shop_2.dialogue']);
});

withGames('every real game, imported as a zip and exported again, gives back each file unchanged', async () => {
  for (const { project } of conformanceRows('real.jsonl')) {
    const game = realGame(project);
    await importAndOpen({ 'game.zip': await zipOf(game) }, 3);
    await shareAll(writer());
    const flat = useProject.getState().files.map(({ name, sourcePath }) => [`${name}.dialogue`, game[sourcePath]]);
    expect(await lastZip()).toEqual(Object.fromEntries(flat));
    await shareAllInFolders(writer());
    expect(await lastZip()).toEqual(game);
  }
});
