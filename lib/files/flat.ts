import { groupBy } from '@/lib/collections';
import { fileNameOf, gameNameOf } from '@/lib/model/records';
import type { WorkingCopy } from './working-copy';
import { folderOf, nameKey } from './paths';
import type { Source } from './source';

// A flat zip may be one folder of the game, or files from all over it, as the app's own is.

const isFlat = (paths: readonly string[]): boolean => paths.every((path) => !path.includes('/'));

/** Of the paths whose names are among `names`, the most that lie in one folder. */
function mostInOneFolder(paths: readonly string[], names: ReadonlySet<string>): number {
  const namesakes = paths.filter((path) => names.has(nameKey(path)));
  return Math.max(0, ...[...groupBy(namesakes, folderOf).values()].map(({ length }) => length));
}

const isFlatZip = ({ kind, root, scripts }: Source): boolean =>
  kind === 'zip' && root === null && isFlat(scripts.map(({ path }) => path));

/** Whether the source is a flat zip that is no one folder of the project, and whose names leave no doubt. */
export function goesByName(copy: WorkingCopy, source: Source): boolean {
  const ours = copy.placed.map(({ sourcePath }) => sourcePath);
  if (!isFlatZip(source) || isFlat(ours)) return false;
  const names = new Set(source.scripts.map(({ path }) => nameKey(path)));
  const [named, unnamed] = [true, false].map((isIn) =>
    copy.placed.filter((file) => names.has(nameKey(fileNameOf(file))) === isIn),
  );
  // Without its twin `intro_2`, an `intro` could be either of the two.
  if (unnamed.some((file) => names.has(nameKey(gameNameOf(file))))) return false;
  return named.length === 0 || named.length > mostInOneFolder(ours, names);
}

/** Whether the project came from a flat zip that, as the source shows, was no one folder of the game. */
export function isScattered(copy: WorkingCopy, source: Source): boolean {
  const ours = copy.placed.map(({ sourcePath }) => sourcePath);
  const { isRooted, folderAlignment } = copy.original;
  if (isRooted || folderAlignment || isFlatZip(source) || !isFlat(ours)) return false;
  const theirs = source.scripts.map(({ path }) => path);
  // A file that was renamed here meets a namesake only by chance.
  const names = new Set(copy.placed.flatMap((file) => (file.syncedHash === null ? [] : nameKey(file.sourcePath))));
  const found = new Set(theirs.map(nameKey).filter((name) => names.has(name)));
  return found.size === 0 || found.size > mostInOneFolder(theirs, names);
}
