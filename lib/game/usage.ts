import { groupBy, NO_ITEMS, oncePer } from '@/lib/collections';
import type { Autoload, Game, Reach, Start } from './game';
import { foldedPath } from './reading/paths';

const startsByPath = oncePer((game: Game) => groupBy(game.usage?.starts ?? [], ({ path }) => foldedPath(path)));

/** The ways in which the game starts the file at this path from its root. The same file gives the same list. */
export const startsOf = (game: Game | undefined, path: string): readonly Start[] =>
  (game && startsByPath(game).get(foldedPath(path))) ?? NO_ITEMS;

const reachesByPath = oncePer(
  (game: Game) => new Map(game.usage?.reaches.map((each) => [foldedPath(each.path), each])),
);

/** Undefined for a file that the game never names. */
export const reachOf = (game: Game | undefined, path: string): Reach | undefined =>
  game && reachesByPath(game).get(foldedPath(path));

const wordsIn = oncePer((game: Game): ReadonlySet<string> => new Set(game.usage?.quotedWords.match(/\S+/g)));
const pathsIn = oncePer((game: Game): ReadonlySet<string> => new Set(game.usage?.dialoguePaths));
const NO_WORDS: ReadonlySet<string> = new Set();

/** The path of each dialogue file that the game had when it was read. */
export const dialoguePaths = (game: Game | undefined): ReadonlySet<string> => (game ? pathsIn(game) : NO_WORDS);

/** The single words that the game's scripts, scenes and resources have in quotes. */
export const quotedWords = (game: Game | undefined): ReadonlySet<string> => (game ? wordsIn(game) : NO_WORDS);

/** It was read by a release that did not look for starts and words. Reading it again adds those checks. */
export const predatesStarts = (game: Game): boolean => game.usage === undefined;

/** Those whose script or scene was not among the game's files, so that their members go unchecked. */
export function missingAutoloads({ autoloads, classes }: Game): Autoload[] {
  const scripts = new Set(classes.map(({ id }) => id));
  return autoloads.filter(({ scriptPath, nodeClass }) => (scriptPath ? !scripts.has(scriptPath) : !nodeClass));
}
