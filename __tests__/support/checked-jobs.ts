import { addTo } from '@/lib/collections';
import { baseName, folderOf, joinPath } from '@/lib/files/paths';
import { defaultResolution } from '@/lib/files/settle';
import { fileNameOf, pathOf } from '@/lib/model/records';
import { importIntoProject } from '@/store/import-actions';
import { useProject } from '@/store/project-store';
import { allTexts } from '@/store/workspace-store';
import { saveAll, storedState, undoImport, updateFromFolder } from './round-trip';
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
  /** By id, the texts that a file has had here and in the game at once. */
  shared = new Map();
  /** The game as it was at earlier times. */
  snapshots = [];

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

  /** The writer knows which file is which. `homeOf` gives the true place of a text that is coming in. */
  doubtsFor = (homeOf) => async (doubts) =>
    doubts.map(({ kind, subject, candidates }) => {
      const homeHere = ({ path }) => this.homes.get(files().find((file) => pathOf(file) === path)?.id);
      const [here, there] = kind === 'loose' ? [homeOf, homeHere] : [homeHere, homeOf];
      const index = candidates.findIndex((candidate) => there(candidate) === here(subject));
      return index < 0 ? null : index;
    });

  /** Runs an import. No file may go back to a text that it has had, unless the writer is asked. */
  async importing(job, homeOf, answerFor, answers) {
    const before = { texts: await allTexts(), there: this.disk.files(), files: files() };
    const asked = [];
    const conflicts = async (all) =>
      all.map((conflict, index) => asked[asked.push({ ...conflict, answer: answerFor(conflict, index) }) - 1].answer);
    const report = await job(writer({ ...answers, conflicts, doubts: this.doubtsFor(homeOf) }));
    for (const [id, text] of await allTexts()) {
      const isUnasked = text !== before.texts.get(id) && !asked.some(({ mine }) => mine === before.texts.get(id));
      if (isUnasked) expect(this.shared.get(id) ?? []).not.toContain(text);
    }
    expect(this.disk.files()).toEqual(before.there);
    return { report, before, asked };
  }

  async accept({ before, asked }) {
    for (const { answer, mine, theirs } of asked)
      if (answer !== 'both') this.waived.push(answer === 'mine' ? theirs : mine);
    await this.expectNothingLost(before);
  }

  async bringIn(n, isZip) {
    if (isZip) this.disk.pick({ 'later.zip': await zipOf(this.filesUnder(GAME)) });
    const there = this.disk.files();
    const outcome = await this.importing(
      (answers) => (isZip ? importIntoProject('files', answers) : updateFromFolder(answers)),
      ({ path, content }) => Object.keys(there).find((each) => each.endsWith(`/${path}`) && there[each] === content),
      (_, index) => nth(['both', 'mine', 'theirs'], n + index),
      { alignment: this.alignmentFor(isZip ? GAME : this.linked) },
    );
    const { before, asked, report } = outcome;
    const texts = await allTexts();
    const [top, placed] = [this.topAfter(before, isZip), files().filter(({ sourcePath }) => sourcePath)];
    for (const { id, sourcePath } of placed) {
      const wasPlaced = before.files.some((file) => file.id === id && file.sourcePath);
      const isMoved = report.lines.some(({ outcome, path }) => outcome === 'moved' && path === sourcePath);
      const place = `${top}/${sourcePath}`;
      // A file that the desk has deleted cannot be told from one that it has moved to a new file's place.
      const isGuessed = (isMoved || !wasPlaced) && !(this.homes.get(id) in there);
      if (isGuessed || !this.homes.has(id) || (!wasPlaced && asked.some(({ path }) => path === sourcePath)))
        this.homes.set(id, place);
      expect(place).toBe(this.homes.get(id));
      expect([before.texts.get(id), there[place]]).toContain(texts.get(id));
      if (texts.get(id) !== before.texts.get(id)) addTo(this.shared, id, texts.get(id));
      if (isGuessed && texts.get(id) !== before.texts.get(id)) this.waived.push(before.texts.get(id) ?? '');
    }
    expect(new Set(placed.map(({ sourcePath }) => sourcePath)).size).toBe(placed.length);
    await this.accept(outcome);
    return report;
  }

  /** With the default answers. It is undone if it has changed anything. */
  async bringInOldZip(n) {
    const snapshot = nth(this.snapshots, n);
    this.disk.pick({ 'old.zip': await zipOf(snapshot) });
    const state = await storedState();
    const { report } = await this.importing(
      (answers) => importIntoProject('files', answers),
      ({ path }) => `${GAME}/${path}`,
      ({ kind }) => defaultResolution(kind),
      { alignment: this.alignmentFor(GAME), otherGame: async () => undefined },
    );
    if (!report.isUndoable) return;
    await undoImport();
    expect(await storedState()).toEqual(state);
  }

  async bringInLoose(path, n) {
    this.disk.pick({ [baseName(path)]: this.disk.files()[path] });
    const outcome = await this.importing(
      (answers) => importIntoProject('files', answers),
      () => path,
      () => nth(['both', 'mine', 'theirs'], n),
    );
    const known = new Set(outcome.before.files.map(({ id }) => id));
    for (const { id, syncedHash } of files()) if (!known.has(id) && syncedHash) this.homes.set(id, path);
    await this.accept(outcome);
  }

  /** With no file placed before, the paths begin at the game's root or at the linked folder inside it. */
  topAfter(before, isZip) {
    const isStillThere = (id) => this.homes.get(id) in before.there;
    const kept = files().find(
      ({ id }) => isStillThere(id) && before.files.some((file) => file.id === id && file.sourcePath),
    );
    if (kept) return this.homes.get(kept.id).slice(0, -kept.sourcePath.length - 1);
    return isZip || !isIn(GAME, this.linked) ? GAME : this.linked;
  }

  async write(n, failures) {
    const unplaced = new Set(files().flatMap(({ id, sourcePath }) => (sourcePath ? [] : id)));
    const before = { texts: await allTexts(), there: this.disk.files(), unplaced };
    const answered = new Map();
    this.disk.failWrites(failures);
    const { lines } = await saveAll({
      alignment: this.alignmentFor(this.linked),
      places: async ({ files: homeless, folders }) =>
        homeless.map(({ name, label, folder }, index) => {
          // A file that came from the game is sent to no other folder than its own.
          const home = this.homes.get(files().find((file) => !file.sourcePath && fileNameOf(file) === label)?.id);
          const fitting = folders.filter((each) => !home || joinPath(this.linked, each) === folderOf(home));
          const answer = (n + index) % 3 === 0 ? folder : nth([null, ...fitting], n + index);
          if (answer !== null) answered.set(joinPath(joinPath(this.linked, answer), name), name);
          return answer;
        }),
      writes: async (writes) => {
        const agreed = writes.filter(({ finds }, index) => finds === 'ours' || (n + index) % 2 === 1);
        for (const { finds, old } of agreed)
          if (finds === 'foreign' || finds === 'older') this.waived.push(Buffer.from(old).toString());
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
    const isHomeless = (id) => before.unplaced.has(id) && !isIn(this.linked, this.homes.get(id) ?? '');
    for (const path of [...told('written'), ...told('same')]) {
      const writers = files().filter(({ id, sourcePath }) => sourcePath && before.texts.get(id) === there[path]);
      const owner =
        writers.find(({ id, sourcePath }) =>
          answered.has(path) ? path.endsWith(`/${sourcePath}`) : this.homes.get(id) === path,
        ) ?? writers.find(({ id, sourcePath }) => isHomeless(id) && path.endsWith(`/${sourcePath}`));
      expect([path, Boolean(owner)]).toEqual([path, true]);
      this.homes.set(owner.id, path);
      addTo(this.shared, owner.id, there[path]);
    }
    await this.expectNothingLost(before);
  }

  async expectNothingLost(before) {
    const kept = [...(await allTexts()).values(), ...Object.values(this.disk.files()), ...this.waived];
    const versions = [...before.texts.values(), ...Object.values(before.there)];
    expect(versions.filter((version) => !kept.some((text) => text.endsWith(version)))).toEqual([]);
  }
}
