import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { FixButton } from '@/components/problems/FixButton';
import { ProblemCounts } from '@/components/problems/ProblemCounts';
import { layout } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { isHalfTyped } from '@/lib/editing/completions';
import { worstProblem } from '@/lib/editing/paint';
import type { LintProblem } from '@/lib/lint';
import { countHidden, describeCounts, isAllClear, type ProblemTally } from '@/lib/problems';
import { cursorOf, type Editor } from '@/store/editor-store';

function CursorPosition({ editor, isShort }: { editor: Editor; isShort: boolean }): ReactElement {
  const position = useStore(editor.store, (state) => {
    const { index, start } = state.document.placeAt(cursorOf(state));
    return isShort ? `Ln ${index + 1}` : `Ln ${index + 1}, Col ${cursorOf(state) - start + 1}`;
  });
  return (
    <Type kind="tiny" tone="muted" testID="cursor-position" maxFontSizeMultiplier={measures.barTextScale}>
      {position}
    </Type>
  );
}

const NONE_SHOWN = { error: 0, warning: 0 };
const NONE_HIDDEN = { ignored: 0, switchedOff: 0 };

const hasOnlyHidden = (counts: ProblemTally): boolean => counts.error + counts.warning === 0 && !isAllClear(counts);

function statusOf(counts: ProblemTally | null): string {
  if (!counts) return 'Checking…';
  if (isAllClear(counts)) return 'No problems';
  return countHidden(counts) > 0 ? describeCounts({ ...counts, ...NONE_SHOWN }) : 'Show problems';
}

/** While a name is half typed, the completions below are what the thumb is reaching for. */
function FirstFix({ editor, problem }: { editor: Editor; problem: LintProblem }): ReactElement | null {
  const { version } = editor;
  const isCompleting = useStore(editor.store, ({ document, selection, outline }) =>
    isHalfTyped(document.text, selection, { outline, version }),
  );
  const fix = isCompleting ? undefined : problem.fixes[0];
  if (!fix) return null;
  return <FixButton title={fix.title} isInBar onPress={() => attempt(() => editor.applyFix(problem, fix))} />;
}

interface Props {
  editor: Editor;
  /** The drawer has the same fix, which a screen reader would meet twice. */
  isUnderDrawer: boolean;
  onOpenProblems: () => void;
}

export function StatusStrip({ editor, isUnderDrawer, onOpenProblems }: Props): ReactElement {
  const styles = useStyles();
  const counts = useStore(editor.store, (state) => state.counts);
  const problem = useStore(editor.store, (state) => worstProblem(state.document.placeAt(cursorOf(state)).row.marks));
  const summary = counts ? describeCounts(counts) : 'checking';
  return (
    <View style={styles.strip}>
      <Tappable label={`Problems: ${summary}`} style={styles.summary} onPress={onOpenProblems}>
        {counts && !hasOnlyHidden(counts) && (
          <View>
            <ProblemCounts counts={{ ...counts, ...NONE_HIDDEN }} />
            {problem && (
              <View style={layout.row}>
                <CursorPosition editor={editor} isShort />
                {countHidden(counts) > 0 && <ProblemCounts counts={{ ...counts, ...NONE_SHOWN }} />}
              </View>
            )}
          </View>
        )}
        <Type
          kind="tiny"
          tone={problem ? 'text' : 'muted'}
          numberOfLines={3}
          maxFontSizeMultiplier={measures.barTextScale}
          style={styles.message}
        >
          {problem?.message ?? statusOf(counts)}
        </Type>
        {!problem && <CursorPosition editor={editor} isShort={false} />}
      </Tappable>
      {problem && !isUnderDrawer && <FirstFix editor={editor} problem={problem} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', borderTopWidth: measures.rule, borderColor: palette.rule },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.small, paddingHorizontal: space.small },
  message: { flex: 1, minWidth: 0 },
}));
