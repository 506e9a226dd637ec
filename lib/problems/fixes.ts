import type { FileEdit, Fix, LintProblem } from '@/lib/lint';
import { countLeading, groupBy } from '@/lib/collections';
import type { Project, Script } from '@/lib/project';
import { changedLines, type LineChanges } from '@/lib/text/changed-lines';
import { applyEdits, shifted, sliceOf } from '@/lib/text/edits';

/** A problem's fixes as a screen offers them, best first. */
export type FixesOf = (problem: LintProblem) => readonly Fix[];

export const linterFixes: FixesOf = ({ fixes }) => fixes;

export const editsOf = (fix: Fix): readonly FileEdit[] =>
  fix.kind === 'edit' || fix.kind === 'declare' ? fix.edits : [];

const MAX_LINES = 10;
const MAX_FILES = 2;

function changesIn({ content: text, parts }: Script, edits: readonly FileEdit[]): LineChanges {
  // Where a line moves or changes its indent, its neighbours are what tell one result from another.
  const context = Number(edits.some((edit) => /[\n\t]/.test(sliceOf(text, edit) + edit.text)));
  const first = edits.reduce((least, { start }) => Math.min(least, start), Infinity);
  const last = edits.reduce((most, { end }) => Math.max(most, end), 0);
  const { offset, firstLine } = parts[Math.max(0, countLeading(parts, (part) => part.offset <= first) - 2)];
  const above = text.slice(offset, first).split('\n');
  const start = first - above.slice(-2).join('\n').length;
  const end = last + text.slice(last).split('\n', 2).join('\n').length;
  const before = text.slice(start, end);
  const after = applyEdits(
    before,
    edits.map((edit) => shifted(edit, -start)),
  );
  return changedLines(before, after, {
    context,
    maxLines: MAX_LINES,
    firstLine: firstLine + Math.max(1, above.length - 1),
  });
}

export interface FixResult {
  files: readonly { fileId: string; changes: LineChanges }[];
  /** How many more files it changes. */
  otherFiles: number;
}

/** What a fix would do to the project that it was made for. */
export function resultOf(fix: Fix, project: Project): FixResult {
  const edited = [...groupBy(editsOf(fix), ({ fileId }) => fileId)];
  const files = edited
    .slice(0, MAX_FILES)
    .map(([fileId, edits]) => ({ fileId, changes: changesIn(project.script(fileId)!, edits) }));
  return { files, otherFiles: edited.length - files.length };
}
