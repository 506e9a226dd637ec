import { groupBy } from '@/lib/collections';
import type { LintProblem } from '@/lib/lint';

/** Problems that are listed as one until the writer unfolds them. */
export interface ProblemGroup {
  /** Lasts from one lint to the next. */
  key: string;
  problems: readonly LintProblem[];
}

export interface ProblemRow {
  key: string;
  problem: LintProblem;
  /** Only on the first row of a group of several. */
  group?: ProblemGroup;
}

const causeKey = ({ severity, cause }: LintProblem): string => `${severity} ${cause}`;

const groupsOf = (problems: readonly LintProblem[], keyOf: (problem: LintProblem) => string): ProblemGroup[] =>
  Array.from(groupBy(problems, keyOf), ([key, members]) => ({ key, problems: members }));

/** A whole project's: errors first, and each cause where it first occurs. */
export function groupByCause(problems: readonly LintProblem[]): ProblemGroup[] {
  const bySeverity = groupBy(problems, ({ severity }) => severity);
  return [bySeverity.get('error'), bySeverity.get('warning')].flatMap((some = []) => groupsOf(some, causeKey));
}

/** One file's: in line order, but for `firstLine`, with the repeats of a name gathered at the first of them. */
export function groupByName(problems: readonly LintProblem[], firstLine?: number): ProblemGroup[] {
  const byPlace = groupBy(problems, ({ line }) => line === firstLine);
  return groupsOf([...(byPlace.get(true) ?? []), ...(byPlace.get(false) ?? [])], (problem) =>
    problem.subject === '' ? `${problem.line}:${problem.column} ${problem.cause}` : causeKey(problem),
  );
}

export function rowsOf(groups: readonly ProblemGroup[], unfolded: ReadonlySet<string>): ProblemRow[] {
  const rows: ProblemRow[] = [];
  for (const group of groups) {
    const { key, problems } = group;
    const shown = unfolded.has(key) ? problems.length : 1;
    rows.push({ key: `0 ${key}`, problem: problems[0], group: problems.length > 1 ? group : undefined });
    for (let index = 1; index < shown; index++) rows.push({ key: `${index} ${key}`, problem: problems[index] });
  }
  return rows;
}
