import { useCallback, useMemo, type ReactElement } from 'react';
import { Checking } from '@/components/problems/Checking';
import { ProblemList } from '@/components/problems/ProblemList';
import { UndoBar } from '@/components/problems/UndoBar';
import { useFixAll } from '@/components/problems/use-fix-all';
import { PlaceKeepingList } from '@/components/ui/PlaceKeepingList';
import { Header, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useAnalysisInView } from '@/hooks/use-analysis-in-view';
import { useFileNames } from '@/hooks/use-file-names';
import { useStepHistory } from '@/hooks/use-step-history';
import type { Fix, LintProblem } from '@/lib/lint';
import { groupByCause, linterFixes, type FileReport } from '@/lib/problems';
import { stepForFix } from '@/store/fix-actions';
import type { Analysis } from '@/store/workspace-store';
import type { ScreenProps } from './routes';

function wholeReport({ reports, counts }: Analysis): FileReport {
  const files = [...reports.values()];
  return {
    problems: files.flatMap(({ problems }) => problems),
    ignored: files.flatMap(({ ignored }) => ignored),
    counts,
  };
}

export function ProblemsScreen({ navigation }: ScreenProps<'Problems'>): ReactElement {
  const analysis = useAnalysisInView();
  const report = useMemo(() => analysis && wholeReport(analysis), [analysis]);
  const fileNames = useFileNames();
  const history = useStepHistory();

  const open = useCallback(
    ({ fileId, line, column }: LintProblem) => navigation.push('Editor', { fileId, goTo: { line, column } }),
    [navigation],
  );
  const fix = useCallback(
    async (problem: LintProblem, offered: Fix) => history.perform(stepForFix(problem, offered), offered.title),
    [history],
  );
  const fixAll = useFixAll(history);

  return (
    <Screen>
      <Header title="All problems" back={{ label: 'Back', onPress: navigation.goBack }} />
      <StorageNotice />
      {analysis && report ? (
        <ProblemList
          List={PlaceKeepingList}
          analysis={analysis}
          report={report}
          gather={groupByCause}
          fileNames={fileNames}
          onOpen={open}
          fixesOf={linterFixes}
          onFix={fix}
          onFixAll={fixAll}
        />
      ) : (
        <Checking />
      )}
      <UndoBar history={history} />
    </Screen>
  );
}
