import type { Selection } from '@/lib/editing/change';
import type { ScriptDocument } from '@/lib/editing/document';
import type { Outline } from '@/lib/editing/outline';
import type { LintProblem } from '@/lib/lint';
import type { FixesOf, ProblemTally } from '@/lib/problems';

export interface EditorState {
  /** A view of the workspace's text. */
  document: ScriptDocument<LintProblem>;
  selection: Selection;
  /** A new object asks the input to take the store's text and selection, and perhaps the focus. */
  placement: { focus: boolean };
  /** A new object asks the view to scroll to the cursor. */
  reveal: { centre: boolean; isAtStart?: boolean };
  /** Both are null until the first lint, and leave out what is held back for the line being typed. */
  problems: readonly LintProblem[] | null;
  counts: ProblemTally | null;
  /** Some problem is held back. */
  isWaiting: boolean;
  fixesOf: FixesOf;
  outline: Outline;
  canUndo: boolean;
  canRedo: boolean;
}
