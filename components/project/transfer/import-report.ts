import { announce } from '@/components/ui/toasts';
import type { ImportReport } from '@/lib/files/apply-import';
import type { Incoming } from '@/lib/files/read-script';
import { countOutcome, type ImportOutcome } from '@/lib/files/report';
import { missingAutoloads } from '@/lib/game';
import type { AddonVersion } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import { listsOf, openReview, type FileList } from './ReviewDialog';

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
  moved: { heading: 'Moved or renamed' },
  gone: { heading: 'Not there now', tone: 'warning', note: 'They are kept here.' },
  renamed: {
    heading: 'Added under another name',
    note: 'Each file needs its own name here. They keep their real names in the game.',
  },
  added: { heading: 'Added' },
  kept: { heading: 'Yours kept', note: 'Their text here is as it was.' },
  outside: { heading: 'In other folders', note: 'These lie outside what was read.', isFolded: true },
  beyond: { heading: 'Skipped', tone: 'warning', note: "These lie outside this project's game." },
  ignored: {
    heading: 'Not in the game',
    note: 'They were skipped. Godot does not read a folder with a .gdignore file, nor one outside the game.',
    isFolded: true,
  },
  link: { heading: 'Links skipped', tone: 'warning', note: 'These are symbolic links, which hold no text in a zip.' },
  unchanged: { heading: 'Already the same', isFolded: true },
};

const DETAILS: Partial<Record<ImportOutcome, string>> = { renamed: 'as ', moved: 'from ', keptBoth: 'Yours is now ' };

function titleOf({ lines }: ImportReport): string {
  const added = countOutcome(lines, 'added', 'renamed');
  const updated = countOutcome(lines, 'taken', 'keptBoth');
  const moved = countOutcome(lines, 'moved');
  if (updated > 0) return `Updated ${countOf(updated, 'file')}${added > 0 ? ` and added ${added}` : ''}`;
  if (added > 0) return `Imported ${countOf(added, 'file')}`;
  if (moved > 0) return `Moved ${countOf(moved, 'file')}`;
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

function gameListsOf({ reading }: ImportReport): FileList[] {
  if (!reading || !('game' in reading)) return [];
  return [
    {
      heading: 'Autoloads not checked',
      tone: 'warning',
      note: 'Their scripts were not found, so lint cannot know their members.',
      items: missingAutoloads(reading.game).map(({ name, scriptPath }) => ({
        path: name,
        detail: scriptPath ?? undefined,
      })),
    },
    {
      heading: 'Game files not read',
      note: 'What they declare is not known.',
      items: reading.unread.map(({ path, reason }) => ({ path, detail: reason })),
    },
  ];
}

interface Update {
  projectVersion: AddonVersion;
  /** Missing when there is nothing to undo. */
  undo?: () => void;
}

/** Says what an import or an update did. Gives the files that it left out, and that the writer wants after all. */
export async function showImportReport(report: ImportReport, update?: Update): Promise<Incoming[]> {
  const { leftOut, lines } = report;
  const title = titleOf(report);
  const notes = notesOf(report, update?.projectVersion);
  if (countOutcome(lines, 'added') === lines.length && notes.length + leftOut.length === 0) {
    announce(title);
    return [];
  }
  const described = lines.map((line) => ({
    ...line,
    detail: line.detail && (DETAILS[line.outcome] ?? '') + line.detail,
  }));
  const answers = await openReview({
    title,
    notes,
    choices: leftOut.map(({ path }) => ({
      path,
      note: 'The file that was there has been deleted, renamed or moved.',
      options: ['Leave out', 'Add again'],
    })),
    lists: [...listsOf(LISTS, described), ...gameListsOf(report)],
    other: update?.undo && { label: 'Undo', run: update.undo },
  });
  return leftOut.filter((_, at) => answers?.[at] === 1);
}
