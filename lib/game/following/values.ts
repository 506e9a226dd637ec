import { groupBy, keyed, oncePer } from '@/lib/collections';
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
 * What must hold for a value to arise: the call that entered a routine, the object that a class's code runs on, and the entry
 * that was taken from a collection. Values go together only if they agree on these, which keeps each file with its own cue.
 */
export interface Condition {
  given: ReadonlyMap<object, object>;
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

function agree(a: Condition, b: Condition): boolean {
  for (const [choice, option] of a.given) if ((b.given.get(choice) ?? option) !== option) return false;
  return true;
}

const byOption = oncePer((values: readonly Condition[]) =>
  keyed((choice: object) => groupBy(values, ({ given }) => given.get(choice))),
);

const FEW = 8;

/** The values that can arise under the condition, each with that condition added to its own. */
export function under<Each extends Condition>(condition: Condition, values: readonly Each[]): readonly Each[] {
  if (condition === ALWAYS) return values;
  let candidates = values;
  for (const [choice, option] of condition.given) {
    if (candidates.length <= FEW) break;
    const groups = byOption(values)(choice) as Map<object | undefined, Each[]>;
    const [chosen = [], free = []] = [groups.get(option), groups.get(undefined)];
    if (chosen.length + free.length < candidates.length) candidates = chosen.concat(free);
  }
  return candidates
    .filter((value) => agree(condition, value))
    .map((value) => ({
      ...value,
      given: value.given.size === 0 ? condition.given : new Map([...condition.given, ...value.given]),
      isLoose: condition.isLoose || value.isLoose,
    }));
}

/** Past this, an expression could be anything. */
const MAX_VALUES = 2000;
const VALUES_PER_PAUSE = 64;

export type Values = readonly Value[];

/** More ways than this to one thing are kept as one, or they would multiply at every step. */
const MAX_WAYS = 16;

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
