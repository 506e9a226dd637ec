import type { FileSummary } from '@/lib/model/records';
import { NO_PROBLEMS, type ProblemTally } from '@/lib/problems';
import { useSettings } from '@/store/settings-store';
import { useWorkspace } from '@/store/workspace-store';

/** Until lint reaches the file, the stored counts stand in. None stored may mean never linted, and gives null. */
export function useFileCounts({ id, errorCount, warningCount }: FileSummary): ProblemTally | null {
  const linted = useWorkspace(({ analysis }) => analysis?.reports.get(id)?.counts);
  const warnings = useSettings(({ warningsOn }) => (warningsOn ? 'warning' : 'switchedOff'));
  if (linted) return linted;
  return errorCount + warningCount > 0 ? { ...NO_PROBLEMS, error: errorCount, [warnings]: warningCount } : null;
}
