import { addTo, groupBy } from '@/lib/collections';
import { fileNameOf, type Alignment, type DialogueFile } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { addScripts } from './add-scripts';
import { resolveDoubts, weigh, type AskDoubts, type Weighed } from './doubts';
import { followMoves } from './follow-moves';
import type { Job } from './job';
import { gameNameKey, pairByName, Pairing, textKey, textsOf, type Pair } from './pair-files';
import { nameKey, toProject, toSource } from './paths';
import type { Incoming, Refusal } from './read-script';
import type { ImportLine } from './report';
import { wasSeenAt } from './seen-texts';
import { settlePairs, type AskConflicts, type Route } from './settle';
import type { Source } from './source';
import type { PlacedFile, WorkingCopy } from './working-copy';

export interface FileQuestions {
  doubts: AskDoubts;
  conflicts: AskConflicts;
}

export interface Updated {
  lines: ImportLine[];
  /** At a place that their file has left, with a text that it has had, so not added again. */
  leftOut: Incoming[];
}

/** A source, and how it stands to the project. */
export interface AlignedSource {
  source: Source;
  alignment: Alignment;
  /** It seems to be another game's, and the writer went ahead. */
  isOtherGame: boolean;
}

export const refusalLine = ({ path, reason }: Refusal): ImportLine => ({ outcome: 'refused', path, detail: reason });

const remarksOn = ({ refused, remarks }: Source): ImportLine[] => [...refused.map(refusalLine), ...remarks];

const routeOf = ({ kind, root }: Source): Route => (kind === 'folder' ? kind : root === null ? 'files' : 'game zip');

/** Release 1 could save a file beside its real place. The game's own copy is then not a later version of that text. */
function findStrays({ pairs, fresh }: Pairing): Set<Pair> {
  const copies = new Set([...fresh].map(({ path, hash }) => `${hash} ${nameKey(path)}`));
  const isStray = ({ mine, theirs }: Pair): boolean =>
    theirs.hash !== mine.syncedHash && copies.has(`${mine.syncedHash} ${fileNameKey(fileNameOf(mine))}`);
  return new Set(pairs.filter(isStray));
}

/** Brings the project up to date with a zip or a folder, whose files are known by uid, by path, or as moved. */
export async function update(
  copy: WorkingCopy,
  { source, alignment, isOtherGame }: AlignedSource,
  job: Job,
  ask: FileQuestions,
): Promise<Updated> {
  const lines = remarksOn(source);
  const unread = new Set(lines.flatMap(({ outcome, path }) => (outcome === 'misnamed' ? [] : fileNameKey(path))));
  const route = routeOf(source);
  const left = new Map(copy.project.leftBehind.map((place) => [fileNameKey(place.path), place]));
  const held = new Set(copy.placed.map(({ sourcePath }) => fileNameKey(sourcePath)));
  const isLeftOut = ({ path, hash }: Incoming): boolean =>
    !held.has(fileNameKey(path)) && wasSeenAt(left.get(fileNameKey(path)), hash);

  const [scripts, leftOut]: Incoming[][] = [[], []];
  for (const script of source.scripts) {
    await job.step('Matching files');
    const path = toProject(alignment, script.path);
    if (path === null) lines.push({ outcome: 'beyond', path: script.path });
    // A zip that has a file at its earlier place is older than the move. In the folder, the file has moved back.
    else (route !== 'folder' && isLeftOut({ ...script, path }) ? leftOut : scripts).push({ ...script, path });
  }

  // A file that the source holds but could not give is neither gone nor moved.
  const isUnread = ({ sourcePath }: PlacedFile): boolean =>
    unread.has(fileNameKey(toSource(alignment, sourcePath) ?? ''));
  const isInside = ({ sourcePath }: PlacedFile): boolean => toSource(alignment, sourcePath) !== null;
  const readable = copy.placed.filter((file) => copy.wasStored(file.id) && !isUnread(file));
  const movable = isOtherGame ? [] : readable.filter((file) => file.syncedHash !== null && isInside(file));
  const unplaced = copy.files.filter(({ sourcePath }) => sourcePath === null);

  const pairing = new Pairing(scripts, true);
  pairing.pairUniquely(
    movable,
    ({ uid }) => (uid === null ? [] : [uid]),
    ({ uid }) => uid,
  );
  // Exact paths go first, since a zip from Linux may hold both Intro and intro.
  for (const keyOf of [(path: string) => path, fileNameKey]) {
    await job.step();
    pairing.pairInTurn(
      copy.placed,
      ({ sourcePath }) => keyOf(sourcePath),
      ({ path }) => keyOf(path),
    );
  }
  const strays = findStrays(pairing);
  // A zip that is no game may hold any part of the dialogue, or none that the project has.
  const meetsOurs = route !== 'files' || pairing.pairs.length > 0;
  const isWhole = route !== 'files' || source.scripts.length >= movable.length;
  await followMoves(copy, pairing, { files: [...(meetsOurs ? movable : []), ...unplaced], isWhole }, job, ask.doubts);
  const pairs = pairing.pairs.map((pair) => {
    return { ...pair, isUnrelated: isOtherGame || strays.has(pair) || !copy.wasStored(pair.mine.id) };
  });
  lines.push(...(await settlePairs(copy, pairs, route, job, ask.conflicts)));

  // A zip of other files says nothing of ours.
  for (const file of route === 'folder' || pairs.length > 0 ? pairing.unpaired(readable) : []) {
    const outcome = !isInside(file) ? 'outside' : file.syncedHash === null ? 'kept' : 'gone';
    lines.push({ outcome, path: file.sourcePath });
  }
  const fresh = groupBy(pairing.fresh, isLeftOut);
  lines.push(...(await addScripts(copy, fresh.get(false) ?? [], job)));
  copy.vacateSharedPlaces(pairing.unpaired(readable));
  return { lines, leftOut: [...leftOut, ...(fresh.get(true) ?? [])] };
}

/** For a flat zip, whose new files have no place yet. */
export async function updateByName(
  copy: WorkingCopy,
  source: Source,
  job: Job,
  ask: FileQuestions,
): Promise<ImportLine[]> {
  const { pairs, fresh } = pairByName(copy, source.scripts);
  const added = await addScripts(copy, [...fresh], job, () => ({}));
  return [...remarksOn(source), ...added, ...(await settlePairs(copy, pairs, 'files', job, ask.conflicts))];
}

/** A loose file is the file of its name that has had its text. With another text, the writer says which it is. */
export async function updateLoose(
  copy: WorkingCopy,
  scripts: readonly Incoming[],
  job: Job,
  ask: FileQuestions,
): Promise<ImportLine[]> {
  const byName = new Map<string, DialogueFile[]>();
  for (const file of scripts.length > 0 ? copy.files.filter(({ id }) => copy.wasStored(id)) : [])
    for (const key of new Set([gameNameKey(file), fileNameKey(fileNameOf(file))])) addTo(byName, key, file);
  const pairing = new Pairing(scripts, false);
  const namesakesOf = ({ path }: Incoming): DialogueFile[] => pairing.unpaired(byName.get(nameKey(path)) ?? []);
  const marksOf = await textsOf([...new Set(scripts.flatMap(namesakesOf))], job);
  for (const script of scripts) {
    await job.step();
    const known = namesakesOf(script).filter((file) => marksOf(file).includes(textKey(script)));
    if (known.length > 0) pairing.pair(known.find(({ content }) => content === script.content) ?? known[0], script);
  }

  const doubts: Weighed<Incoming, DialogueFile>[] = [];
  for (const script of pairing.fresh)
    if (namesakesOf(script).length > 0) doubts.push(await weigh('loose', script, namesakesOf(script), job));
  for (const [at, file] of (await resolveDoubts(doubts, ask.doubts)).entries())
    if (file) pairing.pair(file, doubts[at].subject);

  const alike = new Set(doubts.flatMap(({ subject, isAlike }) => (isAlike ? subject : [])));
  const added = await addScripts(copy, [...pairing.fresh], job, (script) => ({ isSecondVersion: alike.has(script) }));
  return [...added, ...(await settlePairs(copy, pairing.pairs, 'files', job, ask.conflicts))];
}
