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

/** Only a convenience, so a failure to store it is not reported. */
export function saveCursor(fileId: string, cursor: number): void {
  patchFiles(new Map([[fileId, { cursor }]]));
  services.repository.write((tables) => tables.files.update(fileId, { cursor })).catch(() => undefined);
}
