import type { Analysis, Report as ReportOf } from '../analysis/analysis';
import type { WordedFinding } from './legacy';

export type Report = ReportOf<WordedFinding>;
export type Rule = Analysis<WordedFinding>;
