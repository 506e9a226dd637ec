import type { Analysis } from '../analysis';

export type NameFinding = never;

export const nameAnalysis: Analysis<NameFinding> = {};
