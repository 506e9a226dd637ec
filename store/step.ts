import { groupBy } from '@/lib/collections';
import { followText } from '@/lib/editing/follow';
import { fileNameOf, type Project } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import type { Tables } from '@/lib/storage/repository';
import { applyEdits, type TextEdit } from '@/lib/text/edits';
import { queueSave, saveNow, saveTogether, type TextChange } from './autosave-store';
import { saveCursors } from './project-actions';
import { currentProject, rereadProject, useProject } from './project-store';
import { replayRecords, watchRecords, type RecordChange } from './record-changes';
import { relint, showTexts, useWorkspace } from './workspace-store';

export type Write = (tables: Tables, project: Project) => Promise<unknown>;

/** What edits make of the texts that they were measured in. A file that comes out the same is left out. */
export const textChanges = (
  basis: ReadonlyMap<string, string>,
  edits: readonly (TextEdit & { fileId: string })[],
): TextChange[] =>
  [...groupBy(edits, ({ fileId }) => fileId)]
    .map(([fileId, own]) => ({ fileId, from: basis.get(fileId)!, to: applyEdits(basis.get(fileId)!, own) }))
    .filter(({ from, to }) => from !== to);

const reversed = <Change extends { from: unknown; to: unknown }>(changes: readonly Change[]): Change[] =>
  changes.map((change) => ({ ...change, from: change.to, to: change.from }));

const outcomeOf = (changes: readonly TextChange[]): Map<string, string> =>
  new Map(changes.map(({ fileId, to }) => [fileId, to]));

const holds = ({ fileId, from }: TextChange): boolean => useWorkspace.getState().texts.get(fileId) === from;

function refuseIfStale(changes: readonly TextChange[]): void {
  const stale = changes.find((change) => !holds(change));
  if (!stale) return;
  const file = useProject.getState().files.find(({ id }) => id === stale.fileId);
  const cause = file ? `${fileNameOf(file)} has been edited` : 'One of the files has been deleted';
  throw new UserError(`${cause} since then, so nothing was changed.`);
}

/** So that a closed file reopens at the line where it was left. */
function moveCursors(changes: readonly TextChange[]): void {
  const byFile = new Map(changes.map((change) => [change.fileId, change]));
  const cursors = new Map<string, { cursor: number }>();
  for (const { id, cursor } of useProject.getState().files) {
    const change = cursor > 0 && byFile.get(id);
    if (change) cursors.set(id, { cursor: followText(change.from, change.to, cursor).selection.end });
  }
  saveCursors(cursors);
}

/**
 * One change to the open project's texts and records, which is made, undone and redone whole or not at all. The texts
 * on screen change within the call; its promise settles once the change is stored and linted.
 */
export class Step {
  readonly texts: readonly TextChange[];
  private readonly write: Write | undefined;
  private readonly project = currentProject();
  /** What `write` did to the Game State, the Cast and the addon version. Nothing else that it did is undone. */
  private records: readonly RecordChange[] | undefined;

  constructor({ texts = [], write }: { texts?: readonly TextChange[]; write?: Write }) {
    this.texts = texts;
    this.write = write;
  }

  /** Also redoes it. */
  apply(): Promise<void> {
    const { id } = this.project;
    return this.run(this.texts, async (tables) => {
      if (this.records) return replayRecords(tables, id, this.records);
      this.records = await watchRecords(tables, id, async () => this.write?.(tables, this.project));
    });
  }

  undo(): Promise<void> {
    return this.run(reversed(this.texts), (tables) =>
      replayRecords(tables, this.project.id, reversed(this.records ?? [])),
    );
  }

  private async run(changes: readonly TextChange[], writeRecords: (tables: Tables) => Promise<void>): Promise<void> {
    refuseIfStale(changes);
    showTexts(outcomeOf(changes));
    if (this.write) {
      await this.storeWithRecords(changes, writeRecords);
    } else {
      // Texts alone are kept as typing is, also while storage is failing.
      for (const { fileId, to } of changes) queueSave(this.project.id, fileId, to);
      void saveNow();
    }
    moveCursors(changes);
    await relint();
  }

  private async storeWithRecords(
    changes: readonly TextChange[],
    writeRecords: (tables: Tables) => Promise<void>,
  ): Promise<void> {
    const { id } = this.project;
    const { records } = this;
    const work = async (tables: Tables): Promise<void> => {
      await writeRecords(tables);
      await tables.projects.update(id, { updatedAt: Date.now() });
    };
    await saveTogether(id, changes, work, (undone) => {
      this.records = records;
      // None holds once its project has been closed.
      showTexts(outcomeOf(reversed(undone).filter(holds)));
      void relint();
    });
    await rereadProject(id);
  }
}
