import { memo, useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { showIndent, type Chunk } from '@/lib/editing/document';
import type { LintProblem } from '@/lib/lint';
import type { Span } from '@/lib/text/edits';
import { CHUNK_STYLE } from './platform-layout';
import { SCRIPT_TEXT } from './script-text';
import { ScriptRow, type RowLayout } from './ScriptRow';

interface Props {
  chunk: Chunk<LintProblem>;
  layout: RowLayout;
  /** Null for a chunk far from the screen, which is drawn as plain text of the same height. */
  firstNumber: number | null;
  /** The cursor's row, or -1. */
  cursorRow: number;
  cursorRef: Ref<View>;
  found: Span | null;
  onHeight: (key: number, height: number) => void;
}

export const ScriptChunk = memo(function ScriptChunk({
  chunk,
  layout,
  firstNumber,
  cursorRow,
  cursorRef,
  found,
  onHeight,
}: Props): ReactElement {
  const palette = usePalette();
  // Colouring other chunks, and renumbering the rows below a new line, wait until the typed line is drawn.
  const unhurried = useDeferredValue(firstNumber);
  const settledRows = useDeferredValue(chunk.rows);
  const first = cursorRow < 0 ? unhurried : firstNumber;
  return (
    <View style={styles.chunk} onLayout={(event) => onHeight(chunk.key, event.nativeEvent.layout.height)}>
      {first === null ? (
        <Text textBreakStrategy="simple" style={[SCRIPT_TEXT, { marginLeft: layout.gutter, color: palette.text }]}>
          {showIndent(chunk.rows.map((row) => row.text || ' ').join('\n'), layout.tabWidth)}
        </Text>
      ) : (
        chunk.rows.map((row, index) => (
          <ScriptRow
            key={row.key}
            row={row}
            number={first + (settledRows.includes(row) ? settledRows.indexOf(row) : index)}
            layout={layout}
            cursorRef={index === cursorRow ? cursorRef : null}
            found={index === cursorRow ? found : null}
          />
        ))
      )}
    </View>
  );
});

const styles = StyleSheet.create({ chunk: CHUNK_STYLE });
