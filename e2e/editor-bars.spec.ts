import { expect, test } from './support/test';

test('with a warning ignored, the strip says so and gives no all-clear', async ({ app }) => {
  await app.write('=>END\n');
  await app.problemsButton.click();
  await app.tap('Ignore', 'Close');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: 1 warning ignored');
  await expect(app.problemsButton).toHaveText(/^1 warning ignored\. Names are not being checked\.Ln 2/);
});

test('with warnings off, the strip counts them and gives no all-clear', async ({ app }) => {
  await app.tap('Settings');
  await app.setting('Warnings', 'Off');
  await app.tap('Back');
  await app.write('=>END\n');
  await expect(app.problemsButton).toHaveText(/^1 warning switched off\. Names are not being checked\.Ln 2/);
});

test('on the narrowest phone, the counts, the fix and a whole page of keys are in view', async ({ app, page }) => {
  await app.write(`${'=>END\n~ again\n'.repeat(12)}=> a_cue_with_a_very_long_name_that_is_nowhere`);
  await page.setViewportSize({ width: 320, height: 400 });
  const fix = page.getByRole('button', { name: /^See fix/ });
  for (const part of [app.cursor, app.problemsButton.getByText('12').first(), fix, app.button('=>'), app.button('⇤')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('Undo after Declare takes back the declaration, and keeps the typed line', async ({ app, page }) => {
  await app.write('', () => app.declareGameState());
  await app.type('do GameState.pour()');
  await page.getByRole('button', { name: /^Declare/ }).click();
  await expect(app.problemsButton).toHaveAccessibleName('Problems: no problems');
  await app.tap('Undo');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: 1 warning');
  await app.expectScript('do GameState.pour()');
});

test('the strip offers no fix for a name that is still being completed', async ({ app, page }) => {
  await app.write('', () => app.declareGameState());
  const declare = page.getByRole('button', { name: /^Declare/ });
  await app.type('do GameState.g');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: waiting for this line');
  await expect(declare).toBeHidden();
  await app.type('amble()');
  await expect(declare).toHaveAccessibleName('Declare GameState.gamble');
});

test('a completion closes a typed bracket, and Enter then leaves it whole', async ({ app }) => {
  await app.write('', () => app.declareGameState());
  await app.type('Mira: You have {{go');
  await app.tap('gold');
  await app.type('\nBye.');
  await app.expectScript('Mira: You have {{GameState.gold}}\nBye.');
});

test('the best completion comes back into view, and the sheet reaches the last one', async ({ app, page }) => {
  const cues = Array.from({ length: 120 }, (_, index) => `~ ${index < 60 ? 'hall' : 'yard'}_${index}\n`);
  await app.write(`${cues.join('')}=> `);
  await app.button('hall_11').scrollIntoViewIfNeeded();
  await app.type('y');
  await expect(app.button('yard_60')).toBeInViewport({ ratio: 1 });
  await app.tap('All completions');
  await app.button('yard_61').last().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.button('yard_119')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await app.tap('yard_119');
  await expect(app.script).toHaveValue(/=> yard_119$/);
});

test('a line opened from All problems has the cursor, and is in view', async ({ app, page }) => {
  await app.importProject({ 'scene.dialogue': `${'Mira: Hi.\n'.repeat(300)}=> nowhere\n${'Bye.\n'.repeat(99)}` });
  await page.getByRole('button', { name: /^All problems/ }).click();
  await page.getByRole('button', { name: /^Error.*line 301/ }).click();
  await expect(app.cursor).toHaveText('Ln 301');
  await expect(page.getByTestId('error-mark')).toBeInViewport();
});
