export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 2 * MEGABYTE;

export const encodeText = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

/** The text as Godot saves it, with LF and no byte-order mark. Null when it is not UTF-8 text. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // SQLite would cut the text at a NUL.
    return text.includes('\0') ? null : text.replace(/\r\n?/g, '\n');
  } catch {
    return null;
  }
}

/** What a clone or a downloaded zip holds in place of a file that Git LFS has not fetched. */
export const isLfsPointer = (text: string): boolean => /^version https:\/\/git-lfs\.\S+\s+oid sha256:/.test(text);
