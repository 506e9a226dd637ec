import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

/** Drives the app as a writer would, by the names on its controls. */
export class App {
  constructor(page) {
    this.page = page;
    this.script = page.getByRole('textbox', { name: 'Script' });
    this.dialog = page.getByRole('dialog');
    this.problemsButton = page.getByRole('button', { name: /^Problems/ });
    this.cursor = page.getByTestId('cursor-position');
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A list row, whose label goes on after its title. */
  row(title) {
    return this.page.getByRole('button', { name: new RegExp(`^${title.replace(/[.()[\]]/g, '\\$&')},`) });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async tab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pick(name) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async setting(label, value) {
    await this.page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: value, exact: true }).click();
  }

  async fill(fields) {
    for (const [name, value] of Object.entries(fields))
      await this.dialog.getByRole('textbox', { name, exact: true }).fill(value);
  }

  async submit(fields, button = 'Save') {
    await this.fill(fields);
    await this.tap(button);
    await expect(this.dialog).toBeHidden();
  }

  async act(title, action) {
    await this.tap(`Actions for ${title}`, action);
  }

  async createProject(name) {
    await this.tap('New project');
    await this.submit({ 'Project name': name }, 'Create');
  }

  async createFile(name) {
    await this.tap('New file');
    await this.submit({ 'File name': name }, 'Create');
    await expect(this.script).toBeVisible();
  }

  async openFile(name) {
    await this.row(`${name}.dialogue`).click();
    await expect(this.script).toBeVisible();
  }

  /** `picked` is a path on the disk, or Playwright's payloads. */
  async pickFromChooser(picked) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import', 'Files or a zip');
    await (await chooser).setFiles(picked);
  }

  /** `files` maps names to text or bytes. */
  async pickFiles(files) {
    const payloads = Object.entries(files).map(([name, data]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(data),
    }));
    await this.pickFromChooser(payloads);
  }

  async importProject(files, version = 4) {
    await this.pickFiles(files);
    await this.tap(`Version ${version}`);
    await expect(this.page.getByRole('tab', { name: 'Files', includeHidden: true })).toBeAttached();
  }

  /** Opens a project named "scene" at the end of its one file. */
  async write(text, prepare) {
    await this.importProject({ 'scene.dialogue': text });
    await prepare?.();
    await this.tab('Files');
    await this.openFile('scene');
    await this.toEnd();
  }

  async toEnd() {
    await this.script.focus();
    await this.page.keyboard.press('Control+End');
  }

  async type(text) {
    await this.page.keyboard.type(text);
  }

  async press(...keys) {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  /** `GameState`, with `gold: int = 0` and `give(item: String)`. */
  async declareGameState() {
    await this.tab('Game State');
    await this.tap('Add global');
    await this.submit({ 'Autoload name': 'GameState' });
    await this.tap('Add member');
    await this.submit({ Name: 'gold', Type: 'int', 'Default value': '0' });
    await this.tap('Add member');
    await this.pick('Method');
    await this.submit({ Name: 'give', Parameters: 'item: String' });
  }

  async addCharacter(name) {
    await this.tab('Cast');
    await this.tap('Add character');
    await this.submit({ Name: name });
  }

  /** The input shows each leading tab as two no-break spaces. */
  async expectScript(text) {
    await expect(this.script).toHaveValue(text.replace(/^\t+/gm, (tabs) => '\u00a0\u00a0'.repeat(tabs.length)));
  }

  problem(line) {
    return this.page.getByRole('button', { name: new RegExp(`^(Error|Warning), line ${line}:`) });
  }

  async download(button) {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** Leaves the Editor and gives the file's text as it is shared. */
  async exportedText() {
    await this.tap('Back');
    await this.tab('Export');
    return (await this.download('Share file')).bytes.toString();
  }
}
