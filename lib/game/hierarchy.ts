import { addTo, keyed } from '@/lib/collections';
import { engineAncestry, engineClassSpelt } from '@/lib/godot/engine';
import { isPauseDue, withoutPauses, type Pausing } from '@/lib/pausing';
import type { Declaration, GameClass, GameNode } from './game';

/** A class and those that it extends, nearest first, down to one of Godot's if that is known. */
export interface Ancestry {
  classes: GameClass[];
  engineClass?: string;
}

/** Of two engine classes that a parent's name may lead to, the one that has the more members. */
const lowerOf = (a: string | undefined, b: string | undefined): string | undefined =>
  !a || (b && engineAncestry(b).length > engineAncestry(a).length) ? b : a;

/** No real class has this many above it. One that does is left open, so that a chain costs no more than its length. */
const MAX_ANCESTRY = 32;

/** Which of a game's classes a name means, and what each one extends. */
export class Hierarchy {
  private readonly byId = new Map<string, GameClass>();
  private readonly byName = new Map<string, GameClass[]>();
  private readonly ancestries = new Map<GameClass, Ancestry>();

  private readonly families = new Map<GameClass, GameClass[]>();

  constructor(game: { classes: readonly GameClass[]; autoloads: readonly GameNode[] }) {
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
    return this.ancestries.get(start) ?? withoutPauses(this.findAncestry(start));
  }

  private *findAncestry(start: GameClass): Pausing<Ancestry> {
    const { ancestries } = this;
    const waiting = ancestries.has(start) ? [] : [start];
    for (let count = 0; waiting.length > 0; count++) {
      if (isPauseDue(count)) yield;
      const child = waiting[waiting.length - 1];
      // Set before the parents are looked for, so that classes which extend each other come to an end.
      if (!ancestries.has(child)) ancestries.set(child, { classes: [child] });
      const parents = this.parentsOf(child);
      const unread = parents.find((parent) => !ancestries.has(parent));
      if (unread) waiting.push(unread);
      else ancestries.set(waiting.pop()!, this.inherit(child, parents));
    }
    return ancestries.get(start)!;
  }

  withAncestors(classes: Iterable<GameClass>): GameClass[] {
    const all = new Set(classes);
    for (const each of all) for (const parent of this.parentsOf(each)) all.add(parent);
    return [...all];
  }

  /** Works out every ancestry, which `familyOf` needs. */
  *prepare(): Pausing {
    let count = 0;
    for (const each of this.byId.values()) {
      for (const ancestor of (yield* this.findAncestry(each)).classes) addTo(this.families, ancestor, each);
      if (isPauseDue(count++)) yield;
    }
  }

  /** The class and those below it. */
  familyOf(ancestor: GameClass): readonly GameClass[] {
    return this.families.get(ancestor) ?? [];
  }

  private inherit(child: GameClass, parents: readonly GameClass[]): Ancestry {
    const inherited = parents
      .map((parent) => this.ancestries.get(parent)!)
      .filter(({ classes }) => !classes.includes(child));
    const above =
      inherited.length === 1 ? inherited[0].classes : [...new Set(inherited.flatMap(({ classes }) => classes))];
    const classes = [child].concat(above.slice(0, MAX_ANCESTRY - 1));
    if (above.length >= MAX_ANCESTRY) return { classes };
    return {
      classes,
      engineClass: inherited.map(({ engineClass }) => engineClass).reduce(lowerOf, engineClassSpelt(child.parent)),
    };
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

  private readonly parentsOf = keyed((child: GameClass): GameClass[] => {
    const byPath = this.withId(child.parent);
    const found = byPath ? [byPath] : this.lookUp(child.parent, this.outerOf(child));
    return found.filter(
      (each): each is GameClass => 'id' in each && each !== child && !each.isCSharp === !child.isCSharp,
    );
  });

  private outerOf({ id }: GameClass): GameClass | undefined {
    return this.withId(id.slice(0, Math.max(0, id.lastIndexOf('::'))));
  }

  private readonly typesIn = keyed((owner: GameClass) => {
    const members = this.ancestryOf(owner).classes.flatMap((each) => each.members);
    const types = members.filter(({ kind }) => kind === 'enum' || kind === 'class').reverse();
    return new Map(types.map((each) => [each.name, each.kind === 'enum' ? each : this.withId(each.type)]));
  });
}
