import { groupBy } from '@/lib/collections';
import { gameNameOf, type DialogueFile } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { resolveDoubts, weigh, type AskDoubts, type Weighed } from './doubts';
import type { Job } from './job';
import { searchAmong } from './likeness';
import { gameNameKey, textKey, textsOf, type Pairing } from './pair-files';
import { folderOf, joinPath, nameKey, segmentsOf } from './paths';
import type { Incoming } from './read-script';
import { seenMarks } from './seen-texts';
import type { WorkingCopy } from './working-copy';

const gamePathOf = (file: DialogueFile): string => file.sourcePath ?? gameNameOf(file);

const endingOf = (path: string, segments: number): string => segmentsOf(fileNameKey(path)).slice(-segments).join('/');

/** Files with one text are told apart by this many segments at the end of their paths, the most first. */
const ENDINGS = [3, 2, 1];

async function pairByText(
  copy: WorkingCopy,
  pairing: Pairing,
  files: readonly DialogueFile[],
  job: Job,
): Promise<void> {
  const marksOf = await textsOf(files, job);
  for (const segments of ENDINGS) {
    await job.step();
    pairing.pairUniquely(
      files,
      (file) => marksOf(file).map((mark) => `${mark} ${endingOf(gamePathOf(file), segments)}`),
      (script) => `${textKey(script)} ${endingOf(script.path, segments)}`,
    );
  }
  // Under another name the text may be a backup's, or that of the file which a rename made here left in the game.
  const names = new Set([...pairing.fresh].map(({ path }) => nameKey(path)));
  const left = new Set(copy.project.leftBehind.map(({ path }) => fileNameKey(path)));
  pairing.pairUniquely(
    files.filter((file) => !names.has(gameNameKey(file))),
    seenMarks,
    (script) => (script.content === '' || left.has(fileNameKey(script.path)) ? null : textKey(script)),
  );
}

/** A file goes where the others of its folder went. */
function pairByNeighbours(pairing: Pairing, files: readonly DialogueFile[]): void {
  const moves = pairing.pairs.filter(({ mine, theirs }) => mine.sourcePath !== null && mine.sourcePath !== theirs.path);
  const destinations = new Map(moves.map(({ mine, theirs }) => [folderOf(mine.sourcePath!), folderOf(theirs.path)]));
  const expected = (file: DialogueFile): string[] => {
    const folder = file.sourcePath === null ? undefined : destinations.get(folderOf(file.sourcePath));
    return folder === undefined ? [] : [fileNameKey(joinPath(folder, gameNameOf(file)))];
  };
  pairing.pairUniquely(files, expected, ({ path }) => fileNameKey(path));
}

/** The folders that are laid out like others, as characters' often are, so that a name in them tells little. */
function patternedFolders({ pairs, fresh }: Pairing): Set<string> {
  const paths = [...pairs.map(({ theirs }) => theirs), ...fresh].map(({ path }) => path);
  return new Set([...groupBy(paths, nameKey).values()].flatMap((all) => (all.length > 1 ? all.map(folderOf) : [])));
}

export interface MoveScope {
  /** The project's files that may be at a path which the project does not know. */
  files: readonly DialogueFile[];
  /** The source shows all of its part of the game, so that a file which it lacks has left its place. Otherwise it is asked about. */
  isWhole: boolean;
}

/** Finds files by their texts, their neighbours and their names, and asks about those that stay in doubt. */
export async function followMoves(
  copy: WorkingCopy,
  pairing: Pairing,
  { files, isWhole }: MoveScope,
  job: Job,
  ask: AskDoubts,
): Promise<void> {
  if (pairing.fresh.size === 0 || pairing.unpaired(files).length === 0) return;
  const isLost = ({ sourcePath }: DialogueFile): boolean => isWhole || sourcePath === null;
  const lost = pairing.unpaired(files).filter(isLost);
  // A second version has the texts of its original, which comes first.
  for (const isSecond of [false, true]) {
    const some = lost.filter(({ isSecondVersion }) => isSecondVersion === isSecond);
    await pairByText(copy, pairing, some, job);
  }
  pairByNeighbours(pairing, lost);

  const rest = pairing.unpaired(files).filter(({ isSecondVersion, realName }) => !isSecondVersion || realName === null);
  const isPlaced = ({ sourcePath }: DialogueFile): boolean => sourcePath !== null;
  const alikeTo = await searchAmong(rest.some(isPlaced) ? pairing.fresh : [], job);
  const namesakes = groupBy(pairing.fresh, ({ path }) => nameKey(path));
  const rivals = groupBy(rest, gameNameKey);
  const uses = groupBy([...copy.files.map(gameNameOf), ...copy.project.leftBehind.map(({ path }) => path)], nameKey);
  const patterned = patternedFolders(pairing);
  const doubts: Weighed<DialogueFile, Incoming>[] = [];
  for (const file of rest) {
    await job.step();
    const key = gameNameKey(file);
    const named = namesakes.get(key) ?? [];
    const candidates = [...(isPlaced(file) ? alikeTo(file) : []), ...named];
    if (candidates.length === 0) continue;
    const doubt = await weigh(isPlaced(file) ? 'gone' : 'unplaced', file, candidates, job);
    const [best] = doubt.candidates;
    const isOnlyMatch = named.length === 1 && named[0] === best && rivals.get(key)!.length === 1;
    const hasOtherUid = file.uid !== null && best.uid !== null && file.uid !== best.uid;
    const isTelling =
      doubt.isAlike || (uses.get(key)!.length === 1 && !patterned.has(folderOf(best.path)) && !hasOtherUid);
    if (isOnlyMatch && isTelling && isLost(file)) pairing.pair(file, best);
    else doubts.push(doubt);
  }

  const open: typeof doubts = [];
  for (const { kind, subject, candidates } of doubts) {
    const free = candidates.filter((script) => pairing.fresh.has(script));
    if (free.length > 0) open.push(await weigh(kind, subject, free, job));
  }
  for (const [at, script] of (await resolveDoubts(open, ask)).entries()) pairing.pair(open[at].subject, script);
}
