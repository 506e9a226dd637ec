import {
  countLines,
  fileNameOf,
  gameNameOf,
  newFile,
  type DialogueFile,
  type StoredProject,
  type StoredGame,
} from '@/lib/model/records';
import { fileNameKey, MAX_FILE_NAME } from '@/lib/model/validation';
import type { Tools } from './job';
import { NamePool } from './names';
import { baseName, sameName, withoutExtension } from './paths';
import { leftBehindBy, seenMarks } from './seen-texts';

export type PlacedFile = DialogueFile & { sourcePath: string };
export type FileChanges = Partial<Omit<DialogueFile, 'id' | 'projectId'>>;

/** A project with its files and its game, which a job changes freely. The changes are stored at once or never. */
export class WorkingCopy {
  readonly names: NamePool;
  readonly projectChanges: Partial<StoredProject> = {};
  /** Of the files that were there before. */
  readonly fileChanges = new Map<string, FileChanges>();
  /** What is known of the game now. */
  game: StoredGame | null;
  /** The project's paths have been made to start at another folder. */
  isRebased = false;
  private readonly before: ReadonlyMap<string, DialogueFile>;
  private readonly now: Map<string, DialogueFile>;

  constructor(
    readonly original: StoredProject,
    files: readonly DialogueFile[],
    readonly originalGame: StoredGame | null,
    private readonly tools: Tools,
  ) {
    this.game = originalGame;
    this.before = new Map(files.map((file) => [file.id, file]));
    this.now = new Map(this.before);
    this.names = new NamePool(
      files.map(({ name }) => name),
      MAX_FILE_NAME,
    );
  }

  get project(): StoredProject {
    return { ...this.original, ...this.projectChanges };
  }

  get files(): DialogueFile[] {
    return [...this.now.values()];
  }

  get placed(): PlacedFile[] {
    return this.files.filter((file): file is PlacedFile => file.sourcePath !== null);
  }

  get added(): DialogueFile[] {
    return this.files.filter(({ id }) => !this.before.has(id));
  }

  get removedIds(): string[] {
    return [...this.before.keys()].filter((id) => !this.now.has(id));
  }

  file(id: string): DialogueFile {
    return this.now.get(id)!;
  }

  /** False for a file that this job added. */
  wasStored(id: string): boolean {
    return this.before.has(id);
  }

  fileBefore(id: string): DialogueFile {
    return this.before.get(id)!;
  }

  changeProject(changes: Partial<StoredProject>): void {
    Object.assign(this.projectChanges, changes);
  }

  change(id: string, given: FileChanges): void {
    const file = this.file(id);
    const changes = Object.fromEntries(
      Object.entries(given).filter(([key, value]) => value !== file[key as keyof FileChanges]),
    );
    if (Object.keys(changes).length === 0) return;
    const lineCount = given.content === undefined ? file.lineCount : countLines(given.content);
    this.now.set(id, { ...file, ...changes, lineCount });
    if (this.before.has(id)) this.fileChanges.set(id, { ...this.fileChanges.get(id), ...changes });
  }

  /** Gives a file its place in the game. Its name here follows the game's. */
  place(id: string, sourcePath: string): void {
    const file = this.file(id);
    if (sourcePath === file.sourcePath) return;
    const isNamed = [gameNameOf(file), fileNameOf(file)].some((name) => sameName(name, baseName(sourcePath)));
    const name = isNamed ? file.name : this.names.take(withoutExtension(baseName(sourcePath)));
    const left = leftBehindBy(file).filter(({ path }) => !sameName(path, sourcePath));
    if (left.length > 0) {
      const others = this.project.leftBehind.filter(({ path }) => path !== file.sourcePath && path !== sourcePath);
      this.changeProject({ leftBehind: [...others, ...left] });
    }
    this.change(id, { name, sourcePath, realName: null, isSecondVersion: false });
  }

  /** Forgets a file's folder, and keeps its name in the game. */
  unplace(id: string): void {
    const file = this.file(id);
    this.change(id, { sourcePath: null, realName: gameNameOf(file) === fileNameOf(file) ? null : gameNameOf(file) });
  }

  /** Those of these files whose place one of the others has taken lose it. */
  vacateSharedPlaces(files: readonly DialogueFile[]): void {
    const ids = new Set(files.map(({ id }) => id));
    const keyOf = ({ sourcePath }: PlacedFile): string => fileNameKey(sourcePath);
    const hasArrived = (file: PlacedFile): boolean => file.sourcePath !== this.before.get(file.id)?.sourcePath;
    const taken = new Set(this.placed.filter((file) => !ids.has(file.id) && hasArrived(file)).map(keyOf));
    for (const file of this.placed) if (ids.has(file.id) && taken.has(keyOf(file))) this.unplace(file.id);
  }

  /** Notes a text of a file that was `read` from or `written` to the linked folder, or `received` some other way. */
  noteText(id: string, hash: string, how: 'read' | 'written' | 'received'): void {
    const file = this.file(id);
    const showsGame = how !== 'received' || this.project.folderUri === null || file.syncedHash === null;
    const syncedHash = showsGame ? hash : file.syncedHash;
    const isNews = syncedHash !== file.syncedHash;
    const takenHash = how === 'written' ? null : how === 'received' || isNews ? hash : file.takenHash;
    if (!isNews && takenHash === file.takenHash) return;
    // A zip that is still on its way to the game may be unpacked later.
    const sharedHash = isNews ? null : file.sharedHash;
    this.change(id, { syncedHash, takenHash, sharedHash, seenTexts: seenMarks(file) });
  }

  /** `name` has been taken from `names`. */
  add(name: string, content: string, rest: FileChanges): DialogueFile {
    const file = { ...newFile(this.tools.newId(), this.original.id, name, content), ...rest };
    this.now.set(file.id, file);
    return file;
  }

  /** Keeps a version of a file that would otherwise be lost, under a name such as `intro_mine`. */
  addSecondVersion(name: string, mark: string, content: string, cursor = 0): DialogueFile {
    return this.add(this.names.takeMarked(name, mark), content, { isSecondVersion: true, cursor });
  }

  remove(id: string): void {
    this.now.delete(id);
    this.fileChanges.delete(id);
  }
}
