import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { measures, SCRIPT_ADVANCE, space, typeScale } from '@/design-tokens';
import { useScriptViewport } from '@/hooks/use-script-viewport';
import type { Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';
import { useSettings } from '@/store/settings-store';
import { PLAIN_INPUT_SETS_HEIGHT, ROWS_STYLE } from './platform-layout';
import { ScriptChunk } from './ScriptChunk';
import { ScriptInput } from './ScriptInput';
import type { RowLayout } from './ScriptRow';

const MIN_DIGITS = 2;

function useRowLayout(editor: Editor): RowLayout {
  const digits = useStore(editor.store, ({ document }) => Math.max(MIN_DIGITS, String(document.lineCount).length));
  const version = useProject(({ project }) => project?.addonVersion ?? 4);
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const { tabWidth } = editor.state.document;
    const numbers = Math.ceil(digits * typeScale.tiny.fontSize * SCRIPT_ADVANCE * fontScale);
    const level = tabWidth * typeScale.script.fontSize * SCRIPT_ADVANCE * fontScale;
    return { gutter: space.tight + measures.smallIcon + numbers + space.small, level, tabWidth, version };
  }, [editor, digits, version, fontScale]);
}

type Viewport = ReturnType<typeof useScriptViewport>;

function Rows({
  editor,
  layout,
  viewport,
  isFinding,
}: {
  editor: Editor;
  layout: RowLayout;
  viewport: Viewport;
  isFinding: boolean;
}): ReactElement {
  const document = useStore(editor.store, (state) => state.document);
  const selection = useStore(editor.store, (state) => state.selection);
  const cursor = document.placeAt(selection.end);
  const found = isFinding ? { start: selection.start - cursor.start, end: selection.end - cursor.start } : null;
  const chunks: ReactElement[] = [];
  for (
    let index = 0, firstNumber = 1;
    index < document.chunks.length;
    firstNumber += document.chunks[index++].rows.length
  ) {
    const hasCursor = index === cursor.chunkIndex;
    const isNear = hasCursor || (index >= viewport.near.first && index <= viewport.near.last);
    chunks.push(
      <ScriptChunk
        key={document.chunks[index].key}
        chunk={document.chunks[index]}
        layout={layout}
        firstNumber={isNear ? firstNumber : null}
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
  const layout = useRowLayout(editor);
  const viewport = useScriptViewport(editor);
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
          style={[styles.rows, isPlain && styles.hidden, isPlain && PLAIN_INPUT_SETS_HEIGHT && styles.behind]}
        >
          <Rows editor={editor} layout={layout} viewport={viewport} isFinding={isFinding} />
        </View>
        <ScriptInput editor={editor} inset={layout.gutter} isPlain={isPlain} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.tight },
  page: { flexGrow: 1 },
  // The spare room keeps the input from scrolling itself before a new row is drawn.
  rows: {
    ...ROWS_STYLE,
    paddingRight: space.small,
    paddingBottom: typeScale.script.lineHeight * 4,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  behind: { position: 'absolute', left: 0, right: 0 },
});
