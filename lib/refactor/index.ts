import type { Names } from '@/lib/game';
import type { FileEdit } from '@/lib/lint';
import { createPacer } from '@/lib/pacer';
import type { Project } from '@/lib/project';
import { nameRenamer } from './names';
import type { Rename } from './rename';
import { speakerRenamer } from './speakers';

export type { Rename } from './rename';

export interface RenamePlan {
  /** One for each use. */
  edits: FileEdit[];
  /** Uses of the new name that are there already, and would then mean the same thing. */
  joined: number;
  /** Uses that the game would take for something else once they are changed. */
  lost: number;
}

/** `names` are those from before the rename. */
export async function planRename(rename: Rename, project: Project, names: Names): Promise<RenamePlan> {
  const renameIn = rename.kind === 'character' ? speakerRenamer(rename) : nameRenamer(rename, project, names);
  const plan: RenamePlan = { edits: [], joined: 0, lost: 0 };
  const pace = createPacer();
  for (const script of project.scripts) {
    const { edits, joined, lost } = renameIn(script);
    for (const edit of edits) plan.edits.push({ ...edit, fileId: script.id });
    plan.joined += joined;
    plan.lost += lost;
    await pace();
  }
  return plan;
}
