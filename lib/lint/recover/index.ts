import type { Pausing } from '@/lib/pausing';
import type { Section } from '@/lib/project';
import { analysisOf, type SectionAnalysis } from '../analysis/section';

/** A section as it was written, and as it was meant. */
export type RecoveredSection = SectionAnalysis;

export function* recoverSection(section: Section): Pausing<RecoveredSection> {
  return analysisOf(section);
}
