import { readFileSync } from 'node:fs';
import { expect, test } from './support/test';

const INN = readFileSync('__tests__/support/inn.dialogue', 'utf8');

test('responses, mutations and random lines wait for the writer, and Back takes one step', async ({ app, page }) => {
  const transcript = page.getByTestId('transcript');
  await app.write(INN);
  await app.tap('Play', 'start', 'False', 'False');
  await expect(transcript).toContainText('#warm');
  await expect(app.button('Take a room')).toBeDisabled();
  await app.tap('Back', 'True', 'Take a room', 'Continue', 'Mira: Mind the third stair.');
  await expect(transcript).toContainText(/set gold -= 5.*Mind the third stair\..*traveller\..*Dialogue ended/);
  await expect(transcript).not.toContainText('Sleep well.');
});

test('a remembered choice lasts through Restart, can make a loop, and can be forgotten', async ({ app, page }) => {
  await app.write('~ start\nwhile awake\n\tMira: Still up.');
  await app.tap('Play', 'start');
  await page.getByRole('checkbox', { name: 'Remember choice' }).click();
  await app.tap('True', 'Restart');
  await expect(app.text('Possible loop')).toBeVisible();
  await app.tap('Path', 'Forget awake', 'Restart');
  await expect(app.text('Condition: awake')).toBeVisible();
});

test('with other errors it plays under a notice, into an imported file', async ({ app, page }) => {
  await app.importProject({
    'a.dialogue': 'import "res://b.dialogue" as bb\n~ start\n=>< bb/greet\n=> {{where}}\n~ start',
    'b.dialogue': '~ greet\nTom: From afar.',
  });
  await app.openFile('a');
  await app.tap('Play', 'start', 'END');
  await expect(app.text('This file has errors')).toBeVisible();
  await expect(page.getByTestId('transcript')).toContainText(/From afar\..*Dialogue ended/);
});
