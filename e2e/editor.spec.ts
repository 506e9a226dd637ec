import { importFolder } from './support/folder';
import { expect, test } from './support/test';

const heightOf = async (part) => (await part.boundingBox())?.height;

test('a branching scene is written from an empty file with the keys, chips and completions', async ({ app }) => {
  await app.createProject('Inn');
  await app.addCharacter('Mira');
  await app.declareGameState();
  await app.tab('Files');
  await app.createFile('scene');
  const steps = [
    ['~ cue', 'start'],
    ['Mira', 'Welcome. '],
    ['[#tag]', 'warm'],
    ['if'],
    ['gold', ' > 5'],
    ['Mira', 'You have '],
    ['{{ }}'],
    ['gold'],
    ['else'],
    ['Speaker:', 'Tom'],
    ['Speaker:', 'No coin?\n'],
    ['⇤'],
    ['- response', 'Buy'],
    ['[if ]'],
    ['gold', ' > 0'],
    ['do'],
    ['give', '"ale"'],
    ['=>'],
    ['start', '\n'],
    ['⇤'],
    ['- response', 'Leave'],
    ['=>'],
    ['END'],
  ];
  for (const [key, typed = ''] of steps) {
    await app.tap(key);
    await expect(app.script).toBeFocused();
    await app.type(typed);
  }
  await app.problemsButton.click();
  await expect(app.text('Lint sees nothing wrong')).toBeVisible();
  await app.tap('Close');
  expect((await app.exportedText()).split('\n')).toEqual([
    '~ start',
    'Mira: Welcome. [#warm]',
    'if GameState.gold > 5',
    '\tMira: You have {{GameState.gold}}',
    'else',
    '\tTom: No coin?',
    '- Buy [if GameState.gold > 0 /]',
    '\tdo GameState.give("ale")',
    '\t=> start',
    '- Leave => END',
  ]);
});

test('in the room that a keyboard leaves, eight lines show with all the bars', async ({ app, page }) => {
  await app.write('Mira: Hi.\n'.repeat(30), () => app.declareGameState());
  await page.setViewportSize({ width: 360, height: 400 });
  await app.type('do g');
  for (const control of [
    app.problemsButton,
    app.button('gold'),
    app.button('~ cue'),
    app.button('⇤'),
    app.button('Undo'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  await expect.poll(() => heightOf(page.getByTestId('script-view'))).toBeGreaterThanOrEqual(8 * 20);
  await expect(page.getByTestId('script-rows').getByText('31', { exact: true })).toBeInViewport();
});

test('composition, emoji and the clipboard keep the text right at any tab width', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Settings');
  await app.setting('Tab width', '4');
  await app.tap('Back');
  await app.write('\u00a0odd\ttab  \n- A\n\t- B\n\t\t');
  const keyboard = await context.newCDPSession(page);
  for (const [drafts, text] of [
    [['に', 'にほん'], '日本'],
    [['ㅎ', '하', '한'], '한'],
  ]) {
    for (const draft of drafts)
      await keyboard.send('Input.imeSetComposition', {
        text: draft,
        selectionStart: draft.length,
        selectionEnd: draft.length,
      });
    await keyboard.send('Input.insertText', { text });
  }
  await page.keyboard.insertText('😀👍');
  await app.press(
    'Backspace',
    'Shift+ArrowUp',
    'Shift+Home',
    'Control+c',
    'Control+End',
    'Enter',
    'Backspace',
    'Backspace',
    'Control+v',
  );
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('\t- B\n\t\t日本한😀');
  expect(await app.exportedText()).toBe('\u00a0odd\ttab  \n- A\n\t- B\n\t\t日本한😀\n\t- B\n\t\t日本한😀');
});

test('closers are stepped over and quotes straightened, but never in the midst of a composition', async ({
  app,
  page,
  context,
}) => {
  await app.write('Mira: You have ');
  await app.tap('{{ }}');
  await app.type('count(“ale”)}} coins.\ndo give(');
  const keyboard = await context.newCDPSession(page);
  await app.script.evaluate((area) => {
    window.compositions = 0;
    area.addEventListener('compositionstart', () => window.compositions++);
  });
  for (const draft of ['”', '”さ', '”さけ']) {
    await keyboard.send('Input.imeSetComposition', {
      text: draft,
      selectionStart: draft.length,
      selectionEnd: draft.length,
    });
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  }
  await keyboard.send('Input.insertText', { text: '”酒' });
  await app.type('”)');
  await app.expectScript('Mira: You have {{count("ale")}} coins.\ndo give("酒")');
  expect(await page.evaluate(() => window.compositions)).toBe(1);
});

test('a menu of jumps is typed with no staircase, and a cue goes to the margin', async ({ app }) => {
  await app.write('');
  await app.type('- A => a\n- B => b\n- C\nHi.\n\n~ a');
  await app.expectScript('- A => a\n- B => b\n- C\n\tHi.\n\n~ a');
});

test('an indent guide stops at the first row of a wrapped line', async ({ app, page }) => {
  await app.write(`- A\n\t${'Long words. '.repeat(12)}`);
  await expect(page.getByTestId('indent-guide')).toHaveCSS('height', '20px');
});

test('a cue that the game starts is marked in the gutter, until it is renamed', async ({ app, page }) => {
  await importFolder(app, {
    'project.godot': 'config_version=5\n\n[application]\n\nconfig/name="Inn"\n',
    'door.gd':
      'extends Node\nfunc _ready():\n\tDialogueManager.show_dialogue_balloon(load("res://inn.dialogue"), "door")\n',
    'inn.dialogue': '~ hall\nA door.\n=> END\n~ door',
  });
  await app.tap('Version 4', 'OK');
  await app.openFile('inn');
  const mark = page.getByTestId('start-mark');
  await expect(mark.locator('..')).toContainText('~ door');
  await app.toEnd();
  await app.type('way');
  await expect(mark).toHaveCount(0);
});

test('Cut gives the clipboard tabs, and can be undone', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.write('- A\n\t- B\n\t\tC');
  await app.press('Shift+ArrowUp', 'Shift+Home', 'Control+x');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('\t- B\n\t\tC');
  await app.expectScript('- A\n');
  await app.tap('Undo');
  await app.expectScript('- A\n\t- B\n\t\tC');
});

test('Tab and ⇤ move every selected line', async ({ app }) => {
  await app.write('if a\nOne.\nTwo.');
  await app.press('Shift+ArrowUp');
  await app.tap('Tab', 'Tab', '⇤');
  await app.expectScript('if a\n\tOne.\n\tTwo.');
});

test('a double tap on a chip, a key, a completion or a fix is one tap, and on Tab or Undo it is two', async ({
  app,
}) => {
  await app.write('~ tavern\nMira: Hi\n=> tavren\n', () => app.declareGameState());
  await app.button('Mira').dblclick();
  await app.type('Yes');
  await app.button('if').dblclick();
  await app.type('go');
  await app.button('gold').dblclick();
  await app.type('\n');
  await app.button('Tab').dblclick();
  const written = '~ tavern\nMira: Hi\n=> tavren\nMira: Yes\nif GameState.gold\n';
  await app.expectScript(`${written}\t\t\t`);
  await app.button('Undo').dblclick();
  await app.expectScript(`${written}\t`);
  await app.press('ArrowUp', 'ArrowUp', 'ArrowUp');
  await app.page.getByRole('button', { name: /"tavern"/ }).dblclick();
  await app.expectScript(`${written.replace('tavren', 'tavern')}\t`);
  await expect(app.problem(3)).toBeHidden();
});

test('the chips come back after a whole jump', async ({ app }) => {
  await app.write('Mira: Hi\n');
  await app.type('=> EN');
  await expect(app.button('Mira')).toBeHidden();
  await app.type('D');
  await expect(app.button('END!')).toBeVisible();
  await app.tap('Mira');
  await app.expectScript('Mira: Hi\n=> END\nMira: ');
});

test('a file reopens where it was left, also after a restart', async ({ app, page }) => {
  await app.write(`${'Mira: Hi.\n'.repeat(200)}Mira: Bye.`);
  await expect(app.cursor).toHaveText('Ln 201, Col 11');
  await app.tap('Back');
  for (let visit = 0; visit < 2; visit++) {
    await app.openFile('scene');
    await expect(app.cursor).toHaveText('Ln 201, Col 11');
    await expect(page.getByTestId('script-rows').getByText('201', { exact: true })).toBeInViewport();
    await page.reload();
    await app.row('scene').click();
  }
});

test('find counts the matches and steps through them', async ({ app }) => {
  await app.write('Gold.\nNone.\ngold and GOLD');
  await app.tap('Find');
  await app.type('gold');
  for (const [button, count] of [
    ['Next', '2 of 3'],
    ['Previous', '1 of 3'],
    ['Previous', '3 of 3'],
  ]) {
    await app.tap(button);
    await expect(app.text(count)).toBeVisible();
  }
  await app.tap('Close find');
  await app.type('silver');
  await app.expectScript('Gold.\nNone.\ngold and silver');
});

test('find keeps its query and Undo, and selects nothing when it finds nothing', async ({ app, page }) => {
  const query = page.getByRole('textbox', { name: 'Find' });
  await app.write('It’s gold');
  await app.type('!');
  await app.tap('Find');
  await app.type("it's");
  await expect(app.text('1 of 1')).toBeVisible();
  await app.type('x');
  await app.tap('Undo', 'Close find', 'Find');
  await expect(query).toHaveValue("it'sx");
  await query.fill('gold');
  await app.type('en');
  await expect(app.text('0 found')).toBeVisible();
  await app.tap('Close find');
  await app.type('all ');
  await app.expectScript('It’s all gold');
});

test('the full list of completions opens in a sheet', async ({ app }) => {
  await app.write(`${Array.from({ length: 13 }, (_, index) => `~ c${index}\n`).join('')}=> `);
  await app.tap('All completions', 'c12');
  await expect(app.script).toHaveValue(/=> c12$/);
  await expect(app.script).toBeFocused();
});

test('the input and the coloured rows wrap alike, near the screen and far from it', async ({ app, page }) => {
  const lines = [
    '\t\tミラ: 長い日本語の行は、単語の間に空白がなくても折り返されます。😀 [#tag]',
    `Mira: ${'unbroken'.repeat(9)}`,
    '',
    '- A   spaced\tand tabbed response that wraps [if gold > 5 /] => END    ',
  ];
  await app.write(`${lines.join('\n')}\n`.repeat(100));
  const inputHeight = await app.script.evaluate((area) => {
    area.style.height = '0';
    return area.scrollHeight;
  });
  const spareRows = 4 * 20;
  await expect.poll(() => heightOf(page.getByTestId('script-rows'))).toBe(inputHeight + spareRows);
});

test('with colouring off the input shows its own text, and lint goes on', async ({ app, page }) => {
  await app.tap('Settings');
  await expect(app.text('Off also hides line numbers')).toBeVisible();
  await app.setting('Colouring', 'Off');
  await app.setting('Theme', 'Light');
  await app.tap('Back');
  await app.write('=> nowhere');
  await expect(app.script).toHaveCSS('color', 'rgb(10, 31, 44)');
  await expect(page.getByTestId('script-rows')).toHaveCSS('opacity', '0');
  await app.problemsButton.click();
  await expect(app.problem(1)).toBeVisible();
});

test("the theme follows the system's", async ({ app, page }) => {
  await expect(app.text('No projects yet')).toHaveCSS('color', 'rgb(214, 236, 247)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(app.text('No projects yet')).toHaveCSS('color', 'rgb(10, 31, 44)');
});
