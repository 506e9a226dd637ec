import { groupBy, NO_ITEMS, oncePer } from '@/lib/collections';
import type { Autoload, Game, Start } from './game';

/** Windows and macOS find a file whatever the case or Unicode form of its path, so games come to rely on that. */
export const foldedPath = (path: string): string => path.normalize('NFC').toLowerCase();

const startsByPath = oncePer((game: Game) => groupBy(game.usage?.starts ?? [], ({ path }) => foldedPath(path)));

/** The ways in which the game starts the file at this path from its root. The same file gives the same list. */
export const startsOf = (game: Game | undefined, path: string): readonly Start[] =>
  (game && startsByPath(game).get(foldedPath(path))) ?? NO_ITEMS;

const wordsIn = oncePer((game: Game): ReadonlySet<string> => new Set(game.usage?.quotedWords));
const NO_WORDS: ReadonlySet<string> = new Set();

/** The single words that the game's scripts, scenes and resources have in quotes. */
export const quotedWords = (game: Game | undefined): ReadonlySet<string> => (game ? wordsIn(game) : NO_WORDS);

/** It was read by a release that did not look for starts and words. Reading it again adds those checks. */
export const predatesStarts = (game: Game): boolean => game.usage === undefined;

/** Those whose script or scene was not among the game's files, so that their members go unchecked. */
export function missingAutoloads({ autoloads, classes }: Game): Autoload[] {
  const scripts = new Set(classes.map(({ id }) => id));
  return autoloads.filter(({ scriptPath, nodeClass }) => (scriptPath ? !scripts.has(scriptPath) : !nodeClass));
}
