import { unzip } from '../__tests__/support/zips';
import { linkFolder, readFolder, revokeFolder } from './support/folder';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install is empty, and a new project opens with empty tabs', async ({ app, page }) => {
  await expect(app.text('No projects yet')).toBeVisible();
  await app.tap('Create');
  await app.submit({ 'Project name': 'Inn' }, 'Create');
  await expect(page.getByRole('heading', { name: 'Inn' })).toBeVisible();
  for (const [tab, empty] of Object.entries({
    Files: 'No files yet',
    Cast: 'No characters yet',
    'Game State': 'No globals yet',
    Export: 'Nothing to export yet',
  })) {
    await app.tab(tab);
    await expect(app.text(empty)).toBeVisible();
  }
});

test('acceptance check 2: Enter after a response indents one tab more', async ({ app }) => {
  await app.write('~ start');
  await app.type('\nMira: Well?\n- Ask\nMira: Yes.');
  expect(await app.exportedText()).toBe('~ start\nMira: Well?\n- Ask\n\tMira: Yes.');
});

test('acceptance check 3: an unknown jump shows in the drawer, and a tap goes to it', async ({ app }) => {
  await app.write('~ start\n=> tavern\nMira: Later.');
  await app.problemsButton.click();
  await expect(app.problem(2)).toContainText(/Error.*unknown_jump.*No cue named "tavern"/i);
  await app.problem(2).click();
  await expect(app.script).toBeFocused();
  await app.type('the_');
  await app.expectScript('~ start\n=> the_tavern\nMira: Later.');
});

test('acceptance check 4: a duplicate cue is reported on the second line only', async ({ app }) => {
  await app.write('~ start\nOne.\n~ start\nTwo.');
  await app.problemsButton.click();
  await expect(app.problem('\\d+')).toHaveCount(1);
  await expect(app.problem(3)).toContainText('duplicate_cue');
});

test('acceptance check 5: an orphan else disables Play until it is fixed', async ({ app }) => {
  await app.write('~ start\nelse\n\tMira: No.');
  await app.tap('Play');
  await expect(app.text('Play is disabled')).toBeVisible();
  await expect(app.problem(2)).toContainText('orphan_branch');
  await app.problem(2).click();
  await expect(app.script).toBeFocused();
  await app.type('if has_key\nMira: Yes.\n');
  await app.press('Backspace');
  await app.tap('Play', 'start');
  await expect(app.text('Condition: has_key')).toBeVisible();
});

test('acceptance check 6: a chip inserts its speaker at the cursor', async ({ app }) => {
  await app.write('~ start\n', () => app.addCharacter('Mira'));
  await app.tap('Mira');
  await app.type('Hello');
  await app.expectScript('~ start\nMira: Hello');
});

test('acceptance check 7: Play takes either branch, and the path marks the join', async ({ app, page }) => {
  const transcript = page.getByTestId('transcript');
  await app.write('~ start\nif has_key\n\tMira: It opens.\nelse\n\tMira: Locked.\nMira: Onward.\n=> END');
  await app.tap('Play', 'start', 'False');
  await expect(transcript).toContainText(/Locked\..*Onward\..*Dialogue ended/);
  await expect(transcript).not.toContainText('It opens.');
  await app.tap('Restart', 'True', 'Path');
  await expect(transcript).toContainText('It opens.');
  await expect(transcript).not.toContainText('Locked.');
  await expect(page.getByTestId('path-join')).toHaveText([/^6Mira: Onward\..*Join$/]);
});

test('acceptance check 8: the stub declares the members', async ({ app, page }) => {
  await app.createProject('Inn');
  await app.declareGameState();
  await app.tap('Generate preview');
  await expect(page.getByTestId('stub')).toContainText('var gold: int = 0');
  await expect(page.getByTestId('stub')).toContainText('func give(item: String) -> void: pass');
});

test('acceptance check 9: an undeclared member is a warning, and declared ones are completed', async ({
  app,
  page,
}) => {
  await app.write('~ start\n', () => app.declareGameState());
  await app.type('do take_gold()');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: 1 warning');
  await expect(app.problemsButton).toContainText('"take_gold" is not declared');
  await app.type('\ndo g');
  const completions = page.getByRole('toolbar', { name: 'Completions' });
  await expect(completions.getByRole('button')).toHaveText([/^give/, /^gold/, /^GameState/]);
  await app.tap('give');
  await app.type('"key"');
  await app.expectScript('~ start\ndo take_gold()\ndo GameState.give("key")');
});

test('acceptance check 10: Share all gives a zip of the three files', async ({ app }) => {
  const files = { 'a.dialogue': '~ a\n', 'b.dialogue': '- B\n\tB.', '商店.dialogue': '' };
  await app.importProject(files);
  await app.tab('Export');
  const { name, bytes } = await app.download('Share all as zip');
  expect([name, await unzip(bytes)]).toEqual(['a.zip', files]);
});

test('acceptance check 11: a revoked folder says so', async ({ app }) => {
  await app.importProject({ 'a.dialogue': '~ a' });
  await linkFolder(app);
  await revokeFolder(app);
  await app.tap('Save to folder');
  await expect(app.text('Folder access lost — link again.')).toBeVisible();
  expect(await readFolder(app)).toEqual({});
});

test('acceptance check 12: with the network cut, editing, lint and Play work', async ({ app, context, page }) => {
  await expect(app.text('No projects yet')).toBeVisible();
  await context.setOffline(true);
  await app.write('~ start\n');
  await app.type('Mira: Offline.\n=> end');
  await app.tap('Change to "END"', 'Play', 'start');
  await expect(page.getByTestId('transcript')).toContainText(/Offline\..*Dialogue ended/);
});
