import { UserError } from '@/lib/model/user-error';
import type { PickedFile } from './gateway';
import { counting, type Job } from './job';
import { hasExtension, isDialogue, withoutExtension } from './paths';
import { readScript, refusalOf, type Incoming, type Refusal } from './read-script';
import { isEmpty, readZip, type AskWhichGame, type Source } from './source';

export interface ImportBatch {
  sources: Source[];
  /** Files that were picked one by one. Their paths are only names. */
  loose: Incoming[];
  refused: Refusal[];
  /** The name of the first pick that gave something, without its extension. Null when none did. */
  title: string | null;
}

const givesSomething = ({ scripts, root }: Source): boolean => scripts.length > 0 || root !== null;

/** Reads what was picked. It stores nothing, and one bad pick does not stop the others. */
export async function readPicks(picks: readonly PickedFile[], job: Job, ask: AskWhichGame): Promise<ImportBatch> {
  const batch: ImportBatch = { sources: [], loose: [], refused: [], title: null };
  for (const [index, picked] of picks.entries()) {
    await job.step(counting('Reading file', index, picks));
    try {
      if (hasExtension(picked.name, '.zip')) {
        const source = await readZip(picked, job, ask);
        if (isEmpty(source)) throw new UserError('This zip holds no .dialogue files.');
        batch.sources.push(source);
      } else if (isDialogue(picked.name)) {
        batch.loose.push(await readScript(picked.name, picked, job));
      } else {
        throw new UserError('Only .dialogue files and zips can be imported.');
      }
    } catch (error) {
      batch.refused.push(refusalOf(picked.name, error));
    }
    if (batch.loose.length > 0 || batch.sources.some(givesSomething)) batch.title ??= withoutExtension(picked.name);
  }
  return batch;
}

export const batchOf = (source: Source): ImportBatch => ({
  sources: [source],
  loose: [],
  refused: [],
  title: givesSomething(source) ? source.name : null,
});
