import { announce, attempt } from '@/components/ui/toasts';
import { countOutcome, type SaveOutcome } from '@/lib/files/report';
import { countOf } from '@/lib/text/words';
import { shareAll, shareAllInFolders } from '@/store/export-actions';
import { linkFolder } from '@/store/folder-actions';
import type { Prompts } from '@/store/prompts';
import type { SaveReport } from '@/store/save-actions';
import { listsOf, openReview, type FileList } from './transfer/ReviewDialog';
import { withPrompts } from './transfer/with-prompts';

/** In the order in which they show. */
const LISTS: Record<SaveOutcome, Omit<FileList, 'items'>> = {
  failed: { heading: 'Could not be written', tone: 'error' },
  written: { heading: 'Written' },
  skipped: { heading: 'Skipped', tone: 'warning' },
  outside: { heading: 'Left out', tone: 'warning', note: 'Their place is outside the linked folder.' },
  same: { heading: 'Already the same', isFolded: true },
};

async function showSaveReport({ folderName, lines }: SaveReport): Promise<void> {
  const [only] = lines.length === 1 ? lines : [];
  if (only?.outcome === 'written') return announce(`Saved ${folderName}/${only.path}`);
  if (only?.outcome === 'same') return announce(`${folderName}/${only.path} is already the same`);
  const written = countOutcome(lines, 'written');
  await openReview({
    title: `${written > 0 ? `Saved ${countOf(written, 'file')}` : 'Nothing was written'} to ${folderName}`,
    lists: listsOf(LISTS, lines),
  });
}

export function runFolderSave(save: (prompts: Prompts) => Promise<SaveReport>): void {
  attempt(async () => {
    const report = await withPrompts('Saving', save);
    if (report) await showSaveReport(report);
  }, 'The folder could not be read. Link it again, or share the files instead.');
}

export const runLinkFolder = (): void =>
  attempt(() => withPrompts('Linking', linkFolder), 'That folder could not be linked. Try another.');

export const runShare = (share: () => Promise<void>): void => attempt(share, 'It could not be shared. Try again.');

export const runShareAll = (): void => runShare(() => withPrompts('Sharing', shareAll));

export function runShareInFolders(): void {
  runShare(async () => {
    const leftOut = (await withPrompts('Sharing', shareAllInFolders)) ?? [];
    const items = leftOut.map((path) => ({ path }));
    if (items.length > 0)
      await openReview({ title: 'Not all files are in the zip', lists: [{ heading: 'Left out', items }] });
  });
}
