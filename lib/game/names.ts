import { ENGINE_SINGLETONS } from '@/lib/godot/engine';
import { SCENE_GROUP } from '@/lib/model/records';
import { ADDON_SINGLETON, BUILT_IN_CALLS, BUILT_IN_VALUES } from './built-ins';
import type { DeclaredGlobal, Game } from './game';
import { Scope, type Global, type Sources } from './scope';
import { anyOf, Type, VARIANT, type Layer, type Member } from './type';
import { remembered, TypeTable } from './type-table';

export const standingFor = (name: string, type: Type, origin: Member['origin']): Member => ({
  kind: 'constant',
  name,
  type,
  params: [],
  isVariadic: false,
  isStatic: false,
  origin,
  doc: '',
});

/** Every name that dialogue can use, from the Game State form and the game's scripts. Nothing is worked out until asked for. */
export class Names {
  private readonly table = new TypeTable();
  private readonly scopes = new Map<string, Scope>();
  private sources?: Sources;

  constructor(
    private readonly declared: readonly DeclaredGlobal[],
    readonly game?: Game,
  ) {}

  /** With no globals and no game, there is nothing to hold a name against. */
  get isEmpty(): boolean {
    return !this.game && this.declared.length === 0;
  }

  /** The autoloads: the game's, then those that only the form has. */
  get globals(): ReadonlyMap<string, Global> {
    return this.gather().globals;
  }

  /** The names as a file with these `using` lines sees them. The same lines give the same object. */
  scope(usings: readonly string[]): Scope {
    return remembered(this.scopes, usings.join(' '), () => new Scope(this.gather(), usings));
  }

  /** `int`, `Array[String]`, `Node2D` or a class of the game's. `Variant` when it is not known. */
  type(written: string): Type {
    return this.table.named(written);
  }

  private gather(): Sources {
    const { table, declared } = this;
    return (this.sources ??= {
      isEmpty: this.isEmpty,
      builtInCalls: table.notationLayer(BUILT_IN_CALLS, 'addon'),
      builtInValues: table.notationLayer(BUILT_IN_VALUES, 'addon'),
      globals: new Map(
        declared
          .filter(({ autoloadName }) => autoloadName !== SCENE_GROUP)
          .map(({ autoloadName: name, shortcut = false, members }) => {
            const type = new Type(name, 'Object', () => [table.formLayer(members), ...table.engineChain('Node')]);
            return [name, { member: standingFor(name, type, 'form'), shortcut }];
          }),
      ),
      scene: table.formLayer(
        declared.flatMap(({ autoloadName, members }) => (autoloadName === SCENE_GROUP ? members : [])),
      ),
      sceneEngine: anyOf(table.engineChain('Node')),
      singletons: this.singletons(),
      classes: anyOf([]),
    });
  }

  private singletons(): Layer {
    const names = [...ENGINE_SINGLETONS, ADDON_SINGLETON];
    const member = (name: string): Member => standingFor(name, VARIANT, 'engine');
    return { find: (name) => (names.includes(name) ? [member(name)] : []), list: () => names.map(member) };
  }
}
