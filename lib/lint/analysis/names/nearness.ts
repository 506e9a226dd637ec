import { distance } from 'fastest-levenshtein';
import { COSTS, editCost } from '@/lib/slips/costs';

const MIN_TYPO_LENGTH = 3;
const MAX_LENGTH = 60;
const MAX_EDITS = 3;

const folded = (name: string): string => name.toLowerCase().replaceAll('_', '');

const CASE_BIT = 32;

/** One slip cannot change both ends of a name, which rules out most of a game's thousands at little cost. */
const sharesAnEnd = (a: string, b: string): boolean =>
  ((a.charCodeAt(0) ^ b.charCodeAt(0)) & ~CASE_BIT) === 0 ||
  ((a.charCodeAt(a.length - 1) ^ b.charCodeAt(b.length - 1)) & ~CASE_BIT) === 0;

/** How unlikely it is that one slip, or another style such as `hasKey` for `has_key`, made `typed` of `meant`. */
export function slipCost(typed: string, meant: string): number | null {
  if (typed === meant || Math.abs(typed.length - meant.length) > MAX_EDITS || !sharesAnEnd(typed, meant)) return null;
  const [written, wanted] = [folded(typed), folded(meant)];
  const edit = editCost(typed, meant);
  if (written === wanted) return edit === null ? COSTS.spacing : COSTS.spacing / 2;
  if (Math.max(typed.length, meant.length) < MIN_TYPO_LENGTH) return null;
  const loose = editCost(written, wanted);
  return edit ?? (loose && loose + COSTS.doubled);
}

/** `slipCost`, or more for a name that is a few edits away, or that has a word more or less: `get_gold` for `gold`. */
export function resemblance(typed: string, meant: string): number | null {
  if (typed === meant || typed.length > MAX_LENGTH || !sharesAnEnd(typed, meant)) return null;
  const slip = slipCost(typed, meant);
  if (slip !== null) return slip;
  const [shorter, longer] = typed.length < meant.length ? [typed, meant] : [meant, typed];
  const allowed = Math.min(MAX_EDITS, shorter.length >> 2);
  const edits = longer.length - shorter.length > allowed ? Infinity : distance(folded(typed), folded(meant));
  if (edits <= allowed) return COSTS.whole * Math.max(2, edits);
  const isPart = longer.startsWith(shorter) || longer.endsWith(`_${shorter}`);
  return isPart && shorter.length >= MIN_TYPO_LENGTH && shorter.length * 2 >= longer.length ? MAX_EDITS : null;
}

/** Stricter than `slipCost`, since names such as `door_1` and `door_2`, or `get_x` and `set_x`, are near on purpose. */
export function isLikelySlip(typed: string, meant: string): boolean {
  const withoutDigits = (name: string): string => name.replace(/_?\d+/g, '');
  const cost = slipCost(typed, meant) ?? Infinity;
  if (cost <= COSTS.spacing) return true;
  if (meant.length <= MIN_TYPO_LENGTH || withoutDigits(typed) === withoutDigits(meant)) return false;
  const hasSameEnds = typed[0] === meant[0] && typed.at(-1) === meant.at(-1);
  return cost <= COSTS.stray && (cost !== COSTS.substituted || hasSameEnds);
}
