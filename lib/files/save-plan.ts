import { counting, type Job } from './job';
import type { LinkedFolder } from './linked-folder';
import { joinPath } from './paths';
import { refusalOf } from './read-script';
import type { ReportLine, SaveOutcome } from './report';
import { bytesAt } from './safe-write';
import { Places, type AskPlaces, type Unplaced } from './save-places';
import { decodeText } from './text';

export interface Outgoing {
  id: string;
  /** With its extension. */
  name: string;
  text: string;
  /** In the linked folder. Null when it has no place yet. */
  path: string | null;
  /** It has been in the folder before. */
  wasThere: boolean;
  /** Of the texts that it may replace without a warning. */
  knownHashes: readonly string[];
  isSecondVersion: boolean;
}

/** What is at a file's place. `ours` is what the app last read or wrote there; `gone` is nothing, where there was that. */
export type Finding = 'nothing' | 'gone' | 'same' | 'ours' | 'foreign';

export interface PlannedWrite {
  file: Outgoing;
  path: string;
  finds: Finding;
  /** The bytes that were there, which must still be when the write comes. */
  old: Uint8Array | null;
}

export interface SaveScope {
  folder: LinkedFolder;
  /** Where the project's paths begin in the folder. */
  top: string;
  /** The places of all the project's files, saved now or not. */
  ownedPaths: readonly string[];
  extension: string;
}

export interface SavePlan {
  writes: PlannedWrite[];
  /** Of the files that are already known not to be written. */
  lines: ReportLine<SaveOutcome>[];
}

async function findingOf(file: Outgoing, path: string, old: Uint8Array | null, job: Job): Promise<Finding> {
  if (!old) return file.path === path && file.wasThere ? 'gone' : 'nothing';
  const found = decodeText(old);
  if (found === file.text) return 'same';
  return found !== null && file.knownHashes.includes(await job.fingerprint(found)) ? 'ours' : 'foreign';
}

/** Of several folders with a file of its name, those where that is this file as the app last saw it. */
async function originsOf(file: Outgoing, namesakes: string[], folder: LinkedFolder, job: Job): Promise<string[]> {
  const origins: string[] = [];
  for (const namesake of namesakes.length > 1 ? namesakes : []) {
    await job.step('Matching files');
    const path = joinPath(namesake, file.name);
    const finds = await findingOf(file, path, await bytesAt(folder, path).catch(() => null), job);
    if (finds === 'same' || finds === 'ours') origins.push(namesake);
  }
  return origins;
}

/** Finds a place for each file, asking for those that have none, and looks at what is there. It writes nothing. */
export async function planSave(
  { folder, top, ownedPaths, extension }: SaveScope,
  files: readonly Outgoing[],
  job: Job,
  ask: AskPlaces,
): Promise<SavePlan> {
  const writes = new Map<Outgoing, PlannedWrite>();
  const lines: SavePlan['lines'] = [];
  const look = async (file: Outgoing, path: string): Promise<void> => {
    await job.step(counting('Checking file', writes.size, files));
    try {
      const old = await bytesAt(folder, path);
      writes.set(file, { file, path, old, finds: await findingOf(file, path, old, job) });
    } catch (error) {
      lines.push({ outcome: 'failed', path, detail: refusalOf(path, error).reason });
    }
  };
  for (const file of files) if (file.path !== null) await look(file, file.path);

  const missing = files.filter((file) => file.path === null || writes.get(file)?.finds === 'gone');
  if (missing.length === 0) return { writes: [...writes.values()], lines };
  const places = new Places(await folder.walk(job), top, extension, ownedPaths);
  // A folder with no dialogue at all is a new one to fill, not one from which files were deleted.
  if (places.usual === null) for (const write of writes.values()) if (write.finds === 'gone') write.finds = 'nothing';
  // A file that has gone from its place may have been moved.
  const homeless = missing.filter(({ path, name }) => path === null || places.namesakesOf(name).length === 1);
  const unplaced: Unplaced[] = [];
  for (const file of homeless)
    unplaced.push({ ...file, origins: await originsOf(file, places.namesakesOf(file.name), folder, job) });
  for (const [index, placement] of (await places.place(unplaced, ask)).entries()) {
    const file = homeless[index];
    writes.delete(file);
    if ('path' in placement) await look(file, placement.path);
    else lines.push({ outcome: 'skipped', path: file.name, detail: placement.whyLeftOut });
  }
  return { writes: [...writes.values()], lines };
}
