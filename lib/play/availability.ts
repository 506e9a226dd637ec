import type { LintProblem, ProblemCode } from '@/lib/lint';
import { lineAt, type Project, type Script } from '@/lib/project';
import { Joins } from '@/lib/project/flow';
import { isSpoken } from '@/lib/script';
import type { Stage } from './state';

const BLOCKING: readonly ProblemCode[] = ['unknown_jump', 'unbalanced_bracket', 'orphan_branch', 'misread_syntax'];

const blocksPlay = ({ severity, code }: LintProblem): boolean => severity === 'error' && BLOCKING.includes(code);

function isInProse(script: Script, { code, line, column }: LintProblem): boolean {
  const read = lineAt(script, line);
  const isInCode = read.code.some(
    ({ role, frame }) => role !== 'stray' && frame && frame.start < column && column <= frame.end,
  );
  return code === 'unbalanced_bracket' && isSpoken(read) && !isInCode;
}

/** Why these problems of a file disable Play. */
export function reasonForBlock(script: Script, blocking: readonly LintProblem[]): string {
  return blocking.every((problem) => isInProse(script, problem))
    ? 'A bracket in spoken text has no partner, which is often a sign of a line left half written. Play waits until you pair it or take it out.'
    : 'With a broken jump, bracket or branch, the order of play cannot be known.';
}

/** Sets the stage for playing a file, and every file that its imports lead to. */
export function stageOf(
  project: Project,
  fileId: string,
  problemsOf: (fileId: string) => readonly LintProblem[],
): Stage {
  const reached = new Set([project.script(fileId)!]);
  for (const script of reached) for (const other of project.importsOf(script).values()) if (other) reached.add(other);
  const faulty = [...reached]
    .map(({ id }) => id)
    .filter((id) => problemsOf(id).some(({ severity }) => severity === 'error'));
  const blocking = faulty.map((id): [string, LintProblem[]] => [id, problemsOf(id).filter(blocksPlay)]);
  return {
    project,
    joins: new Joins(project),
    blocked: new Map(blocking.filter(([, problems]) => problems.length > 0)),
    firstFaulty: faulty[0],
  };
}
