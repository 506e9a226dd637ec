import type { GameClass, KnownReach } from './game';
import { scriptOf } from './reading/declarations';
import type { SceneNames } from './scene-names';
import { BUILT_IN_VALUES, type Sources } from './sources';
import { distinct, fits, isGamesOwn, likeliest, type Layer, type Member, type Type } from './type';

export type Found =
  | { source: 'built_in' | 'autoload' | 'scene' | 'singleton' | 'class'; member: Member }
  /** `global`: a member of an autoload under `using` or a shortcut. `needs_using`: of one that is under neither. */
  | { source: 'global' | 'needs_using'; member: Member; autoloads: readonly string[] };

export type Meaning = Found | { source: 'unknown' | 'cannot_tell'; member?: undefined };

/** The script that has a name which the file cannot reach. */
export interface OutOfReach {
  script: string;
  /** It starts the file, and does not pass itself. */
  isStarter: boolean;
}

const UNKNOWN: Meaning = { source: 'unknown' };
const CANNOT_TELL: Meaning = { source: 'cannot_tell' };

/** What the leading names of one file mean. */
export class Scope {
  private readonly values = new Map<string, Meaning>();
  private readonly calls = new Map<string, Meaning>();
  private readonly scene: SceneNames;
  /** The autoloads whose members can be written bare. */
  readonly reached: readonly string[];

  constructor(
    private readonly sources: Sources,
    readonly usings: readonly string[],
    /** Those of the files through which the game enters this one. Empty unless all are known. */
    private readonly reaches: readonly KnownReach[],
  ) {
    this.scene = reaches.length > 0 ? sources.knownScene(reaches) : sources.anyScene();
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

  /** For a name that is unknown only because the file's starts do not supply it. */
  outOfReach(name: string, isCall = false): OutOfReach | undefined {
    if (this.reaches.length === 0) return undefined;
    const { game, types } = this.sources;
    const has = ({ members }: GameClass): boolean =>
      members.some((member) => member.name === name && (member.kind === 'method') === isCall);
    const starters = this.reaches.flatMap((reach) => reach.starters.flatMap((id) => types.hierarchy.withId(id) ?? []));
    const starter = starters.find((each) => types.hierarchy.ancestryOf(each).classes.some(has));
    const owner = starter ?? game.classes.find((each) => each.isInScene && has(each));
    return owner && { script: scriptOf(owner.id), isStarter: owner === starter };
  }

  /** Every leading name, the likeliest sources first. What scenes inherit from the engine is left out unless asked for. */
  list(withEngine = false): Member[] {
    const { globals, classes, singletons, builtInCalls } = this.sources;
    const membersOf = (autoload: string): Member[] => this.typeOf(autoload).members().filter(isGamesOwn);
    const others = [classes(), builtInCalls(), BUILT_IN_VALUES, this.scene.guesses(), singletons()];
    return distinct([
      ...this.reached.flatMap(membersOf),
      ...[...globals.values()].map(({ member }) => member),
      ...this.scene.declared().list(),
      ...[...globals.keys()].flatMap(membersOf),
      ...[...others, ...(withEngine ? [this.scene.engine()] : [])].flatMap((layer) => layer.list()),
    ]);
  }

  private typeOf(autoload: string): Type {
    return this.sources.globals.get(autoload)!.member.type;
  }

  private inGlobals(source: 'global' | 'needs_using', name: string, isCall: boolean): Found | undefined {
    const { reached } = this;
    const asked =
      source === 'global' ? reached : [...this.sources.globals.keys()].filter((each) => !reached.includes(each));
    const members = asked.map((autoload) => this.typeOf(autoload).member(name, isCall));
    const declared = members.filter((each): each is Member => each !== undefined && isGamesOwn(each));
    const member = likeliest(declared, isCall);
    return member && { source, member, autoloads: asked.filter((_, at) => declared.includes(members[at]!)) };
  }

  /** The game tries what the scene supplies before any shortcut, but which scene is running cannot be known. */
  private inReach(name: string, isCall: boolean): Found | undefined {
    const global = this.inGlobals('global', name, isCall);
    if (global?.source === 'global' && fits(global.member, isCall) && this.usings.includes(global.autoloads[0]))
      return global;
    const declared = [...(global ? [global.member] : []), ...this.scene.declared().find(name)];
    // What is declared in the form is meant, even if nodes have something of that name too.
    const isSettled = declared.some((each) => each.origin === 'form' && fits(each, isCall));
    const others = isSettled ? [] : [...this.scene.guesses().find(name), ...this.scene.engine().find(name)];
    const member = likeliest([...declared, ...others], isCall);
    return member && (global ? { ...global, member } : { source: 'scene', member });
  }

  /** Each place is looked in only if those before it have nothing of the right kind. */
  private *meanings(name: string, isCall: boolean): Generator<Meaning | undefined> {
    const { globals, classes, singletons, builtInCalls, isEmpty } = this.sources;
    const from = (source: 'built_in' | 'singleton' | 'class', layer: Layer): Found | undefined => {
      const [member] = layer.find(name);
      return member && { source, member };
    };
    const autoload = globals.get(name);
    yield autoload && { source: 'autoload', member: autoload.member };
    yield from('built_in', isCall ? builtInCalls() : BUILT_IN_VALUES);
    const named = from('singleton', singletons()) ?? from('class', classes());
    const reached = this.inReach(name, isCall);
    yield named && reached && !isCall
      ? { ...named, member: likeliest([named.member, reached.member], isCall)! }
      : reached;
    yield named;
    if (isEmpty || this.reached.some((each) => this.typeOf(each).isOpen(isCall))) yield CANNOT_TELL;
    yield this.inGlobals('needs_using', name, isCall);
    yield from('built_in', isCall ? BUILT_IN_VALUES : builtInCalls());
  }

  private search(name: string, isCall: boolean): Meaning {
    let misfit: Meaning | undefined;
    for (const meaning of this.meanings(name, isCall)) {
      if (meaning && (!meaning.member || fits(meaning.member, isCall))) return meaning;
      misfit ??= meaning;
    }
    return misfit ?? UNKNOWN;
  }
}
