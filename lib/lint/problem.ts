import type { AddonVersion, Spot } from '@/lib/script';
import { shifted, type Span, type TextEdit } from '@/lib/text/edits';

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
  | 'misread_syntax';

export interface DeclaredMember {
  kind: 'property' | 'method' | 'signal';
  name: string;
  type: string;
  params?: readonly { name: string; type: string }[];
}

export interface DeclaredGlobal {
  autoloadName: string;
  members: readonly DeclaredMember[];
}

/** An addition to the Game State. The global is created if the project lacks it. */
export interface Declaration {
  autoloadName: string;
  member?: DeclaredMember;
}

/** Does one of three things: edits the file, declares a name, or switches the project's addon version. */
export interface Fix {
  title: string;
  edits?: TextEdit[];
  declaration?: Declaration;
  addonVersion?: AddonVersion;
}

export interface Wording {
  code: ProblemCode;
  severity: Severity;
  message: string;
  /** Best first. */
  fixes: Fix[];
  /** Problems with the same subject are repeats of one name. */
  subject?: string;
  /** Left out when its line also has a problem with this code. */
  yieldsTo?: ProblemCode;
}

/** Lines and columns count from 1; `endColumn` is just past the range. */
export interface Finding extends Wording {
  line: number;
  column: number;
  endColumn: number;
}

export interface LintProblem extends Finding {
  fileId: string;
}

export type SeverityCounts = Record<Severity, number>;

export function countBySeverity(problems: readonly LintProblem[]): SeverityCounts {
  const error = problems.filter(({ severity }) => severity === 'error').length;
  return { error, warning: problems.length - error };
}

const MAX_FIXES = 3;
const MAX_QUOTE = 28;

export function findingAt(spot: Spot, span: Span, wording: Wording): Finding {
  return {
    line: spot.index + 1,
    column: span.start + 1,
    endColumn: span.end + 1,
    code: wording.code,
    severity: wording.severity,
    message: wording.message,
    fixes: wording.fixes.length > MAX_FIXES ? wording.fixes.slice(0, MAX_FIXES) : wording.fixes,
    subject: wording.subject,
    yieldsTo: wording.yieldsTo,
  };
}

/** A fix made of edits measured within one line. */
export const lineFix = (spot: Spot, title: string, ...edits: TextEdit[]): Fix => ({
  title,
  edits: edits.map((edit) => shifted(edit, spot.offset)),
});

/** Removes a line that repeats its neighbour. It is never the first line, so it takes the line break before it. */
export const deleteRepeatFix = (spot: Spot): Fix =>
  lineFix(spot, 'Delete the repeated line', { start: -1, end: spot.line.text.length, text: '' });

/** Offered only when the line is an exact copy of `first`, directly below it. */
export const deleteIfRepeat = (spot: Spot, first: Spot | undefined): Fix[] =>
  first?.index === spot.index - 1 && first.line.text === spot.line.text ? [deleteRepeatFix(spot)] : [];

export const switchVersionFix = (from: AddonVersion): Fix => {
  const addonVersion = from === 4 ? 3 : 4;
  return { title: `Switch project to version ${addonVersion}`, addonVersion };
};

/** Script text inside a message, cut short enough for a phone. */
export const quote = (text: string): string =>
  `"${text.length > MAX_QUOTE ? `${text.slice(0, MAX_QUOTE - 1).replace(/[\ud800-\udbff]$/, '')}…` : text}"`;

export const didYouMean = (near: readonly string[]): string =>
  near.length > 0 ? ` Did you mean ${quote(near[0])}?` : '';

/** What the compiler would refuse is only a warning where it does not look. */
export const refusalSeverity = (isCompiled: boolean): Severity => (isCompiled ? 'error' : 'warning');
