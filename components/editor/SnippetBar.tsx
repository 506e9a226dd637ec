import { memo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures, space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { themedStyles } from '@/hooks/use-palette';
import { pressSnippet, SNIPPET_KEYS, type SnippetKey } from '@/lib/editing/snippets';
import type { Editor } from '@/store/editor-store';
import { BarKey, barKeyWidth } from './BarKey';

/** It ends every block, so it stays beside the pages. */
const PINNED: SnippetKey = '⇤';
const PAGED = SNIPPET_KEYS.filter((key) => key !== PINNED);
const HINTS: Partial<Record<SnippetKey, string>> = {
  '=>': 'Jump',
  '=><': 'Jump and return',
  '%': 'Random line',
  '{{ }}': 'Value',
  Tab: 'Indent',
  '⇤': 'Unindent',
};

function pagesFor(width: number, fontScale: number): SnippetKey[][] {
  const pages: SnippetKey[][] = [];
  let room = 0;
  for (const key of PAGED) {
    const keyWidth = barKeyWidth(key, fontScale);
    if (keyWidth > room) {
      pages.push([]);
      room = width;
    }
    pages[pages.length - 1].push(key);
    room -= keyWidth;
  }
  return pages;
}

export const SnippetBar = memo(function SnippetBar({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - insets.left - insets.right - measures.touch - 2 * space.hair;
  const pages = pagesFor(width, fontScale);
  const [page, setPage] = useState(0);
  const keyFor = (key: SnippetKey): ReactElement => (
    <BarKey
      key={key}
      label={key}
      repeats={key === 'Tab' || key === '⇤'}
      hint={HINTS[key]}
      style={key === PINNED ? styles.pinned : layout.grow}
      onPress={() => editor.act((...at) => pressSnippet(key, ...at))}
    />
  );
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
            {keys.map(keyFor)}
          </View>
        ))}
      </ScrollView>
      {keyFor(PINNED)}
      <View style={[styles.dots, { width }]}>
        {pages.length > 1 &&
          pages.map((keys, index) => <View key={keys[0]} style={[styles.dot, index === page && styles.currentDot]} />)}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', paddingHorizontal: space.hair, paddingBottom: space.tight },
  page: { flexDirection: 'row' },
  pinned: { width: measures.touch },
  dots: {
    position: 'absolute',
    bottom: measures.rule,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.tight,
    pointerEvents: 'none',
  },
  dot: { width: measures.dot, height: measures.dot, borderRadius: measures.dot, backgroundColor: palette.outline },
  currentDot: { backgroundColor: palette.accent },
}));
