import { announce } from '@/components/ui/toasts';
import { groupBy } from '@/lib/collections';
import { baseName, folderOf } from '@/lib/files/paths';
import { countOutcome, type ImportOutcome } from '@/lib/files/report';
import type { ImportReport, Newer } from '@/lib/files/apply-import';
import { fileNameOf } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import { takeOffers } from '@/store/import-actions';
import { openReview, type FileChoice, type FileList } from './ReviewDialog';

/** In the order in which they show. */
const LISTS: Record<ImportOutcome, Omit<FileList, 'items'>> = {
  refused: { heading: 'Refused', tone: 'error' },
  misnamed: {
    heading: 'Name not UTF-8',
    tone: 'warning',
    note: 'These names are spelt out as bytes, which is not how the game knows them. Import the game folder to get the real ones.',
  },
  keptBoth: { heading: 'Kept both', tone: 'warning' },
  taken: { heading: 'Updated' },
  gone: { heading: 'Not there now', tone: 'warning', note: 'They are kept here.' },
  renamed: {
    heading: 'Added under another name',
    note: 'Each file needs its own name here. Those with a folder keep their real name in the game.',
  },
  added: { heading: 'Added' },
  kept: { heading: 'Changed only here', note: 'They are kept as they are.' },
  outside: { heading: 'In other folders', note: 'These lie outside what was read.', isFolded: true },
  beyond: { heading: 'Skipped', tone: 'warning', note: "These lie outside this project's game." },
  unchanged: { heading: 'Already the same', isFolded: true },
};

const DETAILS: Partial<Record<ImportOutcome, string>> = { renamed: 'as ', keptBoth: 'Yours is now ' };

function titleOf({ lines }: ImportReport): string {
  const added = countOutcome(lines, 'added', 'renamed');
  const updated = countOutcome(lines, 'taken', 'keptBoth');
  if (updated > 0) return `Updated ${countOf(updated, 'file')}${added > 0 ? ` and added ${added}` : ''}`;
  if (added > 0) return `Imported ${countOf(added, 'file')}`;
  return countOutcome(lines, 'unchanged', 'kept', 'gone') > 0 ? 'No dialogue to update' : 'No dialogue was imported';
}

function notesOf({ reading, addonVersion }: ImportReport, projectVersion: AddonVersion | undefined): string[] {
  const notes: string[] = [];
  if (reading && 'game' in reading)
    notes.push(`The game's scripts were read: ${countOf(reading.game.autoloads.length, 'autoload')}.`);
  else if (reading) notes.push(`The game's scripts were not read. ${reading.refusal.reason}`);
  if (addonVersion && projectVersion && addonVersion !== projectVersion)
    notes.push(`The game has version ${addonVersion} of the addon. This project is set to version ${projectVersion}.`);
  return notes;
}

function listsOf({ lines, reading }: ImportReport): FileList[] {
  const byOutcome = groupBy(lines, ({ outcome }) => outcome);
  const unread = reading && 'unread' in reading ? reading.unread : [];
  return [
    ...(Object.keys(LISTS) as ImportOutcome[]).map((outcome) => ({
      ...LISTS[outcome],
      items: (byOutcome.get(outcome) ?? []).map(({ path, detail }) => ({
        path,
        detail: detail && (DETAILS[outcome] ?? '') + detail,
      })),
    })),
    {
      heading: 'Game files not read',
      note: 'They are damaged, not plain text, Git LFS pointers, or over 16 MB. What they declare is not known.',
      items: unread.map((path) => ({ path })),
    },
  ];
}

const offerToReplace = ({ file, older }: Newer): FileChoice => ({
  path: fileNameOf(file),
  note: `It can take the place of the older ${baseName(older[0].path)}, whose text is then lost.`,
  options: [
    'Keep both',
    ...older.map(({ path }) => (older.length === 1 ? 'Replace the older' : `Replace in ${folderOf(path)}/`)),
  ],
});

/** Says what an import or an update did, and carries out the offers that the writer takes up. */
export async function showImportReport(report: ImportReport, projectVersion?: AddonVersion): Promise<void> {
  const { newer, leftOut, lines } = report;
  const title = titleOf(report);
  const notes = notesOf(report, projectVersion);
  const choices = [
    ...newer.map(offerToReplace),
    ...leftOut.map(({ path }) => ({
      path,
      note: 'You deleted or renamed it here, and it is still in the game.',
      options: ['Leave out', 'Add again'],
    })),
  ];
  const isPlain = countOutcome(lines, 'added') === lines.length && notes.length + choices.length === 0;
  if (isPlain) return announce(title);

  const answers = (await openReview({ title, notes, choices, lists: listsOf(report) })) ?? [];
  const replacements = newer.flatMap(({ file, older }, index) =>
    answers[index] > 0 ? { newerId: file.id, olderId: older[answers[index] - 1].id } : [],
  );
  const additions = leftOut.filter((_, index) => answers[newer.length + index] > 0);
  if (replacements.length + additions.length > 0)
    announce(`Took in ${countOf(await takeOffers({ replacements, additions }), 'file')}`);
}
