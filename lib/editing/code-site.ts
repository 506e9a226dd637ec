import {
  CLOSER_OF,
  gateEnding,
  identifierEnd,
  isCloser,
  nameAt,
  readLine,
  treeOf,
  type AddonVersion,
  type Code,
  type ExpressionNode,
  type Line,
  type TokenType,
} from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { lineAround } from './change';

/** `statement` starts a `do`, `target` starts a `set`, and anything else needs a value. */
export type Need = 'statement' | 'target' | 'value';

/** A name that is being typed in an expression. */
export interface CodeSite {
  need: Need;
  /** What stands before its dot. */
  receiver: ExpressionNode | null;
  /** The name up to the cursor, and all of it. */
  typed: string;
  word: string;
  range: Span;
  /** The rest of the line. */
  rest: string;
  /** What the `{{` or tag round it still lacks. */
  closers: string;
}

/** Stands for the letter about to be typed, so that the reader sees a whole line. */
export const PROBE = 'x';
/** What a half-typed line may still lack. */
const ENDINGS = ['', '}}', ' /]', ']', '] /]', ']]'];
const VALUE_ENDS: readonly TokenType[] = ['name', 'number', 'string', ')', ']', '}'];
const GOES_ON_AS_CODE = /^(?:[(,]|\[[^#/]|\.\w| (?:[-+*/%<>=]=?|!=|and|or|in) )/;

interface Reading {
  line: Line;
  code: Code;
}

function readCodeAt(lineText: string, column: number, version: AddonVersion): Reading | undefined {
  const line = readLine(lineText, version);
  const code = line.code.find(({ role, start, end }) => role !== 'stray' && start <= column && column < end);
  return code && { line, code };
}

/** The expression in which the line so far ends, if it does. */
export function readHalfTyped(lineSoFar: string, version: AddonVersion): Reading | undefined {
  // A response's condition runs to the line's last ending, so another would take in the jump after it.
  const { gate, jump } = readLine(lineSoFar + PROBE, version);
  if (gate && jump && gate.end < jump.arrow && !jump.target.startsWith('{{')) return undefined;
  // An ending only matters to an open bracket, and this runs at every key.
  for (const ending of /[[{]/.test(lineSoFar) ? ENDINGS : ['']) {
    const reading = readCodeAt(lineSoFar + PROBE + ending, lineSoFar.length, version);
    if (reading) return reading;
  }
  return undefined;
}

function needAt({ line, code }: Reading, node: ExpressionNode): Need {
  if (code.role !== 'mutation' || treeOf(code.expression) !== node) return 'value';
  return line.text.slice(0, code.start).trimEnd().endsWith('set') ? 'target' : 'statement';
}

function frameEnding({ line, code }: Reading, rest: string, version: AddonVersion): string {
  if (code === line.gate) return gateEnding(version);
  if (code.role === 'value') return '}}';
  // Where words follow, only the writer knows how many of them the condition governs.
  return code.role === 'condition' && rest.trim() === '' ? '][/if]' : ']';
}

function closersFor(reading: Reading, lineSoFar: string, rest: string, version: AddonVersion): string {
  const { code } = reading;
  if (!code.frame || GOES_ON_AS_CODE.test(rest)) return '';
  const whole = readCodeAt(lineSoFar + PROBE + rest, lineSoFar.length, version);
  // A closer further on may belong to a later value or tag.
  if (whole && !/\{\{|\[#/.test(whole.line.text.slice(lineSoFar.length, whole.code.end))) return '';
  const open: string[] = [];
  for (const { type, start } of code.expression.tokens) {
    if (code.start + start >= lineSoFar.length) break;
    if (isCloser(type)) open.shift();
    else if (CLOSER_OF[type]) open.unshift(CLOSER_OF[type]);
  }
  return /^["')\]}]/.test(rest) && open.length > 0 ? '' : open.join('') + frameEnding(reading, rest, version);
}

/** Undefined outside code, and null where code takes no name: in a string or a comment, or straight after a value. */
export function codeSiteAt(text: string, cursor: number, version: AddonVersion): CodeSite | null | undefined {
  const span = lineAround(text, cursor);
  const lineSoFar = text.slice(span.start, cursor);
  const reading = readHalfTyped(lineSoFar, version);
  if (!reading) return undefined;
  const { expression, start: codeStart } = reading.code;
  const node = nameAt(expression, lineSoFar.length - codeStart);
  if (!node) return null;
  const before = expression.tokens.filter(({ end }) => end <= node.name.start);
  const isInString = before.some(({ type, text: written }) => type === 'unknown' && /["'“]/.test(written));
  if (isInString || VALUE_ENDS.includes(before[before.length - 1]?.type)) return null;

  const start = span.start + codeStart + node.name.start;
  const range = { start, end: Math.max(cursor, identifierEnd(text, start)) };
  const rest = text.slice(range.end, span.end);
  if (start === range.end && /^\s*['"]/.test(rest)) return null;
  return {
    need: needAt(reading, node),
    receiver: node.receiver,
    typed: text.slice(start, cursor),
    word: text.slice(start, range.end),
    range,
    rest,
    closers: closersFor(reading, lineSoFar, rest, version),
  };
}
