import type { Pausing } from '@/lib/pausing';
import { resourcePath } from '../reading/scene';
import { receiverOf } from './callers';
import type { Routine } from './routines';
import { plainName, type Call } from './syntax';
import type { Use } from './uses';
import {
  ALWAYS,
  assuming,
  just,
  objectOr,
  PERHAPS,
  textOf,
  thenEach,
  under,
  UNKNOWN,
  type Condition,
  type Setting,
  type Thing,
  type Values,
} from './values';
import { element, isShared, objectsOf, resultsOf } from './variables';
import type { Follower } from './world';

/* What a call gives: one of the engine's that passes a value on, or one of the game's own. */

const GIVES_AN_ELEMENT = /^(?:get|pickrandom|popfront|popback|popat|front|back|dequeue)$/;
const GIVES_ITS_RECEIVER = /^(?:duplicate|stripedges|tostring|values|as)$/;
const GIVES_ITS_ARGUMENT = /^(?:str|string|stringname|nodepath)$/;

const LOADED_FILE = /^res:.*\.(?:dialogue|tscn|tres)$/;

export function* callResult(follower: Follower, node: Call, routine: Routine): Pausing<Values> {
  const { instances, routines } = follower;
  const { receiver, args } = node;
  const [name, first] = [plainName(node.name), args[0]?.value];
  if (first && name.includes('load')) {
    const paths = yield* follower.valuesOf(first, routine);
    // A loader of the game's own may go through threads and caches, but it is known by what it is given.
    if (/^(?:pre)?load$/.test(name) || paths.some(({ thing }) => LOADED_FILE.test(textOf(thing))))
      return yield* thenEach(paths, (thing) => loaded(follower, thing, routine.from));
  }
  if (first && !receiver && GIVES_ITS_ARGUMENT.test(name)) {
    const parts = args.map(({ value }) => value);
    return yield* follower.valuesOf(
      parts.reduce((left, right) => ({ kind: 'sum', left, right })),
      routine,
    );
  }
  if (receiver && GIVES_ITS_RECEIVER.test(name)) return yield* follower.valuesOf(receiver, routine);
  if (receiver && GIVES_AN_ELEMENT.test(name)) {
    const fallback = args.length > 1 ? yield* follower.valuesOf(args[1].value, routine) : [];
    return [...(yield* element(follower, receiver, first, routine)), ...under(PERHAPS, fallback)];
  }
  const own = receiver ? undefined : routines.memberOf(routine.owner, node.name);
  if (own && isShared(own)) return yield* returned(follower, own, node, ALWAYS);
  const path = name === 'getparent' ? '..' : /^getnode(?:ornull)?$/.test(name) && first?.kind === 'text' && first.text;
  if (!path && !/^(?:new|instantiate|instance)$/.test(name) && routines.named(node.name).length === 0) return UNKNOWN;
  return yield* thenEach(yield* receiverOf(follower, node, routine), (thing) => {
    if (thing.kind === 'none') return [];
    if (thing.kind === 'text') return name.startsWith('instan') ? objectOr(instances.rootOf(thing.text)) : UNKNOWN;
    if (thing.kind === 'class' && name === 'new') return objectsOf(follower, thing.script);
    if (thing.kind === 'object' && path) return objectOr(instances.nodeAt(thing.instance, path));
    const script = thing.kind === 'object' ? thing.instance.script : thing.kind === 'class' && thing.script;
    const method = script && routines.memberOf(script, node.name);
    if (!method) return UNKNOWN;
    return returned(follower, method, node, thing.kind === 'object' ? assuming(method.owner, thing.instance) : ALWAYS);
  });
}

function* returned(follower: Follower, method: Routine, node: Call, itself: Condition): Pausing<Values> {
  const results = under(itself, yield* resultsOf(follower, method));
  const isOfThisCall = (call: object | undefined): boolean => !call || (call as Use).node === node;
  return method.member!.kind === 'method' ? results.filter(({ given }) => isOfThisCall(given.get(method))) : UNKNOWN;
}

function loaded(follower: Follower, thing: Thing, from: string): Values {
  if (thing.kind === 'none' || thing.kind === 'unseen') return just(thing);
  if (thing.kind !== 'text') return UNKNOWN;
  const path = follower.paths.locate(thing.text, from);
  const script = follower.hierarchy.withId(path);
  if (script) return just({ kind: 'class', script });
  if (path.endsWith('.tres')) return objectOr(follower.instances.rootOf(path));
  return just({ ...thing, text: path });
}

export function sceneCall(follower: Follower, { name, args }: Call, context: Setting): Values {
  const { instances } = follower;
  const { from, instance, entry } = context;
  const first = args[0]?.value;
  if (name === 'PackedStringArray') return just({ kind: 'collection', entries: args, context });
  if (first?.kind !== 'text') return UNKNOWN;
  if (name === 'NodePath') return objectOr(instances.nodeAt(instance, first.text));
  if (name === 'SubResource') return objectOr(instances.at(entry.scene, resourcePath(first.text)));
  const path = name === 'ExtResource' && entry.scene.used.get(first.text);
  return path ? loaded(follower, { kind: 'text', text: path, from, origin: entry.node }, '') : UNKNOWN;
}
