import { contentOf, type Line } from './line';

/** From this many words on, what precedes a colon is a sentence and not a name. */
const SENTENCE_WORDS = 8;

export function isSentence(speaker: string): boolean {
  if (speaker.length < SENTENCE_WORDS * 2 - 1) return false;
  const words = speaker.replace(/\[[^[\]]*\]|\{\{[^{}]*\}\}/g, '').trim();
  return words.split(/\s+/, SENTENCE_WORDS).length === SENTENCE_WORDS;
}

/** How many lines each speaker has. */
export function countSpeakers(lines: readonly Line[], counts = new Map<string, number>()): Map<string, number> {
  for (const line of lines) {
    if (line.speaker === '' || isSentence(line.speaker) || contentOf(line).startsWith('\\')) continue;
    counts.set(line.speaker, (counts.get(line.speaker) ?? 0) + 1);
  }
  return counts;
}
