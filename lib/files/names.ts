import { fileNameKey } from '@/lib/model/validation';

/** Hands out names that are free, whatever their letter case. */
export class NamePool {
  private readonly taken: Set<string>;
  /** So that a thousand namesakes do not each count up from 2. */
  private readonly lastNumbers = new Map<string, number>();

  /** `limit` holds for the names that are made up here. One that is free is never cut. */
  constructor(
    taken: readonly string[],
    private readonly limit: number,
  ) {
    this.taken = new Set(taken.map(fileNameKey));
  }

  /** Takes the name if it is free. */
  claim(name: string): boolean {
    const key = fileNameKey(name);
    if (this.taken.has(key)) return false;
    this.taken.add(key);
    return true;
  }

  /** The name itself, or else the first of `name_2`, `name_3`… */
  take(name: string): string {
    return this.claim(name) ? name : this.numbered(name, '');
  }

  /** Such as `name_mine`, or else `name_mine_2`. */
  takeMarked(name: string, mark: string): string {
    const marked = this.fit(name, `_${mark}`);
    return this.claim(marked) ? marked : this.numbered(name, `_${mark}`);
  }

  private numbered(name: string, mark: string): string {
    const key = fileNameKey(name + mark);
    for (let number = (this.lastNumbers.get(key) ?? 1) + 1; ; number++) {
      const candidate = this.fit(name, `${mark}_${number}`);
      this.lastNumbers.set(key, number);
      if (this.claim(candidate)) return candidate;
    }
  }

  private fit(name: string, suffix: string): string {
    return [...name].slice(0, this.limit - suffix.length).join('') + suffix;
  }
}
