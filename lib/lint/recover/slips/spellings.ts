import { COSTS, editCost, isSymbol, plainForm, shareKey } from '@/lib/text/nearness';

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
  /** The first letter of what follows, where the slip took that in too. `end` is then past it. */
  initial?: string;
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
const STRAY_KEY = /^(?:[!-/:;?@[-`{-~©®€£](?: |$)|[,;]|\.[^.\d]|[a-z_][A-ZÀ-ÞА-Я\d(<>])/;
const HELD_KEY = /(.)\1(\1+)/;

export function typedAt(text: string, from: number): Typed {
  const typed: Typed = { text, from, folded: '', ends: [] };
  const limit = Math.min(text.length, from + MAX_SCANNED);
  for (let at = from; at < limit && typed.folded.length < MAX_FOLDED; at++) {
    const plain = plainForm(text[at]).toLowerCase();
    if (plain === ' ') continue;
    // An emoji is one key.
    if (plain >= '\udc00' && plain <= '\udfff') typed.ends[typed.ends.length - 1] = at + 1;
    else typed.folded += plain;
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
  return written === `${key}.` ? COSTS.doubled : editCost(written, key);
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
    const next = text.slice(end, end + 4);
    if (isGlued && STRAY_KEY.test(next)) return { end, likeness: 'edited', cost: COSTS.whole + COSTS.rarer, isGlued };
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
  const held = HELD_KEY.exec(typed.folded)?.[2].length ?? 0;
  const lengths = [length, length + 1, length - 1, length * 2, length + held, length + held + 1];
  return lengths
    .filter((each, index) => lengths.indexOf(each) === index)
    .flatMap((each) => spellingOf(typed, each, marker, key) ?? []);
}

/** After a stray full stop, the keyboard also makes the name's first letter a capital. */
function lowered(text: string, spelling: Spelling): Spelling[] {
  const { end, cost } = spelling;
  const [name] = (text.startsWith('. ', end - 2) && /^[A-Z](?![A-Z])\w*\.?/.exec(text.slice(end))) || [];
  if (!name) return [];
  // An autoload's name has a capital of its own.
  const lean = name.endsWith('.') || /.[A-Z]/.test(name) ? COSTS.spacing : -COSTS.spacing;
  return [{ ...spelling, end: end + 1, cost: cost + lean, initial: name[0].toLowerCase() }];
}

/** As in `dog ive()`. Only a name that the file knows makes this likelier than a stray letter. */
function spacedLate({ text, from }: Typed, marker: string): Spelling[] {
  const at = from + marker.length - 1;
  return text.startsWith(marker.trimEnd(), from) && /^\w \w/.test(text.slice(at, at + 3))
    ? [{ end: at + 2, likeness: 'edited', cost: COSTS.unheardOf, isGlued: false, initial: text[at] }]
    : [];
}

/** The spellings of a marker that a space and a name follow, where the slip may reach into the name's first letter. */
export function spellingsBeforeName(typed: Typed, marker: string): Spelling[] {
  const spellings = spellingsOf(typed, marker);
  if (spellings.length === 0 || !marker.endsWith(' ')) return spellings;
  return [...spellings, ...spellings.flatMap((each) => lowered(typed.text, each)), ...spacedLate(typed, marker)];
}
