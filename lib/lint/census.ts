import { NO_ITEMS } from '@/lib/collections';
import { isPauseDue, ITEMS_PER_PAUSE, type Pausing } from '@/lib/pausing';
import { sharedEnds } from '@/lib/text/shared-ends';
import type { Survey } from './rule';
import { SURVEYS, type WalkedSection } from './walk';

export type Verdicts = ReadonlyMap<string, string>;

type Known = Parameters<Survey['judge']>[1];

export const NO_VERDICTS: Verdicts = new Map();

const areAlike = (a: Verdicts, b: Verdicts): boolean =>
  a.size === b.size && [...a].every(([key, verdict]) => b.get(key) === verdict);

/** Keeps one survey's totals over a project, at the cost of only the sections that have changed. */
export class Census {
  private totals = new Map<string, number>();
  private counted = new Map<string, readonly WalkedSection[]>();
  /** True while the totals are halfway between two states, as they stay if that work is dropped. */
  private isCounting = false;
  private judged: Known | undefined;
  private verdicts = NO_VERDICTS;

  constructor(private readonly index: number) {}

  /** The same verdicts come back for as long as they hold. `files` has each file's sections, by its id. */
  *survey(files: ReadonlyMap<string, readonly WalkedSection[]>, known: Known): Pausing<Verdicts> {
    if (this.isCounting) [this.totals, this.counted, this.judged] = [new Map(), new Map(), undefined];
    this.isCounting = true;
    for (const [id, sections] of files) {
      const before = this.counted.get(id);
      if (before !== sections) yield* this.recount(before ?? NO_ITEMS, sections);
    }
    for (const [id, sections] of this.counted) if (!files.has(id)) yield* this.recount(sections, NO_ITEMS);
    this.counted = new Map(files);
    this.isCounting = false;
    if (this.judged?.names !== known.names || this.judged.cast !== known.cast) {
      const verdicts = yield* SURVEYS[this.index].judge(this.totals, known);
      if (!areAlike(verdicts, this.verdicts)) this.verdicts = verdicts;
      this.judged = known;
    }
    return this.verdicts;
  }

  private *recount(before: readonly WalkedSection[], after: readonly WalkedSection[]): Pausing {
    const { head, tail } = sharedEnds(before, after);
    const changes = new Map<string, number>();
    let count = 0;
    for (const [sections, sign] of [
      [before, -1],
      [after, 1],
    ] as const) {
      const add = (uses: number, key: string): undefined =>
        void changes.set(key, (changes.get(key) ?? 0) + sign * uses);
      for (let at = head; at < sections.length - tail; at++) {
        const counts = sections[at].counts[this.index];
        if (counts !== undefined && counts.size > ITEMS_PER_PAUSE)
          for (const [key, uses] of counts) yield add(uses, key);
        else counts?.forEach(add);
        if (isPauseDue(count++)) yield;
      }
    }
    for (const [key, change] of changes) {
      if (change === 0) continue;
      const total = (this.totals.get(key) ?? 0) + change;
      if (total === 0) this.totals.delete(key);
      else this.totals.set(key, total);
      this.judged = undefined;
      if (isPauseDue(count++)) yield;
    }
  }
}
