import type { Names } from '@/lib/game';
import { countOf } from '@/lib/text/words';
import { countHidden, isAllClear, type ProblemTally } from './tally';

export interface Verdict {
  title: string;
  advice: string;
}

function limitOf(names: Pick<Names, 'game' | 'isEmpty'>): string {
  if (names.game) return "Names were checked against the game's files as they were last read.";
  return names.isEmpty
    ? "The game's files have not been read, so no autoload or member has been checked."
    : "The game's files have not been read, so names were only checked against the Game State.";
}

/** What may truly be said of a file or project that has no problem to show. */
export function verdictOn(counts: ProblemTally, names: Pick<Names, 'game' | 'isEmpty'>): Verdict {
  if (isAllClear(counts))
    return { title: 'No problems', advice: `Ready for the game, as far as lint can see. ${limitOf(names)}` };
  const hidden = `${countOf(countHidden(counts), 'warning')} ${countHidden(counts) === 1 ? 'is' : 'are'} not shown`;
  const remedy = counts.switchedOff > 0 ? ' Warnings can be switched on in Settings.' : '';
  return { title: 'No errors', advice: `${hidden}, so the game may not do what you meant.${remedy}` };
}
