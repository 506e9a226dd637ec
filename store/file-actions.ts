import { NamePool } from '@/lib/files/names';
import { sameName } from '@/lib/files/paths';
import { leaveBehind, pathAfterRename, renamed } from '@/lib/files/rename';
import { fileNameOf, newFile, type FileSummary } from '@/lib/model/records';
import { checkFileName, MAX_FILE_NAME, type Complaint } from '@/lib/model/validation';
import { discardUnsaved } from './autosave-store';
import { currentProject, useProject } from './project-store';
import { services } from './services';
import { Step } from './step';
import { textOf } from './workspace-store';

/** Gives the new file's id. */
export async function createFile(name: string, content = ''): Promise<string> {
  const id = services.newId();
  await new Step({ write: (tables, project) => tables.files.save(newFile(id, project.id, name, content)) }).apply();
  return id;
}

export async function duplicateFile(file: FileSummary): Promise<string> {
  const names = useProject.getState().files.map(({ name }) => name);
  return createFile(new NamePool(names, MAX_FILE_NAME).take(file.name), await textOf(file.id));
}

/** The path that a file would have under another name. Null while it has no place. */
export const pathIfRenamed = (file: FileSummary, name: string): string | null =>
  pathAfterRename(currentProject().leftBehind, file, name);

/** For a new file, or for `file` under another name. A file here may go by another name in the game, which counts too. */
export function checkNewName(name: string, file?: FileSummary): Complaint {
  const others = useProject.getState().files.filter(({ id }) => id !== file?.id);
  const path = file && pathIfRenamed(file, name);
  const holder = path ? others.find(({ sourcePath }) => sameName(sourcePath ?? '', path)) : undefined;
  const complaint = checkFileName(
    name,
    others.map((other) => other.name),
  );
  return complaint ?? (holder && `${fileNameOf(holder)} has this name in the game.`);
}

export async function renameFile(file: FileSummary, name: string): Promise<void> {
  if (name === file.name) return;
  await new Step({
    write: async (tables, project) => {
      const { changes, leftBehind } = renamed(project.leftBehind, file, name);
      await tables.files.update(file.id, changes);
      await tables.projects.update(project.id, { leftBehind });
    },
  }).apply();
}

export async function deleteFile(id: string): Promise<void> {
  await new Step({
    write: async (tables, project) => {
      const file = await tables.files.get(id);
      if (file) await tables.projects.update(project.id, { leftBehind: leaveBehind(project.leftBehind, file) });
      await tables.files.delete(id);
    },
  }).apply();
  discardUnsaved(id);
}
