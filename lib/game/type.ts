import { lazily } from '@/lib/collections';
import type { DeclarationKind } from './game';

export interface Parameter {
  name: string;
  type: Type;
  isOptional: boolean;
}

/** Something that dialogue can name, with its types worked out. */
export interface Member {
  kind: DeclarationKind;
  name: string;
  /** What reading it gives, or for a method what calling it gives. A signal's is `Signal`. */
  type: Type;
  /** A method's or a signal's. */
  params: readonly Parameter[];
  /** Takes any number of arguments after `params`. */
  isVariadic: boolean;
  /** Can be reached through its class's name. */
  isStatic: boolean;
  origin: 'form' | 'script' | 'engine' | 'addon';
  doc: string;
}

/** One source of a type's members, such as a script or an engine class. */
export interface Layer {
  /** Several when it could be any one of them. */
  find(name: string): readonly Member[];
  list(): readonly Member[];
  /** What it may have besides the members that it knows. */
  open?: 'values' | 'all';
  /** Its members are those of subclasses, which a value may or may not be. */
  isGuess?: boolean;
}

export class Type {
  private known?: readonly Layer[];

  constructor(
    /** As a writer would read it: `int`, `Array[String]`, `GameState`, `Mood`. */
    readonly name: string,
    /** What the game holds: a value type such as `int` or `Array`, or `Object`, `void`, or `Variant` when not known. */
    readonly base: string,
    /** Nearest first. Most types are never asked for a member, so these are worked out late. */
    private readonly findLayers: () => readonly Layer[],
    /** An Array's element type, or a Dictionary's key and value types, where they are declared. */
    readonly elements: readonly Type[] = [],
  ) {}

  get layers(): readonly Layer[] {
    return (this.known ??= this.findLayers());
  }

  /** It may be of the wrong kind for `isCall`, when there is none of the right kind. */
  member(name: string, isCall = false): Member | undefined {
    let misfit: Member | undefined;
    for (const layer of this.layers) {
      const member = likeliest(layer.find(name), isCall);
      if (member && fits(member, isCall)) return member;
      misfit ??= member;
    }
    return misfit && this.isOpen(isCall) ? undefined : misfit;
  }

  /** Whether it may have members that are not known. If so, one that is not found is no fault. */
  isOpen(isCall = false): boolean {
    return this.layers.some(({ open }) => open === 'all' || (open === 'values' && !isCall));
  }

  /** Its own first. `withGuesses` adds those that only some of its subclasses have. */
  members(withGuesses = false): Member[] {
    return distinct(this.layers.flatMap((layer) => (withGuesses || !layer.isGuess ? layer.list() : [])));
  }
}

export const OPEN_LAYER: Layer = { find: () => [], list: () => [], open: 'all' };

/** For an object that may have any script, as opposed to one whose script was not read. */
export const ANY_SCRIPT: Layer = { ...OPEN_LAYER, isGuess: true };

/** What has no known type. */
export const VARIANT = new Type('Variant', 'Variant', () => [OPEN_LAYER]);

export const isGamesOwn = ({ origin }: Member): boolean => origin === 'form' || origin === 'script';

/** The game looks a call up among methods, and anything else among values. */
export const fits = (member: Member, isCall: boolean): boolean => (member.kind === 'method') === isCall;

export function distinct<Named extends { name: string }>(all: readonly Named[]): Named[] {
  const seen = new Set<string>();
  return all.filter(({ name }) => !seen.has(name) && seen.add(name));
}

/** A member that allows whatever any of the candidates allows. */
export function likeliest(candidates: readonly Member[], isCall: boolean): Member | undefined {
  if (candidates.length < 2) return candidates[0];
  const fitting = candidates.filter((member) => fits(member, isCall));
  return (fitting.length > 0 ? fitting : candidates).reduce(either);
}

function either(a: Member, b: Member): Member {
  if (a === b) return a;
  const [longer, shorter] = a.params.length >= b.params.length ? [a.params, b.params] : [b.params, a.params];
  return {
    ...a,
    kind: a.kind === b.kind ? a.kind : 'property',
    type: eitherType(a.type, b.type),
    params: longer.map((param, at) => ({
      name: param.name,
      type: eitherType(param.type, (shorter[at] ?? param).type),
      isOptional: param.isOptional || (shorter[at]?.isOptional ?? true),
    })),
    isVariadic: a.isVariadic || b.isVariadic,
  };
}

/** No known type, though it is likely to be one of these. Their members are listed as guesses, and nothing is held to them. */
function likely(types: readonly Type[]): Type {
  const list = (): Member[] => types.flatMap((type) => type.members(true));
  return new Type(VARIANT.name, VARIANT.base, () => [{ ...ANY_SCRIPT, list }]);
}

export function eitherType(a: Type, b: Type): Type {
  if (a === b) return a;
  if (a.base !== b.base || a.base === 'Variant') return likely([a, b]);
  return new Type(a.name === b.name ? a.name : a.base, a.base, () => {
    const layers = [...a.layers, ...b.layers];
    const either = anyOf(layers);
    const { open } = anyOf(layers.filter(({ isGuess }) => !isGuess));
    return open === either.open ? [either] : [{ ...either, open }, ANY_SCRIPT];
  });
}

/** The members that only some subclasses have. Gathering them takes a while, so it waits until one is wanted. */
export function guessed(findLayers: () => readonly Layer[]): Layer {
  const layer = lazily(() => anyOf(findLayers()));
  return {
    find: (name) => layer().find(name),
    list: () => layer().list(),
    get open(): Layer['open'] {
      return layer().open;
    },
    isGuess: true,
  };
}

/** One layer for a value that has the members of any one of `layers`. */
export function anyOf(all: readonly Layer[]): Layer {
  const layers = [...new Set(all)];
  return {
    find: (name) => layers.flatMap((layer) => layer.find(name)),
    list: () => layers.flatMap((layer) => layer.list()),
    open: layers.some(({ open }) => open === 'all') ? 'all' : layers.find(({ open }) => open)?.open,
  };
}
