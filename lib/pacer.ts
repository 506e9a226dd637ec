import type { Pausing } from './pausing';

/** How long a long job may hold up the screen at a time. */
const SLICE_MS = 16;

/** To await inside a long loop. It gives a promise only when a pause is due. */
export type Pace = () => Promise<void> | undefined;

/** On a phone, only a timer lets the screen draw in between. */
export function createPacer(): Pace {
  let sliceStart = Date.now();
  // Loops that run side by side share a pause, or each would take a slice of its own before the screen drew.
  let pause: Promise<void> | undefined;
  return () => {
    if (Date.now() - sliceStart < SLICE_MS) return undefined;
    return (pause ??= new Promise((resume) => setTimeout(resume)).then(() => {
      pause = undefined;
      sliceStart = Date.now();
    }));
  };
}

/** Does the work in slices, the first of them within the call. It gives undefined if, after a pause, it is no longer wanted. */
export function inSlices<Result>(work: Pausing<Result>, pace?: Pace): Promise<Result>;
export function inSlices<Result>(
  work: Pausing<Result>,
  pace: Pace,
  isWanted: () => boolean,
): Promise<Result | undefined>;
export async function inSlices<Result>(
  work: Pausing<Result>,
  pace = createPacer(),
  isWanted = () => true,
): Promise<Result | undefined> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    const pause = pace();
    if (!pause) continue;
    await pause;
    if (!isWanted()) return undefined;
  }
}
