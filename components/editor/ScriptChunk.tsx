import { memo, type ReactElement, type Ref } from 'react';
import { Text, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { showIndent, type Chunk } from '@/lib/editing/document';
import type { LintProblem } from '@/lib/lint';
import type { Span } from '@/lib/text/edits';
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
  return (
    <View onLayout={(event) => onHeight(chunk.key, event.nativeEvent.layout.height)}>
      {firstNumber === null ? (
        <Text textBreakStrategy="simple" style={[SCRIPT_TEXT, { marginLeft: layout.gutter, color: palette.text }]}>
          {showIndent(chunk.rows.map((row) => row.text || ' ').join('\n'), layout.tabWidth)}
        </Text>
      ) : (
        chunk.rows.map((row, index) => (
          <ScriptRow
            key={row.key}
            row={row}
            number={firstNumber + index}
            layout={layout}
            cursorRef={index === cursorRow ? cursorRef : null}
            found={index === cursorRow ? found : null}
          />
        ))
      )}
    </View>
  );
});
