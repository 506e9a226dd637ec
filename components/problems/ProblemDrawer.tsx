import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import type { LintProblem } from '@/lib/lint';
import { groupByName } from '@/lib/problems';
import type { Editor } from '@/store/editor-store';
import { useWorkspace } from '@/store/workspace-store';
import { Checking } from './Checking';
import { ProblemList } from './ProblemList';
import { useFixAll } from './use-fix-all';

export function ProblemDrawer({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactElement {
  const analysis = useWorkspace((workspace) => workspace.analysis);
  const report = analysis?.reports.get(editor.fileId);
  const open = (problem: LintProblem): void => {
    onClose();
    editor.goTo(problem);
  };
  const fixAll = useFixAll({ perform: (step) => editor.perform(step), report: announce });
  return (
    <Sheet title="Problems" onClose={onClose}>
      {analysis && report ? (
        <ProblemList
          List={BottomSheetFlatList}
          analysis={analysis}
          report={report}
          gather={groupByName}
          onOpen={open}
          onFix={(problem, fix) => editor.applyFix(problem, fix)}
          onFixAll={fixAll}
        />
      ) : (
        <Checking />
      )}
    </Sheet>
  );
}
