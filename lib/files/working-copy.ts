import { countLines, newFile, type DialogueFile, type StoredProject } from '@/lib/model/records';
import { MAX_FILE_NAME } from '@/lib/model/validation';
import type { Tools } from './job';
import { NamePool } from './names';

export type PlacedFile = DialogueFile & { sourcePath: string };
export type FileChanges = Partial<
  Pick<DialogueFile, 'content' | 'sourcePath' | 'syncedHash' | 'sharedHash' | 'isSecondVersion' | 'cursor'>
>;

/** A working copy of a project and its files. A job changes it freely, and the changes are stored at once or never. */
export class WorkingCopy {
  readonly names: NamePool;
  readonly projectChanges: Partial<StoredProject> = {};
  /** Of the files that were there before. */
  readonly fileChanges = new Map<string, FileChanges>();
  private readonly before: ReadonlyMap<string, DialogueFile>;
  private readonly now: Map<string, DialogueFile>;

  constructor(
    readonly original: StoredProject,
    files: readonly DialogueFile[],
    private readonly tools: Tools,
  ) {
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

  file(id: string): DialogueFile {
    return this.now.get(id)!;
  }

  /** Undefined for a file that this job added. */
  textBefore(id: string): string | undefined {
    return this.before.get(id)?.content;
  }

  changeProject(changes: Partial<StoredProject>): void {
    Object.assign(this.projectChanges, changes);
  }

  change(id: string, changes: FileChanges): void {
    const file = this.file(id);
    const keys = Object.keys(changes) as (keyof FileChanges)[];
    if (keys.every((key) => file[key] === changes[key])) return;
    const lineCount = changes.content === undefined ? file.lineCount : countLines(changes.content);
    this.now.set(id, { ...file, ...changes, lineCount });
    if (this.before.has(id)) this.fileChanges.set(id, { ...this.fileChanges.get(id), ...changes });
  }

  /** Notes that the game holds the text of this hash at the file's place. */
  settleAt(id: string, sourcePath: string | null, syncedHash: string): void {
    const file = this.file(id);
    // A zip that is still on its way to the game may be unpacked later.
    const sharedHash = syncedHash === file.syncedHash ? file.sharedHash : null;
    this.change(id, {
      sourcePath,
      syncedHash,
      sharedHash,
      isSecondVersion: file.isSecondVersion && sourcePath === null,
    });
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
}
