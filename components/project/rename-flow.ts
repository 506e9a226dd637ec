import { ask } from '@/components/ui/questions';
import { planRename, type Rename, type RenamePlan } from '@/lib/refactor';
import { countOf } from '@/lib/text/words';
import { changeProject } from '@/store/project-store';
import { Step, textChanges, type Write } from '@/store/step';
import type { StepHistory } from '@/store/step-history';
import { analysed } from '@/store/workspace-store';

function questionOf({ kind, from, to }: Rename, { edits, joined, lost }: RenamePlan, files: string): string {
  const noun = kind === 'character' ? 'line' : 'use';
  return [
    `${from} has ${countOf(edits.length, noun)} in ${files}.`,
    joined > 0 && `${to} already has ${countOf(joined, noun)}, and the two would become one.`,
    lost > 0 && `${to} also names something else, which the game would take for ${countOf(lost, noun)}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Stores a form's record. If that renames what the scripts use, it asks about those uses, and gives false on Cancel. */
export async function saveRenaming(write: Write, rename: Rename | undefined, history: StepHistory): Promise<boolean> {
  if (rename && rename.from !== rename.to) {
    const { project, names, texts } = await analysed();
    const plan = await planRename(rename, project, names);
    const step = new Step({ texts: textChanges(texts, plan.edits), write });
    const files = countOf(step.texts.length, 'file');
    const answer =
      plan.edits.length === 0
        ? 'leave'
        : await ask(`Write "${rename.to}" in your scripts too?`, questionOf(rename, plan, files), [
            { label: 'Cancel', value: 'cancel' },
            { label: 'Leave them', value: 'leave' },
            { label: 'Change them', value: 'change', look: 'primary' },
          ]);
    if (answer === 'change') await history.perform(step, `Rename ${rename.from} to ${rename.to}, ${files} changed`);
    if (answer !== 'leave') return answer === 'change';
  }
  await changeProject(write);
  return true;
}
