import { isGameFile, isProjectSettings, readGamePaced, type Game, type GameFile } from '@/lib/game';
import { UserError } from '@/lib/model/user-error';
import type { AddonVersion } from '@/lib/script';
import { counting, readEach, type Job } from './job';
import { baseName, folderOf, IGNORE_MARK, isWithin, joinPath, within } from './paths';
import { refusalOf, type Refusal } from './read-script';
import { GAME_SETTINGS, type Source } from './source';
import { isLfsPointer, MEGABYTE } from './text';

/** `unread` are the files that the game was learnt without. */
export type GameReading = { game: Game; unread: string[] } | { refusal: Refusal };

/** Scenes with meshes or tile maps in them can be far larger than any script. */
const MAX_GAME_FILE_BYTES = 16 * MEGABYTE;
const MAX_GAME_TEXT = 200 * MEGABYTE;

/** Null for a file that is too large, damaged, not text or not fetched. A stray byte is let through, as C#'s compiler does. */
async function textAt(source: Source, path: string): Promise<string | null> {
  try {
    const file = await source.open(path);
    if (file.size > MAX_GAME_FILE_BYTES) return null;
    const text = new TextDecoder().decode(await file.bytes());
    return text.includes('\0') || isLfsPointer(text) ? null : text;
  } catch (error) {
    refusalOf(path, error);
    return null;
  }
}

/** From the game's root. Godot passes over a folder that holds a game of its own, or is marked to be ignored. */
function pathsInGame({ paths, roots }: Source, root: string): string[] {
  const ignored = paths.filter((path) => baseName(path) === IGNORE_MARK).map(folderOf);
  const inner = [...roots, ...ignored].filter((other) => other !== root && isWithin(root, other));
  return paths.flatMap((path) => (inner.some((other) => isWithin(other, path)) ? [] : (within(root, path) ?? [])));
}

async function learn(source: Source, root: string, job: Job): Promise<GameReading> {
  const paths = pathsInGame(source, root).filter(isGameFile);
  // A game learnt without them would put a warning on every name that they declare.
  if (!paths.some((path) => /^(?!addons\/).*\.(?:gd|cs|tscn)$/.test(path)))
    throw new UserError(`This ${source.kind} holds none of them.`);
  let length = 0;
  const results = await readEach(job, 'Reading game file', paths, async (path) => {
    const text = await textAt(source, joinPath(root, path));
    length += text?.length ?? 0;
    if (length > MAX_GAME_TEXT) throw new UserError('Its scripts and scenes hold more than the limit of 200 MB.');
    return { path, text };
  });
  const files = results.filter((file): file is GameFile => file.text !== null);
  const unread = results.flatMap(({ path, text }) => (text === null ? path : []));
  // A game learnt without it would have no autoloads, which makes an error of every `using`.
  if (!files.some(({ path, text }) => path === GAME_SETTINGS && isProjectSettings(text)))
    throw new UserError(`Its ${GAME_SETTINGS} could not be read.`);
  const game = await readGamePaced(files, (done) => job.progress.tell(counting('Learning from file', done - 1, files)));
  return { game, unread };
}

/** What the scripts and scenes of the game at `root` declare. A game that is refused does not stop its dialogue. */
export const readGameIn = (source: Source, root: string, job: Job): Promise<GameReading> =>
  learn(source, root, job).catch((error: unknown) => ({ refusal: refusalOf(root, error) }));

/** From the addon's `plugin.cfg`, when the source holds it under `root`. */
export async function readAddonVersion(source: Source, root: string): Promise<AddonVersion | null> {
  const configs = source.paths.filter((path) => /(?:^|\/)dialogue_manager\/plugin\.cfg$/i.test(path));
  const [config] = configs.filter((path) => isWithin(root, path)).sort((a, b) => a.length - b.length);
  const major = /^version\s*=\s*"v?(\d+)/m.exec((config && (await textAt(source, config))) ?? '')?.[1];
  if (!major) return null;
  return Number(major) >= 4 ? 4 : 3;
}
