import type { Line } from './line';

/** From this many words on, what precedes a colon is a sentence and not a name. */
const SENTENCE_WORDS = 8;

export function isSentence(speaker: string): boolean {
  if (speaker.length < SENTENCE_WORDS * 2 - 1) return false;
  const words = speaker.replace(/\[[^[\]]*\]|\{\{[^{}]*\}\}/g, '').trim();
  return words.split(/\s+/, SENTENCE_WORDS).length === SENTENCE_WORDS;
}

/** How many lines each speaker has. */
export function countSpeakers(lines: readonly Line[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (let index = 0; index < lines.length; index++) {
    const { speaker } = lines[index];
    if (speaker === '') continue;
    const count = counts.get(speaker);
    if (count !== undefined) counts.set(speaker, count + 1);
    else if (speaker[0] !== '\\' && !isSentence(speaker)) counts.set(speaker, 1);
  }
  return counts;
}
