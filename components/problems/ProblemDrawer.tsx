import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import type { Fix, LintProblem } from '@/lib/lint';
import { groupByName } from '@/lib/problems';
import type { Editor } from '@/store/editor-store';
import { useWorkspace } from '@/store/workspace-store';
import { Checking } from './Checking';
import { ProblemList } from './ProblemList';
import { useFixAll } from './use-fix-all';

interface Props {
  editor: Editor;
  /** The line for which the writer came to choose a fix. It is listed first, and mending it goes back to the script. */
  line?: number;
  onClose: () => void;
}

export function ProblemDrawer({ editor, line, onClose }: Props): ReactElement {
  const fixesOf = useStore(editor.store, (state) => state.fixesOf);
  const analysis = useWorkspace((workspace) => workspace.analysis);
  const report = analysis?.reports.get(editor.fileId);
  const open = (problem: LintProblem): void => {
    onClose();
    editor.goTo(problem);
  };
  const gather = useCallback((problems: readonly LintProblem[]) => groupByName(problems, line), [line]);
  const mend = async (problem: LintProblem, fix: Fix): Promise<void> => {
    await editor.applyFix(problem, fix);
    if (problem.line !== line) return;
    onClose();
    editor.moveTo(editor.state.selection, true);
  };
  const fixAll = useFixAll({ perform: (step) => editor.perform(step), report: announce });
  return (
    <Sheet title="Problems" onClose={onClose}>
      {analysis && report ? (
        <ProblemList
          List={BottomSheetFlatList}
          analysis={analysis}
          report={report}
          gather={gather}
          fixesOf={fixesOf}
          onOpen={open}
          onFix={mend}
          onFixAll={fixAll}
        />
      ) : (
        <Checking />
      )}
    </Sheet>
  );
}
