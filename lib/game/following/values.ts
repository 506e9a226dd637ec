import { groupBy, keyed, NO_ITEMS, oncePer } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import type { GameClass } from '../game';
import type { Entry as SceneEntry, Instance } from './instances';
import type { Routine } from './routines';
import { HOLE, type Entry } from './syntax';

/** A property that a scene or a resource gives to one object. */
export interface Setting {
  from: string;
  instance: Instance;
  entry: SceneEntry;
}

/** Where an expression stands. */
export type Context = Routine | Setting;

/** A dialogue file or a scene is the text of its path, loaded or not. */
export interface Text {
  kind: 'text';
  text: string;
  from: string;
  /** The same for every copy of what was written in one place. Missing when it was put together from parts. */
  origin?: object;
}

export type Thing =
  | Text
  | { kind: 'object'; instance: Instance }
  | { kind: 'class'; script: GameClass }
  | { kind: 'collection'; entries: readonly Entry[]; context: Context }
  /** `unseen` comes from a caller that was not found, and that may not exist. */
  | { kind: 'none' | 'unknown' | 'unseen' };

/**
 * The call that entered a routine, the object that a class's code runs on, and the entry that was taken from a collection. Values
 * go together only if they agree on these, which keeps each file with its own cue.
 */
type Given = ReadonlyMap<object, object>;

/** What must hold for a value to arise. */
export interface Condition {
  given: Given;
  /** It may never arise, even then. */
  isLoose: boolean;
}

export interface Value extends Condition {
  thing: Thing;
}

export const ALWAYS: Condition = { given: new Map(), isLoose: false };
export const PERHAPS: Condition = { ...ALWAYS, isLoose: true };

export const assuming = (choice: object, option: object): Condition => ({
  given: new Map([[choice, option]]),
  isLoose: false,
});

export const just = (thing: Thing): Value[] => [{ ...ALWAYS, thing }];

export const UNKNOWN = just({ kind: 'unknown' });
export const UNSEEN = just({ kind: 'unseen' });
export const NONE = just({ kind: 'none' });

export const objectOr = (instance: Instance | undefined): Values =>
  instance ? just({ kind: 'object', instance }) : UNKNOWN;

export const textOf = (thing: Thing): string => (thing.kind === 'text' ? thing.text : HOLE);

export const isUnsure = ({ thing }: Value): boolean => thing.kind === 'unknown' || thing.kind === 'unseen';

/** What both assume. Undefined when they disagree. */
function combined(a: Given, b: Given): Given | undefined {
  if (a.size < b.size) return combined(b, a);
  let all = a;
  for (const choice of b.keys()) {
    const option = b.get(choice)!;
    const other = a.get(choice);
    if (other && other !== option) return undefined;
    if (!other) all = ((all === a ? new Map(a) : all) as Map<object, object>).set(choice, option);
  }
  return all;
}

const byOption = oncePer((values: Values) =>
  keyed((choice: object) => groupBy(values, ({ given }) => given.get(choice))),
);

const FEW = 8;

/** The values that can arise under the condition, each with that condition added to its own. */
export function under(condition: Condition, values: Values): Values {
  if (condition.given.size === 0 && !condition.isLoose) return values;
  let candidates = values;
  for (const choice of values.length > FEW ? condition.given.keys() : NO_ITEMS) {
    const groups = byOption(values)(choice);
    const chosen = groups.get(condition.given.get(choice)) ?? [];
    const free = groups.get(undefined) ?? [];
    if (chosen.length + free.length < candidates.length) candidates = chosen.concat(free);
    if (candidates.length <= FEW) break;
  }
  const agreeing: Value[] = [];
  for (let at = 0; at < candidates.length; at++) {
    const { thing, given, isLoose } = candidates[at];
    const all = combined(condition.given, given);
    if (all) agreeing.push({ thing, given: all, isLoose: isLoose || condition.isLoose });
  }
  return agreeing;
}

/** Past this, an expression could be anything. */
const MAX_VALUES = 2000;
const VALUES_PER_PAUSE = 64;

export type Values = readonly Value[];

/** More ways than this to one thing are kept as one, or they would multiply at every step. */
const MAX_WAYS = 8;

function identityOf(thing: Thing): unknown {
  if (thing.kind === 'text') return thing.origin ?? (thing.text.includes(HOLE) ? HOLE : thing);
  if (thing.kind === 'object') return thing.instance;
  return thing.kind === 'collection' ? thing.entries : thing.kind === 'class' ? thing.script : thing.kind;
}

/** One value for them all, under only what they all assume. */
function merged(ways: Values): Value {
  const shared = [...ways[0].given].filter(([choice, option]) =>
    ways.every(({ given }) => given.get(choice) === option),
  );
  return { thing: ways[0].thing, given: new Map(shared), isLoose: ways.every(({ isLoose }) => isLoose) };
}

export function thinned(values: Values): Values {
  if (values.length <= MAX_WAYS) return values;
  const groups = [...groupBy(values, ({ thing }) => identityOf(thing)).values()];
  const alike = groups.flatMap((group) => [
    ...groupBy(group, ({ thing }) => thing.kind === 'text' && thing.text).values(),
  ]);
  return alike.flatMap((ways) => (ways.length > MAX_WAYS ? merged(ways) : ways));
}

/** The values that `step` gives for each item. */
export function* gather<Item>(items: readonly Item[], step: (item: Item) => Values | Pausing<Values>): Pausing<Values> {
  const all: Value[] = [];
  let work = 0;
  for (const item of items) {
    const result = step(item);
    const values = 'next' in result ? yield* result : result;
    if (all.length + values.length > MAX_VALUES) return [...all, ...UNKNOWN];
    for (const value of values) all.push(value);
    if ((work += values.length + 1) < VALUES_PER_PAUSE) continue;
    work = 0;
    yield;
  }
  return all;
}

/** The values that `step` makes of each one, under that one's condition. */
export const thenEach = (values: Values, step: (thing: Thing) => Values | Pausing<Values>): Pausing<Values> =>
  gather(values, function* (value) {
    const result = step(value.thing);
    return under(value, 'next' in result ? yield* result : result);
  });
