import { memo, useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import type { Chunk } from '@/lib/editing/document';
import type { LintProblem } from '@/lib/lint';
import type { Span } from '@/lib/text/edits';
import { ChunkSpace, PlainChunk } from './PlainChunk';
import { CHUNK_STYLE } from './platform-layout';
import { ScriptRow } from './ScriptRow';

export interface ChunkProps {
  chunk: Chunk<LintProblem>;
  layout: ScriptLayout;
  /** Null for a chunk that is not near enough to the screen to be coloured. */
  firstNumber: number | null;
  /** Too far from the screen to be drawn at all. */
  isFar: boolean;
  /** The cursor's row, or -1. */
  cursorRow: number;
  cursorRef: Ref<View>;
  found: Span | null;
  started: ReadonlySet<string>;
  onHeight: (key: number, height: number) => void;
}

export const ScriptChunk = memo(function ScriptChunk({
  chunk,
  layout,
  firstNumber,
  isFar,
  cursorRow,
  cursorRef,
  found,
  started,
  onHeight,
}: ChunkProps): ReactElement {
  // Colouring other chunks, and renumbering the rows below a new line, wait until the typed line is drawn.
  const unhurried = useDeferredValue(firstNumber);
  const settledRows = useDeferredValue(chunk.rows);
  const first = cursorRow < 0 ? unhurried : firstNumber;
  const Uncoloured = isFar ? ChunkSpace : PlainChunk;
  return (
    <View style={styles.chunk} onLayout={(event) => onHeight(chunk.key, event.nativeEvent.layout.height)}>
      {first === null ? (
        <Uncoloured chunk={chunk} layout={layout} />
      ) : (
        chunk.rows.map((row, index) => (
          <ScriptRow
            key={row.key}
            row={row}
            number={first + (settledRows.includes(row) ? settledRows.indexOf(row) : index)}
            layout={layout}
            cursorRef={index === cursorRow ? cursorRef : null}
            found={index === cursorRow ? found : null}
            started={started}
          />
        ))
      )}
    </View>
  );
});

const styles = StyleSheet.create({ chunk: CHUNK_STYLE });
