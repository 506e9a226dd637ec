import { zipOf } from '../__tests__/support/zips';
import { expect, test } from './support/test';

async function importMany(app) {
  const files = Array.from({ length: 60 }, (_, at) => [`story/act${at % 3}/scene${at}.dialogue`, 'Hello.']);
  const zip = await zipOf({ ...Object.fromEntries(files), 'addons/dialogue_manager/plugin.cfg': 'version="4.0.3"' });
  await app.pickFiles({ 'game.zip': zip });
}

test('a long list of files shows folders, and keeps its filter while a file is open', async ({ app, page }) => {
  const filter = page.getByRole('textbox', { name: 'Filter files' });
  await importMany(app);
  await expect(page.getByRole('heading', { name: 'story/act0/' })).toBeVisible();
  await filter.fill('act2 scene5');
  await expect(page.getByRole('button', { name: /^scene\d+\.dialogue,/ })).toHaveText([
    /scene5\./,
    /scene50/,
    /scene53/,
    /scene56/,
    /scene59/,
  ]);
  await app.openFile('scene59');
  await app.tap('Back');
  await expect(filter).toHaveValue('act2 scene5');
  await filter.fill('nothing');
  await expect(app.text('No file or folder matches')).toBeVisible();
  await app.createFile('epilogue');
  await app.tap('Back');
  await expect(app.row('epilogue.dialogue')).toBeInViewport();
});

test('a short list has no filter', async ({ app, page }) => {
  await app.importProject({ 'a.dialogue': '', 'b.dialogue': '' });
  await expect(app.row('b.dialogue')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Filter files' })).toBeHidden();
});
