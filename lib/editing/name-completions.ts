import { oncePer } from '@/lib/collections';
import type { Found, Member, Scope, Type } from '@/lib/game';
import { writeOver, type Change } from './change';
import type { CodeSite, Need } from './code-site';
import type { Completion, Completions } from './completions';

/** A member with its name ready for matching, since a game has thousands. */
interface Entry {
  key: string;
  member: Member;
}

/** One way to reach a member. */
interface Offer {
  member: Member;
  /** What the game needs in front of it here, such as `GameState.`. */
  qualifier: string;
  home: string;
  /** It is only ever followed by a dot. */
  isOwner: boolean;
}

const HOMES: Partial<Record<Found['source'], string>> = {
  built_in: 'built in',
  autoload: 'global',
  scene: 'Scene',
  singleton: 'Godot',
  class: 'class',
};

const isGamesOwn = ({ origin }: Member): boolean => origin === 'form' || origin === 'script';

const entriesOf = (members: readonly Member[]): Entry[] =>
  members.map((member) => ({ key: member.name.toLowerCase(), member }));

const leadingEntries = oncePer((scope: Scope) => entriesOf(scope.list(true)));

const memberEntries = oncePer((type: Type) => entriesOf(type.members()));

function leadingOffers(listed: Member, scope: Scope): Offer[] {
  const found = scope.find(listed.name, listed.kind === 'method');
  if (!found.member) return [];
  const { member, source } = found;
  const isOwner = source === 'autoload' || source === 'singleton' || source === 'class';
  if (!('autoloads' in found)) return [{ member, qualifier: '', home: HOMES[source]!, isOwner }];
  if (source === 'global') return [{ member, qualifier: '', home: found.autoloads[0], isOwner }];
  return found.autoloads.map((home) => ({ member, qualifier: `${home}.`, home, isOwner }));
}

function suits({ member: { kind, type }, isOwner }: Offer, need: Need): boolean {
  if (need === 'statement') return true;
  if (need === 'target') return kind === 'property' || (kind === 'constant' && (isOwner || type.base === 'Object'));
  return kind !== 'signal' && type.base !== 'void';
}

function changeFor({ member, qualifier, isOwner }: Offer, { range, rest, closers }: CodeSite): Change {
  const name = qualifier + member.name;
  if (/^(?:\(|\.\w)/.test(rest)) return writeOver(range, name);
  if (isOwner || member.kind === 'enum' || member.kind === 'class') return writeOver(range, `${name}.`, closers);
  if (member.kind !== 'method' && member.kind !== 'signal') return writeOver(range, name, closers);
  const callee = member.kind === 'signal' ? `${name}.emit` : name;
  const needsArguments = member.params.some(({ isOptional }) => !isOptional);
  return needsArguments ? writeOver(range, `${callee}(`, `)${closers}`) : writeOver(range, `${callee}()`, closers);
}

function detailOf({ member: { kind, type }, home, isOwner }: Offer): string {
  if (isOwner) return home;
  const known = type.base === 'Variant' || type.base === 'void' ? '' : type.name;
  if (kind === 'method') return `${home} · method${known && ` → ${known}`}`;
  return `${home} · ${((kind === 'property' || kind === 'constant') && known) || kind}`;
}

/** Stops at `limit`, so that a key costs one scan of the names at most. */
export function nameCompletions(site: CodeSite, scope: Scope, limit: number): Completions {
  const owner =
    site.receiver &&
    (site.receiver.kind === 'name' && !site.receiver.receiver
      ? scope.find(site.receiver.name.text).member?.type
      : undefined);
  if (owner === undefined) return { items: [], isWhole: false };
  const entries = owner ? memberEntries(owner) : leadingEntries(scope);
  const prefix = site.typed.toLowerCase();
  // Godot's own names would bury the game's, so they wait for a letter. A String or an Array has no others.
  const isOwnOnly = prefix === '' && (!owner || (entries.length > 0 && isGamesOwn(entries[0].member)));
  const items: Completion[] = [];
  let isWhole = false;
  for (let index = 0; index < entries.length && items.length < limit; index++) {
    const { key, member } = entries[index];
    if (!key.startsWith(prefix) || (isOwnOnly && !isGamesOwn(member))) continue;
    const offers = owner ? [{ member, qualifier: '', home: owner.name, isOwner: false }] : leadingOffers(member, scope);
    for (const offer of offers.filter((each) => suits(each, site.need))) {
      const change = changeFor(offer, site);
      if (change.edit.text === site.word) isWhole = true;
      else items.push({ label: member.name, detail: detailOf(offer), change });
    }
  }
  return { items, isWhole };
}
