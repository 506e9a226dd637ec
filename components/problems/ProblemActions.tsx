import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { layout } from '@/components/ui/Screen';
import { announce, attempt } from '@/components/ui/toasts';
import type { Fix, LintProblem } from '@/lib/lint';
import { ignoreWarning } from '@/store/ignore-actions';
import { FixButton } from './FixButton';

/** The screen makes the fixes, since it keeps the steps to undo. */
export interface FixHandlers {
  onFix: (problem: LintProblem, fix: Fix) => Promise<unknown>;
  onFixAll: (problem: LintProblem) => Promise<unknown>;
}

interface Props extends FixHandlers {
  problem: LintProblem;
  /** Whether its cause has other problems, in any file. */
  isRepeated: boolean;
  /** The button that unfolds its group. */
  children?: ReactNode;
}

async function ignore(problem: LintProblem): Promise<void> {
  await ignoreWarning(problem);
  // Another use of the same name may take the row's place, which would look as if nothing had happened.
  announce(`Ignored until line ${problem.line} changes.`);
}

function FixAllButton({ onFixAll }: { onFixAll: () => Promise<unknown> }): ReactElement {
  const [isBusy, setBusy] = useState(false);
  const run = (): void => {
    if (isBusy) return;
    setBusy(true);
    attempt(() => onFixAll().finally(() => setBusy(false)));
  };
  return <FixButton title={isBusy ? 'Fixing all…' : 'Fix all like this'} onPress={run} />;
}

export function ProblemActions({ problem, isRepeated, onFix, onFixAll, children }: Props): ReactElement | null {
  const { fixes, severity } = problem;
  if (fixes.length === 0 && severity === 'error' && !children) return null;
  return (
    <View style={layout.wrap}>
      {fixes.map((fix, index) => (
        <FixButton key={index} title={fix.title} onPress={() => attempt(() => onFix(problem, fix))} />
      ))}
      {isRepeated && fixes.length > 0 && <FixAllButton onFixAll={() => onFixAll(problem)} />}
      {severity === 'warning' && (
        <LinkButton label="Ignore" icon="visibility-off" onPress={() => attempt(() => ignore(problem))} />
      )}
      {children}
    </View>
  );
}
