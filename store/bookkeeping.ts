import type { FileSummary, IgnoredWarning } from '@/lib/model/records';
import { countWarnings } from '@/lib/problems';
import type { Tables } from '@/lib/storage/repository';
import type { Analysis } from './analysis';
import { currentProject, patchFiles, useProject } from './project-store';
import { services } from './services';

/** A note is no work of the writer's, and the app can do without it. So it is not undone, and a failure is not reported. */
const note = (work: (tables: Tables) => Promise<unknown>): Promise<void> =>
  services.repository.write(work).catch(() => undefined);

/** By file id. Lint does not look at them. */
export async function noteFiles(changes: ReadonlyMap<string, Partial<FileSummary>>): Promise<void> {
  if (changes.size === 0) return;
  patchFiles(changes);
  await note((tables) => tables.files.updateEach(changes));
}

export const noteCursor = (fileId: string, cursor: number): void => void noteFiles(new Map([[fileId, { cursor }]]));

export function noteFileOpened(lastOpenedFileId: string): void {
  const project = { ...currentProject(), lastOpenedFileId };
  useProject.setState({ project });
  void note((tables) => tables.projects.update(project.id, { lastOpenedFileId }));
}

type StoredCounts = Pick<FileSummary, 'errorCount' | 'warningCount'>;

function countsIn(analysis: Analysis | null, fileId: string): StoredCounts | undefined {
  const counts = analysis?.reports.get(fileId)?.counts;
  return counts && { errorCount: counts.error, warningCount: countWarnings(counts) };
}

const FILES_PER_WRITE = 25;

/** By file id. A newer count replaces one that is still waiting. */
const unstoredCounts = new Map<string, StoredCounts>();
let isStoringCounts = false;

/** A few at a time, so that the writer's own saves pass between them. */
async function drainCounts(): Promise<void> {
  isStoringCounts = true;
  while (unstoredCounts.size > 0) {
    const some = new Map([...unstoredCounts].slice(0, FILES_PER_WRITE));
    for (const fileId of some.keys()) unstoredCounts.delete(fileId);
    await note((tables) => tables.files.updateEach(some));
  }
  isStoringCounts = false;
}

/** The stored counts only draw the list before the next launch's lint. */
export function storeCounts(files: readonly FileSummary[], before: Analysis | null, after: Analysis): void {
  for (const file of files) {
    if (before?.reports.get(file.id) === after.reports.get(file.id)) continue;
    const [was, now] = [countsIn(before, file.id) ?? file, countsIn(after, file.id)!];
    if (was.errorCount !== now.errorCount || was.warningCount !== now.warningCount) unstoredCounts.set(file.id, now);
  }
  if (!isStoringCounts) void drainCounts();
}

/** An ignore whose move is not stored looks for its line at the next launch. */
export function storeIgnoreMoves(before: readonly IgnoredWarning[], after: readonly IgnoredWarning[]): void {
  const [known, standing] = [new Set(before), new Set(after.map(({ id }) => id))];
  const moved = after.filter((ignore) => !known.has(ignore));
  const ended = before.filter(({ id }) => !standing.has(id));
  if (moved.length + ended.length === 0) return;
  void note(async ({ ignores }) => {
    for (const { id } of ended) await ignores.delete(id);
    await ignores.save(...moved);
  });
}
