/** Whether `count` items agree, from `a` in the first sequence and from `b` in the second. */
type Agree = (a: number, b: number, count: number) => boolean;

export interface SharedEnds {
  head: number;
  tail: number;
}

/** Found by halving, so that for texts the engine compares the characters. */
function longestAgreement(limit: number, agrees: (from: number, to: number) => boolean): number {
  let low = 0;
  let high = limit;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (agrees(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

const comparing = (before: ArrayLike<unknown>, after: ArrayLike<unknown>): Agree =>
  typeof before === 'string' && typeof after === 'string'
    ? (a, b, count) => before.slice(a, a + count) === after.slice(b, b + count)
    : (a, b, count) => {
        for (let at = 0; at < count; at++) if (before[a + at] !== after[b + at]) return false;
        return true;
      };

/** How many characters or items two sequences share at their start, and then at their end. */
export function sharedEnds<Item>(before: ArrayLike<Item>, after: ArrayLike<Item>): SharedEnds {
  const agree = comparing(before, after);
  const shorter = Math.min(before.length, after.length);
  const head = longestAgreement(shorter, (from, to) => agree(from, from, to - from));
  const tail = longestAgreement(shorter - head, (from, to) => agree(before.length - to, after.length - to, to - from));
  return { head, tail };
}
