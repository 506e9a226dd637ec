/** A `res://` path, or one relative to the file at `from`, as a path from the game's root. A `uid://` stays as it is. */
export function rootedPath(written: string, from: string): string {
  if (written.startsWith('uid://')) return written;
  const parts = written.startsWith('res://') ? [] : from.split('/').slice(0, -1);
  for (const part of written.replace(/^res:\/\//, '').split('/')) {
    if (part === '..') parts.pop();
    else if (part !== '.' && part !== '') parts.push(part);
  }
  return parts.join('/');
}

/** Windows and macOS find a file whatever the case or Unicode form of its path, so games come to rely on that. */
export const foldedPath = (path: string): string => path.normalize('NFC').toLowerCase();

/** Which of the game's files a path or a `uid://` means. */
export class Paths {
  private readonly exact = new Set<string>();
  private readonly folded = new Map<string, string>();
  private readonly byUid = new Map<string, string>();
  /** A scene gives both for each file that it uses. The uid still holds after the file has moved. */
  private readonly usedPaths = new Map<string, string>();
  private readonly usedUids = new Map<string, string>();

  add(path: string): void {
    this.exact.add(path);
    this.folded.set(foldedPath(path), path);
  }

  addUid(uid: string | undefined, path: string): void {
    if (uid) this.byUid.set(uid, path);
  }

  addUse(uid: string | undefined, path: string): void {
    if (!uid) return;
    this.usedPaths.set(uid, path);
    this.usedUids.set(path, uid);
  }

  /** From the game's root. `from` is the file in which a relative path stands. */
  locate(written: string, from = ''): string {
    if (from === '' && this.exact.has(written)) return written;
    const path = this.byUid.get(written) ?? this.usedPaths.get(written) ?? rootedPath(written, from);
    if (this.exact.has(path)) return path;
    return this.byUid.get(this.usedUids.get(path) ?? '') ?? this.folded.get(foldedPath(path)) ?? path;
  }
}
