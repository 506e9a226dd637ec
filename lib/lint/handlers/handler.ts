import type { Script } from '@/lib/project';
import type { TextEdit } from '@/lib/text/edits';
import type { FileContext } from '../analysis/analysis';
import type { Fix, ProblemCode, Severity } from '../problem';

/** An edit with no `fileId` is measured like its finding: from the start of the section, or of the file. */
export type DraftFix = Fix<TextEdit & { fileId?: string }>;

export interface Description {
  message: string;
  /** Best first. Only the first three are offered. */
  fixes: readonly DraftFix[];
}

/** A cue that the writer has just given another name. */
export interface RenamedCue {
  fileId: string;
  from: string;
  to: string;
}

export interface HandlerContext extends FileContext {
  script: Script;
  renamedCues: readonly RenamedCue[];
}

/** Words one check's findings. Only `describe` may be slow, since it runs only for the problems that are shown. */
export interface Handler<Finding> {
  code: ProblemCode;
  /** Without it, a finding is an error when the compiler refuses it. */
  severity?(finding: Finding): Severity;
  subject?(finding: Finding): string;
  /** Tells apart the causes of a check that has no subject. */
  variety?(finding: Finding): string;
  describe(finding: Finding, context: HandlerContext): Description;
}

export type Handlers<Finding extends { check: string }> = {
  [Check in Finding['check']]: Handler<Finding & { check: Check }>;
};
