import type { FileSummary, IgnoredWarning } from '@/lib/model/records';
import { countWarnings } from '@/lib/problems';
import type { Analysis } from './analysis';
import { services } from './services';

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
    await services.repository.write((tables) => tables.files.updateEach(some)).catch(() => undefined);
  }
  isStoringCounts = false;
}

/** The stored counts only draw the list before the next launch's lint, so a failure here loses nothing. */
export function storeCounts(files: readonly FileSummary[], before: Analysis | null, after: Analysis): void {
  for (const file of files) {
    if (before?.reports.get(file.id) === after.reports.get(file.id)) continue;
    const [was, now] = [countsIn(before, file.id) ?? file, countsIn(after, file.id)!];
    if (was.errorCount !== now.errorCount || was.warningCount !== now.warningCount) unstoredCounts.set(file.id, now);
  }
  if (!isStoringCounts) void drainCounts();
}

/** An ignore whose move is not stored looks for its line at the next launch, so a failure here loses nothing. */
export function storeIgnoreMoves(before: readonly IgnoredWarning[], after: readonly IgnoredWarning[]): void {
  const survivors = new Map(after.map((ignore) => [ignore.id, ignore]));
  const changed = before.filter((ignore) => survivors.get(ignore.id) !== ignore);
  if (changed.length === 0) return;
  services.repository
    .write(async ({ ignores }) => {
      const moves = new Map<string, Partial<IgnoredWarning>>();
      for (const { id } of changed) {
        const line = survivors.get(id)?.line;
        if (line === undefined) await ignores.delete(id);
        else moves.set(id, { line });
      }
      await ignores.updateEach(moves);
    })
    .catch(() => undefined);
}
