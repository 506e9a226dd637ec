import { addTo } from '@/lib/collections';
import type { Fix, LintProblem } from '@/lib/lint';
import type { FixesOf } from '@/lib/problems';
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

interface Offer {
  problem: LintProblem;
  fix: Fix;
}

/** The same offer among a newer lint's problems, or else the old one. A sure fix is never swapped for a guess. */
export function findFixAgain(problems: readonly LintProblem[], fixesOf: FixesOf, old: Offer, line: number): Offer {
  if (problems.includes(old.problem)) return old;
  const offers = problems
    .filter((problem) => problem.line === line && problem.cause === old.problem.cause)
    .flatMap((problem) => [...fixesOf(problem), ...(problem.choices?.fixes ?? [])].map((fix) => ({ problem, fix })));
  return offers.find(({ fix }) => fix.title === old.fix.title && (old.fix.isGuess || !fix.isGuess)) ?? old;
}

/** After a fix that edits one place, the cursor goes there. Any other leaves it with its text. */
export function cursorAfterFix(fix: Fix, fileId: string): number | undefined {
  const own = fix.kind === 'edit' ? fix.edits.filter((edit) => edit.fileId === fileId) : [];
  return own.length === 1 ? own[0].start + own[0].text.length : undefined;
}
