import { distance } from 'fastest-levenshtein';
import { COSTS, editCost } from '@/lib/slips/costs';

const MIN_TYPO_LENGTH = 3;
const MAX_LENGTH = 60;
const MAX_EDITS = 3;

const folded = (name: string): string => name.toLowerCase().replaceAll('_', '');

/** How unlikely it is that one slip, or another style such as `hasKey` for `has_key`, made `typed` of `meant`. */
export function slipCost(typed: string, meant: string): number | null {
  if (typed === meant || Math.abs(typed.length - meant.length) > MAX_EDITS) return null;
  const [written, wanted] = [folded(typed), folded(meant)];
  if (written === wanted) return COSTS.spacing;
  if (Math.max(typed.length, meant.length) < MIN_TYPO_LENGTH) return null;
  const loose = editCost(written, wanted);
  return editCost(typed, meant) ?? (loose && loose + COSTS.doubled);
}

/** `slipCost`, or more for a name that is a few edits away, or that has a word more or less: `get_gold` for `gold`. */
export function resemblance(typed: string, meant: string): number | null {
  const slip = slipCost(typed, meant);
  if (slip !== null || typed === meant || typed.length > MAX_LENGTH) return slip;
  const [shorter, longer] = typed.length < meant.length ? [typed, meant] : [meant, typed];
  const allowed = Math.min(MAX_EDITS, shorter.length >> 2);
  const edits = longer.length - shorter.length > allowed ? Infinity : distance(folded(typed), folded(meant));
  if (edits <= allowed) return COSTS.whole * Math.max(2, edits);
  const isPart = longer.startsWith(shorter) || longer.endsWith(`_${shorter}`);
  return isPart && shorter.length >= MIN_TYPO_LENGTH && shorter.length * 2 >= longer.length ? MAX_EDITS : null;
}

/** Names such as `door_1` and `door_2`, or `get_x` and `set_x`, are near on purpose, and no finger strays that far. */
export function isLikelySlip(typed: string, meant: string): boolean {
  const withoutDigits = (name: string): string => name.replace(/_?\d+/g, '');
  const cost = slipCost(typed, meant) ?? Infinity;
  if (cost <= COSTS.spacing) return true;
  if (meant.length <= MIN_TYPO_LENGTH || withoutDigits(typed) === withoutDigits(meant)) return false;
  return cost <= COSTS.stray && cost !== COSTS.substituted;
}
