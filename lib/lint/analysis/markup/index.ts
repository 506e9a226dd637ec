import type { Analysis } from '../analysis';

export type MarkupFinding = never;

export const markupAnalysis: Analysis<MarkupFinding> = {};
