import { oncePer } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import type { Project, Section } from '@/lib/project';
import { isSpoken, type Line } from '@/lib/script';

/** In lower case. `metMira` and `met_mira` have the same two. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .match(/\p{L}+/gu) ?? [];

function proseOf(line: Line): string {
  if (line.kind === 'cue') return line.name;
  if (!isSpoken(line)) return '';
  return line.code.reduce((text, { start, end }) => text.slice(0, start).padEnd(end) + text.slice(end), line.text);
}

const wordsInSection = oncePer(({ lines }: Section) => [...new Set(wordsOf(lines.map(proseOf).join(' ')))]);

/** The words of the scripts' speech, speakers and cues: the only dictionary that suits every language and invented name. */
export function* proseWordsOf({ scripts }: Project): Pausing<ReadonlySet<string>> {
  const words = new Set<string>();
  for (const { parts } of scripts)
    for (const { section } of parts) {
      for (const word of wordsInSection(section)) words.add(word);
      yield;
    }
  return words;
}
