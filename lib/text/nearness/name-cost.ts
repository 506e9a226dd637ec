import { distance } from 'fastest-levenshtein';
import { COSTS, editCost } from './edit-cost';
import { fold, withoutRepeats } from './fold';

/** Up to this cost one slip explains a name. Above it, two names merely resemble each other. */
export const ONE_SLIP = COSTS.whole + COSTS.rarer;
/** A longer text is no name, and is near to none. */
export const MAX_NAME_LENGTH = 120;
/** Below this, any name is one edit from any other. */
export const MIN_TYPO_LENGTH = 3;
const MAX_EDITS = 3;
/** Up to this length, names such as Mira and Mina are too often one letter apart on purpose. */
const SHORT = 5;

/** A name without its style or a keyboard's full stop, so that `hasKey`, `has_key` and `Has key.` are the same. */
export const lettersOf = (name: string): string => fold(name).replace(/[-_]|\.$/g, '');

/** Those letters without held keys, pieces typed twice and emoji. */
export const skeletonOf = (letters: string): string =>
  withoutRepeats(letters.replace(/\p{Extended_Pictographic}/gu, ''));

/** One letter typed at the wrong place. In a long name that is hardly ever meant. */
function hasMovedLetter(a: string, b: string): boolean {
  if (a.length !== b.length || a.length <= SHORT + 1) return false;
  let [start, end] = [0, a.length];
  while (a[start] === b[start]) start++;
  while (a[end - 1] === b[end - 1]) end--;
  const rotated = (name: string): string => name.slice(start + 1, end) + name[start];
  return rotated(a) === b.slice(start, end) || rotated(b) === a.slice(start, end);
}

/** A few edits apart, or the start or the last words of the other: `gold` and `get_gold`. */
function resemblance(typed: string, meant: string, a: string, b: string): number {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  const allowed = Math.min(MAX_EDITS, shorter.length >> 2);
  const edits = longer.length - shorter.length > allowed ? Infinity : distance(a, b);
  if (edits <= allowed) return COSTS.whole * edits;
  const isPart = longer.startsWith(shorter) || typed.endsWith(`_${meant}`) || meant.endsWith(`_${typed}`);
  return isPart && shorter.length >= MIN_TYPO_LENGTH && shorter.length * 2 >= longer.length ? MAX_EDITS : Infinity;
}

/** How unlikely it is that someone who meant one name typed the other: 0 for the same, Infinity when not worth offering. */
export function nameCost(typed: string, meant: string, a = lettersOf(typed), b = lettersOf(meant)): number {
  if (typed === meant) return 0;
  if (typed.length > MAX_NAME_LENGTH || a === '' || b === '') return Infinity;
  if (a === b) return editCost(typed, meant) === null ? COSTS.spacing : COSTS.spacing / 2;
  // One slip cannot change both ends of a name, which rules out most of a game's thousands at little cost.
  if (a[0] !== b[0] && a[a.length - 1] !== b[b.length - 1]) return Infinity;
  if (Math.max(typed.length, meant.length) < MIN_TYPO_LENGTH) return Infinity;
  const edit = editCost(typed, meant) ?? (editCost(a, b) ?? Infinity) + COSTS.rarer;
  if (edit <= ONE_SLIP) return edit;
  if (hasMovedLetter(a, b) || (a.length > b.length && skeletonOf(a) === skeletonOf(b))) return ONE_SLIP;
  return resemblance(typed, meant, a, b);
}

const VOWEL = /[aeiouy]/;
/** In scripts with no alphabet, one other character is another word. */
const ALPHABETIC = /^[a-z\u0370-\u052f]+$/;

/** A number or a lone letter tells `Guard 1` from `Guard 2`, and `plan_a` from `plan_b`. */
const marksOf = (name: string): string => (name.toLowerCase().match(/\d+|(?<!\p{L})\p{L}(?!\p{L})/gu) ?? []).join();

/** Whether `typed` is likelier a slip for `meant` than a name of its own, where nothing else says that it is wrong. */
export function isSurelySlip(typed: string, meant: string): boolean {
  const [a, b] = [lettersOf(typed), lettersOf(meant)];
  if (a === b) return a !== '' && typed !== meant;
  const cost = editCost(a, b);
  if ((cost === null && !hasMovedLetter(a, b)) || b.length < MIN_TYPO_LENGTH) return false;
  if (marksOf(typed) !== marksOf(meant)) return false;
  if (cost === null) return true;
  let at = 0;
  while (a[at] === b[at]) at++;
  const changed = a.length === b.length ? a[at] + b[at] : (a.length > b.length ? a : b)[at];
  if (!ALPHABETIC.test(changed)) return false;
  if (cost === COSTS.doubled) return true;
  if (b.length === MIN_TYPO_LENGTH) return false;
  // An ending makes a plural, or Daniela of Daniel.
  if (a.length > b.length) return at < b.length || !(VOWEL.test(changed) || changed === 's');
  if (a.length < b.length) return at < a.length ? b.length >= SHORT || at > 0 : changed !== 's' && b.length > SHORT;
  const isVowelChange = VOWEL.test(a[at]) && VOWEL.test(b[at]);
  if (cost === COSTS.nearKey) return b.length > SHORT || (!isVowelChange && at > 0);
  // Another first letter makes `set_gold` of `get_gold`.
  return b.length > SHORT && at > 0 && !(isVowelChange && at === b.length - 1);
}
