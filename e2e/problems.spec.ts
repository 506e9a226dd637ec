import { conformanceBytes, hasConformance } from '../__tests__/support/conformance';
import { expect, test } from './support/test';

test("a real game's file: find its fault, make another, and keep the edit", async ({ app, page }) => {
  test.skip(!hasConformance, 'needs the conformance data');
  await app.importProject(
    { 'debug.dialogue': conformanceBytes('real/stellaradix__detroit-become-robot/Dialogue/debug.dialogue') },
    3,
  );
  await app.openFile('debug');
  await app.problemsButton.click();
  await expect(app.problem(101)).toContainText('over_indent');
  await app.problem(101).click();
  await expect(app.cursor).toHaveText(/^Ln 101/);
  await expect(page.getByTestId('script-rows').getByText('101', { exact: true })).toBeInViewport();

  await app.type('=> tavern\n');
  await expect(app.problemsButton).toHaveAccessibleName(/2 errors/);
  await app.problemsButton.click();
  await expect(app.problem(101).filter({ hasText: 'No cue named "tavern"' })).toBeVisible();
  await page.reload();
  await app.row('debug').click();
  await app.openFile('debug');
  await expect(app.script).toHaveValue(/=> tavern\n\s+What are you looking for/);
});

test('a fix from the strip keeps the keyboard up, and is one undo step', async ({ app }) => {
  await app.write('~ tavern\nAle?\n');
  await app.type('=> tavren');
  await app.tap('Change to "tavern"');
  await app.expectScript('~ tavern\nAle?\n=> tavern');
  await expect(app.script).toBeFocused();
  await expect(app.problemsButton).toContainText('No problems');
  await app.tap('Undo');
  await app.expectScript('~ tavern\nAle?\n=> tavren');
  await app.tap('Undo');
  await app.expectScript('~ tavern\nAle?\n');
  await app.tap('Redo', 'Redo');
  await app.expectScript('~ tavern\nAle?\n=> tavern');
});

test('the drawer groups repeats of a name, and Declare adds it without leaving the editor', async ({ app }) => {
  await app.write('do Audio.play("bell", 2)\ndo Audio.play("door", 1)\nFine.', () => app.declareGameState());
  await app.problemsButton.click();
  await expect(app.problem('\\d+')).toHaveCount(1);
  await expect(app.button('Show 1 more use')).toBeVisible();
  await app.tap('Declare Audio.play');
  await expect(app.text('names were only checked against the Game State')).toBeVisible();
  await app.tap('Close', 'Back');
  await app.tab('Game State');
  await expect(app.row('play(value: String, value_2: int)')).toBeVisible();
});

test("a fix can switch the project's addon version", async ({ app }) => {
  await app.write('- Pay [if rich]\n- Go');
  await app.problemsButton.click();
  await app.tap('Switch project to version 3', 'Close', 'Back');
  await expect(app.button('Addon version 3')).toBeVisible();
  await expect(app.row('scene.dialogue')).toHaveAccessibleName(/no problems/);
});

test('the exact range is underlined and the gutter marked, and both move with the text', async ({ app, page }) => {
  const underlined = () =>
    page
      .getByTestId('script-rows')
      .locator('span')
      .evaluateAll((spans) =>
        spans.filter((span) => span.style.textDecorationLine === 'underline').map((span) => span.textContent),
      );
  await app.write('- Go => nowhere\n=>END');
  await expect.poll(underlined).toEqual(['nowhere', '=>']);
  const before = await page.getByTestId('error-mark').boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await app.press('Control+Home', 'Enter');
  await expect.poll(underlined).toEqual(['nowhere', '=>']);
  await expect.poll(async () => (await page.getByTestId('error-mark').boundingBox())?.y).toBe(before.y + 20);
});

test('with warnings off they leave the marks, the drawer and the badges', async ({ app, page }) => {
  await app.tap('Settings');
  await app.setting('Warnings', 'Off');
  await page.reload();
  await app.write('=>END\n=> nowhere');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: 1 error, 1 warning switched off');
  await expect(page.getByTestId('warning-mark')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.row('scene.dialogue')).toHaveAccessibleName(
    'scene.dialogue, 2 lines, 1 error, 1 warning switched off',
  );
});

test('a file over 5,000 lines shows the notice, and is still linted', async ({ app, page }) => {
  await app.write(`${'Mira: A line that is long enough to wrap on a phone.\n'.repeat(5000)}=> nowhere\nEnd.`);
  await expect(app.text('Large file')).toBeVisible();
  await app.press('Control+Home');
  await app.problemsButton.click();
  await app.problem(5001).click();
  await expect(page.getByTestId('error-mark')).toBeInViewport();
});
