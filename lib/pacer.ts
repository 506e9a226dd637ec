/** How long a long job may hold up the screen at a time. */
const SLICE_MS = 24;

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
