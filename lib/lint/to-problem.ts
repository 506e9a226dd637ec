import { lazily } from '@/lib/collections';
import { asGuess } from './fixes';
import type { Fix, LintProblem } from './problem';
import type { DraftFix, FileContext, FileFinding } from './rule';

const MAX_FIXES = 3;

/** A rule may share one fix between many problems, and it may have thousands of edits. */
const placedFixes = new WeakMap<DraftFix, { fileId: string; origin: number; fix: Fix }>();

function placeFix(draft: DraftFix, fileId: string, origin: number): Fix {
  if (draft.kind !== 'edit' && draft.kind !== 'declare') return draft;
  const known = placedFixes.get(draft);
  if (known?.fileId === fileId && known.origin === origin) return known.fix;
  const edits = draft.edits.map(({ fileId: other, start, end, text }) =>
    other === undefined
      ? { fileId, start: start + origin, end: end + origin, text }
      : { fileId: other, start, end, text },
  );
  const fix = { ...draft, edits };
  placedFixes.set(draft, { fileId, origin, fix });
  return fix;
}

type Wording = Pick<LintProblem, 'message' | 'fixes' | 'choices'>;

function word({ rule, finding, origin }: FileFinding, context: FileContext): Wording {
  const { message, fixes, choices } = rule.describe(finding, context);
  const place = (fix: DraftFix): Fix => placeFix(fix, context.script.id, origin);
  const chosen = lazily(() => choices!.fixes().map((fix) => place(asGuess(fix))));
  return {
    message,
    fixes: fixes.slice(0, MAX_FIXES).map(place),
    choices: choices && {
      title: choices.title,
      get fixes(): readonly Fix[] {
        return chosen();
      },
    },
  };
}

export function toProblem(found: FileFinding, context: FileContext): LintProblem {
  const { rule, finding, line } = found;
  const fileId = context.script.id;
  const subject = rule.subject?.(finding) ?? '';
  let worded: Wording | undefined;
  return {
    fileId,
    line: line + 1,
    column: finding.span.start + 1,
    endColumn: finding.span.end + 1,
    code: rule.code,
    check: rule.check,
    severity: rule.severity?.(finding) ?? (finding.refused ? 'error' : 'warning'),
    subject,
    cause: `${rule.check} ${rule.variety?.(finding) ?? subject}`,
    get message(): string {
      return (worded ??= word(found, context)).message;
    },
    get fixes(): LintProblem['fixes'] {
      return (worded ??= word(found, context)).fixes;
    },
    get choices(): LintProblem['choices'] {
      return (worded ??= word(found, context)).choices;
    },
  };
}
