import { zipOf } from '../__tests__/support/zips';
import { linkFolder, readFolder } from './support/folder';
import { expect, test } from './support/test';

test('a project is renamed and deleted, after a question', async ({ app, page }) => {
  await app.importProject({ 'a.dialogue': '', 'b.dialogue': '' });
  await app.tap('Back');
  await app.act('a', 'Rename');
  await app.submit({ 'Project name': 'Inn' });
  await expect(app.row('Inn')).toHaveAccessibleName(/2 files · less than a minute ago/);
  await app.act('Inn', 'Delete');
  await app.tap('Cancel');
  await app.act('Inn', 'Delete');
  await app.tap('Delete');
  await expect(app.text('No projects yet')).toBeVisible();
  await page.reload();
  await expect(app.text('No projects yet')).toBeVisible();
});

test('files are renamed, duplicated and deleted, by menu or by swipe', async ({ app, page }) => {
  await app.importProject({ 'Book Study.dialogue': 'One.\n=> no' });
  await app.act('Book Study.dialogue', 'Duplicate');
  await app.act('Book Study_2.dialogue', 'Rename');
  await app.fill({ 'File name': 'my copy' });
  await app.tap('Rename');
  await expect(app.dialog).toContainText('Use only letters, digits');
  await app.submit({ 'File name': 'copy' }, 'Rename');
  await expect(app.row('copy.dialogue')).toHaveAccessibleName('copy.dialogue, 2 lines, 1 error');

  // This waits until the row is still and nothing covers it.
  await app.row('copy.dialogue').hover();
  const { y, height } = await app.row('copy.dialogue').boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(40, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await app.tap('Delete');
  await app.dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(app.row('copy.dialogue')).toBeHidden();
  await expect(app.row('Book Study.dialogue')).toBeVisible();
});

test('a form asks before it drops what was typed', async ({ app }) => {
  await app.tap('New project');
  await app.fill({ 'Project name': 'Inn' });
  await app.press('Escape');
  await app.tap('Keep editing');
  await expect(app.dialog.getByRole('textbox')).toHaveValue('Inn');
});

test('the Cast counts lines across files, and deleting a character changes no text', async ({ app }) => {
  await app.importProject({ 'a.dialogue': 'Mira: One.\n% Mira: Two.', 'b.dialogue': 'Mira: Three.\nTom: Mira: no.' });
  await app.addCharacter('Mira');
  await app.row('Mira').click();
  await app.pick('Pink');
  await app.submit({ Note: 'Innkeeper' });
  await expect(app.row('Mira')).toHaveAccessibleName('Mira, 3 lines · Innkeeper');
  await app.act('Mira', 'Delete');
  await app.tap('Delete');
  await app.tab('Export');
  expect((await app.download('Share file')).bytes.toString()).toBe('Mira: One.\n% Mira: Two.');
});

test('Game State refuses a name that Node has, and its stub is copied, shared and saved', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.createProject('Inn');
  await linkFolder(app);
  await app.declareGameState();
  await app.tap('Add member');
  await app.fill({ Name: 'name' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('Every Node already has "name"');
  await app.tap('Cancel', 'Generate preview');
  await app.pick('C#');
  await expect(page.getByTestId('stub')).toContainText('public partial class GameState : Node');
  const { name, bytes } = await app.download('Share');
  await app.tap('Copy', 'Save to folder');
  await expect(app.text('Saved game/GameState.cs')).toBeVisible();
  expect(await readFolder(app)).toEqual({ [name]: bytes.toString() });
  expect([name, await page.evaluate(() => navigator.clipboard.readText())]).toEqual(['GameState.cs', bytes.toString()]);
});

test('an import says what was imported, renamed and refused, and takes the version from the zip', async ({ app }) => {
  const zip = await zipOf({
    'a/intro.dialogue': '',
    'b/intro.dialogue': '',
    'old.dialogue': Buffer.from([0xe9]),
    'addons/dialogue_manager/plugin.cfg': 'version="3.10.5"',
  });
  await app.pickFiles({ 'game.zip': zip });
  await expect(app.dialog).toContainText(
    /Imported 2 files.*old\.dialogueCannot read file\..*b\/intro\.dialogueas intro_2\.dialogue/,
  );
  await app.tap('OK');
  await expect(app.button('Addon version 3')).toBeVisible();
});

test('a damaged zip changes nothing', async ({ app }) => {
  await app.pickFiles({ 'game.zip': 'not a zip' });
  await expect(app.dialog).toContainText(/game\.zip.*This zip is damaged/);
  await app.tap('OK');
  await expect(app.text('No projects yet')).toBeVisible();
});

test('Export starts at the file last opened, and warns of errors', async ({ app }) => {
  await app.importProject({ 'a.dialogue': 'A', 'b.dialogue': '=> nowhere' });
  await app.openFile('b');
  expect(await app.exportedText()).toBe('=> nowhere');
  await expect(app.text('b.dialogue has errors. The game may refuse or misplay it.')).toBeVisible();
  await app.tap('Current file: b.dialogue', 'a.dialogue');
  expect((await app.download('Share file')).name).toBe('a.dialogue');
});
