import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { GameClass } from '../game';
import type { Hierarchy } from '../hierarchy';
import type { Paths } from '../reading/paths';
import { resourcePath, settingOf } from '../reading/scene';
import { argumentFor, isBalloonStart, isOnSelf, testsForCues, type Effect, type Use, type Uses } from './uses';
import type { Instance, Instances } from './instances';
import { parseValue } from './parser';
import { Routine, type Routines } from './routines';
import { HOLE, plainName, type Call, type Expression, type Name } from './syntax';
import { ALWAYS, assuming, gather, just, NONE, PERHAPS, thenEach, thinned, under, UNKNOWN, UNSEEN } from './values';
import type { Condition, Context, Setting, Thing, Values } from './values';

/** All that was read of a game, as following its values needs it. */
export interface World {
  hierarchy: Hierarchy;
  routines: Routines;
  uses: Uses;
  instances: Instances;
  paths: Paths;
  /** What dialogue itself assigns to each name. */
  setByDialogue: ReadonlyMap<string, Values>;
}

/** The call by which the addon starts a game's own balloon. What it passes is followed where the addon is called. */
export const BY_THE_ADDON = {};

/** How many expressions a value may pass through. */
const MAX_DEPTH = 40;
/** With more keys than this, any entry may be meant. */
const MAX_KEYS = 32;
const MAX_STEPS = 200_000;

const GIVES_AN_ELEMENT = /^(?:get|pickrandom|popfront|popback|popat|front|back|dequeue)$/;
const GIVES_ITS_RECEIVER = /^(?:duplicate|stripedges|tostring|values|as)$/;
const GIVES_ITS_ARGUMENT = /^(?:str|string|stringname|nodepath)$/;

const LOADED_FILE = /^res:.*\.(?:dialogue|tscn|tres)$/;

const objectOr = (instance: Instance | undefined): Values => (instance ? just({ kind: 'object', instance }) : UNKNOWN);

const textOf = (thing: Thing): string => (thing.kind === 'text' ? thing.text : HOLE);

/** Finds what an expression can be, by following it back to where its values are written. */
export class Follower {
  private readonly known = new Map<object, Map<string, Values>>();
  private depth = 0;
  private steps = 0;

  constructor(readonly world: World) {}

  valuesOf(expression: Expression, context: Context): Pausing<Values> {
    const key = expression.kind === 'self' ? (context as Routine).owner : expression;
    return this.once(key, '', () => this.evaluate(expression, context));
  }

  /** A question that leads back to itself gets no values from doing so. */
  private *once(subject: object, question: string, answer: () => Values | Pausing<Values>): Pausing<Values> {
    const answers = this.known.get(subject) ?? new Map<string, Values>();
    const known = answers.get(question);
    if (known) return known;
    if (this.depth > MAX_DEPTH || this.steps > MAX_STEPS) return UNKNOWN;
    if (isPauseDue(this.steps++)) yield;
    this.known.set(subject, answers.set(question, []));
    this.depth++;
    const result = answer();
    const values = thinned('next' in result ? yield* result : result);
    this.depth--;
    answers.set(question, values);
    return values;
  }

  private evaluate(expression: Expression, context: Context): Values | Pausing<Values> {
    const isInScript = context instanceof Routine;
    switch (expression.kind) {
      case 'none':
      case 'unknown':
        return just(expression as Thing);
      case 'text':
        return just({ ...expression, from: context.from, origin: isInScript ? expression : context.entry.node });
      case 'collection':
        return just({ ...expression, context });
      case 'self':
        return isInScript ? this.objectsOf(context.owner) : UNKNOWN;
      case 'either':
        return gather([expression.left, expression.right], (each) => this.valuesOf(each, context));
      case 'sum':
        return this.sum(expression.left, expression.right, context);
      case 'format':
        return this.format(expression.left, expression.right, context);
      case 'element':
        return this.element(expression.receiver, expression.key, context);
      case 'name':
        return isInScript ? this.name(expression, context) : UNKNOWN;
      case 'call':
        return isInScript ? this.call(expression, context) : this.sceneCall(expression, context);
    }
  }

  *objectsOf(owner: GameClass): Pausing<Values> {
    const { instances } = this.world;
    return yield* gather(yield* instances.of(owner), (instance) => {
      const isLoose = instance.top !== undefined && instances.isPart(instance.top);
      return under({ ...assuming(owner, instance), isLoose }, objectOr(instance));
    });
  }

  private receiverOf({ receiver }: Name | Call, routine: Routine): Pausing<Values> {
    return this.valuesOf(receiver ?? { kind: 'self' }, routine);
  }

  /* Texts and collections */

  /** Two lists give the items of both. */
  private *sum(left: Expression, right: Expression, context: Context): Pausing<Values> {
    const [lefts, rights] = [yield* this.valuesOf(left, context), yield* this.valuesOf(right, context)];
    const all = [...lefts, ...rights];
    if (all.some(({ thing }) => thing.kind === 'collection')) return all;
    return yield* this.joined(lefts, rights, context, (start, end) => start + end);
  }

  private *format(template: Expression, filling: Expression, context: Context): Pausing<Values> {
    let texts = yield* this.valuesOf(template, context);
    for (const { value } of filling.kind === 'collection' ? filling.entries : [{ value: filling }]) {
      const fill = (text: string, part: string): string => text.replace(/%[\d.]*[a-z]/, () => part);
      texts = yield* this.joined(texts, yield* this.valuesOf(value, context), context, fill);
    }
    return yield* this.joined(texts, NONE, context, (text) => text.replace(/%[\d.]*[a-z]/g, HOLE));
  }

  private joined(lefts: Values, rights: Values, { from }: Context, join: (a: string, b: string) => string) {
    return gather(lefts, (left) =>
      under(left, rights).map((right) => {
        const text = join(textOf(left.thing), textOf(right.thing));
        return { ...right, thing: { kind: 'text' as const, text, from } };
      }),
    );
  }

  private *element(receiver: Expression, key: Expression | undefined, context: Context): Pausing<Values> {
    const written = key ? yield* this.valuesOf(key, context) : UNKNOWN;
    const isFew =
      written.length > 0 && written.length <= MAX_KEYS && written.every(({ thing }) => thing.kind === 'text');
    const keys = isFew ? written : UNKNOWN;
    return yield* gather(yield* this.valuesOf(receiver, context), (value) =>
      thenEach(under(value, keys), (each) => {
        const name = textOf(each);
        return value.thing.kind === 'object' ? this.member(value.thing, name) : this.entriesOf(value.thing, name);
      }),
    );
  }

  /** The entries of a collection that may be under the key, or with a `HOLE` in it, all of them. */
  private entriesOf(thing: Thing, name: string): Values | Pausing<Values> {
    if (thing.kind !== 'collection') return thing.kind === 'none' ? [] : UNKNOWN;
    const { entries, context } = thing;
    const isAny = name.includes(HOLE);
    const fitting = entries.filter(({ key }) => isAny || key?.kind !== 'text' || key.text === name);
    const follower = this;
    return this.once(entries, isAny ? HOLE : name, () =>
      gather(fitting, function* (entry) {
        const isExact = !isAny && entry.key?.kind === 'text';
        const condition = isExact ? ALWAYS : { ...assuming(entries, entry), isLoose: true };
        return under(condition, yield* follower.valuesOf(entry.value, context));
      }),
    );
  }

  /* Variables */

  private *name(node: Name, routine: Routine): Pausing<Values> {
    const { name, receiver, at } = node;
    if (receiver && receiver.kind !== 'self') return yield* this.memberOfAny(node, routine);
    const own = receiver
      ? []
      : routine.body.assignments.filter(({ target }) => target.name === name && !target.receiver);
    const before = own.filter((each) => each.at < at && (each.effect !== 'declares' || at <= each.block.end));
    const last = before.findLastIndex(({ effect, block }) => effect !== 'adds' && at <= block.end);
    const first = yield* last < 0 ? this.outerName(node, routine) : this.valuesOf(before[last].value, routine);
    const later = (effect: string): Pausing<Values> =>
      gather(before.slice(last + 1), (each) => (each.effect === effect ? this.valuesOf(each.value, routine) : []));
    return withLater(first, yield* later('sets'), mayHoldItems(first) ? yield* later('adds') : []);
  }

  private *outerName(node: Name, routine: Routine): Pausing<Values> {
    const { routines, instances, hierarchy } = this.world;
    const { name, receiver } = node;
    if (!receiver && routine.member?.params?.some((each) => each.name === name))
      return yield* this.once(routine, `(${name})`, () => this.parameter(routine, name));
    const declared = routines.memberOf(routine.owner, name);
    if (declared && isShared(declared)) return yield* this.property(declared, undefined);
    if (!declared && !receiver) {
      const script = hierarchy.lookUp(name, routine.owner).find((each) => 'id' in each);
      if (instances.autoload(name)) return objectOr(instances.autoload(name));
      if (script) return just({ kind: 'class', script });
      if (!/^(?:owner|name)$/i.test(name)) return UNKNOWN;
    }
    return yield* thenEach(yield* this.receiverOf(node, routine), (thing) => this.member(thing, name));
  }

  /** What is not known may be any object that has a member of that name. */
  private *memberOfAny(node: Name, routine: Routine): Pausing<Values> {
    const receivers = yield* this.receiverOf(node, routine);
    const { name } = node;
    const found = yield* thenEach(receivers, (thing) => this.member(thing, name));
    if (!receivers.some(isUnsure)) return found;
    const follower = this;
    const guesses = yield* this.once(this.world, name, () =>
      gather(this.world.routines.named(name), function* (declared) {
        return yield* thenEach(yield* follower.objectsOf(declared.owner), (thing) => follower.member(thing, name));
      }),
    );
    return [...found, ...under(PERHAPS, guesses)];
  }

  private member(thing: Thing, name: string): Values | Pausing<Values> {
    if (thing.kind !== 'object' && thing.kind !== 'class') return this.entriesOf(thing, name);
    const instance = thing.kind === 'object' ? thing.instance : undefined;
    const script = thing.kind === 'object' ? thing.instance.script : thing.script;
    const declared = script && this.world.routines.memberOf(script, name);
    if (declared) return this.property(declared, isShared(declared) ? undefined : instance);
    if (instance && /^owner$/i.test(name)) return objectOr(this.world.instances.ownerOf(instance));
    if (!instance?.top || !/^name$/i.test(name)) return UNKNOWN;
    const { node, scene } = instance.entries[0];
    return under(PERHAPS, just({ kind: 'text', text: node.name, from: scene.path, origin: node }));
  }

  /** What the scene sets, or else what it starts as; and whatever is assigned to it anywhere. */
  private *property(declared: Routine, instance: Instance | undefined): Pausing<Values> {
    const { kind, name, type } = declared.member!;
    const script = kind === 'class' && this.world.hierarchy.withId(type);
    if (script) return just({ kind: 'class', script });
    if (kind !== 'property' && kind !== 'constant') return UNKNOWN;
    const itself = instance ? assuming(declared.owner, instance) : ALWAYS;
    const set = instance ? yield* this.setting(instance, name) : [];
    const first = under(itself, set.length > 0 ? set : yield* this.resultsOf(declared));
    if (kind === 'constant') return first;
    const assigned = under(itself, yield* this.assigned(declared, 'sets'));
    const later = [...assigned, ...(this.world.setByDialogue.get(name) ?? [])];
    return withLater(first, later, mayHoldItems(first) ? under(itself, yield* this.assigned(declared, 'adds')) : []);
  }

  setting(instance: Instance, name: string): Pausing<Values> {
    return this.once(instance, name, () => {
      for (const entry of instance.entries) {
        const written = settingOf(entry.node, name);
        if (written) return this.valuesOf(parseValue(written), { from: entry.scene.path, instance, entry });
      }
      return [];
    });
  }

  private assigned(declared: Routine, effect: Effect): Pausing<Values> {
    const follower = this;
    return this.once(declared, effect, function* () {
      return yield* gather(
        yield* follower.world.uses.assignmentsTo(declared, effect),
        function* ({ node, routine, value }) {
          const conditions = yield* follower.meaning(declared, { node, routine });
          return conditions.length === 0 ? [] : yield* passed(conditions, yield* follower.valuesOf(value, routine));
        },
      );
    });
  }

  /* Calls */

  /** The conditions under which a use of a name means this member. None if it surely means another. */
  private *meaning(declared: Routine, { node, routine }: Use): Pausing<Values> {
    const { routines, instances, hierarchy } = this.world;
    if (isOnSelf(node) && routine.owner === declared.owner) return NONE;
    if (this.steps++ > MAX_STEPS) return [];
    const receivers = yield* this.receiverOf(node, routine);
    const known = yield* thenEach(receivers, (thing) => {
      if (thing.kind === 'class')
        return hierarchy.ancestryOf(thing.script).classes.includes(declared.owner) ? NONE : [];
      if (thing.kind !== 'object' || !instances.isOf(thing.instance, declared.owner)) return [];
      return node.name === 'new' ? [] : under(assuming(declared.owner, thing.instance), NONE);
    });
    const isSurelyOther = !receivers.some(isUnsure) && receivers.some(({ thing }) => thing.kind !== 'none');
    if (known.length > 0 || isSurelyOther) return known;
    return routines.named(node.name).length === 1 && node.kind === 'call' ? UNSEEN : under(PERHAPS, UNSEEN);
  }

  private *parameter(routine: Routine, name: string): Pausing<Values> {
    const follower = this;
    const fallback = routine.body.defaults.get(name);
    const values = yield* gather(yield* this.world.uses.callsOf(routine), function* (call) {
      const given = argumentFor(name, routine, call.node);
      const conditions = !given ? [] : call.isSignal ? NONE : yield* follower.meaning(routine, call);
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

  private resultsOf(routine: Routine): Pausing<Values> {
    return this.once(routine, '', () => gather(routine.body.results, (each) => this.valuesOf(each, routine)));
  }

  private *call(node: Call, routine: Routine): Pausing<Values> {
    const { instances, routines } = this.world;
    const { receiver, args } = node;
    const [name, first] = [plainName(node.name), args[0]?.value];
    if (first && name.includes('load')) {
      const paths = yield* this.valuesOf(first, routine);
      // A loader of the game's own may go through threads and caches, but it is known by what it is given.
      if (/^(?:pre)?load$/.test(name) || paths.some(({ thing }) => LOADED_FILE.test(textOf(thing))))
        return yield* thenEach(paths, (thing) => this.loaded(thing, routine.from));
    }
    if (first && !receiver && GIVES_ITS_ARGUMENT.test(name)) {
      const parts = args.map(({ value }) => value);
      return yield* this.valuesOf(
        parts.reduce((left, right) => ({ kind: 'sum', left, right })),
        routine,
      );
    }
    if (receiver && GIVES_ITS_RECEIVER.test(name)) return yield* this.valuesOf(receiver, routine);
    if (receiver && GIVES_AN_ELEMENT.test(name)) {
      const fallback = args.length > 1 ? yield* this.valuesOf(args[1].value, routine) : [];
      return [...(yield* this.element(receiver, first, routine)), ...under(PERHAPS, fallback)];
    }
    const own = receiver ? undefined : routines.memberOf(routine.owner, node.name);
    if (own && isShared(own)) return yield* this.returned(own, node, ALWAYS);
    const path =
      name === 'getparent' ? '..' : /^getnode(?:ornull)?$/.test(name) && first?.kind === 'text' && first.text;
    if (!path && !/^(?:new|instantiate|instance)$/.test(name) && routines.named(node.name).length === 0) return UNKNOWN;
    return yield* thenEach(yield* this.receiverOf(node, routine), (thing) => {
      if (thing.kind === 'none') return [];
      if (thing.kind === 'text') return name.startsWith('instan') ? objectOr(instances.rootOf(thing.text)) : UNKNOWN;
      if (thing.kind === 'class' && name === 'new') return this.objectsOf(thing.script);
      if (thing.kind === 'object' && path) return objectOr(instances.nodeAt(thing.instance, path));
      const script = thing.kind === 'object' ? thing.instance.script : thing.kind === 'class' && thing.script;
      const method = script && routines.memberOf(script, node.name);
      if (!method) return UNKNOWN;
      return this.returned(method, node, thing.kind === 'object' ? assuming(method.owner, thing.instance) : ALWAYS);
    });
  }

  private *returned(method: Routine, node: Call, itself: Condition): Pausing<Values> {
    const results = under(itself, yield* this.resultsOf(method));
    const isOfThisCall = (call: object | undefined): boolean => !call || (call as Use).node === node;
    return method.member!.kind === 'method' ? results.filter(({ given }) => isOfThisCall(given.get(method))) : UNKNOWN;
  }

  private loaded(thing: Thing, from: string): Values {
    if (thing.kind === 'none' || thing.kind === 'unseen') return just(thing);
    if (thing.kind !== 'text') return UNKNOWN;
    const path = this.world.paths.locate(thing.text, from);
    const script = this.world.hierarchy.withId(path);
    if (script) return just({ kind: 'class', script });
    if (path.endsWith('.tres')) return objectOr(this.world.instances.rootOf(path));
    return just({ ...thing, text: path });
  }

  private sceneCall({ name, args }: Call, context: Setting): Values {
    const { instances } = this.world;
    const { from, instance, entry } = context;
    const first = args[0]?.value;
    if (name === 'PackedStringArray') return just({ kind: 'collection', entries: args, context });
    if (first?.kind !== 'text') return UNKNOWN;
    if (name === 'NodePath') return objectOr(instances.nodeAt(instance, first.text));
    if (name === 'SubResource') return objectOr(instances.at(entry.scene, resourcePath(first.text)));
    const path = name === 'ExtResource' && entry.scene.used.get(first.text);
    return path ? this.loaded({ kind: 'text', text: path, from, origin: entry.node }, '') : UNKNOWN;
  }
}

const isShared = ({ member }: Routine): boolean =>
  member?.isStatic === true || member?.kind === 'constant' || member?.kind === 'class';

const isUnsure = ({ thing }: Values[number]): boolean => thing.kind === 'unknown' || thing.kind === 'unseen';

const mayHoldItems = (values: Values): boolean => values.some(({ thing }) => thing.kind === 'collection');

/** A first value that may be replaced may never be used. */
const withLater = (first: Values, later: Values, added: Values): Values =>
  later.length + added.length === 0
    ? first
    : [...under(later.length > 0 ? PERHAPS : ALWAYS, first), ...later, ...added];

/** Where it is not sure that the values are passed at all, one that is not known says nothing. */
const passed = (conditions: Values, values: Values): Pausing<Values> =>
  gather(conditions, (condition) =>
    under(condition, values).map((value) =>
      isUnsure(condition) && isUnsure(value) ? { ...value, thing: condition.thing } : value,
    ),
  );
