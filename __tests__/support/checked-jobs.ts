import { folderOf, joinPath } from '@/lib/files/paths';
import { fileNameOf } from '@/lib/model/records';
import { importIntoProject } from '@/store/import-actions';
import { useProject } from '@/store/project-store';
import { allTexts } from '@/store/workspace-store';
import { saveAll, updateFromFolder } from './round-trip';
import { writer } from './services';
import { zipOf } from './zips';

export const GAME = 'sync/game';

export const nth = (items, n) => items[n % items.length];
export const isIn = (folder, path) => path.startsWith(`${folder}/`);
export const files = () => useProject.getState().files;

/** Updates and saves, and what must hold after each. A version survives for as long as some text ends with it. */
export class CheckedJobs {
  /** Each file's true place on the disk, by its id. The app never sees these. */
  homes = new Map();
  /** Texts that somebody chose to lose. */
  waived = [];

  constructor(disk) {
    this.disk = disk;
  }

  filesUnder = (folder) =>
    Object.fromEntries(
      Object.entries(this.disk.files()).flatMap(([path, text]) =>
        isIn(folder, path) ? [[path.slice(folder.length + 1), text]] : [],
      ),
    );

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

  async bringIn(n, isZip) {
    const before = { texts: await allTexts(), there: this.disk.files(), files: files() };
    const asked = new Map();
    const answers = {
      alignment: this.alignmentFor(isZip ? GAME : this.linked),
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

  async write(n, failures) {
    const before = { texts: await allTexts(), there: this.disk.files() };
    const answered = new Map();
    this.disk.failWrites(failures);
    const { lines } = await saveAll({
      alignment: this.alignmentFor(this.linked),
      places: async ({ files: homeless, folders }) =>
        homeless.map(({ name, folder }, index) => {
          // A file that came from the game is sent to no other folder than its own.
          const home = this.homes.get(files().find((file) => !file.sourcePath && fileNameOf(file) === name)?.id);
          const fitting = folders.filter((each) => !home || joinPath(this.linked, each) === folderOf(home));
          const answer = (n + index) % 3 === 0 ? folder : nth([null, ...fitting], n + index);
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

  async expectNothingLost(before) {
    const kept = [...(await allTexts()).values(), ...Object.values(this.disk.files()), ...this.waived];
    const versions = [...before.texts.values(), ...Object.values(before.there)];
    expect(versions.filter((version) => !kept.some((text) => text.endsWith(version)))).toEqual([]);
  }
}
