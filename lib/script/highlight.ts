import type { Span } from '@/lib/text/edits';
import type { ExpressionToken, TokenType } from './expression-tokens';
import { isSpoken, type Code, type Line, type LineKind } from './line';

export type Role =
  | 'text'
  | 'cue'
  | 'jump'
  | 'keyword'
  | 'function'
  | 'mutation'
  | 'member'
  | 'tag'
  | 'string'
  | 'number'
  | 'symbol'
  | 'speaker'
  | 'comment';

export interface Token extends Span {
  role: Role;
}

const KEYWORD_ROLES: Partial<Record<LineKind, Role>> = { response: 'cue', mutation: 'mutation', speech: 'symbol' };
const WHOLE_LINE_ROLES: Partial<Record<LineKind, Role>> = { comment: 'comment', cue: 'cue' };
const FRAME_ROLES: Record<Code['role'], Role> = {
  condition: 'keyword',
  subject: 'keyword',
  mutation: 'mutation',
  value: 'symbol',
  stray: 'tag',
};
const EXPRESSION_ROLES: Partial<Record<TokenType, Role>> = {
  name: 'member',
  index: 'member',
  call: 'function',
  number: 'number',
  string: 'string',
  comment: 'comment',
  unknown: 'text',
};
const WORD_KEYWORDS = new Set(['and', 'or', 'not', 'in', 'true', 'false', 'null']);

const roleOf = (token: ExpressionToken): Role =>
  WORD_KEYWORDS.has(token.text) ? 'keyword' : (EXPRESSION_ROLES[token.type] ?? 'symbol');

/** Later spans paint over earlier ones. */
function* layers(line: Line): Generator<[number, number, Role]> {
  const { start, head, body, end, markup, jump } = line;
  yield [start, head, 'number'];
  yield [head, body, KEYWORD_ROLES[line.kind] ?? 'keyword'];
  const whole = WHOLE_LINE_ROLES[line.kind];
  if (whole) yield [head, end, whole];
  if (line.kind === 'using') yield [body, end, 'member'];
  if (line.importPath) {
    const pathEnd = body + line.importPath.length + 2;
    yield [body, pathEnd, 'string'];
    yield [pathEnd, pathEnd + ' as'.length, 'keyword'];
  }
  if (isSpoken(line)) yield [body, line.speechStart, 'speaker'];
  if (jump) yield [jump.arrow, jump.end, 'jump'];
  for (const tag of markup?.tags ?? []) {
    if (line.text[tag.start - 1] === '\\') continue;
    yield [tag.start, tag.end, tag.name === 'else' || tag.name === '/if' ? 'keyword' : 'tag'];
  }
  if (markup?.id) yield [markup.id.start, markup.id.end, 'comment'];
  for (const code of line.code) {
    if (code.role === 'stray') continue;
    if (code.frame) yield [code.frame.start, code.frame.end, FRAME_ROLES[code.role]];
    for (const token of code.expression.tokens) {
      const textEnd = token.start + token.text.length;
      yield [code.start + token.start, code.start + textEnd, roleOf(token)];
      yield [code.start + textEnd, code.start + token.end, 'symbol'];
    }
  }
}

/** The line as runs of one colour, which cover it from its first character to its last. */
export function highlight(line: Line): Token[] {
  const roles = new Array<Role>(line.text.length).fill('text');
  for (const [start, end, role] of layers(line)) roles.fill(role, start, end);
  const tokens: Token[] = [];
  let start = 0;
  for (let end = 1; end <= roles.length; end++) {
    if (roles[end] === roles[start]) continue;
    tokens.push({ start, end, role: roles[start] });
    start = end;
  }
  return tokens;
}
