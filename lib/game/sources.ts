import { lazily } from '@/lib/collections';
import { engineType } from '@/lib/godot/engine';
import { findType } from '@/lib/godot/types';
import { SCENE_GROUP } from '@/lib/model/records';
import { ADDON_CALLS, ADDON_SINGLETON, ADDON_VALUES, singletonNames } from './built-ins';
import { emptyGame, type DeclaredGlobal, type DeclaredMember, type Game, type KnownReach } from './game';
import { GameTypes } from './game-types';
import {
  engineLayers,
  layerOf,
  notationLayer,
  plainType,
  standingFor,
  toMember,
  withCollections,
  type TypeFinder,
} from './layers';
import { anySceneNames, knownSceneNames, type SceneNames } from './scene-names';
import { anyOf, Type, type Layer, type Member } from './type';

export interface Global {
  /** The autoload itself, as a value. */
  member: Member;
  /** Its members need no `using`. */
  shortcut: boolean;
  /** Whether the game's own list of autoloads has it. */
  isInGame: boolean;
}

const BUILT_IN_CALLS = notationLayer(ADDON_CALLS, 'addon');
export const BUILT_IN_VALUES = notationLayer(ADDON_VALUES, 'addon');

const ADDON_SCRIPT = 'addons/dialogue_manager/dialogue_manager.gd';

/** The places where the game looks for a leading name. */
export class Sources {
  readonly isEmpty: boolean;
  readonly globals = new Map<string, Global>();
  readonly typeOf: TypeFinder;
  readonly game: Game;
  readonly types: GameTypes;

  constructor(
    private readonly declared: readonly DeclaredGlobal[],
    game: Game | undefined,
  ) {
    this.isEmpty = !game && declared.length === 0;
    this.game = game ?? emptyGame();
    this.types = new GameTypes(this.game);
    this.typeOf = game ? this.types.finderIn(undefined) : withCollections(plainType);
    for (const autoload of this.game.autoloads) this.addGlobal(autoload.name, autoload);
    for (const { autoloadName } of declared)
      if (autoloadName !== SCENE_GROUP && !this.globals.has(autoloadName)) this.addGlobal(autoloadName);
  }

  readonly builtInCalls = lazily((): Layer => {
    const others = this.game.addonCalls.filter((name) => BUILT_IN_CALLS.find(name).length === 0);
    return anyOf([BUILT_IN_CALLS, notationLayer(others.map((name) => ` ${name}(...)`).join(''), 'addon')]);
  });

  readonly anyScene = lazily(() => anySceneNames(this.sceneGroup, this.game, this.types));

  knownScene(reaches: readonly KnownReach[]): SceneNames {
    return knownSceneNames(this.sceneGroup, reaches, this.game, this.types);
  }

  private readonly sceneGroup = (): Layer => this.formLayer(SCENE_GROUP);

  readonly singletons = lazily((): Layer =>
    layerOf(
      singletonNames().map((name) => ({ name })),
      ({ name }) => {
        const node = name === ADDON_SINGLETON ? { name, scriptPath: ADDON_SCRIPT } : { name, nodeClass: name };
        return standingFor(name, new Type(name, 'Object', () => this.types.layersOfNode(node)), 'engine');
      },
    ),
  );

  readonly classes = lazily((): Layer => {
    const named = this.game.classes.flatMap((script) => (script.isGlobal ? [{ name: script.name!, script }] : []));
    return layerOf(named, ({ name, script }) =>
      toMember({ kind: 'class', name, type: '' }, 'script', () => this.types.classType(script)),
    );
  });

  /** A script that was read comes before the form, whose members the programmer may have written since. */
  private addGlobal(name: string, autoload?: Game['autoloads'][number]): void {
    const layers = (): Layer[] =>
      autoload
        ? [...this.types.layersOfNode(autoload), this.formLayer(name)]
        : [this.formLayer(name), ...engineLayers('Node')];
    const isSwitchedOn = this.declared.some(({ autoloadName, shortcut }) => autoloadName === name && shortcut);
    this.globals.set(name, {
      member: standingFor(name, new Type(name, 'Object', layers), autoload ? 'script' : 'form'),
      shortcut: autoload?.shortcut ?? isSwitchedOn,
      isInGame: autoload !== undefined,
    });
  }

  private formLayer(global: string): Layer {
    const members = this.declared.flatMap(({ autoloadName, members }) => (autoloadName === global ? members : []));
    return layerOf<DeclaredMember>(members, (each) => toMember(each, 'form', (written) => this.formType(written)));
  }

  /** The form takes a type however it is spelt: `string`, `Int`, `double`. */
  private formType(written: string): Type {
    const isExact = written === '' || written === 'void' || engineType(written);
    return this.typeOf((!isExact && findType(written)?.gdscript) || written);
  }
}
