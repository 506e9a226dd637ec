import { ask, choose, type Choice } from '@/components/ui/questions';
import type { AlignmentQuestion } from '@/lib/files/align';
import type { Progress } from '@/lib/files/job';
import { joinPath } from '@/lib/files/paths';
import type { PlannedWrite } from '@/lib/files/save-plan';
import type { Resolution } from '@/lib/files/update';
import type { Alignment } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import type { Prompts } from '@/store/prompts';
import { VERSION_OPTIONS } from '../options';
import { askPlaces } from './PlaceDialog';
import { openReview, type FileChoice } from './ReviewDialog';

const RESOLUTIONS: readonly { label: string; value: Resolution }[] = [
  { label: 'Keep both', value: 'both' },
  { label: 'Keep mine', value: 'mine' },
  { label: 'Take theirs', value: 'theirs' },
];

function alignmentChoice(sourceName: string, choice: AlignmentQuestion['choices'][number]): Choice<Alignment> {
  const { inProject, inSource, matched, same } = choice;
  const ours = inProject === '' ? 'top' : `${inProject}/`;
  const detail =
    matched === undefined ? undefined : `${countOf(matched, 'name')} in common, ${same} with the same text`;
  return { label: `${joinPath(sourceName, inSource)}/ is the project's ${ours}`, detail, value: choice };
}

const choiceFor = ({ path, finds }: PlannedWrite): FileChoice =>
  finds === 'gone'
    ? { path, options: ['Leave out', 'Put back'], note: 'It has been deleted or moved in the folder.' }
    : {
        path,
        options: ['Leave it', 'Replace'],
        note: 'Replacing it loses the work that was done there.',
        isWarning: true,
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
        ? `This ${picked.name} holds none of the texts that were last read or saved. It may be another folder of that name.`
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

  async conflicts(paths) {
    const options = RESOLUTIONS.map(({ label }) => label);
    const answers = await openReview({
      title: `${countOf(paths.length, 'file')} changed on both sides`,
      notes: ['"Keep both" takes theirs, and puts your text in a new file beside it.'],
      choices: paths.map((path) => ({ path, options, note: 'Keeping one loses the changes in the other.' })),
      proceed: 'Update',
    });
    return answers?.map((answer) => RESOLUTIONS[answer].value);
  },

  places: askPlaces,

  async writes(writes) {
    const ours = writes.filter(({ finds }) => finds === 'ours');
    const changed = writes.filter(({ finds }) => finds !== 'ours');
    const isRoutine = changed.length === 0;
    const answers = await openReview({
      title: isRoutine
        ? `Replace ${countOf(ours.length, 'file')}?`
        : `${countOf(changed.length, 'file')} changed in the folder`,
      notes: changed.some(({ finds }) => finds !== 'gone')
        ? ['The folder does not hold what the app last read or wrote.']
        : [],
      choices: changed.map(choiceFor),
      lists: [{ heading: 'To replace', note: 'The folder holds the earlier text, unchanged.', items: ours }],
      proceed: isRoutine ? 'Replace' : 'Save',
    });
    return answers && [...ours, ...changed.filter((_, index) => answers[index] === 1)];
  },
};
