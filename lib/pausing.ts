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
  const keep = (key: object, value: Value): Value => (values.set(key, value), value);
  function* pausing(owner: Owner): Pausing<Value> {
    const key = keyOf(owner);
    return values.get(key) ?? keep(key, yield* compute(owner));
  }
  return Object.assign(
    (owner: Owner) => values.get(keyOf(owner)) ?? keep(keyOf(owner), withoutPauses(compute(owner))),
    { pausing },
  );
}
