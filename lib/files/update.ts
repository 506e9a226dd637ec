import { fileNameOf, type Alignment } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { WorkingCopy } from './working-copy';
import { orCancel, type Job } from './job';
import { pairByName, pairFiles, type Pair } from './pair-files';
import { toProject, toSource } from './paths';
import { nameOf, type Incoming, type Refusal } from './read-script';
import type { ImportOutcome, ReportLine } from './report';
import type { Source } from './source';

export type Resolution = 'both' | 'mine' | 'theirs';

/** Gives an answer for each path. Undefined when the question is dismissed. */
export type AskConflicts = (paths: readonly string[]) => Promise<readonly Resolution[] | undefined>;

type Line = ReportLine<ImportOutcome>;

export interface Updated {
  lines: Line[];
  /** Deleted or renamed here and unchanged there, so not added again. */
  leftOut: Incoming[];
}

export const refusalLine = ({ path, reason }: Refusal): Line => ({ outcome: 'refused', path, detail: reason });

/** A name that is made up for one script never takes the name that another brings. */
export function takeNames(copy: WorkingCopy, scripts: readonly Incoming[]): string[] {
  const isOwn = scripts.map((script) => copy.names.claim(nameOf(script)));
  return scripts.map((script, index) => (isOwn[index] ? nameOf(script) : copy.names.take(nameOf(script))));
}

export function addScripts(copy: WorkingCopy, scripts: readonly Incoming[], hasPlaces = true): Line[] {
  const names = takeNames(copy, scripts);
  return scripts.map((script, index) => {
    const { path, content, hash } = script;
    const file = copy.add(names[index], content, { sourcePath: hasPlaces ? path : null, syncedHash: hash });
    return file.name === nameOf(script)
      ? { outcome: 'added', path }
      : { outcome: 'renamed', path, detail: fileNameOf(file) };
  });
}

/** Null when it has changed on both sides. */
async function compare({ mine, theirs, base }: Pair, job: Job): Promise<'unchanged' | Resolution | null> {
  if (mine.content === theirs.content) return 'unchanged';
  if (theirs.hash === base || theirs.hash === mine.sharedHash) return 'mine';
  if ((await job.fingerprint(mine.content)) !== base) return null;
  // An empty file is more often a sync that failed than an edit.
  return theirs.content === '' ? 'both' : 'theirs';
}

/** With both kept, theirs has the place, so that the game stays as it is until the writer has merged the two. */
function settle(
  copy: WorkingCopy,
  source: Source,
  { mine, theirs, place }: Pair,
  verdict: 'unchanged' | Resolution,
): Line {
  const { path, hash, content } = theirs;
  // A zip that is no game may be the app's own, which shows nothing of what the game holds.
  const isEcho = source.kind === 'zip' && source.roots.length === 0 && hash === mine.sharedHash;
  if (!isEcho) copy.settleAt(mine.id, place, hash);
  if (verdict === 'unchanged') return { outcome: 'unchanged', path };
  if (verdict === 'mine') return { outcome: 'kept', path };
  copy.change(mine.id, { content });
  if (verdict === 'theirs') return { outcome: 'taken', path };
  const spare = copy.addSecondVersion(nameOf(theirs), 'mine', mine.content, mine.cursor);
  return { outcome: 'keptBoth', path, detail: fileNameOf(spare) };
}

function describeUnpaired(copy: WorkingCopy, pairs: readonly Pair[], source: Source, alignment: Alignment): Line[] {
  const paired = new Set(pairs.map(({ mine }) => mine.id));
  const unread = new Set(source.refused.map(({ path }) => fileNameKey(path)));
  return copy.placed.flatMap(({ id, sourcePath: path, syncedHash }): Line[] => {
    const there = toSource(alignment, path);
    if (paired.has(id) || copy.textBefore(id) === undefined || unread.has(fileNameKey(there ?? ''))) return [];
    return [{ outcome: there === null ? 'outside' : syncedHash === null ? 'kept' : 'gone', path }];
  });
}

async function settleAll(
  copy: WorkingCopy,
  source: Source,
  pairs: readonly Pair[],
  job: Job,
  ask: AskConflicts,
): Promise<Line[]> {
  const lines: Line[] = [];
  const conflicts: Pair[] = [];
  for (const pair of pairs) {
    await job.step('Comparing files');
    const verdict = await compare(pair, job);
    if (verdict) lines.push(settle(copy, source, pair, verdict));
    else conflicts.push(pair);
  }
  const answers = conflicts.length > 0 ? orCancel(await ask(conflicts.map(({ theirs }) => theirs.path))) : [];
  return [...lines, ...conflicts.map((pair, index) => settle(copy, source, pair, answers[index]))];
}

const faultsOf = ({ refused, misnamed }: Source): Line[] => [
  ...refused.map(refusalLine),
  ...misnamed.map((path): Line => ({ outcome: 'misnamed', path })),
];

/** Brings the project up to date with a source, against what the app last read or wrote. */
export async function update(
  copy: WorkingCopy,
  source: Source,
  alignment: Alignment,
  job: Job,
  ask: AskConflicts,
): Promise<Updated> {
  const lines = faultsOf(source);
  const scripts: Incoming[] = [];
  for (const script of source.scripts) {
    const path = toProject(alignment, script.path);
    if (path === null) lines.push({ outcome: 'beyond', path: script.path });
    else scripts.push({ ...script, path });
  }
  const { pairs, fresh } = pairFiles(copy, scripts);
  // A zip of other files says nothing of ours.
  if (source.kind === 'folder' || pairs.length > 0) lines.push(...describeUnpaired(copy, pairs, source, alignment));

  const left = new Map(copy.project.leftBehind.map(({ path, hash }) => [fileNameKey(path), hash]));
  const isLeftOut = ({ path, hash }: Incoming): boolean => left.get(fileNameKey(path)) === hash;
  const wanted = fresh.filter((script) => !isLeftOut(script));
  await job.step('Adding files');
  lines.push(...addScripts(copy, wanted), ...(await settleAll(copy, source, pairs, job, ask)));
  return { lines, leftOut: fresh.filter(isLeftOut) };
}

/** For a flat zip, whose new files have no place yet. */
export async function updateByName(copy: WorkingCopy, source: Source, job: Job, ask: AskConflicts): Promise<Line[]> {
  const { pairs, fresh } = pairByName(copy, source.scripts);
  const added = addScripts(copy, fresh, false);
  return [...faultsOf(source), ...added, ...(await settleAll(copy, source, pairs, job, ask))];
}
