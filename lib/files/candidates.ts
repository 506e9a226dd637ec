import { addTo, groupBy } from '@/lib/collections';
import type { Alignment } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { PlacedFile } from './working-copy';
import type { Job } from './job';
import { MAX_SHARERS } from './likeness';
import { baseName, joinPath, sameName, segmentsOf } from './paths';
import { hasSeen } from './seen-texts';
import type { Source } from './source';

/** A way in which a source might lie, with what speaks for it. */
export interface Candidate extends Alignment {
  /** Files that would meet one of their name. */
  matched: number;
  /** Those of them that would meet a text that the project knows for them. */
  same: number;
  /** A folder's name agrees too. */
  isNamed: boolean;
}

/** The longest first. */
const endingsOf = (path: string): string[] =>
  segmentsOf(fileNameKey(path)).map((_, index, segments) => segments.slice(index).join('/'));

const telling = (files: PlacedFile[] | undefined): PlacedFile[] => (files && files.length <= MAX_SHARERS ? files : []);

/** What is left of two paths once the ending that they share is taken off. */
function alignmentOf(projectPath: string, sourcePath: string): Alignment {
  const [ours, theirs] = [segmentsOf(projectPath), segmentsOf(sourcePath)];
  while (ours.length > 0 && theirs.length > 0 && sameName(ours.at(-1)!, theirs.at(-1)!)) {
    ours.pop();
    theirs.pop();
  }
  return { inProject: ours.join('/'), inSource: theirs.join('/') };
}

const weight = ({ matched, same, isNamed }: Candidate): number => matched * (isNamed ? 2 : 1) + 2 * same;

/** Each of the source's scripts votes with the files that are most like it, by path or by text. The best come first. */
export async function rankCandidates(files: readonly PlacedFile[], source: Source, job: Job): Promise<Candidate[]> {
  const byEnding = new Map<string, PlacedFile[]>();
  for (const file of files) for (const ending of endingsOf(file.sourcePath)) addTo(byEnding, ending, file);
  const byHash = groupBy(files, ({ syncedHash }) => syncedHash);
  const candidates = new Map<string, Candidate>();

  for (const { path, hash, content } of source.scripts) {
    await job.step('Matching files');
    const longest = endingsOf(joinPath(source.name, path)).find((ending) => byEnding.has(ending));
    if (longest === undefined) continue;
    const byPath = telling(byEnding.get(longest));
    const byText = telling(byHash.get(hash)).filter(({ sourcePath }) => sameName(baseName(sourcePath), baseName(path)));
    for (const file of new Set([...byPath, ...byText])) {
      const alignment = alignmentOf(file.sourcePath, path);
      const key = fileNameKey(`${alignment.inProject}//${alignment.inSource}`);
      const candidate = candidates.get(key) ?? { ...alignment, matched: 0, same: 0, isNamed: false };
      candidate.matched++;
      if (hasSeen(file, hash) || file.content === content) candidate.same++;
      candidate.isNamed ||= longest.includes('/') && byPath.includes(file);
      candidates.set(key, candidate);
    }
  }
  return [...candidates.values()].sort((a, b) => weight(b) - weight(a));
}
