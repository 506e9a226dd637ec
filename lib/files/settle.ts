import { fileNameOf } from '@/lib/model/records';
import { orCancel, type Job } from './job';
import { isContainedIn } from './likeness';
import type { Pair } from './pair-files';
import { sameName } from './paths';
import { nameOf } from './read-script';
import type { ImportLine } from './report';
import { currentHashes, hasSeen } from './seen-texts';
import type { WorkingCopy } from './working-copy';

export type Resolution = 'both' | 'mine' | 'theirs';

/**
 * Why the app cannot choose between two texts. Theirs is an `older` text of the file, or has been `emptied`; `both`
 * have changed; mine was `saved` to a folder, which a zip may not have come from; or they are `unrelated`.
 */
export type ConflictKind = 'older' | 'emptied' | 'both' | 'saved' | 'unrelated';

export interface Conflict {
  kind: ConflictKind;
  path: string;
  mine: string;
  theirs: string;
}

/** Gives an answer for each. Undefined when the question is dismissed. */
export type AskConflicts = (conflicts: readonly Conflict[]) => Promise<readonly Resolution[] | undefined>;

/** `files` are loose files, or a zip that is no game. Those may be what the app itself has shared. */
export type Route = 'folder' | 'game zip' | 'files';

/** An empty file is more often a sync that failed than an edit. */
export const defaultResolution = (kind: ConflictKind): Resolution =>
  kind === 'older' || kind === 'emptied' ? 'mine' : 'both';

type Verdict = 'unchanged' | Resolution;

async function compare(pair: Pair, route: Route, job: Job): Promise<Verdict | { doubt: ConflictKind }> {
  const { mine, theirs } = pair;
  if (mine.content === theirs.content) return 'unchanged';
  if (currentHashes(mine).includes(theirs.hash) && !pair.isUnrelated) return 'mine';
  if (theirs.content === '') return { doubt: 'emptied' };
  if (pair.isUnrelated) return { doubt: 'unrelated' };
  if (hasSeen(mine, theirs.hash)) return { doubt: 'older' };
  const hash = await job.fingerprint(mine.content);
  if (hash === mine.takenHash) return 'theirs';
  if (hash !== mine.syncedHash) return { doubt: mine.syncedHash === null ? 'unrelated' : 'both' };
  return route === 'folder' || isContainedIn(mine, theirs) ? 'theirs' : { doubt: 'saved' };
}

/** With both kept, theirs has the place, so that the game stays as it is until the writer has merged the two. */
function settle(copy: WorkingCopy, { mine, theirs, place }: Pair, route: Route, verdict: Verdict): ImportLine[] {
  const { path, hash, content, uid } = theirs;
  const isEcho = route === 'files' && hash === mine.sharedHash;
  const isStale =
    route !== 'folder' && verdict === 'mine' && !currentHashes(mine).includes(hash) && hasSeen(mine, hash);
  // Neither shows anything of what the game holds now.
  if (isEcho || isStale) return [{ outcome: verdict === 'unchanged' ? 'unchanged' : 'kept', path }];

  const lines: ImportLine[] = [];
  if (place !== null) copy.place(mine.id, place);
  if (place !== null && mine.sourcePath !== null && !sameName(place, mine.sourcePath))
    lines.push({ outcome: 'moved', path, detail: mine.sourcePath });
  copy.noteText(mine.id, hash, route === 'folder' ? 'read' : 'received');
  copy.change(mine.id, { uid: uid ?? mine.uid });
  if (verdict === 'unchanged') return lines.length > 0 ? lines : [{ outcome: 'unchanged', path }];
  if (verdict === 'mine') return [...lines, { outcome: 'kept', path }];
  copy.change(mine.id, { content });
  if (verdict === 'theirs') return [...lines, { outcome: 'taken', path }];
  const second = copy.addSecondVersion(nameOf(theirs), 'mine', mine.content, mine.cursor);
  return [...lines, { outcome: 'keptBoth', path, detail: fileNameOf(second) }];
}

/** Decides which text each file keeps, going by the texts that it has had, and asks where that does not tell. */
export async function settlePairs(
  copy: WorkingCopy,
  pairs: readonly Pair[],
  route: Route,
  job: Job,
  ask: AskConflicts,
): Promise<ImportLine[]> {
  const lines: ImportLine[] = [];
  const open: { pair: Pair; kind: ConflictKind }[] = [];
  for (const pair of pairs) {
    await job.step('Comparing files');
    const verdict = await compare(pair, route, job);
    if (typeof verdict === 'string') lines.push(...settle(copy, pair, route, verdict));
    else open.push({ pair, kind: verdict.doubt });
  }
  if (open.length === 0) return lines;
  const conflicts = open.map(({ pair: { mine, theirs }, kind }) => {
    return { kind, path: theirs.path, mine: mine.content, theirs: theirs.content };
  });
  for (const [at, answer] of orCancel(await ask(conflicts)).entries()) {
    await job.step();
    lines.push(...settle(copy, open[at].pair, route, answer));
  }
  return lines;
}
