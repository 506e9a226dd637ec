import { attempt } from '@/components/ui/toasts';
import { writeOver } from '@/lib/editing/change';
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
function shortcutFor(event: KeyboardEvent, editor: Editor): (() => void) | undefined {
  const key = event.key.toLowerCase();
  if (key === 'escape') return () => (event.target as HTMLElement).blur();
  if (key === 'tab')
    return () => editor.act((text, selection) => shiftLines(text, selection, event.shiftKey ? 'out' : 'in'));
  if (!(event.ctrlKey || event.metaKey) || (key !== 'z' && key !== 'y')) return undefined;
  return () => attempt(() => (key === 'z' && !event.shiftKey ? editor.undo() : editor.redo()));
}

/** Keeps a textarea and an editor in step. Gives the function that parts them. */
export function connectTextarea(area: HTMLTextAreaElement, editor: Editor): () => void {
  const listening = new AbortController();
  let activity: 'none' | 'typing' | 'placing' = 'none';
  let isBehind = false;
  let isComposing = false;

  function place(): void {
    const { document, selection, placement } = editor.state;
    isBehind = isComposing = false;
    activity = 'placing';
    if (placement.focus) area.focus({ preventScroll: true });
    if (area.value !== document.shown) patch(area, document.shown);
    const { start, end } = document.toShownSpan(selection);
    area.setSelectionRange(start, end);
    activity = 'none';
  }

  /** A write would cut a composition short. Should that go on, its next draft is taken as it stands. */
  function catchUp(): void {
    if (isBehind && !isComposing) place();
  }

  function endComposition(): void {
    isComposing = false;
    if (isBehind) placeAfterPaint();
  }

  /** As on a phone, a typed line break lands first. The rows show its indent at once, and the textarea a frame later. */
  function placeAfterPaint(): void {
    isBehind = true;
    requestAnimationFrame(() => setTimeout(catchUp));
  }

  function takeSelection(): void {
    if (activity === 'none' && !isBehind) editor.select(selectionOf(area));
  }

  function prepareForEdit(event: Event): void {
    catchUp();
    if (!(event as InputEvent).isComposing) takeSelection();
  }

  function onInput(event: Event): void {
    if (activity !== 'none') return;
    isBehind = false;
    isComposing = (event as InputEvent).isComposing;
    activity = 'typing';
    editor.type(area.value);
    activity = 'none';
  }

  function onKeyDown(event: KeyboardEvent): void {
    catchUp();
    const shortcut = event.isComposing ? undefined : shortcutFor(event, editor);
    if (!shortcut) return;
    event.preventDefault();
    takeSelection();
    shortcut();
  }

  function copyStoredText(event: ClipboardEvent): void {
    prepareForEdit(event);
    event.clipboardData?.setData('text/plain', sliceOf(editor.state.document.text, editor.state.selection));
    event.preventDefault();
  }

  function cutStoredText(event: ClipboardEvent): void {
    copyStoredText(event);
    editor.act((_, selection) => writeOver(selection, ''));
  }

  area.value = editor.state.document.shown;
  place();
  area.addEventListener('beforeinput', prepareForEdit, listening);
  area.addEventListener('blur', prepareForEdit, listening);
  area.addEventListener('compositionstart', catchUp, listening);
  area.addEventListener('compositionend', endComposition, listening);
  area.addEventListener('keyup', catchUp, listening);
  area.addEventListener('keydown', onKeyDown, listening);
  area.addEventListener('input', onInput, listening);
  area.addEventListener('copy', copyStoredText, listening);
  area.addEventListener('cut', cutStoredText, listening);
  area.addEventListener('scroll', () => area.scrollTo(0, 0), listening);
  document.addEventListener('selectionchange', () => document.activeElement === area && takeSelection(), listening);
  const unsubscribe = editor.store.subscribe((state, previous) => {
    if (state.placement !== previous.placement) (activity === 'typing' ? placeAfterPaint : place)();
  });
  return () => {
    listening.abort();
    unsubscribe();
  };
}
