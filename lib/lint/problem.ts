import type { DeclaredMember } from '@/lib/game';
import type { AddonVersion } from '@/lib/script';
import type { TextEdit } from '@/lib/text/edits';

export type Severity = 'error' | 'warning';

export type ProblemCode =
  | 'unknown_jump'
  | 'duplicate_cue'
  | 'over_indent'
  | 'orphan_branch'
  | 'unbalanced_bracket'
  | 'unknown_member'
  | 'space_indent'
  | 'invalid_syntax'
  | 'misread_syntax'
  | 'wrong_type'
  | 'missing_using'
  | 'broken_flow'
  | 'misspelt_name';

/** An addition to the Game State. The global is created if the project lacks it. */
export interface Declaration {
  autoloadName: string;
  member?: DeclaredMember;
}

/** Offsets count from the start of that file. */
export interface FileEdit extends TextEdit {
  fileId: string;
}

/** A cue that the writer has just given another name. */
export interface RenamedCue {
  fileId: string;
  from: string;
  to: string;
}

export type Fix<Edit = FileEdit> = {
  title: string;
  /** The evidence leaves more than one reading, so the writer must choose it. Only a sure fix is applied unseen. */
  isGuess?: boolean;
  /** Names what it does, where the title differs from place to place. Fix all spreads one remedy; the default is the title. */
  remedy?: string;
  /** The rename that it completes, so that the two can be undone as one. */
  follows?: RenamedCue;
} & (
  | { kind: 'edit'; edits: readonly Edit[] }
  | { kind: 'declare'; declarations: readonly Declaration[]; edits: readonly Edit[] }
  | { kind: 'shortcut'; autoloadName: string }
  | { kind: 'version'; addonVersion: AddonVersion }
);

export interface LintProblem {
  fileId: string;
  /** Lines and columns count from 1; `endColumn` is just past the range. */
  line: number;
  column: number;
  endColumn: number;
  code: ProblemCode;
  /** The stable name of the check, under its code. */
  check: string;
  severity: Severity;
  /** The name that the problem is about. Empty where it is about no name. */
  subject: string;
  /** The same for all the problems of one check and subject, or variety. */
  cause: string;
  /** Worded when it is first read, like `fixes`: a screen shows only a few of a project's problems. */
  readonly message: string;
  /** Best first. */
  readonly fixes: readonly Fix[];
  /** A longer list of guesses to pick from, such as one for each cue. It is worked out when it is first read. */
  readonly choices?: { title: string; readonly fixes: readonly Fix[] };
}
