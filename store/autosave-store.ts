import { create } from 'zustand';
import { countLines, type FileSummary } from '@/lib/model/records';
import type { Tables } from '@/lib/storage/repository';
import { removeDraft, writeDraft, type Draft } from './drafts';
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
/** The batches that the database has been given and has not answered for, oldest first. */
const underWay = new Set<ReadonlyMap<string, Draft>>();
/** What the database holds for a file that is unsaved or under way. */
const storedTexts = new Map<string, string>();
const drafted = new Set<string>();
let pauseTimer: ReturnType<typeof setTimeout> | undefined;
let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

export const unsavedText = (fileId: string): string | undefined => unsaved.get(fileId)?.text;

const textsUnderWay = (fileId: string): string[] => [...underWay].flatMap((batch) => batch.get(fileId)?.text ?? []);

/** No text of this file waits for the database. */
const isSettled = (fileId: string): boolean => !unsaved.has(fileId) && textsUnderWay(fileId).length === 0;

export function queueSave(projectId: string, { fileId, from, to }: TextChange, at = Date.now()): void {
  if (isSettled(fileId)) storedTexts.set(fileId, from);
  unsaved.set(fileId, { projectId, text: to, at });
  clearTimeout(pauseTimer);
  pauseTimer = setTimeout(saveNow, SAVE_DELAY_MS);
  deadlineTimer ??= setTimeout(saveNow, LONGEST_WAIT_MS);
}

export function discardUnsaved(fileId: string): void {
  unsaved.delete(fileId);
  if (isSettled(fileId)) storedTexts.delete(fileId);
  // A draft that stays behind names no text that is stored, so it replaces nothing.
  if (drafted.delete(fileId)) removeDraft(fileId).catch(() => undefined);
  if (unsaved.size === 0 && useAutosave.getState().isFailing) useAutosave.setState({ isFailing: false });
}

export function discardUnsavedIn(projectId: string): void {
  for (const [fileId, draft] of unsaved) if (draft.projectId === projectId) discardUnsaved(fileId);
}

/** A draft from an earlier launch, which goes when its file is next saved or discarded. */
export const adoptDraft = (fileId: string): void => void drafted.add(fileId);

/** A second copy outside the database, for when that is failing or the app may end before it answers. */
function keepDraft(fileId: string): void {
  drafted.add(fileId);
  writeDraft(fileId, unsaved.get(fileId)!, [storedTexts.get(fileId)!, ...textsUnderWay(fileId)]).catch(() => undefined);
}

const keepDrafts = (): void => unsaved.forEach((_, fileId) => keepDraft(fileId));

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
  underWay.add(batch);
  try {
    await services.repository.write(async (tables) => {
      await more?.(tables);
      await tables.files.updateEach(
        new Map([...batch].map(([id, { text }]) => [id, { content: text, ...summaries.get(id) }])),
      );
      for (const [projectId, updatedAt] of editedAt) await tables.projects.update(projectId, { updatedAt });
    });
  } finally {
    underWay.delete(batch);
  }
  for (const [fileId, saved] of batch) {
    storedTexts.set(fileId, saved.text);
    if ((unsaved.get(fileId) ?? saved) === saved) discardUnsaved(fileId);
    else if (drafted.has(fileId)) keepDraft(fileId);
  }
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
  const restsOnUnsaved = new Set(changes.filter(({ fileId }) => !isSettled(fileId)));
  for (const change of changes) {
    if (!restsOnUnsaved.has(change)) storedTexts.set(change.fileId, change.from);
    // Left in the queue, older typing could be saved again over these texts.
    unsaved.delete(change.fileId);
  }
  const at = Date.now();
  try {
    await store(new Map(changes.map(({ fileId, to }) => [fileId, { projectId, text: to, at }])), work);
  } catch (error) {
    const undone = changes.filter(({ fileId }) => isSettled(fileId));
    for (const change of undone)
      if (restsOnUnsaved.has(change)) unsaved.set(change.fileId, { projectId, text: change.from, at });
    takeBack(undone);
    void saveNow();
    throw error;
  }
}

export function saveBeforeLeaving(): void {
  keepDrafts();
  void saveNow();
}
