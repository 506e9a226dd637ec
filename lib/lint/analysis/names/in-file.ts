import type { Script } from '@/lib/project';
import type { NameFinding } from '.';
import { nameAnalysis } from '.';
import type { SectionContext } from '../analysis';
import { codeAnalysis } from '../code';
import { analysisOf } from '../section';

export interface PlacedName {
  finding: NameFinding;
  /** Counted from 0 in the file. */
  line: number;
}

const CHECKS: readonly string[] = ['unknown-name', 'unknown-member', 'missing-using', 'unknown-using'];

const isAboutName = (finding: { check: string }): finding is NameFinding => CHECKS.includes(finding.check);

/** Every finding about a name in one file, those that others hide included. */
export function nameFindingsIn(script: Script, context: SectionContext): PlacedName[] {
  const found: PlacedName[] = [];
  for (const { section, firstLine } of script.parts) {
    const report = (finding: { check: string }): void => {
      if (isAboutName(finding)) found.push({ finding, line: firstLine + finding.where.index });
    };
    for (const analysis of [nameAnalysis, codeAnalysis]) analysis.section?.(analysisOf(section), report, context);
  }
  return found;
}
