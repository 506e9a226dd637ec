import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/fields';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { listByFolder, type ListingRow } from '@/lib/files/listing';
import type { FileSummary } from '@/lib/model/records';
import { countOf } from '@/lib/text/words';

/** No more than this fit on a phone's screen, where a filter would only take room. */
const SHORT_LIST = 8;

interface Filter {
  text: string;
  setText: (text: string) => void;
  total: number;
}

/** The rows to draw, and the props of their `FileFilter`. */
export function useFileListing(files: readonly FileSummary[]): [ListingRow<FileSummary>[], Filter] {
  const [text, setText] = useState('');
  const applied = useDeferredValue(text);
  return [useMemo(() => listByFolder(files, applied), [files, applied]), { text, setText, total: files.length }];
}

export function FileFilter({ text, setText, total }: Filter): ReactElement | null {
  const styles = useStyles();
  if (total <= SHORT_LIST && text === '') return null;
  return (
    <View style={styles.filter}>
      <Icon name="search" />
      <Input
        label="Filter files"
        placeholder={`Filter ${countOf(total, 'file')}`}
        returnKeyType="search"
        value={text}
        style={styles.input}
        onChangeText={setText}
      />
      {text !== '' && <IconButton label="Clear filter" icon="close" onPress={() => setText('')} />}
    </View>
  );
}

export function FolderHeading({ folder, count }: { folder: string; count: number }): ReactElement {
  return (
    <View style={useStyles().folder}>
      <Icon name="folder-open" tone="accent" isSmall />
      <Type kind="quote" tone="accent" role="heading" style={layout.fill}>
        {folder ? `${folder}/` : 'No folder'}
      </Type>
      <Type kind="tiny" tone="muted">
        {countOf(count, 'file')}
      </Type>
    </View>
  );
}

export const NoMatch = (): ReactElement => (
  <Type kind="quote" tone="muted" role="alert" style={layout.padded}>
    No file or folder matches. Change or clear the filter.
  </Type>
);

const useStyles = themedStyles((palette) => ({
  filter: {
    ...layout.column,
    ...layout.row,
    gap: space.tight,
    paddingLeft: space.medium,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  input: { ...layout.fill, borderWidth: 0 },
  folder: {
    ...layout.row,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    backgroundColor: palette.raised,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
}));
