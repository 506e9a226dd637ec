import { sameItems } from '@/lib/collections';
import type { LinkedFolder } from './linked-folder';

/** `untouched`: it failed, and the file is as it was. `damaged`: it failed, and so did putting the old bytes back. */
export type WriteResult = 'written' | 'untouched' | 'damaged';

export const bytesAt = async (folder: LinkedFolder, path: string): Promise<Uint8Array | null> =>
  (await folder.find(path))?.bytes() ?? null;

export const sameBytes = (a: Uint8Array | null, b: Uint8Array | null): boolean => (a && b ? sameItems(a, b) : a === b);

const holds = async (folder: LinkedFolder, path: string, wanted: Uint8Array | null): Promise<boolean> =>
  sameBytes(await bytesAt(folder, path), wanted);

/** Reads the file back, since some folder providers report a write that they did not finish. */
async function put(folder: LinkedFolder, path: string, bytes: Uint8Array | null): Promise<boolean> {
  await (bytes ? folder.write(path, new Uint8Array(bytes)) : folder.remove(path));
  return holds(folder, path, bytes);
}

/** Phones cannot swap one file for another in a linked folder, so a failed write is mended from `old`. */
export async function writeSafely(
  folder: LinkedFolder,
  path: string,
  bytes: Uint8Array,
  old: Uint8Array | null,
): Promise<WriteResult> {
  const failed = (): boolean => false;
  if (await put(folder, path, bytes).catch(failed)) return 'written';
  const isWhole = (): Promise<boolean> => holds(folder, path, old).catch(failed);
  if (!(await isWhole())) await put(folder, path, old).catch(failed);
  return (await isWhole()) ? 'untouched' : 'damaged';
}
