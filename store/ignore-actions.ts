import type { LintProblem } from '@/lib/lint';
import type { IgnoredWarning } from '@/lib/model/records';
import { covers, followIgnores, ignoreOf, lineTextOf } from '@/lib/problems';
import { analysisHolding } from './fix-actions';
import { services } from './services';
import { Step } from './step';
import { analysed, useWorkspace } from './workspace-store';

export async function ignoreWarning(problem: LintProblem): Promise<void> {
  const ignore = ignoreOf(services.newId(), problem, lineTextOf(analysisHolding(problem).project, problem));
  await new Step({ ignores: { from: [], to: [ignore] }, isEdit: false }).apply();
}

export async function stopIgnoring(problem: LintProblem): Promise<void> {
  const ignores = useWorkspace.getState().ignores ?? [];
  const from = ignores.filter((ignore) => ignore.fileId === problem.fileId && covers(ignore, problem));
  await new Step({ ignores: { from, to: [] }, isEdit: false }).apply();
}

/** Puts back those of an earlier time's ignores that have gone, and whose lines are there again. */
export async function restoreIgnores(earlier: readonly IgnoredWarning[]): Promise<void> {
  const { texts } = await analysed();
  const standing = new Set(useWorkspace.getState().ignores?.map(({ id }) => id));
  const to = earlier
    .filter(({ id, fileId }) => !standing.has(id) && texts.has(fileId))
    .flatMap((ignore) => followIgnores([ignore], undefined, texts.get(ignore.fileId)!));
  if (to.length > 0) await new Step({ ignores: { from: [], to }, isEdit: false }).apply();
}
