import { choose } from '@/components/ui/questions';
import type { LintProblem } from '@/lib/lint';
import { countOf } from '@/lib/text/words';
import { fixesForAllLike, problemsLike, type FixForAll } from '@/store/fix-actions';
import type { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';

function labelOf({ fix, uses, step: { texts } }: FixForAll): string {
  return `${fix.title}\n${countOf(uses, 'use')}${texts.length > 0 ? ` in ${countOf(texts.length, 'file')}` : ''}`;
}

/** Asks which fix, where there is a choice, and makes it through `perform`. Gives what came of it, unless cancelled. */
export async function fixAllLike(
  problem: LintProblem,
  perform: (step: Step) => Promise<void>,
): Promise<string | undefined> {
  const offers = await fixesForAllLike(problem);
  const choices = offers.map((offer) => ({ label: labelOf(offer), value: offer }));
  const chosen = offers.length > 1 ? await choose('Fix all like this', choices) : offers[0];
  if (!chosen) return undefined;
  await perform(chosen.step);
  const changed = chosen.step.texts.length;
  const left = problemsLike(problem, await analysed()).length;
  return [
    // Without a subject, a title quotes only the first of the lines.
    problem.subject !== '' && `${chosen.fix.title}:`,
    changed > 0 ? `${countOf(changed, 'file')} changed.` : 'no file needed a change.',
    left > 0 && `${left.toLocaleString('en-US')} like it ${left === 1 ? 'is' : 'are'} left.`,
  ]
    .filter(Boolean)
    .join(' ');
}
