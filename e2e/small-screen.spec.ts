import { importFolder, writeFolder } from './support/folder';
import { expect, test } from './support/test';

const NAME = 'TheLongNightAtTheLighthouseOnTheSecondVisitOfTheKeeper';
const PATH = `scenes/quests/${NAME}/components/${NAME}.dialogue`;
const SCRIPT = `~ ${NAME}\n${NAME.slice(0, 40)}: Evening.\n- ${NAME}\n\tdo ${NAME}.wave()\n\t=> ${NAME}s\n`;

test.use({ viewport: { width: 320, height: 568 } });

/** The texts of the screen or dialog in front that run out of what holds them, or off the screen. */
function overflowing(page) {
  // Found and measured in one task, so that no text can leave the page in between.
  return page.evaluate(() =>
    [...document.querySelectorAll('body [dir]:not([aria-hidden="true"] *)')]
      .filter((text) => {
        const [box, holder] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
        return (
          box.width > 0 &&
          (box.left < Math.max(holder.left, 0) - 1 || box.right > Math.min(holder.right, innerWidth) + 1)
        );
      })
      .map((text) => text.textContent),
  );
}

test('long names and paths stay inside every screen and question', async ({ app, page }) => {
  const expectFit = async (landmark) => {
    await expect(landmark).toBeVisible();
    await expect.poll(() => overflowing(page)).toEqual([]);
  };
  await importFolder(app, { [PATH]: SCRIPT });
  await app.tap('Version 4');
  await expectFit(app.row(`${NAME}.dialogue`));
  await app.row('All problems').click();
  await expectFit(app.problem(5));
  await app.tap('Back');
  await app.tab('Cast');
  await expectFit(app.button('Add all'));
  await app.tab('Game State');
  await app.row('Found in your scripts').click();
  await expectFit(app.button('Declare 1 name'));
  await app.tap('Back');

  await app.tab('Files');
  await app.createFile(`${NAME}Again`);
  await app.tap('Back');
  await writeFolder(app, { [PATH]: `${SCRIPT}# desk` });
  await app.tab('Export');
  await expectFit(app.button('Share file'));
  await app.tap('Save all to folder');
  await expectFit(app.button('Continue'));
  await app.tap('Continue');
  await expectFit(app.button('Save'));
  await app.tap('Save');
  await expectFit(app.button('OK'));
});

test("each tab's main button is in view without a scroll", async ({ app }) => {
  await app.importProject({ 'inn.dialogue': '~ start' });
  const buttons = {
    Files: 'New file',
    Cast: 'Add character',
    'Game State': 'Add global',
    Export: 'Save all to folder',
  };
  for (const [tab, button] of Object.entries(buttons)) {
    await app.tab(tab);
    await expect(app.button(button)).toBeInViewport({ ratio: 1 });
  }
});
