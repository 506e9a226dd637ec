import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/design-tokens';
import { useScriptLayout } from '@/hooks/use-script-layout';
import { useScriptViewport } from '@/hooks/use-script-viewport';
import type { Editor } from '@/store/editor-store';
import { useSettings } from '@/store/settings-store';
import { PAGE_STYLE, ROWS_STYLE } from './platform-layout';
import { ScriptInput } from './ScriptInput';
import { ScriptRows } from './ScriptRows';

/** Keeps the input from scrolling itself before a new row is drawn. */
const SPARE_ROWS = 4;

/** One input with invisible text, lying over coloured rows, both inside one scroll view. */
export function ScriptView({ editor, isFinding }: { editor: Editor; isFinding: boolean }): ReactElement {
  const isPlain = useSettings((settings) => !settings.colouringOn);
  const layout = useScriptLayout(editor);
  const viewport = useScriptViewport(editor, layout.lineHeight);
  const { scrollRef, contentRef, onScroll, onLayout } = viewport;
  return (
    <ScrollView
      ref={scrollRef}
      testID="script-view"
      keyboardShouldPersistTaps="always"
      scrollsChildToFocus={false}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
      onLayout={onLayout}
    >
      <View ref={contentRef} collapsable={false} style={styles.page}>
        <View
          aria-hidden
          testID="script-rows"
          style={[styles.rows, { paddingBottom: layout.lineHeight * SPARE_ROWS }, isPlain && styles.hidden]}
        >
          <ScriptRows editor={editor} layout={layout} viewport={viewport} isFinding={isFinding} />
        </View>
        <ScriptInput editor={editor} layout={layout} isPlain={isPlain} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.tight },
  page: { ...PAGE_STYLE, flexGrow: 1 },
  rows: { ...ROWS_STYLE, paddingRight: space.small, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
