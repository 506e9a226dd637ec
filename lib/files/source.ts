import { keyed, lazily } from '@/lib/collections';
import { DIALOGUE_EXTENSION } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { freeName } from '@/lib/text/words';
import type { PickedFile, Readable } from './gateway';
import { GodotView } from './godot-view';
import { Cancelled, filterPaced, orCancel, readEach, type Job } from './job';
import type { LinkedFolder } from './linked-folder';
import { folderOf, isDialogue, isHidden, segmentsOf, withoutExtension } from './paths';
import { readScript, refusalOf, type Incoming, type Refusal } from './read-script';
import type { ImportLine } from './report';
import { MAX_FILE_BYTES, MEGABYTE } from './text';
import { listZip } from './zip';

/** The files of a zip or a folder, none of them read yet. */
interface Contents {
  kind: 'zip' | 'folder';
  name: string;
  paths: string[];
  open(path: string): Promise<Readable>;
  /** What the report must say of files that were passed over, or whose names were not UTF-8. */
  remarks: ImportLine[];
}

/** A zip or a folder as Godot sees it, with its dialogue read. */
export interface Source extends Contents {
  scripts: Incoming[];
  refused: Refusal[];
  /** The folder of the game's `project.godot`. */
  root: string | null;
}

export interface GameQuestion {
  source: Pick<Source, 'kind' | 'name'>;
  roots: readonly string[];
}

/** Gives one of the roots. Undefined when the question is dismissed. */
export type AskWhichGame = (question: GameQuestion) => Promise<string | undefined>;

const MAX_ZIP_BYTES = 100 * MEGABYTE;
const MAX_SCRIPTS = 2000;
const MAX_TEXT_BYTES = 50 * MEGABYTE;
const IMPORT_EXTENSION = '.import';

const isScript = (path: string): boolean => isDialogue(path) && !/(?:^|\/)addons\/dialogue_manager\//i.test(path);

/** Settles which game is meant, and leaves out what Godot does not read as part of it. */
async function narrow(
  contents: Contents,
  job: Job,
  ask: AskWhichGame,
  knownFolder?: string,
): Promise<Contents & Pick<Source, 'root'>> {
  const view = await GodotView.of(contents.paths, job);
  const scripts = await filterPaced(job, contents.paths, isScript);
  const games = view.gamesHolding(scripts);
  const known = knownFolder === undefined ? undefined : view.gameAround(knownFolder);
  const roots = known !== undefined ? [known] : games.length > 0 ? games : view.outermostGames;
  const root = roots.length > 1 ? orCancel(await ask({ source: contents, roots })) : (roots[0] ?? null);
  // Dialogue that lies beside a game which has none is read all the same.
  const tops = root !== null && games.includes(root) ? [root] : [root, ''];
  const isRead = (path: string): boolean => tops.includes(view.borderAbove(folderOf(path)));
  const ignored = scripts.filter((path) => !isRead(path)).map((path) => ({ outcome: 'ignored' as const, path }));
  const paths = await filterPaced(job, contents.paths, isRead);
  return { ...contents, root, paths, remarks: [...contents.remarks, ...ignored] };
}

/** An `.import` file is read for its script's uid, and again with the game. */
function keepingImportFiles({ open }: Contents): Contents['open'] {
  const kept = keyed(async (path: string): Promise<Readable> => {
    const file = await open(path);
    return { size: file.size, bytes: lazily(() => file.bytes()) };
  });
  return (path) => (path.endsWith(IMPORT_EXTENSION) ? kept : open)(path);
}

async function uidIn(file: Readable): Promise<string | null> {
  if (file.size > MAX_FILE_BYTES) return null;
  return /^uid\s*=\s*"(uid:\/\/\w+)"/m.exec(new TextDecoder().decode(await file.bytes()))?.[1] ?? null;
}

async function readSource(contents: Contents & Pick<Source, 'root'>, job: Job): Promise<Source> {
  const open = keepingImportFiles(contents);
  const paths = (await filterPaced(job, contents.paths, isScript)).sort();
  const pastLimit = (limit: string): Error =>
    new UserError(`This ${contents.kind} holds more than the limit of ${limit}.`);
  if (paths.length > MAX_SCRIPTS) throw pastLimit('2,000 dialogue files');
  const importFiles = new Set(await filterPaced(job, contents.paths, (path) => isDialogue(withoutExtension(path))));
  let textBytes = 0;
  const read = async (path: string): Promise<Incoming> => {
    const file = await open(path);
    if (file.size <= MAX_FILE_BYTES) textBytes += file.size;
    const script = await readScript(path, file, job);
    if (!importFiles.has(path + IMPORT_EXTENSION)) return script;
    const uid = await open(path + IMPORT_EXTENSION)
      .then(uidIn)
      .catch((error: unknown) => (refusalOf(path, error), null));
    return { ...script, uid };
  };
  const results = await readEach(job, 'Reading dialogue file', paths, async (path) => {
    const result = await read(path).catch((error: unknown) => refusalOf(path, error));
    if (textBytes > MAX_TEXT_BYTES) throw pastLimit('50 MB of dialogue');
    return result;
  });
  const scripts = results.filter((result) => 'content' in result);
  return { ...contents, open, scripts, refused: results.filter((result) => 'reason' in result) };
}

export async function readZip(picked: PickedFile, job: Job, ask: AskWhichGame): Promise<Source> {
  if (picked.size > MAX_ZIP_BYTES)
    throw new UserError('Larger than the limit of 100 MB for a zip. Import the game folder instead.');
  await job.step('Opening the zip');
  const entries = await listZip(await picked.bytes(), job.step).catch((error: unknown) => {
    throw error instanceof Cancelled ? error : new UserError('This zip is damaged.');
  });
  const files = new Map<string, Readable>();
  const remarks: Contents['remarks'] = [];
  for (const entry of entries) {
    await job.step();
    if (segmentsOf(entry.path).some(isHidden)) continue;
    if (entry.isLink) {
      remarks.push({ outcome: 'link', path: entry.path });
      continue;
    }
    // A zip may hold two entries of one path.
    const isTaken = (stem: string): boolean => files.has(stem + DIALOGUE_EXTENSION);
    const isSecond = isScript(entry.path) && files.has(entry.path);
    const path = isSecond ? freeName(withoutExtension(entry.path), isTaken) + DIALOGUE_EXTENSION : entry.path;
    files.set(path, entry);
    if (entry.isMisnamed && isScript(path)) remarks.push({ outcome: 'misnamed', path });
  }
  const open = async (path: string): Promise<Readable> => files.get(path)!;
  const name = withoutExtension(picked.name);
  return readSource(await narrow({ kind: 'zip', name, paths: [...files.keys()], open, remarks }, job, ask), job);
}

/** `knownFolder` is where the project's files are known to lie in it, which settles a choice between games. */
export async function readFolder(
  folder: LinkedFolder,
  job: Job,
  ask: AskWhichGame,
  knownFolder?: string,
): Promise<Source> {
  const { files: paths } = await folder.walk(job);
  const open = async (path: string): Promise<Readable> => {
    const file = await folder.find(path);
    if (!file) throw new UserError('It went while the folder was being read.');
    return file;
  };
  const contents: Contents = { kind: 'folder', name: folder.link.name, paths, open, remarks: [] };
  return readSource(await narrow(contents, job, ask, knownFolder), job);
}

/** It has no dialogue, readable or not, and is no game either. */
export const isEmpty = ({ scripts, refused, remarks, root }: Source): boolean =>
  scripts.length + refused.length + remarks.length === 0 && root === null;
