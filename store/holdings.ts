import { Holdings } from '@/lib/files/holdings';
import { UserError } from '@/lib/model/user-error';
import type { Tables } from '@/lib/storage/repository';
import { currentProject, rereadProject, useProject } from './project-store';
import { services } from './services';
import { Step } from './step';
import { allTexts } from './workspace-store';

/** A working copy of the open project, with its texts as the writer has them now. */
export async function holdProject(): Promise<Holdings> {
  const texts = await allTexts();
  const files = useProject.getState().files.map((file) => ({ ...file, content: texts.get(file.id)! }));
  return new Holdings(currentProject(), files, services);
}

/** Stores what was changed in a working copy, and whatever `more` writes, all or nothing. */
export async function storeHoldings(holdings: Holdings, more?: (tables: Tables) => Promise<unknown>): Promise<void> {
  const { added, fileChanges, projectChanges } = holdings;
  const projectId = holdings.project.id;
  const write = async (tables: Tables): Promise<void> => {
    if (Object.keys(projectChanges).length > 0) await tables.projects.update(projectId, projectChanges);
    await tables.files.updateEach(new Map([...fileChanges].map(([id, { content: _content, ...rest }]) => [id, rest])));
    await tables.files.save(...added);
    await more?.(tables);
  };
  const texts = [...fileChanges].flatMap(([fileId, { content }]) =>
    content === undefined ? [] : { fileId, from: holdings.textBefore(fileId)!, to: content },
  );
  if (texts.length + added.length === 0) {
    // Bookkeeping, which leaves the last-edited time alone.
    await services.repository.write(write);
    return rereadProject(projectId);
  }
  if (currentProject().id !== projectId) throw new UserError('Another project was opened, so nothing was changed.');
  await new Step({ texts, write }).apply();
}
