import type { AddonVersion } from '@/lib/script';
import { changeProject, currentProject, patchFiles, useProject } from './project-store';
import { services } from './services';

export const setAddonVersion = (addonVersion: AddonVersion): Promise<void> =>
  changeProject((tables, { id }) => tables.projects.update(id, { addonVersion }));

export async function noteFileOpened(lastOpenedFileId: string): Promise<void> {
  const project = { ...currentProject(), lastOpenedFileId };
  useProject.setState({ project });
  await services.repository.write((tables) => tables.projects.update(project.id, { lastOpenedFileId }));
}

/** By file id. Only a convenience, so a failure to store them is not reported. */
export function saveCursors(cursors: ReadonlyMap<string, { cursor: number }>): void {
  if (cursors.size === 0) return;
  patchFiles(cursors);
  services.repository.write((tables) => tables.files.updateEach(cursors)).catch(() => undefined);
}

export const saveCursor = (fileId: string, cursor: number): void => saveCursors(new Map([[fileId, { cursor }]]));
