import { Linter, type LintInput } from './linter';
import type { LintProblem } from './problem';

export { Linter, type LintInput, type LintResult } from './linter';
export * from './problem';
export type { CodeContext } from './rule';

const sharedLinter = new Linter();

/** For a caller that lints one project, and has no screen to keep drawing. */
export const lintProject = (input: LintInput): LintProblem[] => sharedLinter.lint(input);
