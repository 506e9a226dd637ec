import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { typeScale } from '@/design-tokens';
import type { Editor } from '@/store/editor-store';

interface ScriptViewport {
  /** The chunks that are on the screen or close to it. */
  near: { first: number; last: number };
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  cursorRef: RefObject<View | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onChunkHeight: (key: number, height: number) => void;
}

const { lineHeight } = typeScale.script;
/** How far past the screen rows are coloured, in screens. */
const LOOKAHEAD = 0.5;

/** Tracks which chunks are near the screen, and keeps the cursor in view. */
export function useScriptViewport(editor: Editor): ScriptViewport {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cursorRef = useRef<View>(null);
  const view = useRef({ top: 0, height: 0, heights: new Map<number, number>(), frame: 0 });
  const [near, setNear] = useState({ first: 0, last: 1 });

  const findNear = useCallback(() => {
    const { top, height, heights } = view.current;
    const { chunks } = editor.state.document;
    let first = 0;
    let last = 0;
    for (let index = 0, chunkTop = 0; index < chunks.length && chunkTop <= top + height * (1 + LOOKAHEAD); index++) {
      if (chunkTop <= top - height * LOOKAHEAD) first = index;
      last = index;
      chunkTop += heights.get(chunks[index].key) ?? chunks[index].rows.length * lineHeight;
    }
    setNear((was) => (was.first === first && was.last === last ? was : { first, last }));
  }, [editor]);

  const showCursor = useCallback(() => {
    if (!contentRef.current) return;
    cursorRef.current?.measureLayout(contentRef.current, (_left, rowTop, _width, rowHeight) => {
      const { document, selection, reveal } = editor.state;
      const { top, height } = view.current;
      const { row, start } = document.placeAt(selection.end);
      // Within a wrapped row, the cursor's line is estimated from its column.
      const y = rowTop + ((selection.end - start) / Math.max(1, row.text.length)) * Math.max(0, rowHeight - lineHeight);
      const nearest = Math.min(Math.max(top, y + lineHeight * 2 - height), y - lineHeight / 2);
      const wanted = Math.max(0, reveal.centre && nearest !== top ? y - height / 3 : nearest);
      if (height > 0 && wanted !== top) scrollRef.current?.scrollTo({ y: wanted, animated: false });
    });
  }, [editor]);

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
    near,
    scrollRef,
    contentRef,
    cursorRef,
    onChunkHeight,
    onScroll({ nativeEvent }) {
      view.current.top = nativeEvent.contentOffset.y;
      findNear();
    },
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < view.current.height;
      if (layout.height > 0) view.current.height = layout.height;
      findNear();
      if (hasShrunk && layout.height > 0) showCursor();
    },
  };
}
