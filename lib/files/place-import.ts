import type { FileSummary } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { freeName } from '@/lib/text/words';
import type { IncomingFile } from './read-import';

export interface PlacedFile extends IncomingFile {
  /** The name that it came with, when that was taken. */
  renamedFrom: string | null;
}

/** Gives each file a name that is free in the project. A name made up here never takes one that another file brings. */
export function placeImport(incoming: readonly IncomingFile[], existing: readonly FileSummary[]): PlacedFile[] {
  const taken = new Set(existing.map((file) => fileNameKey(file.name)));
  const brought = new Set(incoming.map((file) => fileNameKey(file.name)));
  const paths = new Set(existing.map((file) => file.sourcePath));
  const clashes = new Map<string, number>();
  return incoming.map((file) => {
    const key = fileNameKey(file.name);
    const isTaken = (name: string): boolean =>
      taken.has(fileNameKey(name)) || (name !== file.name && brought.has(fileNameKey(name)));
    const name = freeName(file.name, isTaken, Math.max(2, clashes.get(key) ?? 0));
    clashes.set(key, (clashes.get(key) ?? 0) + 1);
    taken.add(fileNameKey(name));
    // Only one file can go back to a path.
    const sourcePath = paths.has(file.sourcePath) ? null : file.sourcePath;
    paths.add(sourcePath);
    return { name, sourcePath, content: file.content, renamedFrom: name === file.name ? null : file.name };
  });
}
