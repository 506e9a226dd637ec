import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { measures, space } from '@/design-tokens';
import { FixButton } from '@/components/problems/FixButton';
import { ProblemCounts } from '@/components/problems/ProblemCounts';
import { layout } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { lineOfMark } from '@/lib/editing/marks';
import { worstProblem } from '@/lib/editing/paint';
import type { LintProblem } from '@/lib/lint';
import { countHidden, describeCounts, isAllClear } from '@/lib/problems';
import { callHintAt, type CallHint } from '@/lib/writing/open-call';
import type { EditorState } from '@/store/editor-state';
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

const WAITING = 'waiting for this line';
/** A longer title would be cut, perhaps just where it matters, so it is read in the drawer. */
const MAX_BAR_TITLE = 32;

function statusOf({ counts, isWaiting, outline }: EditorState): string {
  if (!counts) return 'Checking…';
  if (isWaiting) return 'Waiting for the rest…';
  const shown = countHidden(counts) > 0 ? describeCounts({ ...counts, ...NONE_SHOWN }) : 'Show problems';
  const status = isAllClear(counts) ? 'No problems' : shown;
  return outline.code?.context.names.isEmpty ? `${status}. Names are not being checked.` : status;
}

function summaryOf({ counts, isWaiting }: EditorState): string {
  if (!counts) return 'checking';
  if (!isWaiting) return describeCounts(counts);
  return isAllClear(counts) ? WAITING : `${describeCounts(counts)}, ${WAITING}`;
}

/** It waits until the typed line is drawn. */
function useCallHint(editor: Editor): CallHint | undefined {
  const place = useStore(
    editor.store,
    useShallow((state) => ({ text: state.document.text, cursor: cursorOf(state), code: state.outline.code })),
  );
  const { text, cursor, code } = useDeferredValue(place);
  return useMemo(() => (code ? callHintAt(text, cursor, code.context) : undefined), [text, cursor, code]);
}

const MESSAGE = { kind: 'tiny', numberOfLines: 3, maxFontSizeMultiplier: measures.barTextScale } as const;

function Status({ editor }: { editor: Editor }): ReactElement {
  const status = useStore(editor.store, statusOf);
  const hint = useCallHint(editor);
  return (
    <Type {...MESSAGE} tone="muted" style={layout.fill}>
      {hint?.map((part, index) => (
        <Type key={index} kind="tiny" tone={index === 1 ? 'accent' : 'text'}>
          {part}
        </Type>
      )) ?? status}
    </Type>
  );
}

interface Props {
  editor: Editor;
  /** The drawer has the same fix, which a screen reader would meet twice. */
  isUnderDrawer: boolean;
  /** Given the line for which a fix is to be chosen. */
  onOpenProblems: (line?: number) => void;
}

/** Only a sure fix is applied unseen. */
function FirstFix({ editor, problem, onOpenProblems }: Props & { problem: LintProblem }): ReactElement | null {
  const [fix, another] = useStore(editor.store, (state) => state.fixesOf)(problem);
  if (!fix && !problem.choices) return null;
  if (fix && !fix.isGuess && fix.title.length <= MAX_BAR_TITLE)
    return <FixButton title={fix.title} isInBar onPress={() => attempt(() => editor.applyFix(problem, fix))} />;
  const open = (): void => onOpenProblems(lineOfMark(editor.state.document, problem));
  return <FixButton title={fix && !another ? 'See fix' : 'See fixes'} isInBar onPress={open} />;
}

export function StatusStrip(props: Props): ReactElement {
  const { editor, isUnderDrawer, onOpenProblems } = props;
  const styles = useStyles();
  const counts = useStore(editor.store, (state) => state.counts);
  const isWaiting = useStore(editor.store, (state) => state.isWaiting);
  const summary = useStore(editor.store, summaryOf);
  const problem = useStore(editor.store, (state) => worstProblem(state.document.placeAt(cursorOf(state)).row.marks));
  const hasIcons = counts && (counts.error + counts.warning > 0 || (isAllClear(counts) && !isWaiting));
  return (
    <View style={styles.strip}>
      <Tappable label={`Problems: ${summary}`} style={styles.summary} onPress={() => onOpenProblems()}>
        {hasIcons && (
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
        {problem ? (
          <Type {...MESSAGE} style={layout.fill}>
            {problem.message}
          </Type>
        ) : (
          <>
            <Status editor={editor} />
            <CursorPosition editor={editor} isShort={false} />
          </>
        )}
      </Tappable>
      {problem && !isUnderDrawer && <FirstFix {...props} problem={problem} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', borderTopWidth: measures.rule, borderColor: palette.rule },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.small, paddingHorizontal: space.small },
}));
