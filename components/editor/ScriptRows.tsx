import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import type { ScriptViewport } from '@/hooks/use-script-viewport';
import { EMPTY_OUTLINE } from '@/lib/editing/outline';
import { cursorOf, type Editor } from '@/store/editor-store';
import { DRAWS_FAR_TEXT } from './platform-layout';
import { ScriptChunk, type ChunkProps } from './ScriptChunk';

interface Props {
  editor: Editor;
  layout: ScriptLayout;
  viewport: ScriptViewport;
  isFinding: boolean;
}

/** A group starts at about one chunk in this many. It goes by key, so a new chunk moves no other. */
const GROUP_SIZE = 16;

function isSameChunk(a: ChunkProps, b: ChunkProps): boolean {
  for (const name in a) if (a[name as keyof ChunkProps] !== b[name as keyof ChunkProps]) return false;
  return true;
}

/** React walks up to the root for each sibling that it skips, so a key must not have hundreds to skip. */
const ChunkGroup = memo(
  function ChunkGroup({ chunks }: { chunks: readonly ChunkProps[] }): ReactElement[] {
    return chunks.map((props) => <ScriptChunk key={props.chunk.key} {...props} />);
  },
  ({ chunks: a }, { chunks: b }) => a.length === b.length && a.every((props, at) => isSameChunk(props, b[at])),
);

export function ScriptRows({ editor, layout, viewport, isFinding }: Props): ReactElement[] {
  const document = useStore(editor.store, (state) => state.document);
  const selection = useStore(editor.store, (state) => state.selection);
  const started = useStore(
    editor.store,
    useShallow((state) => state.outline.started),
  );
  const cursor = document.placeAt(useStore(editor.store, cursorOf));
  const found = isFinding ? { start: selection.start - cursor.start, end: selection.end - cursor.start } : null;
  const { coloured, drawn } = viewport.bands;
  const groups: ChunkProps[][] = [];
  for (let index = 0, firstNumber = 1; index < document.chunks.length; index++) {
    const chunk = document.chunks[index];
    const hasCursor = index === cursor.chunkIndex;
    const isNear = hasCursor || (index >= coloured.start && index < coloured.end);
    if (index === 0 || chunk.key % GROUP_SIZE === 0) groups.push([]);
    groups[groups.length - 1].push({
      chunk,
      layout,
      firstNumber: isNear ? firstNumber : null,
      isFar: !DRAWS_FAR_TEXT && (index < drawn.start || index >= drawn.end),
      cursorRow: hasCursor ? cursor.rowIndex : -1,
      cursorRef: viewport.cursorRef,
      found: hasCursor ? found : null,
      started: isNear ? started : EMPTY_OUTLINE.started,
      onHeight: viewport.onChunkHeight,
    });
    firstNumber += chunk.rows.length;
  }
  return groups.map((chunks) => <ChunkGroup key={chunks[0].chunk.key} chunks={chunks} />);
}
