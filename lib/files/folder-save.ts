import { DIALOGUE_EXTENSION, type FileSummary } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { fileNameKey } from '@/lib/model/validation';
import { freeName } from '@/lib/text/words';
import type { FileGateway } from './gateway';
import { decodeText } from './text';

export type Fingerprint = (text: string) => Promise<string>;

export interface Outgoing {
  id: string;
  text: string;
  /** Where it goes if a file is already there, best first. */
  ownPaths: string[];
  /** Where it goes otherwise. */
  topName: string;
  syncedHash: string | null;
}

export interface PlannedWrite {
  id: string;
  text: string;
  path: string;
  /** `foreign`: the file there is not what this app last imported or wrote. */
  finds: 'nothing' | 'same' | 'ours' | 'foreign';
}

const endingsOf = (path: string): string[] =>
  path.split('/').map((_, index, segments) => segments.slice(index).join('/'));

/**
 * A zip may wrap the game in a folder, and the linked folder may lie inside the game, so a file is also looked for
 * under each ending of its path that no other file shares. No two files are ever given the same place.
 */
export function placesInFolder(files: readonly FileSummary[]): Map<string, Pick<Outgoing, 'ownPaths' | 'topName'>> {
  const sharers = new Map<string, number>();
  for (const { sourcePath, name } of files) {
    const endings = new Set([...(sourcePath ? endingsOf(sourcePath) : []), name + DIALOGUE_EXTENSION].map(fileNameKey));
    for (const ending of endings) sharers.set(ending, (sharers.get(ending) ?? 0) + 1);
  }
  const owners = new Map(
    files.flatMap(({ sourcePath, id }) => (sourcePath ? [[fileNameKey(sourcePath), id] as const] : [])),
  );
  return new Map(
    files.map(({ id, name, sourcePath }) => {
      const ownPaths = sourcePath
        ? endingsOf(sourcePath).filter((ending, index) => index === 0 || sharers.get(fileNameKey(ending)) === 1)
        : [];
      const isAnothers = (candidate: string): boolean => {
        const key = fileNameKey(candidate + DIALOGUE_EXTENSION);
        return candidate === name ? (owners.get(key) ?? id) !== id : sharers.has(key);
      };
      return [id, { ownPaths, topName: freeName(name, isAnothers) + DIALOGUE_EXTENSION }];
    }),
  );
}

export async function planSave(
  gateway: FileGateway,
  uri: string,
  outgoing: readonly Outgoing[],
  fingerprint: Fingerprint,
): Promise<PlannedWrite[]> {
  const plan = async ({ id, text, ownPaths, topName, syncedHash }: Outgoing): Promise<PlannedWrite> => {
    for (const path of new Set([...ownPaths, topName])) {
      const bytes = await gateway.readFromFolder(uri, path);
      if (!bytes) continue;
      const found = decodeText(bytes);
      if (found === text) return { id, text, path, finds: 'same' };
      return {
        id,
        text,
        path,
        finds: found !== null && (await fingerprint(found)) === syncedHash ? 'ours' : 'foreign',
      };
    }
    return { id, text, path: topName, finds: 'nothing' };
  };
  const writes: PlannedWrite[] = [];
  for (const file of outgoing) writes.push(await plan(file));
  return writes;
}

/** Reads the file back, since some folder providers report a write that they did not finish. */
export async function writeChecked(
  gateway: FileGateway,
  uri: string,
  { path, text, finds }: PlannedWrite,
): Promise<void> {
  if (finds === 'same') return;
  await gateway.writeToFolder(uri, path, text);
  const bytes = await gateway.readFromFolder(uri, path);
  if (!bytes || decodeText(bytes) !== text) {
    throw new UserError(`${path} did not read back as it was written. Check the folder, or share the file instead.`);
  }
}
