import type { LintProblem } from '@/lib/lint';
import type { Pausing } from '@/lib/pausing';
import { applyEdits, type TextEdit } from '@/lib/text/edits';

/** The problems that a file would have with another text. */
export type TrialLint = (text: string) => Pausing<readonly LintProblem[]>;

/** A file as it was linted, with all its problems, shown or not. */
export interface LintedText {
  text: string;
  found: readonly LintProblem[];
  lintWith: TrialLint;
}

export interface Outcome {
  ends(problem: LintProblem): boolean;
  /** The problems that only the edited text has. */
  fresh: readonly LintProblem[];
}

/** Names problems by their code and offset, so that those before and after some edits can be matched. */
function keysIn(text: string, toOriginal: (offset: number) => number): (problem: LintProblem) => string {
  const starts = [0];
  return ({ code, line, column }) => {
    while (starts.length < line) starts.push(text.indexOf('\n', starts[starts.length - 1]) + 1);
    return `${code} ${toOriginal(starts[line - 1] + column - 1)}`;
  };
}

/** What some edits, given in order, would do to the file's problems. All that an edit replaces or writes is one place. */
export function* tryEdits({ text, found, lintWith }: LintedText, edits: readonly TextEdit[]): Pausing<Outcome> {
  const settled = (offset: number): number =>
    edits.find(({ start, end }) => start <= offset && offset <= end)?.start ?? offset;
  const unedited = (offset: number): number =>
    edits.reduce((at, { start, end, text: written }) => {
      if (at <= start) return at;
      return Math.max(at - written.length, start) + end - start;
    }, offset);

  const edited = applyEdits(text, edits);
  const left = yield* lintWith(edited);
  const keyBefore = keysIn(text, settled);
  const keyAfter = keysIn(edited, (offset) => settled(unedited(offset)));
  const [before, after] = [new Set(found.map(keyBefore)), new Set(left.map(keyAfter))];
  return {
    ends: (problem) => !after.has(keyBefore(problem)),
    fresh: left.filter((problem) => !before.has(keyAfter(problem))),
  };
}
