import { editBetween } from '@/lib/text/edits';
import { caretAt, type Change } from './change';
import type { ScriptDocument } from './document';

/** The change to a text that was made elsewhere. A cursor in the midst of it keeps its line and column. */
export function followText(document: ScriptDocument<unknown>, text: string, cursor: number): Change {
  const edit = editBetween(document.text, text);
  if (cursor < edit.start) return { edit, selection: caretAt(cursor) };
  if (cursor >= edit.end) return { edit, selection: caretAt(cursor + text.length - document.text.length) };
  const { index, start } = document.placeAt(cursor);
  return { edit, selection: caretAt(document.apply(edit).offsetOf(index, cursor - start)) };
}
