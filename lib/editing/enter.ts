import { CLOSER_OF, isCloser, readLine, type AddonVersion, type Code, type Line } from '@/lib/script';
import type { Span, TextEdit } from '@/lib/text/edits';
import { isOnlyTabs, lineAround, writeOver, type Change } from './change';
import { indentAfter } from './indent';

/** What a key or a completion leaves after the cursor. */
const ONLY_CLOSERS = /^(?: *(?:["')\]}]|\[\/\w*\]))+ *$/;

function hasOpenBracket({ start, expression }: Code, column: number): boolean {
  const after = expression.tokens.filter((token) => start + token.start >= column);
  return after.filter(({ type }) => isCloser(type)).length > after.filter(({ type }) => CLOSER_OF[type]).length;
}

function isInBrackets(line: Line, column: number): boolean {
  const surrounds = (span: Span | null): boolean => span !== null && span.start < column && column < span.end;
  return (
    (column > line.start && ONLY_CLOSERS.test(line.text.slice(column))) ||
    (line.markup?.tags.some(surrounds) ?? false) ||
    surrounds(line.markup?.id ?? null) ||
    line.code.some((code) => surrounds(code.frame) || (surrounds(code) && hasOpenBracket(code, column)))
  );
}

/** Makes `edit` and starts a new line after it. No bracket can span lines, so inside one the line stays whole. */
export function pressEnter(text: string, edit: TextEdit, version: AddonVersion): Change {
  const lineStart = lineAround(text, edit.start).start;
  const before = text.slice(lineStart, edit.start) + edit.text;
  // The tabs go with the cursor, and leave an empty line.
  if (isOnlyTabs(before)) return writeOver({ start: lineStart, end: edit.end }, `\n${before}`);
  const rest = text.slice(edit.end, lineAround(text, edit.end).end);
  const kept = rest !== '' && isInBrackets(readLine(before + rest, version), before.length) ? rest : '';
  const range = { start: edit.start, end: edit.end + kept.length };
  return writeOver(range, `${edit.text}${kept}\n${indentAfter(before + kept, version)}`);
}
