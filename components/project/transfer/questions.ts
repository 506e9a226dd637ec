import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { ask, choose, type Choice } from '@/components/ui/questions';
import type { AlignmentQuestion } from '@/lib/files/align';
import type { Progress } from '@/lib/files/job';
import { joinPath, within } from '@/lib/files/paths';
import type { UndoOutcome } from '@/lib/files/report';
import type { Difference } from '@/lib/files/same-game';
import type { Alignment } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import type { Prompts } from '@/store/prompts';
import { VERSION_OPTIONS } from '../options';
import { askPlaces } from './PlaceDialog';
import { listsOf, openReview, type FileList } from './ReviewDialog';
import { askConflicts, askDoubts, confirmWrites } from './text-questions';

function alignmentChoice(sourceName: string, choice: AlignmentQuestion['choices'][number]): Choice<Alignment> {
  const { inProject, inSource, matched, same } = choice;
  const ours = inProject === '' ? 'top' : `${inProject}/`;
  const detail =
    matched === undefined ? undefined : `${countOf(matched, 'name')} in common, ${same} with the same text`;
  return { label: `${joinPath(sourceName, inSource)}/ is the project's ${ours}`, detail, value: choice };
}

function describeDifference(difference: Difference, kind: string): string {
  if (difference.kind === 'name')
    return `This project's game is "${difference.ours}", and this ${kind}'s is "${difference.theirs}".`;
  return difference.kind === 'autoloads'
    ? `This ${kind} has none of this game's autoloads, and little of its dialogue.`
    : `This ${kind} has little dialogue in common with this project.`;
}

const UNDO_LISTS: Record<UndoOutcome, Omit<FileList, 'items'>> = {
  restored: { heading: 'To go back' },
  keptBoth: {
    heading: 'Edited since',
    tone: 'warning',
    note: 'They go back too. Your later text is kept beside each.',
  },
  removed: { heading: 'To remove', note: 'The import added them. Nothing is removed from the game.' },
  kept: { heading: 'To stay', note: 'The import added them, and you have edited or renamed them since.' },
};

export const QUESTIONS: Omit<Prompts, keyof Progress> = {
  version: () =>
    ask<AddonVersion | undefined>(
      'Which Dialogue Manager?',
      'Choose the version of the addon in your game. Version 3 also serves older ones. You can change this later.',
      [{ label: 'Cancel', value: undefined }, ...[...VERSION_OPTIONS].reverse()],
    ),

  otherFolder: (linked, picked) =>
    ask<true | undefined>(
      'Use another folder?',
      picked.name === linked.name
        ? `This ${picked.name} does not seem to hold this project's game. It may be another folder of that name.`
        : `This project is linked to ${linked.name}, and you picked ${picked.name}.`,
      [
        { label: 'Link it instead', value: true },
        { label: 'Cancel', value: undefined, look: 'primary' },
      ],
    ),

  alignment: ({ source, choices }) =>
    choose<Alignment | 'none'>(`Which part of the game is this ${source.kind}?`, [
      ...choices.map((choice) => alignmentChoice(source.name, choice)),
      { label: 'None of these: it holds other files', value: 'none' },
    ]),

  whichGame: ({ source, roots }) =>
    choose(
      `This ${source.kind} holds ${roots.length} games. Which one?`,
      roots.map((root) => ({ label: `${joinPath(source.name, root)}/`, value: root, icon: 'folder-open' })),
    ),

  otherGame: ({ source, difference }) =>
    ask<true | undefined>(
      `Is ${source.name} another game?`,
      `${describeDifference(difference, source.kind)} To work on another game, import it from the Library as a project of its own.`,
      [
        { label: 'Use it anyway', value: true },
        { label: 'Cancel', value: undefined, look: 'primary' },
      ],
    ),

  async undo({ at, lines, isGameChanged, link }) {
    const notes = [`It was made ${formatDistanceToNow(at, { addSuffix: true })}.`];
    if (isGameChanged) notes.push("What it learnt from the game's scripts is taken back.");
    if (link) notes.push(link.folderName === null ? 'The folder is unlinked.' : `${link.folderName} is linked again.`);
    const described = lines.map((line) => ({ ...line, detail: line.detail && `as ${line.detail}` }));
    const lists = listsOf(UNDO_LISTS, described);
    return (await openReview({ title: 'Undo the last import?', notes, lists, proceed: 'Undo' })) && true;
  },

  async secondVersions(names) {
    const answers = await openReview({
      title: `${countOf(names.length, 'second version')} in this project`,
      choices: names.map((path) => ({
        path,
        options: ['Leave out', 'Put in the zip'],
        note: "In the game, its line ids would clash with the original's.",
      })),
      proceed: 'Share',
    });
    return answers?.map((answer) => answer === 1);
  },

  zipStart: (top, example) =>
    choose("Which path starts at the game's root?", [
      { label: example, detail: `${top}/ is a folder in the game`, value: '' },
      { label: within(top, example)!, detail: `${top}/ is the game itself`, value: top },
    ]),

  places: askPlaces,
  doubts: askDoubts,
  conflicts: askConflicts,
  writes: confirmWrites,
};
