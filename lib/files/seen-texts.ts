import type { FileSummary, LeftBehind } from '@/lib/model/records';

type History = Pick<FileSummary, 'syncedHash' | 'takenHash' | 'sharedHash' | 'seenTexts'>;

/** A file keeps one for every text that it has had, so they are short. */
export const markOf = (hash: string): string => hash.slice(0, 16);

/** Of the texts that the game may hold without anyone having changed it since the app last heard. */
export const currentHashes = ({ syncedHash, takenHash, sharedHash }: History): string[] =>
  [syncedHash, takenHash, sharedHash].filter((hash) => hash !== null);

/** The marks of all the texts that have come in or gone out as this file, and of `more`. */
export const seenMarks = (file: History, ...more: string[]): string[] => [
  ...new Set([...file.seenTexts, ...[...currentHashes(file), ...more].map(markOf)]),
];

export const hasSeen = (file: History, hash: string): boolean => seenMarks(file).includes(markOf(hash));

/** Whether the file that left this place ever had the text. */
export const wasSeenAt = (left: LeftBehind | undefined, hash: string): boolean =>
  left !== undefined && (left.hash === hash || (left.seenTexts ?? []).includes(markOf(hash)));

/** What to remember of a file's place when it leaves. Nothing, for one that the game has never had. */
export const leftBehindBy = (file: FileSummary): LeftBehind[] =>
  file.sourcePath === null || file.syncedHash === null
    ? []
    : [{ path: file.sourcePath, hash: file.syncedHash, name: file.name, seenTexts: seenMarks(file) }];
