import { followLines } from '@/lib/problems/follow-lines';

/** A cursor whose line has changed moves with the nearest of this many lines above it. */
const LINES_ABOVE = 40;

/** Where a cursor stands once another version has replaced its text. */
export function followCursor(before: string, after: string, cursor: number): number {
  if (cursor === 0) return 0;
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
