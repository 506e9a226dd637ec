import type { LintProblem } from './problem';

/** Gathers the problems about one undeclared name at the first of them. */
export function groupRepeats(problems: readonly LintProblem[]): LintProblem[][] {
  const groups = new Map<string | LintProblem, LintProblem[]>();
  for (const problem of problems) {
    const key = problem.code === 'unknown_member' && problem.subject ? problem.subject : problem;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(problem);
  }
  return [...groups.values()];
}
