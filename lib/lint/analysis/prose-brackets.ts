import { MAX_BRACKET_DEPTH, type Line } from '@/lib/script';

export interface LooseBracket {
  type: 'unclosed' | 'unopened' | 'nesting';
  at: number;
  /** The ASCII form of the opening bracket of its pair. */
  opener: string;
}

const NONE: readonly LooseBracket[] = [];
const BRACKET = /[()[\]{}（）［］｛｝]/g;
const OPENERS = '([{（［｛';
const CLOSERS = ')]}）］｝';
const SMILEY_EYES = /[:;=]['’]?[-^o]?$|\^_?\^$/;
const LIST_MARKER = /(?:^|\s)(?:\d{1,2}|[a-z]|[ivx]{2,4})$/i;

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

/** The brackets in a spoken line that have no partner. Expressions answer for their own. */
export function looseBrackets(line: Line): readonly LooseBracket[] {
  const { text } = line;
  BRACKET.lastIndex = line.body;
  if (!BRACKET.test(text)) return NONE;

  const codeEnds = line.code.length > 0 ? new Map<number, number>() : null;
  for (const { frame, role } of line.code) if (frame && role !== 'stray') codeEnds!.set(frame.start, frame.end);
  const loose: LooseBracket[] = [];
  const open: number[] = [];
  const kindAt = (at: number): number => OPENERS.indexOf(text[at]) % 3;
  const leaveOpen = (from: number): void => {
    for (const at of open.splice(from)) {
      if (!isOptional(line, at)) loose.push({ type: 'unclosed', at, opener: OPENERS[kindAt(at)] });
    }
  };
  let lastClosed = -1;
  let spareClosers: number[] = [];
  do {
    const at = BRACKET.lastIndex - 1;
    const codeEnd = codeEnds?.get(at);
    const kind = CLOSERS.indexOf(text[at]) % 3;
    if (codeEnd) {
      BRACKET.lastIndex = codeEnd;
    } else if (text[at - 1] === '\\' && (text[at] === '[' || text[at] === ']')) {
      continue;
    } else if (kind < 0) {
      if (open.push(at) > MAX_BRACKET_DEPTH) return [{ type: 'nesting', at, opener: OPENERS[kindAt(at)] }];
    } else if (open.length > 0 && kindAt(open[open.length - 1]) === kind) {
      open.pop();
      if (kind === 0) spareClosers.push((lastClosed = at));
    } else if (!isOptional(line, at) && !(kind === 0 && text[at - 1] === ')' && lastClosed !== at - 1)) {
      const partner = open.findLastIndex((each) => kindAt(each) === kind);
      // In "(so :) there)" the smiley took this bracket's partner.
      const wasTaken =
        kind === 0 &&
        spareClosers.some(
          (each) => SMILEY_EYES.test(text.slice(each - 3, each)) || LIST_MARKER.test(text.slice(each - 3, each)),
        );
      spareClosers = [];
      if (partner >= 0) {
        leaveOpen(partner + 1);
        open.pop();
      } else if (!wasTaken) {
        loose.push({ type: 'unopened', at, opener: OPENERS[kind] });
      }
    }
  } while (BRACKET.test(text));
  if (open.length > 0) leaveOpen(0);
  return loose.length > 1 ? loose.sort((a, b) => a.at - b.at) : loose;
}
