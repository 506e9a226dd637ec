import { ask, type Choice } from '@/components/ui/questions';
import { announce, attempt } from '@/components/ui/toasts';
import type { PlannedWrite } from '@/lib/files/folder-save';
import { countOf, listSome } from '@/lib/text/words';
import type { ConfirmWrites } from '@/store/export-actions';

const MAX_LISTED = 20;

const pathsOf = (writes: readonly PlannedWrite[]): string =>
  listSome(
    writes.map(({ path }) => path),
    MAX_LISTED,
  );

const confirmWrites: ConfirmWrites = async (plan) => {
  const foreign = plan.filter(({ finds }) => finds === 'foreign');
  const ours = plan.filter(({ finds }) => finds === 'ours');
  if (foreign.length === 0 && ours.length === 0) return plan;
  if (foreign.length === 0) {
    const answers: Choice<readonly PlannedWrite[]>[] = [
      { label: 'Cancel', value: [] },
      { label: 'Replace', value: plan, look: 'primary' },
    ];
    return (
      (await ask(
        `Replace ${countOf(ours.length, 'file')}?`,
        `The folder holds an earlier copy of:\n${pathsOf(ours)}`,
        answers,
      )) ?? []
    );
  }
  const others = plan.filter(({ finds }) => finds !== 'foreign');
  const message = `In the folder, this is not what the app last imported or wrote:\n${pathsOf(foreign)}\n\nReplacing it loses the work that was done there.`;
  const answer = await ask<readonly PlannedWrite[]>(
    `${countOf(foreign.length, 'file')} changed in the folder`,
    message,
    [
      { label: 'Replace', value: plan, look: 'danger' },
      ...(others.length > 0 ? [{ label: 'Save the others', value: others }] : []),
      { label: 'Cancel', value: [], look: 'primary' },
    ],
  );
  return answer ?? [];
};

export function runFolderSave(save: (confirm: ConfirmWrites) => Promise<number>): void {
  attempt(async () => {
    const count = await save(confirmWrites);
    if (count > 0) announce(`Saved ${countOf(count, 'file')} to the folder`);
  }, 'The folder could not be read. Link it again, or share the files instead.');
}

export const runShare = (share: () => Promise<void>): void => attempt(share, 'It could not be shared. Try again.');
