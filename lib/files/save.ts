import { messageOf } from '@/lib/model/user-error';
import { Cancelled, counting, orCancel, type Job } from './job';
import type { LinkedFolder } from './linked-folder';
import type { ReportLine, SaveOutcome } from './report';
import { bytesAt, sameBytes, writeSafely } from './safe-write';
import type { PlannedWrite, SavePlan } from './save-plan';
import { encodeText } from './text';

/** Is given the writes that replace or bring back a file, and gives those to make. Undefined when it is dismissed. */
export type ConfirmWrites = (writes: readonly PlannedWrite[]) => Promise<readonly PlannedWrite[] | undefined>;

/** Hears of each file that the folder now holds as it is here, and of each that a failed write has damaged there. */
export interface SaveListener {
  synced(write: PlannedWrite, hash: string): void;
  /** Gives the name under which the old text is kept, if it is. */
  damaged(write: PlannedWrite): string | null;
}

type Line = ReportLine<SaveOutcome>;

const WHY_LEFT: Partial<Record<PlannedWrite['finds'], string>> = {
  foreign: 'It has changed in the folder.',
  older: 'The folder holds an older text of it.',
  empty: 'It is empty in the folder.',
  gone: 'It has gone from the folder.',
};

async function carryOut(folder: LinkedFolder, write: PlannedWrite, job: Job, listener: SaveListener): Promise<Line> {
  const { path, file, finds } = write;
  const old = await bytesAt(folder, path);
  if (!sameBytes(old, write.old)) return { outcome: 'skipped', path, detail: 'It changed in the folder just now.' };
  const result = finds === 'same' ? 'same' : await writeSafely(folder, path, encodeText(file.text), old);
  if (result === 'untouched')
    return { outcome: 'failed', path, detail: old ? 'The old file is as it was.' : 'It could not be created.' };
  if (result === 'damaged') {
    const second = listener.damaged(write);
    const kept = second === null ? '' : ` Its old text is kept here as ${second}.`;
    return { outcome: 'failed', path, detail: `The file there may be incomplete.${kept}` };
  }
  listener.synced(write, await job.fingerprint(file.text));
  return { outcome: result, path };
}

/** Asks about the plan's writes and makes them, looking at each file again just before. */
export async function save(
  folder: LinkedFolder,
  plan: SavePlan,
  job: Job,
  confirm: ConfirmWrites,
  listener: SaveListener,
): Promise<Line[]> {
  const needsYes = ({ finds }: PlannedWrite): boolean => finds !== 'nothing' && finds !== 'same';
  const doubtful = plan.writes.filter(needsYes);
  const agreed = new Set(doubtful.length > 0 ? orCancel(await confirm(doubtful)) : []);
  folder.forgetListings();

  const lines = [...plan.lines];
  for (const [index, write] of plan.writes.entries()) {
    const { path, finds } = write;
    try {
      await job.step(counting('Saving file', index, plan.writes));
      if (needsYes(write) && !agreed.has(write)) lines.push({ outcome: 'skipped', path, detail: WHY_LEFT[finds] });
      else lines.push(await carryOut(folder, write, job, listener));
    } catch (error) {
      if (error instanceof Cancelled) lines.push({ outcome: 'skipped', path, detail: 'The save was stopped.' });
      else
        lines.push({
          outcome: 'failed',
          path,
          detail: messageOf(error, 'It could not be read, so it was left as it is.'),
        });
    }
  }
  return lines;
}
