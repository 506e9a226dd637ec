import type { Analysis } from '../analysis';
import { findCueFaults, type CueFinding } from './cues';
import { findImportFaults, type ImportFinding } from './imports';
import { findRepeatedIds, type RepeatedId } from './line-ids';

export type LinkFinding = CueFinding | ImportFinding | RepeatedId;

/** The names by which lines and files refer to each other. */
export const linkAnalysis: Analysis<LinkFinding> = {
  file(script, report, { project, surveys }) {
    findCueFaults(script, report, project);
    findImportFaults(script, report, project);
    if (script.isSecondVersion || surveys.repeatedIds.size > 0) findRepeatedIds(script, report, surveys.repeatedIds);
  },
};
