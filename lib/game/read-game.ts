import { UserError } from '@/lib/model/user-error';
import { createPacer, inSlices } from '@/lib/pacer';
import { withoutPauses } from '@/lib/pausing';
import { countOf } from '@/lib/text/words';
import type { Game, GameFile } from './game';
import { GameReader } from './reading/game-reader';

export const MAX_GAME_FILES = 50_000;
export const MAX_GAME_SCRIPT_TEXT = 50_000_000;

const GAME_FILE = /^project\.godot$|\.(?:gd|cs|tscn|tres|(?:gd|cs)\.uid|dialogue(?:\.import)?)$/;
/** Godot passes over folders that start with a dot. */
const HIDDEN = /(?:^|\/)\.[^/]*\//;

/** Whether `readGame` has a use for the file at this path from the game's root. */
export const isGameFile = (path: string): boolean => GAME_FILE.test(path) && !HIDDEN.test(path);

/** In one order, so that the same game is always learnt the same. */
function accepted(all: readonly GameFile[]): GameFile[] {
  const files = all.filter(({ path }) => isGameFile(path));
  if (files.length > MAX_GAME_FILES)
    throw new UserError(
      `The game has more than ${countOf(MAX_GAME_FILES, 'script and scene file')}, so they were not read.`,
    );
  const length = files.reduce((sum, { path, text }) => sum + (/\.(?:gd|cs)$/.test(path) ? text.length : 0), 0);
  if (length > MAX_GAME_SCRIPT_TEXT)
    throw new UserError(
      `The game's scripts hold more than ${MAX_GAME_SCRIPT_TEXT / 1e6} million characters, so they were not read.`,
    );
  return files.sort((a, b) => (a.path < b.path ? -1 : 1));
}

/** Learns the names that a game's files declare. Throws a `UserError` past the limits, and for nothing else. */
export function readGame(files: readonly GameFile[]): Game {
  const reader = new GameReader();
  for (const file of accepted(files)) withoutPauses(reader.add(file));
  return withoutPauses(reader.finish());
}

/** `readGame`, letting the screen draw as it goes. To cancel it, throw from `onProgress`. */
export async function readGamePaced(
  files: readonly GameFile[],
  onProgress?: (done: number, total: number) => void,
): Promise<Game> {
  const reader = new GameReader();
  const pace = createPacer();
  const queue = accepted(files);
  for (const [done, file] of queue.entries()) {
    await inSlices(reader.add(file), pace);
    onProgress?.(done + 1, queue.length);
    await pace();
  }
  return inSlices(reader.finish(), pace);
}
