import { create } from 'zustand';
import { countLines, type FileSummary } from '@/lib/model/records';
import type { Tables } from '@/lib/storage/repository';
import { draftedFileIds, readDraft, removeDraft, writeDraft, type Draft } from './drafts';
import { patchFiles } from './project-store';
import { services } from './services';

export interface TextChange {
  fileId: string;
  from: string;
  to: string;
}

interface Autosave {
  isFailing: boolean;
  /** Goes up with every save that lands. */
  saves: number;
}

const SAVE_DELAY_MS = 800;
/** Steady typing never pauses. This leaves time for the write itself within two seconds. */
const LONGEST_WAIT_MS = 1500;
const RETRY_DELAY_MS = 2000;

export const useAutosave = create<Autosave>(() => ({ isFailing: false, saves: 0 }));

/** The writes still to be made. They stay here until the database has them, whichever project is open. */
const unsaved = new Map<string, Draft>();
const drafted = new Set<string>();
let pauseTimer: ReturnType<typeof setTimeout> | undefined;
let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

export const unsavedText = (fileId: string): string | undefined => unsaved.get(fileId)?.text;

export function queueSave(projectId: string, fileId: string, text: string): void {
  unsaved.set(fileId, { projectId, text, at: Date.now() });
  clearTimeout(pauseTimer);
  pauseTimer = setTimeout(saveNow, SAVE_DELAY_MS);
  deadlineTimer ??= setTimeout(saveNow, LONGEST_WAIT_MS);
}

export function discardUnsaved(fileId: string): void {
  unsaved.delete(fileId);
  // A draft that stays behind is older than the file, and is ignored.
  if (drafted.delete(fileId)) removeDraft(fileId).catch(() => undefined);
  if (unsaved.size === 0 && useAutosave.getState().isFailing) useAutosave.setState({ isFailing: false });
}

export function discardUnsavedIn(projectId: string): void {
  for (const [fileId, draft] of unsaved) if (draft.projectId === projectId) discardUnsaved(fileId);
}

/** A second copy outside the database, for when that is failing or the app may end before it answers. */
function keepDrafts(): void {
  for (const [fileId, draft] of unsaved) {
    drafted.add(fileId);
    writeDraft(fileId, draft).catch(() => undefined);
  }
}

function retryLater(): void {
  if (unsaved.size === 0) return;
  keepDrafts();
  useAutosave.setState({ isFailing: true });
  deadlineTimer ??= setTimeout(saveNow, RETRY_DELAY_MS);
}

async function store(batch: ReadonlyMap<string, Draft>, more?: (tables: Tables) => Promise<unknown>): Promise<void> {
  const summaries = new Map<string, Partial<FileSummary>>();
  const editedAt = new Map<string, number>();
  for (const [fileId, { projectId, text, at }] of batch) {
    summaries.set(fileId, { lineCount: countLines(text), updatedAt: at });
    editedAt.set(projectId, Math.max(at, editedAt.get(projectId) ?? 0));
  }
  await services.repository.write(async (tables) => {
    await more?.(tables);
    await tables.files.updateEach(
      new Map([...batch].map(([id, { text }]) => [id, { content: text, ...summaries.get(id) }])),
    );
    for (const [projectId, updatedAt] of editedAt) await tables.projects.update(projectId, { updatedAt });
  });
  for (const [fileId, saved] of batch) if ((unsaved.get(fileId) ?? saved) === saved) discardUnsaved(fileId);
  patchFiles(summaries);
}

/** Never rejects. The repository keeps saves in order. */
export async function saveNow(): Promise<void> {
  clearTimeout(pauseTimer);
  clearTimeout(deadlineTimer);
  deadlineTimer = undefined;
  if (unsaved.size === 0) return;
  try {
    await store(new Map(unsaved));
  } catch {
    return retryLater();
  }
  useAutosave.setState(({ saves }) => ({ isFailing: false, saves: saves + 1 }));
}

/** By file id, the newest text that `saveTogether` is storing. */
const underWay = new Map<string, Draft>();

/**
 * Stores changes to texts in one transaction with other work. If that fails, they are not tried again, and `takeBack`
 * gets those on which no later typing or change has built.
 */
export async function saveTogether(
  projectId: string,
  changes: readonly TextChange[],
  work: (tables: Tables) => Promise<unknown>,
  takeBack: (changes: readonly TextChange[]) => void,
): Promise<void> {
  void saveNow();
  // Left in the queue, older typing could be saved again over these texts.
  const restsOnUnsaved = new Set(changes.filter(({ fileId }) => unsaved.delete(fileId) || underWay.has(fileId)));
  const at = Date.now();
  const batch = new Map(changes.map(({ fileId, to }) => [fileId, { projectId, text: to, at }]));
  const isNewest = ({ fileId }: TextChange): boolean => underWay.get(fileId) === batch.get(fileId);
  for (const [fileId, draft] of batch) underWay.set(fileId, draft);
  try {
    await store(batch, work);
  } catch (error) {
    const undone = changes.filter((change) => isNewest(change) && !unsaved.has(change.fileId));
    for (const change of undone)
      if (restsOnUnsaved.has(change)) unsaved.set(change.fileId, { projectId, text: change.from, at });
    takeBack(undone);
    void saveNow();
    throw error;
  } finally {
    for (const { fileId } of changes.filter(isNewest)) underWay.delete(fileId);
  }
}

export function saveBeforeLeaving(): void {
  keepDrafts();
  void saveNow();
}

/**
 * Takes in the drafts that an earlier launch did not get into the database. One that cannot be read stays where it is,
 * for the next launch to try, and its file is among those given back. Null if the drafts cannot even be listed.
 */
export async function recoverDrafts(): Promise<FileSummary[] | null> {
  const fileIds = await draftedFileIds().catch(() => null);
  const unread: FileSummary[] = [];
  for (const fileId of fileIds ?? []) {
    const file = await services.repository.read((tables) => tables.files.get(fileId));
    const draft = await readDraft(fileId).catch(() => null);
    drafted.add(fileId);
    if (file && !draft) unread.push(file);
    else if (file && draft && draft.at >= file.updatedAt) unsaved.set(fileId, draft);
    else discardUnsaved(fileId);
  }
  await saveNow();
  return fileIds && unread;
}
