import { COSTS, isSymbol } from '@/lib/text/nearness';

const OPENS_FRAME = /[[\]{}]/;
const SITS_BY_A_WORD = /[\s.,:;!?…"'()*\-。，！？]/;

/**
 * What it costs to read syntax as ending at `edge` (`step` 1) or as starting there (`step` -1). A sign or a lone letter
 * that is left stuck to it is more likely a part of the slip.
 */
export function leftoverCost(text: string, edge: number, step: 1 | -1): number {
  const at = step === 1 ? edge : edge - 1;
  const [left, beyond = ' '] = [text[at], text[at + step]];
  if (left === undefined || left === ' ') return 0;
  // Tags often stand side by side.
  if (left === (step === 1 ? '[' : ']') && !OPENS_FRAME.test(beyond)) return 0;
  const isAlone = beyond === ' ' && (step === -1 || !SITS_BY_A_WORD.test(left));
  return isAlone || OPENS_FRAME.test(left) || (isSymbol(left) && !SITS_BY_A_WORD.test(left)) ? COSTS.dropped : 0;
}
