import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import type { LintProblem } from '@/lib/lint';
import { groupByName } from '@/lib/problems';
import type { Editor } from '@/store/editor-store';
import { useWorkspace } from '@/store/workspace-store';
import { Checking } from './Checking';
import { fixAllLike } from './fix-all';
import { ProblemList } from './ProblemList';

export function ProblemDrawer({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactElement {
  const analysis = useWorkspace((workspace) => workspace.analysis);
  const report = analysis?.reports.get(editor.fileId);
  const open = (problem: LintProblem): void => {
    onClose();
    editor.goTo(problem);
  };
  const fixAll = async (problem: LintProblem): Promise<void> => {
    const outcome = await fixAllLike(problem, (step) => editor.perform(step));
    if (outcome) announce(outcome);
  };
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
