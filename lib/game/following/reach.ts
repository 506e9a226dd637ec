import type { Pausing } from '@/lib/pausing';
import type { GameClass, GameNode, Reach } from '../game';
import type { Scene } from '../reading/scene';
import { BY_THE_ADDON, type Follower } from './follower';
import type { Instance } from './instances';
import type { Mention } from './mentions';
import { NodeSet } from './node-set';
import type { Routine } from './routines';
import { filesMatching, type Run } from './runs';
import { followedMentions, mentionKey } from './starts';
import { HOLE } from './syntax';
import type { Use } from './uses';
import { under, type Value, type Values } from './values';

/** What some runs hand to dialogue. */
class Handed {
  readonly objects = new NodeSet();
  readonly keys = new NodeSet();
  readonly starters = new Set<string>();
  isInAnyScene = false;
  /** Something was handed over that could not be followed. */
  isOpen = false;

  take(other: Handed): void {
    for (const node of other.objects.list()) this.objects.add(node);
    for (const node of other.keys.list()) this.keys.add(node);
    for (const id of other.starters) this.starters.add(id);
    this.isInAnyScene ||= other.isInAnyScene;
    this.isOpen ||= other.isOpen;
  }
}

function* addStates(handed: Handed, states: Values, follower: Follower): Pausing {
  function* entriesOf(value: Value, take: (item: Value, key: Values) => Pausing | void): Pausing {
    const { thing } = value;
    if (thing.kind !== 'collection') return void (handed.isOpen = true);
    for (const entry of thing.entries) {
      const keys = entry.key ? under(value, yield* follower.valuesOf(entry.key, thing.context)) : [];
      const items = under(value, yield* follower.valuesOf(entry.value, thing.context));
      for (const item of items.length > 0 ? items : [{ ...value, thing: { kind: 'unknown' as const } }])
        yield* take(item, keys) ?? [];
      yield;
    }
  }
  const addKey = (item: Value, keys: Values): void => {
    for (const { thing } of keys) {
      if (thing.kind === 'text' && !thing.text.includes(HOLE)) handed.keys.addThing(thing.text, item.thing);
      else handed.isOpen = true;
    }
  };
  const addState = (state: Value): Pausing | void =>
    state.thing.kind === 'object' ? handed.objects.add(state.thing.instance.node) : entriesOf(state, addKey);
  if (states.length === 0) handed.isOpen = true;
  for (const list of states) if (list.thing.kind !== 'none') yield* entriesOf(list, addState);
}

/** What lets a game look for names in other places than the addon's own. */
const CHANGES_THE_SEARCH =
  /DialogueManager(?:"\))?\.(?:game_?states|get_?current_?scene)|DialogueActionable\w*\.start_?dialogue/i;
const NAMED_FILE = /["'](uid:\/\/\w+|[^"'\n]{1,200}\.tscn)["']/g;

/** Works out which scene may be the running one when a script starts dialogue. */
class RunningScenes {
  /** Scenes that a script may put inside any other. */
  private readonly spawned = new Set<string>();
  /** The roots that may stay the running scene while they load others by a worked-out path. */
  readonly hosts = new NodeSet();
  readonly roots = new NodeSet();

  constructor(private readonly follower: Follower) {}

  *read(mainScene: string | undefined): Pausing {
    const { routines, instances, paths } = this.follower.world;
    const spawners = new Set(['instantiate', 'Instantiate', 'instance'].flatMap((word) => routines.scriptsWith(word)));
    for (const script of new Set([...routines.scriptsWith('tscn'), ...routines.scriptsWith('uid')])) {
      const lines = script.text
        .split('\n')
        .filter((line) => /\.tscn|uid:/.test(line) && !/change_?scene_?to/i.test(line));
      for (const { 1: path } of lines.join('\n').matchAll(NAMED_FILE))
        this.spawned.add(paths.locate(path, script.path));
      yield;
    }
    for (const scene of instances.scenes.values()) {
      for (const { files } of scene.byPath.values())
        for (const file of files) if (file.endsWith('.tscn')) this.spawned.add(file);
      yield;
    }
    for (const scene of instances.scenes.values()) {
      const root = scene.path.endsWith('.tscn') && this.mayRun(scene) && instances.at(scene, '');
      if (!root) continue;
      this.roots.add(root.node);
      const scripts = routines.scriptsBehind(root.script);
      if (
        scene.path === mainScene ||
        scripts.some((script) => spawners.has(script) && /\bload\(\s*[^"'\s]|\bLoad</.test(script.text))
      )
        this.hosts.add(root.node);
      yield;
    }
  }

  private mayRun(scene: Scene): boolean {
    return !this.follower.world.instances.isPart(scene) || this.spawned.has(scene.path) || this.isEntered(scene);
  }

  private isEntered({ path }: Scene): boolean {
    return this.follower.world.routines.scriptsWith('tscn').some(({ text }) => text.includes(path));
  }

  /** Undefined when the objects may be in any scene. */
  around(objects: readonly Instance[]): GameNode[] | undefined {
    const { instances } = this.follower.world;
    const isFixed = ({ top }: Instance): boolean =>
      top !== undefined && top.path.endsWith('.tscn') && !this.spawned.has(top.path) && !instances.isAutoload(top);
    return objects.every(isFixed) ? objects.map(({ top }) => instances.at(top!, '')?.node ?? { name: '' }) : undefined;
  }
}

/** The routines that a run passes through, from the addon's call outwards. */
const routinesOf = ({ routine, file, cues }: Run): Routine[] => {
  const options = [file, ...cues].flatMap(({ given }) => [...given.values()]);
  return [...new Set([routine, ...options.flatMap((option) => ('routine' in option ? (option as Use).routine : []))])];
};

export interface Reaches {
  reaches: Reach[];
  sceneRoots: GameNode[];
  /** What each key of a passed dictionary was seen to hold. */
  passedNodes: GameNode[];
}

/** For each file that the game names, what its bare names can reach. */
export function* findReaches(
  runs: readonly Run[],
  mentions: readonly Mention[],
  dialoguePaths: readonly string[],
  mainScene: string | undefined,
  follower: Follower,
): Pausing<Reaches> {
  const { routines, instances, hierarchy } = follower.world;
  const scenes = new RunningScenes(follower);
  if (runs.some(({ path }) => path)) yield* scenes.read(mainScene);
  const balloons = new Handed();
  for (const { file, states } of runs) {
    const isByTheAddon = [...file.given.values()].includes(BY_THE_ADDON);
    const wasOpen = balloons.isOpen;
    if (isByTheAddon || file.thing.kind === 'unseen') yield* addStates(balloons, states, follower);
    if (!isByTheAddon) balloons.isOpen = wasOpen;
  }

  const byPath = new Map<string, Handed>();
  const handedTo = (path: string): Handed => byPath.get(path) ?? byPath.set(path, new Handed()).get(path)!;
  for (const run of runs) {
    if (!run.path) continue;
    const handed = handedTo(run.path);
    yield* addStates(handed, run.states, follower);
    if (run.hasBalloon) handed.take(balloons);
    const owners = [...new Set(routinesOf(run).map(({ owner }) => owner))];
    for (const owner of owners) handed.starters.add(owner.id);
    const roots = yield* rootsAround(owners, run);
    for (const node of roots ? [...roots, ...scenes.hosts.list()] : []) handed.objects.add(node);
    handed.isInAnyScene ||= !roots;
  }

  /** It is enough that the classes which start the run are all in known scenes. Helpers in an autoload say nothing. */
  function* rootsAround(owners: readonly GameClass[], { file }: Run): Pausing<GameNode[] | undefined> {
    const roots: GameNode[] = [];
    for (const owner of owners) {
      const chosen = file.given.get(owner) as Instance | undefined;
      const around = scenes.around(chosen ? [chosen] : yield* instances.of(owner));
      if (around) roots.push(...around);
      else if (!isPassedThrough(owner, file)) return undefined;
    }
    return roots.length > 0 ? roots : undefined;
  }

  const passedNodes = new NodeSet();
  for (const handed of [balloons, ...byPath.values()]) for (const node of handed.keys.list()) passedNodes.add(node);
  const named = new Set(byPath.keys());
  const worked = [...byPath].filter(([path]) => path.includes(HOLE));
  for (const [pattern, handed] of worked) {
    for (const path of filesMatching(pattern, [...new Set([...dialoguePaths, ...named])]))
      if (!path.includes(HOLE)) handedTo(path).take(handed);
    yield;
  }
  const followed = followedMentions(runs);
  for (const mention of mentions) if (!followed.has(mentionKey(mention))) handedTo(mention.path).isOpen = true;

  const isChanged = routines.scriptsWith('DialogueManager').some(({ text }) => CHANGES_THE_SEARCH.test(text));
  const isKnown = ({ scriptPath, nodeClass }: GameNode): boolean =>
    scriptPath ? !!hierarchy.withId(scriptPath) : !!nodeClass;
  const reaches = [...byPath].flatMap(([path, { objects, keys, starters, isInAnyScene, isOpen }]): Reach[] => {
    if (path.includes(HOLE)) return [];
    // With only a worked-out path to go by, it is not known that these are the file's starts.
    if (isOpen || isChanged || !named.has(path) || !objects.list().every(isKnown)) return [{ path }];
    return [{ path, known: { objects: objects.list(), keys: keys.list(), starters: [...starters], isInAnyScene } }];
  });
  return { reaches, sceneRoots: scenes.roots.list(), passedNodes: passedNodes.list() };
}

/** Whether the run entered a routine of this class from outside. */
const isPassedThrough = (owner: GameClass, { given }: Value): boolean =>
  [...given].some(([choice, call]) => (choice as Routine).owner === owner && (call as Use).routine?.owner !== owner);
