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

/** The largest length up to `limit` that `agrees`, found by halving so that the engine compares the characters. */
function longestAgreement(limit: number, agrees: (from: number, to: number) => boolean): number {
  let low = 0;
  let high = limit;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (agrees(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The smallest single edit that turns `before` into `after`. */
export function editBetween(before: string, after: string): TextEdit {
  const shorter = Math.min(before.length, after.length);
  const start = longestAgreement(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  const tail = (text: string, from: number, to: number): string => text.slice(text.length - to, text.length - from);
  const kept = longestAgreement(shorter - start, (from, to) => tail(before, from, to) === tail(after, from, to));
  return { start, end: before.length - kept, text: after.slice(start, after.length - kept) };
}
