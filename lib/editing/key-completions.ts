import { quotedWords } from '@/lib/game';
import type { Project } from '@/lib/project';
import type { ExpressionToken } from '@/lib/script';
import { keysIn, type CodeContext } from '@/lib/typing';
import { lineAround, writeOver } from './change';
import { readHalfTyped } from './code-site';
import { codeCounter } from './name-counts';
import type { Completion, Completions } from './offers';

const OPEN_KEY = /&?(["'])([\p{L}\p{N}_]*)$/u;
const REST_OF_KEY = /^[\p{L}\p{N}_]*/u;
/** The game has thousands of words in quotes, most of them no keys. */
const MIN_LETTERS_FOR_GAME = 2;

/** The name before the comparison or `=` that `at` follows, or else the call or index that is open there. */
function holderAt(tokens: readonly ExpressionToken[], at: number): string {
  if (/^(?:comparison|assignment)$/.test(tokens[at - 1]?.type)) return tokens[at - 2]?.text ?? '';
  for (let depth = 0; at-- > 0;) {
    const { type, text } = tokens[at];
    if (type === ')' || type === ']') depth++;
    else if ((type === 'call' || type === 'index' || type === '(' || type === '[') && depth-- === 0) return text;
  }
  return '';
}

/** Each key, after what holds it and a space. */
const keyCounts = codeCounter((expression) =>
  keysIn(expression).flatMap(({ form, at, word }) =>
    form === 'dotted' ? [] : `${holderAt(expression.tokens, at)} ${word}`,
  ),
);

/** What the string is given to, if a string can start where the line so far ends. */
function holderAfter(lineSoFar: string, { version }: CodeContext): string | undefined {
  const code = readHalfTyped(lineSoFar, version)?.code;
  const tokens = code?.expression.tokens ?? [];
  const at = tokens.findIndex(({ start }) => code!.start + start === lineSoFar.length);
  return at < 0 || tokens.slice(0, at).some(({ type }) => type === 'unknown') ? undefined : holderAt(tokens, at);
}

/**
 * The keys that could stand in the quotes at the cursor: those that the scripts give to the same call, then their
 * others, then the game's. Undefined outside such quotes.
 */
export function keyCompletions(
  text: string,
  cursor: number,
  context: CodeContext,
  project: Project,
  limit: number,
): Completions | undefined {
  const line = lineAround(text, cursor);
  const open = OPEN_KEY.exec(text.slice(line.start, cursor));
  const holder = open ? holderAfter(text.slice(line.start, line.start + open.index), context) : undefined;
  if (!open || holder === undefined) return undefined;
  const [, quote, typed] = open;
  const end = cursor + REST_OF_KEY.exec(text.slice(cursor, line.end))![0].length;
  const start = cursor - typed.length;
  const word = text.slice(start, end);
  const prefix = typed.toLowerCase();

  const ranks = new Map<string, number>();
  let uses = 0;
  for (const [key, count] of keyCounts(project)) {
    const [own, each] = [key.slice(0, key.lastIndexOf(' ')), key.slice(key.lastIndexOf(' ') + 1)];
    if (each === word) uses += count;
    else if ((own === holder || prefix !== '') && each.toLowerCase().startsWith(prefix))
      ranks.set(each, Math.max(ranks.get(each) ?? 0, own === holder ? 1 + count : 1));
  }
  const inGame = quotedWords(context.names.game);
  for (const each of typed.length >= MIN_LETTERS_FOR_GAME ? inGame : [])
    if (each.startsWith(typed) && each !== word && !ranks.has(each)) ranks.set(each, 0);

  const range = { start, end: text[end] === quote ? end + 1 : end };
  const items = [...ranks]
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)
    .map(([label, rank]): Completion => ({
      label,
      detail: rank > 0 ? 'key' : 'in the game',
      change: writeOver(range, label + quote),
    }));
  // The count includes the key at the cursor, once lint has seen it.
  return { items, isWhole: uses > 1 || inGame.has(word) };
}
