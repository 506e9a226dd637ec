import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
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

interface Props {
  title: string;
  suggestions: readonly Suggestion[];
  onClose: () => void;
}

export function SuggestionSheet({ title, suggestions, onClose }: Props): ReactElement {
  const styles = useStyles();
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
      <Type kind="script" numberOfLines={1} style={layout.fill}>
        {label}
      </Type>
      <Type kind="tiny" tone="muted">
        {detail}
      </Type>
    </Tappable>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <BottomSheetFlatList data={suggestions} renderItem={renderItem} initialNumToRender={16} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  item: { ...layout.row, paddingHorizontal: space.medium, borderBottomWidth: measures.rule, borderColor: palette.rule },
}));
