import { addTo } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { COSTS } from './edit-cost';
import { lettersOf, MAX_NAME_LENGTH, MIN_TYPO_LENGTH, nameCost, ONE_SLIP, skeletonOf } from './name-cost';

export interface NearName {
  name: string;
  cost: number;
}

/** A key that more names share tells nothing about any of them. */
const MAX_SHARING_A_KEY = 32;
const NAMES_PER_PAUSE = 32;

/** Nearest first. Names that merely resemble the typed one are left out where one slip explains it. */
function ranked(near: NearName[]): NearName[] {
  const slips = near.filter(({ cost }) => cost <= ONE_SLIP);
  return (slips.length > 0 ? slips : near).sort((a, b) => a.cost - b.cost || (a.name < b.name ? -1 : 1));
}

/** The names worth offering for what was typed. It looks at each, so for many look-ups use a `NameIndex`. */
export function nearNames(typed: string, names: Iterable<string>): NearName[] {
  const letters = lettersOf(typed);
  const near: NearName[] = [];
  for (const name of names) {
    const cost = nameCost(typed, name, letters);
    if (cost > 0 && cost < Infinity) near.push({ name, cost });
  }
  return ranked(near);
}

/** Whether the first is one slip away and well ahead of the next, so that a fix to it need not be a guess. */
export const isClearLead = ([first, next]: readonly { cost: number }[]): boolean =>
  first !== undefined && first.cost <= ONE_SLIP && (next === undefined || next.cost - first.cost > COSTS.rarer);

/** The letters less each one of them. Two words one edit apart share one of these, or one is the other's. */
function shortenings(letters: string): string[] {
  const keys: string[] = [];
  if (letters.length < MIN_TYPO_LENGTH) return keys;
  for (let at = 0; at < letters.length; at++) keys.push(letters.slice(0, at) + letters.slice(at + 1));
  return keys;
}

/** A word that is several edits from another mostly keeps its start or its end. */
const endsOf = (letters: string): string[] => [
  `${letters.slice(0, MIN_TYPO_LENGTH)}_`,
  `_${letters.slice(-MIN_TYPO_LENGTH)}`,
];

/** `nearNames` at a cost that does not grow with the number of names. Their order makes no difference. */
export class NameIndex {
  private readonly byLetters = new Map<string, string[]>();
  private readonly byKey = new Map<string, string[]>();

  constructor(names: Iterable<string> = []) {
    for (const name of names) this.add(name);
  }

  /** The same index, built with pauses. */
  static *of(names: Iterable<string>): Pausing<NameIndex> {
    const index = new NameIndex();
    let count = 0;
    for (const name of names) {
      index.add(name);
      if (++count % NAMES_PER_PAUSE === 0) yield;
    }
    return index;
  }

  /** The names that are one slip from what was typed, nearest first. */
  slipsFor(typed: string): NearName[] {
    if (typed.length > MAX_NAME_LENGTH) return [];
    const letters = lettersOf(typed);
    const near = this.under(typed, [letters, skeletonOf(letters), ...shortenings(letters)]);
    return near.filter(({ cost }) => cost <= ONE_SLIP);
  }

  /** Those, or else the names that resemble it. */
  near(typed: string): NearName[] {
    const slips = this.slipsFor(typed);
    return slips.length > 0 ? slips : this.under(typed, endsOf(lettersOf(typed)));
  }

  private add(name: string): void {
    if (name.length > MAX_NAME_LENGTH) return;
    const letters = lettersOf(name);
    addTo(this.byLetters, letters, name);
    for (const key of [skeletonOf(letters), ...shortenings(letters), ...endsOf(letters)]) addTo(this.byKey, key, name);
  }

  private under(typed: string, keys: readonly string[]): NearName[] {
    const names = new Set<string>();
    for (const key of keys)
      for (const sharing of [this.byLetters.get(key), this.byKey.get(key)])
        if (sharing && sharing.length <= MAX_SHARING_A_KEY) sharing.forEach((name) => names.add(name));
    return nearNames(typed, names);
  }
}
