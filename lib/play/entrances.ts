import { startsOf, type Game } from '@/lib/game';
import type { Script } from '@/lib/project';
import { topOf } from '@/lib/project/flow';

export interface Entrance {
  /** Null for the lines above the first cue. */
  cue: string | null;
  /** The path of a script or scene of the game's that starts the file there. */
  startedBy: string | undefined;
}

/** Where a file can be played from, in the file's order, but with those that the game starts first. */
export function entrancesOf(script: Script, game: Game | undefined): Entrance[] {
  const cues = [...script.cues.keys()];
  const starters = new Map<string | null, string>();
  for (const { cue, from } of startsOf(game, script.path)) {
    // Given no cue, the game takes the first.
    if (cue !== null) starters.set(cue || (cues.at(0) ?? null), from);
  }
  const all = topOf(script).node?.line.kind === 'cue' ? cues : [null, ...cues];
  const entrances = all.map((cue) => ({ cue, startedBy: starters.get(cue) }));
  return [...entrances.filter(({ startedBy }) => startedBy), ...entrances.filter(({ startedBy }) => !startedBy)];
}
