import AsyncStorage from '@react-native-async-storage/async-storage';
import CRC32 from 'crc-32';
import { MAX_FILE_BYTES } from '@/lib/files/text';

/** A file's text that the database does not have yet. */
export interface Draft {
  projectId: string;
  text: string;
  /** When it was typed, which becomes the file's last-edited time. */
  at: number;
}

export interface KeptDraft extends Draft {
  /** The checksums of the earlier texts that it may replace. Releases up to 1.1 wrote none. */
  replaces?: string[];
}

/** A long text goes on in `moreParts` further rows. Since release 1.2 it has the `checksum` of the whole. */
type Head = KeptDraft & { moreParts?: number; checksum?: string };

const checksumOf = (text: string): string => `${text.length}:${CRC32.str(text)}`;

/** Whether the stored text is one that came before the draft. Of an old release's draft, only its time can tell. */
export const comesAfter = ({ replaces, at }: KeptDraft, file: { content: string; updatedAt: number }): boolean =>
  replaces ? replaces.includes(checksumOf(file.content)) : at >= file.updatedAt;

const HEAD_PREFIX = 'draft:';
const PART_PREFIX = 'draft-part:';

/** Android cannot read back a row of over 2 MB, and JSON takes up to six bytes for a character. */
const PART_LENGTH = 250_000;
const MAX_PARTS = Math.ceil(MAX_FILE_BYTES / PART_LENGTH);

const partKey = (fileId: string, index: number): string => `${PART_PREFIX}${fileId}:${index}`;

/** `earlier` are the texts that the database may hold if the app ends now. Full storage may take only some of the rows. */
export function writeDraft(fileId: string, { text, ...draft }: Draft, earlier: readonly string[]): Promise<void> {
  const rows: [string, string][] = [];
  for (let from = PART_LENGTH; from < text.length; from += PART_LENGTH)
    rows.push([partKey(fileId, rows.length), JSON.stringify(text.slice(from, from + PART_LENGTH))]);
  const head: Head = {
    ...draft,
    text: text.slice(0, PART_LENGTH),
    replaces: earlier.map(checksumOf),
    moreParts: rows.length,
    checksum: rows.length > 0 ? checksumOf(text) : undefined,
  };
  return AsyncStorage.multiSet([...rows, [HEAD_PREFIX + fileId, JSON.stringify(head)]]);
}

async function readRow(key: string): Promise<unknown> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

/** Rejects unless the whole draft is there. */
export async function readDraft(fileId: string): Promise<KeptDraft> {
  const {
    projectId,
    text: start,
    at,
    replaces,
    moreParts = 0,
    checksum,
  } = (await readRow(HEAD_PREFIX + fileId)) as Head;
  const parts: unknown[] = [start];
  for (let index = 0; index < moreParts; index++) parts.push(await readRow(partKey(fileId, index)));
  const text = parts.join('');
  const isWhole =
    typeof projectId === 'string' &&
    typeof at === 'number' &&
    (replaces === undefined || Array.isArray(replaces)) &&
    parts.every((part) => typeof part === 'string') &&
    (checksum === undefined || checksum === checksumOf(text));
  if (!isWhole) throw new Error('The draft is damaged.');
  return { projectId, text, at, replaces };
}

export async function draftedFileIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(HEAD_PREFIX)).map((key) => key.slice(HEAD_PREFIX.length));
}

/** One call, so that it cannot take the parts of a draft that is written after it. */
export const removeDraft = (fileId: string): Promise<void> =>
  AsyncStorage.multiRemove([
    HEAD_PREFIX + fileId,
    ...Array.from({ length: MAX_PARTS }, (_, index) => partKey(fileId, index)),
  ]);
