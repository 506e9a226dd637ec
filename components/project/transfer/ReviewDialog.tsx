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
import { openDialog } from '@/store/dialog-store';

export interface FileList {
  heading: string;
  tone?: Tone;
  note?: string;
  /** Only its count shows at first. */
  isFolded?: boolean;
  items: readonly { path: string; detail?: string }[];
}

/** One choice for one file. The first option is the default. */
export interface FileChoice {
  path: string;
  options: readonly string[];
  note: string;
  isWarning?: boolean;
}

export interface Review {
  title: string;
  notes?: readonly string[];
  choices?: readonly FileChoice[];
  lists?: readonly FileList[];
  /** The label of the button that goes ahead. Without it this is a report, which has nothing to cancel. */
  proceed?: string;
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
  const render = ({ path, detail }: FileList['items'][number], index: number): ReactElement => (
    <View key={index} role="listitem">
      <FilePath path={path} above={items[index - 1]?.path} />
      {detail && (
        <Type kind="tiny" tone="muted" style={{ paddingLeft: space.medium }}>
          {detail}
        </Type>
      )}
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
  const { path, options, note, isWarning, value, onChange } = props;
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
    </View>
  );
}

function ReviewDialog({ review, onClose }: { review: Review; onClose: (answers?: number[]) => void }): ReactElement {
  const { title, notes = [], choices = [], lists = [], proceed } = review;
  const [answers, setAnswers] = useState(() => choices.map(() => 0));
  const [first] = choices;
  const areAlike = choices.length > 2 && choices.every(({ options }) => String(options) === String(first.options));
  const actions = (
    <>
      {proceed && <Button label="Cancel" onPress={() => onClose()} />}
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
          {...first}
          path={`All ${choices.length} files`}
          note={first.isWarning ? 'Read the warnings below first.' : 'Or choose for each below.'}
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
