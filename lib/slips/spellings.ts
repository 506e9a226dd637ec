import { COSTS, editCost } from './costs';
import { isSymbol, plainForm } from './fold';
import { shareKey } from './keys';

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
  cost: number;
  /** No space parts it from what follows. */
  isGlued: boolean;
  /** The first letter of what follows, where the keyboard made it a capital. `end` is then past that too. */
  lowered?: string;
}

/** The first characters at some place, folded. */
export interface Typed {
  text: string;
  from: number;
  folded: string;
  /** Where each folded character ends in the text. */
  ends: number[];
}

const MAX_FOLDED = 10;
const MAX_SCANNED = 24;
/** No words start with a lone sign, a comma, or a small letter before a capital. */
const STRAY_KEY = /^(?:[!-/:;?@[-`{-~©®€£](?: |$)|[,;]|\.[^.\d]|[a-z][A-ZÀ-ÞА-Я])/;

export function typedAt(text: string, from: number): Typed {
  const typed: Typed = { text, from, folded: '', ends: [] };
  const limit = Math.min(text.length, from + MAX_SCANNED);
  for (let at = from; at < limit && typed.folded.length < MAX_FOLDED; at++) {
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

function slipCost(written: string, key: string): number | null {
  if (written === key) return 0;
  // Two spaces type a full stop.
  return written === `${key}.` || written === key + key ? COSTS.doubled : editCost(written, key);
}

function spellingOf({ text, from, folded, ends }: Typed, length: number, marker: string, key: string): Spelling | null {
  // A character that folds into several is taken whole or not at all.
  if (length === 0 || length > folded.length || ends[length - 1] === ends[length]) return null;
  const written = folded.slice(0, length);
  const edit = slipCost(written, key);
  if (edit === null) return null;

  const last = skipWhile(text, ends[length - 1], ['']);
  const takesSpace = marker.endsWith(' ');
  const end = takesSpace ? skipWhile(text, last, ['', ' ']) : last;
  const isGlued = takesSpace && end === last && end < text.length;
  const isSplit = /\S\s/.test(text.slice(from, last)) && !marker.includes(' i');
  const cost = edit + (isGlued || isSplit ? COSTS.spacing : 0);
  if (edit === 0) {
    if (isGlued && STRAY_KEY.test(text.slice(end, end + 2)))
      return { end, likeness: 'edited', cost: COSTS.whole + COSTS.rarer, isGlued };
    // Any longer word starts with something, so running on counts as the one edit.
    const runsOn = isGlued && isWordCharacter(written.at(-1)) && isWordCharacter(text[end]);
    return runsOn
      ? { end, likeness: 'edited', cost: isSplit ? COSTS.doubled : COSTS.dropped, isGlued }
      : { end, likeness: 'folded', cost, isGlued };
  }
  const hasLetters = [...written].some(isWordCharacter);
  // A key beside the space bar, struck for it, is the only edit that leaves a word glued.
  const replacesSpace = isGlued && length === key.length + 1 && written.startsWith(key);
  if (isGlued && !replacesSpace && (hasLetters || key.length === 1)) return null;
  if (isSplit && hasLetters && !(written.endsWith(key) && (isSymbol(written[0]) || written === key + key))) return null;
  if (key.length > 1 || length > 1) return { end, likeness: 'edited', cost, isGlued };
  return /\p{L}/u.test(written) && !shareKey(written, key) ? null : { end, likeness: 'replaced', cost, isGlued };
}

/** Every way in which the text starts with `marker` after at most one slip. */
export function spellingsOf(typed: Typed, marker: string): Spelling[] {
  const key = marker.toLowerCase().replaceAll(' ', '');
  const start = typed.folded.slice(0, 2);
  if (key.length > 1 && !start.includes(key[0]) && !start.includes(key[1])) return [];
  const { length } = key;
  const lengths = [length, length + 1, length - 1, length + 2, ...(length > 2 ? [length * 2] : [])];
  return lengths.flatMap((each) => spellingOf(typed, each, marker, key) ?? []);
}

/** For a marker before a name: after a stray full stop, the keyboard also makes the name's first letter a capital. */
export const withLowered = (text: string, spellings: Spelling[]): Spelling[] =>
  spellings.flatMap((spelling) => {
    const { end, cost } = spelling;
    const [name] = (text.startsWith('. ', end - 2) && /^[A-Z](?![A-Z])\w*\.?/.exec(text.slice(end))) || [];
    if (!name) return [spelling];
    // An autoload's name has a capital of its own.
    const lean = name.endsWith('.') || /.[A-Z]/.test(name) ? COSTS.spacing : -COSTS.spacing;
    return [spelling, { ...spelling, end: end + 1, cost: cost + lean, lowered: name[0].toLowerCase() }];
  });
