import type { AskDoubts, Doubt } from '@/lib/files/doubts';
import type { ConfirmWrites } from '@/lib/files/save';
import type { Finding, PlannedWrite } from '@/lib/files/save-plan';
import { defaultResolution, type AskConflicts, type ConflictKind, type Resolution } from '@/lib/files/settle';
import { countOf } from '@/lib/text/words';
import type { Comparison } from './Differences';
import { openReview, type FileChoice } from './ReviewDialog';

const RESOLUTIONS: readonly { label: string; value: Resolution }[] = [
  { label: 'Keep both', value: 'both' },
  { label: 'Keep mine', value: 'mine' },
  { label: 'Take theirs', value: 'theirs' },
];

const CONFLICT_NOTES: Record<ConflictKind, string> = {
  older: 'Theirs is an older text, which this file has had before.',
  emptied: 'Theirs is empty, as after a sync that failed.',
  both: 'It has changed on both sides.',
  saved: 'Theirs may have been made without the changes that you saved.',
  unrelated: 'The two are not known to share an earlier text.',
};

const CONFLICT_TITLES: Partial<Record<ConflictKind, string>> = {
  older: 'with an older text',
  both: 'changed on both sides',
};

export const askConflicts: AskConflicts = async (conflicts) => {
  const [{ kind: first }] = conflicts;
  const what = (conflicts.every(({ kind }) => kind === first) && CONFLICT_TITLES[first]) || 'with two texts';
  const answers = await openReview({
    title: `${countOf(conflicts.length, 'file')} ${what}`,
    notes: ['"Keep both" takes theirs, and puts your text in a new file beside it.'],
    choices: conflicts.map(({ kind, path, mine, theirs }) => ({
      path,
      options: RESOLUTIONS.map(({ label }) => label),
      initial: RESOLUTIONS.findIndex(({ value }) => value === defaultResolution(kind)),
      note: CONFLICT_NOTES[kind],
      compare: () => ({ before: { label: 'mine', text: mine }, after: { label: 'theirs', text: theirs } }),
    })),
    proceed: 'Update',
  });
  return answers?.map((answer) => RESOLUTIONS[answer].value);
};

const DOUBT_WORDS: Record<Doubt['kind'], { note: string; none: string; one: string }> = {
  gone: { note: 'It is no longer there. Has it been moved or renamed?', none: 'Not moved', one: 'Now' },
  unplaced: { note: 'It has no folder yet. Is it one of these files?', none: 'Another file', one: 'It is' },
  loose: { note: 'This name is taken. Is it a new text of that file?', none: 'Keep both', one: 'Update' },
};

/** The first option is none of the candidates. A loose file replaces nothing by default. */
function choiceOf({ kind, subject, candidates, isAlike }: Doubt): FileChoice {
  const { note, none, one } = DOUBT_WORDS[kind];
  const compare = (option: number): Comparison => {
    const { path, content } = candidates[Math.max(0, option - 1)];
    const candidate = { label: path, text: content };
    return kind === 'loose'
      ? { before: candidate, after: { label: 'picked', text: subject.content } }
      : { before: { label: 'mine', text: subject.content }, after: candidate };
  };
  const options = [none, ...candidates.map(({ path }) => `${one} ${path}`)];
  return { path: subject.path, note, options, initial: isAlike && kind !== 'loose' ? 1 : 0, compare };
}

export const askDoubts: AskDoubts = async (doubts) => {
  const answers = await openReview({
    title: 'Which file is which?',
    choices: doubts.map(choiceOf),
    proceed: 'Continue',
  });
  return answers?.map((answer) => (answer === 0 ? null : answer - 1));
};

const LEAVE_OR_REPLACE = ['Leave it', 'Replace'];

/** The second option writes the file. */
const WRITE_CHOICES: Partial<Record<Finding, Omit<FileChoice, 'path'>>> = {
  gone: { options: ['Leave out', 'Put back'], note: 'It has been deleted or moved in the folder.' },
  empty: { options: LEAVE_OR_REPLACE, initial: 1, note: 'It is empty there, as after a save that was cut short.' },
  older: { options: LEAVE_OR_REPLACE, note: 'The folder holds an older text of it.' },
  foreign: { options: LEAVE_OR_REPLACE, note: 'Replacing it loses the work that was done there.', isWarning: true },
};

const comparisonOf = ({ oldText, file }: PlannedWrite): Comparison | undefined =>
  oldText
    ? { before: { label: 'in the folder', text: oldText }, after: { label: 'mine', text: file.text } }
    : undefined;

export const confirmWrites: ConfirmWrites = async (writes) => {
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
    choices: changed.map((write) => {
      const comparison = comparisonOf(write);
      return { ...WRITE_CHOICES[write.finds]!, path: write.path, compare: comparison && (() => comparison) };
    }),
    lists: [
      {
        heading: 'To replace',
        note: 'The folder holds a text that the app has read or written, with no change since.',
        items: ours.map((write) => ({ path: write.path, comparison: comparisonOf(write) })),
      },
    ],
    proceed: isRoutine ? 'Replace' : 'Save',
  });
  return answers && [...ours, ...changed.filter((_, at) => answers[at] === 1)];
};
