import { MAX_BRACKET_DEPTH } from './expression';
import { isCloser, isNameToken, type ExpressionToken, type TokenType } from './expression-tokens';
import type { BinaryNode, DictionaryNode, ExpressionNode, LiteralNode, Word } from './expression-nodes';

/** The addon stops reading here too, and the limit keeps every walk over a tree within the stack. */
const MAX_TOKENS = 1000;

const LEVEL = { assignment: 1, logic: 2, comparison: 3, not: 4, sum: 5, product: 6, value: 7 } as const;

const LEVEL_OF: Partial<Record<TokenType, number>> = {
  assignment: LEVEL.assignment,
  logic: LEVEL.logic,
  comparison: LEVEL.comparison,
  operator: LEVEL.product,
};

const KEYWORD_VALUES = new Map<string, boolean | null>([
  ['true', true],
  ['false', false],
  ['null', null],
]);

const wordOf = ({ text, start }: ExpressionToken): Word => ({ text, start, end: start + text.length });

const isSign = ({ text }: ExpressionToken): boolean => text === '+' || text === '-';

function literalOf({ type, text, start, end }: ExpressionToken): LiteralNode {
  if (type === 'number') {
    return { kind: 'literal', type: text.includes('.') ? 'float' : 'int', value: Number(text), start, end };
  }
  if (type === 'string') {
    const isName = text[0] === '&';
    return {
      kind: 'literal',
      type: isName ? 'StringName' : 'String',
      value: text.slice(isName ? 2 : 1, -1),
      start,
      end,
    };
  }
  const value = KEYWORD_VALUES.get(text) ?? null;
  return { kind: 'literal', type: value === null ? 'null' : 'bool', value, start, end };
}

/** The addon reads `5 -1` as a subtraction, though `gold -1` is refused. A comment can only be last. */
function withSubtractions(written: readonly ExpressionToken[]): readonly ExpressionToken[] {
  let tokens = written[written.length - 1]?.type === 'comment' ? written.slice(0, -1) : written;
  for (let at = tokens.length - 1; at > 0; at--) {
    if (tokens[at].type !== 'number' || tokens[at - 1].type !== 'number' || tokens[at].text[0] !== '-') continue;
    const { text, start, end } = tokens[at];
    const minus: ExpressionToken = { type: 'operator', text: '-', start, end: start + 1 };
    const number: ExpressionToken = { type: 'number', text: text.slice(1), start: start + 1, end };
    tokens = [...tokens.slice(0, at), minus, number, ...tokens.slice(at + 1)];
  }
  return tokens;
}

class Parser {
  private at = 0;
  private depth = 0;
  /** Where the last token that was taken ends. */
  private end = 0;

  constructor(private readonly tokens: readonly ExpressionToken[]) {}

  whole(): ExpressionNode {
    const first = this.operation(LEVEL.assignment);
    if (this.at === this.tokens.length) return first;
    // Few expressions hold more than one value, so those are read again.
    this.at = this.depth = this.end = 0;
    const items = this.items();
    while (this.at < this.tokens.length) {
      this.take();
      items.push(...this.items());
    }
    return this.joined(items);
  }

  private take(): ExpressionToken {
    const token = this.tokens[this.at++];
    this.end = token.end;
    return token;
  }

  private nextType(): TokenType | undefined {
    return this.tokens[this.at]?.type;
  }

  private missing(): ExpressionNode {
    const start = this.tokens[this.at]?.start ?? this.end;
    return { kind: 'missing', start, end: start };
  }

  private joined(items: ExpressionNode[]): ExpressionNode {
    if (items.length <= 1) return items[0] ?? this.missing();
    return { kind: 'sequence', items, start: items[0].start, end: items[items.length - 1].end };
  }

  /** The values up to a closing bracket. What stands side by side between two commas is one sequence. */
  private items(): ExpressionNode[] {
    const items: ExpressionNode[] = [];
    let parts: ExpressionNode[] = [];
    for (let type = this.nextType(); type && !isCloser(type); type = this.nextType()) {
      const before = this.at;
      const part = this.operation(LEVEL.assignment);
      if (this.at > before) parts.push(part);
      else if (this.take().type === ',') {
        items.push(this.joined(parts));
        parts = [];
      }
    }
    if (parts.length > 0) items.push(this.joined(parts));
    return items;
  }

  private bracketed(): ExpressionNode[] {
    if (++this.depth > MAX_BRACKET_DEPTH) this.at = this.tokens.length;
    const items = this.items();
    this.depth--;
    if (this.at < this.tokens.length) this.take();
    return items;
  }

  private operation(lowest: number): ExpressionNode {
    const { tokens } = this;
    const first: ExpressionToken | undefined = tokens[this.at];
    const isUnary = first?.type === 'not' || (first?.type === 'operator' && isSign(first));
    let left = isUnary ? this.unary(lowest) : this.chain(this.value());
    while (this.at < tokens.length) {
      const { type } = tokens[this.at];
      const level = type === 'operator' && isSign(tokens[this.at]) ? LEVEL.sum : (LEVEL_OF[type] ?? 0);
      if (level < lowest) break;
      const operator = this.take();
      const right = this.operation(level + 1);
      const kind = (type === 'operator' ? 'arithmetic' : type) as BinaryNode['kind'];
      left = { kind, operator, left, right, start: left.start, end: this.end };
    }
    return left;
  }

  private unary(lowest: number): ExpressionNode {
    const operator = this.take();
    const kind = operator.type === 'not' ? 'not' : 'sign';
    const operand = this.operation(kind === 'not' ? Math.max(lowest, LEVEL.not) : LEVEL.value);
    return { kind, operator, operand, start: operator.start, end: this.end };
  }

  private chain(first: ExpressionNode): ExpressionNode {
    for (let node = first; ;) {
      const type = this.tokens[this.at]?.type;
      if (type === 'dot' || type === 'optional-dot') node = this.named(node, this.take().type !== 'dot');
      else if (type === '[') node = this.indexed(node, this.take().start);
      else return node;
    }
  }

  private indexed(target: ExpressionNode, open: number): ExpressionNode {
    const key = this.joined(this.bracketed());
    return { kind: 'index', target, key, open, start: target.start, end: this.end };
  }

  private named(receiver: ExpressionNode | null, isOptional: boolean): ExpressionNode {
    const type = this.nextType();
    // After a dot the addon takes a number for a name, so `.5` is no fraction.
    const name =
      isNameToken(type) || type === 'number' ? wordOf(this.take()) : { text: '', start: this.end, end: this.end };
    const start = receiver?.start ?? name.start;
    if (type === 'call') {
      const args = this.bracketed();
      return { kind: 'call', receiver, name, isOptional, args, start, end: this.end };
    }
    const node: ExpressionNode = { kind: 'name', receiver, name, isOptional, start, end: name.end };
    return type === 'index' ? this.indexed(node, name.end) : node;
  }

  private value(): ExpressionNode {
    const next: ExpressionToken | undefined = this.tokens[this.at];
    if (!next) return this.missing();
    const { type, start } = next;
    if (type === 'number' || type === 'string' || (type === 'name' && KEYWORD_VALUES.has(next.text))) {
      return literalOf(this.take());
    }
    if (isNameToken(type)) return this.named(null, false);
    if (type !== '(' && type !== '[' && type !== '{') return this.missing();
    this.take();
    const items = this.bracketed();
    if (type === '(') return { kind: 'group', inner: this.joined(items), start, end: this.end };
    if (type === '[') return { kind: 'array', items, start, end: this.end };
    return { kind: 'dictionary', entries: items.map(entryOf), start, end: this.end };
  }
}

/** An entry is first read as any other item: `key = value` as an assignment, and `key: value` as a sequence. */
function entryOf(item: ExpressionNode): DictionaryNode['entries'][number] {
  if (item.kind === 'assignment' && item.left.kind === 'name' && !item.left.receiver) {
    const { text, start, end } = item.left.name;
    return { key: { kind: 'literal', type: 'String', value: text, start, end }, value: item.right };
  }
  if (item.kind === 'sequence' && item.items.length === 2) return { key: item.items[0], value: item.items[1] };
  return { key: item, value: { kind: 'missing', start: item.end, end: item.end } };
}

export function parseTokens(tokens: readonly ExpressionToken[]): ExpressionNode {
  if (tokens.length > MAX_TOKENS) return { kind: 'missing', start: 0, end: tokens[tokens.length - 1].end };
  return new Parser(withSubtractions(tokens)).whole();
}
