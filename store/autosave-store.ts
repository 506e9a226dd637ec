import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { countLines } from '@/lib/model/records';
import { patchFiles } from './project-store';
import { services } from './services';

interface Unsaved {
  projectId: string;
  text: string;
  at: number;
}

interface Autosave {
  isFailing: boolean;
  /** Goes up with every save that lands. */
  saves: number;
}

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 2000;
const DRAFT_PREFIX = 'draft:';

export const useAutosave = create<Autosave>(() => ({ isFailing: false, saves: 0 }));

/** Text stays here until the database has it, whichever screen is showing. */
const unsaved = new Map<string, Unsaved>();
const drafted = new Set<string>();
let timer: ReturnType<typeof setTimeout> | undefined;

export const unsavedText = (fileId: string): string | undefined => unsaved.get(fileId)?.text;

function saveAfter(delay: number): void {
  clearTimeout(timer);
  timer = setTimeout(saveNow, delay);
}

export function queueSave(projectId: string, fileId: string, text: string): void {
  unsaved.set(fileId, { projectId, text, at: Date.now() });
  saveAfter(SAVE_DELAY_MS);
}

export function discardUnsaved(fileId: string): void {
  unsaved.delete(fileId);
  // A draft that stays behind is older than the file, and is ignored.
  if (drafted.delete(fileId)) AsyncStorage.removeItem(DRAFT_PREFIX + fileId).catch(() => undefined);
}

/** A second copy outside the database, for when that is failing or the app may end before it answers. */
function keepDrafts(): void {
  for (const [fileId, draft] of unsaved) {
    drafted.add(fileId);
    AsyncStorage.setItem(DRAFT_PREFIX + fileId, JSON.stringify(draft)).catch(() => undefined);
  }
}

/** Never rejects. The repository keeps saves in order. */
export async function saveNow(): Promise<void> {
  clearTimeout(timer);
  const batch = [...unsaved];
  if (batch.length === 0) return;
  const summaries = new Map(
    batch.map(([fileId, { text, at }]) => [fileId, { lineCount: countLines(text), updatedAt: at }]),
  );
  try {
    await services.repository.write(async (tables) => {
      for (const [fileId, { projectId, text, at }] of batch) {
        await tables.files.update(fileId, { content: text, ...summaries.get(fileId) });
        await tables.projects.update(projectId, { updatedAt: at });
      }
    });
  } catch {
    keepDrafts();
    useAutosave.setState({ isFailing: true });
    return saveAfter(RETRY_DELAY_MS);
  }
  for (const [fileId, saved] of batch) if (unsaved.get(fileId) === saved) discardUnsaved(fileId);
  patchFiles(summaries);
  useAutosave.setState(({ saves }) => ({ isFailing: false, saves: saves + 1 }));
}

export function saveBeforeLeaving(): void {
  keepDrafts();
  void saveNow();
}

/** Takes in the drafts that an earlier launch did not get into the database. */
export async function recoverDrafts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(DRAFT_PREFIX));
  for (const key of keys) {
    const fileId = key.slice(DRAFT_PREFIX.length);
    const draft = JSON.parse((await AsyncStorage.getItem(key))!) as Unsaved;
    const file = await services.repository.read((tables) => tables.files.get(fileId));
    drafted.add(fileId);
    if (file && draft.at >= file.updatedAt) unsaved.set(fileId, draft);
    else discardUnsaved(fileId);
  }
  await saveNow();
}
