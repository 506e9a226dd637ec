import type { LintProblem } from '@/lib/lint';
import type { IgnoredWarning } from '@/lib/model/records';
import { covers, ignoreOf, lineTextOf } from '@/lib/problems';
import type { Tables } from '@/lib/storage/repository';
import { analysisHolding } from './fix-actions';
import { services } from './services';
import { lintNow, useWorkspace } from './workspace-store';

type Ignores = readonly IgnoredWarning[];

function show(change: (ignores: Ignores) => Ignores): void {
  useWorkspace.setState(({ ignores }) => ({ ignores: ignores && change(ignores) }));
  lintNow();
}

/** It shows before it is stored, while its line is still the one that was linted, and goes back if storing fails. */
async function swap(removed: Ignores, added: Ignores, work: (tables: Tables) => Promise<unknown>): Promise<void> {
  const replacing = (olds: Ignores, news: Ignores) => (ignores: Ignores) => [
    ...ignores.filter(({ id }) => !olds.some((old) => old.id === id)),
    ...news,
  ];
  const stored = services.repository.write(work);
  show(replacing(removed, added));
  await stored.catch((error: unknown) => {
    show(replacing(added, removed));
    throw error;
  });
}

export async function ignoreWarning(problem: LintProblem): Promise<void> {
  const ignore = ignoreOf(services.newId(), problem, lineTextOf(analysisHolding(problem).project, problem));
  await swap([], [ignore], (tables) => tables.ignores.save(ignore));
}

export async function stopIgnoring(problem: LintProblem): Promise<void> {
  const ignores = useWorkspace.getState().ignores ?? [];
  const removed = ignores.filter((ignore) => ignore.fileId === problem.fileId && covers(ignore, problem));
  await swap(removed, [], async (tables) => {
    for (const { id } of removed) await tables.ignores.delete(id);
  });
}
