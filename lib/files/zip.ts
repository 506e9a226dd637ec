import CRC32 from 'crc-32';
import JSZip from 'jszip';
import type { TextFile } from './gateway';

export interface ZipEntry {
  path: string;
  /** As the zip states it. */
  size: number;
  /** Rejects if the data does not match its stated size and checksum. */
  bytes(): Promise<Uint8Array>;
}

/** What JSZip holds but leaves out of its types. An empty file has no size or checksum there. */
interface LoadedEntry extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number; crc32?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Stops at the stated size, so that an entry that lies about it cannot fill the memory. */
function inflate(entry: LoadedEntry, size: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(size);
    let filled = 0;
    const damaged = (): void => reject(new Error('The entry does not match its header.'));
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        if (filled + chunk.length > size) {
          stream.pause();
          return damaged();
        }
        bytes.set(chunk, filled);
        filled += chunk.length;
      })
      .on('error', reject)
      .on('end', () => (CRC32.buf(bytes) === ((entry._data.crc32 ?? 0) | 0) ? resolve(bytes) : damaged()))
      .resume();
  });
}

export async function listZip(bytes: Uint8Array): Promise<ZipEntry[]> {
  const zip = await JSZip.loadAsync(bytes);
  return (Object.values(zip.files) as LoadedEntry[])
    .filter((entry) => !entry.dir)
    .map((entry) => {
      const size = (entry._data.uncompressedSize ?? 0) >>> 0;
      const segments = entry.name.split(/[\\/]/).filter((segment) => !['', '.', '..'].includes(segment));
      return { path: segments.join('/'), size, bytes: () => inflate(entry, size) };
    });
}

export async function buildZip(files: readonly TextFile[]): Promise<Uint8Array<ArrayBuffer>> {
  const zip = new JSZip();
  for (const { name, text } of files) zip.file(name, new TextEncoder().encode(text));
  return (await zip.generateAsync({ type: 'uint8array' })) as Uint8Array<ArrayBuffer>;
}
