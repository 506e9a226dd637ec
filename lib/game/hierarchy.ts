import { lazily } from '@/lib/collections';
import { engineClassNames, engineType } from '@/lib/godot/engine';
import type { Declaration, Game, GameClass } from './game';
import { keyed } from './layers';

/** A class and those that it extends, nearest first, down to one of Godot's if that is known. */
export interface Ancestry {
  classes: GameClass[];
  engineClass?: string;
}

/** C# respells acronyms: `HttpRequest` for `HTTPRequest`. */
const engineClassesByLowerCase = lazily(() => new Map(engineClassNames().map((name) => [name.toLowerCase(), name])));

/** Which of a game's classes a name means, and what each one extends. */
export class Hierarchy {
  private readonly byId = new Map<string, GameClass>();
  private readonly byName = new Map<string, GameClass>();
  private readonly ancestries = new Map<GameClass, Ancestry>();

  constructor(game: Game) {
    for (const each of game.classes) {
      this.byId.set(each.id, each);
      if (each.name && !this.byName.get(each.name)?.isGlobal) this.byName.set(each.name, each);
    }
    for (const { name, scriptPath } of game.autoloads) {
      const script = this.withId(scriptPath);
      if (script && !this.byName.has(name)) this.byName.set(name, script);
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
    const parent = this.withId(start.parent) ?? this.lookUp(start.parent, this.outerOf(start));
    if (parent && 'id' in parent && (!start.isCSharp || parent.isCSharp)) {
      const { classes, engineClass } = this.ancestryOf(parent);
      if (!classes.includes(start)) Object.assign(ancestry, { classes: [start, ...classes], engineClass });
    } else {
      const isKnown = engineType(start.parent)?.isValue === false;
      ancestry.engineClass = isKnown ? start.parent : engineClassesByLowerCase().get(start.parent.toLowerCase());
    }
    return ancestry;
  }

  /** The class or enum that `Outer.Inner` means in a script. */
  lookUp(written: string, context: GameClass | undefined): GameClass | Declaration | undefined {
    const [first, ...rest] = written.split('.');
    let found: GameClass | Declaration | undefined;
    for (let outer = context; outer && !found; outer = this.outerOf(outer)) found = this.typesIn(outer).get(first);
    found ??= this.byName.get(first);
    for (const name of rest) found = found && 'id' in found ? this.typesIn(found).get(name) : undefined;
    return found;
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
