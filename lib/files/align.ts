import { groupBy } from '@/lib/collections';
import type { Alignment } from '@/lib/model/records';
import { rankCandidates, type Candidate } from './candidates';
import { isScattered } from './flat';
import type { WorkingCopy } from './working-copy';
import { orCancel, type Job } from './job';
import { baseName, folderOf, foldersAbove, isWithin, sameName, toSource, within } from './paths';
import type { Source } from './source';

export interface AlignmentQuestion {
  source: Pick<Source, 'kind' | 'name'>;
  choices: (Alignment & Partial<Candidate>)[];
}

/** Undefined when the question is dismissed. */
export type AskAlignment = (question: AlignmentQuestion) => Promise<Alignment | 'none' | undefined>;

const MAX_CHOICES = 12;
/** Where no folder's name agrees, this share of the texts must. Characters' folders often have a few in common. */
const CONVINCING_SHARE = 0.75;

/** The game's root, when all of the source's dialogue lies in one game. */
const soleRoot = ({ root, scripts }: Source): string | null =>
  root !== null && scripts.every(({ path }) => isWithin(root, path)) ? root : null;

function isCertain([best, rival]: readonly Candidate[], copy: WorkingCopy, source: Source): boolean {
  if (rival && best.same <= rival.same && (best.same < rival.same || best.matched < 2 * rival.matched)) return false;
  // Where the project's own paths could have named the folder, texts alone may only show a copy of another.
  const nameCounts = copy.project.isRooted || namesakesOf(copy, source).length > 0;
  if (source.kind === 'folder' && nameCounts && !best.isNamed) return false;
  const isSourceTop = best.inSource === '' || best.inSource === soleRoot(source);
  const isProjectTop = best.inProject === '';
  // With folders left over on both sides, act1/inn and act2/inn would pass for one another.
  if (best.isNamed ? isSourceTop || isProjectTop : isSourceTop && isProjectTop) return true;
  const ours = copy.placed.filter(({ sourcePath }) => isWithin(best.inProject, sourcePath));
  const theirs = source.scripts.filter(({ path }) => isWithin(best.inSource, path));
  return best.same >= CONVINCING_SHARE * Math.min(ours.length, theirs.length);
}

/** The project's folders, those with the most files first. */
function foldersOf(copy: WorkingCopy): string[] {
  const all = copy.placed.flatMap(({ sourcePath }) => foldersAbove(sourcePath));
  return [...groupBy(all, (folder) => folder)].sort(([, a], [, b]) => b.length - a.length).map(([folder]) => folder);
}

const namesakesOf = (copy: WorkingCopy, source: Source): string[] =>
  foldersOf(copy).filter((folder) => sameName(baseName(folder), source.name));

/** For a folder that has no file in common with the project, and no project.godot. */
async function alignStranger(copy: WorkingCopy, source: Source, ask: AskAlignment): Promise<Alignment> {
  const folders = foldersOf(copy);
  const namesakes = namesakesOf(copy, source);
  const at = (inProject: string): Alignment => ({ inProject, inSource: '' });
  if (folders.length === 0 || namesakes.length === 1) return at(namesakes[0] ?? '');
  const choices = [...new Set(['', ...namesakes, ...folders])].slice(0, MAX_CHOICES).map(at);
  const answer = orCancel(await ask({ source, choices }));
  return answer === 'none' ? at(source.name) : answer;
}

/**
 * Makes the project's paths start at the game's root, or as high up as the source's own dialogue does, when the source
 * shows more of the game than the project knew. Gives the alignment as it then is.
 */
export function widenPaths(copy: WorkingCopy, source: Source, alignment: Alignment): Alignment {
  const { placed, project } = copy;
  const root = soleRoot(source);
  const showsMore = !project.isRooted && source.scripts.some(({ path }) => !isWithin(alignment.inSource, path));
  const top = root ?? (showsMore ? '' : null);
  if (top === null) return alignment;
  const move = (path: string): string | null => {
    const there = toSource(alignment, path);
    return there === null ? null : within(top, there);
  };
  if (placed.some(({ sourcePath }) => move(sourcePath) === null)) return alignment;

  copy.isRebased ||= placed.some(({ sourcePath }) => move(sourcePath) !== sourcePath);
  for (const { id, sourcePath } of placed) copy.change(id, { sourcePath: move(sourcePath) });
  const { folderAlignment, leftBehind } = project;
  const inProject = folderAlignment && move(folderAlignment.inProject);
  copy.changeProject({
    isRooted: root !== null,
    folderAlignment: folderAlignment && inProject !== null ? { ...folderAlignment, inProject } : null,
    leftBehind: leftBehind.flatMap((left) => (move(left.path) === null ? [] : { ...left, path: move(left.path)! })),
  });
  return { inProject: '', inSource: top };
}

/** Works out how a source lies to the project's paths, once for all of its files, and asks where that is in doubt. */
export async function align(copy: WorkingCopy, source: Source, job: Job, ask: AskAlignment): Promise<Alignment> {
  const root = soleRoot(source);
  const topToTop = { inProject: '', inSource: root ?? '' };
  if (isScattered(copy, source)) for (const { id } of copy.placed) copy.unplace(id);
  if (copy.placed.length === 0) {
    copy.changeProject({ isRooted: root !== null, folderAlignment: null });
    return topToTop;
  }
  if (copy.project.isRooted && root !== null) return topToTop;

  const ranked = await rankCandidates(copy.placed, source, job);
  if (ranked.length === 0)
    return source.kind === 'folder' && root === null ? alignStranger(copy, source, ask) : topToTop;
  const answer = isCertain(ranked, copy, source)
    ? ranked[0]
    : orCancel(await ask({ source, choices: ranked.slice(0, MAX_CHOICES) }));
  if (answer !== 'none') return widenPaths(copy, source, { inProject: answer.inProject, inSource: answer.inSource });
  // Other files, which need a folder of their own unless they bring one.
  const meetsOurs = ranked.some(({ inProject, inSource }) => inProject === '' && inSource === topToTop.inSource);
  const isFlat = source.scripts.some(({ path }) => folderOf(path) === '');
  return meetsOurs || isFlat ? { ...topToTop, inProject: source.name } : topToTop;
}
