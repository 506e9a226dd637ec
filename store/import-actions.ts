import { WorkingCopy } from '@/lib/files/working-copy';
import { createJob, orCancel, type Job } from '@/lib/files/job';
import { NamePool } from '@/lib/files/names';
import { readGameFolder, readPicks, type ImportBatch } from '@/lib/files/read-import';
import type { Incoming } from '@/lib/files/read-script';
import { isEmpty } from '@/lib/files/source';
import { applyImport, type ImportReport } from '@/lib/files/apply-import';
import { addScripts } from '@/lib/files/update';
import { newProject } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { MAX_PROJECT_NAME } from '@/lib/model/validation';
import type { Tables } from '@/lib/storage/repository';
import { link, openFolder, pickFolder } from './folder-actions';
import { copyOpenProject, requireOpen, storeWorkingCopy } from './working-copy';
import { changeLibrary } from './library-store';
import type { Prompts } from './prompts';
import { services } from './services';

export type ImportKind = 'files' | 'folder';

/** A folder that is picked becomes the linked one. */
async function pickAndRead(kind: ImportKind, copy: WorkingCopy, job: Job): Promise<ImportBatch> {
  if (kind === 'files') {
    const picks = await services.gateway.pickImport();
    return readPicks(orCancel(picks.length > 0 ? picks : null), job);
  }
  const folder = await pickFolder();
  const batch = await readGameFolder(folder, job);
  if (isEmpty(batch.sources[0])) throw new UserError(`${folder.link.name} holds no .dialogue files and no game.`);
  link(copy, folder.link);
  return batch;
}

async function storeGame(tables: Tables, projectId: string, { reading }: ImportReport): Promise<void> {
  if (reading && 'game' in reading)
    await tables.games.save({ id: projectId, readAt: Date.now(), learnt: JSON.stringify(reading.game) });
}

async function freeProjectName(tables: Tables, title: string): Promise<string> {
  const taken = (await tables.projects.list()).map(({ name }) => name);
  return new NamePool(taken, MAX_PROJECT_NAME).take(
    [...title.trim()].slice(0, MAX_PROJECT_NAME).join('') || 'Imported',
  );
}

/** `projectId` is null when nothing could be imported. */
export async function importAsProject(
  kind: ImportKind,
  prompts: Prompts,
): Promise<{ projectId: string | null; report: ImportReport }> {
  const job = createJob(services, prompts);
  const copy = new WorkingCopy(newProject(services.newId(), '', 4), [], services);
  const batch = await pickAndRead(kind, copy, job);
  const report = await applyImport(copy, batch, job, prompts);
  const { title } = batch;
  if (title === null) return { projectId: null, report };
  const project = { ...copy.project, addonVersion: report.addonVersion ?? orCancel(await prompts.version()) };
  prompts.finish('Storing');
  await changeLibrary(async (tables) => {
    await tables.projects.save({ ...project, name: await freeProjectName(tables, title) });
    await tables.files.save(...copy.added);
    await storeGame(tables, project.id, report);
  });
  return { projectId: project.id, report };
}

/** Adds files to the open project, or updates it from a zip, from a folder to pick, or from the linked folder. */
export async function importIntoProject(kind: ImportKind | 'linked', prompts: Prompts): Promise<ImportReport> {
  const job = createJob(services, prompts);
  const copy = await copyOpenProject();
  const batch =
    kind === 'linked'
      ? await readGameFolder(await openFolder(copy, job, prompts), job)
      : await pickAndRead(kind, copy, job);
  const report = await applyImport(copy, batch, job, prompts);
  prompts.finish('Storing');
  requireOpen(copy.project.id);
  await storeWorkingCopy(copy, (tables) => storeGame(tables, copy.project.id, report));
  return report;
}

/** The offers that the writer took up in an import's report. */
export interface TakenOffers {
  replacements: { newerId: string; olderId: string }[];
  additions: Incoming[];
}

/** The older file keeps its place and takes the newer one's text. Gives how many files were replaced or added. */
export async function takeOffers({ replacements, additions }: TakenOffers): Promise<number> {
  const copy = await copyOpenProject();
  // Where two would replace one file, the other stays beside it.
  const newerOf = new Map(replacements.map(({ newerId, olderId }) => [olderId, newerId]));
  for (const [olderId, newerId] of newerOf) {
    const { content, syncedHash: sharedHash } = copy.file(newerId);
    copy.change(olderId, { content, sharedHash });
  }
  addScripts(copy, additions);
  await storeWorkingCopy(copy, async (tables) => {
    for (const newerId of newerOf.values()) await tables.files.delete(newerId);
  });
  return newerOf.size + additions.length;
}
