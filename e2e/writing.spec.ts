import { expect, test } from './support/test';

const WAITING = 'Problems: waiting for this line';
const offer = (page, name) => page.getByRole('group', { name });

test('an unfinished line draws no complaint and no all-clear, until the cursor leaves it', async ({ app, page }) => {
  await app.write('~ start\n');
  await expect(app.problemsButton).toContainText('No problems. Names are not being checked.');
  await app.type('if gold >');
  await expect(app.problemsButton).toHaveAccessibleName(WAITING);
  await expect(app.problemsButton).not.toContainText('No problems');
  await expect(page.getByTestId('error-mark')).toHaveCount(0);
  await app.type(' 5\nMira: {{gold');
  await expect(app.problemsButton).toHaveAccessibleName(WAITING);
  await app.press('Control+Home');
  await expect(app.problemsButton).toHaveAccessibleName('Problems: 1 error');
  await expect(page.getByTestId('error-mark')).toHaveCount(1);
});

test('the drawer and Play show what was held', async ({ app }) => {
  await app.write('~ start\n');
  await app.type('Mira: {{gold');
  await expect(app.problemsButton).toHaveAccessibleName(WAITING);
  await app.problemsButton.click();
  await expect(app.problem(2)).toContainText('unbalanced_bracket');
  await app.problem(2).click();
  await app.press('End');
  await app.type('en');
  await expect(app.problemsButton).toHaveAccessibleName(WAITING);
  await app.tap('Play');
  await expect(app.text('unbalanced_bracket')).toBeVisible();
});

test('inside a call the strip shows its parameters', async ({ app }) => {
  await app.write('using GameState\n~ start\n', () => app.declareGameState());
  await expect(app.problemsButton).not.toContainText('Names are not being checked');
  await app.type('do give(');
  await expect(app.problemsButton).toHaveAccessibleName(WAITING);
  await expect(app.problemsButton).toContainText('give(item: String)');
});

test('for a guess, the strip opens the drawer at that line, with the result of each reading', async ({ app, page }) => {
  await app.write('=> lost\n~ inn\nMira: One.\n=> END\n~ inn');
  await app.tap('See fixes');
  await expect(app.problem('\\d+')).toHaveText([/Line 5/i, /Line 1/i]);
  const rename = offer(page, 'Guess: Rename the one on line 2 to "inn_2"');
  await expect(rename.getByRole('listitem', { name: 'Removed, line 2: ~ inn' })).toBeVisible();
  await expect(rename.getByRole('listitem', { name: 'Added, line 2: ~ inn_2' })).toBeVisible();
  await rename.getByRole('button').click();
  await app.expectScript('=> lost\n~ inn_2\nMira: One.\n=> END\n~ inn');
  await expect(app.problem(1)).toHaveCount(0);
  await expect(app.script).toBeFocused();
});

test('the tab just added is what the strip takes back', async ({ app, page }) => {
  const scene = 'Mira: Well?\n- Yes\n\tMira: Good.\n- No\n\tMira: Oh.';
  await app.write(scene);
  await app.press('Control+Home', 'ArrowDown', 'Tab');
  await expect(app.problemsButton).toHaveAccessibleName(/error/);
  await app.problemsButton.click();
  await offer(page, /^Fix: /)
    .getByRole('button')
    .click();
  await app.expectScript(scene);
});

test('a long list of choices unfolds, each with its result', async ({ app, page }) => {
  await app.importProject({ 'a.dialogue': '~ start\n- A => gone\n- B => gone\n~ cellar\nA.\n=> END\n~ roof\nB.' });
  await app.row('All problems').click();
  await page.getByRole('button', { name: /another cue/ }).click();
  const roof = offer(page, /"roof"/).last();
  await expect(roof.getByRole('listitem', { name: 'Added, line 3: - B => roof' })).toBeVisible();
  await roof.getByRole('button').click();
  await expect(app.problem(2)).toHaveCount(0);
});
