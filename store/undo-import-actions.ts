import { createJob, orCancel, type Job } from '@/lib/files/job';
import { recordImport, undoImport } from '@/lib/files/undo-import';
import type { WorkingCopy } from '@/lib/files/working-copy';
import { UserError } from '@/lib/model/user-error';
import { restoreIgnores } from './ignore-actions';
import type { Prompts } from './prompts';
import { services } from './services';
import { copyOpenProject, requireOpen, storeWorkingCopy } from './working-copy';

/**
 * Stores an import with what undoes it, and gives whether it changed enough for that. An import that `goesOn` from
 * the last one is undone with it.
 */
export async function storeImport(copy: WorkingCopy, job: Job, goesOn = false): Promise<boolean> {
  const { id } = copy.original;
  const record = await recordImport(
    copy,
    await services.repository.read(({ ignores }) => ignores.listInProject(id)),
    job,
  );
  job.progress.finish('Storing');
  requireOpen(id);
  if (record) copy.changeProject({ lastImportAt: Date.now() });
  await storeWorkingCopy(copy, async ({ lastImports, importedFiles }) => {
    if (!record) return;
    if (!goesOn) {
      await lastImports.delete(id);
      await lastImports.save(record.lastImport);
    }
    await importedFiles.save(...record.files);
  });
  return record !== null;
}

/** Shows what it will do first. */
export async function undoLastImport(prompts: Prompts): Promise<true> {
  const job = createJob(services, prompts);
  const copy = await copyOpenProject();
  const { id } = copy.original;
  const [lastImport, files] = await services.repository.read(
    async (tables) => [await tables.lastImports.get(id), await tables.importedFiles.list(id)] as const,
  );
  if (!lastImport) throw new UserError('There is no import or update to undo.');
  const lines = await undoImport(copy, { lastImport, files }, job);
  const { folderName } = copy.project;
  const isGameChanged = copy.game?.learnt !== copy.originalGame?.learnt;
  const link = folderName === copy.original.folderName ? null : { folderName };
  orCancel(await prompts.undo({ at: copy.original.lastImportAt!, lines, isGameChanged, link }));
  prompts.finish('Storing');
  requireOpen(id);
  await storeWorkingCopy(copy, (tables) => tables.lastImports.delete(id));
  // The undo is stored by now. Without its ignores, some warnings only show again.
  await restoreIgnores(files.flatMap(({ ignores }) => ignores)).catch(() => undefined);
  return true;
}
