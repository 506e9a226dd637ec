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

test('a loop with a mutation in it ends in "Possible loop"', async ({ app }) => {
  await app.write('~ start\nMira: Round.\nset n += 1\n=> start');
  await app.tap('Play', 'start', 'Continue');
  await expect(app.text('Possible loop')).toBeInViewport();
});

test('a remembered answer shows its tick after Back, and unticking forgets it', async ({ app, page }) => {
  const box = page.getByRole('checkbox', { name: 'Remember choice' });
  await app.write('~ start\nif met\n\tMira: Again.');
  await app.tap('Play', 'start');
  await box.click();
  await app.tap('True', 'Back');
  await expect(box).toBeChecked();
  await box.click();
  await app.tap('Restart');
  await expect(box).not.toBeChecked();
});

test('a broken import is named, stops play at its door, and opens at its problem', async ({ app, page }) => {
  await app.importProject({
    'a.dialogue': 'import "res://b.dialogue" as bb\n~ start\n=> bb/greet',
    'b.dialogue': '~ greet\nTom: Hello.\n=> nowhere',
  });
  await app.openFile('a');
  await app.tap('Play', 'start');
  await expect(app.text('The imported file "b" has errors')).toBeVisible();
  await expect(app.text('Cannot play into "b"')).toBeVisible();
  await expect(page.getByTestId('transcript')).not.toContainText('Hello.');
  await app.problem(3).click();
  await app.expectScript('~ greet\nTom: Hello.\n=> nowhere');
  await expect(app.cursor).toContainText(/\b3\b/);
});

test('the transcript waits at the first unread line, and a tap on a line opens the Editor there', async ({
  app,
  page,
}) => {
  const scene = (name) => Array.from({ length: 40 }, (_, at) => `Mira: ${name} ${at + 1}.`).join('\n');
  const played = (text) => page.getByTestId('transcript').getByText(text, { exact: true });
  await app.write(`~ start\n${scene('Early')}\ndo rest()\n${scene('Late')}`);
  await app.tap('Play', 'start');
  await expect(played('Early 1.')).toBeInViewport();
  await app.tap('Continue');
  await expect(played('Late 1.')).toBeInViewport();
  await expect(played('Late 40.')).not.toBeInViewport();
  await app.tap('Back');
  await expect(app.button('Continue')).toBeInViewport();
  await app.tap('Restart');
  await expect(played('Early 1.')).toBeInViewport();
  await played('Early 7.').click();
  await expect(app.script).toBeFocused();
  await expect(app.cursor).toContainText(/\b8\b/);
});

test('opening the path keeps the card in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await app.write('~ start\nMira: One.\nMira: Two.\ndo rest()');
  await app.tap('Play', 'start');
  await expect(app.button('Continue')).toBeInViewport({ ratio: 1 });
  await app.tap('Path');
  await expect(page.getByRole('region', { name: 'Path' })).toBeVisible();
  await expect(app.button('Continue')).toBeInViewport({ ratio: 1 });
});

test('a double tap gives one answer, and opens nothing', async ({ app, page }) => {
  await app.write('~ start\nif a\n\tA.\nelif b\n\tB.\nelif c\n\tC.\n- One\n\t- Two\n\t\t- Three');
  await app.tap('Play');
  await app.button('start').dblclick();
  await app.button('False').dblclick();
  await expect(app.text('Condition: b')).toBeVisible();
  await app.tap('True');
  await app.button('One').dblclick();
  await expect(app.button('Two')).toBeVisible();
  await expect(page.getByTestId('transcript')).not.toContainText('> Two');
});

test('like options carry their lines, and the path marks a join in another file', async ({ app, page }) => {
  await app.importProject({
    'a.dialogue': 'import "res://b.dialogue" as bb\n~ start\n- Go [#bold] [if brave /] => bb/greet\n- Go => bb/greet',
    'b.dialogue': '~ greet\nTom: Hello.',
  });
  await app.openFile('a');
  await app.tap('Play', 'start', 'True', 'Go (line 3)', 'Path');
  await expect(page.getByTestId('transcript')).toContainText(/~ start.*brave → True.*> Go#bold.*~ greet \(b\)/);
  await expect(page.getByTestId('path-join')).toContainText('~ greet (b)');
});

test('Forget reopens the prompt on screen', async ({ app, page }) => {
  await app.write('~ start\n- Pay [if rich /]\n- Go');
  await app.tap('Play', 'start');
  await page.getByRole('checkbox', { name: 'Remember choice' }).click();
  await app.tap('False', 'Path', 'Forget rich');
  await expect(app.text('Condition: rich')).toBeVisible();
});

test('an open bracket in prose disables Play in words that fit prose', async ({ app }) => {
  await app.write('~ start\nMira: Well (maybe not.');
  await app.tap('Play');
  await expect(app.text('A bracket in spoken text has no partner')).toBeVisible();
});

test('Play takes up its answers after a mend in another file, and starts afresh once it is closed', async ({
  app,
  page,
}) => {
  const transcript = page.getByTestId('transcript');
  await app.importProject({
    'a.dialogue': 'import "res://b.dialogue" as bb\n~ other\n=> END\n~ start\nif met\n\t=> bb/greet',
    'b.dialogue': '~ greet\n- Stay\n\tTom: Helo\n\t- Sit\n- Go',
  });
  await app.openFile('a');
  await app.tap('Play', 'start', 'True', 'Stay');
  await transcript.getByText('Helo').click();
  await expect(app.script).toBeFocused();
  await app.press('End');
  await app.type(' (there');
  await app.tap('Play');
  await expect(app.text('Cannot play into "b"')).toBeVisible();
  await app.problem(3).click();
  await expect(app.script).toBeFocused();
  await app.press('End');
  await app.type(')');
  await app.tap('Play');
  await expect(page.getByRole('heading', { name: 'Play: a' })).toBeVisible();
  await expect(transcript).toContainText(/~ start.*met → True.*> Stay.*Helo \(there\)/);
  await expect(app.button('Sit')).toBeVisible();
  await app.tap('Close Play', 'Play');
  await expect(app.button('greet')).toBeVisible();
});

test('Restart goes to the first line even when nothing else changes, and a long path opens at its end', async ({
  app,
  page,
}) => {
  const played = (text) => page.getByTestId('transcript').getByText(text, { exact: true });
  await app.write(`~ start\n${Array.from({ length: 90 }, (_, at) => `Mira: Line ${at + 1}.`).join('\n')}`);
  await app.tap('Play', 'start');
  await played('Line 90.').scrollIntoViewIfNeeded();
  await app.tap('Restart');
  await expect(played('Line 1.')).toBeInViewport();
  await app.tap('Path');
  await expect(page.getByTestId('path-line').last()).toContainText('End of file');
  await expect(page.getByTestId('path-line').last()).toBeInViewport();
});
