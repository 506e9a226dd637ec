import type { Vocabulary } from '@/lib/editing/completions';
import { lineAround } from '@/lib/editing/change';
import type { LintProblem, ProblemCode } from '@/lib/lint';
import type { Pausing } from '@/lib/pausing';
import { Continuations } from './continuations';
import { MAX_LINE_LENGTH } from './open-call';
import { tryEdits, type LintedText } from './trial';

const MAX_TRIALS = 24;

/** A continuation makes up its names, so it is not blamed for these. */
const OF_NAMES: readonly ProblemCode[] = ['unknown_member', 'unknown_jump'];

/** Whether a problem that a continuation brings could be the old one in another form, or be hiding it. */
const mayStandFor = (fresh: LintProblem, old: LintProblem): boolean =>
  !OF_NAMES.includes(fresh.code) && (fresh.severity === 'error' || fresh.code === old.code);

/**
 * Those of `suspects` that further typing at the cursor could end. It finishes the line in several ways and lints each,
 * so it knows no check by name.
 */
export function* heldProblems(
  linted: LintedText,
  cursor: number,
  suspects: readonly LintProblem[],
  vocabulary: Vocabulary,
): Pausing<Set<LintProblem>> {
  const held = new Set<LintProblem>();
  const { start, end } = lineAround(linted.text, cursor);
  if (suspects.length === 0 || end - start > MAX_LINE_LENGTH) return held;
  let trials = 0;
  for (const edits of new Continuations(linted.text, cursor, vocabulary).all(suspects)) {
    const { ends, fresh } = yield* tryEdits(linted, edits);
    for (const problem of suspects)
      if (ends(problem) && !fresh.some((each) => mayStandFor(each, problem))) held.add(problem);
    if (held.size === suspects.length || ++trials === MAX_TRIALS) break;
  }
  return held;
}
