import { memo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures, space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { themedStyles } from '@/hooks/use-palette';
import { pressSnippet, SNIPPET_KEYS, type SnippetKey } from '@/lib/editing/snippets';
import type { Editor } from '@/store/editor-store';
import { BarKey } from './BarKey';

const DOTS_WIDTH = measures.dot + space.small;
/** From this width on, all the keys fit on one page. */
const WIDE = 860;
const PAGES = [SNIPPET_KEYS.slice(0, 5), SNIPPET_KEYS.slice(5, 11), SNIPPET_KEYS.slice(11)];
const HINTS: Partial<Record<SnippetKey, string>> = {
  '=>': 'Jump',
  '=><': 'Jump and return',
  '%': 'Random line',
  '{{ }}': 'Value',
  Tab: 'Indent',
  '⇤': 'Unindent',
};

export const SnippetBar = memo(function SnippetBar({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - DOTS_WIDTH;
  const pages = width >= WIDE ? [SNIPPET_KEYS] : PAGES;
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
          <View key={keys[0]} style={[styles.page, { width }]}>
            {keys.map((key) => (
              <BarKey
                key={key}
                label={key}
                repeats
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
