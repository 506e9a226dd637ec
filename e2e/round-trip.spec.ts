import { hasConformance, realGame } from '../__tests__/support/conformance';
import { lanternTexts } from '../__tests__/support/lantern-game';
import { unzip, zipOf } from '../__tests__/support/zips';
import { importFolder, linkFolder, offerFolder, readFolder, writeFolder } from './support/folder';
import { expect, test } from './support/test';

const LANTERN = lanternTexts();

/** Checks the open report's title and the length of each of its lists, and closes it. */
async function expectReport(app, title, lists) {
  await expect(app.dialog.getByRole('heading')).toHaveText([title, ...lists], { ignoreCase: true });
  await app.tap('OK');
}

async function append(app, name, text) {
  await app.tab('Files');
  await app.openFile(name);
  await app.toEnd();
  await app.type(text);
  await app.tap('Back');
}

test('three weeks with a real game leave 30 files on each side, each in its own place', async ({ app, page }) => {
  test.skip(!hasConformance, 'needs the conformance data');
  const game = realGame('Cevantime__operation-code-danger');
  const at = (path) => `asset/dialogues/${path}.dialogue`;
  const edit = (path, text) => ({ [path]: (game[path] += text) });
  const [beauvoir, bernard] = [at('beauvoir/intro'), at('bernard/intro')];

  await test.step("a zip comes in, and with Bernard's folder linked only his files are saved", async () => {
    await app.importProject({ 'game.zip': await zipOf(game) }, 3);
    await expectReport(app, 'Imported 30 files', ['Added under another name · 13', 'Added · 17']);
    await append(app, 'intro', '# hers');
    await append(app, 'intro_2', '# his');
    await linkFolder(app, game, 'game/asset/dialogues/bernard');
    await app.tap('Save all to folder', 'Replace');
    await expectReport(app, 'Saved 1 file to bernard', ['Written · 1', 'Left out · 17', 'Already the same · 12']);
    edit(bernard, '# his');
    expect(await readFolder(app)).toEqual(game);
  });

  await test.step('a later zip brings changes from the desk, one of them to a file that changed here', async () => {
    await writeFolder(app, { ...edit(beauvoir, '# desk'), ...edit(at('shows/bdm'), '# desk') });
    await app.tab('Files');
    await app.pickFiles({ 'week-2.zip': await zipOf(game) });
    await expect(app.dialog.getByRole('radio', { name: 'Keep both' })).toBeChecked();
    await app.tap('Update');
    await expectReport(app, 'Updated 2 files', ['Kept both · 1', 'Updated · 1', 'Already the same · 28']);
    await append(app, 'intro', '# hers, merged');
    await app.act('intro_mine.dialogue', 'Delete');
    await app.tap('Delete');
    await expect(app.row('intro_mine.dialogue')).toHaveCount(0);
    await app.tab('Export');
    await app.tap('Save all to folder');
    await expectReport(app, 'Nothing was written to bernard', ['Left out · 17', 'Already the same · 13']);
  });

  await test.step('after a relaunch the whole game is linked, and the desk has changed and deleted files', async () => {
    await page.reload();
    await offerFolder(app, { ...edit(bernard, '# desk'), [at('shows/booba')]: null });
    await app.row('game').click();
    await app.act('bdm.dialogue', 'Rename');
    await app.submit({ 'File name': 'finale' }, 'Rename');
    await app.tab('Export');
    await app.tap('Save all to folder', 'Link it instead');
    await expect(app.dialog).toContainText(/2 files changed in the folder.*Replacing it loses the work/);
    await app.pick('Put back');
    await app.tap('Save');
    await expectReport(app, 'Saved 3 files to game', ['Written · 3', 'Skipped · 1', 'Already the same · 26']);
    edit(beauvoir, '# hers, merged');
    game[at('shows/finale')] = game[at('shows/bdm')];
    expect(await readFolder(app)).toEqual(game);

    delete game[at('shows/bdm')];
    await writeFolder(app, { [at('shows/bdm')]: null });
    await app.tap('Update from folder');
    await expectReport(app, 'Updated 1 file', ['Updated · 1', 'Already the same · 29']);
  });

  expect(Object.keys(game)).toHaveLength(30);
  expect(await readFolder(app)).toEqual(game);
  await app.tap('Share zip with folders');
  expect(await unzip((await app.download(/asset\/ is a folder in the game$/)).bytes)).toEqual(game);
  await app.tap('Back');
  await expect(app.row('game')).toHaveAccessibleName(/30 files/);
});

test("a game's folder teaches lint its names, which outlast a relaunch and follow an update", async ({ app, page }) => {
  await importFolder(app, LANTERN);
  await expect(app.dialog).toContainText("The game's scripts were read: 5 autoloads.");
  await expectReport(app, 'Imported 2 files', ['Added · 2']);
  await expect(app.row('shop.dialogue')).toHaveAccessibleName(/no problems/);
  await append(app, 'shop', '~ polish\ndo GameState.polish()\n=> END');
  await expect(app.row('shop.dialogue')).toHaveAccessibleName(/1 warning/);

  await page.reload();
  await app.row('game').click();
  await expect(app.row('shop.dialogue')).toHaveAccessibleName(/1 warning/);
  const path = 'autoload/game_state.gd';
  const changed = { [path]: `${LANTERN[path]}\nfunc polish() -> void:\n\tpass\n` };
  await offerFolder(app, changed);
  await app.tap('Import', 'Update from folder', 'OK');
  await expect(app.row('shop.dialogue')).toHaveAccessibleName(/no problems/);
  expect(await readFolder(app)).toEqual({ ...LANTERN, ...changed });
});

test('a slow import shows its progress, and Cancel leaves no project', async ({ app, page }) => {
  await page.evaluate(() => {
    const { getFile } = FileSystemFileHandle.prototype;
    const released = new Promise((release) => (window.release = release));
    FileSystemFileHandle.prototype.getFile = function () {
      return released.then(() => getFile.call(this));
    };
  });
  await importFolder(app, LANTERN);
  await expect(app.dialog.getByRole('progressbar')).toBeVisible();
  await app.tap('Cancel');
  await page.evaluate(() => window.release());
  await expect(app.dialog).toBeHidden();
  await expect(app.text('No projects yet')).toBeVisible();
});

test('a new file is asked for its folder, and a loose one whether it updates its namesake', async ({ app }) => {
  await importFolder(app, LANTERN);
  await app.tap('OK');
  await app.pickFiles({ 'shop.dialogue': '~ counter\nChandler: Closed.', 'inn.dialogue': '~ inn' });
  await expect(app.dialog.getByRole('radio', { name: 'Keep both' })).toBeChecked();
  await app.pick('Update dialogue/shop.dialogue');
  await app.tap('Continue', 'OK');
  await expect(app.row('shop_2.dialogue')).toBeHidden();
  await app.tab('Export');
  await app.tap('Save all to folder', 'Goes to: dialogue/', 'Up', 'levels', 'Put it here', 'Continue', 'Replace');
  await expectReport(app, 'Saved 2 files to game', ['Written · 2', 'Already the same · 1']);
  expect(await readFolder(app)).toEqual({
    ...LANTERN,
    'dialogue/shop.dialogue': '~ counter\nChandler: Closed.',
    'levels/inn.dialogue': '~ inn',
  });
});

test('an older text is shown and kept out, and an update is undone after a relaunch', async ({ app, page }) => {
  const [shop, harbour] = ['dialogue/shop.dialogue', 'dialogue/harbour.dialogue'];
  await importFolder(app, LANTERN);
  await app.tap('OK');
  await append(app, 'shop', '# mine');
  await app.tab('Export');
  await app.tap('Save to folder');
  await expect(app.dialog.getByRole('listitem', { name: /^Added, line \d+: # mine$/ })).toBeVisible();
  await app.tap('Replace');
  await expect(app.text('Saved game/dialogue/shop.dialogue')).toBeVisible();

  await writeFolder(app, { [shop]: LANTERN[shop], [harbour]: null, 'levels/quay.dialogue': LANTERN[harbour] });
  await app.tap('Update from folder');
  await expect(app.dialog.getByRole('radio', { name: 'Keep mine' })).toBeChecked();
  await expect(app.dialog.getByRole('listitem', { name: /^Removed, line \d+: # mine$/ })).toBeVisible();
  await app.pick('Take theirs');
  await app.tap('Update');
  await expectReport(app, 'Updated 1 file', ['Updated · 1', 'Moved or renamed · 1']);

  await page.reload();
  await app.row('game').click();
  await expect(app.row('quay.dialogue')).toBeVisible();
  await app.tap('Import', 'Undo last import', 'Undo');
  await expect(app.row('harbour.dialogue')).toBeVisible();
  await app.openFile('shop');
  await app.expectScript(`${LANTERN[shop]}# mine`);
});

test("another game's zip is a question, and a missing autoload is named", async ({ app }) => {
  const { 'autoload/saves.gd': _saves, ...incomplete } = LANTERN;
  await importFolder(app, incomplete);
  await expect(app.dialog.getByRole('list', { name: 'Autoloads not checked' })).toContainText('autoload/saves.gd');
  await app.tap('OK');
  const other = { 'project.godot': '[autoload]\nQuests="*res://q.gd"', 'dialogue/shop.dialogue': '~ cave' };
  await app.pickFiles({ 'dragon.zip': await zipOf(other) });
  await expect(app.dialog).toContainText('Is dragon another game?');
  await app.tap('Cancel');
  await app.openFile('shop');
  await app.expectScript(LANTERN['dialogue/shop.dialogue']);
});

test('a cue that the game starts is marked, and losing it or its file says what breaks', async ({ app, page }) => {
  await importFolder(app, {
    ...LANTERN,
    'levels/stall.gd': `extends Node\nfunc talk():\n\tDialogueManager.show_dialogue_balloon(load("res://stall.dialogue"), "haggle")\n`,
    'stall.dialogue': '~ haggle\nMira: Five gold.\n=> END',
  });
  await app.tap('OK');
  const breakage = 'The game starts it from levels/stall.gd';
  await app.act('stall.dialogue', 'Delete');
  await expect(app.dialog).toContainText(breakage);
  await app.tap('Cancel');
  await app.act('stall.dialogue', 'Rename');
  await expect(app.dialog).not.toContainText(breakage);
  await app.fill({ 'File name': 'booth' });
  await expect(app.dialog).toContainText(breakage);
  await app.tap('Cancel');

  await app.openFile('stall');
  await expect(page.getByTestId('start-mark')).toHaveCount(1);
  await app.script.focus();
  await app.press('Control+Home', 'End', 'Backspace', 'Control+End');
  await app.problemsButton.click();
  await expect(app.problem(1)).toHaveAccessibleName(/stall\.gd/);
});
