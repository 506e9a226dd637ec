import { shiftLines } from '@/lib/editing/indent';
import { editBetween, sliceOf, type Span } from '@/lib/text/edits';
import type { Editor } from '@/store/editor-store';

/** Typing more than this is slower than replacing the value. */
const MAX_TYPED_LENGTH = 500;

const selectionOf = (area: HTMLTextAreaElement): Span => ({ start: area.selectionStart, end: area.selectionEnd });

/** Changes the value as typing would. Every other way makes the browser lay out all the lines again. */
function patch(area: HTMLTextAreaElement, shown: string): void {
  const { start, end, text } = editBetween(area.value, shown);
  if (document.activeElement === area && text.length + end - start <= MAX_TYPED_LENGTH) {
    area.setSelectionRange(start, end);
    document.execCommand(text === '' ? 'delete' : 'insertText', false, text);
  }
  // Typing cannot split an emoji or a joined letter, and the browser may refuse it.
  if (area.value !== shown) area.value = shown;
}

/** The browser's own undo history knows nothing of snippets and fixes. */
function handleShortcut(event: KeyboardEvent, editor: Editor): void {
  const key = event.key.toLowerCase();
  const isCommand = event.ctrlKey || event.metaKey;
  if (key === 'escape') return (event.target as HTMLElement).blur();
  if (key === 'tab') editor.act((text, selection) => shiftLines(text, selection, event.shiftKey ? 'out' : 'in'));
  else if (isCommand && key === 'z' && !event.shiftKey) editor.undo();
  else if (isCommand && (key === 'y' || key === 'z')) editor.redo();
  else return;
  event.preventDefault();
}

/** Keeps a textarea and an editor in step. Gives the function that parts them. */
export function connectTextarea(area: HTMLTextAreaElement, editor: Editor): () => void {
  const listening = new AbortController();
  let isPlacing = false;

  function place(): void {
    const { document, selection, placement } = editor.state;
    isPlacing = true;
    if (placement.focus) area.focus({ preventScroll: true });
    if (area.value !== document.shown) patch(area, document.shown);
    area.setSelectionRange(document.toShown(selection.start), document.toShown(selection.end));
    isPlacing = false;
  }

  const takeSelection = (): void => editor.select(selectionOf(area));

  function onKeyDown(event: KeyboardEvent): void {
    if (event.isComposing || (event.key.length === 1 && !event.ctrlKey && !event.metaKey)) return;
    takeSelection();
    handleShortcut(event, editor);
  }

  function copyStoredText(event: ClipboardEvent): void {
    takeSelection();
    event.clipboardData?.setData('text/plain', sliceOf(editor.state.document.text, editor.state.selection));
    event.preventDefault();
  }

  area.value = editor.state.document.shown;
  place();
  area.addEventListener('beforeinput', (event) => isPlacing || event.isComposing || takeSelection(), listening);
  area.addEventListener('input', () => isPlacing || editor.type(area.value), listening);
  area.addEventListener('keydown', onKeyDown, listening);
  area.addEventListener('copy', copyStoredText, listening);
  area.addEventListener('blur', takeSelection, listening);
  area.addEventListener('scroll', () => area.scrollTo(0, 0), listening);
  document.addEventListener('selectionchange', () => document.activeElement === area && takeSelection(), listening);
  const unsubscribe = editor.store.subscribe((state, previous) => state.placement !== previous.placement && place());
  return () => {
    listening.abort();
    unsubscribe();
  };
}
