/** Adds an item to the list that a map keeps for its key. */
export function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Stands for every empty list, since a long script would make thousands. */
export const NO_ITEMS: readonly never[] = [];

/** Adds to a list that starts as `NO_ITEMS`, and gives the list to keep. */
export function withItem<Item>(list: readonly Item[], item: Item): readonly Item[] {
  if (list === NO_ITEMS) return [item];
  (list as Item[]).push(item);
  return list;
}

export function groupBy<Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export function sumCounts<Key>(parts: readonly ReadonlyMap<Key, number>[]): Map<Key, number> {
  const sums = new Map<Key, number>();
  const add = (count: number, key: Key): unknown => sums.set(key, (sums.get(key) ?? 0) + count);
  for (let index = 0; index < parts.length; index++) parts[index].forEach(add);
  return sums;
}

export function sameItems<Item>(a: ArrayLike<Item>, b: ArrayLike<Item>): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return true;
}

/** Works out a value once for each object, and keeps it for as long as that object lives. */
export function oncePer<Owner extends object, Value>(compute: (owner: Owner) => Value): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return (owner) => {
    let value = values.get(owner);
    if (value === undefined) values.set(owner, (value = compute(owner)));
    return value;
  };
}

/** `oncePer` for keys of any kind, which are kept for as long as the function is. */
export function keyed<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key)!;
  };
}

/** Works out a value when it is first asked for. */
export function lazily<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** How many items pass the test, in a list where all that pass come first. */
export function countLeading<Item>(sorted: readonly Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(sorted[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A copy of the set, with the item added or taken away. */
export function toggled<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const copy = new Set(items);
  if (!copy.delete(item)) copy.add(item);
  return copy;
}
