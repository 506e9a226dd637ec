import { addTo, keyed } from '@/lib/collections';
import { engineAncestry, engineClassSpelt } from '@/lib/godot/engine';
import type { Declaration, Game, GameClass } from './game';

/** A class and those that it extends, nearest first, down to one of Godot's if that is known. */
export interface Ancestry {
  classes: GameClass[];
  engineClass?: string;
}

/** Of two engine classes that a parent's name may lead to, the one that has the more members. */
const lowerOf = (a: string | undefined, b: string | undefined): string | undefined =>
  !a || (b && engineAncestry(b).length > engineAncestry(a).length) ? b : a;

/** Which of a game's classes a name means, and what each one extends. */
export class Hierarchy {
  private readonly byId = new Map<string, GameClass>();
  private readonly byName = new Map<string, GameClass[]>();
  private readonly ancestries = new Map<GameClass, Ancestry>();

  constructor(game: Game) {
    for (const each of game.classes) {
      this.byId.set(each.id, each);
      if (each.name) addTo(this.byName, each.name, each);
    }
    for (const { name, scriptPath } of game.autoloads) {
      const script = this.withId(scriptPath);
      if (script && !this.byName.has(name)) this.byName.set(name, [script]);
    }
  }

  withId(id: string | null | undefined): GameClass | undefined {
    return id ? this.byId.get(id) : undefined;
  }

  ancestryOf(start: GameClass): Ancestry {
    const known = this.ancestries.get(start);
    if (known) return known;
    // Set before the parent is looked for, so that classes which extend each other come to an end.
    const ancestry: Ancestry = { classes: [start] };
    this.ancestries.set(start, ancestry);
    const parents = this.parentsOf(start).map((parent) => this.ancestryOf(parent));
    const inherited = parents.filter(({ classes }) => !classes.includes(start));
    const engineClasses = [...inherited.map(({ engineClass }) => engineClass), engineClassSpelt(start.parent)];
    ancestry.classes = [...new Set([start, ...inherited.flatMap(({ classes }) => classes)])];
    ancestry.engineClass = engineClasses.reduce(lowerOf);
    return ancestry;
  }

  /** The classes or enum that `Outer.Inner` may mean in a script. C# can have one name in several namespaces. */
  lookUp(written: string, context: GameClass | undefined): (GameClass | Declaration)[] {
    const [first, ...rest] = written.split('.');
    let inner: GameClass | Declaration | undefined;
    for (let outer = context; outer && !inner; outer = this.outerOf(outer)) inner = this.typesIn(outer).get(first);
    const isSeen = ({ isCSharp, isGlobal }: GameClass): boolean =>
      context?.isCSharp ? isCSharp === true : !isCSharp || isGlobal === true || !context;
    let found = inner ? [inner] : (this.byName.get(first) ?? []).filter(isSeen);
    for (const name of rest) found = found.flatMap((each) => ('id' in each && this.typesIn(each).get(name)) || []);
    return found;
  }

  private parentsOf(child: GameClass): GameClass[] {
    const byPath = this.withId(child.parent);
    const found = byPath ? [byPath] : this.lookUp(child.parent, this.outerOf(child));
    return found.filter(
      (each): each is GameClass => 'id' in each && each !== child && !each.isCSharp === !child.isCSharp,
    );
  }

  private outerOf({ id }: GameClass): GameClass | undefined {
    return this.withId(id.slice(0, Math.max(0, id.lastIndexOf('::'))));
  }

  private readonly typesIn = keyed((owner: GameClass) => {
    const members = this.ancestryOf(owner).classes.flatMap((each) => each.members);
    const types = members.filter(({ kind }) => kind === 'enum' || kind === 'class').reverse();
    return new Map(types.map((each) => [each.name, each.kind === 'enum' ? each : this.withId(each.type)]));
  });
}
