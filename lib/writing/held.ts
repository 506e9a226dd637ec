import type { Vocabulary } from '@/lib/editing/completions';
import { lineAround } from '@/lib/editing/change';
import type { LintProblem, ProblemCode } from '@/lib/lint';
import type { Pausing } from '@/lib/pausing';
import { Continuations } from './continuations';
import { MAX_LINE_LENGTH } from './open-call';
import { tryEdits, type LintedText } from './trial';

const MAX_TRIALS = 24;
const ONLY_WORDS = /^[\w ]*$/;

/** A continuation makes up its names. What it does to types and to the flow is chance too. */
const OF_NAMES: readonly ProblemCode[] = ['unknown_member', 'unknown_jump', 'missing_using'];
const BY_CHANCE: readonly ProblemCode[] = ['wrong_type', 'broken_flow'];
const UNREADABLE: readonly ProblemCode[] = ['unbalanced_bracket', 'invalid_syntax'];

/** Whether a problem that a continuation brings could be the old one in another form, or be hiding it. */
function mayStandFor({ code, severity }: LintProblem, old: LintProblem): boolean {
  if (OF_NAMES.includes(code)) return false;
  if (BY_CHANCE.includes(code)) return code === old.code;
  // A line that can be read at last may have warnings of its own.
  return severity === 'error' || !UNREADABLE.includes(old.code);
}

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
  const line = linted.text.slice(0, start).split('\n').length;
  const typed = linted.text.slice(start, cursor).trimEnd();
  // More words after "=>END" only make the linter less sure that it was meant as code. A speaker does wait for words.
  const isBehind = (problem: LintProblem): boolean =>
    problem.code === 'misread_syntax' &&
    problem.line === line &&
    problem.endColumn <= typed.length &&
    !typed.endsWith(':');
  let trials = 0;
  for (const edits of new Continuations(linted.text, cursor, vocabulary).all(suspects)) {
    const isWords = edits.every(({ text }) => ONLY_WORDS.test(text));
    const tried = suspects.filter((problem) => !held.has(problem) && !(isWords && isBehind(problem)));
    if (tried.length === 0) continue;
    const { ends, fresh } = yield* tryEdits(linted, edits);
    for (const problem of tried)
      if (ends(problem) && !fresh.some((each) => mayStandFor(each, problem))) held.add(problem);
    if (held.size === suspects.length || ++trials === MAX_TRIALS) break;
  }
  return held;
}
