import { choose } from '@/components/ui/questions';
import type { LintProblem } from '@/lib/lint';
import { countOf } from '@/lib/text/words';
import { fixesForAllLike, problemsLike, type FixForAll } from '@/store/fix-actions';
import type { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';

function labelOf({ fix, uses, step: { texts } }: FixForAll): string {
  return `${fix.title}\n${countOf(uses, 'problem')}${texts.length > 0 ? ` in ${countOf(texts.length, 'file')}` : ''}`;
}

/** Asks which fix, where there is a choice, and makes it through `perform`. Gives what came of it, unless cancelled. */
export async function fixAllLike(
  problem: LintProblem,
  perform: (step: Step, title: string) => Promise<void>,
): Promise<string | undefined> {
  const { alike, offers } = await fixesForAllLike(problem);
  const choices = offers.map((offer) => ({ label: labelOf(offer), value: offer }));
  const chosen = offers.length > 1 ? await choose('Fix all like this', choices) : offers[0];
  if (!chosen) return undefined;
  const files = countOf(chosen.step.texts.length, 'file');
  await perform(chosen.step, `Fix all like this (${chosen.fix.title})`);
  const left = problemsLike(problem, await analysed()).length;
  const fixed = left > 0 ? `${Math.max(0, alike - left).toLocaleString('en-US')} of ` : '';
  return `Fixed ${fixed}${countOf(alike, 'problem')}, ${files} changed: ${chosen.fix.title}`;
}
