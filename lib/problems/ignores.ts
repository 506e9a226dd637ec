import { groupBy, NO_ITEMS } from '@/lib/collections';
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

type Texts = ReadonlyMap<string, string>;

/** Ignores that one change ended, with the last text in which they stood. */
interface Ended {
  ignores: readonly IgnoredWarning[];
  text: string;
}

const without = (all: readonly IgnoredWarning[], some: readonly IgnoredWarning[]): IgnoredWarning[] => {
  const ids = new Set(some.map(({ id }) => id));
  return all.filter(({ id }) => !ids.has(id));
};

/** Follows a project's ignores through its texts. One that a change has ended comes back with its line. */
export class IgnoreFollower {
  private readonly ended = new Map<string, Ended[]>();

  follow(ignores: readonly IgnoredWarning[], before: Texts | undefined, after: Texts): IgnoredWarning[] {
    const byFile = groupBy(ignores, ({ fileId }) => fileId);
    return [...new Set([...byFile.keys(), ...this.ended.keys()])].flatMap((fileId) => {
      const text = after.get(fileId);
      if (text !== undefined) return this.followIn(fileId, byFile.get(fileId) ?? NO_ITEMS, before?.get(fileId), text);
      this.ended.delete(fileId);
      return [];
    });
  }

  private followIn(
    fileId: string,
    ignores: readonly IgnoredWarning[],
    before: string | undefined,
    after: string,
  ): readonly IgnoredWarning[] {
    if (before === after) return ignores;
    const standing = [...followIgnores(ignores, before, after)];
    const ended = before === undefined ? [] : [{ ignores: without(ignores, standing), text: before }];
    for (const { ignores: lost, text } of this.ended.get(fileId) ?? []) {
      const back = lost.some(({ lineText }) => after.includes(lineText)) ? followIgnores(lost, text, after) : [];
      standing.push(...back);
      ended.push({ ignores: without(lost, back), text });
    }
    this.ended.set(
      fileId,
      ended.filter((each) => each.ignores.length > 0),
    );
    return standing;
  }
}
