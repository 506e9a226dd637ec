import type { AddonVersion } from '@/lib/script';
import { editBetween, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';
import { isOnlyTabs, leadingTabs, lineAround, writeOver, type Change, type Selection } from './change';
import { stepOverCloser } from './closers';
import { INDENT_SPACE, type ScriptDocument } from './document';
import { pressEnter } from './enter';
import { straightenInCode } from './quotes';

/** A keyboard may commit a corrected word together with the line break. */
const ENTER = /^[^\s]{0,40}\n$/;
/** Or together with any other key. More than that was pasted. */
const ONE_KEY = /^[^\s]{1,40}$/;
const SHOWN_INDENT = new RegExp(`(^|\\n)(${INDENT_SPACE}+)`, 'g');

/** Typing "l" beside an "l" could have happened on either side of it, so the cursor's side is tried first. */
export function editAtCursor(before: string, after: string, cursor: Span): TextEdit {
  const least = editBetween(before, after);
  const growth = after.length - before.length;
  const isCaret = cursor.start === cursor.end;
  const ranges =
    isCaret && growth < 0
      ? [
          { start: cursor.start + growth, end: cursor.end },
          { start: cursor.start, end: cursor.end - growth },
        ]
      : [cursor];
  const fitting = ranges.find(
    ({ start, end }) =>
      start >= 0 &&
      start <= least.start &&
      end <= before.length &&
      end + growth >= start &&
      after.endsWith(before.slice(end)),
  );
  return fitting ? { ...fitting, text: after.slice(fitting.start, fitting.end + growth) } : least;
}

/** Text copied from the editor carries its indents as no-break spaces, which must not reach the file. */
function cleanInsertion(inserted: string, tabWidth: number, isInIndent: boolean): string {
  return inserted
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .replace(SHOWN_INDENT, (whole, lineBreak: string, spaces: string) => {
      const isTypedInSentence = lineBreak === '' && !isInIndent && spaces.length === 1;
      return isTypedInSentence ? whole : lineBreak + '\t'.repeat(Math.ceil(spaces.length / tabWidth));
    });
}

/** The lower line's tabs would land in the upper one's text, or be added to its tabs. */
function joinLines(text: string, edit: TextEdit, lineSoFar: string): Change | undefined {
  const lower = lineAround(text, edit.end);
  if (lower.start <= edit.start || edit.end === lower.end || edit.text.includes('\n')) return undefined;
  const indentEnd = lower.start + leadingTabs(sliceOf(text, lower));
  if (!isOnlyTabs(lineSoFar + edit.text))
    return writeOver({ start: edit.start, end: Math.max(edit.end, indentEnd) }, edit.text);
  return edit.end === lower.start ? writeOver({ start: edit.start - lineSoFar.length, end: edit.end }, '') : undefined;
}

/** A cue that is begun on an empty line goes to the margin. */
function startCue(text: string, edit: TextEdit, lineSoFar: string): Change | undefined {
  const isCue =
    edit.text !== '' && /^\t+~ $/.test(lineSoFar + edit.text) && edit.end === lineAround(text, edit.end).end;
  return isCue ? writeOver({ start: edit.start - lineSoFar.length, end: edit.end }, '~ ') : undefined;
}

/** What the writer did, given all that the input now holds. Only the edited range is mapped back to the text. */
export function readTyping(
  document: ScriptDocument<unknown>,
  shown: string,
  selection: Selection,
  version: AddonVersion,
): Change {
  const typed = editAtCursor(document.shown, shown, document.toShownSpan(selection));
  // Deleting any part of a tab deletes all of it.
  const start = document.fromShown(typed.start, Math.floor);
  const end = typed.end === typed.start ? start : document.fromShown(typed.end, Math.ceil);
  const { text } = document;
  const lineSoFar = text.slice(lineAround(text, start).start, start);
  const edit = { start, end, text: cleanInsertion(typed.text, document.tabWidth, isOnlyTabs(lineSoFar)) };
  if (ENTER.test(edit.text)) return pressEnter(text, { ...edit, text: edit.text.slice(0, -1) }, version);
  if (ONE_KEY.test(edit.text)) edit.text = straightenInCode(lineSoFar, edit.text, version);
  return (
    (start === end ? stepOverCloser(text, start, edit.text, version) : joinLines(text, edit, lineSoFar)) ??
    startCue(text, edit, lineSoFar) ??
    writeOver(edit, edit.text)
  );
}
