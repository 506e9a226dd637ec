import type { Analysis } from '../analysis';

export type SpellingFinding = never;

export const spellingAnalysis: Analysis<SpellingFinding> = {};
