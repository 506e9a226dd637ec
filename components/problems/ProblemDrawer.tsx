import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { attempt } from '@/components/ui/toasts';
import type { LintProblem } from '@/lib/lint';
import { groupRepeats } from '@/lib/lint/repeats';
import { countOf } from '@/lib/text/words';
import type { Editor } from '@/store/editor-store';
import { useSettings } from '@/store/settings-store';
import { FixButton } from './FixButton';
import { ProblemItem } from './ProblemItem';

interface Item {
  problem: LintProblem;
  /** The other uses of its name that are folded into it. */
  folded: number;
}

export function ProblemDrawer({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactElement {
  const problems = useStore(editor.store, (state) => state.problems);
  const warningsOn = useSettings((settings) => settings.warningsOn);
  const [unfolded, setUnfolded] = useState<readonly (string | undefined)[]>([]);
  const items = useMemo(
    () =>
      groupRepeats(problems ?? []).flatMap((group): Item[] =>
        unfolded.includes(group[0].subject)
          ? group.map((problem) => ({ problem, folded: 0 }))
          : [{ problem: group[0], folded: group.length - 1 }],
      ),
    [problems, unfolded],
  );

  const renderItem = ({ item: { problem, folded } }: { item: Item }): ReactElement => {
    const buttons = problem.fixes.map((fix, index) => (
      <FixButton key={index} title={fix.title} onPress={() => attempt(() => editor.applyFix(problem, fix))} />
    ));
    if (folded > 0) {
      buttons.push(
        <FixButton
          key="more"
          title={`Show ${countOf(folded, 'more use')}`}
          onPress={() => setUnfolded([...unfolded, problem.subject])}
        />,
      );
    }
    const goThere = (): void => {
      onClose();
      editor.goTo(problem);
    };
    return (
      <ProblemItem
        problem={problem}
        lineText={editor.state.document.placeOfLine(problem.line - 1).row.text}
        onPress={goThere}
      >
        {buttons.length > 0 && buttons}
      </ProblemItem>
    );
  };

  return (
    <Sheet title="Problems" onClose={onClose}>
      {problems === null && (
        <EmptyState icon="hourglass-empty" title="Checking" advice="The project's files are being read." />
      )}
      {problems?.length === 0 && (
        <EmptyState
          icon="check"
          tone="clean"
          title="No problems"
          advice={warningsOn ? 'This file is ready for the game.' : 'Warnings are off in Settings.'}
        />
      )}
      {items.length > 0 && <BottomSheetFlatList data={items} renderItem={renderItem} initialNumToRender={12} />}
    </Sheet>
  );
}
