import CRC32 from 'crc-32';
import { decodeText } from './text';

// JSZip refuses a whole zip for one entry that it cannot unpack, and lets entries whose names decode alike overwrite
// each other, so the directory is read here. The offsets are those of PKWARE's APPNOTE, section 4.3.

export interface ZipRecord {
  name: string;
  /** Its name was not UTF-8, and `name` spells out the bytes. */
  isMisnamed: boolean;
  isEncrypted: boolean;
  /** A symbolic link, whose data is only the path that it points to. */
  isLink: boolean;
  method: number;
  size: number;
  checksum: number;
  packedBytes(): Uint8Array;
}

const END = 0x06054b50;
const END_64_LOCATOR = 0x07064b50;
const RECORD = 0x02014b50;
const END_LENGTH = 22;
const LOCATOR_LENGTH = 20;
const MAX_COMMENT_LENGTH = 0xffff;
const IN_ZIP_64 = 0xffffffff;
const ZIP_64_FIELD = 0x0001;
const UNICODE_PATH_FIELD = 0x7075;
/** In the Unix mode, which is the upper half of the external attributes. */
const FILE_TYPE = 0xf000;
const LINK_TYPE = 0xa000;

/** Little-endian numbers. Reading past the end throws. */
class Reader {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  u16 = (at: number): number => this.view.getUint16(at, true);
  u32 = (at: number): number => this.view.getUint32(at, true);
  u64 = (at: number): number => this.u32(at) + this.u32(at + 4) * 2 ** 32;
  slice = (at: number, length: number): Uint8Array => this.bytes.subarray(at, at + length);
}

function findDirectory(zip: Reader): { start: number; end: number } {
  const last = zip.bytes.length - END_LENGTH;
  let at = last;
  while (zip.u32(at) !== END) if (last - --at > MAX_COMMENT_LENGTH) throw new Error('It has no directory.');
  const isZip64 = at >= LOCATOR_LENGTH && zip.u32(at - LOCATOR_LENGTH) === END_64_LOCATOR;
  const end64 = isZip64 ? zip.u64(at - LOCATOR_LENGTH + 8) : 0;
  const [length, start] = isZip64 ? [zip.u64(end64 + 40), zip.u64(end64 + 48)] : [zip.u32(at + 12), zip.u32(at + 16)];
  return { start, end: start + length };
}

function findField(zip: Reader, id: number, start: number, end: number): number | null {
  for (let at = start; at + 4 <= end; at += 4 + zip.u16(at + 2)) if (zip.u16(at) === id) return at + 4;
  return null;
}

/** In Shift JIS and its kin, a character's second byte may look like a letter or a backslash, so it is spelt out too. */
const spellBytes = (name: Uint8Array): string =>
  Array.from(name, (byte, index) =>
    byte >= (name[index - 1] >= 0x80 ? 0x40 : 0x80) ? `%${byte.toString(16).toUpperCase()}` : String.fromCharCode(byte),
  ).join('');

function readRecord(zip: Reader, at: number): { record: ZipRecord; next: number } {
  if (zip.u32(at) !== RECORD) throw new Error('Its directory is damaged.');
  const rawName = zip.slice(at + 46, zip.u16(at + 28));
  const fields = [at + 46 + rawName.length, at + 46 + rawName.length + zip.u16(at + 30)] as const;

  let wide = findField(zip, ZIP_64_FIELD, ...fields);
  const [size, packedSize, header] = [24, 20, 42].map((offset) => {
    if (wide === null || zip.u32(at + offset) !== IN_ZIP_64) return zip.u32(at + offset);
    wide += 8;
    return zip.u64(wide - 8);
  });

  const unicode = findField(zip, UNICODE_PATH_FIELD, ...fields);
  const hasUnicode = unicode !== null && zip.u32(unicode + 1) === CRC32.buf(rawName) >>> 0;
  const name = decodeText(hasUnicode ? zip.slice(unicode + 5, zip.u16(unicode - 2) - 5) : rawName);
  const record = {
    name: name ?? spellBytes(rawName),
    isMisnamed: name === null,
    isEncrypted: (zip.u16(at + 8) & 1) === 1,
    isLink: (zip.u16(at + 40) & FILE_TYPE) === LINK_TYPE,
    method: zip.u16(at + 10),
    size,
    checksum: zip.u32(at + 16),
    packedBytes: () => zip.slice(header + 30 + zip.u16(header + 26) + zip.u16(header + 28), packedSize),
  };
  return { record, next: fields[1] + zip.u16(at + 32) };
}

/** Throws when the directory is damaged. */
export function* zipRecords(bytes: Uint8Array): Generator<ZipRecord> {
  const zip = new Reader(bytes);
  const { start, end } = findDirectory(zip);
  for (let at = start; at < end;) {
    const { record, next } = readRecord(zip, at);
    yield record;
    at = next;
  }
}
