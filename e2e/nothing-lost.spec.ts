import { App } from './support/app';
import { faultyDisk } from './support/disk';
import { expect, test } from './support/test';

async function expectScene(app, text) {
  await app.row('scene').click();
  await app.openFile('scene');
  await app.expectScript(text);
}

async function expectSceneIn(context, site, text) {
  const app = new App(await context.newPage());
  await app.page.goto(site);
  await expectScene(app, text);
}

const drafts = (page) => page.evaluate(() => Object.values(localStorage).join());

/** Gives the drafts as they stand before the database can answer. */
const hide = (page) =>
  page.evaluate(() => {
    document.dispatchEvent(new Event('visibilitychange'));
    return Object.values(localStorage).join();
  });

test('a page closed straight after a key loses nothing', async ({ app, context, page, site }) => {
  await app.write('Mira: Wai');
  await app.type('t');
  await page.close();
  await expectSceneIn(context, site, 'Mira: Wait');
});

test('a page hidden straight after a key saves without waiting for a timer', async ({ app, page }) => {
  await app.write('Mira: Wai');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await app.type('t');
  expect(await hide(page)).toContain('Mira: Wait');
  // The draft is only removed once the database has the text.
  await expect.poll(() => drafts(page)).not.toContain('Mira: Wait');
  await page.clock.resume();
  await page.reload();
  await expectScene(app, 'Mira: Wait');
});

test('a second tab says why it waits, and takes over when the first closes', async ({ app, context, page, site }) => {
  await app.write('One');
  const second = new App(await context.newPage());
  await second.page.goto(site);
  await expect(second.text('Open in another tab')).toBeVisible();
  await app.type(', two');
  await page.close();
  await expectScene(second, 'One, two');
});

test('when the database refuses a save, the editor says so, keeps the text and tries again', async ({
  app,
  context,
  page,
  site,
}) => {
  await app.write('Old');
  const disk = await faultyDisk(page);
  await disk.failAfter(0);
  await app.type(' and new');
  await expect(app.text('Not saved')).toBeVisible();
  await app.expectScript('Old and new');
  await disk.mend();
  await expect(app.text('Not saved')).toBeHidden();
  await page.close();
  await expectSceneIn(context, site, 'Old and new');
});

test('saving goes on after the disk fails at any step of a save', async ({ app, context, page, site }) => {
  let text = '~ start\nMira: Steps';
  await app.write(text);
  const disk = await faultyDisk(page);
  const isSaved = async () => !(await drafts(page)).includes('Mira:');
  let step = 0;
  for (let hasFailed = true; hasFailed; step++) {
    await disk.failAfter(step);
    await app.type(` ${step}`);
    text += ` ${step}`;
    await hide(page);
    await expect.poll(async () => (await isSaved()) || app.text('Not saved').isVisible()).toBe(true);
    hasFailed = await disk.hasFailed();
    await disk.mend();
    await hide(page);
    await expect.poll(isSaved, `a save after a fault at step ${step}`).toBe(true);
    await expect(app.text('Not saved')).toBeHidden();
  }
  expect(step).toBeGreaterThan(20);
  await page.close();
  await expectSceneIn(context, site, text);
});

test('a reload waits for the database that the last page still holds', async ({ app, page }) => {
  await app.write('One');
  await page.workers()[0].evaluate(() => {
    setTimeout(() => {
      for (const end = Date.now() + 1500; Date.now() < end;);
    });
  });
  await page.reload();
  await expect(app.row('scene')).toBeVisible();
});

test('storage that would not open says so, and opens whole on a second try', async ({ app, context, page, site }) => {
  await app.write('One');
  await page.goto(`${site}metadata.json`);
  await expect(() =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      window.held = await (await folder.values().next()).value.createWritable();
    }),
  ).toPass();
  const next = new App(await context.newPage());
  await next.page.goto(site);
  await expect(next.text('Cannot open your projects')).toBeVisible({ timeout: 30_000 });
  await page.evaluate(() => window.held.abort());
  await next.tap('Try again');
  await expectScene(next, 'One');
});

test('a draft that cannot be read is named at launch, and the file opens as it was saved', async ({ app, page }) => {
  await app.write('One');
  await app.type(', two');
  await page.evaluate(() => {
    document.dispatchEvent(new Event('visibilitychange'));
    window.draftKey = Object.keys(localStorage).find((key) => key.startsWith('draft:'));
  });
  await expect.poll(() => drafts(page)).not.toContain('One, two');
  await page.evaluate(() => localStorage.setItem(window.draftKey, '{"text":"One, tw'));
  await page.reload();
  await expect(app.dialog).toContainText('scene.dialogue in scene is as it was last saved');
  await app.tap('Discard draft');
  await expectScene(app, 'One, two');
  expect(await drafts(page)).not.toContain('One, tw');
});
