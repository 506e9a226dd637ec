import type { Analysis } from '../analysis';
import { findBadCueNames } from './cue-names';
import { findIgnoredSyntax, type IgnoredFinding } from './ignored';
import { findRefusedLines, type RefusedFinding } from './refused';
import { findSpeechFaults, type SpeechFinding } from './speech';

export type SyntaxFinding = RefusedFinding | IgnoredFinding | SpeechFinding;

/** Lines that are read as the writer meant them, and break a rule of their own kind. */
export const syntaxAnalysis: Analysis<SyntaxFinding> = {
  section(section, report) {
    findRefusedLines(section, report);
    findIgnoredSyntax(section, report);
    findSpeechFaults(section, report);
  },
  file: (script, report, { project }) => findBadCueNames(script, report, project),
};
