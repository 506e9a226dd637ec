function sharedEnding(a: readonly string[], b: readonly string[]): number {
  let count = 0;
  while (count < a.length && a[a.length - 1 - count] === b[b.length - 1 - count]) count++;
  return count;
}

/** The project's file that an `import` means: the one whose path shares the longest ending with it. */
export function resolveImport<File extends { path: string }>(path: string, files: readonly File[]): File | undefined {
  if (path.startsWith('uid://')) return undefined;
  const wanted = path.replace(/^res:\/\//, '').split('/');
  const fileName = wanted[wanted.length - 1];
  let best: File | undefined;
  let bestScore = 0;
  for (const file of files) {
    if (!file.path.endsWith(fileName)) continue;
    const segments = file.path.split('/');
    const shared = sharedEnding(wanted, segments);
    // Between equal endings, the path with no folders left over is the closer one.
    const score = shared === 0 ? 0 : shared + 1 / (2 + segments.length - shared);
    if (score > bestScore) [best, bestScore] = [file, score];
  }
  return best;
}
