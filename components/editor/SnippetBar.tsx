import { memo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures, space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { themedStyles } from '@/hooks/use-palette';
import { pressSnippet, SNIPPET_KEYS, type SnippetKey } from '@/lib/editing/snippets';
import type { Editor } from '@/store/editor-store';
import { BarKey, barKeyWidth } from './BarKey';

const DOTS_WIDTH = measures.dot + space.small;
/** Where each page starts, with the fewest pages first. */
const PAGINGS = [[0], [0, 5, 11], [0, 4, 8, 12]].map((starts) =>
  starts.map((start, index) => SNIPPET_KEYS.slice(start, starts[index + 1])),
);
const HINTS: Partial<Record<SnippetKey, string>> = {
  '=>': 'Jump',
  '=><': 'Jump and return',
  '%': 'Random line',
  '{{ }}': 'Value',
  Tab: 'Indent',
  '⇤': 'Unindent',
};

function pagesFor(width: number, fontScale: number): SnippetKey[][] {
  const fits = (keys: SnippetKey[]): boolean =>
    keys.reduce((sum, key) => sum + barKeyWidth(key, fontScale), space.hair) <= width;
  return PAGINGS.find((pages) => pages.every(fits)) ?? PAGINGS[PAGINGS.length - 1];
}

export const SnippetBar = memo(function SnippetBar({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - insets.left - insets.right - DOTS_WIDTH;
  const pages = pagesFor(width, fontScale);
  const [page, setPage] = useState(0);
  return (
    <View role="toolbar" aria-label="Snippets" style={styles.bar}>
      <ScrollView
        horizontal
        pagingEnabled
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages.map((keys) => (
          <View key={keys[0]} testID="snippet-page" style={[styles.page, { width }]}>
            {keys.map((key) => (
              <BarKey
                key={key}
                label={key}
                repeats={key === 'Tab' || key === '⇤'}
                hint={HINTS[key]}
                style={layout.grow}
                onPress={() => editor.act((...at) => pressSnippet(key, ...at))}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        {pages.length > 1 &&
          pages.map((keys, index) => <View key={keys[0]} style={[styles.dot, index === page && styles.currentDot]} />)}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row' },
  page: { flexDirection: 'row', paddingLeft: space.hair },
  dots: { width: DOTS_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.tight },
  dot: { width: measures.dot, height: measures.dot, borderRadius: measures.dot, backgroundColor: palette.outline },
  currentDot: { backgroundColor: palette.accent },
}));
