import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { INVISIBLE_TEXT, space, typeScale } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import { shiftLines } from '@/lib/editing/indent';
import { editBetween, sliceOf } from '@/lib/text/edits';
import type { Editor } from '@/store/editor-store';
import type { ScriptInputProps } from './script-text';

export const PLAIN_INPUT_SETS_HEIGHT: boolean = false;

/** Patches only what differs, since setting the whole value makes the browser lay out every line again. */
function place(area: HTMLTextAreaElement, editor: Editor): void {
  const { document, selection, placement } = editor.state;
  if (area.value !== document.shown) {
    const { start, end, text } = editBetween(area.value, document.shown);
    area.setRangeText(text, start, end);
  }
  area.setSelectionRange(document.toShown(selection.start), document.toShown(selection.end));
  if (placement.focus) area.focus({ preventScroll: true });
}

/** The browser's own undo history knows nothing of snippets and fixes. */
function handleShortcut(event: KeyboardEvent, editor: Editor): void {
  const key = event.key.toLowerCase();
  const isCommand = event.ctrlKey || event.metaKey;
  if (key === 'escape' && !event.isComposing) return (event.target as HTMLElement).blur();
  if (key === 'tab') editor.act((text, selection) => shiftLines(text, selection, event.shiftKey ? 'out' : 'in'));
  else if (isCommand && key === 'z' && !event.shiftKey) editor.undo();
  else if (isCommand && (key === 'y' || key === 'z')) editor.redo();
  else return;
  event.preventDefault();
}

function connect(area: HTMLTextAreaElement, editor: Editor): () => void {
  const listening = new AbortController();
  const takeSelection = (): void => editor.select({ start: area.selectionStart, end: area.selectionEnd });
  const onKey = (event: KeyboardEvent): void => {
    takeSelection();
    handleShortcut(event, editor);
  };
  const copyStoredText = (event: ClipboardEvent): void => {
    takeSelection();
    const { document, selection } = editor.state;
    event.clipboardData?.setData('text/plain', sliceOf(document.text, selection));
    event.preventDefault();
  };
  area.value = editor.state.document.shown;
  place(area, editor);
  area.addEventListener('beforeinput', (event) => event.isComposing || takeSelection(), listening);
  area.addEventListener('input', () => editor.type(area.value), listening);
  area.addEventListener('keydown', onKey, listening);
  area.addEventListener('copy', copyStoredText, listening);
  area.addEventListener('blur', takeSelection, listening);
  area.addEventListener('scroll', () => area.scrollTo(0, 0), listening);
  document.addEventListener('selectionchange', () => document.activeElement === area && takeSelection(), listening);
  const unsubscribe = editor.store.subscribe(
    (state, previous) => state.placement !== previous.placement && place(area, editor),
  );
  return () => {
    listening.abort();
    unsubscribe();
  };
}

/** A bare textarea: React would write the whole text back into a controlled one at every key. */
export function ScriptInput({ editor, inset, isPlain }: ScriptInputProps): ReactElement {
  const palette = usePalette();
  const area = useRef<HTMLTextAreaElement>(null);
  useLayoutEffect(() => connect(area.current!, editor), [editor]);
  const { fontFamily, fontSize, lineHeight } = typeScale.script;
  return (
    <textarea
      ref={area}
      aria-label="Script"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      style={{
        position: 'absolute',
        top: 0,
        left: inset,
        width: `calc(100% - ${inset + space.small}px)`,
        height: '100%',
        margin: 0,
        padding: 0,
        border: 'none',
        outline: 'none',
        resize: 'none',
        overflow: 'hidden',
        background: 'none',
        fontFamily,
        fontSize,
        lineHeight: `${lineHeight}px`,
        color: isPlain ? palette.text : INVISIBLE_TEXT,
        caretColor: palette.accent,
      }}
    />
  );
}
