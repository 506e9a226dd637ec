import type { LintProblem, ProblemCode } from '@/lib/lint';

const BLOCKING: readonly ProblemCode[] = ['unknown_jump', 'unbalanced_bracket', 'orphan_branch', 'misread_syntax'];

/** The errors with which the order of play cannot be known. */
export const problemsBlockingPlay = (problems: readonly LintProblem[]): LintProblem[] =>
  problems.filter((problem) => problem.severity === 'error' && BLOCKING.includes(problem.code));
