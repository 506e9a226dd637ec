import { caretAt, lineAround } from '@/lib/editing/change';
import { completionsAt, MAX_DOCKED, type Vocabulary } from '@/lib/editing/completions';
import { engineMemberNames } from '@/lib/godot/engine';
import { wordsStartingWith } from '@/lib/godot/notation';
import type { LintProblem } from '@/lib/lint';
import { editsOf } from '@/lib/problems';
import { isSpoken, isStatement, KNOWN_TAGS, opensBlock, readLine, type Line } from '@/lib/script';
import { applyEdits, insertion, type TextEdit } from '@/lib/text/edits';
import { openBrackets, type OpenBracket } from './open-brackets';
import { calleeAt } from './open-call';

/** Stands for any word or value. It is too long to be taken for a slip in a word that it lengthens. */
const ANY = 'xyzw';

const beforeAny = (starts: string): string[] => starts.split(',').map((start) => start + ANY);

const LINE_STARTS = [
  'else',
  ...beforeAny('~ ,=> ,- ,| ,if ,elif ,while ,match ,when ,do ,set ,$> ,using ,import "res://a.dialogue" as '),
];
const TAG_VALUES = { nothing: '', options: '', number: '=1', colour: '=red', text: `=${ANY}` };

/** The language's longer signs, any of which may be half typed. */
const IMPORT_SIGNS = beforeAny('" as ');
const CODE_SIGNS = beforeAny(' and , or , in , not ,(not ,&& ,|| ,== ,!= ,?.,&"');
const SPEECH_SIGNS = [
  ...beforeAny(' => ,{{,[#,[ID:,[if ,[else],[do ,[set ,[$> '),
  ...[...KNOWN_TAGS.values()].map(({ name, takes }) => `[${name}${TAG_VALUES[takes]}]`),
];

/** What may come after a name, after any other code, in a bracket in speech, and after all the closers. */
const AFTER_NAME = ['(', ...beforeAny(' = ,.'), `.${ANY}(`];
const AFTER_CODE = [...beforeAny(' , == ,: '), '0'];
const IN_BRACKET = [...beforeAny(' ,|'), '1'];
const AFTER_CLOSERS = beforeAny(' = ,: , as ');

const NAME_END = /(?:^|[^\p{L}\p{N}_])[\p{L}_][\p{L}\p{N}_]*$/u;
const BEGUN_CLOSER = /(?:\[(?:\/\w*)?| ?\/| )$/;
/** How many ways to finish a word are taken from each source. */
const TRIED = 2;

/** What some of `wholes` still lack, where `typed` ends with their start. Those that have got furthest are chosen. */
function restsOf(typed: string, wholes: readonly string[]): string[] {
  return wholes
    .map((whole) => {
      let length = whole.length - 1;
      while (length > 0 && !typed.endsWith(whole.slice(0, length))) length--;
      return { begun: whole.slice(0, length), rest: whole.slice(length) };
    })
    .filter(({ begun }) => begun.trim() !== '')
    .sort((a, b) => b.begun.length - a.begun.length)
    .slice(0, TRIED)
    .map(({ rest }) => rest);
}

/** The ways in which a writer could go on at a cursor. */
export class Continuations {
  private readonly lineSoFar: string;
  private readonly rest: string;
  private readonly newLine: string;

  constructor(
    private readonly text: string,
    private readonly cursor: number,
    private readonly vocabulary: Vocabulary,
  ) {
    const { start, end } = lineAround(text, cursor);
    this.lineSoFar = text.slice(start, cursor);
    this.rest = text.slice(cursor, end);
    this.newLine = `\n${/^\s*/.exec(this.lineSoFar)![0]}`;
  }

  /** Each finishes the line, and adds the body or the scene's end that it may lack. Those with code that cannot be read are left out. */
  *all(problems: readonly LintProblem[]): Generator<TextEdit[]> {
    const seen = new Set<string>();
    const next = this.nextStatement();
    const endsScene = (!next || next.kind === 'cue') && problems.some(({ code }) => code === 'broken_flow');
    for (const typed of this.lineEndings(problems)) {
      const line = readLine(this.lineSoFar + typed + this.rest, this.vocabulary.version);
      const isUnreadable = line.code.some(({ end, expression }) => expression.fault && end >= this.lineSoFar.length);
      if (seen.has(typed) || (typed !== '' && isUnreadable)) continue;
      seen.add(typed);
      const below = (next && next.depth > line.depth ? '' : this.bodyFor(line)) + (endsScene ? '\n=> END' : '');
      if (typed + below !== '') yield this.edits(typed, below);
    }
  }

  private edits(typed: string, below: string): TextEdit[] {
    if (this.rest === '' || below === '') return [insertion(this.cursor, typed + below)];
    return [insertion(this.cursor, typed), insertion(this.cursor + this.rest.length, below)];
  }

  /** The likeliest first, and lazily, since the first few end most problems. */
  private *lineEndings(problems: readonly LintProblem[]): Generator<string> {
    const { lineSoFar } = this;
    const { version } = this.vocabulary;
    const inner = openBrackets(lineSoFar, version).at(-1);
    const isInCode = inner?.holdsCode ?? !isSpoken(readLine(lineSoFar + ANY, version));
    const begun = lineSoFar.trimStart();
    const lostCues = problems.flatMap(({ code, subject }) => (code === 'unknown_jump' ? `~ ${subject}` : []));
    const starts = [...lostCues.filter(() => begun !== '').slice(0, TRIED), ...LINE_STARTS];
    const words = [...this.namesBegun(), '', ANY];

    for (const word of words) yield* this.closed(word);
    for (const start of starts) if (start.startsWith(begun)) yield* this.closed(start.slice(begun.length));
    const signs = begun.startsWith('import ') ? IMPORT_SIGNS : isInCode ? CODE_SIGNS : SPEECH_SIGNS;
    for (const rest of restsOf(lineSoFar, signs)) yield* this.closed(rest);
    const names = isInCode ? words.filter((word) => NAME_END.test(lineSoFar + word)) : [];
    for (const after of AFTER_NAME) for (const name of names) yield* this.closed(name + after);
    for (const after of isInCode ? AFTER_CODE : inner ? IN_BRACKET : [` ${ANY}`]) yield* this.closed(after);
    if (inner || /[\]}]$/.test(lineSoFar) || begun.startsWith('import'))
      for (const word of words)
        for (const closed of this.closed(word)) yield* AFTER_CLOSERS.map((after) => closed + after);
    for (const { fixes } of problems.slice(0, TRIED))
      for (const fix of fixes) for (const added of this.onlyAdded(editsOf(fix))) yield* this.closed(added);
  }

  private namesBegun(): string[] {
    // `set` may call a method too, though none is offered after it.
    const text = this.lineSoFar.replace(/\bset /, 'do  ') + this.rest;
    const cursor = this.lineSoFar.length;
    const { items } = completionsAt(text, caretAt(cursor), this.vocabulary, MAX_DOCKED);
    const rests = items.flatMap(({ label, change: { edit } }) => {
      const typed = text.slice(edit.start, cursor);
      return typed !== '' && edit.end === cursor && label.startsWith(typed) ? label.slice(typed.length) : [];
    });
    return (rests.length > 0 ? rests : this.membersBegun()).slice(0, TRIED);
  }

  /** A value of no known type has no completions, and may have any member that the game or the engine spells. */
  private membersBegun(): string[] {
    const usage = this.vocabulary.outline.code?.context.names.game?.usage;
    const begun = /[\w)\]]\.(\w+)$/.exec(this.lineSoFar)?.[1];
    if (!usage || !begun) return [];
    const names = [...engineMemberNames(begun), ...wordsStartingWith(usage.words, begun)];
    return names.flatMap((name) => name.slice(begun.length) || []);
  }

  /** What a fix writes at the cursor, if it does nothing else. */
  private onlyAdded(edits: readonly TextEdit[]): string[] {
    const { text, cursor } = this;
    const edited = applyEdits(text, edits);
    const added = edited.slice(cursor, cursor + edited.length - text.length);
    return edited === applyEdits(text, [insertion(cursor, added)]) && !added.includes('\n') ? [added] : [];
  }

  /** `typed` and the closers that it needs. A tag or a smiley may stay open, and the rest of the line may hold the outer ones. */
  private closed(typed: string): string[] {
    const lineSoFar = this.lineSoFar + typed;
    const [begun] = BEGUN_CLOSER.exec(lineSoFar) ?? [''];
    const lacking = this.closersOf(lineSoFar.slice(0, lineSoFar.length - begun.length));
    const isBegun = lacking[0]?.startsWith(begun);
    const closers = isBegun ? [lacking[0].slice(begun.length), ...lacking.slice(1)] : this.closersOf(lineSoFar);
    const brackets = closers.findIndex((closer) => closer.startsWith('[/'));
    const atEnd = [closers.length, Math.max(0, brackets)];
    const counts = this.rest === '' ? atEnd : [0, ...closers.map((_, index) => index + 1)];
    return counts.map((count) => typed + closers.slice(0, count).join(''));
  }

  private closersOf(lineSoFar: string): string[] {
    const openIn = (text: string): OpenBracket[] => openBrackets(text, this.vocabulary.version).reverse();
    const closers = openIn(lineSoFar).map((bracket) => this.argumentsLacking(lineSoFar, bracket) + bracket.closer);
    // Closing "[if x" opens a tag, which needs closing in its turn.
    return [...closers, ...openIn(lineSoFar + closers.join('')).map(({ closer }) => closer)];
  }

  private argumentsLacking(lineSoFar: string, { at, commas }: OpenBracket): string {
    const context = this.vocabulary.outline.code?.context;
    const needed = (context && calleeAt(lineSoFar, at, context))?.params.filter(({ isOptional }) => !isOptional) ?? [];
    const first = needed.length > 0 && at === lineSoFar.length - 1 ? ANY : '';
    return first + `, ${ANY}`.repeat(Math.max(0, needed.length - commas - 1));
  }

  private bodyFor(line: Line): string {
    if (!opensBlock(line) || line.kind === 'response') return '';
    const inside = `${this.newLine}\t`;
    return line.kind === 'match' ? `${inside}when ${ANY}${inside}\t${ANY}` : inside + ANY;
  }

  private nextStatement(): Line | undefined {
    const { text } = this;
    for (let at = this.cursor + this.rest.length + 1; at <= text.length;) {
      const { end } = lineAround(text, at);
      const line = readLine(text.slice(at, end), this.vocabulary.version);
      if (isStatement(line)) return line;
      at = end + 1;
    }
    return undefined;
  }
}
