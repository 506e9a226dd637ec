import { followLines } from '@/lib/problems/follow-lines';
import { editBetween } from '@/lib/text/edits';
import { caretAt, type Change } from './change';

/** A cursor whose line has changed moves with the nearest of this many lines above it. */
const LINES_ABOVE = 40;

function followLine(before: string, after: string, cursor: number): number {
  const upToCursor = before.slice(0, cursor).split('\n');
  const line = upToCursor.length - 1;
  const nearby = Array.from({ length: Math.min(line, LINES_ABOVE) + 1 }, (_, distance) => line - distance);
  const lines = after.split('\n');
  const moves = followLines(before.split('\n'), lines, nearby);
  const anchor = nearby.find((index) => moves.has(index));
  const target = Math.min(line + (anchor === undefined ? 0 : moves.get(anchor)! - anchor), lines.length - 1);
  const start = lines.slice(0, target).reduce((offset, text) => offset + text.length + 1, 0);
  // A column in a line that has changed could fall inside a character.
  return start + (anchor === line ? upToCursor[line].length : lines[target].length);
}

/** The change to a text that was made elsewhere. A cursor in the midst of it stays with its line. */
export function followText(before: string, after: string, cursor: number): Change {
  const edit = editBetween(before, after);
  if (cursor < edit.start) return { edit, selection: caretAt(cursor) };
  if (cursor >= edit.end) return { edit, selection: caretAt(cursor + after.length - before.length) };
  return { edit, selection: caretAt(followLine(before, after, cursor)) };
}

/** A cursor is stored apart from its text, so after a crash it may lie past the end, or between an emoji's halves. */
export const restoreCursor = (text: string, cursor: number): number =>
  Math.min(/[\udc00-\udfff]/.test(text.charAt(cursor)) ? cursor - 1 : cursor, text.length);
