import { zipOf } from '../__tests__/support/zips';
import { expect, test } from './support/test';

const GAME = {
  'inn.dialogue': '~ start\n=>END\n~ tavern\n- Stay => tavren\n- Sit => tavren\n- Go => tavern',
  'road.dialogue': '~ tavern\nTom: Far yet.\n- On => tavren\n- Rest => END',
};
const ANY_LINE = '\\d+';

const news = (page) => page.getByRole('status');

test('the list has the totals, errors first, and one row for each cause', async ({ app }) => {
  await app.importProject(GAME);
  await expect(app.row('All problems')).toHaveAccessibleName('All problems, 3 errors, 1 warning');
  await app.row('All problems').click();
  await expect(app.problem(ANY_LINE)).toHaveText([/Line 4.*inn\.dialogue.*"tavren"/i, /Line 2.*inn\.dialogue.*=>END/i]);
  await app.tap('Show 2 more uses in 2 files');
  await expect(app.problem(ANY_LINE)).toHaveText([/Line 4/i, /Line 5/i, /Line 3.*road\.dialogue/i, /Line 2/i]);
});

test('a tap opens the line, and Back returns to the same place in a list that has kept up', async ({ app, page }) => {
  const jumps = Array.from({ length: 5000 }, (_, index) => `- Go => lost_${index + 1}`);
  await app.importProject({ 'maze.dialogue': jumps.join('\n') });
  await app.row('All problems').click();
  await app.problem(1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.problem(60)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await app.problem(ANY_LINE).count()).toBeLessThan(60);
  await app.problem(60).click();
  await expect(app.cursor).toHaveText('Ln 60');
  await app.press('Shift+End');
  await app.type('END');
  await app.tap('Back');
  await expect(app.problem(61)).toBeInViewport();
  await expect(app.problem(60)).toHaveCount(0);
});

test('Fix all mends every file, says how many, and is one step to undo', async ({ app, page }) => {
  await app.importProject(GAME);
  await app.row('All problems').click();
  await app.tap('Fix all like this');
  await expect(news(page)).toHaveText('Fixed 3 problems, 2 files changed: Change to "tavern"');
  await expect(app.problem(ANY_LINE)).toHaveCount(1);
  await app.tap('Undo');
  await expect(app.text('3 errors, 1 warning')).toBeVisible();
  await app.tap('Redo');
  await expect(news(page)).toContainText('Redone');
  await page.reload();
  await app.row('inn').click();
  await app.openFile('road');
  await app.expectScript(GAME['road.dialogue'].replace('tavren', 'tavern'));
});

test('a cue retyped in the Editor says what it broke, is followed from the strip, and is one Undo', async ({ app }) => {
  await app.importProject({
    'inn.dialogue': '~ tavern',
    'road.dialogue': 'import "res://inn.dialogue" as inn\n~ start\n=> inn/tavern',
  });
  await app.openFile('inn');
  await app.toEnd();
  await app.press(...Array(6).fill('Backspace'));
  await app.type('bar');
  await expect(app.text('road.dialogue still jumps to "tavern"').first()).toBeVisible();
  await app.page.getByRole('button', { name: /Point the jump at "bar"/ }).click();
  await expect(app.problemsButton).toHaveAccessibleName(/no problems/);
  await app.tap('Undo');
  await app.expectScript('~ tavern');
  await app.tap('Back');
  await app.openFile('road');
  await app.expectScript('import "res://inn.dialogue" as inn\n~ start\n=> inn/tavern');
});

test('an ignored warning is counted everywhere, follows its line, and can be taken back', async ({ app, page }) => {
  await app.write('~ start\n=>END');
  await app.problemsButton.click();
  await app.tap('Ignore');
  await expect(app.text('1 warning is not shown')).toBeVisible();
  await app.tap('Close');
  await app.script.focus();
  await app.press('Control+Home');
  await app.type('# A note\n');
  await expect(app.problemsButton).toContainText('1 warning ignored');
  await expect(page.getByTestId('warning-mark')).toHaveCount(0);
  await page.reload();
  await app.row('scene').click();
  await expect(app.row('scene.dialogue')).toHaveAccessibleName('scene.dialogue, 3 lines, 1 warning ignored');
  await app.row('All problems').click();
  await expect(app.text('No errors')).toBeVisible();
  await app.tap('Show ignored', 'Stop ignoring');
  await expect(app.problem(3)).toBeVisible();
  await expect(app.button('Ignore')).toBeVisible();
});

test('with warnings off, a file that has one is never given the all-clear', async ({ app, page }) => {
  await app.tap('Settings');
  await app.setting('Warnings', 'Off');
  await app.tap('Back');
  await app.write('~ start\n=>END');
  await expect(app.problemsButton).toContainText('1 warning switched off');
  await app.problemsButton.click();
  await expect(app.text('Warnings can be switched on in Settings.')).toBeVisible();
  await expect(page.getByText(/No problems|Ready for the game/)).toHaveCount(0);
  await app.tap('Close', 'Back');
  await expect(app.row('All problems')).toHaveAccessibleName('All problems, 1 warning switched off');
});

test('"Ready for the game" waits until the game\'s files have been read', async ({ app }) => {
  await app.importProject({ 'scene.dialogue': '~ start\nMira: Hello.\n=> END' });
  await app.row('All problems').click();
  await expect(app.text("the game's files have not been read")).toBeVisible();
  await expect(app.text('Ready for the game')).toHaveCount(0);
  await app.tap('Back');
  await app.pickFiles({ 'game.zip': await zipOf({ 'project.godot': 'config_version=5', 'inn.gd': 'extends Node' }) });
  await app.tap('OK');
  await app.row('All problems').click();
  await expect(app.text('Ready for the game, as far as lint can see.')).toBeVisible();
});

test('a new file opens, and is in view on the way back', async ({ app }) => {
  await app.importProject(Object.fromEntries(Array.from({ length: 120 }, (_, index) => [`a${index}.dialogue`, ''])));
  await app.createFile('zebra');
  await app.tap('Back');
  await expect(app.row('zebra.dialogue')).toBeInViewport();
  await app.act('zebra.dialogue', 'Duplicate');
  await expect(app.row('zebra_2.dialogue')).toBeInViewport();
});
