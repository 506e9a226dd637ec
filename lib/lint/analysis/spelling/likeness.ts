import { COSTS, editCost, fold } from '@/lib/slips';

/** What each misspelt key was meant to be. */
export type Misspellings = ReadonlyMap<string, string>;

const VOWEL = /[aeiouy]/;
/** In scripts with no alphabet, one other character is another word. */
const ALPHABETIC = /^[a-z\u0370-\u052f]+$/;
/** Up to this length, names such as Mira and Mina are too often one letter apart on purpose. */
const SHORT = 5;
const LONG = 6;

/** A number or a lone letter tells `Guard 1` from `Guard 2`, and `plan_a` from `plan_b`. */
const marksOf = (name: string): string => (name.toLowerCase().match(/\d+|(?<![\p{L}])\p{L}(?![\p{L}])/gu) ?? []).join();

/** One letter typed at the wrong place. In a long name that is hardly ever meant. */
function hasMovedLetter(a: string, b: string): boolean {
  if (a.length !== b.length || a.length <= LONG) return false;
  let [start, end] = [0, a.length];
  while (a[start] === b[start]) start++;
  while (a[end - 1] === b[end - 1]) end--;
  const rotated = (name: string): string => name.slice(start + 1, end) + name[start];
  return rotated(a) === b.slice(start, end) || rotated(b) === a.slice(start, end);
}

/** Whether `typed` is likelier a slip for `meant` than a name of its own. */
export function isSlipFor(typed: string, meant: string): boolean {
  const [a, b] = [fold(typed), fold(meant)];
  if (a === b) return a !== '';
  const cost = editCost(a, b);
  if ((cost === null && !hasMovedLetter(a, b)) || b.length < 3 || marksOf(typed) !== marksOf(meant)) return false;
  if (cost === null) return true;
  let at = 0;
  while (a[at] === b[at]) at++;
  const changed = a.length === b.length ? a[at] + b[at] : (a.length > b.length ? a : b)[at];
  if (!ALPHABETIC.test(changed)) return false;
  if (cost === COSTS.doubled) return true;
  if (b.length === 3) return false;
  // An ending makes a plural, or Daniela of Daniel.
  if (a.length > b.length) return at < b.length || !(VOWEL.test(changed) || changed === 's');
  if (a.length < b.length) return at < a.length ? b.length > 4 || at > 0 : changed !== 's' && b.length > SHORT;
  const isVowelChange = VOWEL.test(a[at]) && VOWEL.test(b[at]);
  if (cost === COSTS.nearKey) return b.length > SHORT || (!isVowelChange && at > 0);
  return b.length > SHORT && !(isVowelChange && at >= b.length - 2);
}
