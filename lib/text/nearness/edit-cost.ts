import { isSymbol } from './fold';
import { areNearKeys } from './keys';

/** How unlikely each kind of slip is. Costs only rank guesses. */
export const COSTS = {
  spacing: 0.1,
  rarer: 0.25,
  doubled: 0.5,
  dropped: 0.6,
  nearKey: 0.7,
  substituted: 0.8,
  stray: 0.9,
  whole: 1,
  unheardOf: 4,
};

export function substitutionCost(typed: string, meant: string): number {
  if (areNearKeys(typed, meant)) return COSTS.nearKey;
  return isSymbol(typed) === isSymbol(meant) ? COSTS.substituted : COSTS.whole;
}

/** Whether the characters from `at` only repeat what is before them: a key held down, or a piece typed twice. */
function isRepeat(typed: string, at: number, length: number): boolean {
  const extra = typed.slice(at, at + length);
  return at > 0 && (typed.endsWith(extra, at) || extra === typed[at - 1].repeat(length));
}

/** The cost of the one edit that makes `meant` of `typed`, or null when it takes none or several. */
export function editCost(typed: string, meant: string): number | null {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const agree = (typedSkip: number, meantSkip: number): boolean =>
    typed.slice(at + typedSkip) === meant.slice(at + meantSkip);
  const extra = typed.length - meant.length;
  if (extra > 0) {
    if (!agree(extra, 0)) return null;
    return isRepeat(typed, at, extra) ? COSTS.doubled : extra === 1 ? COSTS.stray : null;
  }
  if (extra < 0) return extra === -1 && agree(0, 1) ? COSTS.dropped : null;
  if (at === typed.length) return null;
  if (typed[at] === meant[at + 1] && typed[at + 1] === meant[at] && agree(2, 2)) return COSTS.doubled;
  return agree(1, 1) ? substitutionCost(typed[at], meant[at]) : null;
}
