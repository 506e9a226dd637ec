import { distance } from 'fastest-levenshtein';
import { countLeading } from '@/lib/collections';

const MAX_LENGTH = 60;
const MIN_TYPO_LENGTH = 3;
const NEIGHBOURS = 2;
const MAX_SHARING_A_KEY = 8;

export function isSubsequence(part: string, whole: string): boolean {
  let found = 0;
  for (let at = 0; at < whole.length && found < part.length; at++) if (whole[at] === part[found]) found++;
  return found === part.length;
}

/** The word, and the word less each one of its letters. Two words one typo apart always share one of these. */
function typoKeys(word: string): string[] {
  const keys = [word];
  if (word.length < MIN_TYPO_LENGTH) return keys;
  for (let at = 0; at < word.length; at++) keys[at + 1] = word.slice(0, at) + word.slice(at + 1);
  return keys;
}

interface Entry {
  name: string;
  lower: string;
}

/** Finds the known names that a word could be a slip for, without comparing it with each of them. */
export class NameIndex {
  private readonly sorted: Entry[];
  private readonly byTypoKey = new Map<string, Entry[]>();
  private readonly answers = new Map<string, string[]>();

  constructor(names: Iterable<string>) {
    this.sorted = [...names]
      .filter((name) => name.length <= MAX_LENGTH)
      .sort()
      .map((name) => ({ name, lower: name.toLowerCase() }))
      .sort((a, b) => (a.lower < b.lower ? -1 : 1));
    for (const entry of this.sorted) {
      const keys = typoKeys(entry.lower);
      for (let index = 0; index < keys.length; index++) {
        const sharing = this.byTypoKey.get(keys[index]);
        if (!sharing) this.byTypoKey.set(keys[index], [entry]);
        else if (sharing.length < MAX_SHARING_A_KEY) sharing.push(entry);
      }
    }
  }

  /** The nearest names, all equally near; none when nothing is near. */
  nearest(word: string): string[] {
    let answer = this.answers.get(word);
    if (!answer) this.answers.set(word, (answer = word.length > MAX_LENGTH ? [] : this.search(word.toLowerCase())));
    return answer;
  }

  private search(word: string): string[] {
    const exact = this.byTypoKey.get(word);
    if (exact) {
      const sameLetters = exact.filter((entry) => entry.lower === word);
      return [...new Set((sameLetters.length > 0 ? sameLetters : exact).map((entry) => entry.name))];
    }
    const begun = this.neighbours(word).filter(
      ({ lower }) => lower.startsWith(word) && word.length * 2 >= lower.length,
    );
    const typos = typoKeys(word).flatMap((key) => this.byTypoKey.get(key) ?? []);
    const allowed = Math.min(3, word.length >> 2);
    const near =
      typos.length > 0 ? typos : this.neighbours(word).filter(({ lower }) => distance(word, lower) <= allowed);
    const ranked = [...new Set(near)].sort((a, b) => distance(word, a.lower) - distance(word, b.lower));
    return [...new Set([...begun, ...ranked].map((entry) => entry.name))];
  }

  private neighbours(word: string): Entry[] {
    const at = countLeading(this.sorted, ({ lower }) => lower < word);
    return this.sorted.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS);
  }
}
