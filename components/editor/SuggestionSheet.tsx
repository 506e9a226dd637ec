import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Swatch } from '@/components/ui/Swatch';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

/** A completion or a speaker. */
export interface Suggestion {
  label: string;
  detail?: string;
  colour?: string;
  insert: () => void;
}

export interface SuggestionList {
  title: string;
  /** A game has thousands of names, so they are looked up as the list is scrolled. */
  first: (count: number) => readonly Suggestion[];
}

const PAGE = 40;

export function SuggestionSheet({ title, first, onClose }: SuggestionList & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const [count, setCount] = useState(PAGE);
  const suggestions = useMemo(() => first(count), [first, count]);
  const renderItem = ({ item: { label, detail, colour, insert } }: { item: Suggestion }): ReactElement => (
    <Tappable
      label={label}
      accessibilityHint={detail}
      style={styles.item}
      onPress={() => {
        onClose();
        insert();
      }}
    >
      {colour && <Swatch colour={colour} isSmall />}
      <View style={styles.words}>
        <Type kind="script" style={styles.part}>
          {label}
        </Type>
        <Type kind="tiny" tone="muted" style={styles.part}>
          {detail}
        </Type>
      </View>
    </Tappable>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <BottomSheetFlatList
        data={suggestions}
        renderItem={renderItem}
        initialNumToRender={16}
        onEndReached={() => setCount(suggestions.length + PAGE)}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  item: { ...layout.row, paddingHorizontal: space.medium, borderBottomWidth: measures.rule, borderColor: palette.rule },
  words: {
    ...layout.fill,
    ...layout.row,
    flexWrap: 'wrap',
    rowGap: 0,
    justifyContent: 'space-between',
    paddingVertical: space.tight,
  },
  part: { maxWidth: '100%' },
}));
