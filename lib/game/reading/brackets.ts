import type { Pausing } from '@/lib/pausing';
import { isPauseBetween } from './stretches';

/*
 * Each pattern finds a language's next bracket, separator, string or comment. Closers are optional in them, so a
 * string or comment that never ends is still passed over in one go.
 */

export const GDSCRIPT_MARKS = /[()[\]{},]|#.*|"(?:[^"\\]+|\\[^])*"?|'(?:[^'\\]+|\\[^])*'?/g;

const CSHARP_TEXT = String.raw`\/\/.*|\/\*[^]*?(?:\*\/|$)|"""[^]*?(?:"""|$)|@\$?"(?:[^"]+|"")*"?|"(?:[^"\\\n]+|\\.)*"?|'(?:[^'\\\n]|\\.\w*)'`;
export const CSHARP_MARKS = new RegExp(String.raw`[()[\]{},;]|${CSHARP_TEXT}`, 'g');
export const CSHARP_HEAD_MARKS = new RegExp(String.raw`[([{};=]|#.*|${CSHARP_TEXT}`, 'g');
const CSHARP_BLOCK_MARKS = new RegExp(`[{}]|${CSHARP_TEXT}`, 'g');

/** The script's brackets do not pair, or it holds what is not code, so no reading of it can be trusted. */
export class Unreadable extends Error {}

export function nextMark(marks: RegExp, text: string, at: number): RegExpExecArray | null {
  marks.lastIndex = at;
  return marks.exec(text);
}

export const isComment = (mark: string): boolean => mark[0] === '#' || mark[0] === '/';

/** The items from `start` to the closing bracket or `;` of their own depth, less comments, and the position past it. */
export function* readList(marks: RegExp, text: string, start: number): Pausing<{ items: string[]; end: number }> {
  const items: string[] = [];
  let item = '';
  let from = start;
  let depth = 0;
  for (let at = start, mark; (mark = nextMark(marks, text, at));) {
    const found = mark[0];
    const end = marks.lastIndex;
    if (isPauseBetween(at, end)) yield;
    at = end;
    const isCloser = found === ')' || found === ']' || found === '}';
    if (found === '(' || found === '[' || found === '{') depth++;
    else if (isCloser && depth > 0) depth--;
    else if (isComment(found) || (depth === 0 && (isCloser || found === ',' || found === ';'))) {
      item += text.slice(from, mark.index);
      from = end;
      if (isComment(found)) continue;
      if (item.trim() !== '') items.push(item.trim());
      if (found !== ',') return { items, end };
      item = '';
    }
  }
  throw new Unreadable();
}

/** The position past the `}` that closes the C# block whose inside begins at `start`. */
export function* skipBlock(text: string, start: number): Pausing<number> {
  let depth = 1;
  for (let at = start, mark; (mark = nextMark(CSHARP_BLOCK_MARKS, text, at));) {
    const end = CSHARP_BLOCK_MARKS.lastIndex;
    if (isPauseBetween(at, end)) yield;
    at = end;
    if (mark[0] === '{') depth++;
    else if (mark[0] === '}' && --depth === 0) return end;
  }
  throw new Unreadable();
}
