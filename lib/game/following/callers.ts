import type { Pausing } from '@/lib/pausing';
import type { Routine } from './routines';
import type { Call, Name } from './syntax';
import { argumentFor, isBalloonStart, isOnSelf, testsForCues, type Effect, type Use } from './uses';
import { assuming, gather, isUnsure, NONE, PERHAPS, thenEach, under, UNSEEN, type Values } from './values';
import type { Follower } from './world';

/* The values that reach a parameter or a property from other code. */

/** The call by which the addon starts a game's own balloon. What it passes is followed where the addon is called. */
export const BY_THE_ADDON = {};

export function receiverOf(follower: Follower, { receiver }: Name | Call, routine: Routine): Pausing<Values> {
  return follower.valuesOf(receiver ?? { kind: 'self' }, routine);
}

/** The conditions under which a use of a name means this member. None if it surely means another. */
function* conditionsFor(follower: Follower, declared: Routine, { node, routine }: Use): Pausing<Values> {
  const { routines, instances, hierarchy } = follower;
  if (isOnSelf(node) && routine.owner === declared.owner) return NONE;
  if (!follower.mayGoOn()) return [];
  const receivers = yield* receiverOf(follower, node, routine);
  const known = yield* thenEach(receivers, (thing) => {
    if (thing.kind === 'class') return hierarchy.ancestryOf(thing.script).classes.includes(declared.owner) ? NONE : [];
    if (thing.kind !== 'object' || !instances.isOf(thing.instance, declared.owner)) return [];
    return node.name === 'new' ? [] : under(assuming(declared.owner, thing.instance), NONE);
  });
  const isSurelyOther = !receivers.some(isUnsure) && receivers.some(({ thing }) => thing.kind !== 'none');
  if (known.length > 0 || isSurelyOther) return known;
  return routines.named(node.name).length === 1 && node.kind === 'call' ? UNSEEN : under(PERHAPS, UNSEEN);
}

export function* parameter(follower: Follower, routine: Routine, name: string): Pausing<Values> {
  const fallback = routine.body.defaults.get(name);
  const values = yield* gather(yield* follower.uses.callsOf(routine), function* (call) {
    const given = argumentFor(name, routine, call.node);
    const conditions = !given ? [] : call.isSignal ? NONE : yield* conditionsFor(follower, routine, call);
    if (conditions.length === 0) return [];
    const argument = given === 'default' ? fallback : given;
    const values = argument
      ? yield* follower.valuesOf(argument, argument === fallback ? routine : call.routine)
      : UNSEEN;
    const entered = { ...assuming(routine, call), isLoose: testsForCues(routine) || testsForCues(call.routine) };
    return yield* passed(under(entered, conditions), values);
  });
  if (isBalloonStart(routine)) return [...values, ...under(assuming(routine, BY_THE_ADDON), NONE)];
  return values.length > 0 ? values : UNSEEN;
}

export function assigned(follower: Follower, declared: Routine, effect: Effect): Pausing<Values> {
  return follower.once(declared, effect, function* () {
    return yield* gather(yield* follower.uses.assignmentsTo(declared, effect), function* ({ node, routine, value }) {
      const conditions = yield* conditionsFor(follower, declared, { node, routine });
      return conditions.length === 0 ? [] : yield* passed(conditions, yield* follower.valuesOf(value, routine));
    });
  });
}

/** Where it is not sure that the values are passed at all, one that is not known says nothing. */
const passed = (conditions: Values, values: Values): Pausing<Values> =>
  gather(conditions, (condition) =>
    under(condition, values).map((value) =>
      isUnsure(condition) && isUnsure(value) ? { ...value, thing: condition.thing } : value,
    ),
  );
