import type { LintProblem } from '@/lib/lint';
import type { IgnoredWarning } from '@/lib/model/records';
import { followLines } from './follow-lines';

/** The text that it points at, which tells two warnings on one line apart. */
const subjectOf = ({ column, endColumn }: LintProblem, lineText: string): string =>
  lineText.slice(column - 1, endColumn - 1);

export const ignoreOf = (id: string, problem: LintProblem, lineText: string): IgnoredWarning => ({
  id,
  fileId: problem.fileId,
  check: problem.check,
  subject: subjectOf(problem, lineText),
  lineText,
  line: problem.line,
});

/** Whether one of its own file's ignores sets the problem aside. An error never is. */
export const covers = (ignore: IgnoredWarning, problem: LintProblem): boolean =>
  ignore.line === problem.line &&
  problem.severity === 'warning' &&
  ignore.check === problem.check &&
  ignore.subject === subjectOf(problem, ignore.lineText);

function nearestLine(lines: readonly string[], { line, lineText }: IgnoredWarning): number | undefined {
  const [above, below] = [lines.lastIndexOf(lineText, line - 1), lines.indexOf(lineText, line - 1)];
  if (above < 0 && below < 0) return undefined;
  return below < 0 || (above >= 0 && line - 1 - above <= below - (line - 1)) ? above : below;
}

/**
 * One file's ignores in its new text, without those whose line has changed or gone. Those that stay put keep their
 * identity. With no earlier text, as at launch, each takes the nearest line that reads the same.
 */
export function followIgnores(
  ignores: readonly IgnoredWarning[],
  before: string | undefined,
  after: string,
): readonly IgnoredWarning[] {
  if (before === after) return ignores;
  const lines = after.split('\n');
  const wanted = ignores.map(({ line }) => line - 1);
  const moves = before === undefined ? null : followLines(before.split('\n'), lines, wanted);
  return ignores.flatMap((ignore) => {
    const index = moves ? moves.get(ignore.line - 1) : nearestLine(lines, ignore);
    if (index === undefined) return [];
    return index === ignore.line - 1 ? ignore : { ...ignore, line: index + 1 };
  });
}
