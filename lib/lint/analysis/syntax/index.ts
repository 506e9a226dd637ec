import { findingAt, type WordedFinding } from '../../rules/legacy';
import { checkSpeech } from '../../rules/misread-syntax/speech';
import type { Analysis } from '../analysis';
import { findIgnoredSyntax, type IgnoredFinding } from './ignored';
import { findRefusedLines, type RefusedFinding } from './refused';

export type SyntaxFinding = RefusedFinding | IgnoredFinding;

/** Lines that are read as the writer meant them, and break a rule of their own kind. */
export const syntaxAnalysis: Analysis<SyntaxFinding | WordedFinding> = {
  section(section, report, { version }) {
    const reportUnlessMisread = (finding: SyntaxFinding | WordedFinding): void => {
      if (!section.misread.has(finding.spot.index)) report(finding);
    };
    findRefusedLines(section, report);
    findIgnoredSyntax(section, reportUnlessMisread);
    checkSpeech(
      section,
      (spot, span, message, ...fixes) =>
        reportUnlessMisread(findingAt(spot, span, { code: 'misread_syntax', severity: 'warning', message, fixes })),
      version,
    );
  },
};
