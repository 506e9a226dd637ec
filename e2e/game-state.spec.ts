import { hasConformance, realGame } from '../__tests__/support/conformance';
import { lanternTexts } from '../__tests__/support/lantern-game';
import { unzip, zipOf } from '../__tests__/support/zips';
import { expect, test } from './support/test';

const ADDON = { 'addons/dialogue_manager/plugin.cfg': 'version="4.0.3"' };

const allProblems = (app) => app.row('All problems');

async function importZip(app, files) {
  await app.pickFiles({ 'game.zip': await zipOf(files) });
  await app.tap('OK');
}

async function sharedTexts(app) {
  await app.tab('Export');
  return unzip((await app.download('Share all as zip')).bytes);
}

test("the game's autoloads are listed read-only, and take members that their scripts lack", async ({ app, page }) => {
  await importZip(app, lanternTexts());
  await app.tab('Game State');
  await expect(app.text(/^Read \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
  await expect(app.row('Scene')).toHaveAccessibleName(/^Scene, names from \d+ scene script/);
  await expect(app.row('Weather')).toHaveAccessibleName(/shortcut · weather\.gd$/);
  await app.row('GameState').click();
  await expect(app.text("property · Coins in the keeper's purse.")).toBeVisible();
  await expect(app.row('gold: int')).toHaveCount(0);

  await app.tap('Add member');
  await app.fill({ Name: 'gold' });
  await app.tap('Save');
  await expect(app.dialog).toContainText("The game's script already has this member.");
  await app.submit({ Name: 'luck', Type: 'float', 'Default value': '.5' });
  await expect(app.row('GameState')).toHaveAccessibleName(/1 added here/);
  await app.tap('Generate preview');
  await expect(page.getByTestId('stub')).toContainText('var luck: float = 0.5');
  await expect(app.text('A stub never replaces autoload/game_state.gd.')).toBeVisible();
  await expect(app.button('Save to folder')).toHaveCount(0);
  await app.tap('Back');
  await app.tab('Export');
  await expect(app.button('Share stub')).toBeDisabled();
});

test("a member's form follows its kind and type, and the preview keeps its language", async ({ app, page }) => {
  await app.createProject('Inn');
  await app.declareGameState();
  await app.row('gold: int = 0').click();
  await app.fill({ 'Default value': 'Color.WHITE' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('This is not a value of type int.');
  await app.fill({ Type: 'Color' });
  await expect(app.dialog.getByRole('alert')).toHaveCount(0);
  await app.submit({});
  await app.row('give(item: String)').click();
  await app.submit({ Parameters: 'item: String, count: int = 1' });
  await app.tap('Generate preview');
  await expect(page.getByTestId('stub')).toContainText('func give(item: String, count: int = 1) -> void: pass');
  await app.pick('C#');
  await expect(page.getByTestId('stub')).toContainText('= Godot.Colors.White;');
  await app.tap('Back');
  await expect(app.row('GameState')).toHaveAccessibleName('GameState, C# · 2 members');
  await app.row('give(item: String, count: int = 1)').click();
  await app.pick('Property');
  await app.submit({});
  await expect(app.row('give: Variant')).toBeVisible();
});

test('a form asks about an unknown type, and checks the default against the one chosen', async ({ app }) => {
  await app.createProject('Inn');
  await app.declareGameState();
  await app.tap('Add member');
  await app.fill({ Name: 'luck', Type: 'itn', 'Default value': '"high"' });
  await app.tap('Save', 'Use int');
  await expect(app.dialog).toContainText('This is not a value of type int.');
  await app.submit({ 'Default value': '1' });
  await expect(app.row('luck: int = 1')).toBeVisible();

  await app.row('give(item: String)').click();
  await app.fill({ Parameters: 'item: Trinket, note: str' });
  await app.tap('Save', 'Keep it', 'Use String');
  await app.row('give(item: Trinket, note: String)').click();
  await app.submit({ 'Doc line': 'Asked only once.' });
});

test('a Copy that the browser refuses says so', async ({ app, page }) => {
  await app.createProject('Inn');
  await app.declareGameState();
  await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'))));
  await app.tap('Generate preview', 'Copy');
  await expect(app.text('It could not be copied.')).toBeVisible();
});

test('the shortcut switch and the Scene group each give bare names without a using line', async ({ app, page }) => {
  await app.importProject({ 'inn.dialogue': '~ start\nset gold = 1\ndo door.open()' });
  await app.declareGameState();
  await app.tab('Files');
  await expect(allProblems(app)).toHaveAccessibleName(/2 warnings/);
  await app.tab('Game State');
  await app.row('GameState').click();
  await page.getByRole('checkbox', { name: 'State Autoload Shortcut', checked: false }).click();
  await app.submit({});
  await app.row('Scene').click();
  await app.button('Add member').last().click();
  await app.submit({ Name: 'door' });
  await expect(app.button('Generate preview')).toHaveCount(1);
  await app.tab('Files');
  await expect(allProblems(app)).toHaveAccessibleName(/no problems/);
});

test('Found in your scripts declares what is ticked, leaves a likely slip, and can be undone', async ({
  app,
  page,
}) => {
  const text = '~ start\nset Bank.gold = 1\nset Bank.gold += 2\nif Bank.gold > Bank.glod\n\tdo bell.ring()\ndo wave(2)';
  await app.importProject({ 'inn.dialogue': text });
  await app.tab('Game State');
  await app.row('Found in your scripts').click();
  await expect(page.getByRole('radio', { name: 'Bank.gold: int', checked: true })).toContainText(
    /property of Bank\s3 uses in 1 file, from inn\.dialogue:2/,
  );
  await expect(page.getByRole('radio', { checked: false })).toContainText('Bank.glod');
  await page.getByRole('checkbox', { name: /^bell/ }).click();
  await app.tap('Declare 2 names');
  await expect(page.getByRole('checkbox')).toHaveText([/Likely a slip for Bank\.gold/, /bell/]);
  await app.tap('Undo');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await app.tap('Redo', 'Back');
  await expect(app.row('gold: int')).toBeVisible();
  await expect(app.row('Scene')).toHaveAccessibleName(/^Scene, 1 member/);
});

test("a global's two spellings are one choice, which brings that spelling's members", async ({ app, page }) => {
  await app.importProject({ 'inn.dialogue': '~ start\nset Gamestate.gold = 1\nset GameState.trust = 1' });
  await app.tab('Game State');
  await app.row('Found in your scripts').click();
  await expect(app.button('Tick a name to declare')).toBeDisabled();
  await app.pick('GameState');
  await expect(page.getByRole('checkbox')).toHaveText([/GameState\.trust: int/]);
  await app.tap('Declare 2 names', 'Back');
  await expect(app.row('GameState')).toHaveAccessibleName(/1 member/);
});

test("three taps clear a real game's warnings about names", async ({ app, page }) => {
  test.skip(!hasConformance);
  await importZip(app, { ...realGame('Cevantime__operation-code-danger'), ...ADDON });
  await app.tab('Game State');
  await app.tap('Add global');
  await app.submit({ 'Autoload name': 'Progress' });
  await app.tab('Files');
  await expect(allProblems(app)).toHaveAccessibleName(/\d{3} warnings/);
  await app.tab('Game State');
  await app.row('Found in your scripts').click();
  await page.getByRole('button', { name: /^Declare \d+ names$/ }).click();
  await expect(app.text('Nothing to declare')).toBeVisible();
  await app.tap('Back');
  await app.tab('Files');
  await expect(allProblems(app)).toHaveAccessibleName(/no problems/);
});

test('renaming a member or a global offers to change its uses, as one step that can be undone', async ({ app }) => {
  const files = {
    'a.dialogue': 'using GameState\n~ start\nMira: {{gold}} gold.',
    'b.dialogue': '~ start\nset GameState.gold = 1',
    'c.dialogue': '~ gold\nMira: No gold.',
  };
  await app.importProject(files);
  await app.declareGameState();
  await app.row('gold: int = 0').click();
  await app.fill({ Name: 'coins' });
  await app.tap('Save');
  await expect(app.text('gold has 2 uses in 2 files.')).toBeVisible();
  await app.button('Cancel').last().click();
  await expect(app.dialog.getByRole('textbox', { name: 'Name' })).toHaveValue('coins');
  await app.tap('Save', 'Change them');
  await expect(app.text('Done: Rename gold to coins, 2 files changed')).toBeVisible();
  await app.row('GameState').click();
  await app.fill({ 'Autoload name': 'World' });
  await app.tap('Save', 'Change them');
  await expect(app.row('World')).toBeVisible();
  expect(await sharedTexts(app)).toEqual({
    ...files,
    'a.dialogue': 'using World\n~ start\nMira: {{coins}} gold.',
    'b.dialogue': '~ start\nset World.coins = 1',
  });
  await app.tab('Game State');
  await app.tap('Undo', 'Undo');
  await expect(app.row('gold: int = 0')).toBeVisible();
  expect(await sharedTexts(app)).toEqual(files);
});

test('the Cast offers the speakers but not the misspelt one, and renames a character in the scripts', async ({
  app,
}) => {
  const text = (name) => `~ start\n${'Bernard: Hm.\n'.repeat(8)}Bernrad: Hm.\n${name}: Tom here.\nAnn: Hello, Tom.`;
  await app.importProject({ 'inn.dialogue': text('Tom') });
  await app.tab('Cast');
  await expect(app.text('3 speakers not in the Cast')).toBeVisible();
  await app.tap('Add Tom, 1 line');
  await expect(app.text('2 speakers not in the Cast')).toBeVisible();
  await app.tap('Add all');
  await expect(app.row('Bernard')).toHaveAccessibleName('Bernard, 8 lines');
  await expect(app.text(/Bernrad|not in the Cast/)).toHaveCount(0);

  await app.row('Tom').click();
  await app.fill({ Name: 'if only' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('The game would not take "if only" for the speaker of a line.');
  await app.fill({ Name: 'Thomas' });
  await app.tap('Save', 'Change them');
  await expect(app.text('Done: Rename Tom to Thomas, 1 file changed')).toBeVisible();
  await app.row('Ann').click();
  await app.fill({ Name: 'Nan' });
  await app.tap('Save', 'Leave them');
  await expect(app.row('Nan')).toHaveAccessibleName('Nan, 0 lines');
  expect(await sharedTexts(app)).toEqual({ 'inn.dialogue': text('Thomas') });
});

test("Cast's Undo goes once an edit has overtaken it", async ({ app }) => {
  await app.importProject({ 'inn.dialogue': '~ start\nTom: Hello.' });
  await app.tab('Cast');
  await app.tap('Add Tom, 1 line');
  await app.row('Tom').click();
  await app.fill({ Name: 'Thomas' });
  await app.tap('Save', 'Change them');
  await expect(app.text('Done: Rename Tom to Thomas')).toBeVisible();
  await app.tab('Files');
  await app.openFile('inn');
  await app.toEnd();
  await app.type(' Again.');
  await app.tap('Back');
  await app.tab('Cast');
  await expect(app.row('Thomas')).toBeVisible();
  await expect(app.text('Done:')).toHaveCount(0);
});
