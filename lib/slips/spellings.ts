import { isSymbol, plainForm } from './fold';

/**
 * How near written text is to a piece of syntax.
 * - `folded`: the same but for case, accents, width and spaces.
 * - `edited`: one insertion, deletion, substitution or swap away, with some of the syntax left.
 * - `replaced`: another word or symbol stands in its place.
 * - `missing`: nothing stands in its place.
 * - `begun` and `unfinished`: the line stops within it, or straight after it.
 */
export type Likeness = 'folded' | 'edited' | 'replaced' | 'missing' | 'begun' | 'unfinished';

/** A way to read the text at some place as a marker. */
export interface Spelling {
  /** Just past what was written for the marker, and for its space if it ends with one. */
  end: number;
  likeness: Likeness;
  /** How unlikely the slip is, from 0 to about 1. It only ranks guesses. */
  cost: number;
  /** No space parts it from what follows. */
  isGlued: boolean;
}

/** The first characters at some place, folded. */
export interface Typed {
  text: string;
  from: number;
  folded: string;
  /** Where each folded character ends in the text. */
  ends: number[];
}

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const LONGEST_MARKER = 7;
const MAX_SCANNED = 24;

export const COSTS = { spacing: 0.1, doubled: 0.5, dropped: 0.6, nearKey: 0.7, substituted: 0.8, stray: 0.9, whole: 1 };

function areNearKeys(a: string, b: string): boolean {
  const [rowA, rowB] = [a, b].map((key) => KEY_ROWS.findIndex((row) => row.includes(key)));
  if (rowA < 0 || rowB < 0 || Math.abs(rowA - rowB) > 1) return false;
  return Math.abs(KEY_ROWS[rowA].indexOf(a) + rowA / 2 - KEY_ROWS[rowB].indexOf(b) - rowB / 2) <= 1;
}

/** The cost of the one edit that makes `meant` of `typed`, or null when it takes none or several. */
export function editCost(typed: string, meant: string): number | null {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const agree = (typedSkip: number, meantSkip: number): boolean =>
    typed.slice(at + typedSkip) === meant.slice(at + meantSkip);
  switch (typed.length - meant.length) {
    case 1:
      return !agree(1, 0) ? null : typed[at] === typed[at - 1] ? COSTS.doubled : COSTS.stray;
    case -1:
      return agree(0, 1) ? COSTS.dropped : null;
    case 0:
      if (at === typed.length) return null;
      if (typed[at] === meant[at + 1] && typed[at + 1] === meant[at] && agree(2, 2)) return COSTS.doubled;
      if (!agree(1, 1)) return null;
      if (isSymbol(typed[at]) !== isSymbol(meant[at])) return COSTS.whole;
      return areNearKeys(typed[at], meant[at]) ? COSTS.nearKey : COSTS.substituted;
    default:
      return null;
  }
}

export function typedAt(text: string, from: number): Typed {
  const typed: Typed = { text, from, folded: '', ends: [] };
  const limit = Math.min(text.length, from + MAX_SCANNED);
  for (let at = from; at < limit && typed.folded.length <= LONGEST_MARKER; at++) {
    const plain = plainForm(text[at]).toLowerCase();
    if (plain === ' ') continue;
    typed.folded += plain;
    while (typed.ends.length < typed.folded.length) typed.ends.push(at + 1);
  }
  return typed;
}

function skipWhile(text: string, from: number, forms: readonly string[]): number {
  while (from < text.length && forms.includes(plainForm(text[from]))) from++;
  return from;
}

const isWordCharacter = (character = ''): boolean => character > ' ' && (character === '_' || !isSymbol(character));

function spellingOf({ text, from, folded, ends }: Typed, length: number, marker: string, key: string): Spelling | null {
  // A character that folds into several is taken whole or not at all.
  if (length === 0 || length > folded.length || ends[length - 1] === ends[length]) return null;
  const written = folded.slice(0, length);
  const edit = written === key ? 0 : editCost(written, key);
  if (edit === null) return null;

  const last = skipWhile(text, ends[length - 1], ['']);
  const takesSpace = marker.endsWith(' ');
  const end = takesSpace ? skipWhile(text, last, ['', ' ']) : last;
  const isGlued = takesSpace && end === last && end < text.length;
  const isSplit = /\S\s/.test(text.slice(from, last)) && !marker.includes(' i');
  const cost = edit + (isGlued || isSplit ? COSTS.spacing : 0);
  const hasLetters = [...written].some(isWordCharacter);
  if (edit === 0) {
    const runsOn = isGlued && isWordCharacter(written.at(-1)) && isWordCharacter(text[end]);
    if (!runsOn) return { end, likeness: 'folded', cost, isGlued };
    // Any longer word starts with something, so this counts as the one edit.
    return text.slice(from, last).replace(' ', '') === key
      ? { end, likeness: 'edited', cost: COSTS.dropped, isGlued }
      : null;
  }
  // A key beside the space bar, struck for it, is the only edit that leaves a word glued.
  const replacesSpace = isGlued && written.startsWith(key);
  if (isGlued && !replacesSpace && (hasLetters || key.length === 1)) return null;
  if (isSplit && hasLetters && !(written.endsWith(key) && isSymbol(written[0]))) return null;
  if (key.length > 1 || length > 1) return { end, likeness: 'edited', cost, isGlued };
  return isSymbol(written) ? { end, likeness: 'replaced', cost, isGlued } : null;
}

/** Every way in which the text starts with `marker` after at most one slip. */
export function spellingsOf(typed: Typed, marker: string): Spelling[] {
  const key = marker.toLowerCase().replaceAll(' ', '');
  const start = typed.folded.slice(0, 2);
  if (key.length > 1 && !start.includes(key[0]) && !start.includes(key[1])) return [];
  return [key.length, key.length + 1, key.length - 1].flatMap((length) => spellingOf(typed, length, marker, key) ?? []);
}
