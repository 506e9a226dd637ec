import { addScripts } from '@/lib/files/add-scripts';
import { applyImport, type ImportReport } from '@/lib/files/apply-import';
import { createJob, orCancel, type Job } from '@/lib/files/job';
import { NamePool } from '@/lib/files/names';
import { batchOf, readPicks, type ImportBatch } from '@/lib/files/read-import';
import type { Incoming } from '@/lib/files/read-script';
import { isEmpty, readFolder } from '@/lib/files/source';
import { WorkingCopy } from '@/lib/files/working-copy';
import { newProject } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { MAX_PROJECT_NAME } from '@/lib/model/validation';
import type { Tables } from '@/lib/storage/repository';
import { link, openFolder, pickFolder, readLinked } from './folder-actions';
import { changeLibrary } from './library-store';
import type { Prompts } from './prompts';
import { services } from './services';
import { storeImport } from './undo-import-actions';
import { copyOpenProject } from './working-copy';

export type ImportKind = 'files' | 'folder';

/** A folder that is picked becomes the linked one. */
async function pickAndRead(kind: ImportKind, copy: WorkingCopy, job: Job, prompts: Prompts): Promise<ImportBatch> {
  if (kind === 'files') {
    const picks = await services.gateway.pickImport();
    return readPicks(orCancel(picks.length > 0 ? picks : null), job, prompts.whichGame);
  }
  const folder = await pickFolder();
  const source = await readFolder(folder, job, prompts.whichGame);
  if (isEmpty(source)) throw new UserError(`${folder.link.name} holds no .dialogue files and no game.`);
  link(copy, folder.link);
  return batchOf(source);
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
  const copy = new WorkingCopy(newProject(services.newId(), '', 4), [], null, services);
  const batch = await pickAndRead(kind, copy, job, prompts);
  const report = await applyImport(copy, batch, job, prompts);
  const { title } = batch;
  if (title === null) return { projectId: null, report };
  const project = { ...copy.project, addonVersion: report.addonVersion ?? orCancel(await prompts.version()) };
  prompts.finish('Storing');
  await changeLibrary(async (tables) => {
    await tables.projects.save({ ...project, name: await freeProjectName(tables, title) });
    await tables.files.save(...copy.added);
    if (copy.game) await tables.games.save(copy.game);
  });
  return { projectId: project.id, report };
}

export interface UpdateReport extends ImportReport {
  /** It changed something, and is now the project's last import. */
  isUndoable: boolean;
}

/** Adds files to the open project, or updates it from a zip, from a folder to pick, or from the linked folder. */
export async function importIntoProject(kind: ImportKind | 'linked', prompts: Prompts): Promise<UpdateReport> {
  const job = createJob(services, prompts);
  const copy = await copyOpenProject();
  const batch =
    kind === 'linked'
      ? batchOf(await readLinked(copy, await openFolder(copy, job, prompts), job, prompts))
      : await pickAndRead(kind, copy, job, prompts);
  const report = await applyImport(copy, batch, job, prompts);
  return { ...report, isUndoable: await storeImport(copy, job) };
}

/** Adds some of the files that an update has left out. */
export async function addLeftOut(scripts: readonly Incoming[], update: UpdateReport, prompts: Prompts): Promise<true> {
  const job = createJob(services, prompts);
  const copy = await copyOpenProject();
  await addScripts(copy, scripts, job);
  await storeImport(copy, job, update.isUndoable);
  return true;
}
