import sanitize from 'sanitize-filename';
import { foldersAbove } from '@/lib/files/paths';
import { Places } from '@/lib/files/save-places';
import {
  DIALOGUE_EXTENSION,
  fileNameOf,
  pathOf,
  type DialogueFile,
  type FileSummary,
  type GlobalWithMembers,
} from '@/lib/model/records';
import { generateStub } from '@/lib/stub';
import { copyOpenProject, storeWorkingCopy } from './working-copy';
import { noteFiles } from './bookkeeping';
import { currentProject } from './project-store';
import type { Prompts } from './prompts';
import { services } from './services';
import { textOf } from './workspace-store';

/** So that these texts, coming back from the game, are not taken for changes made there. A failure only costs a question. */
async function noteShared(files: readonly Pick<DialogueFile, 'id' | 'content'>[]): Promise<void> {
  const changes = new Map<string, { sharedHash: string }>();
  for (const { id, content } of files) changes.set(id, { sharedHash: await services.fingerprint(content) });
  await noteFiles(changes);
}

export async function shareFile(file: FileSummary): Promise<void> {
  const content = await textOf(file.id);
  await services.gateway.shareFile(fileNameOf(file), content);
  await noteShared([{ id: file.id, content }]);
}

export function shareStub(global: GlobalWithMembers): Promise<void> {
  const { name, text } = generateStub(global);
  return services.gateway.shareFile(name, text);
}

async function shareZip(files: readonly DialogueFile[], nameInZip: (file: DialogueFile) => string): Promise<void> {
  await services.gateway.shareZip(
    `${sanitize(currentProject().name, { replacement: '_' }) || 'dialogue'}.zip`,
    files.map((file) => ({ name: nameInZip(file), text: file.content })),
  );
  await noteShared(files);
}

/** Every file, at the zip's root. */
export const shareAll = async (): Promise<void> => shareZip((await copyOpenProject()).files, fileNameOf);

/** Each file at its own path, so that the zip unpacks over the game. Gives the names of those that were left out. */
export async function shareAllInFolders(prompts: Prompts): Promise<string[]> {
  const copy = await copyOpenProject();
  const paths = copy.placed.map(({ sourcePath }) => sourcePath);
  const tree = { files: paths, folders: [...new Set(['', ...paths.flatMap(foldersAbove)])] };
  const homeless = copy.files.filter(({ sourcePath }) => sourcePath === null);
  const placements = await new Places(tree, '', DIALOGUE_EXTENSION, paths).place(
    homeless.map((file) => ({ name: fileNameOf(file), isSecondVersion: file.isSecondVersion })),
    prompts.places,
  );
  for (const [index, placement] of placements.entries()) {
    if ('path' in placement)
      copy.change(homeless[index].id, { sourcePath: placement.path, syncedHash: null, isSecondVersion: false });
  }
  await storeWorkingCopy(copy);
  await shareZip(copy.placed, pathOf);
  return copy.files.filter(({ sourcePath }) => sourcePath === null).map(fileNameOf);
}
