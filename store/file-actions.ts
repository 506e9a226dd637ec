import { NamePool } from '@/lib/files/names';
import { folderOf, joinPath, sameName } from '@/lib/files/paths';
import { fileNameOf, newFile, type FileSummary, type LeftBehind, type StoredProject } from '@/lib/model/records';
import { checkFileName, MAX_FILE_NAME, type Complaint } from '@/lib/model/validation';
import { discardUnsaved } from './autosave-store';
import { useProject } from './project-store';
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

const pathAfterRename = ({ sourcePath }: FileSummary, name: string): string | null =>
  sourcePath === null ? null : joinPath(folderOf(sourcePath), fileNameOf({ name }));

/** For a new file, or for `file` under another name. A file here may go by another name in the game, which counts too. */
export function checkNewName(name: string, file?: FileSummary): Complaint {
  const others = useProject.getState().files.filter(({ id }) => id !== file?.id);
  const path = file && pathAfterRename(file, name);
  const holder = path ? others.find(({ sourcePath }) => sameName(sourcePath ?? '', path)) : undefined;
  const complaint = checkFileName(
    name,
    others.map((other) => other.name),
  );
  return complaint ?? (holder && `${fileNameOf(holder)} has this name in the game.`);
}

/** Notes that the game still has the file, so that the next update does not bring it back. */
function leaveBehind({ leftBehind }: StoredProject, { sourcePath: path, syncedHash: hash }: FileSummary): LeftBehind[] {
  if (path === null || hash === null) return leftBehind;
  return [...leftBehind.filter((other) => !sameName(other.path, path)), { path, hash }];
}

/** It keeps its folder. To the game it is a new file, unless it goes back to a name that it had. */
export async function renameFile(file: FileSummary, name: string): Promise<void> {
  if (name === file.name) return;
  const sourcePath = pathAfterRename(file, name);
  await new Step({
    write: async (tables, project) => {
      const left = leaveBehind(project, file);
      const earlier = left.find(({ path }) => sameName(path, sourcePath ?? ''));
      await tables.files.update(file.id, {
        name,
        sourcePath,
        syncedHash: earlier?.hash ?? null,
        sharedHash: null,
        isSecondVersion: false,
      });
      await tables.projects.update(project.id, { leftBehind: left.filter((other) => other !== earlier) });
    },
  }).apply();
}

export async function deleteFile(id: string): Promise<void> {
  await new Step({
    write: async (tables, project) => {
      const file = await tables.files.get(id);
      if (file) await tables.projects.update(project.id, { leftBehind: leaveBehind(project, file) });
      await tables.files.delete(id);
    },
  }).apply();
  discardUnsaved(id);
}
