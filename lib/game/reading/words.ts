import { addTo } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { stretchesOf } from './stretches';

const MAX_WORD = 60;
const WORD = /[\w\u00c0-\u1fff\u3040-\ud7ff]+/g;
const SINGLE_WORD = new RegExp(`^${WORD.source}$`);

export const isSingleWord = (text: string): boolean => text.length <= MAX_WORD && SINGLE_WORD.test(text);

/** Every word of a script, and those that stand alone in quotes. */
export function* readWords(text: string): Pausing<{ words: Set<string>; quoted: Set<string> }> {
  const [words, quoted] = [new Set<string>(), new Set<string>()];
  for (const stretch of stretchesOf(text)) {
    (stretch.match(WORD) ?? []).forEach(words.add, words);
    // What lies between two strings is never one word, so it does not matter which parts are the strings.
    for (const quote of '"\'')
      for (const part of stretch.split(quote).slice(1, -1)) if (words.has(part)) quoted.add(part);
    yield;
  }
  return { words, quoted };
}

/** As they are stored: in order, which keeps nothing of the source, and parted by spaces. Numbers are left out. */
export function* storedWords(sets: Iterable<ReadonlySet<string>>): Pausing<string> {
  const all = new Set<string>();
  for (const words of sets) {
    words.forEach(all.add, all);
    yield;
  }
  // Sorted a letter at a time, since one sort could not pause.
  const byStart = new Map<string, string[]>();
  let count = 0;
  for (const word of all) {
    if (word.length <= MAX_WORD && !(word[0] <= '9' && /^\d+$/.test(word))) addTo(byStart, word[0], word);
    if (isPauseDue(count++)) yield;
  }
  const groups: string[] = [];
  for (const start of [...byStart.keys()].sort()) {
    groups.push(byStart.get(start)!.sort().join(' '));
    yield;
  }
  return groups.join(' ');
}
