import { lazily } from '@/lib/collections';
import { engineClassSpelt } from '@/lib/godot/engine';
import type { Game, GameClass, GameNode, KnownReach } from './game';
import type { GameTypes } from './game-types';
import { engineLayers, inPascalCase, layerOf, toMember } from './layers';
import { ANY_SCRIPT, anyOf, eitherType, Type, VARIANT, type Layer } from './type';

/** The bare names that come of the running scene, and of what the game hands to dialogue. */
export interface SceneNames {
  declared(): Layer;
  /** Nodes and dictionary keys, which are names only if the game hands them over. It may hand over something else. */
  guesses(): Layer;
  /** What those objects and the autoloads inherit from the engine. */
  engine(): Layer;
}

const propertiesOf = (nodes: readonly GameNode[], typeOf: (node: GameNode) => Type): Layer =>
  layerOf(nodes, (node) => toMember({ kind: 'property', name: node.name, type: '' }, 'script', () => typeOf(node)));

function inheritedBy(nodes: readonly GameNode[], { classes }: Game, types: GameTypes): Layer {
  const scripts = types.hierarchy.withAncestors(
    nodes.flatMap(({ scriptPath }) => types.hierarchy.withId(scriptPath) ?? []),
  );
  const written = new Set([
    'Node',
    ...scripts.map(({ parent }) => parent),
    ...nodes.map(({ nodeClass = '' }) => nodeClass),
  ]);
  const engineClasses = new Set([...written].flatMap((name) => engineClassSpelt(name) ?? []));
  const layers = [...engineClasses].flatMap(engineLayers);
  return anyOf(classes.some(({ isCSharp }) => isCSharp) ? [...layers, inPascalCase(layers)] : layers);
}

const declaredBy = (
  scripts: readonly GameClass[],
  keys: readonly GameNode[],
  game: Game,
  types: GameTypes,
): Layer[] => [
  types.layerOfAny(types.hierarchy.withAncestors(scripts)),
  propertiesOf([...keys, ...(game.usage?.contexts ?? [])], types.typeOfNode),
];

/** For a file that may be started anywhere, with anything. */
export function anySceneNames(form: () => Layer, game: Game, types: GameTypes): SceneNames {
  const scripts = (): GameClass[] => game.classes.filter(({ isInScene }) => isInScene);
  return {
    declared: lazily(() => anyOf([form(), ...declaredBy(scripts(), [], game, types)])),
    guesses: lazily(() => {
      const keys = [...game.passedKeys.map((name) => ({ name })), ...(game.usage?.passedNodes ?? [])];
      const nodes = game.nodes.filter(({ name }) => name !== '');
      return anyOf([
        propertiesOf(keys, (key) => eitherType(types.typeOfNode(key), VARIANT)),
        propertiesOf(nodes, (node) => new Type(node.name, 'Object', () => [...types.layersOfNode(node), ANY_SCRIPT])),
      ]);
    }),
    engine: lazily(() => {
      const nodes = [...scripts().map(({ id }) => ({ name: '', scriptPath: id })), ...game.nodes, ...game.autoloads];
      return inheritedBy(
        nodes.filter(({ scriptPath }) => scriptPath),
        game,
        types,
      );
    }),
  };
}

/** For a file whose starts are all known. */
export function knownSceneNames(
  form: () => Layer,
  reaches: readonly KnownReach[],
  game: Game,
  types: GameTypes,
): SceneNames {
  const roots = reaches.some(({ isInAnyScene }) => isInAnyScene) ? game.usage!.sceneRoots : [];
  const objects = [...reaches.flatMap((reach) => reach.objects), ...roots];
  return {
    declared: lazily(() => {
      const scripts = objects.flatMap(({ scriptPath }) => types.hierarchy.withId(scriptPath) ?? []);
      return anyOf([
        form(),
        ...declaredBy(
          scripts,
          reaches.flatMap(({ keys }) => keys),
          game,
          types,
        ),
      ]);
    }),
    guesses: () => anyOf([]),
    engine: lazily(() => inheritedBy([...objects, ...game.autoloads], game, types)),
  };
}
