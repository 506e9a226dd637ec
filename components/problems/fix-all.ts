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
  const changed = `${countOf(chosen.step.texts.length, 'file')} changed`;
  await perform(chosen.step, `Fix all like this, ${changed}`);
  const left = problemsLike(problem, await analysed()).length;
  const fixed = left > 0 ? `${Math.max(0, alike - left).toLocaleString('en-US')} of ` : '';
  const outcome = `Fixed ${fixed}${countOf(alike, 'problem')}, ${changed}.`;
  // Without a subject, a title may quote only the first of the lines.
  return problem.subject === '' ? outcome : `${chosen.fix.title}: ${outcome}`;
}
