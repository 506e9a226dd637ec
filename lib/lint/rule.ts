import type { Names, Type } from '@/lib/game';
import type { Pausing } from '@/lib/pausing';
import type { Part, Project, Script } from '@/lib/project';
import type { PlayLine } from '@/lib/project/flow';
import type { Code, Line, LineKind, NumberedLine, TreeNode } from '@/lib/script';
import type { Span, TextEdit } from '@/lib/text/edits';
import type { CodeContext } from '@/lib/typing';
import type { CodeFault, CodeVisitors } from './code-rule';
import type { Fix, ProblemCode, RenamedCue, Severity } from './problem';
import type { RecoveredSection } from './recover';

/** What a check found, as facts with no wording. Its positions count from the start of its section, or of its file. */
export type Finding<Facts = unknown> = Facts & {
  where: NumberedLine;
  /** Within that line. */
  span: Span;
  /** The compiler refuses the file because of it, which makes it an error. */
  refused?: boolean;
  /** The line as it was meant. Whatever comes of its missing cue, import or `using` is then left out. */
  meant?: Pick<Line, 'kind' | 'name'>;
  /** The line above it whose slip would explain it. */
  under?: NumberedLine;
  /** It is about a character that the game cannot read. */
  isOddCharacter?: boolean;
};

/** A generator with much to do also yields `undefined`, which lets lint pause. */
export type FindingStream<Facts> = Iterable<Finding<Facts> | undefined>;

export type Findings<Facts> = Finding<Facts> | FindingStream<Facts> | false | null | undefined;

export type { CodeContext };

/** With the section's text, this is all that its findings depend on. */
export interface SectionContext extends CodeContext {
  section: RecoveredSection;
}

/** Of the project, a rule may read this file, those that it imports, and those that import it. */
export interface FileContext extends CodeContext {
  project: Project;
  script: Script;
  /** By the position of their parts. */
  sections: readonly RecoveredSection[];
  cast: readonly string[];
  /** Those of this file and of the files linked to it. */
  renamedCues: readonly RenamedCue[];
  /** What the rules for code find in an expression, so that a fix can be tried. `subject` is given in a `when`. */
  walkCode(code: Code, context: CodeContext, subject?: Type): readonly CodeFault[];
}

/** Beside each kind of line, a rule can ask for any line that has one of these. */
export type LineFeature =
  | 'withSpeaker'
  | 'withJump'
  | 'withTags'
  | 'withCode'
  | 'withPercent'
  | 'withSigns'
  | 'withConditionTag'
  | 'withLabels'
  | 'withId'
  | 'withComputedJump'
  | 'withLongSpeaker'
  | 'withSignInSpeaker'
  | 'withFaultyCode';

type DirectiveKind = 'import' | 'using';

/** `position` is the node's among its section's nodes. */
export type NodeVisitors<Result> = {
  [Topic in Exclude<LineKind, 'blank' | 'comment' | DirectiveKind> | 'narration' | LineFeature]?: (
    node: TreeNode,
    context: SectionContext,
    position: number,
  ) => Result;
};

export type SectionVisitor<Facts> = (context: SectionContext) => Findings<Facts>;

export type Visitors<Facts> = NodeVisitors<Findings<Facts>> & {
  /** A line past the limit goes to `overlong` alone. */
  [Kind in DirectiveKind | 'overlong']?: (where: NumberedLine, context: SectionContext) => Findings<Facts>;
} & {
  /** A faulty section has a slip in its tree, an indent of spaces or a loose bracket. */
  [Kind in 'section' | 'taggedSection' | 'faultySection']?: SectionVisitor<Facts>;
};

export type Counts = ReadonlyMap<string, number>;

/** What only the whole project can settle: the walk counts keys, and their totals are judged. */
export interface Survey {
  keys?: NodeVisitors<string | readonly string[] | false | undefined>;
  /** In place of `keys`, for what the reader has already counted. */
  counts?(section: RecoveredSection): Counts;
  /** Leaves out the second versions of files, which the game does not get. */
  isOfGameOnly?: boolean;
  /** A verdict for each key that is at fault. It runs after most edits. */
  judge(totals: Counts, known: { names: Names; cast: readonly string[] }): Pausing<ReadonlyMap<string, string>>;
}

/** What the walks gathered for one rule in one file. */
export interface Gathered {
  /** The lines that its `leads` picked out, in order. */
  leads: readonly PlayLine[];
  /** Those of its survey, and the parts that hold one of their keys. */
  verdicts: ReadonlyMap<string, string>;
  parts: readonly Part[];
}

/** An edit with no `fileId` is measured like its finding. */
export type DraftFix = Fix<TextEdit & { fileId?: string }>;

export interface Description {
  message: string;
  /** Best first. Only the first three are offered. */
  fixes: readonly DraftFix[];
  /** Where the writer may have meant any of many things, a fix for each. */
  choices?: { title: string; fixes(): readonly DraftFix[] };
}

/** One check: how it is found, and how it is worded and fixed. */
export interface Rule<Facts = unknown> {
  /** Ignores are stored by it, so a released name never changes. */
  check: string;
  code: ProblemCode;
  /** Run once for each text of a section and each scope. */
  on?: Visitors<Facts>;
  /** For the parts of code that compiles. Lines with the same expression share what these find. */
  onCode?: CodeVisitors<{ span: Span }>;
  /** Settles a finding of `onCode` by its own line, or drops it. */
  inLine?(finding: Finding<Facts>): Finding<Facts> | false;
  /** Picks out the lines that only the whole file can judge, so that `onFile` needs no walk. With none, it is not run. */
  leads?: NodeVisitors<boolean>;
  survey?: Survey;
  /** Runs again when anything in its context changes, so after every edit of the file. */
  onFile?(context: FileContext, gathered: Gathered): Findings<Facts>;
  /** Without it, a finding is an error when the compiler refuses it. */
  severity?(finding: Finding<Facts>): Severity;
  subject?(finding: Finding<Facts>): string;
  /** Tells apart the causes of a check that has no subject. */
  variety?(finding: Finding<Facts>): string;
  /** True for a finding on the same line that the hiding table takes for its echo, and that has a cause of its own after all. */
  leaves?(finding: Finding<Facts>, echo: Finding, echoCheck: string): boolean;
  /** The same, on any line, told by the rule of the echo. */
  outlives?(finding: Finding<Facts>, cause: Finding): boolean;
  /** Its wording reads files that are not linked to its own, so it is worded anew after any edit. */
  describesProject?: boolean;
  /** Only this may be slow, since it runs only for the problems that are shown. */
  describe(finding: Finding<Facts>, context: FileContext): Description;
}

export interface RuleFinding {
  rule: Rule;
  finding: Finding;
}

/** A finding at its place in a file. */
export interface FileFinding extends RuleFinding {
  /** Counted from 0 in the file. */
  line: number;
  part: Part;
  /** Where in the file the finding's own offsets start. */
  origin: number;
}
