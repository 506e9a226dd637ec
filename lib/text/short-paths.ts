import { groupBy } from '@/lib/collections';

/** Each path's end, with as many of its folders as tell it from every other path, and at least `fewestFolders`. */
export function shortPaths(paths: readonly string[], fewestFolders = 0): Map<string, string> {
  const short = new Map<string, string>();
  let unsettled = [...new Set(paths)];
  for (let parts = fewestFolders + 1; unsettled.length > 0; parts++) {
    const byEnd = groupBy(unsettled, (path) => path.split('/').slice(-parts).join('/'));
    unsettled = [];
    for (const [end, alike] of byEnd) {
      if (alike.length === 1) short.set(alike[0], end);
      else unsettled.push(...alike);
    }
  }
  return short;
}
