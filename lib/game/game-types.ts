import { groupBy, keyed, lazily } from '@/lib/collections';
import { engineFamily, engineType } from '@/lib/godot/engine';
import type { Declaration, Game, GameClass, GameNode } from './game';
import { Hierarchy, type Ancestry } from './hierarchy';
import {
  engineLayers,
  enumType,
  inPascalCase,
  layerOf,
  plainType,
  toMember,
  withCollections,
  type TypeFinder,
} from './layers';
import { eitherType, guessed, OPEN_LAYER, Type, VARIANT, type Layer, type Member } from './type';

const nameOf = ({ name, id }: GameClass): string =>
  name ?? id.slice(Math.max(id.lastIndexOf('/'), id.lastIndexOf(':')) + 1);

/** The types of a game's own classes. */
export class GameTypes {
  readonly hierarchy: Hierarchy;

  constructor(private readonly game: Game) {
    this.hierarchy = new Hierarchy(game);
  }

  /** What type names mean inside a class, or outside any. */
  readonly finderIn = keyed((context: GameClass | undefined): TypeFinder =>
    withCollections((written) => {
      if (written === '' || engineType(written)?.isValue) return plainType(written);
      const found = this.hierarchy.lookUp(written, context);
      const types = found.map((each) => ('id' in each ? this.instanceOf(each) : this.enumOf(each).value));
      if (engineType(written)) types.push(this.engineInstance(written));
      return types.length > 0 ? types.reduce(eitherType) : plainType(written);
    }),
  );

  /** A node's script says what it extends, but the node may be of a class further down. */
  ancestryOf({ scriptPath, nodeClass }: GameNode): Ancestry {
    const script = this.hierarchy.withId(scriptPath);
    if (!script) return { classes: [], engineClass: scriptPath ? undefined : nodeClass };
    const { classes, engineClass } = this.hierarchy.ancestryOf(script);
    return { classes, engineClass: engineClass && (nodeClass ?? engineClass) };
  }

  /** The members of exactly this class. */
  layersOf({ classes, engineClass = '' }: Ancestry): Layer[] {
    const engine = engineType(engineClass) ? engineLayers(engineClass) : [OPEN_LAYER];
    return [...classes.map(this.ownLayer), ...engine, ...(classes[0]?.isCSharp ? [this.csharpLayer(engineClass)] : [])];
  }

  layersOfNode(node: GameNode): Layer[] {
    return this.layersOf(this.ancestryOf(node));
  }

  /** The type of exactly this node. */
  readonly typeOfNode = (node: GameNode): Type => {
    const script = this.hierarchy.withId(node.scriptPath);
    const name = script ? nameOf(script) : node.nodeClass;
    return name ? new Type(name, 'Object', () => this.layersOfNode(node)) : VARIANT;
  };

  /** The members of any of these classes, found by name and not by asking each class. */
  layerOfAny(all: readonly GameClass[]): Layer {
    const owners = lazily(() => {
      const named = all.flatMap((owner) => owner.members.map(({ name }) => ({ name, owner })));
      return groupBy(named, ({ name }) => name);
    });
    return {
      find: (name) => (owners().get(name) ?? []).flatMap(({ owner }) => this.ownLayer(owner).find(name)),
      list: () => all.flatMap((owner) => this.ownLayer(owner).list()),
    };
  }

  /** What the class's own name gives: the script, not an object made from it. */
  readonly classType = keyed(
    (script: GameClass): Type =>
      new Type(nameOf(script), 'Object', () => {
        const { classes, engineClass } = this.hierarchy.ancestryOf(script);
        // The addon makes an object of a C# class in order to call its methods.
        const isReached = ({ kind, isStatic }: Member): boolean =>
          isStatic || (kind === 'method' ? script.isCSharp === true : kind !== 'property' && kind !== 'signal');
        const statics = classes.map(this.ownLayer).map((layer) => ({
          find: (name: string) => layer.find(name).filter(isReached),
          list: () => layer.list().filter(isReached),
          open: layer.open,
        }));
        const make = toMember({ kind: 'method', name: 'new', type: '', isVariadic: true }, 'engine', () =>
          this.instanceOf(script),
        );
        return [
          ...statics,
          layerOf([make], (each) => each),
          ...(engineClass ? engineLayers('Resource') : [OPEN_LAYER]),
        ];
      }),
  );

  private readonly csharpLayer = keyed((engineClass: string) => inPascalCase(engineLayers(engineClass)));

  private readonly enumOf = keyed(({ name, values = [] }: Declaration) => enumType(name, values));

  private readonly ownLayer = keyed((owner: GameClass): Layer => {
    const layer = layerOf(owner.members, (declaration) => {
      const inner = declaration.kind === 'class' && this.hierarchy.withId(declaration.type);
      const itself =
        declaration.kind === 'enum' ? this.enumOf(declaration).itself : inner ? this.classType(inner) : undefined;
      const held = owner.heldNodes?.filter(({ name }) => name === declaration.name).map(this.typeOfNode) ?? [];
      const known = itself ?? (held.length > 0 ? held.reduce(eitherType) : undefined);
      return toMember(declaration, 'script', known ? () => known : this.finderIn(owner));
    });
    return owner.isOpen ? { ...layer, open: 'all' } : layer;
  });

  private readonly nodes = lazily((): GameNode[] => [...this.game.nodes, ...this.game.autoloads]);

  /** Every sort of object that the game has: each class, and each node's pairing of script and engine class. */
  private readonly sorts = lazily((): Ancestry[] => [
    ...this.game.classes.map((each) => this.hierarchy.ancestryOf(each)),
    ...this.nodes().flatMap((node) => (node.scriptPath ? [this.ancestryOf(node)] : [])),
  ]);

  /** A variable's object may be of any class below the one that it is declared as, and the game asks the object. */
  private withSubclasses(name: string, declared: Ancestry, findBelow: () => Ancestry[]): Type {
    const below = guessed(() => findBelow().flatMap((sort) => this.layersOf(sort)));
    return new Type(name, 'Object', () => [...this.layersOf(declared), below]);
  }

  private readonly instanceOf = keyed((script: GameClass): Type => {
    const ancestry = this.hierarchy.ancestryOf(script);
    // A plain C# class reaches dialogue as whatever the addon can convert it to.
    if (script.isCSharp && !ancestry.engineClass) return VARIANT;
    return this.withSubclasses(nameOf(script), ancestry, () =>
      this.sorts().filter(({ classes }) => classes.includes(script)),
    );
  });

  private readonly engineInstance = keyed((name: string): Type => {
    const plain = plainType(name);
    if (plain.base !== 'Object') return plain;
    return this.withSubclasses(name, { classes: [], engineClass: name }, () => {
      const family = new Set(engineFamily(name));
      // A node of an extension's class could be of any family.
      const mayBelong = ({ nodeClass = name }: GameNode): boolean => family.has(nodeClass) || !engineType(nodeClass);
      return [
        ...[...family].map((engineClass) => ({ classes: [], engineClass })),
        ...this.sorts().filter(({ engineClass = '' }) => family.has(engineClass)),
        ...this.nodes().flatMap((node) => (mayBelong(node) ? [this.ancestryOf(node)] : [])),
      ];
    });
  });
}
