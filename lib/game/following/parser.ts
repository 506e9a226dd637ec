import type { Declaration } from '@/lib/godot/declaration';
import { words } from '@/lib/text/words';
import { HOLE, nameIn, plainName, UNKNOWN, type Assignment, type Body, type Entry, type Expression } from './syntax';
import { isCloser, isLineStart, isOpener, isText, isWord, tokensOf } from './tokens';

const KEYWORDS = new Set(words('if elif else for foreach while match switch case func var const return in as is'));
const PREFIXES = new Set(words('not ! - ~ await'));
const JOINS = new Map<string, 'sum' | 'format' | 'either'>([
  ['+', 'sum'],
  ['%', 'format'],
  ['??', 'either'],
]);
const OPERATORS = new Set([...JOINS.keys(), ...words('- * / == != < > <= >= and or && || | in')]);

const CALLS_ITS_RECEIVER = /^(?:call|calldeferred|emit|bind|invoke|rpc)$/;
const CALLS_BY_NAME = /^(?:call|calldeferred|emitsignal|rpc)$/;
const ADDS_ONE = /^(?:append|pushback|pushfront|insert|add|enqueue)$/;
const ADDS_ALL = /^(?:appendarray|addrange|assign|merge)$/;

const MAX_DEPTH = 40;

const NONE: Expression = { kind: 'none' };
const SELF: Expression = { kind: 'self' };
const collection = (entries: Entry[]): Expression => ({ kind: 'collection', entries });

/** Reads either language. It passes over whatever it does not know, so that no text stops it. */
class Parser {
  readonly body: Body = { calls: [], assignments: [], results: [], defaults: new Map(), texts: [] };
  private readonly tokens: string[];
  private readonly blocks = [{ indent: -1, end: Infinity }];
  private at = 0;
  private indent = 0;
  private depth = 0;

  constructor(
    text: string,
    private readonly isCSharp: boolean,
  ) {
    this.tokens = tokensOf(text, isCSharp);
  }

  read(member: Declaration | undefined): Body {
    if (member) {
      this.at = this.tokens.indexOf(member.name) + 1;
      if (member.kind === 'method') this.parameters(member);
      else this.body.results.push(this.startingValue());
    }
    while (this.token !== '') this.statement();
    return this.body;
  }

  private get token(): string {
    return this.tokens[this.at] ?? '';
  }

  private take(token: string): boolean {
    return this.token === token && ++this.at > 0;
  }

  private skipPast(...stops: string[]): boolean {
    while (this.token !== '' && !isLineStart(this.token) && !(this.isCSharp && /^[;{]/.test(this.token)))
      if (stops.includes(this.tokens[this.at++])) return true;
    return false;
  }

  private parameters({ params = [] }: Declaration): void {
    let param = '';
    for (let depth = 0; this.token !== '';) {
      const token = this.tokens[this.at++];
      if (token === '=' || token === ':=') this.body.defaults.set(param, this.expression());
      else if (params.some(({ name }) => name === token)) param = token;
      else if (isOpener(token)) depth++;
      else if (isCloser(token) && --depth === 0) return;
    }
  }

  private startingValue(): Expression {
    if (this.isCSharp && this.token === '{') this.statement();
    return this.skipPast('=', ':=', '=>') ? this.expression() : NONE;
  }

  private statement(): void {
    const { token, blocks, isCSharp } = this;
    const start = this.at++;
    if (isLineStart(token)) {
      this.indent = token.length;
      while (blocks[blocks.length - 1].indent >= this.indent) blocks.pop()!.end = start;
    } else if (token === ':' && !isCSharp) {
      blocks.push({ indent: this.indent, end: Infinity });
    } else if (token === '{' && isCSharp && this.depth + blocks.length < MAX_DEPTH) {
      blocks.push({ indent: 0, end: Infinity });
      while (this.token !== '' && !this.take('}')) this.statement();
      blocks.pop()!.end = this.at;
    } else if (token === 'return' || (token === '=>' && this.token !== '{')) {
      const result = this.expression();
      if (this.depth === 0 && this.at > start + 1) this.body.results.push(result);
    } else if (token === (isCSharp ? 'foreach' : 'for')) {
      if (!this.skipPast('in')) return;
      const name = this.tokens[isCSharp ? this.at - 2 : start + 1];
      this.declare(name, { kind: 'element', receiver: this.expression(), key: UNKNOWN });
    } else if (!isCSharp && (token === 'var' || token === 'const')) {
      this.declare(this.token, this.startingValue());
    } else {
      this.at = start;
      this.assignment();
      if (this.at === start) this.at++;
    }
  }

  private declare(name: string, value: Expression): void {
    this.record({ kind: 'name', name, at: this.at }, value, 'declares');
  }

  private assignment(): void {
    const before = this.tokens[this.at - 1] ?? '';
    const target = this.expression();
    const isSum = this.take('+=');
    if (!isSum && !this.take('=')) return;
    const right = this.expression();
    const declares = this.isCSharp && isWord(before) && before !== 'else';
    // With no braces to show it, the statement after C#'s `if (…)`, `else` or `case` may not run.
    const mayNotRun = this.isCSharp && !declares && !/^[;{}]/.test(before);
    this.record(
      target,
      isSum ? { kind: 'sum', left: target, right } : right,
      declares ? 'declares' : 'sets',
      mayNotRun,
    );
    if (target.kind === 'element')
      this.record(target.receiver, collection([{ key: target.key, value: right }]), 'adds');
    if (target.kind !== 'name') return;
    const key: Expression = { kind: 'text', text: target.name };
    if (target.receiver) this.record(target.receiver, collection([{ key, value: right }]), 'adds');
    if (isSum && this.isCSharp) this.call('connect', target, [{ value: right }]);
  }

  private record(target: Expression, value: Expression, effect: Assignment['effect'], mayNotRun = false): void {
    const { at, blocks } = this;
    const block = mayNotRun ? { end: at } : blocks[blocks.length - 1];
    if (target.kind === 'name') this.body.assignments.push({ target, value, at, block, effect });
  }

  expression(): Expression {
    if (this.depth > MAX_DEPTH) return UNKNOWN;
    const start = this.at;
    this.depth++;
    let left = this.operand();
    while (this.at > start) {
      const { token } = this;
      if (token === 'as' || token === 'is') {
        this.at++;
        this.operand();
        if (token === 'is') left = UNKNOWN;
      } else if (OPERATORS.has(token)) {
        this.at++;
        const [kind, right] = [JOINS.get(token), this.operand()];
        left = kind ? { kind, left, right } : UNKNOWN;
      } else if (this.take(this.isCSharp ? '?' : 'if')) {
        const middle = this.expression();
        if (!this.take(this.isCSharp ? ':' : 'else')) break;
        left = { kind: 'either', left: this.isCSharp ? middle : left, right: this.expression() };
      } else break;
    }
    this.depth--;
    return left;
  }

  private operand(): Expression {
    while (PREFIXES.has(this.token)) this.at++;
    const start = this.at;
    let value = this.primary();
    while (this.at > start) {
      if (this.take('.') || this.take('?.')) value = isWord(this.token) ? this.member(value) : UNKNOWN;
      else if (this.take('[')) value = { kind: 'element', receiver: value, key: this.entries()[0]?.value ?? UNKNOWN };
      // `Array[String]([…])`
      else if (value.kind === 'element' && this.take('(')) value = this.entries()[0]?.value ?? UNKNOWN;
      else break;
    }
    return value;
  }

  private primary(): Expression {
    const { token, isCSharp } = this;
    if (isWord(token)) return KEYWORDS.has(token) ? UNKNOWN : this.word();
    if (!isOpener(token) && !/^[\d$%"']/.test(token)) return UNKNOWN;
    this.at++;
    if (isText(token))
      return this.text(token[0] === '$' ? token.slice(2, -1).replace(/\{[^}]*\}/g, HOLE) : token.slice(1, -1));
    if (token[0] === '$' || token === '%') return this.nodePath(token);
    if (!isOpener(token)) return UNKNOWN;
    const entries = this.entries(token === '{');
    if (token !== '(') return collection(entries);
    const isCast = isCSharp && entries[0]?.value.kind === 'name' && (isWord(this.token) || isText(this.token));
    return isCast ? this.expression() : (entries[0]?.value ?? UNKNOWN);
  }

  private word(): Expression {
    if (this.take('null')) return NONE;
    if (this.isCSharp ? this.take('this') || this.take('base') : this.take('self') || this.take('super')) return SELF;
    if (!this.isCSharp || !this.take('new')) return this.member(undefined);
    let name = '';
    while (isWord(this.token) || /^[.[\]]/.test(this.token)) name = this.tokens[this.at++];
    const args = this.take('(') ? this.entries() : [];
    if (this.take('{')) return collection(this.entries(true));
    return /^(?:Array|List|Dictionary|)$/.test(name) ? collection(args) : UNKNOWN;
  }

  private text(text: string): Expression {
    this.body.texts.push(text);
    return { kind: 'text', text };
  }

  /** `$A/B`, `$"A"` and `%A`. */
  private nodePath(token: string): Expression {
    let path = token.replace('$', '');
    if (isText(this.token)) path += this.tokens[this.at++].slice(1, -1);
    else if (token === '%')
      do path += this.tokens[this.at++] ?? '';
      while (this.take('/') && (path += '/'));
    return this.call('get_node', undefined, [{ value: { kind: 'text', text: path } }]);
  }

  private member(owner: Expression | undefined): Expression {
    const name = this.tokens[this.at++];
    if (!this.take('(')) return { kind: 'name', name, receiver: owner, at: this.at };
    const args = this.entries();
    const plain = plainName(name);
    const [first, last] = [args[0]?.value, args[args.length - 1]?.value];
    const isByName = first?.kind === 'text' || (this.isCSharp && first?.kind === 'name');
    // A quoted first argument may be either a method's name or a callable's argument.
    const named = isByName && CALLS_BY_NAME.test(plain) && this.call(nameIn(first)!, owner, args.slice(1));
    if (owner?.kind === 'name' && CALLS_ITS_RECEIVER.test(plain))
      return this.call(owner.name, owner.receiver, args, plain === 'bind');
    if (owner && last && ADDS_ONE.test(plain))
      this.record(
        owner,
        collection([{ key: plain === 'add' && first !== last ? first : undefined, value: last }]),
        'adds',
      );
    else if (owner && first && ADDS_ALL.test(plain)) this.record(owner, first, 'adds');
    return named || this.call(name, owner, args);
  }

  private call(name: string, receiver: Expression | undefined, args: Entry[], isBound = false): Expression {
    const { calls } = this.body;
    calls.push({ kind: 'call', name, receiver, args, isBound, at: this.at });
    return calls[calls.length - 1];
  }

  /** The items up to the closing bracket. One that holds statements, as a lambda does, has no known value. */
  private entries(isInBraces = false): Entry[] {
    const entries: Entry[] = [];
    const isAtEnd = (): boolean => this.token === '' || isCloser(this.token);
    this.depth++;
    while (!isAtEnd()) {
      const entry = this.entry(isInBraces);
      for (; !isAtEnd() && !this.take(','); entry.value = UNKNOWN) this.statement();
      entries.push(entry);
    }
    this.depth--;
    this.at++;
    return entries;
  }

  /** `value`, `"key": value` or `key = value`; and C#'s `name: value`, `["key"] = value` and `{ "key", value }`. */
  private entry(isInBraces: boolean): Entry {
    const isPair = this.isCSharp && this.token === '{';
    const first = this.expression();
    const inner = first.kind === 'collection' ? first.entries : [];
    if (isPair && inner.length === 2) return { key: inner[0].value, value: inner[1].value };
    const isSpelt = this.isCSharp || this.token === '=';
    if (!this.take(':') && !(isInBraces && this.take('='))) return { value: first };
    const key: Expression = isSpelt && first.kind === 'name' ? { kind: 'text', text: first.name } : first;
    return { key: inner[0]?.value ?? key, value: this.expression() };
  }
}

/** Longer than nearly any real method, and short enough to read with no pause. */
const MAX_LENGTH = 30_000;

export function parseBody(text: string, isCSharp: boolean, member: Declaration | undefined): Body {
  const body = new Parser(text.slice(0, MAX_LENGTH), isCSharp).read(member);
  if (text.length > MAX_LENGTH) body.results.push(UNKNOWN);
  return body;
}

/** A property's value in a scene, which is written much as in GDScript. */
export const parseValue = (text: string): Expression => new Parser(text.slice(0, MAX_LENGTH), false).expression();
