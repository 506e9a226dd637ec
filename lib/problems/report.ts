import { groupBy } from '@/lib/collections';
import type { LintProblem } from '@/lib/lint';
import type { IgnoredWarning } from '@/lib/model/records';
import { lineAt, type Project } from '@/lib/project';
import { covers } from './ignores';
import type { ProblemTally } from './tally';

/** One file's problems as the writer meets them. */
export interface FileReport {
  /** Those to show, in line order. */
  problems: readonly LintProblem[];
  ignored: readonly LintProblem[];
  counts: ProblemTally;
}

export function reportOn(
  found: readonly LintProblem[],
  ignores: readonly IgnoredWarning[],
  warningsOn: boolean,
): FileReport {
  const ignoresByLine = groupBy(ignores, ({ line }) => line);
  const problems: LintProblem[] = [];
  const ignored: LintProblem[] = [];
  const counts: ProblemTally = { error: 0, warning: 0, ignored: 0, switchedOff: 0 };
  for (const problem of found) {
    if (ignoresByLine.get(problem.line)?.some((ignore) => covers(ignore, problem))) {
      counts.ignored = ignored.push(problem);
    } else if (problem.severity === 'error' || warningsOn) {
      problems.push(problem);
      counts[problem.severity]++;
    } else {
      counts.switchedOff++;
    }
  }
  return { problems, ignored, counts };
}

export const lineTextOf = (project: Project, { fileId, line }: LintProblem): string =>
  lineAt(project.script(fileId)!, line).text;
