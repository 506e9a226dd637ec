import type { Analysis } from '../analysis';

export type FlowFinding = never;

export const flowAnalysis: Analysis<FlowFinding> = {};
