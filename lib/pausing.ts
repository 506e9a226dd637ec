/** Work that yields now and then, so that its caller can let the screen draw, or drop it. */
export type Pausing<Result = void> = Generator<undefined, Result, void>;

export function withoutPauses<Result>(work: Pausing<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** A loop over cheap items pauses once in this many. */
export const ITEMS_PER_PAUSE = 256;

export const isPauseDue = (count: number): boolean => count % ITEMS_PER_PAUSE === ITEMS_PER_PAUSE - 1;

export interface OncePer<Owner, Value> {
  (owner: Owner): Value;
  /** Gives the same value, and pauses while it works it out. */
  pausing(owner: Owner): Pausing<Value>;
}

/** `oncePer`, for a value that may take long. Work that is dropped halfway leaves nothing behind. */
export function pausingOncePer<Owner extends object, Value>(
  compute: (owner: Owner) => Pausing<Value>,
  keyOf: (owner: Owner) => object = (owner) => owner,
): OncePer<Owner, Value> {
  const values = new WeakMap<object, Value>();
  function* pausing(owner: Owner): Pausing<Value> {
    const value = values.get(keyOf(owner)) ?? (yield* compute(owner));
    values.set(keyOf(owner), value);
    return value;
  }
  return Object.assign((owner: Owner) => values.get(keyOf(owner)) ?? withoutPauses(pausing(owner)), { pausing });
}
