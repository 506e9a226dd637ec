import type { Span } from '@/lib/text/edits';
import { identifierEnd } from './identifiers';

/** `call` is a name with its `(`, and `index` a name with its `[`: the addon reads each as one token. */
export type TokenType =
  | 'name'
  | 'call'
  | 'index'
  | 'number'
  | 'string'
  | 'comparison'
  | 'assignment'
  | 'operator'
  | 'logic'
  | 'not'
  | 'dot'
  | 'optional-dot'
  | 'comment'
  | 'unknown'
  | '('
  | ')'
  | '['
  | ']'
  | '{'
  | '}'
  | ','
  | ':';

export interface ExpressionToken extends Span {
  type: TokenType;
  /** The source text, without the bracket of a `call` or `index`. */
  text: string;
}

const typed = (type: TokenType, texts: string): [string, TokenType][] => texts.split(' ').map((text) => [text, type]);

const SYMBOLS = new Map<string, TokenType>([
  ...typed('comparison', '== != <= >= < >'),
  ...typed('assignment', '= += -= *= /='),
  ...typed('operator', '+ - * / %'),
  ...typed('not', '!'),
  ...typed('dot', '.'),
  ...typed('optional-dot', '?.'),
  ...(['(', ')', '[', ']', '{', '}', ',', ':'] as const).map((type): [string, TokenType] => [type, type]),
]);

/** These count as operators only when a space follows. */
const SPACED_OPERATORS = new Map<string, TokenType>([
  ...typed('logic', 'and or && ||'),
  ...typed('not', 'not'),
  ...typed('comparison', 'in'),
]);

const LITERAL_OR_SYMBOL = /-?\d+(?:\.\d+)?|&?"[^"]*"|&?'[^']*'|#[^]*|[=<>!+\-*/]=|\?\.|&[&"'“”„«»‘’]|\|\||[^]/y;

function spacedOperator(text: string, next: string | undefined): TokenType | undefined {
  return next === ' ' || (next === undefined && text !== 'in') ? SPACED_OPERATORS.get(text) : undefined;
}

function literalType(text: string): TokenType | undefined {
  if (text[0] === '#') return 'comment';
  const last = text[text.length - 1];
  if (last >= '0' && last <= '9') return 'number';
  // A quote that is never closed stands alone, with its `&` if it has one.
  return (last === '"' || last === "'") && text.length > (text[0] === '&' ? 2 : 1) ? 'string' : undefined;
}

function readToken(source: string, start: number): ExpressionToken {
  const nameEnd = identifierEnd(source, start);
  if (nameEnd > start) {
    const text = source.slice(start, nameEnd);
    const next = source[nameEnd];
    if (next === '(' || next === '[') return { type: next === '(' ? 'call' : 'index', text, start, end: nameEnd + 1 };
    return { type: spacedOperator(text, next) ?? 'name', text, start, end: nameEnd };
  }
  LITERAL_OR_SYMBOL.lastIndex = start;
  LITERAL_OR_SYMBOL.test(source);
  const end = LITERAL_OR_SYMBOL.lastIndex;
  const text = source.slice(start, end);
  return {
    type: SYMBOLS.get(text) ?? literalType(text) ?? spacedOperator(text, source[end]) ?? 'unknown',
    text,
    start,
    end,
  };
}

/** Never fails: a character that the addon does not know becomes an `unknown` token. */
export function tokenise(source: string): ExpressionToken[] {
  const tokens: ExpressionToken[] = [];
  let last = source.length;
  while (last > 0 && source.charCodeAt(last - 1) <= 32) last--;
  for (let at = 0; at < last;) {
    if (source[at] === ' ') {
      at++;
    } else {
      const token = readToken(source, at);
      tokens.push(token);
      at = token.end;
    }
  }
  return tokens;
}

/** The bracket that closes each opening token. */
export const CLOSER_OF: Partial<Record<TokenType, string>> = { call: ')', '(': ')', index: ']', '[': ']', '{': '}' };

export const isCloser = (type: TokenType): boolean => type === ')' || type === ']' || type === '}';

export const isNameToken = (type: TokenType | undefined): boolean =>
  type === 'name' || type === 'call' || type === 'index';

export const isDot = (token: ExpressionToken | undefined): boolean =>
  token?.type === 'dot' || token?.type === 'optional-dot';
