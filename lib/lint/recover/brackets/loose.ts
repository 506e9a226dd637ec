import { NO_ITEMS } from '@/lib/collections';
import { MAX_BRACKET_DEPTH, type Line } from '@/lib/script';

export interface LooseBracket {
  type: 'unclosed' | 'unopened' | 'nesting';
  at: number;
  /** The ASCII form of the opening bracket of its pair. */
  opener: string;
}

const BRACKET = /[()[\]{}（）［］｛｝]/g;
const OPENERS = '([{（［｛';
const CLOSERS = ')]}）］｝';
const SMILEY_EYES = /[:;=]['’]?[-^o]?$|\^_?\^$/;
const LIST_MARKER = /(?:^|[\s\]]|\\n)(?:\d{1,2}|[a-z]|[ivx]{2,4})$/i;

const WORDS = '[^()[\\]{}（）［］｛｝\\\\]*';
/** Most lines have no brackets, or only simple pairs, which one pattern settles. */
const PLAINLY_PAIRED = new RegExp(
  `^${WORDS}(?:(?:\\[${WORDS}(?:\\(${WORDS}\\))?\\]|\\(${WORDS}\\)|\\{\\{${WORDS}\\}\\}|\\[\\[${WORDS}\\]\\])${WORDS})*$`,
);
const MAX_GLANCED_LENGTH = 1000;

const kindOf = (brackets: string, bracket: string): number => brackets.indexOf(bracket) % 3;

export const closerFor = (opener: string): string => CLOSERS[OPENERS.indexOf(opener)];

/** A smiley, list marker or quoted bracket may pair up, but need not. */
function isOptional(line: Line, at: number): boolean {
  const { text } = line;
  const mark = text[at];
  const before = text.slice(Math.max(line.body, at - 5), at);
  const after = text.slice(at + 1, at + 4);
  if (/["'“‘]$/.test(before) && /^["'”’]/.test(after)) return true;
  if (SMILEY_EYES.test(before) && (mark === ')' || mark === '(' || !/^[\w[{#/]/.test(after))) return true;
  if (mark !== '(' && mark !== ')') return false;
  if (/(?:^|\s)$/.test(before) && /^-?[:;=](?:\s|$)/.test(after)) return true;
  if (mark === '(') return /^\(*(?:\s|$)/.test(after) && (after[0] === '(' || before.endsWith('('));
  return LIST_MARKER.test(before) || after[0] === ')' || before.endsWith('))');
}

/** Pairs one line's brackets as they are met. A kind is 0 for round, 1 for square and 2 for curly. */
class Pairing {
  private readonly loose: LooseBracket[] = [];
  private readonly open: number[] = [];
  private lastPaired = -1;
  /** In "(so :) there)" the smiley takes the opening bracket, and the real closer is then not loose. */
  private takenBySmileys = 0;

  constructor(private readonly line: Line) {}

  /** False past the limit. */
  opens(at: number): boolean {
    return this.open.push(at) <= MAX_BRACKET_DEPTH;
  }

  closes(at: number, kind: number): void {
    const { line, open } = this;
    const partner = open.findLastIndex((each) => kindOf(OPENERS, line.text[each]) === kind);
    const isInnermost = partner >= 0 && partner === open.length - 1;
    const isLaughter = kind === 0 && line.text[at - 1] === ')' && this.lastPaired !== at - 1;
    if (!isInnermost && (isLaughter || isOptional(line, at))) return;
    if (partner >= 0) {
      this.abandon(partner + 1);
      open.pop();
      this.lastPaired = at;
      if (kind === 0 && line.text[at + 1] !== ')' && isOptional(line, at)) this.takenBySmileys++;
    } else if (kind === 0 && this.takenBySmileys > 0) {
      this.takenBySmileys--;
    } else {
      this.loose.push({ type: 'unopened', at, opener: OPENERS[kind] });
    }
  }

  finish(): LooseBracket[] {
    this.abandon(0);
    return this.loose.sort((a, b) => a.at - b.at);
  }

  private abandon(from: number): void {
    for (const at of this.open.splice(from)) {
      const opener = OPENERS[kindOf(OPENERS, this.line.text[at])];
      if (!isOptional(this.line, at)) this.loose.push({ type: 'unclosed', at, opener });
    }
  }
}

/** The brackets in a spoken line that have no partner. Expressions answer for their own. */
export function looseBrackets(line: Line): readonly LooseBracket[] {
  const { text } = line;
  if (text.length < MAX_GLANCED_LENGTH && PLAINLY_PAIRED.test(text)) return NO_ITEMS;

  // A value that was left open runs on to the end of the next one.
  const frames = line.code.flatMap(({ frame, role, expression: { fault, source } }) =>
    frame && role !== 'stray' && !(role === 'value' && fault && source.includes('{{', 1)) ? [frame] : [],
  );
  const codeEnds = new Map(frames.map(({ start, end }) => [start, end]));
  const pairing = new Pairing(line);
  for (BRACKET.lastIndex = line.body; BRACKET.test(text);) {
    const at = BRACKET.lastIndex - 1;
    const closing = kindOf(CLOSERS, text[at]);
    if (codeEnds.has(at)) BRACKET.lastIndex = codeEnds.get(at)!;
    else if (text[at - 1] === '\\' && '[]'.includes(text[at])) continue;
    else if (closing >= 0) pairing.closes(at, closing);
    else if (!pairing.opens(at)) return [{ type: 'nesting', at, opener: text[at] }];
  }
  return pairing.finish();
}
