import { align } from '@/lib/files/align';
import type { FolderLink } from '@/lib/files/gateway';
import type { Holdings } from '@/lib/files/holdings';
import { createJob, orCancel, type Job } from '@/lib/files/job';
import { LinkedFolder } from '@/lib/files/linked-folder';
import { sameName, toSource } from '@/lib/files/paths';
import { bytesAt } from '@/lib/files/safe-write';
import { readFolder } from '@/lib/files/source';
import { decodeText } from '@/lib/files/text';
import type { Alignment } from '@/lib/model/records';
import { holdProject, storeHoldings } from './holdings';
import type { Prompts } from './prompts';
import { services } from './services';

export const pickFolder = async (): Promise<LinkedFolder> =>
  new LinkedFolder(services.gateway, orCancel(await services.gateway.linkFolder()));

/** How the folder lies is worked out afresh, so linking again also takes back a wrong answer about that. */
export function link(holdings: Holdings, { uri, name }: FolderLink): void {
  const { folderName, folderLastSaved } = holdings.project;
  holdings.changeProject({
    folderUri: uri,
    folderName: name,
    folderLastSaved: name === folderName ? folderLastSaved : null,
    folderAlignment: null,
  });
}

/** A folder's address can change between launches, so it is known by its name and by a text that was left in it. */
async function isLinkedFolder(holdings: Holdings, folder: LinkedFolder, job: Job): Promise<boolean> {
  const { folderName, folderAlignment } = holdings.project;
  if (!sameName(folder.link.name, folderName ?? '')) return false;
  const expected = holdings.placed.flatMap(({ sourcePath, syncedHash }) => {
    const path = folderAlignment && toSource(folderAlignment, sourcePath);
    return path === null || syncedHash === null ? [] : { path, syncedHash };
  });
  for (const { path, syncedHash } of expected) {
    await job.step('Checking the folder');
    const bytes = await bytesAt(folder, path);
    const text = bytes && decodeText(bytes);
    if (text !== null && (await job.fingerprint(text)) === syncedHash) return true;
  }
  return expected.length === 0;
}

/** The linked folder, or a newly picked one where there is none. A change of link is made in `holdings`. */
export async function openFolder(holdings: Holdings, job: Job, prompts: Prompts): Promise<LinkedFolder> {
  const { folderUri, folderName } = holdings.project;
  if (folderUri === null) {
    const picked = await pickFolder();
    link(holdings, picked.link);
    return picked;
  }
  const linked = { uri: folderUri, name: folderName ?? '' };
  const folder = new LinkedFolder(services.gateway, orCancel(await services.gateway.openFolder(linked)));
  if (folder.link.uri === folderUri) return folder;
  if (await isLinkedFolder(holdings, folder, job)) {
    holdings.changeProject({ folderUri: folder.link.uri });
  } else {
    orCancel(await prompts.otherFolder(linked, folder.link));
    link(holdings, folder.link);
  }
  return folder;
}

export async function alignFolder(
  holdings: Holdings,
  folder: LinkedFolder,
  job: Job,
  prompts: Prompts,
): Promise<Alignment> {
  const folderAlignment =
    holdings.project.folderAlignment ?? (await align(holdings, await readFolder(folder, job), job, prompts.alignment));
  holdings.changeProject({ folderAlignment });
  return folderAlignment;
}

export async function linkFolder(prompts: Prompts): Promise<void> {
  const folder = await pickFolder();
  const holdings = await holdProject();
  link(holdings, folder.link);
  await alignFolder(holdings, folder, createJob(services, prompts), prompts);
  await storeHoldings(holdings);
}
