import sanitize from 'sanitize-filename';
import { orCancel } from '@/lib/files/job';
import { foldersAbove, segmentsOf, within } from '@/lib/files/paths';
import { Places } from '@/lib/files/save-places';
import { seenMarks } from '@/lib/files/seen-texts';
import type { WorkingCopy } from '@/lib/files/working-copy';
import {
  DIALOGUE_EXTENSION,
  fileNameOf,
  gameNameOf,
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
async function noteShared(files: readonly DialogueFile[]): Promise<void> {
  const changes = new Map<string, Partial<FileSummary>>();
  for (const file of files)
    changes.set(file.id, { sharedHash: await services.fingerprint(file.content), seenTexts: seenMarks(file) });
  await noteFiles(changes);
}

export async function shareFile(file: FileSummary): Promise<void> {
  const content = await textOf(file.id);
  await services.gateway.shareFile(gameNameOf(file), content);
  await noteShared([{ ...file, content }]);
}

export function shareStub(global: GlobalWithMembers): Promise<void> {
  const { name, text } = generateStub(global);
  return services.gateway.shareFile(name, text);
}

async function shareZip<File extends DialogueFile>(
  files: readonly File[],
  nameInZip: (file: File) => string,
): Promise<void> {
  await services.gateway.shareZip(
    `${sanitize(currentProject().name, { replacement: '_' }) || 'dialogue'}.zip`,
    files.map((file) => ({ name: nameInZip(file), text: file.content })),
  );
  await noteShared(files);
}

/** Every file at the zip's root. A second version has its original's line ids, so it goes only if the writer says so. */
export async function shareAll(prompts: Prompts): Promise<void> {
  const { files } = await copyOpenProject();
  const seconds = files.filter(({ isSecondVersion }) => isSecondVersion);
  const wanted = seconds.length > 0 ? orCancel(await prompts.secondVersions(seconds.map(fileNameOf))) : [];
  const leftOut = new Set(seconds.filter((_, at) => !wanted[at]));
  await shareZip(
    files.filter((file) => !leftOut.has(file)),
    fileNameOf,
  );
}

/** Until the game's root is known, one folder around all of the files may be the game's own, or lie inside it. */
async function startOfZip({ project, placed }: WorkingCopy, prompts: Prompts): Promise<string> {
  const tops = new Set(placed.map(({ sourcePath }) => (sourcePath.includes('/') ? segmentsOf(sourcePath)[0] : '')));
  const [top] = tops;
  if (project.isRooted || tops.size !== 1 || top === '') return '';
  return orCancel(await prompts.zipStart(top, placed[0].sourcePath));
}

/** Each file at its own path, so that the zip unpacks over the game. Gives the names of those that were left out. */
export async function shareAllInFolders(prompts: Prompts): Promise<string[]> {
  const copy = await copyOpenProject();
  const start = await startOfZip(copy, prompts);
  const paths = copy.placed.map(({ sourcePath }) => sourcePath);
  const tree = { files: paths, folders: [...new Set(['', ...paths.flatMap(foldersAbove)])] };
  const homeless = copy.files.filter(({ sourcePath }) => sourcePath === null);
  const placements = await new Places(tree, start, DIALOGUE_EXTENSION, paths).place(
    homeless.map((file) => ({
      name: gameNameOf(file),
      label: fileNameOf(file),
      isSecondVersion: file.isSecondVersion,
    })),
    prompts.places,
  );
  for (const [index, placement] of placements.entries()) {
    if (!('path' in placement)) continue;
    const file = homeless[index];
    copy.place(file.id, placement.path);
    // The game has yet to get it at that place.
    copy.change(file.id, { syncedHash: null, seenTexts: seenMarks(file) });
  }
  await storeWorkingCopy(copy);
  await shareZip(copy.placed, ({ sourcePath }) => within(start, sourcePath)!);
  return copy.files.filter(({ sourcePath }) => sourcePath === null).map(fileNameOf);
}
