import type { Script } from '@/lib/project';
import type { FileContext } from '../analysis/analysis';
import type { ProblemCode, RenamedCue, Severity } from '../problem';
import type { Description } from '../rule';

export type { Description, DraftFix } from '../rule';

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
