import { Cancelled } from '@/lib/files/job';
import { folderOf, isDialogue, joinPath } from '@/lib/files/paths';
import { shareAllInFolders } from '@/store/export-actions';
import { checkNewName, createFile, deleteFile, renameFile } from '@/store/file-actions';
import { importIntoProject } from '@/store/import-actions';
import { linkFolder } from '@/store/folder-actions';
import { useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { allTexts, setText } from '@/store/workspace-store';
import { saveAll, under, updateFromFolder } from './round-trip';
import { installServices, openAsProject, writer } from './services';
import { zipOf } from './zips';

const GAME = 'sync/game';
const BERNARD = `${GAME}/talk/bernard`;
const FOLDERS = [BERNARD, `${GAME}/talk/anne`, `${GAME}/talk`, `${GAME}/shop`];
const NAMES = ['intro', 'wave', 'test', 'café', 'inn', 'end'];
export const LINKS = ['sync', GAME, `${GAME}/talk`, BERNARD];
export const STARTS = ['folder', 'zip', 'zip of one folder', 'loose files'];

const nth = (items, n) => items[n % items.length];
const isIn = (folder, path) => path.startsWith(`${folder}/`);
const files = () => useProject.getState().files;

/** The writer cancels a question that offers no true answer. */
const goesAhead = (job) =>
  job.then(
    () => true,
    (error) => (expect(error).toBeInstanceOf(Cancelled), false),
  );

/**
 * A writer and a desk that share a game, and what must hold after each update and save. An edit puts a new line on top
 * of a text, so a version survives for as long as some text ends with it.
 */
export class Weeks {
  /** Each file's true place on the disk, by its id. The app never sees these. */
  homes = new Map();
  /** Texts that somebody chose to lose. */
  waived = [];
  edits = 0;

  constructor(disk) {
    this.disk = disk;
  }

  edited = (text = '') => `# ${++this.edits}.\n${text}`;
  onDisk = () => Object.keys(this.disk.files()).filter(isDialogue).sort();
  filesUnder = (folder) =>
    Object.fromEntries(
      Object.entries(this.disk.files()).flatMap(([path, text]) =>
        isIn(folder, path) ? [[path.slice(folder.length + 1), text]] : [],
      ),
    );

  async start(how, linked) {
    await installServices(undefined, this.disk.launch());
    this.disk.put(`${GAME}/project.godot`, '');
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
    if (picks) await this.link(LINKS.indexOf(linked));
  }

  /** The folder on the disk at which the project's paths begin, going by a file whose home is known. */
  top() {
    const file = files().find(({ id, sourcePath }) => sourcePath && this.homes.has(id));
    return file && this.homes.get(file.id).slice(0, -file.sourcePath.length - 1);
  }

  /** The writer knows the game, and says truly how a source lies. */
  alignmentFor =
    (sourceTop) =>
    async ({ choices }) =>
      choices.find(({ inProject, inSource }) => joinPath(this.top(), inProject) === joinPath(sourceTop, inSource));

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
    const [file, name] = [nth(files(), n), nth(NAMES, m)];
    if (checkNewName(name, file) || name === file.name) return;
    await renameFile(file, name);
    if (file.sourcePath) this.homes.set(file.id, `${folderOf(this.homes.get(file.id))}/${name}.dialogue`);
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

  update(n) {
    return this.bringIn(n, false);
  }

  async bringIn(n, isZip) {
    const before = { texts: await allTexts(), there: this.disk.files(), files: files() };
    const asked = new Map();
    const answers = {
      alignment: this.alignmentFor(GAME),
      conflicts: async (paths) =>
        paths.map((path, index) => asked.set(path, nth(['both', 'mine', 'theirs'], n + index)).get(path)),
    };
    if (isZip) this.disk.pick({ 'later.zip': await zipOf(this.filesUnder(GAME)) });
    const report = await (isZip ? importIntoProject('files', writer(answers)) : updateFromFolder(answers));

    const texts = await allTexts();
    const [top, placed] = [this.topAfter(before, isZip), files().filter(({ sourcePath }) => sourcePath)];
    for (const { id, sourcePath } of placed) {
      const answer = asked.get(sourcePath);
      const wasPlaced = before.files.some((file) => file.id === id && file.sourcePath);
      const place = `${top}/${sourcePath}`;
      if (!this.homes.has(id) || (answer && !wasPlaced)) this.homes.set(id, place);
      expect(place).toBe(this.homes.get(id));
      expect([before.texts.get(id), before.there[place]]).toContain(texts.get(id));
      if (answer === 'mine') this.waived.push(before.there[place]);
      if (answer === 'theirs') this.waived.push(before.texts.get(id));
    }
    expect(new Set(placed.map(({ sourcePath }) => sourcePath)).size).toBe(placed.length);
    expect(this.disk.files()).toEqual(before.there);
    await this.expectNothingLost(before);
    return report;
  }

  /** With no file placed before, the paths begin at the game's root or at the linked folder inside it. */
  topAfter(before, isZip) {
    const kept = files().find(({ id }) => before.files.some((file) => file.id === id && file.sourcePath));
    if (kept) return this.homes.get(kept.id).slice(0, -kept.sourcePath.length - 1);
    return isZip || !isIn(GAME, this.linked) ? GAME : this.linked;
  }

  updateFromZip(n) {
    return this.bringIn(n, true);
  }

  save(n) {
    return this.write(n, 0);
  }

  async write(n, failures) {
    const before = { texts: await allTexts(), there: this.disk.files() };
    const answered = new Map();
    this.disk.failWrites(failures);
    const { lines } = await saveAll({
      alignment: this.alignmentFor(this.linked),
      places: async ({ files: homeless, folders }) =>
        homeless.map(({ name, folder }, index) => {
          const answer = (n + index) % 3 === 0 ? folder : nth([null, ...folders], n + index);
          if (answer !== null) answered.set(joinPath(joinPath(this.linked, answer), name), name);
          return answer;
        }),
      writes: async (writes) => {
        const agreed = writes.filter(({ finds }, index) => finds === 'ours' || (n + index) % 2 === 1);
        for (const { finds, old } of agreed) if (finds === 'foreign') this.waived.push(Buffer.from(old).toString());
        return agreed;
      },
    });
    this.disk.failWrites(0);

    const there = this.disk.files();
    const told = (outcome) => lines.flatMap((line) => (line.outcome === outcome ? `${this.linked}/${line.path}` : []));
    const damaged = lines
      .filter(({ detail }) => detail?.includes('incomplete'))
      .map(({ path }) => `${this.linked}/${path}`);
    const changed = Object.keys({ ...before.there, ...there }).filter((path) => there[path] !== before.there[path]);
    expect(changed.sort()).toEqual([...told('written'), ...damaged].sort());
    expect(lines).toHaveLength(before.texts.size);
    this.waived.push(...damaged.map((path) => there[path]));
    for (const path of [...told('written'), ...told('same')]) {
      const writers = files().filter(({ id, sourcePath }) => sourcePath && before.texts.get(id) === there[path]);
      const owner =
        writers.find(({ id, sourcePath }) =>
          answered.has(path) ? path.endsWith(`/${sourcePath}`) : this.homes.get(id) === path,
        ) ?? writers.find(({ id, sourcePath }) => !this.homes.has(id) && path.endsWith(`/${sourcePath}`));
      expect([path, Boolean(owner)]).toEqual([path, true]);
      this.homes.set(owner.id, path);
    }
    await this.expectNothingLost(before);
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

  async expectNothingLost(before) {
    const kept = [...(await allTexts()).values(), ...Object.values(this.disk.files()), ...this.waived];
    const versions = [...before.texts.values(), ...Object.values(before.there)];
    expect(versions.filter((version) => !kept.some((text) => text.endsWith(version)))).toEqual([]);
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
