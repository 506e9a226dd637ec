import { DIALOGUE_EXTENSION } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { freeName } from '@/lib/text/words';
import type { PickedFile, Readable } from './gateway';
import { Cancelled, readEach, type Job } from './job';
import type { LinkedFolder } from './linked-folder';
import { baseName, folderOf, isDialogue, isHidden, isWithin, segmentsOf, withoutExtension } from './paths';
import { readScript, refusalOf, type Incoming, type Refusal } from './read-script';
import { MAX_FILE_BYTES, MEGABYTE } from './text';
import { listZip } from './zip';

/** The files of a zip or a folder, none of them read yet. */
interface Contents {
  kind: 'zip' | 'folder';
  name: string;
  paths: string[];
  open(path: string): Promise<Readable>;
  /** The scripts whose names were not UTF-8. */
  misnamed: string[];
}

/** A zip or a folder, with its dialogue read. */
export interface Source extends Contents {
  scripts: Incoming[];
  refused: Refusal[];
  /** The folders that hold a `project.godot`, the outermost first. */
  roots: string[];
}

export const GAME_SETTINGS = 'project.godot';

const MAX_ZIP_BYTES = 100 * MEGABYTE;
const MAX_SCRIPTS = 2000;
const MAX_TEXT_BYTES = 50 * MEGABYTE;

const isScript = (path: string): boolean => isDialogue(path) && !/(?:^|\/)addons\/dialogue_manager\//i.test(path);

async function readSource(contents: Contents, job: Job): Promise<Source> {
  const paths = contents.paths.filter(isScript).sort();
  const pastLimit = (limit: string): Error =>
    new UserError(`This ${contents.kind} holds more than the limit of ${limit}.`);
  if (paths.length > MAX_SCRIPTS) throw pastLimit('2,000 dialogue files');
  let textBytes = 0;
  const read = async (path: string): Promise<Incoming> => {
    const file = await contents.open(path);
    if (file.size <= MAX_FILE_BYTES) textBytes += file.size;
    return readScript(path, file, job);
  };
  const results = await readEach(job, 'Reading dialogue file', paths, async (path) => {
    const result = await read(path).catch((error: unknown) => refusalOf(path, error));
    if (textBytes > MAX_TEXT_BYTES) throw pastLimit('50 MB of dialogue');
    return result;
  });
  const scripts = results.filter((result) => 'content' in result);
  const refused = results.filter((result) => 'reason' in result);
  const roots = contents.paths.filter((path) => baseName(path) === GAME_SETTINGS).map(folderOf);
  return { ...contents, scripts, refused, roots: roots.sort((a, b) => a.length - b.length) };
}

export async function readZip(picked: PickedFile, job: Job): Promise<Source> {
  if (picked.size > MAX_ZIP_BYTES)
    throw new UserError('Larger than the limit of 100 MB for a zip. Import the game folder instead.');
  await job.step('Opening the zip');
  const entries = await listZip(await picked.bytes(), job.step).catch((error: unknown) => {
    throw error instanceof Cancelled ? error : new UserError('This zip is damaged.');
  });
  const files = new Map<string, Readable>();
  const misnamed: string[] = [];
  for (const entry of entries) {
    await job.step();
    if (segmentsOf(entry.path).some(isHidden)) continue;
    // A zip may hold two entries of one path.
    const isTaken = (stem: string): boolean => files.has(stem + DIALOGUE_EXTENSION);
    const isSecond = isScript(entry.path) && files.has(entry.path);
    const path = isSecond ? freeName(withoutExtension(entry.path), isTaken) + DIALOGUE_EXTENSION : entry.path;
    files.set(path, entry);
    if (entry.isMisnamed && isScript(path)) misnamed.push(path);
  }
  const open = async (path: string): Promise<Readable> => files.get(path)!;
  const name = withoutExtension(picked.name);
  return readSource({ kind: 'zip', name, paths: [...files.keys()], open, misnamed }, job);
}

export async function readFolder(folder: LinkedFolder, job: Job): Promise<Source> {
  const { files: paths } = await folder.walk(job);
  const open = async (path: string): Promise<Readable> => {
    const file = await folder.find(path);
    if (!file) throw new UserError('It went while the folder was being read.');
    return file;
  };
  return readSource({ kind: 'folder', name: folder.link.name, paths, open, misnamed: [] }, job);
}

/** It has no dialogue, readable or not, and is no game either. */
export const isEmpty = ({ scripts, refused, roots }: Source): boolean =>
  scripts.length + refused.length + roots.length === 0;

/** The root of the game that holds most of the dialogue under `folder`. A game inside another comes before it. */
export function mainRoot({ roots, scripts }: Source, folder = ''): string | null {
  const wanted = scripts.filter(({ path }) => isWithin(folder, path));
  let best: { root: string; count: number } | undefined;
  for (const root of roots) {
    if (!isWithin(root, folder) && !isWithin(folder, root)) continue;
    const count = wanted.filter(({ path }) => isWithin(root, path)).length;
    if (!best || count >= Math.max(1, best.count)) best = { root, count };
  }
  return best?.root ?? null;
}
