import { expect, test } from './support/test';

// Both taps are sent at once. With a delay, the second would wait for the page, and a busy machine could make it late.

test('a double tap on a chip inserts one speaker, and typing goes on', async ({ app }) => {
  await app.write('~ start\nMira: One.\nWren: Two.\n');
  await app.button('Wren').dblclick();
  await app.type('Three.');
  await app.expectScript('~ start\nMira: One.\nWren: Two.\nWren: Three.');
});

test('a double tap on an answer answers one question', async ({ app, page }) => {
  await app.write('~ start\nif a\n\tOne.\nif b\n\tTwo.\nif c\n\tThree.');
  await app.tap('Play', 'start');
  await app.button('True').dblclick();
  await expect(app.text('Condition: b')).toBeVisible();
  await app.tap('True', 'True');
  await expect(page.getByTestId('transcript')).toContainText(/One\..*Two\..*Three\./);
});

test('a double tap that opens a dialog does not dismiss it', async ({ app }) => {
  await app.button('New project').dblclick();
  await app.submit({ 'Project name': 'Inn' }, 'Create');
  await expect(app.text('No files yet')).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a second tap a little to one side is still the same gesture', async ({ app, page }) => {
    await app.write('~ start\nif a\n\tOne.\nif b\n\tTwo.');
    await app.tap('Play', 'start');
    await app.button('True').tap({ trial: true });
    const { x, y } = await app.button('True').boundingBox();
    await Promise.all([page.touchscreen.tap(x + 30, y + 15), page.touchscreen.tap(x + 42, y + 25)]);
    await expect(app.text('Condition: b')).toBeVisible();
  });
});
