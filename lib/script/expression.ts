import { CLOSER_OF, isCloser, tokenise, type ExpressionToken, type TokenType } from './expression-tokens';

export const MAX_BRACKET_DEPTH = 100;

/** Why the addon's compiler refuses an expression. */
export type ExpressionFault =
  | { type: 'empty' }
  | {
      type: 'character' | 'unclosed' | 'unopened' | 'nesting' | 'assignment' | 'two-indexes' | 'dangling';
      token: ExpressionToken;
    }
  | { type: 'mismatched' | 'neighbours'; token: ExpressionToken; before: ExpressionToken };

export interface Expression {
  source: string;
  /** Ranges are offsets into `source`. */
  tokens: readonly ExpressionToken[];
  fault: ExpressionFault | null;
}

type Follower = TokenType | 'end';
const CLOSERS: Follower[] = [')', ']', '}'];
const INFIXES: Follower[] = [',', ':', 'assignment', 'operator', 'logic', 'dot'];
const VALUES: Follower[] = ['not', 'string', 'number', 'name'];
const OPENERS: Follower[] = ['call', '(', '{', '['];

const AFTER_PARENTHESIS = new Set<Follower>(['end', 'comparison', ...INFIXES]);
const AFTER_OPERATOR = new Set<Follower>([...AFTER_PARENTHESIS, ...CLOSERS]);
const AFTER_GROUP = new Set<Follower>(['assignment', ...VALUES]);
const AFTER_LITERAL = new Set<Follower>([...AFTER_GROUP, ...OPENERS]);
const DICTIONARY_STARTS = new Set<Follower>(['string', 'name', 'number', '}']);

/** The addon has no grammar: it only refuses these tokens after each kind of token. */
const REFUSED_AFTER: Partial<Record<TokenType, ReadonlySet<Follower>>> = {
  call: AFTER_PARENTHESIS,
  '(': AFTER_PARENTHESIS,
  ')': AFTER_GROUP,
  '}': AFTER_GROUP,
  ']': new Set(VALUES),
  comparison: AFTER_OPERATOR,
  operator: AFTER_OPERATOR,
  dot: AFTER_OPERATOR,
  'optional-dot': AFTER_OPERATOR,
  not: AFTER_OPERATOR,
  logic: AFTER_OPERATOR,
  index: AFTER_OPERATOR,
  ',': new Set<Follower>(['end', ...INFIXES, ...CLOSERS]),
  ':': new Set<Follower>(['comparison', ...INFIXES, ...CLOSERS]),
  string: AFTER_LITERAL,
  number: AFTER_LITERAL,
  name: new Set([...VALUES, ...OPENERS]),
};

function mayFollow(token: ExpressionToken, next: ExpressionToken | undefined): boolean {
  if (token.type === '{') return DICTIONARY_STARTS.has(next?.type ?? 'end');
  if (token.type === 'number' && next?.type === 'number') return next.text[0] === '-';
  return !REFUSED_AFTER[token.type]?.has(next?.type ?? 'end');
}

/** An unknown character outranks a bracket, and a bracket the rest, since each can be the cause of the next. */
function findFault(tokens: readonly ExpressionToken[], isCondition: boolean): ExpressionFault | null {
  if (tokens.length === 0 || tokens[0].type === 'comment') return { type: 'empty' };
  for (let index = 0; index < tokens.length; index++)
    if (tokens[index].type === 'unknown') return { type: 'character', token: tokens[index] };

  const open: ExpressionToken[] = [];
  let lesser: ExpressionFault | null = null;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const next: ExpressionToken | undefined = tokens[index + 1];
    if (CLOSER_OF[token.type]) {
      if (open.push(token) > MAX_BRACKET_DEPTH) return { type: 'nesting', token };
    } else if (isCloser(token.type)) {
      const before = open.pop();
      if (!before) return { type: 'unopened', token };
      if (CLOSER_OF[before.type] !== token.type) return { type: 'mismatched', token, before };
    } else if (token.type === 'assignment' && isCondition && open.length === 0) {
      lesser ??= { type: 'assignment', token };
    } else if (token.type === ',' && open[open.length - 1]?.type === 'index') {
      lesser ??= { type: 'two-indexes', token };
    }
    if (!lesser && !mayFollow(token, next)) {
      lesser = next ? { type: 'neighbours', token: next, before: token } : { type: 'dangling', token };
    }
  }
  return open.length > 0 ? { type: 'unclosed', token: open[open.length - 1] } : lesser;
}

export function readExpression(source: string, isCondition: boolean): Expression {
  const tokens = tokenise(source);
  return { source, tokens, fault: findFault(tokens, isCondition) };
}
