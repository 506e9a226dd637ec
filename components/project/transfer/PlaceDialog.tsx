import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Paged } from '@/components/ui/Paged';
import { layout } from '@/components/ui/Screen';
import { ValueRow } from '@/components/ui/Section';
import { Type } from '@/components/ui/Type';
import { space } from '@/design-tokens';
import { baseName, folderOf } from '@/lib/files/paths';
import type { AskPlaces, Homeless, PlaceQuestion } from '@/lib/files/save-places';
import { openDialog } from '@/store/dialog-store';

type Answer = string | null;

const FIRST_ROWS = 10;
const FIRST_FOLDERS = 30;

const describeFolder = (folder: string): string => (folder === '' ? 'the top' : `${folder}/`);

function FolderBrowser(props: {
  title: string;
  question: PlaceQuestion;
  startAt: string;
  onClose: (answer?: Answer) => void;
}): ReactElement {
  const { title, question, startAt, onClose } = props;
  const [folder, setFolder] = useState(startAt);
  const children = question.folders.filter((other) => other !== folder && folderOf(other) === folder).sort();
  const actions = (
    <>
      <Button label="Cancel" style={layout.grow} onPress={() => onClose()} />
      <Button label="Leave out" style={layout.grow} onPress={() => onClose(null)} />
      <Button label="Put it here" style={layout.grow} look="primary" onPress={() => onClose(folder)} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={() => onClose()} actions={actions}>
      <Type kind="quote">{`In ${describeFolder(folder)}`}</Type>
      <View style={{ gap: space.small }}>
        {folder.length > question.top.length && (
          <Button label="Up" icon="arrow-upward" isScript onPress={() => setFolder(folderOf(folder))} />
        )}
        <Paged
          key={folder}
          items={children}
          first={FIRST_FOLDERS}
          render={(child) => (
            <Button key={child} label={baseName(child)} icon="folder-open" isScript onPress={() => setFolder(child)} />
          )}
        />
      </View>
    </Dialog>
  );
}

function noteOn({ namesakes, isSecondVersion }: Homeless, answer: Answer): string | null {
  if (answer !== null && namesakes.includes(answer))
    return namesakes.length === 1 ? 'The only file of this name is there.' : 'A file of this name is there.';
  if (isSecondVersion) return 'A second version of another file. Delete it once you have merged the two.';
  return namesakes.length > 1 ? `This name is in ${namesakes.slice(0, 3).map(describeFolder).join(', ')}` : null;
}

function PlaceDialog(props: { question: PlaceQuestion; onClose: (answers?: Answer[]) => void }): ReactElement {
  const { question, onClose } = props;
  const { files } = question;
  const [answers, setAnswers] = useState(() => files.map(({ folder }) => folder));
  const browse = async (title: string, from: Answer, isMeant: (index: number) => boolean): Promise<void> => {
    const chosen = await openDialog<Answer>((close) => (
      <FolderBrowser title={title} question={question} startAt={from ?? question.startAt} onClose={close} />
    ));
    if (chosen !== undefined) setAnswers(answers.map((answer, index) => (isMeant(index) ? chosen : answer)));
  };
  // A second version goes to the game only by a choice of its own.
  const wantedCount = files.filter(({ isSecondVersion }) => !isSecondVersion).length;
  const browseForAll = (): Promise<void> =>
    browse(`${wantedCount} files`, null, (index) => !files[index].isSecondVersion);
  const renderRow = (file: Homeless, at: number): ReactElement => {
    const answer = answers[at];
    const note = noteOn(file, answer);
    return (
      <View key={at} role="group" aria-label={file.label}>
        <Type kind="quote">{file.label === file.name ? file.name : `${file.label}, saved as ${file.name}`}</Type>
        {note && (
          <Type kind="tiny" tone="muted">
            {note}
          </Type>
        )}
        <ValueRow
          label="Goes to"
          value={answer === null ? 'nowhere' : describeFolder(answer)}
          onPress={() => browse(file.label, answer, (index) => index === at)}
        />
      </View>
    );
  };
  const actions = (
    <>
      <Button label="Cancel" onPress={() => onClose()} />
      <Button label="Continue" look="primary" onPress={() => onClose(answers)} />
    </>
  );
  return (
    <Dialog
      title={files.length === 1 ? 'Where does it go?' : `Where do ${files.length} files go?`}
      onDismiss={() => onClose()}
      actions={actions}
    >
      {wantedCount > 2 && <Button label={`One folder for ${wantedCount} files`} onPress={browseForAll} />}
      <Paged items={files} first={FIRST_ROWS} render={renderRow} />
    </Dialog>
  );
}

export const askPlaces: AskPlaces = (question) =>
  openDialog<Answer[]>((close) => <PlaceDialog question={question} onClose={close} />);
