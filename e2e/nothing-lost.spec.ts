import { App } from './support/app';
import { expect, test } from './support/test';

async function expectSceneIn(context, site, text) {
  const app = new App(await context.newPage());
  await app.page.goto(site);
  await app.row('scene').click();
  await app.openFile('scene');
  await app.expectScript(text);
}

test('a page closed straight after a key loses nothing', async ({ app, context, page, site }) => {
  await app.write('Mira: Wai');
  await app.type('t');
  await page.close();
  await expectSceneIn(context, site, 'Mira: Wait');
});

test('a page hidden straight after a key saves without waiting for a timer', async ({ app, page }) => {
  await app.write('Mira: Wai');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await app.type('t');
  const draftsOnHiding = await page.evaluate(() => {
    document.dispatchEvent(new Event('visibilitychange'));
    return Object.values(localStorage).join();
  });
  expect(draftsOnHiding).toContain('Mira: Wait');
  // The draft is only removed once the database has the text.
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).not.toContain('Mira: Wait');
  await page.clock.resume();
  await page.reload();
  await app.row('scene').click();
  await app.openFile('scene');
  await app.expectScript('Mira: Wait');
});

test('a second tab says why it waits, and takes over when the first closes', async ({ app, context, page, site }) => {
  await app.write('One');
  const second = new App(await context.newPage());
  await second.page.goto(site);
  await expect(second.text('Open in another tab')).toBeVisible();
  await app.type(', two');
  await page.close();
  await second.row('scene').click();
  await second.openFile('scene');
  await second.expectScript('One, two');
});

test('when the database refuses a save, the editor says so, keeps the text and tries again', async ({
  app,
  context,
  page,
  site,
}) => {
  await app.write('Old');
  const [worker] = page.workers();
  await worker.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.isFull = true;
    prototype.write = function (...args) {
      if (self.isFull) throw new DOMException('No space', 'QuotaExceededError');
      return write.apply(this, args);
    };
  });
  await app.type(' and new');
  await expect(app.text('Not saved')).toBeVisible();
  await app.expectScript('Old and new');
  await worker.evaluate(() => void (self.isFull = false));
  await expect(app.text('Not saved')).toBeHidden();
  await page.close();
  await expectSceneIn(context, site, 'Old and new');
});
