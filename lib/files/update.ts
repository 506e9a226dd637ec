import { fileNameOf, type Alignment } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { Holdings } from './holdings';
import { orCancel, type Job } from './job';
import { pairFiles, type Pair } from './pair-files';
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
export function takeNames(holdings: Holdings, scripts: readonly Incoming[]): string[] {
  const isOwn = scripts.map((script) => holdings.names.claim(nameOf(script)));
  return scripts.map((script, index) => (isOwn[index] ? nameOf(script) : holdings.names.take(nameOf(script))));
}

export function addScripts(holdings: Holdings, scripts: readonly Incoming[]): Line[] {
  const names = takeNames(holdings, scripts);
  return scripts.map((script, index) => {
    const { path, content, hash } = script;
    const file = holdings.add(names[index], content, { sourcePath: path, syncedHash: hash });
    return file.name === nameOf(script)
      ? { outcome: 'added', path }
      : { outcome: 'renamed', path, detail: fileNameOf(file) };
  });
}

/** Null when it has changed on both sides. */
async function compare({ mine, theirs, base }: Pair, job: Job): Promise<'unchanged' | Resolution | null> {
  if (mine.content === theirs.content) return 'unchanged';
  if (theirs.hash === base || theirs.hash === mine.sharedHash) return 'mine';
  return (await job.fingerprint(mine.content)) === base ? 'theirs' : null;
}

/** With both kept, theirs has the place, so that the game stays as it is until the writer has merged the two. */
function settle(holdings: Holdings, { mine, theirs }: Pair, verdict: 'unchanged' | Resolution): Line {
  const { path, hash, content } = theirs;
  holdings.settleAt(mine.id, path, hash);
  if (verdict === 'unchanged') return { outcome: 'unchanged', path };
  if (verdict === 'mine') return { outcome: 'kept', path };
  holdings.replaceText(mine.id, content);
  if (verdict === 'theirs') return { outcome: 'taken', path };
  const spare = holdings.addSpare(nameOf(theirs), 'mine', mine.content, mine.cursor);
  return { outcome: 'keptBoth', path, detail: fileNameOf(spare) };
}

function describeUnpaired(holdings: Holdings, pairs: readonly Pair[], source: Source, alignment: Alignment): Line[] {
  const paired = new Set(pairs.map(({ mine }) => mine.id));
  const unread = new Set(source.refused.map(({ path }) => fileNameKey(path)));
  return holdings.placed.flatMap(({ id, sourcePath: path, syncedHash }): Line[] => {
    const there = toSource(alignment, path);
    if (paired.has(id) || holdings.textBefore(id) === undefined || unread.has(fileNameKey(there ?? ''))) return [];
    return [{ outcome: there === null ? 'outside' : syncedHash === null ? 'kept' : 'gone', path }];
  });
}

/** Brings the project up to date with a source, against what the app last read or wrote. */
export async function update(
  holdings: Holdings,
  source: Source,
  alignment: Alignment,
  job: Job,
  ask: AskConflicts,
): Promise<Updated> {
  const lines: Line[] = [
    ...source.refused.map(refusalLine),
    ...source.misnamed.map((path): Line => ({ outcome: 'misnamed', path })),
  ];
  const scripts: Incoming[] = [];
  for (const script of source.scripts) {
    const path = toProject(alignment, script.path);
    if (path === null) lines.push({ outcome: 'beyond', path: script.path });
    else scripts.push({ ...script, path });
  }
  const { pairs, fresh } = pairFiles(holdings, scripts);
  lines.push(...describeUnpaired(holdings, pairs, source, alignment));

  const left = new Map(holdings.project.leftBehind.map(({ path, hash }) => [fileNameKey(path), hash]));
  const isLeftOut = ({ path, hash }: Incoming): boolean => left.get(fileNameKey(path)) === hash;
  await job.step('Adding files');
  lines.push(
    ...addScripts(
      holdings,
      fresh.filter((script) => !isLeftOut(script)),
    ),
  );

  const conflicts: Pair[] = [];
  for (const pair of pairs) {
    await job.step('Comparing files');
    const verdict = await compare(pair, job);
    if (verdict) lines.push(settle(holdings, pair, verdict));
    else conflicts.push(pair);
  }
  if (conflicts.length > 0) {
    const answers = orCancel(await ask(conflicts.map(({ theirs }) => theirs.path)));
    lines.push(...conflicts.map((pair, index) => settle(holdings, pair, answers[index])));
  }
  return { lines, leftOut: fresh.filter(isLeftOut) };
}
