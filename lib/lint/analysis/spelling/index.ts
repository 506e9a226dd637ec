import type { Analysis } from '../analysis';
import { findMisspeltSpeakers, type MisspeltSpeaker } from './speakers';
import { findMisspeltValues, type MisspeltValue } from './values';

export type SpellingFinding = MisspeltSpeaker | MisspeltValue;

/** Names that nothing declares, held against how the rest of the project spells them. */
export const spellingAnalysis: Analysis<SpellingFinding> = {
  file(script, report, { surveys: { misspeltSpeakers, misspeltValues } }) {
    if (misspeltSpeakers.size > 0) findMisspeltSpeakers(script, report, misspeltSpeakers);
    if (misspeltValues.size > 0) findMisspeltValues(script, report, misspeltValues);
  },
};
