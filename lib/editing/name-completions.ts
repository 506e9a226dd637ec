import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Member, type Scope, type Type } from '@/lib/game';
import { membersInReach, typeOf, type CodeContext } from '@/lib/typing';
import type { Project } from '@/lib/project';
import { identifierEnd, type AddonVersion } from '@/lib/script';
import { writeOver, type Change } from './change';
import type { CodeSite } from './code-site';
import { dottedNamesIn, leadingNamesIn } from './name-counts';
import {
  detailOf,
  leadingOffers,
  offerAfterDot,
  qualifiedOffers,
  suits,
  type Completion,
  type Completions,
  type Offer,
} from './offers';
import { usedOffers } from './used-names';

/** A member with its name ready for matching, since a game has thousands. */
interface Entry {
  key: string;
  member: Member;
  /** The letters that must be typed before it is offered, unless the scripts use it already. */
  letters: number;
}

/** Godot's names and the game's private ones would bury the rest. A String or an Array has only Godot's. */
function entriesOf(members: readonly Member[], isMixed: boolean): Entry[] {
  const lettersFor = ({ name, origin }: Member): number =>
    isMixed && origin === 'engine' ? 2 : Number(name.startsWith('_') || origin === 'addon');
  // A game may have names that dialogue cannot write, such as accented ones.
  const writable = members.filter(({ name }) => identifierEnd(name, 0) === name.length);
  return writable.map((member) => ({ key: member.name.toLowerCase(), member, letters: lettersFor(member) }));
}

const leadingEntries = oncePer((scope: Scope) => entriesOf(scope.list(true), true));

function memberEntries(owner: Type, version: AddonVersion): Entry[] {
  const members = membersInReach(owner, version);
  return entriesOf(members, members.some(isGamesOwn));
}

/** A use in the other place counts only for a global's member, which can stand in both. */
function usesIn(project: Project, { receiver }: CodeSite, { names }: CodeContext): (member: Member) => number {
  const [leading, dotted] = [leadingNamesIn(project), dottedNamesIn(project)];
  const [here, elsewhere] = receiver ? [dotted, leading] : [leading, dotted];
  const inGlobals = qualifiedOffers(names);
  return ({ name }) => (here.get(name) ?? 0) + (inGlobals.has(name) ? (elsewhere.get(name) ?? 0) : 0);
}

/** After `do`, a method or an object to call one on is likelier than a plain value or a signal. */
function rankAfterDo({ kind, name, type, origin }: Member, typed: string): number {
  if (origin === 'engine') return 2;
  const mayBeObject = kind !== 'signal' && (kind !== 'property' || type.base === 'Object' || type.base === 'Variant');
  return kind === 'method' || (mayBeObject && name.startsWith(typed)) ? 0 : 1;
}

/** The names that the scripts use most come first, and then those whose capitals match. */
function matching(entries: readonly Entry[], { typed, need }: CodeSite, usesOf: (member: Member) => number): Member[] {
  const prefix = typed.toLowerCase();
  const [used, exact, others]: Member[][] = [[], [], []];
  for (let index = 0; index < entries.length; index++) {
    const { key, member, letters } = entries[index];
    if (!key.startsWith(prefix) || !suits(member, need)) continue;
    if (usesOf(member) > 0) used.push(member);
    else if (prefix.length >= letters) (member.name.startsWith(typed) ? exact : others).push(member);
  }
  const all = used.sort((a, b) => usesOf(b) - usesOf(a)).concat(exact, others);
  if (need !== 'statement') return all;
  const ranks: Member[][] = [[], [], []];
  all.forEach((member, at) =>
    ranks[at < used.length && member.origin === 'engine' ? 0 : rankAfterDo(member, typed)].push(member),
  );
  return ranks[0].concat(ranks[1], ranks[2]);
}

function changeFor({ member, qualifier, isOwner }: Offer, { range, rest, closers }: CodeSite): Change {
  const name = qualifier + member.name;
  if (/^(?:\(|\.\w)/.test(rest)) return writeOver(range, name);
  if (isOwner) return writeOver(range, `${name}.`, closers);
  if (member.kind !== 'method' && member.kind !== 'signal') return writeOver(range, name, closers);
  const callee = member.kind === 'signal' ? `${name}.emit` : name;
  const needsArguments = member.params.some(({ isOptional }) => !isOptional);
  return needsArguments ? writeOver(range, `${callee}(`, `)${closers}`) : writeOver(range, `${callee}()`, closers);
}

function* offersAt(site: CodeSite, context: CodeContext, project: Project): Generator<Offer> {
  const owner = site.receiver && typeOf(site.receiver, context);
  const entries = owner ? memberEntries(owner, context.version) : leadingEntries(context.scope);
  if (context.names.isEmpty && (!owner || entries.length === 0)) yield* usedOffers(site, context, project);
  for (const member of matching(entries, site, usesIn(project, site, context)))
    yield* owner ? [offerAfterDot(member)] : leadingOffers(member, context);
}

/** Stops at `limit`, so that a key costs one scan of the names and a few look-ups. */
export function nameCompletions(site: CodeSite, context: CodeContext, project: Project, limit: number): Completions {
  const items: Completion[] = [];
  let isWhole = false;
  for (const offer of offersAt(site, context, project)) {
    if (items.length >= limit) break;
    if (!suits(offer.member, site.need)) continue;
    const change = changeFor(offer, site);
    if (change.edit.text === site.word) isWhole = true;
    else items.push({ label: offer.member.name, detail: detailOf(offer), change });
  }
  return { items, isWhole };
}
