import { WorkingCopy } from '@/lib/files/working-copy';
import { UserError } from '@/lib/model/user-error';
import type { Tables } from '@/lib/storage/repository';
import { discardUnsaved } from './autosave-store';
import { currentProject, useProject } from './project-store';
import { services } from './services';
import { Step } from './step';
import { allTexts } from './workspace-store';

/** The screen stays live until a job shows its progress. */
export function requireOpen(projectId: string): void {
  if (useProject.getState().project?.id !== projectId)
    throw new UserError('Another project was opened, so nothing was changed.');
}

/** A working copy of the open project, with its texts as the writer has them now. */
export async function copyOpenProject(): Promise<WorkingCopy> {
  const { id } = currentProject();
  const texts = await allTexts().finally(() => requireOpen(id));
  const files = useProject.getState().files.map((file) => ({ ...file, content: texts.get(file.id)! }));
  return new WorkingCopy(currentProject(), files, useProject.getState().game, services);
}

/** Stores a working copy's changes and whatever `more` writes, all or nothing. A changed text needs its project open. */
export async function storeWorkingCopy(copy: WorkingCopy, more?: (tables: Tables) => Promise<unknown>): Promise<void> {
  const { added, removedIds, fileChanges, projectChanges, game } = copy;
  const projectId = copy.project.id;
  const write = async (tables: Tables): Promise<void> => {
    if (Object.keys(projectChanges).length > 0) await tables.projects.update(projectId, projectChanges);
    for (const id of removedIds) await tables.files.delete(id);
    await tables.files.updateEach(new Map([...fileChanges].map(([id, { content: _content, ...rest }]) => [id, rest])));
    await tables.files.save(...added);
    if (game !== copy.originalGame) await (game ? tables.games.save(game) : tables.games.delete(projectId));
    await more?.(tables);
  };
  const texts = [...fileChanges].flatMap(([fileId, { content }]) =>
    content === undefined ? [] : { fileId, from: copy.fileBefore(fileId).content, to: content },
  );
  const isEdit = texts.length + added.length + removedIds.length > 0;
  await new Step({ texts, write, isEdit, project: copy.project }).apply();
  removedIds.forEach(discardUnsaved);
}
