import { Cancelled } from '@/lib/files/job';
import { baseName, folderOf, isDialogue } from '@/lib/files/paths';
import { shareAllInFolders } from '@/store/export-actions';
import { checkNewName, createFile, deleteFile, renameFile } from '@/store/file-actions';
import { linkFolder } from '@/store/folder-actions';
import { services } from '@/store/services';
import { allTexts, setText } from '@/store/workspace-store';
import { CheckedJobs, files, GAME, isIn, nth } from './checked-jobs';
import { under } from './round-trip';
import { installServices, openAsProject, writer } from './services';
import { zipOf } from './zips';

const BERNARD = `${GAME}/talk/bernard`;
const FOLDERS = [BERNARD, `${GAME}/talk/anne`, `${GAME}/talk`, `${GAME}/shop`];
const NAMES = ['intro', 'wave', 'test', 'café', 'inn', 'end'];
export const LINKS = ['sync', GAME, `${GAME}/talk`, BERNARD];
export const STARTS = ['folder', 'zip', 'zip of one folder', 'loose files'];

/** The writer cancels a question that offers no true answer. */
const goesAhead = (job) =>
  job.then(
    () => true,
    (error) => (expect(error).toBeInstanceOf(Cancelled), false),
  );

/** A writer and a desk that share a game. An edit puts a new line on top of a text. */
export class Weeks extends CheckedJobs {
  edits = 0;

  edited = (text = '') => `# ${++this.edits}.\n${text}`;
  onDisk = () => Object.keys(this.disk.files()).filter(isDialogue).sort();
  async start(how, linked) {
    await installServices(undefined, this.disk.launch());
    this.disk.put(`${GAME}/project.godot`, 'config/name="Weeks"');
    for (const folder of FOLDERS.slice(0, 2))
      for (const name of NAMES.slice(0, 4)) this.disk.put(`${folder}/${name}.dialogue`, this.edited());
    const picks = {
      zip: { 'game.zip': await zipOf(under('main', this.filesUnder(GAME))) },
      'zip of one folder': { 'some.zip': await zipOf(this.filesUnder(BERNARD)) },
      'loose files': this.filesUnder(BERNARD),
    }[how];
    this.disk.pickFolder((this.linked = linked));
    this.disk.pick(picks ?? {});
    await openAsProject(picks ? 'files' : 'folder');
    const texts = await allTexts();
    const origins = new Map(Object.entries(this.disk.files()).map(([path, text]) => [text, path]));
    for (const { id } of files()) this.homes.set(id, origins.get(texts.get(id)));
    for (const { id } of files()) this.shared.set(id, [texts.get(id)]);
    this.snapshots.push(this.filesUnder(GAME));
    if (picks) await this.link(LINKS.indexOf(linked));
  }

  async link(n) {
    const linked = nth(LINKS, n);
    this.disk.pickFolder(linked);
    if (await goesAhead(linkFolder(writer({ alignment: this.alignmentFor(linked) })))) this.linked = linked;
    this.disk.pickFolder(this.linked);
  }

  relaunch() {
    services.gateway = this.disk.launch();
  }

  async editHere(n) {
    const { id } = nth(files(), n);
    setText(id, this.edited((await allTexts()).get(id)));
  }

  async addHere(n) {
    if (!checkNewName(nth(NAMES, n))) await createFile(nth(NAMES, n), this.edited());
  }

  async renameHere(n, m) {
    const [file, name, top] = [nth(files(), n), nth(NAMES, m), this.top()];
    if (checkNewName(name, file) || name === file.name) return;
    await renameFile(file, name);
    this.shared.delete(file.id);
    const { sourcePath } = files().find(({ id }) => id === file.id);
    if (file.sourcePath) this.homes.set(file.id, `${folderOf(this.homes.get(file.id))}/${name}.dialogue`);
    else if (sourcePath) this.homes.set(file.id, `${top}/${sourcePath}`);
    else this.homes.delete(file.id);
  }

  async deleteHere(n) {
    if (files().length < 2) return;
    const { id } = nth(files(), n);
    this.waived.push((await allTexts()).get(id));
    await deleteFile(id);
  }

  editThere(n) {
    const path = nth(this.onDisk(), n);
    this.disk.put(path, this.edited(this.disk.files()[path]));
  }

  addThere(n, m) {
    const path = `${nth(FOLDERS, n)}/${nth(NAMES, m)}.dialogue`;
    if (!this.onDisk().includes(path)) this.disk.put(path, this.edited());
  }

  deleteThere(n) {
    if (this.onDisk().length < 2) return;
    const path = nth(this.onDisk(), n);
    this.waived.push(this.disk.files()[path]);
    this.disk.remove(path);
  }

  /** A file in the linked folder is moved, at times renamed or edited too, and the writer then updates. */
  async moveThere(n, m) {
    await this.update(n);
    const inLinked = (path) => isIn(this.linked, path);
    const from = nth(this.onDisk().filter(inLinked), n);
    const folder = nth(
      FOLDERS.filter((each) => inLinked(`${each}/`)),
      m,
    );
    const to = from && `${folder}/${n % 3 === 0 ? `${nth(NAMES, m)}.dialogue` : baseName(from)}`;
    const file = files().find(({ id, sourcePath }) => sourcePath && this.homes.get(id) === from);
    const isFree = !this.onDisk().includes(to) && !files().some(({ id }) => this.homes.get(id) === to);
    if (!from || !file || !isFree) return;
    const text = this.disk.files()[from];
    // Under another name, a text of a line or two is no longer alike once it is edited.
    this.disk.put(to, m % 2 === 0 && baseName(from) === baseName(to) ? this.edited(text) : text);
    this.disk.remove(from);
    this.homes.set(file.id, to);
    await this.update(m);
  }

  /** The desk restores a text that the app has had, and so gives up its own later work. */
  revertThere(n, m) {
    const { id } = nth(files(), n);
    const [home, earlier] = [this.homes.get(id), this.shared.get(id)];
    if (!earlier || !this.onDisk().includes(home)) return;
    this.waived.push(this.disk.files()[home]);
    this.disk.put(home, nth(earlier, m));
  }

  oldZip(n) {
    return goesAhead(this.bringInOldZip(n));
  }

  looseFile(n, m) {
    return this.bringInLoose(nth(this.onDisk(), n), m);
  }

  update(n) {
    return this.bringIn(n, false);
  }

  updateFromZip(n) {
    this.snapshots.push(this.filesUnder(GAME));
    return this.bringIn(n, true);
  }

  save(n) {
    return this.write(n, 0);
  }

  /** The desk unpacks the zip over its own work, which is the desk's choice. */
  async handOverZip(n) {
    const top = this.top();
    if (!top) return;
    const placedBefore = new Set(files().flatMap(({ id, sourcePath }) => (sourcePath ? id : [])));
    services.gateway.shareZip = async (_name, shared) => {
      for (const { name, text } of n % 2 === 0 ? shared : []) {
        this.waived.push(this.disk.files()[`${top}/${name}`] ?? '');
        this.disk.put(`${top}/${name}`, text);
      }
    };
    await shareAllInFolders(writer());
    for (const { id, sourcePath } of files()) {
      if (sourcePath && !placedBefore.has(id)) this.homes.set(id, `${top}/${sourcePath}`);
    }
  }

  failSave(n, m) {
    return this.write(n, 1 + (m % 3));
  }

  /** After an update and a save, the two sides agree on all that the linked folder holds. */
  async settle() {
    // A file with no place may find its only namesake once the others have been taken in.
    await this.update(0);
    await this.update(0);
    await this.save(0);
    const { lines, leftOut } = await this.update(0);
    expect(lines.filter(({ outcome }) => !['unchanged', 'gone', 'outside'].includes(outcome))).toEqual([]);
    const same = lines.filter(({ outcome }) => outcome === 'unchanged');
    expect(same.length + leftOut.length).toBe(this.onDisk().filter((path) => isIn(this.linked, path)).length);
  }
}
