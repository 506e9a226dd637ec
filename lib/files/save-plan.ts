import { fileNameKey } from '@/lib/model/validation';
import { GodotView } from './godot-view';
import { counting, filterPaced, type Job } from './job';
import type { FolderTree, LinkedFolder } from './linked-folder';
import { folderOf, joinPath } from './paths';
import { refusalOf } from './read-script';
import type { ReportLine, SaveOutcome } from './report';
import { bytesAt } from './safe-write';
import { Places, type AskPlaces, type Unplaced } from './save-places';
import { markOf } from './seen-texts';
import { decodeText } from './text';

export interface Outgoing {
  id: string;
  /** In the game, with its extension. */
  name: string;
  /** What the writer knows it as. */
  label: string;
  text: string;
  /** In the linked folder. Null when it has no place yet. */
  path: string | null;
  /** It has been in the folder before. */
  wasThere: boolean;
  /** Of the texts that it may replace without a warning. */
  knownHashes: readonly string[];
  /** The marks of all the texts that it has had. */
  seenTexts: readonly string[];
  isSecondVersion: boolean;
}

/**
 * What is at a file's place. `ours` is what the app last read or wrote there, and `older` a text from before that.
 * `gone` is nothing, where there was something.
 */
export type Finding = 'nothing' | 'gone' | 'same' | 'ours' | 'empty' | 'older' | 'foreign';

export interface PlannedWrite {
  file: Outgoing;
  path: string;
  finds: Finding;
  /** The bytes that were there, which must still be when the write comes. */
  old: Uint8Array | null;
  /** Null when they are not text. */
  oldText: string | null;
}

export interface SaveScope {
  folder: LinkedFolder;
  /** Where the project's paths begin in the folder. */
  top: string;
  /** The places of all the project's files, saved now or not. */
  ownedPaths: readonly string[];
  extension: string;
  /** By `fileNameKey` of a path that a file has left, the hash of what was last read or written there. */
  leftHashes?: ReadonlyMap<string, string>;
}

export interface SavePlan {
  writes: PlannedWrite[];
  /** Of the files that are already known not to be written. */
  lines: ReportLine<SaveOutcome>[];
}

async function lookAt(
  { folder, leftHashes }: SaveScope,
  file: Outgoing,
  path: string,
  job: Job,
): Promise<PlannedWrite> {
  const old = await bytesAt(folder, path);
  const found = old && decodeText(old);
  const finding = (finds: Finding): PlannedWrite => ({ file, path, old, oldText: found, finds });
  if (!old) return finding(file.path === path && file.wasThere ? 'gone' : 'nothing');
  if (found === file.text) return finding('same');
  if (found === null) return finding('foreign');
  const hash = await job.fingerprint(found);
  if (file.knownHashes.includes(hash) || hash === leftHashes?.get(fileNameKey(path))) return finding('ours');
  // A save that is killed after it has created a file leaves it so.
  if (found === '') return finding('empty');
  return finding(file.seenTexts.includes(markOf(hash)) ? 'older' : 'foreign');
}

/** Of the folders with a file of its name, those where that has one of this file's texts. */
async function originsOf({ folder }: SaveScope, file: Outgoing, namesakes: string[], job: Job): Promise<string[]> {
  const origins: string[] = [];
  for (const namesake of namesakes) {
    await job.step('Matching files');
    const old = await bytesAt(folder, joinPath(namesake, file.name)).catch(() => null);
    const found = old && decodeText(old);
    if (found && (found === file.text || file.seenTexts.includes(markOf(await job.fingerprint(found)))))
      origins.push(namesake);
  }
  return origins;
}

/** Without the folders that Godot does not read with `top`. */
async function treeOf({ folder, top }: SaveScope, job: Job): Promise<FolderTree> {
  const { files, folders } = await folder.walk(job);
  const view = await GodotView.of(files, job);
  const tops =
    view.gameAround(top) === undefined ? [view.borderAbove(top), ...view.outermostGames] : [view.borderAbove(top)];
  const isRead = (each: string): boolean => tops.includes(view.borderAbove(each));
  return { files: await filterPaced(job, files, (path) => isRead(folderOf(path))), folders: folders.filter(isRead) };
}

/** Finds a place for each file, asking for those that have none, and looks at what is there. It writes nothing. */
export async function planSave(
  scope: SaveScope,
  files: readonly Outgoing[],
  job: Job,
  ask: AskPlaces,
): Promise<SavePlan> {
  const writes = new Map<Outgoing, PlannedWrite>();
  const lines: SavePlan['lines'] = [];
  const look = async (file: Outgoing, path: string): Promise<void> => {
    await job.step(counting('Checking file', writes.size, files));
    try {
      writes.set(file, await lookAt(scope, file, path, job));
    } catch (error) {
      lines.push({ outcome: 'failed', path, detail: refusalOf(path, error).reason });
    }
  };
  for (const file of files) if (file.path !== null) await look(file, file.path);

  const missing = files.filter((file) => file.path === null || writes.get(file)?.finds === 'gone');
  if (missing.length === 0) return { writes: [...writes.values()], lines };
  const places = new Places(await treeOf(scope, job), scope.top, scope.extension, scope.ownedPaths);
  // A folder with no dialogue at all is a new one to fill, not one from which files were deleted.
  if (places.usual === null) for (const write of writes.values()) if (write.finds === 'gone') write.finds = 'nothing';
  // A file that has gone from its place may have been moved.
  const homeless = missing.filter(({ path, name }) => path === null || places.namesakesOf(name).length > 0);
  const unplaced: Unplaced[] = [];
  for (const file of homeless)
    unplaced.push({ ...file, origins: await originsOf(scope, file, places.namesakesOf(file.name), job) });
  for (const [index, placement] of (await places.place(unplaced, ask)).entries()) {
    const file = homeless[index];
    writes.delete(file);
    if ('path' in placement) await look(file, placement.path);
    else lines.push({ outcome: 'skipped', path: file.label, detail: placement.whyLeftOut });
  }
  return { writes: [...writes.values()], lines };
}
