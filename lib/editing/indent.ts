import { opensBlock, readLine, type AddonVersion } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { caretAt, leadingTabs, lineAround, type Change, type Selection } from './change';

/**
 * The indent for the line that follows `lineText`. The addon refuses a line that is indented under a cue, and never
 * plays one under a response that jumps.
 */
export function indentAfter(lineText: string, version: AddonVersion): string {
  const line = readLine(lineText, version);
  return '\t'.repeat(leadingTabs(lineText) + Number(opensBlock(line) && !line.jump));
}

/** Moves every selected line one level in or out. */
export function shiftLines(text: string, selection: Selection, direction: 'in' | 'out'): Change {
  const isCaret = selection.start === selection.end;
  // A selection that ends at the start of a line does not take that line with it.
  const last = !isCaret && text[selection.end - 1] === '\n' ? selection.end - 1 : selection.end;
  const range = { start: lineAround(text, selection.start).start, end: lineAround(text, last).end };
  const before = sliceOf(text, range).split('\n');
  const after = before.map((line) => {
    if (direction === 'out') return line.replace(/^(?:\t| {1,4})/, '');
    return line === '' && !isCaret ? line : `\t${line}`;
  });
  const shifted = after.join('\n');
  const start = Math.max(range.start, selection.start + after[0].length - before[0].length);
  const end = Math.max(start, selection.end + shifted.length - (range.end - range.start));
  return { edit: { ...range, text: shifted }, selection: isCaret ? caretAt(start) : { start, end } };
}
