import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Paged } from '@/components/ui/Paged';
import { fileNameOf, type FileSummary } from '@/lib/model/records';
import { openDialog } from '@/store/dialog-store';
import { FileFilter, FolderHeading, NoMatch, useFileListing } from './parts';

const FIRST_ROWS = 40;

interface Props {
  title: string;
  files: readonly FileSummary[];
  onClose: (fileId?: string) => void;
}

function FileChooser({ title, files, onClose }: Props): ReactElement {
  const [rows, filter] = useFileListing(files);
  return (
    <Dialog title={title} onDismiss={() => onClose()} actions={<Button label="Cancel" onPress={() => onClose()} />}>
      <View style={{ gap: space.small }}>
        <FileFilter {...filter} />
        {rows.length === 0 && <NoMatch />}
        <Paged
          items={rows}
          first={FIRST_ROWS}
          render={(row) =>
            row.file ? (
              <Button key={row.id} label={fileNameOf(row.file)} isScript onPress={() => onClose(row.id)} />
            ) : (
              <FolderHeading key={row.id} {...row} />
            )
          }
        />
      </View>
    </Dialog>
  );
}

/** Gives the id of the file picked. */
export const chooseFile = (title: string, files: readonly FileSummary[]): Promise<string | undefined> =>
  openDialog<string>((close) => <FileChooser title={title} files={files} onClose={close} />);
