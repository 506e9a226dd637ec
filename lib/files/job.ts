import { createPacer } from '@/lib/pacer';

/** The writer stopped the job, at its progress or at one of its questions. It is not a fault. */
export class Cancelled extends Error {}

export interface Progress {
  /** Says what is being done. Throws `Cancelled` once the writer has asked to stop. */
  tell(doing: string): void;
  /** Says what is being done, from the point where it can no longer be stopped. */
  finish(doing: string): void;
}

export interface Tools {
  newId(): string;
  fingerprint(text: string): Promise<string>;
}

/** What an import, an update or a save works with. */
export interface Job extends Tools {
  progress: Progress;
  /** To await in every long loop: it tells of the progress, by default as before, and lets the screen draw. */
  step(doing?: string): Promise<void>;
}

export function createJob({ newId, fingerprint }: Tools, progress: Progress): Job {
  const pace = createPacer();
  let latest = '';
  const step = async (doing = latest): Promise<void> => {
    latest = doing;
    await pace();
    progress.tell(doing);
  };
  return { newId, fingerprint, progress, step };
}

export const counting = (doing: string, index: number, all: readonly unknown[]): string =>
  `${doing} ${index + 1} of ${all.length}`;

/** Most of a read is spent waiting for the system. */
const READS_AT_ONCE = 8;

/** Gives the results in the items' order. The first error ends it. */
export async function readEach<Item, Result>(
  job: Job,
  doing: string,
  items: readonly Item[],
  read: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  const queue = items.entries();
  const work = async (): Promise<void> => {
    for (const [index, item] of queue) {
      if (errors.length > 0) return;
      await job.step(counting(doing, index, items));
      results[index] = await read(item);
    }
  };
  // All must have stopped before the job ends, or a late one would tell of its progress after that.
  await Promise.all(Array.from({ length: READS_AT_ONCE }, () => work().catch((error: unknown) => errors.push(error))));
  if (errors.length > 0) throw errors[0];
  return results;
}

/** An answer, unless the question was dismissed. */
export function orCancel<Answer>(answer: Answer | null | undefined): Answer {
  if (answer === null || answer === undefined) throw new Cancelled();
  return answer;
}

const ITEMS_PER_STEP = 500;

/** `filter` for lists as long as all the paths of a game. */
export async function filterPaced<Item>(
  job: Job,
  items: readonly Item[],
  keeps: (item: Item) => boolean,
): Promise<Item[]> {
  const kept: Item[] = [];
  for (let at = 0; at < items.length; at += ITEMS_PER_STEP) {
    await job.step();
    kept.push(...items.slice(at, at + ITEMS_PER_STEP).filter(keeps));
  }
  return kept;
}
