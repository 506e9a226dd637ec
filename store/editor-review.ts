import type { StoreApi } from 'zustand';
import { oncePer } from '@/lib/collections';
import { marksFor } from '@/lib/editing/marks';
import { outlineOf, type Outline } from '@/lib/editing/outline';
import type { LintProblem } from '@/lib/lint';
import { createPacer, inSlices } from '@/lib/pacer';
import type { Pausing } from '@/lib/pausing';
import { linterFixes, type FixesOf } from '@/lib/problems';
import { needsBody, readLine } from '@/lib/script';
import type { TextEdit } from '@/lib/text/edits';
import { heldProblems } from '@/lib/writing/held';
import { fixesAfterEdit, takingBack } from '@/lib/writing/last-edit';
import type { LintedText } from '@/lib/writing/trial';
import type { EditorState } from './editor-state';
import { currentProject, useProject } from './project-store';
import type { Analysis } from './workspace-store';

interface Judgement {
  held: ReadonlySet<LintProblem>;
  fixesOf: FixesOf;
}

const AS_LINTED: Judgement = { held: new Set(), fixesOf: linterFixes };

/** Shows a file's analysis in its editor, in the light of what the writer is doing: the line being typed, and the last edit. */
export class EditorReview {
  /** Settles once the newest analysis is shown. */
  shown: Promise<void> = Promise.resolve();
  private analysis: Analysis | null = null;
  /** Its index, for as long as lint waits for it. */
  private typedLine: number | undefined;
  private takeBack: TextEdit | undefined;
  /** The cursor has only moved by typing since that edit, so the next key may lengthen it. */
  private isRunOpen = false;
  private judging: Pausing<Judgement | undefined> | undefined;

  constructor(
    private readonly fileId: string,
    private readonly store: StoreApi<EditorState>,
  ) {
    store.subscribe((state, previous) => {
      if (state.selection !== previous.selection) this.followCursor(state.document.text === previous.document.text);
    });
  }

  /** The writer has just made `edit` to `before`. */
  noteTyping(before: string, edit: TextEdit): void {
    this.takeBack = takingBack(before, edit, this.isRunOpen ? this.takeBack : undefined);
    this.isRunOpen = true;
    this.typedLine = this.cursorLine;
  }

  /** An undo, a fix or a change from elsewhere is no slip of the thumb. */
  forgetLastEdit(): void {
    this.takeBack = undefined;
  }

  /** Stops waiting for the line being typed. */
  release(): void {
    const wasWaiting = this.judging !== undefined || this.store.getState().isWaiting;
    this.typedLine = undefined;
    if (wasWaiting) this.take(this.analysis);
  }

  take(analysis: Analysis | null): void {
    this.analysis = analysis;
    this.judging = undefined;
    if (this.isCurrent(analysis)) this.shown = this.review(analysis!);
  }

  private get cursorLine(): number {
    const { document, selection } = this.store.getState();
    return document.placeAt(selection.end).index;
  }

  private isCurrent(analysis: Analysis | null): boolean {
    return analysis?.texts.get(this.fileId) === this.store.getState().document.text;
  }

  private followCursor(isMove: boolean): void {
    if (isMove) this.isRunOpen = false;
    const { typedLine } = this;
    if (typedLine === undefined) return;
    const line = this.cursorLine;
    if (line === typedLine || this.isBranchOverItsBody(line, typedLine)) this.typedLine = line;
    else this.release();
  }

  private isBranchOverItsBody(a: number, b: number): boolean {
    const { document } = this.store.getState();
    const [upper, lower] = [Math.min(a, b), Math.max(a, b)].map((index) => document.placeOfLine(index).row.text);
    return Math.abs(a - b) === 1 && lower.trim() === '' && needsBody(readLine(upper, currentProject().addonVersion));
  }

  private async review(analysis: Analysis): Promise<void> {
    const { project, names, reports } = analysis;
    const { problems } = reports.get(this.fileId)!;
    const cast = useProject.getState().characters.map(({ name }) => name);
    const outline = outlineOf(project.script(this.fileId)!, { project, names, cast, problems });
    const judging = (this.judging = analysis.withTrials(this.fileId, (linted) =>
      this.judge(linted, problems, outline),
    ));
    const judgement = await inSlices(
      judging,
      createPacer(),
      () => this.judging === judging && this.isCurrent(analysis),
    );
    if (this.judging !== judging) return this.judging && this.shown;
    // Trials give way to a newer lint, which is then reviewed in its turn.
    if (!this.isCurrent(analysis) || (!judgement && this.typedLine !== undefined)) return;
    this.judging = undefined;
    this.show(analysis, outline, judgement ?? AS_LINTED);
  }

  private *judge(linted: LintedText, problems: readonly LintProblem[], outline: Outline): Pausing<Judgement> {
    const { selection } = this.store.getState();
    const { takeBack } = this;
    const vocabulary = { outline, version: outline.code!.context.version };
    const held = yield* heldProblems(linted, selection.end, this.suspectsAmong(problems), vocabulary);
    if (!takeBack || held.size === problems.length) return { held, fixesOf: linterFixes };
    return { held, fixesOf: oncePer(yield* fixesAfterEdit(linted, this.fileId, takeBack)) };
  }

  /** The typed line's problems, and those elsewhere that it may have caused. One that is already marked there stays. */
  private suspectsAmong(problems: readonly LintProblem[]): LintProblem[] {
    const { document } = this.store.getState();
    const { typedLine } = this;
    if (typedLine === undefined || problems.length === 0) return [];
    const rows = document.chunks.flatMap((chunk) => chunk.rows);
    return problems.filter(
      ({ line, cause }) =>
        line - 1 === typedLine || !rows[line - 1].marks.some(({ payload }) => payload.cause === cause),
    );
  }

  private show({ reports }: Analysis, outline: Outline, { held, fixesOf }: Judgement): void {
    const report = reports.get(this.fileId)!;
    const problems = held.size > 0 ? report.problems.filter((problem) => !held.has(problem)) : report.problems;
    const counts = { ...report.counts };
    for (const { severity } of held) counts[severity]--;
    const document = this.store.getState().document.withMarks(marksFor(problems));
    this.store.setState({ problems, counts, isWaiting: held.size > 0, fixesOf, outline, document });
  }
}
