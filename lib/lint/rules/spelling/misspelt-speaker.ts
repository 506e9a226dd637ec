import { NO_ITEMS } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { isSpeakerName } from '@/lib/script';
import type { Counts } from '../../rule';
import { rareBesideCommon, spellingRule } from './spelling-rule';

/** A computed speaker is nobody in particular, and a sentence is no speaker. */
const isName = (speaker: string): boolean => !speaker.includes('{{') && isSpeakerName(speaker);

export const misspeltSpeakers = (lines: Counts, cast: readonly string[]): Pausing<Map<string, string>> =>
  rareBesideCommon(lines, cast, isName);

export const misspeltSpeaker = spellingRule({
  check: 'misspelt-speaker',
  survey: {
    counts: ({ speakers }) => speakers,
    judge: (totals, { cast }) => misspeltSpeakers(totals, cast),
  },
  spellingsIn({ line: { text, speaker, body } }) {
    const start = speaker === '' ? -1 : text.indexOf(speaker, body);
    return start < 0 ? NO_ITEMS : [{ key: speaker, span: { start, end: start + speaker.length } }];
  },
  outcome: (speaker) => `To the game, ${speaker} is another speaker.`,
});
