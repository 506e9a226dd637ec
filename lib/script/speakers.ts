/** From this many words on, what precedes a colon is a sentence and not a name. */
const SENTENCE_WORDS = 8;

export const SHORTEST_SENTENCE = SENTENCE_WORDS * 2 - 1;

export function isSentence(speaker: string): boolean {
  if (speaker.length < SHORTEST_SENTENCE) return false;
  const words = speaker.replace(/\[[^[\]]*\]|\{\{[^{}]*\}\}/g, '').trim();
  return words.split(/\s+/, SENTENCE_WORDS).length === SENTENCE_WORDS;
}

/** What precedes a colon may also be escaped syntax, or a sentence. */
export const isSpeakerName = (speaker: string): boolean => speaker[0] !== '\\' && !isSentence(speaker);
