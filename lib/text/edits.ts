import { sharedEnds } from './shared-ends';

/** A half-open range of UTF-16 offsets. */
export interface Span {
  start: number;
  end: number;
}

export interface TextEdit extends Span {
  text: string;
}

export const insertion = (at: number, text: string): TextEdit => ({ start: at, end: at, text });

export const replacement = ({ start, end }: Span, text: string): TextEdit => ({ start, end, text });

export const shiftedSpan = ({ start, end }: Span, by: number): Span => ({ start: start + by, end: end + by });

export const shifted = (edit: TextEdit, by: number): TextEdit => ({
  start: edit.start + by,
  end: edit.end + by,
  text: edit.text,
});

export const sliceOf = (text: string, span: Span): string => text.slice(span.start, span.end);

/** Applies edits that do not overlap, all measured against the same text. */
export function applyEdits(text: string, edits: readonly TextEdit[]): string {
  let result = '';
  let copied = 0;
  for (const edit of [...edits].sort((a, b) => a.start - b.start)) {
    result += text.slice(copied, edit.start) + edit.text;
    copied = edit.end;
  }
  return result + text.slice(copied);
}

/** The smallest single edit that turns `before` into `after`. */
export function editBetween(before: string, after: string): TextEdit {
  const { head, tail } = sharedEnds(before, after);
  return { start: head, end: before.length - tail, text: after.slice(head, after.length - tail) };
}
