import type { Pausing } from './pausing';

/** How long a long job may hold up the screen at a time. */
const SLICE_MS = 16;

/** Gives a function to await inside a long loop. On a phone, only a timer lets the screen draw in between. */
export function createPacer(): () => Promise<void> {
  let sliceStart = Date.now();
  // Loops that run side by side share a pause, or each would take a slice of its own before the screen drew.
  let pause: Promise<void> | undefined;
  return async () => {
    if (Date.now() - sliceStart < SLICE_MS) return;
    await (pause ??= new Promise((resume) => setTimeout(resume)).then(() => {
      pause = undefined;
      sliceStart = Date.now();
    }));
  };
}

/** Does the work in slices, the first of them within the call. It gives undefined if, after a pause, it is no longer wanted. */
export function inSlices<Result>(work: Pausing<Result>): Promise<Result>;
export function inSlices<Result>(work: Pausing<Result>, isWanted: () => boolean): Promise<Result | undefined>;
export async function inSlices<Result>(work: Pausing<Result>, isWanted = () => true): Promise<Result | undefined> {
  do {
    const end = Date.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < end);
    await new Promise((resume) => setTimeout(resume));
  } while (isWanted());
  return undefined;
}
