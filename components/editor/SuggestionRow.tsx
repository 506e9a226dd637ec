import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Swatch } from '@/components/ui/Swatch';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { BarKey } from './BarKey';
import type { Suggestion } from './SuggestionSheet';

interface Props {
  title: string;
  suggestions: readonly Suggestion[];
  onShowAll: () => void;
}

/** More than this may not fit, and can be opened in a sheet. */
const FEW = 3;

export function SuggestionRow({ title, suggestions, onShowAll }: Props): ReactElement {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  const best = suggestions[0]?.label;
  useEffect(() => void row.current?.scrollTo({ x: 0, animated: false }), [best]);
  return (
    <View role="toolbar" aria-label={title} style={styles.bar}>
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {suggestions.length === 0 && (
          <Type kind="tiny" tone="muted" maxFontSizeMultiplier={measures.barTextScale} style={styles.hint}>
            Speakers and the Cast show here.
          </Type>
        )}
        {suggestions.map(({ label, detail, colour, insert }) => (
          <BarKey
            key={`${label} ${detail}`}
            label={label}
            hint={detail}
            tone="text"
            leading={colour && <Swatch colour={colour} isSmall />}
            detail={detail}
            onPress={insert}
          />
        ))}
      </ScrollView>
      {suggestions.length > FEW && (
        <IconButton label={`All ${title.toLowerCase()}`} icon="expand-less" onPress={onShowAll} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: measures.touch + measures.rule,
    borderTopWidth: measures.rule,
    borderColor: palette.rule,
  },
  keys: { paddingHorizontal: space.hair },
  hint: { alignSelf: 'center', paddingHorizontal: space.tight },
}));
