import { groupBy } from '@/lib/collections';
import { followText } from '@/lib/editing/follow';
import { encodeText, MAX_FILE_BYTES } from '@/lib/files/text';
import { fileNameOf, type IgnoredWarning, type StoredProject } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import type { Tables } from '@/lib/storage/repository';
import { applyEdits, type TextEdit } from '@/lib/text/edits';
import { queueSave, saveNow, saveTogether, type TextChange } from './autosave-store';
import { noteFiles } from './bookkeeping';
import { currentProject, rereadProject, useProject } from './project-store';
import { canReplay, replayRecords, watchRecords, type RecordChange } from './record-changes';
import { relint, showIgnores, showTexts, useWorkspace } from './workspace-store';

export type Write = (tables: Tables, project: StoredProject) => Promise<unknown>;

/** What edits make of the texts that they were measured in. A file that comes out the same is left out. */
export const textChanges = (
  basis: ReadonlyMap<string, string>,
  edits: readonly (TextEdit & { fileId: string })[],
): TextChange[] =>
  [...groupBy(edits, ({ fileId }) => fileId)]
    .map(([fileId, own]) => ({ fileId, from: basis.get(fileId)!, to: applyEdits(basis.get(fileId)!, own) }))
    .filter(({ from, to }) => from !== to);

const reverseOf = <Change extends { from: unknown; to: unknown }>(change: Change): Change => ({
  ...change,
  from: change.to,
  to: change.from,
});

const reversed = <Change extends { from: unknown; to: unknown }>(changes: readonly Change[]): Change[] =>
  changes.map(reverseOf);

const outcomeOf = (changes: readonly TextChange[]): Map<string, string> =>
  new Map(changes.map(({ fileId, to }) => [fileId, to]));

const holds = ({ fileId, from }: TextChange): boolean => useWorkspace.getState().texts.get(fileId) === from;

function nameOf(fileId: string): string | undefined {
  const file = useProject.getState().files.find(({ id }) => id === fileId);
  return file && fileNameOf(file);
}

function refuseIfStale(changes: readonly TextChange[]): void {
  const stale = changes.find((change) => !holds(change));
  if (!stale) return;
  const name = nameOf(stale.fileId);
  const cause = name ? `${name} has been edited` : 'One of the files has been deleted';
  throw new UserError(`${cause} since then, so nothing was changed.`);
}

const MOST_BYTES_PER_CHARACTER = 3;

const outgrowsLimit = ({ from, to }: TextChange): boolean =>
  to.length * MOST_BYTES_PER_CHARACTER > MAX_FILE_BYTES &&
  encodeText(to).length > Math.max(MAX_FILE_BYTES, encodeText(from).length);

function refuseIfTooLarge(changes: readonly TextChange[]): void {
  const large = changes.find(outgrowsLimit);
  if (large)
    throw new UserError(`That would take ${nameOf(large.fileId)} past the limit of 2 MB, so nothing was changed.`);
}

/** So that a closed file reopens at the line where it was left. */
function moveCursors(changes: readonly TextChange[]): void {
  const byFile = new Map(changes.map((change) => [change.fileId, change]));
  const cursors = new Map<string, { cursor: number }>();
  for (const { id, cursor } of useProject.getState().files) {
    const change = cursor > 0 && byFile.get(id);
    if (change) cursors.set(id, { cursor: followText(change.from, change.to, cursor).selection.end });
  }
  void noteFiles(cursors);
}

/** Ignores to take away, and others to put in their place. */
interface IgnoreChange {
  from: readonly IgnoredWarning[];
  to: readonly IgnoredWarning[];
}

interface Parts {
  texts?: readonly TextChange[];
  /** Typing that the texts already hold, and that the step completes. Undo and Redo take it along. */
  earlier?: TextChange;
  ignores?: IgnoreChange;
  /** Changes records, in the transaction that stores the texts. */
  write?: Write;
  /** False for what is no edit to the writer, and so leaves the project's last-edited time alone. */
  isEdit?: boolean;
  /** For work that may end after its project has been closed, and then changes no text. */
  project?: StoredProject;
}

/** The same tables, which tell when the game's is reached for. */
const watchingGame = (tables: Tables, onUse: () => void): Tables =>
  new Proxy(tables, {
    get(target, name: keyof Tables) {
      if (name === 'games') onUse();
      return target[name];
    },
  });

/**
 * The one way to change a project, typing and notes aside. It is made, undone and redone whole or not at all. Texts and
 * ignores change on screen within the call; its promise settles once the change is stored, and lint follows.
 */
export class Step {
  readonly texts: readonly TextChange[];
  readonly earlier: TextChange | undefined;
  private readonly project: StoredProject;
  private hasBeenUndone = false;
  /** What `write` did to the Game State, the Cast and the addon version. Nothing else that it did is undone. */
  private records: readonly RecordChange[] | undefined;

  constructor(private readonly parts: Parts) {
    this.texts = parts.texts ?? [];
    this.earlier = parts.earlier;
    this.project = parts.project ?? currentProject();
  }

  /** False once a later change has overtaken it, like `canRedo`. */
  get canUndo(): boolean {
    return reversed(this.withEarlier()).every(holds) && canReplay(reversed(this.records ?? []));
  }

  get canRedo(): boolean {
    return this.withEarlier().every(holds) && canReplay(this.records ?? []);
  }

  /** Also redoes it. */
  async apply(): Promise<void> {
    const { project } = this;
    const { ignores, write } = this.parts;
    refuseIfTooLarge(this.texts);
    await this.run(this.hasBeenUndone ? this.withEarlier() : this.texts, ignores, async (tables) => {
      if (this.records) await replayRecords(tables, project.id, this.records);
      else if (write) this.records = await watchRecords(tables, project.id, () => write(tables, project));
    });
  }

  undo(): Promise<void> {
    const { ignores } = this.parts;
    this.hasBeenUndone = true;
    return this.run(reversed(this.withEarlier()), ignores && reverseOf(ignores), (tables) =>
      replayRecords(tables, this.project.id, reversed(this.records ?? [])),
    );
  }

  private withEarlier(): readonly TextChange[] {
    const { texts, earlier } = this;
    if (!earlier) return texts;
    const own = texts.find(({ fileId }) => fileId === earlier.fileId);
    return [{ ...earlier, to: (own ?? earlier).to }, ...texts.filter((change) => change !== own)];
  }

  private async run(
    texts: readonly TextChange[],
    ignores: IgnoreChange | undefined,
    writeRecords: (tables: Tables) => Promise<void>,
  ): Promise<void> {
    refuseIfStale(texts);
    showTexts(outcomeOf(texts));
    if (this.parts.write || ignores) {
      await this.storeTogether(texts, ignores, writeRecords);
    } else {
      // Texts alone are kept as typing is, also while storage is failing.
      for (const change of texts) queueSave(this.project.id, change);
      void saveNow();
      relint();
    }
    moveCursors(texts);
  }

  private async storeTogether(
    texts: readonly TextChange[],
    ignores: IgnoreChange | undefined,
    writeRecords: (tables: Tables) => Promise<void>,
  ): Promise<void> {
    const { id } = this.project;
    const { records } = this;
    let hasNewGame = false;
    const work = async (tables: Tables): Promise<void> => {
      await writeRecords(watchingGame(tables, () => (hasNewGame = true)));
      for (const ignore of ignores?.from ?? []) await tables.ignores.delete(ignore.id);
      await tables.ignores.save(...(ignores?.to ?? []));
      if (this.parts.isEdit ?? true) await tables.projects.update(id, { updatedAt: Date.now() });
    };
    const stored = saveTogether(id, texts, work, (undone) => {
      this.records = records;
      // None holds once its project has been closed.
      showTexts(outcomeOf(reversed(undone).filter(holds)));
      if (ignores) showIgnores(ignores.to, ignores.from);
      relint();
    });
    // After the write is queued, so that a move which lint then stores finds the row.
    if (ignores) showIgnores(ignores.from, ignores.to);
    await stored;
    await rereadProject(id, hasNewGame);
  }
}
