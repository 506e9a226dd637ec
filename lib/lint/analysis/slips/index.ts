import type { WordedFinding } from '../../rules/legacy';
import { misreadSyntax } from '../../rules/misread-syntax';
import type { Analysis } from '../analysis';

export type SlipFinding = never;

export const slipAnalysis: Analysis<SlipFinding | WordedFinding> = misreadSyntax;
