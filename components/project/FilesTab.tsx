import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AllProblemsButton } from '@/components/problems/AllProblemsButton';
import { ProblemCounts } from '@/components/problems/ProblemCounts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { deleteAction, ListRow, type RowAction } from '@/components/ui/ListRow';
import { PlaceKeepingList } from '@/components/ui/PlaceKeepingList';
import { ActionBar, layout } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import { useFileCounts } from '@/hooks/use-file-counts';
import { useReveal } from '@/hooks/use-reveal';
import { fileNameOf, type FileSummary } from '@/lib/model/records';
import { describeCounts } from '@/lib/problems';
import { countOf } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { deleteFile, duplicateFile } from '@/store/file-actions';
import { useProject } from '@/store/project-store';
import { FileFilter, FolderHeading, NoMatch, useFileListing } from './file-list/parts';
import { FileForm } from './FileForm';
import { IMPORT_FAILED, importMoreFiles } from './import-flow';
import { useWhatBreaks } from './use-what-breaks';

interface RowProps {
  file: FileSummary;
  onDuplicated: (fileId: string) => void;
}

const FileRow = memo(function FileRow({ file, onDuplicated }: RowProps): ReactElement {
  const navigation = useNavigation();
  const counts = useFileCounts(file);
  const name = fileNameOf(file);
  const breakage = useWhatBreaks(file);
  const actions: RowAction[] = [
    { label: 'Rename', icon: 'edit', run: () => openDialog((close) => <FileForm file={file} onClose={close} />) },
    { label: 'Duplicate', icon: 'content-copy', run: () => duplicateFile(file).then(onDuplicated) },
    deleteAction(name, `Its text cannot be brought back. ${breakage}`.trim(), () => deleteFile(file.id)),
  ];
  return (
    <ListRow
      title={name}
      detail={countOf(file.lineCount, 'line')}
      status={counts ? describeCounts(counts) : 'checking'}
      leading={<Icon name="notes" />}
      trailing={counts && <ProblemCounts counts={counts} />}
      actions={actions}
      onPress={() => navigation.navigate('Editor', { fileId: file.id })}
    />
  );
});

export function FilesTab(): ReactElement {
  const navigation = useNavigation();
  const files = useProject((state) => state.files);
  const [rows, filter] = useFileListing(files);
  const [list, reveal] = useReveal(rows);
  // Drawn in one go with the rest of the screen, the first rows hold it for too long.
  const isListDue = useDeferredValue(true, false);
  const { setText } = filter;
  const showNew = useCallback(
    (fileId: string) => {
      setText('');
      reveal(fileId);
    },
    [setText, reveal],
  );
  const open = (fileId: string): void => {
    showNew(fileId);
    navigation.navigate('Editor', { fileId });
  };
  const create = (): void => void openDialog((close) => <FileForm onCreated={open} onClose={close} />);
  return (
    <View style={layout.fill}>
      {files.length > 0 && <AllProblemsButton />}
      {files.length === 0 ? (
        <EmptyState icon="notes" title="No files yet" advice="Start a new file, or import the ones from your game." />
      ) : (
        <View style={layout.fill}>
          <FileFilter {...filter} />
          {isListDue && (
            <PlaceKeepingList
              {...list}
              data={rows}
              renderItem={({ item }) =>
                item.file ? <FileRow file={item.file} onDuplicated={showNew} /> : <FolderHeading {...item} />
              }
              ListEmptyComponent={NoMatch}
              keyboardShouldPersistTaps="handled"
              onScrollBeginDrag={(event) => {
                Keyboard.dismiss();
                list.onScrollBeginDrag?.(event);
              }}
              initialNumToRender={12}
              windowSize={7}
              contentContainerStyle={layout.column}
            />
          )}
        </View>
      )}
      <ActionBar>
        <Button
          label="Import"
          icon="file-download"
          style={layout.grow}
          onPress={() => attempt(importMoreFiles, IMPORT_FAILED)}
        />
        <Button label="New file" icon="add" look="primary" style={layout.grow} onPress={create} />
      </ActionBar>
    </View>
  );
}
