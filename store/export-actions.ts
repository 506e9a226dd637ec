import sanitize from 'sanitize-filename';
import { foldersAbove } from '@/lib/files/paths';
import type { TextFile } from '@/lib/files/gateway';
import { Places } from '@/lib/files/save-places';
import { DIALOGUE_EXTENSION, fileNameOf, type FileSummary, type GlobalWithMembers } from '@/lib/model/records';
import { generateStub } from '@/lib/stub';
import { holdProject, storeHoldings } from './holdings';
import { currentProject } from './project-store';
import type { Prompts } from './prompts';
import { services } from './services';
import { textOf } from './workspace-store';

export { saveStubToFolder } from './save-actions';

export async function shareFile(file: FileSummary): Promise<void> {
  await services.gateway.shareFile(fileNameOf(file), await textOf(file.id));
}

export function shareStub(global: GlobalWithMembers): Promise<void> {
  const { name, text } = generateStub(global);
  return services.gateway.shareFile(name, text);
}

const shareZip = (files: readonly TextFile[]): Promise<void> =>
  services.gateway.shareZip(`${sanitize(currentProject().name, { replacement: '_' }) || 'dialogue'}.zip`, files);

/** Every file, at the zip's root. */
export async function shareAll(): Promise<void> {
  const { files } = await holdProject();
  await shareZip(files.map((file) => ({ name: fileNameOf(file), text: file.content })));
}

/** Each file at its own path, so that the zip unpacks over the game. Gives the names of those that were left out. */
export async function shareAllInFolders(prompts: Prompts): Promise<string[]> {
  const holdings = await holdProject();
  const paths = holdings.placed.map(({ sourcePath }) => sourcePath);
  const tree = { files: paths, folders: [...new Set(['', ...paths.flatMap(foldersAbove)])] };
  const homeless = holdings.files.filter(({ sourcePath }) => sourcePath === null);
  const placements = await new Places(tree, '', DIALOGUE_EXTENSION, paths).place(
    homeless.map((file) => ({ name: fileNameOf(file), isSpare: file.isSpare })),
    prompts.places,
  );
  for (const [index, placement] of placements.entries()) {
    if ('path' in placement)
      holdings.change(homeless[index].id, { sourcePath: placement.path, syncedHash: null, isSpare: false });
  }
  await storeHoldings(holdings);
  await shareZip(holdings.placed.map(({ sourcePath, content }) => ({ name: sourcePath, text: content })));
  return holdings.files.filter(({ sourcePath }) => sourcePath === null).map(fileNameOf);
}
