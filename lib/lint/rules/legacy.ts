// What the rules that word their own findings need, until each has become an analysis and a handler.
import type { Spot } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found } from '../analysis/analysis';
import type { DraftFix, Handler } from '../handlers/handler';
import type { ProblemCode, Severity } from '../problem';

export type { DeclaredGlobal, DeclaredMember } from '@/lib/game';
export * from '../handlers/fixes';
export * from '../handlers/wording';

export type Fix = DraftFix;

export interface Wording {
  code: ProblemCode;
  severity: Severity;
  message: string;
  fixes: Fix[];
  subject?: string;
  yieldsTo?: ProblemCode;
  meantCue?: string;
}

export type WordedFinding = Found<'worded', { wording: Wording }>;
export type Finding = WordedFinding;

export const findingAt = (spot: Spot, span: Span, wording: Wording): WordedFinding => ({
  check: 'worded',
  spot,
  span,
  wording,
  refused: wording.severity === 'error',
  meantCue: wording.meantCue,
});

export const legacyHandler = ({ wording }: WordedFinding): Handler<WordedFinding> => ({
  code: wording.code,
  subject: () => wording.subject ?? '',
  describe: () => wording,
});

export const refusalSeverity = (isCompiled: boolean): Severity => (isCompiled ? 'error' : 'warning');
