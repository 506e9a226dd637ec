import sanitize from 'sanitize-filename';
import { placesInFolder, planSave, writeChecked, type Outgoing, type PlannedWrite } from '@/lib/files/folder-save';
import type { FolderLink } from '@/lib/files/gateway';
import { fileNameOf, type FileSummary, type GlobalWithMembers } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { generateStub } from '@/lib/stub';
import { countOf } from '@/lib/text/words';
import { changeProject, currentProject, useProject } from './project-store';
import { scriptsLoaded, textOf } from './script-store';
import { services } from './services';

/** Asks the writer which of the planned writes to make. */
export type ConfirmWrites = (plan: readonly PlannedWrite[]) => Promise<readonly PlannedWrite[]>;

export async function shareFile(file: FileSummary): Promise<void> {
  await services.gateway.shareFile(fileNameOf(file), await textOf(file.id));
}

export async function shareAll(): Promise<void> {
  await scriptsLoaded();
  const files = await Promise.all(
    useProject.getState().files.map(async (file) => ({ name: fileNameOf(file), text: await textOf(file.id) })),
  );
  await services.gateway.shareZip(`${sanitize(currentProject().name, { replacement: '_' }) || 'dialogue'}.zip`, files);
}

export function shareStub(global: GlobalWithMembers): Promise<void> {
  const { name, text } = generateStub(global);
  return services.gateway.shareFile(name, text);
}

async function keepLink(link: FolderLink | null): Promise<FolderLink | null> {
  const { folderUri, folderName, folderLastSaved } = currentProject();
  if (link && link.uri !== folderUri) {
    const changes = {
      folderUri: link.uri,
      folderName: link.name,
      folderLastSaved: link.name === folderName ? folderLastSaved : null,
    };
    await changeProject((tables, { id }) => tables.projects.update(id, changes), 'bookkeeping');
  }
  return link;
}

export const linkFolder = async (): Promise<FolderLink | null> => keepLink(await services.gateway.linkFolder());

/** Gives how many files are now in the folder as they are here. */
async function saveToFolder(
  table: 'files' | 'globals',
  gather: () => Promise<Outgoing[]>,
  confirm: ConfirmWrites,
): Promise<number> {
  const { gateway, fingerprint } = services;
  const { folderUri, folderName } = currentProject();
  const link = folderUri
    ? await keepLink(await gateway.openFolder({ uri: folderUri, name: folderName ?? '' }))
    : await linkFolder();
  if (!link) return 0;
  const writes = await confirm(await planSave(gateway, link.uri, await gather(), fingerprint));
  const written = new Map<string, string>();
  try {
    for (const write of writes) {
      await writeChecked(gateway, link.uri, write).catch((error: unknown) => {
        throw error instanceof UserError
          ? error
          : new UserError(`${write.path} could not be written. ${countOf(written.size, 'file')} saved before it.`);
      });
      written.set(write.id, await fingerprint(write.text));
    }
  } finally {
    // What was written before a failure is still this app's own work.
    if (written.size > 0) {
      await changeProject(async (tables, project) => {
        for (const [id, syncedHash] of written) await tables[table].update(id, { syncedHash });
        await tables.projects.update(project.id, { folderLastSaved: Date.now() });
      }, 'bookkeeping');
    }
  }
  return written.size;
}

export function saveFilesToFolder(files: readonly FileSummary[], confirm: ConfirmWrites): Promise<number> {
  const gather = async (): Promise<Outgoing[]> => {
    await scriptsLoaded();
    const places = placesInFolder(useProject.getState().files);
    return Promise.all(
      files.map(async ({ id, syncedHash }) => ({ id, syncedHash, text: await textOf(id), ...places.get(id)! })),
    );
  };
  return saveToFolder('files', gather, confirm);
}

export function saveStubToFolder(global: GlobalWithMembers, confirm: ConfirmWrites): Promise<number> {
  const { name, text } = generateStub(global);
  return saveToFolder(
    'globals',
    async () => [{ id: global.id, text, ownPaths: [], topName: name, syncedHash: global.syncedHash }],
    confirm,
  );
}
