import { lineAround } from '@/lib/editing/change';
import type { Fix, LintProblem } from '@/lib/lint';
import type { Pausing } from '@/lib/pausing';
import { editsOf, type FixesOf } from '@/lib/problems';
import { applyEdits, editBetween, shifted, sliceOf, type TextEdit } from '@/lib/text/edits';
import { tryEdits, type LintedText } from './trial';

/** A slip of the thumb adds a few characters, or loses as many as a closing tag has. */
const MAX_SLIP = { added: 4, removed: 24 };
const WORD = /[\p{L}\p{N}_]/u;
const SIGN = /[^\p{L}\p{N}_]/u;

/**
 * The edit that would take back `edit`, which is about to be made to `text`. Where it goes on from what `earlier`
 * takes back, the two are one.
 */
export function takingBack(text: string, edit: TextEdit, earlier?: TextEdit): TextEdit {
  const run = earlier && earlier.start <= edit.end && edit.start <= earlier.end ? earlier : undefined;
  const start = Math.min(edit.start, run?.start ?? Infinity);
  const end = Math.max(edit.end, run?.end ?? 0);
  return {
    start,
    end: end + edit.text.length - (edit.end - edit.start),
    text: run ? text.slice(start, run.start) + run.text + text.slice(run.end, end) : sliceOf(text, edit),
  };
}

const NAMES: Record<string, string> = { '\t': 'the tab', ' ': 'the space', '\n': 'the line break' };

function titleOf(added: string, removed: string): string {
  const changed = added + removed;
  const name = NAMES[changed] ?? (/\s/.test(changed) ? undefined : `"${changed}"`);
  if (!name || (added && removed)) return 'Take back the last edit';
  return added ? `Remove ${name} just added` : `Put back ${name}`;
}

/** Any other reading is then a guess. */
const ledBy = (first: Fix, fixes: readonly Fix[]): readonly Fix[] => [
  first.isGuess ? { ...first, isGuess: false } : first,
  ...fixes.filter((fix) => fix !== first).map((fix) => ({ ...fix, isGuess: true })),
];

/** Of two fixes that change the same words in two places, as for a repeated cue, the one in what was just written. */
function newerTwin(text: string, written: TextEdit, fixes: readonly Fix[], fileId: string): Fix | undefined {
  const words = sliceOf(text, written);
  // A line break at either end of it leaves the line beyond as it was.
  const { start } = lineAround(text, written.start + Number(words.startsWith('\n')));
  const { end } = lineAround(text, Math.max(start, written.start + words.trimEnd().length));
  const single = fixes.flatMap((fix) => {
    const [edit, ...others] = editsOf(fix);
    if (edit?.fileId !== fileId || others.length > 0 || edit.start === edit.end) return [];
    return { fix, old: sliceOf(text, edit), isNew: start <= edit.start && edit.end <= end };
  });
  return single.find(({ isNew, old }) => isNew && single.some((other) => !other.isNew && other.old === old))?.fix;
}

/** Ranks each problem's fixes by the writer's last edit, which the linter never sees. `takeBack` would undo that edit. */
export function* fixesAfterEdit(linted: LintedText, fileId: string, takeBack: TextEdit): Pausing<FixesOf> {
  const { text, found } = linted;
  const edit = shifted(editBetween(sliceOf(text, takeBack), takeBack.text), takeBack.start);
  const [added, removed] = [sliceOf(text, edit), edit.text];
  const isSmall = added + removed !== '' && added.length <= MAX_SLIP.added && removed.length <= MAX_SLIP.removed;
  const outcome = isSmall && found.length > 0 ? yield* tryEdits(linted, [edit]) : undefined;

  /** The edit may have hidden a warning, which then comes back. */
  const isMended = (problem: LintProblem): boolean =>
    outcome !== undefined &&
    outcome.ends(problem) &&
    outcome.fresh.every(({ severity }) => severity === 'warning' && problem.severity === 'error');
  /** Added words are the writer's own, and a name that is shortened where others use it is being renamed. */
  const isSlip = ({ line }: LintProblem): boolean =>
    !WORD.test(added) && (SIGN.test(added + removed) || line === text.slice(0, edit.start).split('\n').length);
  const takesBack = (fix: Fix): boolean =>
    fix.kind === 'edit' &&
    fix.edits.every((each) => each.fileId === fileId) &&
    applyEdits(text, fix.edits) === applyEdits(text, [edit]);

  return (problem) => {
    const { fixes } = problem;
    if (!found.includes(problem)) return fixes;
    const own: Fix = { kind: 'edit', title: titleOf(added, removed), edits: [{ ...edit, fileId }], isGuess: true };
    const undoing = isMended(problem) ? (fixes.find(takesBack) ?? own) : undefined;
    const first = undoing && isSlip(problem) ? undoing : newerTwin(text, takeBack, fixes, fileId);
    const offered = undoing === own && !first ? [...fixes, own] : fixes;
    return first ? ledBy(first, offered) : offered;
  };
}
