import { fileNameOf, type FileSummary, type LeftBehind } from '@/lib/model/records';
import { baseName, folderOf, joinPath, sameName } from './paths';
import { leftBehindBy, seenMarks } from './seen-texts';

/** Notes that the game still has the file, so that the next update does not bring it back. */
export function leaveBehind(leftBehind: readonly LeftBehind[], file: FileSummary): LeftBehind[] {
  const [left] = leftBehindBy(file);
  return left ? [...leftBehind.filter(({ path }) => !sameName(path, left.path)), left] : [...leftBehind];
}

/** A file keeps its folder. A second version takes the place of the file whose name it is given, once that has gone. */
export function pathAfterRename(leftBehind: readonly LeftBehind[], file: FileSummary, name: string): string | null {
  const fileName = fileNameOf({ name });
  if (file.sourcePath !== null) {
    const path = joinPath(folderOf(file.sourcePath), fileName);
    // On Windows and macOS the two are one file, which a save can write to but not rename.
    return file.syncedHash !== null && sameName(path, file.sourcePath) ? file.sourcePath : path;
  }
  const [only, ...others] = leftBehind.filter((left) => left.name === name || sameName(baseName(left.path), fileName));
  return file.isSecondVersion && only && others.length === 0 ? only.path : null;
}

/** To the game it is a new file, unless it takes a place that it, or another file, has had. */
export function renamed(
  leftBehind: readonly LeftBehind[],
  file: FileSummary,
  name: string,
): { changes: Partial<FileSummary>; leftBehind: LeftBehind[] } {
  const sourcePath = pathAfterRename(leftBehind, file, name);
  if (sourcePath !== null && sourcePath === file.sourcePath) return { changes: { name }, leftBehind: [...leftBehind] };
  const places = leaveBehind(leftBehind, file);
  const earlier = places.find(({ path }) => sameName(path, sourcePath ?? ''));
  const unknown = { realName: null, uid: null, takenHash: null, sharedHash: null, isSecondVersion: false };
  const seenTexts = [...new Set([...seenMarks(file), ...(earlier?.seenTexts ?? [])])];
  return {
    changes: {
      ...unknown,
      name,
      sourcePath: earlier?.path ?? sourcePath,
      syncedHash: earlier?.hash ?? null,
      seenTexts,
    },
    leftBehind: places.filter((left) => left !== earlier),
  };
}
