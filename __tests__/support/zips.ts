import CRC32 from 'crc-32';
import JSZip from 'jszip';

export function zipOf(files, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [path, data] of Object.entries(files)) zip.file(path, data, { createFolders: false });
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export async function unzip(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  return Object.fromEntries(
    await Promise.all(Object.values(zip.files).map(async (entry) => [entry.name, await entry.async('string')])),
  );
}

/**
 * A zip that JSZip would not write. Each entry has a `name` in bytes and its `data`, which is stored as it is, and may
 * have a `method`, `flags` and `extra` fields.
 */
export function rawZip(entries, { isZip64 = false } = {}) {
  const [locals, records] = [[], []];
  const numbers = (size, ...values) =>
    Buffer.concat(values.map((value) => Buffer.from(new BigUint64Array([BigInt(value)]).buffer, 0, size)));
  const lengthOf = (parts) => Buffer.concat(parts).length;
  for (const { name: given, data: text, method = 0, flags = 0, extra = Buffer.alloc(0) } of entries) {
    const [name, data] = [Buffer.from(given), Buffer.from(text)];
    const wide = [data.length, data.length, lengthOf(locals)];
    const [size, , offset] = isZip64 ? wide.map(() => 0xffffffff) : wide;
    const fields = Buffer.concat(isZip64 ? [numbers(2, 1, 24), numbers(8, ...wide), extra] : [extra]);
    const shared = [numbers(2, 20, flags, method, 0, 0), numbers(4, CRC32.buf(data) >>> 0, size, size)];
    locals.push(numbers(4, 0x04034b50), ...shared, numbers(2, name.length, 0), name, data);
    records.push(numbers(4, 0x02014b50), numbers(2, 20), ...shared, numbers(2, name.length, fields.length, 0, 0, 0));
    records.push(numbers(4, 0, offset), name, fields);
  }
  const [count, length, start] = [entries.length, lengthOf(records), lengthOf(locals)];
  const end64 = [numbers(4, 0x06064b50), numbers(8, 44), numbers(4, 0, 0, 0), numbers(8, count, count, length, start)];
  const locator = [numbers(4, 0x07064b50, 0), numbers(8, start + length), numbers(4, 1)];
  const end = [numbers(4, 0x06054b50, 0), numbers(2, count, count), numbers(4, length, isZip64 ? 0xffffffff : start)];
  return Buffer.concat([...locals, ...records, ...(isZip64 ? [...end64, ...locator] : []), ...end, numbers(2, 0)]);
}
