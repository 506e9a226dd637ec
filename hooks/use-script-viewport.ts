import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { isSameSpan } from '@/lib/editing/change';
import type { Span } from '@/lib/text/edits';
import { cursorOf, type Editor } from '@/store/editor-store';

/** Runs of chunks round the screen. */
interface Bands {
  coloured: Span;
  drawn: Span;
}

export interface ScriptViewport {
  bands: Bands;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  cursorRef: RefObject<View | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onChunkHeight: (key: number, height: number) => void;
}

/** How far each band reaches past the screen, in screens. */
const REACH = { coloured: 0.5, drawn: 4 };
const FIRST_BANDS: Bands = { coloured: { start: 0, end: 2 }, drawn: { start: 0, end: 4 } };

/** Tracks which chunks are near the screen, and keeps the cursor in view. */
export function useScriptViewport(editor: Editor, lineHeight: number): ScriptViewport {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cursorRef = useRef<View>(null);
  const view = useRef({ top: 0, height: 0, heights: new Map<number, number>(), frame: 0 });
  const [bands, setBands] = useState(FIRST_BANDS);

  const findNear = useCallback(() => {
    const { top, height, heights } = view.current;
    const { chunks } = editor.state.document;
    const bandOf = (screens: number): Span => {
      const band = { start: 0, end: 0 };
      for (let chunkTop = 0; band.end < chunks.length && chunkTop <= top + height * (1 + screens); band.end++) {
        if (chunkTop <= top - height * screens) band.start = band.end;
        chunkTop += heights.get(chunks[band.end].key) ?? chunks[band.end].rows.length * lineHeight;
      }
      return band;
    };
    const [coloured, drawn] = [bandOf(REACH.coloured), bandOf(REACH.drawn)];
    setBands((was) => (isSameSpan(was.coloured, coloured) && isSameSpan(was.drawn, drawn) ? was : { coloured, drawn }));
  }, [editor, lineHeight]);

  const showCursor = useCallback(() => {
    if (!contentRef.current) return;
    cursorRef.current?.measureLayout(contentRef.current, (_left, rowTop, _width, rowHeight) => {
      const { document, reveal } = editor.state;
      const cursor = cursorOf(editor.state);
      const { top, height } = view.current;
      const { row, start } = document.placeAt(cursor);
      // Within a wrapped row, the cursor's line is estimated from its column.
      const y = rowTop + ((cursor - start) / Math.max(1, row.text.length)) * Math.max(0, rowHeight - lineHeight);
      const nearest = Math.min(Math.max(top, y + lineHeight * 2 - height), y - lineHeight / 2);
      const wanted = Math.max(0, reveal.centre && nearest !== top ? y - height / 3 : nearest);
      if (height > 0 && wanted !== top) scrollRef.current?.scrollTo({ y: wanted, animated: false });
    });
  }, [editor, lineHeight]);

  useEffect(() => {
    let frame = 0;
    const unsubscribe = editor.store.subscribe((state, previous) => {
      if (state.document.chunks.length !== previous.document.chunks.length) findNear();
      if (state.reveal === previous.reveal) return;
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(showCursor);
    });
    return () => {
      cancelAnimationFrame(frame);
      unsubscribe();
    };
  }, [editor, findNear, showCursor]);

  const onChunkHeight = useCallback(
    (key: number, height: number) => {
      // A screen that is covered by another reports no height.
      if (height === 0) return;
      view.current.heights.set(key, height);
      cancelAnimationFrame(view.current.frame);
      view.current.frame = requestAnimationFrame(findNear);
    },
    [findNear],
  );

  return {
    bands,
    scrollRef,
    contentRef,
    cursorRef,
    onChunkHeight,
    onScroll({ nativeEvent }) {
      view.current.top = nativeEvent.contentOffset.y;
      findNear();
    },
    onLayout({ nativeEvent: { layout } }) {
      const mayHideCursor = view.current.height === 0 || layout.height < view.current.height;
      if (layout.height > 0) view.current.height = layout.height;
      findNear();
      if (mayHideCursor && layout.height > 0) showCursor();
    },
  };
}
