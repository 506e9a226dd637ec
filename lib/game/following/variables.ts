import type { Pausing } from '@/lib/pausing';
import type { GameClass } from '../game';
import { settingOf } from '../reading/scene';
import { assigned, parameter, receiverOf } from './callers';
import type { Instance } from './instances';
import { parseValue } from './parser';
import type { Routine } from './routines';
import { HOLE, type Expression, type Name } from './syntax';
import {
  ALWAYS,
  assuming,
  gather,
  isUnsure,
  just,
  objectOr,
  PERHAPS,
  textOf,
  thenEach,
  under,
  UNKNOWN,
  type Context,
  type Thing,
  type Values,
} from './values';
import type { Follower } from './world';

/* The values of variables, of the members of objects, and of the entries of collections. */

/** With more keys than this, any entry may be meant. */
const MAX_KEYS = 32;

export const isShared = ({ member }: Routine): boolean =>
  member?.isStatic === true || member?.kind === 'constant' || member?.kind === 'class';

const mayHoldItems = (values: Values): boolean => values.some(({ thing }) => thing.kind === 'collection');

/** A first value that may be replaced may never be used. */
const withLater = (first: Values, later: Values, added: Values): Values =>
  later.length + added.length === 0
    ? first
    : [...under(later.length > 0 ? PERHAPS : ALWAYS, first), ...later, ...added];

export function* objectsOf(follower: Follower, owner: GameClass): Pausing<Values> {
  const { instances } = follower;
  return yield* gather(yield* instances.of(owner), (instance) => {
    const isLoose = instance.top !== undefined && instances.isPart(instance.top);
    return under({ ...assuming(owner, instance), isLoose }, objectOr(instance));
  });
}

export function* element(
  follower: Follower,
  receiver: Expression,
  key: Expression | undefined,
  context: Context,
): Pausing<Values> {
  const written = key ? yield* follower.valuesOf(key, context) : UNKNOWN;
  const isFew = written.length > 0 && written.length <= MAX_KEYS && written.every(({ thing }) => thing.kind === 'text');
  const keys = isFew ? written : UNKNOWN;
  return yield* gather(yield* follower.valuesOf(receiver, context), (value) =>
    thenEach(under(value, keys), (each) => {
      const name = textOf(each);
      return value.thing.kind === 'object'
        ? memberOf(follower, value.thing, name)
        : entriesOf(follower, value.thing, name);
    }),
  );
}

/** The entries of a collection that may be under the key, or with a `HOLE` in it, all of them. */
function entriesOf(follower: Follower, thing: Thing, name: string): Values | Pausing<Values> {
  if (thing.kind !== 'collection') return thing.kind === 'none' ? [] : UNKNOWN;
  const { entries, context } = thing;
  const isAny = name.includes(HOLE);
  const fitting = entries.filter(({ key }) => isAny || key?.kind !== 'text' || key.text === name);
  return follower.once(entries, isAny ? HOLE : name, () =>
    gather(fitting, function* (entry) {
      const isExact = !isAny && entry.key?.kind === 'text';
      const condition = isExact ? ALWAYS : { ...assuming(entries, entry), isLoose: true };
      return under(condition, yield* follower.valuesOf(entry.value, context));
    }),
  );
}

export function* variable(follower: Follower, node: Name, routine: Routine): Pausing<Values> {
  const { name, receiver, at } = node;
  if (receiver && receiver.kind !== 'self') return yield* memberOfAny(follower, node, routine);
  const own = receiver ? [] : routine.body.assignments.filter(({ target }) => target.name === name && !target.receiver);
  const before = own.filter((each) => each.at < at && (each.effect !== 'declares' || at <= each.block.end));
  const last = before.findLastIndex(({ effect, block }) => effect !== 'adds' && at <= block.end);
  const first = yield* last < 0 ? outerName(follower, node, routine) : follower.valuesOf(before[last].value, routine);
  const later = (effect: string): Pausing<Values> =>
    gather(before.slice(last + 1), (each) => (each.effect === effect ? follower.valuesOf(each.value, routine) : []));
  return withLater(first, yield* later('sets'), mayHoldItems(first) ? yield* later('adds') : []);
}

function* outerName(follower: Follower, node: Name, routine: Routine): Pausing<Values> {
  const { routines, instances, hierarchy } = follower;
  const { name, receiver } = node;
  if (!receiver && routine.member?.params?.some((each) => each.name === name))
    return yield* follower.once(routine, `(${name})`, () => parameter(follower, routine, name));
  const declared = routines.memberOf(routine.owner, name);
  if (declared && isShared(declared)) return yield* property(follower, declared, undefined);
  if (!declared && !receiver) {
    const script = hierarchy.lookUp(name, routine.owner).find((each) => 'id' in each);
    if (instances.autoload(name)) return objectOr(instances.autoload(name));
    if (script) return just({ kind: 'class', script });
    if (!/^(?:owner|name)$/i.test(name)) return UNKNOWN;
  }
  return yield* thenEach(yield* receiverOf(follower, node, routine), (thing) => memberOf(follower, thing, name));
}

/** What is not known may be any object that has a member of that name. */
function* memberOfAny(follower: Follower, node: Name, routine: Routine): Pausing<Values> {
  const receivers = yield* receiverOf(follower, node, routine);
  const { name } = node;
  const found = yield* thenEach(receivers, (thing) => memberOf(follower, thing, name));
  if (!receivers.some(isUnsure)) return found;
  const guesses = yield* follower.once(follower, name, () =>
    gather(follower.routines.named(name), function* (declared) {
      return yield* thenEach(yield* objectsOf(follower, declared.owner), (thing) => memberOf(follower, thing, name));
    }),
  );
  return [...found, ...under(PERHAPS, guesses)];
}

function memberOf(follower: Follower, thing: Thing, name: string): Values | Pausing<Values> {
  if (thing.kind !== 'object' && thing.kind !== 'class') return entriesOf(follower, thing, name);
  const instance = thing.kind === 'object' ? thing.instance : undefined;
  const script = thing.kind === 'object' ? thing.instance.script : thing.script;
  const declared = script && follower.routines.memberOf(script, name);
  if (declared) return property(follower, declared, isShared(declared) ? undefined : instance);
  if (instance && /^owner$/i.test(name)) return objectOr(follower.instances.ownerOf(instance));
  if (!instance?.top || !/^name$/i.test(name)) return UNKNOWN;
  const { node, scene } = instance.entries[0];
  return under(PERHAPS, just({ kind: 'text', text: node.name, from: scene.path, origin: node }));
}

/** What the scene sets, or else what it starts as; and whatever is assigned to it anywhere. */
function* property(follower: Follower, declared: Routine, instance: Instance | undefined): Pausing<Values> {
  const { kind, name, type } = declared.member!;
  const script = kind === 'class' && follower.hierarchy.withId(type);
  if (script) return just({ kind: 'class', script });
  if (kind !== 'property' && kind !== 'constant') return UNKNOWN;
  const itself = instance ? assuming(declared.owner, instance) : ALWAYS;
  const set = instance ? yield* setByScene(follower, instance, name) : [];
  const first = under(itself, set.length > 0 ? set : yield* resultsOf(follower, declared));
  if (kind === 'constant') return first;
  const replacements = under(itself, yield* assigned(follower, declared, 'sets'));
  const later = [...replacements, ...(follower.setByDialogue.get(name) ?? [])];
  return withLater(first, later, mayHoldItems(first) ? under(itself, yield* assigned(follower, declared, 'adds')) : []);
}

function setByScene(follower: Follower, instance: Instance, name: string): Pausing<Values> {
  return follower.once(instance, name, () => {
    for (const entry of instance.entries) {
      const written = settingOf(entry.node, name);
      if (written) return follower.valuesOf(parseValue(written), { from: entry.scene.path, instance, entry });
    }
    return [];
  });
}

export function resultsOf(follower: Follower, routine: Routine): Pausing<Values> {
  return follower.once(routine, '', () => gather(routine.body.results, (each) => follower.valuesOf(each, routine)));
}
