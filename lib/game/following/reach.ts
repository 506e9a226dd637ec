import { keyed } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import type { GameClass, GameNode, Reach } from '../game';
import { BY_THE_ADDON } from './callers';
import type { Instance } from './instances';
import { NodeSet } from './node-set';
import type { Routine } from './routines';
import type { RunningScenes } from './running-scenes';
import { filesMatching, type Run } from './runs';
import { HOLE } from './syntax';
import type { Use } from './uses';
import { textOf, under, UNKNOWN, type Value, type Values } from './values';
import type { Follower } from './world';

/** What lets a game look for names in other places than the addon's own. */
const CHANGES_THE_SEARCH =
  /DialogueManager(?:"\))?\.(?:game_?states|get_?current_?scene)|DialogueActionable\w*\.start_?dialogue/i;

/** What some runs hand to dialogue. */
class Handed {
  readonly objects = new NodeSet();
  readonly keys = new NodeSet();
  readonly starters = new Set<string>();
  isInAnyScene = false;
  /** Something was handed over that could not be followed. */
  isOpen = false;

  constructor(private readonly follower: Follower) {}

  take(other: Handed): void {
    this.objects.addAll(other.objects.list());
    this.keys.addAll(other.keys.list());
    for (const id of other.starters) this.starters.add(id);
    this.isInAnyScene ||= other.isInAnyScene;
    this.isOpen ||= other.isOpen;
  }

  /** Each list holds objects and dictionaries. */
  *addStates(lists: Values): Pausing {
    if (lists.length === 0) this.isOpen = true;
    for (const list of lists) {
      for (const { item: state } of list.thing.kind === 'none' ? [] : yield* this.itemsOf(list)) {
        if (state.thing.kind === 'object') this.objects.add(state.thing.instance.node);
        else yield* this.addKeys(state);
      }
    }
  }

  private *addKeys(dictionary: Value): Pausing {
    for (const { item, keys } of yield* this.itemsOf(dictionary)) {
      for (const name of keys.map(({ thing }) => textOf(thing))) {
        if (name.includes(HOLE)) this.isOpen = true;
        else this.keys.addThing(name, item.thing);
      }
    }
  }

  private *itemsOf(collection: Value): Pausing<{ item: Value; keys: Values }[]> {
    const { thing } = collection;
    const found: { item: Value; keys: Values }[] = [];
    if (thing.kind !== 'collection') this.isOpen = true;
    else
      for (const { key, value } of thing.entries) {
        const keys = key ? under(collection, yield* this.follower.valuesOf(key, thing.context)) : [];
        const items = under(collection, yield* this.follower.valuesOf(value, thing.context));
        for (const item of items.length > 0 ? items : UNKNOWN) found.push({ item, keys });
        yield;
      }
    return found;
  }
}

/** What the game's balloons add to whatever they are given. */
function* handedByBalloons(runs: readonly Run[], follower: Follower): Pausing<Handed> {
  const [balloons, uncalled] = [new Handed(follower), new Handed(follower)];
  for (const { file, states } of runs) {
    if ([...file.given.values()].includes(BY_THE_ADDON)) yield* balloons.addStates(states);
    else if (file.thing.kind === 'unseen') yield* uncalled.addStates(states);
  }
  // Code with no caller in sight may be part of a balloon, or may never run.
  uncalled.isOpen = false;
  balloons.take(uncalled);
  return balloons;
}

/** The classes whose code a run passes through. */
function classesOf({ routine, file, cues }: Run): Set<GameClass> {
  const classes = new Set([routine.owner]);
  for (const { given } of [file, ...cues])
    for (const option of given.values()) if ('routine' in option) classes.add((option as Use).routine.owner);
  return classes;
}

/** Whether the run entered a routine of this class from another. */
const isHelper = (owner: GameClass, { given }: Value): boolean =>
  [...given].some(([choice, call]) => (choice as Routine).owner === owner && (call as Use).routine?.owner !== owner);

/** A run is in the scenes of the objects that set it off. A helper that is in no known scene says nothing of that. */
function* addScene(handed: Handed, run: Run, scenes: RunningScenes, { instances }: Follower): Pausing {
  let isPlaced = false;
  for (const owner of classesOf(run)) {
    const chosen = run.file.given.get(owner) as Instance | undefined;
    const roots = scenes.around(chosen ? [chosen] : yield* instances.of(owner));
    handed.starters.add(owner.id);
    handed.objects.addAll(roots ?? []);
    if (roots) isPlaced = true;
    else if (!isHelper(owner, run.file)) handed.isInAnyScene = true;
    yield;
  }
  if (!isPlaced) handed.isInAnyScene = true;
}

/** For each file that the game names, what its bare names can reach. `strayed` are those that were lost on some way. */
export function* findReaches(
  runs: readonly Run[],
  { all, strayed }: { all: readonly string[]; strayed: ReadonlySet<string> },
  scenes: RunningScenes,
  follower: Follower,
): Pausing<{ reaches: Reach[]; passedNodes: GameNode[] }> {
  const balloons = yield* handedByBalloons(runs, follower);
  const handedTo = keyed((_path: string) => new Handed(follower));
  const started = new Set<string>();
  for (const run of runs) {
    if (!run.path) continue;
    started.add(run.path);
    yield* handedTo(run.path).addStates(run.states);
    if (run.hasBalloon) handedTo(run.path).take(balloons);
    yield* addScene(handedTo(run.path), run, scenes, follower);
  }

  const passedNodes = new NodeSet();
  const named = [...started].filter((path) => !path.includes(HOLE));
  const existing = [...new Set([...all, ...named])];
  const paths = new Set([...named, ...strayed]);
  for (const written of started) {
    passedNodes.addAll(handedTo(written).keys.list());
    for (const path of written.includes(HOLE) ? filesMatching(written, existing) : []) {
      paths.add(path);
      handedTo(path).take(handedTo(written));
      yield;
    }
  }

  const isChanged = follower.routines.scriptsWith('DialogueManager').some(({ text }) => CHANGES_THE_SEARCH.test(text));
  const wasRead = ({ scriptPath, nodeClass }: GameNode): boolean =>
    !!(scriptPath ? follower.hierarchy.withId(scriptPath) : nodeClass);
  const reaches: Reach[] = [];
  for (const path of paths) {
    const { objects, keys, starters, isInAnyScene, isOpen } = handedTo(path);
    const known = { objects: objects.list(), keys: keys.list(), starters: [...starters], isInAnyScene };
    // With only a worked-out path to go by, it is not known that these are the file's starts.
    const isKnown = started.has(path) && !strayed.has(path) && !isOpen && !isChanged && known.objects.every(wasRead);
    reaches.push(isKnown ? { path, known } : { path });
    yield;
  }
  return { reaches, passedNodes: passedNodes.list() };
}
