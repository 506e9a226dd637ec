import { useCallback, useEffect, useRef } from 'react';
import { choose } from '@/components/ui/questions';
import type { LintProblem } from '@/lib/lint';
import { countOf } from '@/lib/text/words';
import { fixesForAllLike, problemsLike, type FixForAll } from '@/store/fix-actions';
import type { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';

function reachOf({ uses, step: { texts } }: FixForAll): string {
  return `${countOf(uses, 'problem')}${texts.length > 0 ? ` in ${countOf(texts.length, 'file')}` : ''}`;
}

/** Where a screen keeps its steps for Undo, and how it says what came of one. */
export interface StepKeeper {
  perform(step: Step, title: string): Promise<void>;
  report(news: string): void;
}

/** Gives the action behind "Fix all like this", which asks which fix where there is a choice. */
export function useFixAll(keeper: StepKeeper): (problem: LintProblem) => Promise<void> {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  return useCallback(
    async (problem) => {
      const { alike, offers } = await fixesForAllLike(problem);
      // Thousands take a while to gather, and a writer who has left meanwhile could not undo the step.
      if (!isOpen.current) return;
      const choices = offers.map((offer) => ({ label: offer.fix.title, detail: reachOf(offer), value: offer }));
      const chosen = offers.length > 1 ? await choose('Fix all like this', choices) : offers[0];
      if (!chosen) return;
      const { fix, step } = chosen;
      await keeper.perform(step, `Fix all like this (${fix.title})`);
      const left = problemsLike(problem, await analysed()).length;
      const share = left > 0 ? `${Math.max(0, alike - left).toLocaleString('en-US')} of ` : '';
      keeper.report(
        `Fixed ${share}${countOf(alike, 'problem')}, ${countOf(step.texts.length, 'file')} changed: ${fix.title}`,
      );
    },
    [keeper],
  );
}
