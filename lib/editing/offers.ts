import { groupBy, oncePer } from '@/lib/collections';
import { isGamesOwn, type Found, type Meaning, type Member, type Names } from '@/lib/game';
import type { CodeContext } from '@/lib/typing';
import type { Change } from './change';
import type { Need } from './code-site';

export interface Completion {
  label: string;
  detail: string;
  change: Change;
}

export interface Completions {
  /** The best first. */
  items: Completion[];
  /** What has been typed is a name already, so the writer may well be done with it. */
  isWhole: boolean;
}

/** One way to reach a member. */
export interface Offer {
  member: Member;
  /** What the game needs in front of it here, such as `GameState.`. */
  qualifier: string;
  /** Left out after a dot, where the writer can see it. */
  home?: string;
  /** It is only ever followed by a dot. */
  isOwner: boolean;
}

const HOMES: Record<Exclude<Found['source'], 'global' | 'needs_using'>, string> = {
  built_in: 'built in',
  autoload: 'global',
  scene: 'Scene',
  singleton: 'Godot',
  class: 'class',
};

const isContainer = ({ kind }: Member): boolean => kind === 'enum' || kind === 'class';

export const offerAfterDot = (member: Member): Offer => ({ member, qualifier: '', isOwner: isContainer(member) });

function bareOffer(meaning: Meaning): Offer | undefined {
  if (!meaning.member || meaning.source === 'needs_using') return undefined;
  const { source, member } = meaning;
  const home = 'autoloads' in meaning ? meaning.autoloads[0] : HOMES[meaning.source];
  return {
    member,
    qualifier: '',
    home,
    isOwner: source === 'autoload' || source === 'singleton' || isContainer(member),
  };
}

/** Each global's own members, by name. */
export const qualifiedOffers = oncePer(({ globals }: Names) => {
  const offers = [...globals].flatMap(([home, { member: global }]) =>
    global.type
      .members()
      .filter(isGamesOwn)
      .map((member): Offer => ({ member, qualifier: `${home}.`, home, isOwner: isContainer(member) })),
  );
  return groupBy(offers, ({ member }) => member.name);
});

/** A name is written bare only where the game finds it so. Any other global that has it is offered with its own name. */
export function leadingOffers({ name, kind }: Member, { names, scope }: CodeContext): Offer[] {
  const bare = bareOffer(scope.find(name, kind === 'method'));
  const qualified = qualifiedOffers(names).get(name) ?? [];
  return bare ? [bare, ...qualified.filter(({ home }) => home !== bare.home)] : qualified;
}

/** An object may stand anywhere, since a dot can follow it. */
export function suits({ kind, type }: Member, need: Need): boolean {
  if (need === 'value') return kind !== 'signal' && type.base !== 'void';
  if (kind === 'method' || kind === 'signal') return need === 'statement';
  return kind === 'property' || type.base === 'Object';
}

function describe({ kind, type }: Member): string {
  const known = type.base === 'Variant' || type.base === 'void' ? '' : type.name;
  if (kind === 'method') return `method${known && ` → ${known}`}`;
  return ((kind === 'property' || kind === 'constant') && known) || kind;
}

export function detailOf({ member, home, isOwner }: Offer): string {
  if (!home) return describe(member);
  return isOwner && (member.kind === 'constant' || member.kind === home) ? home : `${home} · ${describe(member)}`;
}
