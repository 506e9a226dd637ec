import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_FILE_BYTES } from '@/lib/files/text';

/** A file's text that the database does not have yet. */
export interface Draft {
  projectId: string;
  text: string;
  at: number;
}

/** A long text goes on in `moreParts` further rows. */
type Head = Draft & { moreParts?: number };

const HEAD_PREFIX = 'draft:';
const PART_PREFIX = 'draft-part:';

/** Android cannot read back a row of over 2 MB, and JSON takes up to six bytes for a character. */
const PART_LENGTH = 250_000;
const MAX_PARTS = Math.ceil(MAX_FILE_BYTES / PART_LENGTH);

const partKey = (fileId: string, index: number): string => `${PART_PREFIX}${fileId}:${index}`;

/** All of its rows are written, or none. */
export function writeDraft(fileId: string, { text, ...draft }: Draft): Promise<void> {
  const rows: [string, string][] = [];
  for (let from = PART_LENGTH; from < text.length; from += PART_LENGTH)
    rows.push([partKey(fileId, rows.length), JSON.stringify(text.slice(from, from + PART_LENGTH))]);
  const head: Head = { ...draft, text: text.slice(0, PART_LENGTH), moreParts: rows.length };
  return AsyncStorage.multiSet([...rows, [HEAD_PREFIX + fileId, JSON.stringify(head)]]);
}

async function readRow(key: string): Promise<unknown> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

/** Rejects unless the whole draft is there. */
export async function readDraft(fileId: string): Promise<Draft> {
  const { projectId, text, at, moreParts = 0 } = (await readRow(HEAD_PREFIX + fileId)) as Head;
  const parts: unknown[] = [text];
  for (let index = 0; index < moreParts; index++) parts.push(await readRow(partKey(fileId, index)));
  if (typeof projectId !== 'string' || typeof at !== 'number' || parts.some((part) => typeof part !== 'string'))
    throw new Error('The draft is damaged.');
  return { projectId, text: parts.join(''), at };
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
