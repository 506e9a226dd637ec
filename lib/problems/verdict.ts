import { predatesStarts, type Names } from '@/lib/game';
import { countOf } from '@/lib/text/words';
import { countHidden, isAllClear, type ProblemTally } from './tally';

export interface Verdict {
  title: string;
  advice: string;
}

type Knowledge = Pick<Names, 'game' | 'isEmpty'>;

export const READ_GAME_AGAIN =
  'An earlier release read this game. Update from its folder or zip to add the checks of started cues, scene names and quoted keys.';

/** Only the game's own files show that a name exists there, and a `using` of one that does not stops the import. */
function adviceWhenClear({ game, isEmpty }: Knowledge): string {
  if (game && predatesStarts(game)) return `Lint sees nothing wrong. ${READ_GAME_AGAIN}`;
  if (game)
    return "Ready for the game, as far as lint can see. Names were checked against the game's files as last read.";
  const checked = isEmpty ? 'no autoload or member was checked' : 'names were only checked against the Game State';
  return `Lint sees nothing wrong, but the game's files have not been read, so ${checked}.`;
}

/** What may truly be said of a file or project that has no problem to show. */
export function verdictOn(counts: ProblemTally, names: Knowledge): Verdict {
  if (isAllClear(counts)) return { title: 'No problems', advice: adviceWhenClear(names) };
  const hidden = `${countOf(countHidden(counts), 'warning')} ${countHidden(counts) === 1 ? 'is' : 'are'} not shown`;
  const remedy = counts.switchedOff > 0 ? ' Warnings can be switched on in Settings.' : '';
  return { title: 'No errors', advice: `${hidden}, so the game may not do what you meant.${remedy}` };
}
