import { addTo, keyed } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { GameClass, GameNode } from '../game';
import type { Hierarchy } from '../hierarchy';
import { MAX_NESTING } from '../reading/declarations';
import { childPath, type Scene, type SceneNode } from '../reading/scene';

/** What one scene says of an object. `root` is the path at which that scene's root lies. */
export interface Entry {
  scene: Scene;
  node: SceneNode;
  root: string;
}

/** One object of the running game: a node at its place in an outermost scene, a resource, or what a script makes. */
export interface Instance {
  top?: Scene;
  path: string;
  /** The outermost scene's first, since it overrides those that it instances. */
  entries: readonly Entry[];
  script?: GameClass;
  /** How it is stored. */
  node: GameNode;
}

interface Placing {
  top: Scene;
  path: string;
}

/** More than any real game has of one scene, though scenes inside scenes could multiply past any bound. */
const MAX_PLACINGS = 500;

const parentPath = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** The objects that a game's scenes and resources make. */
export class Instances {
  private readonly instancers = new Map<string, Entry[]>();
  private readonly scripted = new Map<GameClass, Entry[]>();
  private readonly placings = new Map<Scene, Placing[]>();
  private readonly autoloads = new Map<string, Instance | undefined>();

  constructor(
    readonly scenes: ReadonlyMap<string, Scene>,
    private readonly hierarchy: Hierarchy,
  ) {}

  *add(scene: Scene): Pausing {
    for (const [count, node] of [...scene.byPath.values()].entries()) {
      const entry = { scene, node, root: '' };
      const script = this.hierarchy.withId(node.script);
      if (node.instance) addTo(this.instancers, node.instance, entry);
      if (script) for (const each of this.hierarchy.ancestryOf(script).classes) addTo(this.scripted, each, entry);
      if (isPauseDue(count)) yield;
    }
  }

  addAutoload(name: string, path: string): void {
    const script = this.hierarchy.withId(path);
    this.autoloads.set(name, script ? this.unplaced(script) : this.rootOf(path));
  }

  autoload(name: string): Instance | undefined {
    return this.autoloads.get(name);
  }

  isAutoload(scene: Scene): boolean {
    return [...this.autoloads.values()].some((each) => each?.top === scene);
  }

  /** A scene's root, or the resource that a `.tres` file holds. */
  rootOf(path: string): Instance | undefined {
    const scene = this.scenes.get(path);
    return scene && this.at(scene, '');
  }

  at(top: Scene, path: string): Instance | undefined {
    return this.inScene(top)(path);
  }

  /** Whether other scenes instance it, so that it may never run as it stands. */
  isPart(scene: Scene): boolean {
    return this.instancers.has(scene.path);
  }

  /** Every object of the class or of one below it. A class that no scene has is taken to be made by a script. */
  *of(owner: GameClass): Pausing<Instance[]> {
    const found = new Set<Instance>();
    for (const { scene, node } of this.scripted.get(owner) ?? []) {
      for (const instance of this.ofNode(scene, node)) if (this.isOf(instance, owner)) found.add(instance);
      yield;
    }
    for (const autoload of this.autoloads.values()) if (autoload && this.isOf(autoload, owner)) found.add(autoload);
    for (const each of this.hierarchy.familyOf(owner)) if (!this.scripted.has(each)) found.add(this.unplaced(each));
    return [...found];
  }

  /** The objects that a scene's node becomes, wherever that scene is placed. */
  ofNode(scene: Scene, node: SceneNode): Instance[] {
    const placings = node.isResource ? [{ top: scene, path: '' }] : this.placingsOf(scene, 0);
    return placings.flatMap(({ top, path }) => this.at(top, childPath(path, node.path)) ?? []);
  }

  isOf({ script }: Instance, owner: GameClass): boolean {
    return script !== undefined && this.hierarchy.ancestryOf(script).classes.includes(owner);
  }

  /** What `get_node` gives. */
  nodeAt(start: Instance, written: string): Instance | undefined {
    const steps = written.split('/').filter((step) => step !== '' && step !== '.');
    const isAbsolute = written.startsWith('/root/');
    let found = isAbsolute ? this.autoload(steps[1]) : start;
    for (const step of steps.slice(isAbsolute ? 2 : 0)) found &&= this.step(found, step);
    return found;
  }

  /** The root of the scene that the node was added in. */
  ownerOf({ top, entries }: Instance): Instance | undefined {
    const entry = entries.findLast(({ node }) => node.path !== '');
    return top && entry && this.at(top, entry.root);
  }

  private step({ top, path, entries }: Instance, step: string): Instance | undefined {
    if (!top) return undefined;
    if (step === '..') return path === '' ? undefined : this.at(top, parentPath(path));
    if (step[0] !== '%') return this.at(top, childPath(path, step));
    const entry = entries.findLast(({ scene }) => scene.uniquePaths.has(step));
    return entry && this.at(top, childPath(entry.root, entry.scene.uniquePaths.get(step)!));
  }

  private readonly unplaced = keyed((script: GameClass): Instance => ({
    path: '',
    entries: [],
    script,
    node: { name: '', scriptPath: script.id },
  }));

  private readonly inScene = keyed((top: Scene) =>
    keyed((path: string): Instance | undefined => {
      const entries = this.entriesAt(top, path, '', 0);
      const scriptPath = entries.find(({ node }) => node.script)?.node.script;
      const nodeClass = entries.find(({ node }) => node.type)?.node.type;
      const node = { name: '', ...(nodeClass && { nodeClass }), ...(scriptPath && { scriptPath }) };
      return entries.length > 0 ? { top, path, entries, script: this.hierarchy.withId(scriptPath), node } : undefined;
    }),
  );

  private entriesAt(scene: Scene, path: string, root: string, depth: number): Entry[] {
    const node = scene.byPath.get(path);
    const entries = node ? [{ scene, node, root }] : [];
    for (let above = path; depth < MAX_NESTING; above = parentPath(above)) {
      const inner = this.scenes.get(scene.byPath.get(above)?.instance ?? '');
      const rest = path.slice(above.length).replace(/^\//, '');
      if (inner) return [...entries, ...this.entriesAt(inner, rest, childPath(root, above), depth + 1)];
      if (above === '') break;
    }
    return entries;
  }

  private placingsOf(scene: Scene, depth: number): Placing[] {
    let placings = this.placings.get(scene);
    if (placings) return placings;
    // Set first, so that scenes which instance each other come to an end.
    this.placings.set(scene, (placings = [{ top: scene, path: '' }]));
    for (const { scene: outer, node } of depth < MAX_NESTING ? (this.instancers.get(scene.path) ?? []) : []) {
      const outside = this.placingsOf(outer, depth + 1).slice(0, MAX_PLACINGS - placings.length);
      for (const { top, path } of outside) placings.push({ top, path: childPath(path, node.path) });
    }
    return placings;
  }
}
