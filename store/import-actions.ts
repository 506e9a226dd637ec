import { placeImport, type PlacedFile } from '@/lib/files/place-import';
import { readImport, type ImportBatch, type OnProgress } from '@/lib/files/read-import';
import { newFile, newProject, type DialogueFile } from '@/lib/model/records';
import { MAX_PROJECT_NAME } from '@/lib/model/validation';
import type { AddonVersion } from '@/lib/script';
import { changeLibrary } from './library-store';
import { changeProject, currentProject, useProject } from './project-store';
import { services } from './services';

/** Null when the picker is cancelled. */
export async function pickAndRead(onProgress: OnProgress): Promise<ImportBatch | null> {
  const picks = await services.gateway.pickImport();
  if (picks.length === 0) return null;
  onProgress(0, picks.length);
  return readImport(picks, onProgress);
}

const recordsFor = (projectId: string, placed: readonly PlacedFile[]): Promise<DialogueFile[]> =>
  Promise.all(
    placed.map(async ({ name, content, sourcePath }) => ({
      ...newFile(services.newId(), projectId, name, content),
      sourcePath,
      syncedHash: await services.fingerprint(content),
    })),
  );

export async function importAsProject(
  batch: ImportBatch,
  addonVersion: AddonVersion,
): Promise<{ projectId: string; placed: PlacedFile[] }> {
  const name = [...batch.title.trim()].slice(0, MAX_PROJECT_NAME).join('') || 'Imported';
  const project = newProject(services.newId(), name, addonVersion);
  const placed = placeImport(batch.files, []);
  const records = await recordsFor(project.id, placed);
  await changeLibrary(async (tables) => {
    await tables.projects.save(project);
    await tables.files.save(...records);
  });
  return { projectId: project.id, placed };
}

export async function importIntoProject(batch: ImportBatch): Promise<PlacedFile[]> {
  const placed = placeImport(batch.files, useProject.getState().files);
  const records = await recordsFor(currentProject().id, placed);
  await changeProject((tables) => tables.files.save(...records));
  return placed;
}
