import type { Game } from '@/lib/game';
import { readProjectSettings } from '@/lib/game/reading/project-settings';
import type { Alignment } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { readSettingsText } from './game-files';
import { orCancel, type Job } from './job';
import { searchAmong } from './likeness';
import { gameNameKey, textKey } from './pair-files';
import { nameKey, toProject } from './paths';
import { seenMarks } from './seen-texts';
import type { Source } from './source';
import type { WorkingCopy } from './working-copy';

/** What sets a source apart from the project's game. */
export type Difference = { kind: 'name'; ours: string; theirs: string } | { kind: 'autoloads' | 'dialogue' };

export interface OtherGameQuestion {
  source: Pick<Source, 'kind' | 'name'>;
  difference: Difference;
}

/** True goes ahead. */
export type AskOtherGame = (question: OtherGameQuestion) => Promise<true | undefined>;

const gameNameIn = (settings: string): string | null => /^config\/name\s*=\s*"(.+)"/m.exec(settings)?.[1] ?? null;

/** Every game has the addon's. */
const ownAutoloads = (autoloads: readonly { name: string }[]): string[] =>
  autoloads.map(({ name }) => name).filter((name) => name !== 'DialogueManager');

/** Whether half of the smaller side's files are known on the other, by a uid, or by a text that is the same or alike. */
async function sharesDialogue(copy: WorkingCopy, { scripts }: Source, job: Job): Promise<boolean> {
  const files = copy.files.filter(({ syncedHash }) => syncedHash !== null);
  const signs = new Set(files.flatMap((file) => [...seenMarks(file), file.uid ?? []].flat()));
  const alikeTo = await searchAmong(files, job);
  let wanted = Math.max(1, Math.min(files.length, scripts.length) / 2);
  for (const script of scripts) {
    await job.step('Matching files');
    const isKnown = (script.content !== '' && signs.has(textKey(script))) || signs.has(script.uid ?? '');
    if ((isKnown || alikeTo(script).length > 0) && --wanted <= 0) return true;
  }
  return false;
}

/** Whether the two share half of their file names. A zip that is no game may hold only some of them. */
function sharesNames(copy: WorkingCopy, { kind, root, scripts }: Source): boolean {
  const ours = new Set(copy.files.flatMap((file) => (file.syncedHash === null ? [] : gameNameKey(file))));
  const theirs = new Set(scripts.map(({ path }) => nameKey(path)));
  const common = [...theirs].filter((name) => ours.has(name)).length;
  if (ours.size === 0 || theirs.size === 0 || (kind === 'zip' && root === null && common === theirs.size)) return true;
  return common >= (ours.size + theirs.size - common) / 2;
}

/** Null when the source is of the project's game, or nothing says otherwise. */
export async function differenceOf(copy: WorkingCopy, source: Source, job: Job): Promise<Difference | null> {
  const settings = await readSettingsText(source, job);
  const [ours, theirs] = [copy.project.gameName, gameNameIn(settings)];
  if (ours !== null && theirs !== null && ours !== theirs) return { kind: 'name', ours, theirs };
  const found = ownAutoloads(readProjectSettings(settings).autoloads);
  const known = copy.game && found.length > 0 ? ownAutoloads((JSON.parse(copy.game.learnt) as Game).autoloads) : [];
  const hasOtherAutoloads = known.length > 0 && !found.some((name) => known.includes(name));
  if (!hasOtherAutoloads && ((ours !== null && ours === theirs) || sharesNames(copy, source))) return null;
  return (await sharesDialogue(copy, source, job)) ? null : { kind: hasOtherAutoloads ? 'autoloads' : 'dialogue' };
}

/** Whether taking the source in would replace a text, the game's names or the linked folder. */
function wouldReplace(copy: WorkingCopy, source: Source, alignment: Alignment): boolean {
  const { folderUri, isRooted } = copy.original;
  if (source.root !== null && (copy.game !== null || isRooted)) return true;
  if (source.kind === 'folder' && folderUri !== null) return true;
  const places = new Set(
    copy.placed.flatMap(({ id, sourcePath }) => (copy.wasStored(id) ? fileNameKey(sourcePath) : [])),
  );
  return source.scripts.some(({ path }) => places.has(fileNameKey(toProject(alignment, path) ?? '')));
}

/** Asks before another game's files are taken for this one's, and gives whether they are. The game's name is noted. */
export async function confirmGame(
  copy: WorkingCopy,
  source: Source,
  alignment: Alignment,
  job: Job,
  ask: AskOtherGame,
): Promise<boolean> {
  const found = wouldReplace(copy, source, alignment) ? await differenceOf(copy, source, job) : null;
  // The dialogue in the linked folder may change in any way.
  const isLinked = source.kind === 'folder' && copy.original.folderUri === copy.project.folderUri;
  const difference = isLinked && found?.kind === 'dialogue' ? null : found;
  if (difference) orCancel(await ask({ source, difference }));
  const gameName = gameNameIn(await readSettingsText(source, job));
  if (gameName !== null) copy.changeProject({ gameName });
  return difference !== null;
}
