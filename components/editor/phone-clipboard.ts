import { addClipboardListener, getStringAsync, setStringAsync } from 'expo-clipboard';
import { straighten } from '@/lib/editing/quotes';
import { sliceOf } from '@/lib/text/edits';
import type { EditorState } from '@/store/editor-state';
import type { Editor } from '@/store/editor-store';

/** Copy and Cut may end the selection before the clipboard tells of them. */
const REPORT_MS = 1000;

const hasRange = ({ selection }: EditorState): boolean => selection.end > selection.start;

async function replaceShownText({ document, selection }: EditorState): Promise<void> {
  const stored = sliceOf(document.text, selection);
  const shown = sliceOf(document.shown, document.toShownSpan(selection));
  // The system tells the writer when the clipboard is read, so it is left alone unless an indent was selected.
  if (stored === shown) return;
  // The input may still hold curly quotes.
  if (straighten(await getStringAsync()) === straighten(shown)) await setStringAsync(stored);
}

/**
 * A phone's Copy and Cut cannot be intercepted, and take indents as the input shows them. This gives the clipboard
 * the tabs afterwards. Gives the function that stops it.
 */
export function keepTabsInClipboard(editor: Editor): () => void {
  let ended: { state: EditorState; at: number } | undefined;
  const unsubscribe = editor.store.subscribe((state, previous) => {
    if (hasRange(previous) && !hasRange(state)) ended = { state: previous, at: Date.now() };
  });
  const listener = addClipboardListener(() => {
    const selected = !hasRange(editor.state) && ended && Date.now() - ended.at < REPORT_MS ? ended.state : editor.state;
    // If the clipboard refuses, it keeps what the system put there.
    replaceShownText(selected).catch(() => undefined);
  });
  return () => {
    unsubscribe();
    listener.remove();
  };
}
