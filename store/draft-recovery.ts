import { NamePool } from '@/lib/files/names';
import { newFile, type DialogueFile, type FileSummary } from '@/lib/model/records';
import { MAX_FILE_NAME } from '@/lib/model/validation';
import { adoptDraft, discardUnsaved, queueSave, saveNow } from './autosave-store';
import { comesAfter, draftedFileIds, readDraft } from './drafts';
import { services } from './services';

/** A draft that did not become its file's text. */
export interface UnusedDraft {
  file: FileSummary;
  /** The file that now holds it. With none it could not be used at all, and stays for the next launch to try. */
  copy?: FileSummary;
}

async function storeBeside({ projectId, name }: FileSummary, text: string): Promise<FileSummary> {
  const others = await services.repository.read((tables) => tables.files.listSummaries(projectId));
  const names = new NamePool(
    others.map((other) => other.name),
    MAX_FILE_NAME,
  );
  const copy = {
    ...newFile(services.newId(), projectId, names.takeMarked(name, 'draft'), text),
    isSecondVersion: true,
  };
  await services.repository.write((tables) => tables.files.save(copy));
  return copy;
}

/** A file that has been saved since keeps its text. The draft may still hold typing that it lacks, so that is kept too. */
async function recover(file: DialogueFile): Promise<UnusedDraft[]> {
  const draft = await readDraft(file.id);
  const isNew = draft.text !== file.content;
  if (isNew && comesAfter(draft, file)) {
    queueSave(file.projectId, { fileId: file.id, from: file.content, to: draft.text }, draft.at);
    return [];
  }
  const unused = isNew ? [{ file, copy: await storeBeside(file, draft.text) }] : [];
  discardUnsaved(file.id);
  return unused;
}

/** Takes in the drafts that an earlier launch did not get into the database. Null if they cannot even be listed. */
export async function recoverDrafts(): Promise<UnusedDraft[] | null> {
  const fileIds = await draftedFileIds().catch(() => null);
  const unused: UnusedDraft[] = [];
  for (const fileId of fileIds ?? []) {
    const file = await services.repository.read((tables) => tables.files.get(fileId));
    adoptDraft(fileId);
    if (file) unused.push(...(await recover(file).catch(() => [{ file }])));
    else discardUnsaved(fileId);
  }
  await saveNow();
  return fileIds && unused;
}
