import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import JSZip from 'jszip';
import { UserError } from '@/lib/model/user-error';
import type { Readable, TextFile } from './gateway';
import { encodeText } from './text';
import { zipRecords, type ZipRecord } from './zip-directory';

/** `size` is as the zip states it, and `bytes` rejects unless the data matches that and its checksum. */
export interface ZipEntry extends Readable {
  path: string;
  isMisnamed: boolean;
  isLink: boolean;
}

const STORED = 0;
const DEFLATED = 8;
const CHUNK_BYTES = 8192;

/** Goes a chunk at a time, so that an entry that lies about its size cannot fill the memory or hold the screen. */
async function inflate(packed: Uint8Array, size: number, pace: () => Promise<void>): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    // Throws past the stated size.
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += CHUNK_BYTES) {
    inflater.push(packed.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= packed.length);
    await pace();
  }
  return bytes;
}

async function checksumOf(bytes: Uint8Array, pace: () => Promise<void>): Promise<number> {
  let checksum = 0;
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    checksum = CRC32.buf(bytes.subarray(at, at + CHUNK_BYTES), checksum);
    await pace();
  }
  return checksum >>> 0;
}

async function unpack(record: ZipRecord, pace: () => Promise<void>): Promise<Uint8Array> {
  if (record.isEncrypted) throw new UserError('It has a password. Zip it again without one.');
  if (record.method !== STORED && record.method !== DEFLATED)
    throw new UserError('It is packed in a way that this app cannot open. Zip it again with Deflate.');
  const bytes =
    record.method === STORED ? record.packedBytes() : await inflate(record.packedBytes(), record.size, pace);
  if (bytes.length !== record.size || (await checksumOf(bytes, pace)) !== record.checksum)
    throw new Error('The entry does not match its header.');
  return bytes;
}

/** The zip's files. No entry is unpacked until it is asked for, so one that is not needed cannot be at fault. */
export async function listZip(bytes: Uint8Array, pace: () => Promise<void>): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (const record of zipRecords(bytes)) {
    await pace();
    const { name, size, isMisnamed, isLink } = record;
    if (/[\\/]$/.test(name)) continue;
    const segments = name.split(/[\\/]/).filter((segment) => !['', '.', '..'].includes(segment));
    entries.push({ path: segments.join('/'), size, isMisnamed, isLink, bytes: () => unpack(record, pace) });
  }
  return entries;
}

export async function buildZip(files: readonly TextFile[]): Promise<Uint8Array<ArrayBuffer>> {
  const zip = new JSZip();
  for (const { name, text } of files) zip.file(name, encodeText(text), { createFolders: false });
  return (await zip.generateAsync({ type: 'uint8array' })) as Uint8Array<ArrayBuffer>;
}
