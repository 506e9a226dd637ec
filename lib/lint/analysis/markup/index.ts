import type { Analysis } from '../analysis';
import { findBrokenCode, type BrokenCode } from './inline-code';
import { findShownSyntax, type ShownSyntax } from './shown-syntax';
import { findTagFaults, type TagFinding } from './tags';

export type MarkupFinding = TagFinding | BrokenCode | ShownSyntax;

/** What compiles inside speech, and is then shown or run otherwise than it was written. */
export const markupAnalysis: Analysis<MarkupFinding> = {
  section(section, report, context) {
    findTagFaults(section, report, context);
    findBrokenCode(section, report);
    findShownSyntax(section, report, context);
  },
};
