/** How long a long job may hold up the screen at a time. */
const SLICE_MS = 24;

/** Gives a function to await inside a long loop. On a phone, only a timer lets the screen draw in between. */
export function createPacer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume));
    sliceStart = Date.now();
  };
}
