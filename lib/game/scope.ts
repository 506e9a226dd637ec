import { distinct, fits, likeliest, type Layer, type Member } from './type';

export interface Global {
  /** The autoload itself, as a value. */
  member: Member;
  /** Its members need no `using`. */
  shortcut: boolean;
}

/** The places where the game looks for a leading name. */
export interface Sources {
  isEmpty: boolean;
  builtInCalls: Layer;
  builtInValues: Layer;
  globals: ReadonlyMap<string, Global>;
  /** What the game's own scenes can supply. */
  scene: Layer;
  /** What they inherit from the engine. */
  sceneEngine: Layer;
  singletons: Layer;
  classes: Layer;
}

export type Found =
  | { source: 'built_in' | 'autoload' | 'scene' | 'singleton' | 'class'; member: Member }
  /** `global`: a member of an autoload under `using` or a shortcut. `needs_using`: of one that is under neither. */
  | { source: 'global' | 'needs_using'; member: Member; autoloads: readonly string[] };

export type Meaning = Found | { source: 'unknown' | 'cannot_tell'; member?: undefined };

const UNKNOWN: Meaning = { source: 'unknown' };
const CANNOT_TELL: Meaning = { source: 'cannot_tell' };

const isGamesOwn = (member: Member): boolean => member.origin !== 'engine';

/** What the leading names of one file mean. */
export class Scope {
  private readonly values = new Map<string, Meaning>();
  private readonly calls = new Map<string, Meaning>();
  /** The autoloads whose members can be written bare. */
  readonly reached: readonly string[];

  constructor(
    private readonly sources: Sources,
    readonly usings: readonly string[],
  ) {
    const shortcuts = [...sources.globals].flatMap(([name, { shortcut }]) => (shortcut ? [name] : []));
    this.reached = [...new Set([...usings, ...shortcuts])].filter((name) => sources.globals.has(name));
  }

  /** The member may be of the wrong kind for `isCall`, when there is none of the right kind anywhere. */
  find(name: string, isCall = false): Meaning {
    const cache = isCall ? this.calls : this.values;
    let meaning = cache.get(name);
    if (!meaning) cache.set(name, (meaning = this.search(name, isCall)));
    return meaning;
  }

  /** Every leading name, the likeliest sources first. What scenes inherit from the engine is left out unless asked for. */
  list(withEngine = false): Found[] {
    const { globals, scene, sceneEngine, classes, builtInCalls, builtInValues, singletons } = this.sources;
    const membersOf = (autoload: string): Member[] => globals.get(autoload)!.member.type.members().filter(isGamesOwn);
    const members = [
      ...this.reached.flatMap(membersOf),
      ...[...globals.values()].map(({ member }) => member),
      ...scene.list(),
      ...[...globals.keys()].flatMap(membersOf),
      ...[classes, builtInCalls, builtInValues, singletons, ...(withEngine ? [sceneEngine] : [])].flatMap((layer) =>
        layer.list(),
      ),
    ];
    return distinct(members).flatMap(({ name, kind }) => {
      const meaning = this.find(name, kind === 'method');
      return meaning.member ? [meaning] : [];
    });
  }

  private search(name: string, isCall: boolean): Meaning {
    const { globals, builtInCalls, builtInValues, scene, sceneEngine, singletons, classes, isEmpty } = this.sources;
    const from = (source: Exclude<Found['source'], 'global' | 'needs_using'>, layer: Layer): Found | undefined => {
      const member = likeliest(layer.find(name), isCall);
      return member && { source, member };
    };
    const fromGlobals = (source: 'global' | 'needs_using', names: readonly string[]): Found | undefined => {
      const owners = names.flatMap((autoload) => {
        const member = globals.get(autoload)!.member.type.member(name, isCall);
        return member && (source === 'global' || isGamesOwn(member)) ? [{ autoload, member }] : [];
      });
      const member = likeliest(
        owners.map((owner) => owner.member),
        isCall,
      );
      return member && { source, member, autoloads: owners.map(({ autoload }) => autoload) };
    };
    const autoload = globals.get(name);
    const isOpen = (): boolean => isEmpty || this.reached.some((each) => globals.get(each)!.member.type.isOpen(isCall));
    const places: (() => Meaning | undefined)[] = [
      () => from('built_in', isCall ? builtInCalls : builtInValues),
      () => autoload && { source: 'autoload', member: autoload.member },
      () => fromGlobals('global', this.reached),
      () => from('scene', scene),
      () => from('singleton', singletons),
      () => from('class', classes),
      () => from('scene', sceneEngine),
      () => (isOpen() ? CANNOT_TELL : undefined),
      () =>
        fromGlobals(
          'needs_using',
          [...globals.keys()].filter((each) => !this.reached.includes(each)),
        ),
      () => from('built_in', isCall ? builtInValues : builtInCalls),
    ];
    let misfit: Meaning | undefined;
    for (const look of places) {
      const meaning = look();
      if (meaning && (!meaning.member || fits(meaning.member, isCall))) return meaning;
      misfit ??= meaning;
    }
    return misfit ?? UNKNOWN;
  }
}
