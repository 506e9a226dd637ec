import type { AddonVersion } from '@/lib/script';
import { editBetween, type Span, type TextEdit } from '@/lib/text/edits';
import { lineAround, writeOver, type Change, type Selection } from './change';
import { INDENT_SPACE, type ScriptDocument } from './document';
import { pressEnter } from './enter';

/** A keyboard may commit a corrected word together with the line break. */
const ENTER = /^[^\s]{0,40}\n$/;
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
  const lineSoFar = document.text.slice(lineAround(document.text, start).start, start);
  const inserted = cleanInsertion(typed.text, document.tabWidth, /^\t*$/.test(lineSoFar));
  return ENTER.test(inserted)
    ? pressEnter(document.text, { start, end, text: inserted.slice(0, -1) }, version)
    : writeOver({ start, end }, inserted);
}
