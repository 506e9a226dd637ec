import { addTo, groupBy } from '@/lib/collections';
import { fileNameOf, gameNameOf, pathOf, type DialogueFile } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { Job } from './job';
import { nameKey } from './paths';
import type { Incoming } from './read-script';
import { markOf, seenMarks } from './seen-texts';
import type { WorkingCopy } from './working-copy';

/** A file here and its counterpart there. */
export interface Pair {
  mine: DialogueFile;
  theirs: Incoming;
  /** Null where the source does not show it, and none was known. */
  place: string | null;
  /** Theirs is not known to have grown out of any text that mine has had. */
  isUnrelated?: boolean;
}

export const gameNameKey = (file: DialogueFile): string => fileNameKey(gameNameOf(file));

/** Which file is which, as far as that has been settled. Each file and each script is in one pair at most. */
export class Pairing {
  readonly pairs: Pair[] = [];
  /** The scripts that have no file yet. */
  readonly fresh: Set<Incoming>;
  private readonly paired = new Set<string>();

  /** Loose files and those of a flat zip show no places. */
  constructor(
    scripts: readonly Incoming[],
    private readonly showsPlaces: boolean,
  ) {
    this.fresh = new Set(scripts);
  }

  unpaired<File extends DialogueFile>(files: readonly File[]): File[] {
    return files.filter(({ id }) => !this.paired.has(id));
  }

  pair(mine: DialogueFile, script: Incoming | undefined): void {
    if (!script || this.paired.has(mine.id) || !this.fresh.delete(script)) return;
    this.paired.add(mine.id);
    if (this.showsPlaces) this.pairs.push({ mine, theirs: script, place: script.path });
    else this.pairs.push({ mine, theirs: { ...script, path: pathOf(mine) }, place: mine.sourcePath });
  }

  /** Pairs the files with the scripts that have their keys, in order. */
  pairInTurn<File extends DialogueFile>(
    files: readonly File[],
    keyOfFile: (file: File) => string,
    keyOfScript: (script: Incoming) => string,
  ): void {
    const byKey = groupBy(this.fresh, keyOfScript);
    for (const file of this.unpaired(files)) this.pair(file, byKey.get(keyOfFile(file))?.shift());
  }

  /** Pairs each file with the only script that has one of its keys, unless another of the files has that key too. */
  pairUniquely(
    files: readonly DialogueFile[],
    keysOfFile: (file: DialogueFile) => readonly string[],
    keyOfScript: (script: Incoming) => string | null,
  ): void {
    const unpaired = this.unpaired(files);
    if (unpaired.length === 0) return;
    const scripts = groupBy(this.fresh, keyOfScript);
    const holders = new Map<string, DialogueFile[]>();
    for (const file of unpaired) for (const key of keysOfFile(file)) addTo(holders, key, file);
    for (const file of unpaired) {
      const [key, ...others] = keysOfFile(file).filter((each) => scripts.has(each));
      if (key === undefined || others.length > 0) continue;
      if (holders.get(key)!.length === 1 && scripts.get(key)!.length === 1) this.pair(file, scripts.get(key)![0]);
    }
  }
}

/** For each of the files, the marks of the texts that it has had, its present one among them. */
export async function textsOf(files: readonly DialogueFile[], job: Job): Promise<(file: DialogueFile) => string[]> {
  const marks = new Map<string, string[]>();
  for (const file of files) {
    await job.step('Matching files');
    marks.set(file.id, seenMarks(file, await job.fingerprint(file.content)));
  }
  return ({ id }) => marks.get(id)!;
}

export const textKey = ({ hash }: Incoming): string => markOf(hash);

/** Matches the scripts of a flat zip with the files that go by their names here. */
export function pairByName(copy: WorkingCopy, scripts: readonly Incoming[]): Pairing {
  const pairing = new Pairing(scripts, false);
  pairing.pairInTurn(
    copy.files,
    (file) => fileNameKey(fileNameOf(file)),
    ({ path }) => nameKey(path),
  );
  return pairing;
}
