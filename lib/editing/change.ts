import type { Span, TextEdit } from '@/lib/text/edits';

export type Selection = Span;

/** What an editing action does: one edit, and where the cursor goes afterwards. */
export interface Change {
  edit: TextEdit;
  selection: Selection;
}

export const caretAt = (offset: number): Selection => ({ start: offset, end: offset });

export const isSameSpan = (a: Span, b: Span): boolean => a.start === b.start && a.end === b.end;

/** Replaces a range with `before` and `after`, leaving the cursor between them. */
export const writeOver = ({ start, end }: Span, before: string, after = ''): Change => ({
  edit: { start, end, text: before + after },
  selection: caretAt(start + before.length),
});

export function lineAround(text: string, offset: number): Span {
  const end = text.indexOf('\n', offset);
  return { start: offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1, end: end < 0 ? text.length : end };
}

export const isOnlyTabs = (text: string): boolean => leadingTabs(text) === text.length;

export function leadingTabs(text: string): number {
  let count = 0;
  while (text[count] === '\t') count++;
  return count;
}
