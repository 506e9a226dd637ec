import type { FileSummary, IgnoredWarning } from '@/lib/model/records';
import { countWarnings } from '@/lib/problems';
import type { Analysis } from './analysis';
import { services } from './services';

type StoredCounts = Pick<FileSummary, 'errorCount' | 'warningCount'>;

function countsIn(analysis: Analysis | null, fileId: string): StoredCounts | undefined {
  const counts = analysis?.reports.get(fileId)?.counts;
  return counts && { errorCount: counts.error, warningCount: countWarnings(counts) };
}

/** The stored counts only draw the list before the next launch's lint, so a failure here loses nothing. */
export function storeCounts(files: readonly FileSummary[], before: Analysis | null, after: Analysis): void {
  const changed = files.filter((file) => {
    if (before?.reports.get(file.id) === after.reports.get(file.id)) return false;
    const [was, now] = [countsIn(before, file.id) ?? file, countsIn(after, file.id)!];
    return was.errorCount !== now.errorCount || was.warningCount !== now.warningCount;
  });
  if (changed.length === 0) return;
  services.repository
    .write((tables) => tables.files.updateEach(new Map(changed.map(({ id }) => [id, countsIn(after, id)!]))))
    .catch(() => undefined);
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
