import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Checking } from '@/components/problems/Checking';
import { fixAllLike } from '@/components/problems/fix-all';
import { ProblemList } from '@/components/problems/ProblemList';
import { UndoBar } from '@/components/problems/UndoBar';
import { PlaceKeepingList } from '@/components/ui/PlaceKeepingList';
import { Header, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useAnalysisInView } from '@/hooks/use-analysis-in-view';
import { useShortPaths } from '@/hooks/use-short-paths';
import type { Fix, LintProblem } from '@/lib/lint';
import { groupByCause, type FileReport } from '@/lib/problems';
import { stepForFix } from '@/store/fix-actions';
import { StepHistory } from '@/store/step-history';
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
  const fileNames = useShortPaths(0);
  const [history] = useState(() => new StepHistory());

  const open = useCallback(
    ({ fileId, line, column }: LintProblem) => navigation.push('Editor', { fileId, goTo: { line, column } }),
    [navigation],
  );
  const fix = useCallback(
    (problem: LintProblem, offered: Fix) => history.perform(stepForFix(problem, offered), offered.title),
    [history],
  );
  const fixAll = useCallback(
    async (problem: LintProblem) => {
      const news = await fixAllLike(problem, (step, title) => history.perform(step, title));
      if (news) history.report(news);
    },
    [history],
  );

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
