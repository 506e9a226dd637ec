import { isGameFile, isProjectSettings, readGamePaced, type Game, type GameFile } from '@/lib/game';
import { UserError } from '@/lib/model/user-error';
import type { AddonVersion } from '@/lib/script';
import { GAME_SETTINGS } from './godot-view';
import { counting, filterPaced, readEach, type Job } from './job';
import { joinPath } from './paths';
import { refusalOf, type Refusal } from './read-script';
import type { Source } from './source';
import { isLfsPointer, MEGABYTE } from './text';

/** `unread` are the files that the game was learnt without. */
export type GameReading = { game: Game; unread: Refusal[] } | { refusal: Refusal };

/** Scenes with meshes or tile maps in them can be far larger than any script. */
const MAX_GAME_FILE_BYTES = 16 * MEGABYTE;
const MAX_GAME_TEXT = 200 * MEGABYTE;
const PIECE_BYTES = MEGABYTE / 4;

/** A stray byte is let through, as C#'s compiler does. */
async function readText(source: Source, path: string, job: Job): Promise<string> {
  const file = await source.open(path);
  if (file.size > MAX_GAME_FILE_BYTES) throw new UserError('It is larger than the limit of 16 MB.');
  const bytes = await file.bytes();
  const decoder = new TextDecoder();
  let text = '';
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    if (at > 0) await job.step();
    text += decoder.decode(bytes.subarray(at, at + PIECE_BYTES), { stream: at + PIECE_BYTES < bytes.length });
  }
  if (text.includes('\0')) throw new UserError('It is not plain text.');
  if (isLfsPointer(text)) throw new UserError('It is only a Git LFS pointer.');
  return text;
}

/** Empty for a file that cannot be read. */
const textOrNothing = (source: Source, path: string, job: Job): Promise<string> =>
  readText(source, path, job).catch((error: unknown) => (refusalOf(path, error), ''));

/** Of the game's `project.godot`. Empty where there is none. */
export const readSettingsText = async (source: Source, job: Job): Promise<string> =>
  source.root === null ? '' : textOrNothing(source, joinPath(source.root, GAME_SETTINGS), job);

async function learn(source: Source, root: string, job: Job): Promise<GameReading> {
  const start = root === '' ? '' : `${root}/`;
  const isWanted = (path: string): boolean => path.startsWith(start) && isGameFile(path.slice(start.length));
  const paths = (await filterPaced(job, source.paths, isWanted)).map((path) => path.slice(start.length));
  // A game learnt without them would put a warning on every name that they declare.
  if (!paths.some((path) => /^(?!addons\/).*\.(?:gd|cs|tscn)$/.test(path)))
    throw new UserError(`This ${source.kind} holds none of them.`);
  // Its dialogue has been read, and what was refused is named in the report already.
  const dialogue = new Map([
    ...source.scripts.map(({ path, content }) => [path, content] as const),
    ...source.refused.map(({ path }) => [path, ''] as const),
  ]);
  let length = 0;
  const results = await readEach(job, 'Reading game file', paths, async (path): Promise<GameFile | Refusal> => {
    const text =
      dialogue.get(start + path) ??
      (await readText(source, start + path, job).catch((error: unknown) => refusalOf(path, error)));
    if (typeof text !== 'string') return text;
    length += text.length;
    if (length > MAX_GAME_TEXT) throw new UserError('Its scripts and scenes hold more than the limit of 200 MB.');
    return { path, text };
  });
  const files = results.filter((result) => 'text' in result);
  const unread = results.filter((result) => 'reason' in result);
  // A game learnt without it would have no autoloads, which makes an error of every `using`.
  if (!files.some(({ path, text }) => path === GAME_SETTINGS && isProjectSettings(text))) {
    const cause = unread.find(({ path }) => path === GAME_SETTINGS)?.reason ?? '';
    throw new UserError(`Its ${GAME_SETTINGS} could not be read. ${cause}`.trim());
  }
  const game = await readGamePaced(files, (done) => job.progress.tell(counting('Learning from file', done - 1, files)));
  return { game, unread };
}

/** What the scripts and scenes of the game at `root` declare. A game that is refused does not stop its dialogue. */
export const readGameIn = (source: Source, root: string, job: Job): Promise<GameReading> =>
  learn(source, root, job).catch((error: unknown) => ({ refusal: refusalOf(root, error) }));

/** From the addon's `plugin.cfg`, when the source holds it. */
export async function readAddonVersion(source: Source, job: Job): Promise<AddonVersion | null> {
  const configs = await filterPaced(job, source.paths, (path) => /(?:^|\/)dialogue_manager\/plugin\.cfg$/i.test(path));
  const [config] = configs.sort((a, b) => a.length - b.length);
  const major = /^version\s*=\s*"v?(\d+)/m.exec(config ? await textOrNothing(source, config, job) : '')?.[1];
  if (!major) return null;
  return Number(major) >= 4 ? 4 : 3;
}
