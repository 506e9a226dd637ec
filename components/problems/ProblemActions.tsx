import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Paged } from '@/components/ui/Paged';
import { layout } from '@/components/ui/Screen';
import { announce, attempt } from '@/components/ui/toasts';
import type { Fix, LintProblem } from '@/lib/lint';
import type { FixesOf } from '@/lib/problems';
import { problemsLike } from '@/store/fix-actions';
import { ignoreWarning } from '@/store/ignore-actions';
import type { Analysis } from '@/store/workspace-store';
import { FixButton } from './FixButton';
import { FixOffer } from './FixOffer';

/** The screen makes the fixes, since it keeps the steps to undo. */
export interface FixHandlers {
  fixesOf: FixesOf;
  onFix: (problem: LintProblem, fix: Fix) => Promise<unknown>;
  onFixAll: (problem: LintProblem) => Promise<unknown>;
}

interface Props extends FixHandlers {
  problem: LintProblem;
  analysis: Analysis;
  /** The button that unfolds its group. */
  children?: ReactNode;
}

const FIRST_CHOICES = 8;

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

export function ProblemActions({ problem, analysis, fixesOf, onFix, onFixAll, children }: Props): ReactElement {
  const [showsChoices, setShowsChoices] = useState(false);
  const { fileId, severity, choices } = problem;
  const fixes = fixesOf(problem);
  // What the last edit made sure holds for this line alone.
  const isSpreadable = fixes.some((fix) => !fix.isGuess && problem.fixes.includes(fix));
  const canFixAll = isSpreadable && problemsLike(problem, analysis).length > 1;
  const offer = (fix: Fix, index: number): ReactElement => (
    <FixOffer key={index} {...{ fix, fileId, analysis }} onPress={() => attempt(() => onFix(problem, fix))} />
  );
  return (
    <>
      {fixes.map(offer)}
      {(canFixAll || choices || severity === 'warning' || children) && (
        <View style={layout.wrap}>
          {canFixAll && <FixAllButton onFixAll={() => onFixAll(problem)} />}
          {choices && (
            <LinkButton
              label={choices.title}
              icon={showsChoices ? 'expand-less' : 'expand-more'}
              aria-expanded={showsChoices}
              onPress={() => setShowsChoices(!showsChoices)}
            />
          )}
          {severity === 'warning' && (
            <LinkButton label="Ignore" icon="visibility-off" onPress={() => attempt(() => ignore(problem))} />
          )}
          {children}
        </View>
      )}
      {choices && showsChoices && <Paged items={choices.fixes} first={FIRST_CHOICES} render={offer} />}
    </>
  );
}
