import { isPauseDue, withoutPauses, type Pausing } from '@/lib/pausing';
import type { Declaration, DeclaredParam, GameClass } from '../game';
import { GDSCRIPT_MARKS, nextMark, readList, Unreadable } from './brackets';
import { addMember, enumValues, innerId, MAX_NESTING, NAME, type MemberHead, type ReadScript } from './declarations';
import { rootedPath } from './paths';
import { isPauseBetween } from './stretches';

const TYPE = String.raw`${NAME}(?:\.${NAME})*(?:\[[^\]\n]*\])?`;
const GAP = String.raw`[ \t]*(?:\\\r?\n[ \t]*)?`;

const STATEMENT = new RegExp(
  String.raw`(static[ \t]+)?(var|func|const|signal|enum|class_name|class|extends)\b${GAP}(${NAME})?${GAP}`,
  'y',
);
/** Godot 3 wrote the commonest ones with no `@`. */
const ANNOTATION = /(?:@\w+|(?:onready|export|tool|pass)\b)[ \t]*/y;
const PARENT = new RegExp(String.raw`extends${GAP}(?:["']([^"'\n]*)["'](\.\w+)?|(${NAME}(?:\.${NAME})*))`, 'y');
const RETURNED = new RegExp(String.raw`${GAP}->${GAP}(${TYPE})`, 'y');
const TYPE_AND_VALUE = new RegExp(String.raw`(:)?${GAP}(?!set\b|get\b)(${TYPE})?${GAP}(?:=${GAP}(.*))?`, 'y');
const PARAM = new RegExp(String.raw`^(${NAME})\s*(:)?\s*(${TYPE})?\s*(?:=\s*([^]*))?`);
const PRELOADED_SCRIPT = /^preload\(\s*["']([^"']*\.gd|uid:[^"']*)["']\s*\)$/;
const LONG_STRING = /#.*|"""[^]*?(?:"""|$)|'''[^]*?(?:'''|$)|"(?:[^"\\\n]+|\\.)*"?|'(?:[^'\\\n]+|\\.)*'?/g;
/** What may stand where a statement does: nothing, or an unindented line of a long list or string. */
const NO_STATEMENT = /[ \t\r]*(?:$|#|[)\]}])|.*(?:["',:]|[)\]}]\r?$|\r?\n\s*[)\]}])/my;
const NEXT_ON_LINE = /[ \t]*;[ \t]*/y;
const INDENT = /[ \t]*/y;

/** What `:=` makes of a value, where its text alone shows that. */
const INFERRED: [RegExp, string][] = [
  [/^-?(?:\d[\d_]*|0x[\da-f_]+|0b[01_]+)$/i, 'int'],
  [/^-?(?=\.?\d)[\d_]*(?:\.[\d_]*)?(?:e-?\d+)?$/, 'float'],
  [/^(?:true|false)$/, 'bool'],
  [/^(?:"[^"]*"|'[^']*')$/, 'String'],
  [/^&"[^"]*"$/, 'StringName'],
  [/^\[(?:[^\]]*\])?$/, 'Array'],
  [/^\{(?:[^}]*\})?$/, 'Dictionary'],
  [/^(Vector[234]i?|Color)\([^()]*\)$/, '$1'],
  [/^([A-Z][\w.]*)\.new\([^()]*\)$/, '$1'],
  [/^[^]* as ([A-Z][\w.]*)$/, '$1'],
];

function inferredType(value: string): string {
  const inferred = INFERRED.find(([pattern]) => pattern.test(value));
  return inferred ? value.replace(inferred[0], inferred[1]) : '';
}

function readParam(item: string): DeclaredParam[] {
  const [, name, colon, type, value] = PARAM.exec(item) ?? [];
  if (!name) return [];
  const param = { name, type: type ?? (colon && value ? inferredType(value) : '') };
  return [value === undefined ? param : { ...param, defaultValue: '' }];
}

/** Reads the statements that stand directly in a class, and passes over every line that is indented further. */
class GDScriptReader {
  readonly classes: GameClass[];
  readonly heads: MemberHead[] = [];
  /** The classes that the present line may be in, each with its members' indent once that is seen. */
  private readonly open: { owner: GameClass; indent?: number }[];
  private at = 0;
  private doc = '';
  /** The enum whose values come next. They are read apart from other members, since they may run to megabytes. */
  private enumeration?: { owner: GameClass; member?: Declaration };

  constructor(
    private readonly id: string,
    private readonly text: string,
  ) {
    this.classes = [{ id, parent: 'RefCounted', members: [] }];
    this.open = [{ owner: this.classes[0], indent: 0 }];
  }

  *read(): Pausing {
    const { text } = this;
    do {
      const from = this.at;
      const first = text[from];
      if (this.open.length > 1 || (first !== '\t' && first !== ' ' && first !== '\n')) this.readLine();
      while (this.enumeration) yield* this.readEnum(this.enumeration);
      this.at = text.indexOf('\n', this.at) + 1;
      if (isPauseBetween(from, this.at)) yield;
    } while (this.at > 0);
  }

  private take(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.at;
    const match = pattern.exec(this.text);
    if (match) this.at = pattern.lastIndex;
    return match;
  }

  private takeList(opener: string): string[] {
    if (this.text[this.at] !== opener) return [];
    const { items, end } = withoutPauses(readList(GDSCRIPT_MARKS, this.text, this.at + 1));
    this.at = end;
    return items;
  }

  private *readEnum({ owner, member }: { owner: GameClass; member?: Declaration }): Pausing {
    this.enumeration = undefined;
    if (!this.take(/\s*\{/y)) return;
    const { items, end } = yield* readList(GDSCRIPT_MARKS, this.text, this.at);
    this.at = end;
    const values = yield* enumValues(items);
    if (member) member.values = values;
    for (const [count, name] of member ? [] : values.entries()) {
      addMember(owner, { kind: 'constant', name, type: 'int' }, '');
      if (isPauseDue(count)) yield;
    }
    while (!this.enumeration && this.take(NEXT_ON_LINE)) this.readStatement(owner);
  }

  private readLine(): void {
    const { text, open } = this;
    const indent = this.take(INDENT)![0].length;
    if (text.startsWith('##', this.at)) this.doc += this.take(/.*/y)![0].slice(2);
    if ('#\r\n'.includes(text[this.at] ?? '\n')) return;
    while (open.length > 1 && indent <= open[open.length - 2].indent!) open.pop();
    const innermost = open[open.length - 1];
    if (indent !== (innermost.indent ??= indent)) {
      this.doc = '';
      return;
    }
    do this.readStatement(innermost.owner);
    while (this.take(NEXT_ON_LINE));
  }

  private readStatement(owner: GameClass): void {
    while (this.take(ANNOTATION)) {
      this.takeList('(');
      this.take(INDENT);
    }
    if (this.readParent(owner)) return;
    const statement = this.take(STATEMENT);
    if (!statement && !this.take(NO_STATEMENT)) throw new Unreadable();
    if (!statement) return;
    const { 1: isStatic, 2: keyword, 3: name } = statement;
    const { doc } = this;
    this.doc = '';
    if (keyword === 'enum' && !name) {
      this.enumeration = { owner };
    } else if (keyword === 'class_name') {
      if (name) Object.assign(owner, { name, isGlobal: true });
      this.readParent(owner);
    } else if (name) {
      const member = this.readMember(keyword, name, owner);
      if (isStatic) member.isStatic = true;
      if (keyword === 'enum') this.enumeration = { owner, member };
      addMember(owner, member, doc);
      this.heads.push({ owner, member, start: statement.index });
    }
  }

  private readParent(owner: GameClass): boolean {
    const parent = this.text[this.at] === 'e' && this.take(PARENT);
    if (!parent) return false;
    const { 1: path, 2: inner, 3: name } = parent;
    owner.parent = name ?? (inner ? innerId(rootedPath(path, this.id), inner.slice(1)) : rootedPath(path, this.id));
    this.doc = '';
    // `extends Node class_name Door` is one line.
    this.take(INDENT);
    if (this.text.startsWith('class_name', this.at)) this.readStatement(owner);
    return true;
  }

  private readMember(keyword: string, name: string, owner: GameClass): Declaration {
    if (keyword === 'var' || keyword === 'const') return this.readValue(name, keyword === 'const');
    if (keyword === 'class') return { kind: 'class', name, type: this.openClass(innerId(owner.id, name)) };
    if (keyword === 'enum') return { kind: 'enum', name, type: '', values: [] };
    const items = this.takeList('(');
    const params = items.flatMap(readParam);
    // Godot does not hold a signal to its parameters, and many scripts send values through one that lists none.
    if (keyword === 'signal') return { kind: 'signal', name, type: '', params, isVariadic: params.length === 0 };
    const method: Declaration = { kind: 'method', name, type: this.take(RETURNED)?.[1] ?? '', params };
    if (items.length > params.length) method.isVariadic = true;
    return method;
  }

  private readValue(name: string, isConstant: boolean): Declaration {
    const { 1: colon, 2: type, 3: rest = '' } = this.take(TYPE_AND_VALUE)!;
    const value = rest.replace(/^((?:[^#;"']+|"[^"]*"|'[^']*')*)[^]*/, '$1');
    if (rest[value.length] === ';') this.at -= rest.length - value.length;
    const script = isConstant && PRELOADED_SCRIPT.exec(value.trim());
    if (script) return { kind: 'class', name, type: rootedPath(script[1], this.id) };
    // A variable with no colon may be given anything later, whatever it starts as.
    const known = type ?? (colon || isConstant ? inferredType(value.trim().replace(/:$/, '')) : '');
    return { kind: isConstant ? 'constant' : 'property', name, type: known };
  }

  private openClass(id: string): string {
    if (this.open.length > MAX_NESTING) throw new Unreadable();
    const owner: GameClass = { id, parent: 'RefCounted', members: [] };
    this.readParent(owner);
    this.classes.push(owner);
    this.open.push({ owner });
    return id;
  }
}

/** A string of several lines may hold anything at a line's start. */
function* withoutLongStrings(text: string): Pausing<string> {
  if (!text.includes('"""') && !text.includes("'''")) return text;
  let code = '';
  let copied = 0;
  for (let at = 0, found; (found = nextMark(LONG_STRING, text, at));) {
    const end = LONG_STRING.lastIndex;
    if (/^(?:"""|''')/.test(found[0])) [code, copied] = [`${code}${text.slice(copied, found.index)}""`, end];
    if (isPauseBetween(at, end)) yield;
    at = end;
  }
  return code + text.slice(copied);
}

export function* readGDScript(id: string, source: string): Pausing<ReadScript> {
  const text = yield* withoutLongStrings(source);
  const reader = new GDScriptReader(id, text);
  yield* reader.read();
  return { classes: reader.classes, heads: reader.heads, text, isCSharp: false };
}
