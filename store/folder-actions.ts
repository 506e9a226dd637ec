import { alignSource } from '@/lib/files/apply-import';
import type { FolderLink } from '@/lib/files/gateway';
import type { WorkingCopy } from '@/lib/files/working-copy';
import { createJob, orCancel, type Job } from '@/lib/files/job';
import { LinkedFolder } from '@/lib/files/linked-folder';
import { sameName, toSource } from '@/lib/files/paths';
import { bytesAt } from '@/lib/files/safe-write';
import { differenceOf } from '@/lib/files/same-game';
import { readFolder, type Source } from '@/lib/files/source';
import { decodeText } from '@/lib/files/text';
import type { Alignment } from '@/lib/model/records';
import { copyOpenProject, storeWorkingCopy } from './working-copy';
import type { Prompts } from './prompts';
import { services } from './services';

export const pickFolder = async (): Promise<LinkedFolder> =>
  new LinkedFolder(services.gateway, orCancel(await services.gateway.linkFolder()));

/** How the folder lies is worked out afresh, so linking again also takes back a wrong answer about that. */
export function link(copy: WorkingCopy, { uri, name }: FolderLink): void {
  const { folderName, folderLastSaved } = copy.project;
  copy.changeProject({
    folderUri: uri,
    folderName: name,
    folderLastSaved: name === folderName ? folderLastSaved : null,
    folderAlignment: null,
  });
}

export const readLinked = (copy: WorkingCopy, folder: LinkedFolder, job: Job, prompts: Prompts): Promise<Source> =>
  readFolder(folder, job, prompts.whichGame, copy.project.folderAlignment?.inSource);

/** A folder's address can change between launches, so it is known by its name and by the game that it holds. */
async function isLinkedFolder(copy: WorkingCopy, folder: LinkedFolder, job: Job, prompts: Prompts): Promise<boolean> {
  const { folderName, folderAlignment } = copy.project;
  if (!sameName(folder.link.name, folderName ?? '')) return false;
  const expected = copy.placed.flatMap(({ sourcePath, syncedHash }) => {
    const path = folderAlignment && toSource(folderAlignment, sourcePath);
    return path === null || syncedHash === null ? [] : { path, syncedHash };
  });
  // One text that was left there spares reading all of it.
  for (const { path, syncedHash } of expected) {
    await job.step('Checking the folder');
    const bytes = await bytesAt(folder, path);
    const text = bytes && decodeText(bytes);
    if (text !== null && (await job.fingerprint(text)) === syncedHash) return true;
  }
  if (expected.length === 0) return true;
  const source = await readLinked(copy, folder, job, prompts);
  return source.scripts.length > 0 && (await differenceOf(copy, source, job)) === null;
}

/** The linked folder, or a newly picked one where there is none. A change of link is made in `copy`. */
export async function openFolder(copy: WorkingCopy, job: Job, prompts: Prompts): Promise<LinkedFolder> {
  const { folderUri, folderName } = copy.project;
  if (folderUri === null) {
    const picked = await pickFolder();
    link(copy, picked.link);
    return picked;
  }
  const linked = { uri: folderUri, name: folderName ?? '' };
  const folder = new LinkedFolder(services.gateway, orCancel(await services.gateway.openFolder(linked)));
  if (folder.link.uri === folderUri) return folder;
  if (await isLinkedFolder(copy, folder, job, prompts)) {
    copy.changeProject({ folderUri: folder.link.uri });
  } else {
    orCancel(await prompts.otherFolder(linked, folder.link));
    link(copy, folder.link);
  }
  return folder;
}

export async function alignFolder(
  copy: WorkingCopy,
  folder: LinkedFolder,
  job: Job,
  prompts: Prompts,
): Promise<Alignment> {
  const known = copy.project.folderAlignment;
  return known ?? (await alignSource(copy, await readLinked(copy, folder, job, prompts), job, prompts)).alignment;
}

export async function linkFolder(prompts: Prompts): Promise<void> {
  const folder = await pickFolder();
  const copy = await copyOpenProject();
  link(copy, folder.link);
  await alignFolder(copy, folder, createJob(services, prompts), prompts);
  await storeWorkingCopy(copy);
}
