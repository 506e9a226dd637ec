import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/design-tokens';
import { useScriptLayout, type ScriptLayout } from '@/hooks/use-script-layout';
import { useScriptViewport, type ScriptViewport } from '@/hooks/use-script-viewport';
import { cursorOf, type Editor } from '@/store/editor-store';
import { useSettings } from '@/store/settings-store';
import { DRAWS_FAR_TEXT, PAGE_STYLE, PLAIN_INPUT_SETS_HEIGHT, ROWS_STYLE } from './platform-layout';
import { ScriptChunk } from './ScriptChunk';
import { ScriptInput } from './ScriptInput';

/** Keeps the input from scrolling itself before a new row is drawn. */
const SPARE_ROWS = 4;

function Rows({
  editor,
  layout,
  viewport,
  isFinding,
}: {
  editor: Editor;
  layout: ScriptLayout;
  viewport: ScriptViewport;
  isFinding: boolean;
}): ReactElement {
  const document = useStore(editor.store, (state) => state.document);
  const selection = useStore(editor.store, (state) => state.selection);
  const cursor = document.placeAt(useStore(editor.store, cursorOf));
  const found = isFinding ? { start: selection.start - cursor.start, end: selection.end - cursor.start } : null;
  const { coloured, drawn } = viewport.bands;
  const chunks: ReactElement[] = [];
  for (
    let index = 0, firstNumber = 1;
    index < document.chunks.length;
    firstNumber += document.chunks[index++].rows.length
  ) {
    const hasCursor = index === cursor.chunkIndex;
    const isNear = hasCursor || (index >= coloured.start && index < coloured.end);
    chunks.push(
      <ScriptChunk
        key={document.chunks[index].key}
        chunk={document.chunks[index]}
        layout={layout}
        firstNumber={isNear ? firstNumber : null}
        isFar={!DRAWS_FAR_TEXT && (index < drawn.start || index >= drawn.end)}
        cursorRow={hasCursor ? cursor.rowIndex : -1}
        cursorRef={viewport.cursorRef}
        found={hasCursor ? found : null}
        onHeight={viewport.onChunkHeight}
      />,
    );
  }
  return <>{chunks}</>;
}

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
          style={[
            styles.rows,
            { paddingBottom: layout.lineHeight * SPARE_ROWS },
            isPlain && styles.hidden,
            isPlain && PLAIN_INPUT_SETS_HEIGHT && styles.behind,
          ]}
        >
          <Rows editor={editor} layout={layout} viewport={viewport} isFinding={isFinding} />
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
  behind: { position: 'absolute', left: 0, right: 0 },
});
