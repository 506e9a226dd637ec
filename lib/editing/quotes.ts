import { readLine, type AddonVersion } from '@/lib/script';
import { PROBE, readHalfTyped } from './code-site';

const CURLY = { '"': '“”„', "'": '‘’‚' };
const ANY_CURLY = new RegExp(`[${Object.values(CURLY).join('')}]`, 'g');

const straightOf = (quote: string): string => (CURLY['"'].includes(quote) ? '"' : "'");

/** The same length as before. */
export const straighten = (text: string): string => text.replace(ANY_CURLY, straightOf);

/** A pattern for a quote in any of its shapes. */
export const anyShapeOf = (quote: string): string => `[${quote}${CURLY[quote as keyof typeof CURLY]}]`;

/** Whether a straight quote here would open or close a string. In another kind of string, or a comment, it is text. */
function delimitsString(lineSoFar: string, quote: string, version: AddonVersion): boolean {
  const tokens = readHalfTyped(lineSoFar, version)?.code.expression.tokens;
  if (!tokens) return readLine(lineSoFar + PROBE, version).kind === 'import' && quote === '"';
  const open = tokens.find(({ type, text }) => type === 'comment' || (type === 'unknown' && /["']/.test(text)));
  return !open || (open.type === 'unknown' && open.text.endsWith(quote));
}

/** iOS curls every quote that is typed, and the game reads only straight ones in code. */
export const straightenInCode = (lineSoFar: string, typed: string, version: AddonVersion): string =>
  typed.replace(ANY_CURLY, (quote, at: number) =>
    delimitsString(lineSoFar + straighten(typed.slice(0, at)), straightOf(quote), version) ? straightOf(quote) : quote,
  );
