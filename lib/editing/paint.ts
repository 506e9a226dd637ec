import type { LintProblem, Severity } from '@/lib/lint';
import { highlight, readLine, type AddonVersion, type Token } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Mark, Row } from './document';

/** A stretch of a row that is drawn in one way. */
export interface Run extends Token {
  severity: Severity | null;
  isFound: boolean;
}

/** A longer line is drawn in one colour, since each run is a view. */
const MAX_COLOURED_LENGTH = 4000;

/** The first error among some marks, or else the first warning. */
export const worstProblem = (marks: readonly Mark<LintProblem>[]): LintProblem | undefined =>
  (marks.find((mark) => mark.payload.severity === 'error') ?? marks[0])?.payload;

/** Cuts a row wherever its colour, its problem or the found text starts or ends. */
export function paintRow({ text, marks }: Row<LintProblem>, version: AddonVersion, found: Span | null): Run[] {
  const isLong = text.length > MAX_COLOURED_LENGTH;
  const tokens: Token[] = isLong ? [{ start: 0, end: text.length, role: 'text' }] : highlight(readLine(text, version));
  const shownMarks = isLong ? marks.slice(0, 1) : marks;
  const edges = [...shownMarks, ...(found ? [found] : [])].flatMap(({ start, end }) => [start, end]);
  return tokens.flatMap(({ start, end, role }) => {
    const cuts = [start, ...new Set(edges.filter((edge) => edge > start && edge < end).sort((a, b) => a - b)), end];
    return cuts.slice(1).map((cut, index): Run => {
      const covers = (span: Span): boolean => span.start <= cuts[index] && span.end >= cut;
      const severity = worstProblem(shownMarks.filter(covers))?.severity ?? null;
      return { start: cuts[index], end: cut, role, severity, isFound: found !== null && covers(found) };
    });
  });
}
