import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { readGame } from '@/lib/game';

const ROOT = join(__dirname, '../fixtures/lantern-game');

/** Every file of a small game in GDScript and C#, by its path from the game's root. */
export const lanternFiles = () =>
  readdirSync(ROOT, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((path) => ({ path: relative(ROOT, path), text: readFileSync(path, 'utf8') }));

export const lanternTexts = () => Object.fromEntries(lanternFiles().map(({ path, text }) => [path, text]));

export const lanternGame = () => readGame(lanternFiles());
