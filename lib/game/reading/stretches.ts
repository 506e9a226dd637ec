import type { Pausing } from '@/lib/pausing';

/** Characters between two pauses. Most files are shorter, and never pause. */
const STRIDE = 2 ** 15;
/** Longer than any match that runs over several lines. */
const OVERLAP = 500;

export const isPauseBetween = (from: number, to: number): boolean => (from ^ to) >= STRIDE;

/** Where a stretch may end: after a line, or failing that after an item of one very long line. */
function endFrom(text: string, at: number): number {
  const line = text.indexOf('\n', at) + 1 || text.length;
  return line - at < STRIDE ? line : Math.min(line, text.indexOf(',', at) + 1 || line);
}

/** A text in parts that take a few milliseconds each. They overlap, so what is found in them may come twice. */
export function* stretchesOf(text: string): Generator<string> {
  for (let from = 0, to; from < text.length; from = to) {
    to = endFrom(text, from + STRIDE);
    const line = from === 0 ? 0 : text.lastIndexOf('\n', from - OVERLAP) + 1;
    yield text.slice(from - line < STRIDE ? line : from - 1, to);
  }
}

export function* forEachMatch(text: string, pattern: RegExp, take: (match: RegExpExecArray) => unknown): Pausing {
  for (const stretch of stretchesOf(text)) {
    for (const match of stretch.matchAll(pattern)) take(match);
    if (stretch.length < text.length) yield;
  }
}
