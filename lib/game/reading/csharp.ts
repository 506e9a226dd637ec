import { withoutPauses, type Pausing } from '@/lib/pausing';
import type { Declaration, DeclaredParam, GameClass } from '../game';
import { CSHARP_HEAD_MARKS, CSHARP_MARKS, isComment, nextMark, readList, skipBlock, Unreadable } from './brackets';
import { toGDScriptType } from './csharp-types';
import { addMember, enumValues, innerId, MAX_NESTING, NAME, type MemberHead, type ReadScript } from './declarations';
import { isPauseBetween } from './stretches';

/** All that stands before a declaration's body or value. */
interface Head {
  /** Less its comments, attributes and parameters. */
  words: string;
  attributes: string;
  doc: string;
  /** The first list in round brackets that follows a name. */
  params?: string[];
  /** `{`, `=`, `;`, or the `}` of the block that it is in. Empty at the file's end. */
  stop: string;
}

const MODIFIERS =
  /^(?:(?:public|private|protected|internal|static|readonly|const|override|virtual|abstract|sealed|partial|async|new|unsafe|extern|volatile|required|delegate|this|ref|out|in|params)\s+)*/;
const TYPE_HEAD = new RegExp(
  String.raw`^(namespace|enum|class|interface|struct|record)\s+(?:(?:class|struct)\s+)?(${NAME})(?:<[^>]*>)?\s*(?::\s*([\w.]+))?`,
);
const TYPE_AND_NAME = new RegExp(String.raw`^([^]*[^\s,])\s+@?(${NAME})\s*(?:<[^<>]*>)?$`);
const FURTHER_NAME = new RegExp(String.raw`^(${NAME})\s*(?:=|$)`);
const SIGNAL_SUFFIX = /EventHandler$/;
/** Longer than any real declaration, and short enough for the patterns above. */
const MAX_HEAD = 400;
const MAX_OPERATOR = 'operator  !'.length;

const withoutModifiers = (text: string): string => text.slice(0, MAX_HEAD).replace(MODIFIERS, '');
const countMarks = (text: string, mark: string): number => text.split(mark).length - 1;

/** Joins up again the items that were parted at the comma of a `Dictionary<string, int>`. */
function joinGenerics(items: readonly string[]): string[] {
  const joined: string[] = [];
  let depth = 0;
  for (const item of items) {
    joined.push(depth > 0 ? `${joined.pop()},${item}` : item);
    const declared = item.split('=', 1)[0];
    depth += countMarks(declared, '<') - countMarks(declared, '>');
  }
  return joined;
}

function readParams(items: readonly string[]): Pick<Declaration, 'params' | 'isVariadic'> {
  const written = joinGenerics(items).map((item) => item.replace(/^\[[^\]]*\]\s*/, ''));
  const isVariadic = written[written.length - 1]?.startsWith('params ');
  const params = (isVariadic ? written.slice(0, -1) : written).map((item): DeclaredParam => {
    const [declared, value] = item.split('=');
    const [, type = '', name = 'value'] = TYPE_AND_NAME.exec(withoutModifiers(declared.trim())) ?? [];
    return { name, type: toGDScriptType(type), ...(value !== undefined && { defaultValue: '' }) };
  });
  return isVariadic ? { params, isVariadic } : { params };
}

/** Reads the heads of declarations, and passes over their bodies. */
class CSharpReader {
  readonly classes: GameClass[] = [];
  readonly heads: MemberHead[] = [];
  private at = 0;

  constructor(
    private readonly path: string,
    private readonly text: string,
  ) {}

  *readBlock(owner: GameClass | undefined, depth: number): Pausing {
    if (depth > MAX_NESTING) throw new Unreadable();
    let from = this.at;
    for (let head = this.readHead(); head.stop !== '}'; head = this.readHead()) {
      if (head.stop === '' && depth > 0) throw new Unreadable();
      if (head.stop === '') return;
      const declared = withoutModifiers(head.words);
      const type = head.stop === '{' && TYPE_HEAD.exec(declared);
      yield* type ? this.readType(type, head, owner, depth) : this.readMember(declared, head, owner, from);
      if (isPauseBetween(from, this.at)) yield;
      from = this.at;
    }
  }

  private *takeList(): Pausing<string[]> {
    const { items, end } = yield* readList(CSHARP_MARKS, this.text, this.at);
    this.at = end;
    return items;
  }

  private readHead(): Head {
    const head: Head = { words: '', attributes: '', doc: '', stop: '' };
    while (head.stop === '') {
      const mark = nextMark(CSHARP_HEAD_MARKS, this.text, this.at);
      if (!mark) break;
      const found = mark[0];
      if (!head.params && head.words.length < MAX_HEAD)
        head.words = (head.words + this.text.slice(this.at, mark.index)).trimStart();
      this.at = mark.index + found.length;
      if (found === '[') {
        const inside = withoutPauses(this.takeList()).join();
        if (head.words === '') head.attributes += ` ${inside}`;
        else if (!head.params) head.words += '[]';
      } else if (found === '(') {
        const items = withoutPauses(this.takeList());
        // Straight after the modifiers, it is a tuple type.
        if (withoutModifiers(head.words) === '') head.words += '()';
        else head.params ??= items;
      } else if (found.startsWith('///')) head.doc += found.slice(3).replace(/<[^<>]*>/g, '');
      else if (found === '=' && !head.params && /\boperator\b/.test(head.words.slice(-MAX_OPERATOR))) continue;
      else if (found.length === 1 && !isComment(found)) head.stop = found;
    }
    head.words = head.words.trimEnd();
    return head;
  }

  private *readType(type: RegExpExecArray, head: Head, owner: GameClass | undefined, depth: number): Pausing {
    const { 1: keyword, 2: name, 3: parent = '' } = type;
    if (keyword === 'namespace') return yield* this.readBlock(owner, depth + 1);
    if (keyword === 'enum') {
      const values = yield* enumValues(yield* this.takeList());
      if (owner) addMember(owner, { kind: 'enum', name, type: '', values }, head.doc);
    } else if (keyword === 'class') {
      // Godot takes the class that is named like the file for the file's script.
      const isScript = !owner && `/${this.path}`.endsWith(`/${name}.cs`);
      const id = isScript ? this.path : innerId(owner?.id ?? this.path, name);
      const read: GameClass = { id, parent: toGDScriptType(parent.replace(/.*\./, '')), members: [], isCSharp: true };
      if (owner) addMember(owner, { kind: 'class', name, type: id }, head.doc);
      else read.name = name;
      if (/\bGlobalClass\b/.test(head.attributes)) read.isGlobal = true;
      this.classes.push(read);
      yield* this.readBlock(read, depth + 1);
    } else this.at = yield* skipBlock(this.text, this.at);
  }

  private *readMember(declared: string, head: Head, owner: GameClass | undefined, start: number): Pausing {
    const values = head.stop === '=' ? yield* this.takeList() : [];
    if (head.stop === '{') this.at = yield* skipBlock(this.text, this.at);
    const [first, ...others] = joinGenerics(declared.split(','));
    const [, written, name] = TYPE_AND_NAME.exec(first.trim()) ?? [];
    if (owner && !name && head.params) this.heads.push({ owner, start });
    if (!owner || !name || /^event |\boperator\b/.test(declared)) return;
    const type = toGDScriptType(written);
    const add = (member: Declaration): void => {
      if (/\bstatic\s/.test(head.words)) member.isStatic = true;
      addMember(owner, member, head.doc);
      this.heads.push({ owner, member, start });
    };
    if (!head.params) {
      const kind = /\bconst\s/.test(head.words) ? 'constant' : 'property';
      const further = [...others, ...values.slice(1)].flatMap((item) => FURTHER_NAME.exec(item.trim())?.[1] ?? []);
      for (const each of [name, ...further]) add({ kind, name: each, type });
    } else if (!/\bdelegate\s/.test(head.words)) add({ kind: 'method', name, type, ...readParams(head.params) });
    else if (/\bSignal/.test(head.attributes))
      add({ kind: 'signal', name: name.replace(SIGNAL_SUFFIX, ''), type: '', ...readParams(head.params) });
  }
}

export function* readCSharp(path: string, text: string): Pausing<ReadScript> {
  const reader = new CSharpReader(path, text);
  yield* reader.readBlock(undefined, 0);
  return { classes: reader.classes, heads: reader.heads, text, isCSharp: true };
}

/** Gathers the parts of each partial class into one, which is its file's script if any part is. The parts take its id. */
export function joinPartials(classes: readonly GameClass[]): GameClass[] {
  const isScript = ({ id }: GameClass): boolean => id.endsWith('.cs');
  const scripts = new Map(classes.filter(isScript).map((each) => [each.name, each]));
  return classes.filter((part) => {
    const whole = scripts.get(part.name);
    if (!whole || whole === part || (isScript(part) && part.parent !== '')) return true;
    part.id = whole.id;
    whole.parent ||= part.parent;
    whole.members = whole.members.concat(part.members);
    if (part.isOpen) whole.isOpen = true;
    if (part.isGlobal) whole.isGlobal = true;
    return false;
  });
}
