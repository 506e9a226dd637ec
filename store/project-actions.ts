import { newFile, type FileSummary } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { AddonVersion } from '@/lib/script';
import { freeName } from '@/lib/text/words';
import { discardUnsaved } from './autosave-store';
import { changeProject, currentProject, patchFiles, useProject } from './project-store';
import { services } from './services';
import { textOf } from './workspace-store';

export const setAddonVersion = (addonVersion: AddonVersion): Promise<void> =>
  changeProject((tables, { id }) => tables.projects.update(id, { addonVersion }));

export async function noteFileOpened(lastOpenedFileId: string): Promise<void> {
  const project = { ...currentProject(), lastOpenedFileId };
  useProject.setState({ project });
  await services.repository.write((tables) => tables.projects.update(project.id, { lastOpenedFileId }));
}

/** Only a convenience, so a failure to store it is not reported. */
export function saveCursor(fileId: string, cursor: number): void {
  patchFiles(new Map([[fileId, { cursor }]]));
  services.repository.write((tables) => tables.files.update(fileId, { cursor })).catch(() => undefined);
}

export const createFile = (name: string, content = ''): Promise<void> =>
  changeProject((tables, project) => tables.files.save(newFile(services.newId(), project.id, name, content)));

/** Under a new name it is a new file to the game, so it no longer goes back to its old path. */
export async function renameFile(file: FileSummary, name: string): Promise<void> {
  if (name !== file.name)
    await changeProject((tables) => tables.files.update(file.id, { name, sourcePath: null, syncedHash: null }));
}

export async function duplicateFile(file: FileSummary): Promise<void> {
  const taken = new Set(useProject.getState().files.map(({ name }) => fileNameKey(name)));
  await createFile(
    freeName(file.name, (name) => taken.has(fileNameKey(name))),
    await textOf(file.id),
  );
}

export async function deleteFile(id: string): Promise<void> {
  await changeProject((tables) => tables.files.delete(id));
  discardUnsaved(id);
}
