import { lazily } from '@/lib/collections';
import { ADDON_SINGLETON } from './built-ins';
import type { DeclaredGlobal, Game } from './game';
import { Scope } from './scope';
import { Sources, type Global } from './sources';
import type { Type } from './type';

/** Every name that dialogue can use, from the Game State form and the game's scripts. Nothing is worked out until asked for. */
export class Names {
  private readonly sources: () => Sources;
  private readonly scopes = new Map<string, Scope>();

  constructor(
    readonly declared: readonly DeclaredGlobal[],
    readonly game?: Game,
  ) {
    this.sources = lazily(() => new Sources(declared, game));
  }

  /** With no globals and no game, there is nothing to hold a name against. */
  get isEmpty(): boolean {
    return this.sources().isEmpty;
  }

  /** The autoloads: the game's, then those that only the form has. */
  get globals(): ReadonlyMap<string, Global> {
    return this.sources().globals;
  }

  /** Whether a `using` line may name it. */
  isAutoload(name: string): boolean {
    return name === ADDON_SINGLETON || this.globals.has(name);
  }

  /** The names as a file with these `using` lines sees them. The same lines give the same object. */
  scope(usings: readonly string[]): Scope {
    const key = usings.join(' ');
    if (!this.scopes.has(key)) this.scopes.set(key, new Scope(this.sources(), usings));
    return this.scopes.get(key)!;
  }

  /** `int`, `Array[String]`, `Node2D` or a class of the game's. `Variant` when it is not known. */
  type(written: string): Type {
    return this.sources().typeOf(written);
  }
}
