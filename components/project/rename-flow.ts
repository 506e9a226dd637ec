import { ask } from '@/components/ui/questions';
import { planRename, type Rename, type RenamePlan } from '@/lib/refactor';
import { countOf } from '@/lib/text/words';
import type { TextChange } from '@/store/autosave-store';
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

/** The changes that the writer wants in the scripts, or null on Cancel. */
async function askAboutUses(rename: Rename): Promise<TextChange[] | null> {
  const { project, names, texts } = await analysed();
  const plan = await planRename(rename, project, names);
  const changes = textChanges(texts, plan.edits);
  if (changes.length === 0) return [];
  const question = questionOf(rename, plan, countOf(changes.length, 'file'));
  const answer = await ask(`Write "${rename.to}" in your scripts too?`, question, [
    { label: 'Cancel', value: null },
    { label: 'Leave them', value: [] },
    { label: 'Change them', value: changes, look: 'primary' },
  ]);
  return answer ?? null;
}

/** Stores a form's record. If that renames what the scripts use, it asks about those uses, and gives false on Cancel. */
export async function saveRenaming(write: Write, rename: Rename | undefined, history: StepHistory): Promise<boolean> {
  const texts = rename && rename.from !== rename.to ? await askAboutUses(rename) : [];
  if (!texts) return false;
  const title =
    rename && texts.length > 0
      ? `Rename ${rename.from} to ${rename.to}, ${countOf(texts.length, 'file')} changed`
      : undefined;
  await history.perform(new Step({ texts, write }), title);
  return true;
}
