import type { Pausing } from '@/lib/pausing';
import { stretchesOf } from './stretches';

const MAX_WORD = 60;
const WORD = /[\w\u00c0-\u1fff\u3040-\ud7ff]+/g;
const SINGLE_WORD = new RegExp(`^${WORD.source}$`);

export const isSingleWord = (text: string): boolean => text.length <= MAX_WORD && SINGLE_WORD.test(text);

/** Every word of a script, and those that stand alone in quotes. The words are also added to `all`. */
export function* readWords(
  text: string,
  all = new Set<string>(),
): Pausing<{ words: Set<string>; quoted: Set<string> }> {
  const [words, quoted] = [new Set<string>(), new Set<string>()];
  for (const stretch of stretchesOf(text)) {
    const found = new Set(stretch.match(WORD));
    for (const set of [words, all]) found.forEach(set.add, set);
    // What lies between two strings is never one word, so it does not matter which parts are the strings.
    for (const quote of '"\'')
      for (const part of stretch.split(quote).slice(1, -1)) if (found.has(part)) quoted.add(part);
    yield;
  }
  return { words, quoted };
}

/** As many as can be sorted with no pause. */
const WORDS_PER_RUN = 4000;

/** As they are stored: parted by spaces, and in sorted runs, which keeps nothing of the source. Numbers are left out. */
export function* storedWords(words: ReadonlySet<string>): Pausing<string> {
  const all = [...words];
  const runs: string[] = [];
  for (let at = 0; at < all.length; at += WORDS_PER_RUN) {
    const run = all.slice(at, at + WORDS_PER_RUN).filter((word) => word.length <= MAX_WORD && /\D/.test(word));
    runs.push(run.sort().join(' '));
    yield;
  }
  return runs.join(' ');
}
