/** Work that stops now and then, so that one large file does not hold the screen. */
export type Pausing<Result = void> = Generator<void, Result, void>;

/** Characters between two pauses. Most files are shorter, and never pause. */
const STRIDE = 2 ** 15;
/** Longer than any match that runs over several lines. */
const OVERLAP = 500;

export const isPauseBetween = (from: number, to: number): boolean => (from ^ to) >= STRIDE;

export function withoutPauses<Result>(work: Pausing<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function paced<Result>(work: Pausing<Result>, pace: () => Promise<void>): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pace();
  }
}

/** Searches a text a stretch of whole lines at a time. The stretches overlap, so a match may come twice. */
export function* forEachMatch(text: string, pattern: RegExp, take: (match: RegExpExecArray) => unknown): Pausing {
  for (let from = 0; from < text.length;) {
    const to = text.indexOf('\n', from + STRIDE) + 1 || text.length;
    const start = from === 0 ? 0 : text.lastIndexOf('\n', from - OVERLAP) + 1;
    for (const match of text.slice(start, to).matchAll(pattern)) take(match);
    if ((from = to) < text.length) yield;
  }
}
