import type { Pausing } from '@/lib/pausing';
import type { GameNode } from '../game';
import type { Instance } from './instances';
import { NodeSet } from './node-set';
import type { SearchedScript } from './routines';
import type { World } from './world';

/** Which scene may be the running one when a script starts dialogue. Dialogue reaches the members of its root. */
export interface RunningScenes {
  /** The root of each scene that may run. */
  roots: GameNode[];
  /** The roots that these objects may be under. Undefined when they may be in any scene. */
  around(objects: readonly Instance[]): GameNode[] | undefined;
}

const NAMES_A_SCENE = /\.tscn|uid:/;
const NAMED_SCENE = /["'](uid:\/\/\w+|[^"'\n]{1,200}\.tscn)["']/g;
const CHANGES_SCENE = /change_?scene_?to/i;

/** It may stay the running scene while it adds others, which it finds by a worked-out path. */
const loadsScenes = ({ words, text }: SearchedScript): boolean =>
  (words.has('instantiate') || words.has('Instantiate')) && /\bload\(\s*[^"'\s]|\bLoad</.test(text);

/** The scenes that the game changes to, and those that it names in any other way, and so may put inside another. */
function* namedScenes({ routines, instances, paths }: World): Pausing<Record<'entered' | 'spawned', Set<string>>> {
  const [entered, spawned] = [new Set<string>(), new Set<string>()];
  for (const script of new Set([...routines.scriptsWith('tscn'), ...routines.scriptsWith('uid')])) {
    for (const line of script.text.split('\n').filter((each) => NAMES_A_SCENE.test(each))) {
      const named = CHANGES_SCENE.test(line) ? entered : spawned;
      for (const { 1: path } of line.matchAll(NAMED_SCENE)) named.add(paths.locate(path, script.path));
      yield;
    }
  }
  for (const { byPath } of instances.scenes.values()) {
    for (const { files } of byPath.values()) files.forEach(spawned.add, spawned);
    yield;
  }
  return { entered, spawned };
}

export function* findRunningScenes(mainScene: string | undefined, world: World): Pausing<RunningScenes> {
  const { routines, instances } = world;
  const { entered, spawned } = yield* namedScenes(world);
  const [roots, hosts] = [new NodeSet(), new NodeSet()];
  for (const [path, scene] of instances.scenes) {
    const mayRun = !instances.isPart(scene) || path === mainScene || entered.has(path) || spawned.has(path);
    const root = mayRun && path.endsWith('.tscn') && instances.at(scene, '');
    if (!root) continue;
    roots.add(root.node);
    if (path === mainScene || routines.scriptsBehind(root.script).some(loadsScenes)) hosts.add(root.node);
    yield;
  }
  const rootOf = ({ top }: Instance): GameNode | undefined =>
    top?.path.endsWith('.tscn') && !spawned.has(top.path) && !instances.isAutoload(top)
      ? instances.at(top, '')?.node
      : undefined;
  return {
    roots: roots.list(),
    around(objects) {
      const found = objects.map(rootOf);
      return found.includes(undefined) ? undefined : [...new Set(found as GameNode[]), ...hosts.list()];
    },
  };
}
