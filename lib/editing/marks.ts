import { addTo } from '@/lib/collections';
import type { Fix, LintProblem } from '@/lib/lint';
import type { Mark, ScriptDocument } from './document';

/** By line index. */
export function marksFor(problems: readonly LintProblem[]): Map<number, Mark<LintProblem>[]> {
  const marks = new Map<number, Mark<LintProblem>[]>();
  for (const problem of problems)
    addTo(marks, problem.line - 1, { start: problem.column - 1, end: problem.endColumn - 1, payload: problem });
  return marks;
}

/** The line, from 1, to which edits have carried a problem. 0 when they have removed it. */
export const lineOfMark = ({ chunks }: ScriptDocument<LintProblem>, problem: LintProblem): number =>
  chunks.flatMap(({ rows }) => rows).findIndex(({ marks }) => marks.some(({ payload }) => payload === problem)) + 1;

/** The same offer among a newer lint's problems, or else the old one. */
export function findFixAgain(
  problems: readonly LintProblem[],
  problem: LintProblem,
  fix: Fix,
  line: number,
): { problem: LintProblem; fix: Fix } {
  if (problems.includes(problem)) return { problem, fix };
  const offers = problems
    .filter((each) => each.line === line && each.cause === problem.cause)
    .flatMap((each) => each.fixes.map((offered) => ({ problem: each, fix: offered })));
  return offers.find((offer) => offer.fix.title === fix.title) ?? { problem, fix };
}

/** After a fix that edits one place, the cursor goes there. Any other leaves it with its text. */
export function cursorAfterFix(fix: Fix, fileId: string): number | undefined {
  const own = fix.kind === 'edit' ? fix.edits.filter((edit) => edit.fileId === fileId) : [];
  return own.length === 1 ? own[0].start + own[0].text.length : undefined;
}
