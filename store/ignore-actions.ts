import type { LintProblem } from '@/lib/lint';
import { covers, ignoreOf, lineTextOf } from '@/lib/problems';
import { analysisHolding } from './fix-actions';
import { services } from './services';
import { Step } from './step';
import { useWorkspace } from './workspace-store';

export async function ignoreWarning(problem: LintProblem): Promise<void> {
  const ignore = ignoreOf(services.newId(), problem, lineTextOf(analysisHolding(problem).project, problem));
  await new Step({ ignores: { from: [], to: [ignore] }, isEdit: false }).apply();
}

export async function stopIgnoring(problem: LintProblem): Promise<void> {
  const ignores = useWorkspace.getState().ignores ?? [];
  const from = ignores.filter((ignore) => ignore.fileId === problem.fileId && covers(ignore, problem));
  await new Step({ ignores: { from, to: [] }, isEdit: false }).apply();
}
