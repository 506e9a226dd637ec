import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Paged } from '@/components/ui/Paged';
import { Segmented } from '@/components/ui/Segmented';
import { Type, type Tone } from '@/components/ui/Type';
import { space } from '@/design-tokens';
import { groupBy } from '@/lib/collections';
import { baseName, folderOf } from '@/lib/files/paths';
import type { ReportLine } from '@/lib/files/report';
import { openDialog } from '@/store/dialog-store';
import { Differences, type Comparison } from './Differences';

export interface FileList {
  heading: string;
  tone?: Tone;
  note?: string;
  /** Only its count shows at first. */
  isFolded?: boolean;
  items: readonly { path: string; detail?: string; comparison?: Comparison }[];
}

/** One choice for one file. */
export interface FileChoice {
  path: string;
  options: readonly string[];
  /** The index of the default, if that is not the first. */
  initial?: number;
  note: string;
  isWarning?: boolean;
  /** The two texts that are at stake when an option is chosen. */
  compare?: (option: number) => Comparison;
}

export interface Review {
  title: string;
  notes?: readonly string[];
  choices?: readonly FileChoice[];
  lists?: readonly FileList[];
  /** The label of the button that goes ahead. Without it this is a report, which has nothing to cancel. */
  proceed?: string;
  /** A report's second button, which closes it and then does this. */
  other?: { label: string; run: () => void };
}

/** A report's lines under the headings of their outcomes, in the order of `headings`. */
export function listsOf<Outcome extends string>(
  headings: Record<Outcome, Omit<FileList, 'items'>>,
  lines: readonly ReportLine<Outcome>[],
): FileList[] {
  const byOutcome = groupBy(lines, ({ outcome }) => outcome);
  return (Object.keys(headings) as Outcome[]).map((outcome) => ({
    ...headings[outcome],
    items: byOutcome.get(outcome) ?? [],
  }));
}

const FIRST_CHOICES = 10;
const FIRST_ITEMS = 8;

/** The name stands under its folder, which is left out where the row above has it. */
function FilePath({ path, above = '' }: { path: string; above?: string }): ReactElement {
  const folder = folderOf(path);
  return (
    <View>
      {folder !== folderOf(above) && (
        <Type kind="tiny" tone="muted" style={{ paddingTop: space.tight }}>{`${folder}/`}</Type>
      )}
      <Type kind="quote">{baseName(path)}</Type>
    </View>
  );
}

function byFolder({ items }: FileList): FileList['items'] {
  const groups = groupBy(items, ({ path }) => folderOf(path));
  return [...groups.keys()].sort().flatMap((folder) => groups.get(folder)!);
}

function List(list: FileList): ReactElement {
  const { heading, tone = 'accent', note, isFolded } = list;
  const items = byFolder(list);
  const render = ({ path, detail, comparison }: FileList['items'][number], index: number): ReactElement => (
    <View key={index} role="listitem">
      <FilePath path={path} above={items[index - 1]?.path} />
      {detail && (
        <Type kind="tiny" tone="muted" style={{ paddingLeft: space.medium }}>
          {detail}
        </Type>
      )}
      {comparison && <Differences comparison={comparison} isFolded={items.length > 1} />}
    </View>
  );
  return (
    <View role="list" aria-label={heading} style={{ gap: space.tight }}>
      <Type kind="label" tone={tone} role="heading">{`${heading} · ${items.length}`}</Type>
      {note && (
        <Type kind="tiny" tone="muted">
          {note}
        </Type>
      )}
      <Paged items={items} first={isFolded && items.length > FIRST_ITEMS ? 0 : FIRST_ITEMS} render={render} />
    </View>
  );
}

function ChoiceRow(props: FileChoice & { value: number; onChange: (value: number) => void }): ReactElement {
  const { path, options, note, isWarning, compare, value, onChange } = props;
  return (
    <View style={{ gap: space.tight }}>
      <FilePath path={path} />
      <Type kind="tiny" tone={isWarning ? 'warning' : 'muted'}>
        {note}
      </Type>
      <Segmented
        label={path}
        options={options.map((label, index) => ({ label, value: index }))}
        value={value}
        onChange={onChange}
      />
      {compare && <Differences comparison={compare(value)} />}
    </View>
  );
}

function ReviewDialog({ review, onClose }: { review: Review; onClose: (answers?: number[]) => void }): ReactElement {
  const { title, notes = [], choices = [], lists = [], proceed, other } = review;
  const [answers, setAnswers] = useState(() => choices.map(({ initial = 0 }) => initial));
  const [first] = choices;
  const areAlike = choices.length > 2 && choices.every(({ options }) => String(options) === String(first.options));
  const isAnyWarning = choices.some(({ isWarning }) => isWarning);
  const actions = (
    <>
      {proceed && <Button label="Cancel" onPress={() => onClose()} />}
      {other && <Button label={other.label} onPress={() => (onClose(), other.run())} />}
      <Button label={proceed ?? 'OK'} look="primary" onPress={() => onClose(answers)} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={() => onClose()} actions={actions}>
      {notes.map((note) => (
        <Type key={note} kind="quote">
          {note}
        </Type>
      ))}
      {areAlike && (
        <ChoiceRow
          options={first.options}
          path={`All ${choices.length} files`}
          isWarning={isAnyWarning}
          note={isAnyWarning ? 'Read the warnings below first.' : 'Or choose for each below.'}
          value={answers.every((answer) => answer === answers[0]) ? answers[0] : -1}
          onChange={(value) => setAnswers(answers.map(() => value))}
        />
      )}
      <Paged
        items={choices}
        first={FIRST_CHOICES}
        render={(choice, at) => (
          <ChoiceRow
            key={at}
            {...choice}
            value={answers[at]}
            onChange={(value) => setAnswers(answers.map((answer, index) => (index === at ? value : answer)))}
          />
        )}
      />
      {lists.map((list) => list.items.length > 0 && <List key={list.heading} {...list} />)}
    </Dialog>
  );
}

/** Lists of files, under a choice for some of them. Gives the index of each choice's option, unless it is dismissed. */
export const openReview = (review: Review): Promise<number[] | undefined> =>
  openDialog<number[]>((close) => <ReviewDialog review={review} onClose={close} />);
