import { createStore, type StoreApi } from 'zustand';
import { caretAt, isSameSpan, type Change, type Selection } from '@/lib/editing/change';
import { ScriptDocument } from '@/lib/editing/document';
import { followText, restoreCursor } from '@/lib/editing/follow';
import { History, type Replay } from '@/lib/editing/history';
import { cursorAfterFix, findFixAgain, lineOfMark } from '@/lib/editing/marks';
import { EMPTY_OUTLINE } from '@/lib/editing/outline';
import { readTyping } from '@/lib/editing/typing';
import { MAX_FILE_BYTES } from '@/lib/files/text';
import type { Fix, LintProblem } from '@/lib/lint';
import type { FileSummary } from '@/lib/model/records';
import { linterFixes } from '@/lib/problems';
import type { AddonVersion } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { saveNow } from './autosave-store';
import { EditorReview } from './editor-review';
import type { EditorState } from './editor-state';
import { stepForFix } from './fix-actions';
import { currentProject } from './project-store';
import { useSettings } from './settings-store';
import type { Step } from './step';
import { analysed, linted, lintNow, setText, useWorkspace, type Analysis } from './workspace-store';

/** The end of the selection that moved last. */
export const cursorOf = ({ selection, reveal }: EditorState): number =>
  reveal.isAtStart ? selection.start : selection.end;

/** The text that the crash screen can still hand back. */
export const lastEdited: { name: string; text: string | null } = { name: '', text: null };

/** One open file: its cursor, its marks and its undo history. The workspace owns the text, and lints and saves it. */
export class Editor {
  readonly fileId: string;
  readonly store: StoreApi<EditorState>;
  private readonly review: EditorReview;
  private history = new History<Step>();
  private runningSteps = 0;

  constructor(
    { id, name, cursor }: Pick<FileSummary, 'id' | 'name' | 'cursor'>,
    text: string,
    private readonly onRefusal: (message: string) => void,
  ) {
    this.fileId = id;
    Object.assign(lastEdited, { name, text });
    this.store = createStore<EditorState>(() => ({
      document: ScriptDocument.from(text, useSettings.getState().tabWidth),
      selection: caretAt(restoreCursor(text, cursor)),
      placement: { focus: false },
      reveal: { centre: true },
      problems: null,
      counts: null,
      isWaiting: false,
      fixesOf: linterFixes,
      outline: EMPTY_OUTLINE,
      canUndo: false,
      canRedo: false,
    }));
    this.review = new EditorReview(id, this.store);
  }

  get state(): EditorState {
    return this.store.getState();
  }

  get version(): AddonVersion {
    return currentProject().addonVersion;
  }

  /** Starts following the workspace. Gives the function that stops it and saves. */
  connect(): () => void {
    const unsubscribe = useWorkspace.subscribe(({ texts, analysis }, previous) => {
      this.takeText(texts.get(this.fileId));
      if (analysis !== previous.analysis) this.review.take(analysis);
    });
    this.takeText(useWorkspace.getState().texts.get(this.fileId));
    this.review.take(useWorkspace.getState().analysis);
    return () => {
      unsubscribe();
      this.review.take(null);
      lintNow();
      void saveNow();
    };
  }

  /** `shown` is all that the input now holds. */
  type(shown: string): void {
    const { document, selection } = this.state;
    if (shown === document.shown) return;
    this.commit(readTyping(document, shown, selection, this.version), { typed: shown });
  }

  /** The input's own selection, which is kept out of the middle of a tab. */
  select(shown: Selection): void {
    const { document, selection } = this.state;
    const toText = (offset: number, was: number): number =>
      document.fromShown(offset, offset < document.toShown(was) ? Math.floor : Math.ceil);
    const next = { start: toText(shown.start, selection.start), end: toText(shown.end, selection.end) };
    if (!isSameSpan(next, selection))
      this.store.setState({ selection: next, reveal: { centre: false, isAtStart: next.end === selection.end } });
    if (shown.start === shown.end && document.toShown(next.start) !== shown.start)
      this.store.setState({ placement: { focus: false } });
  }

  /** A snippet, chip or completion: one undo step, with the keyboard kept up. */
  act(action: (text: string, selection: Selection, version: AddonVersion) => Change): void {
    const { document, selection } = this.state;
    this.commit(action(document.text, selection, this.version), { focus: true });
  }

  /** Like `redo`, it rejects when a step is refused, and then changes nothing. */
  undo(): Promise<void> {
    return this.replay(
      () => this.history.undo(),
      (step) => step.undo(),
    );
  }

  redo(): Promise<void> {
    return this.replay(() => this.history.redo());
  }

  /** Applies a step, whatever it changes, as one entry of the history. */
  perform(step: Step, cursor?: number): Promise<void> {
    return this.replay(() => {
      const { document, selection } = this.state;
      const earlier = step.earlier?.fileId === this.fileId ? step.earlier : undefined;
      this.history.recordStep(
        step,
        earlier ? this.history.rewindTo(earlier.from, document.text, selection) : selection,
      );
      return { step, selection: cursor === undefined ? undefined : caretAt(cursor) };
    });
  }

  /** A fix's offsets only hold for the text that was linted, so after more typing it is looked for again. */
  async applyFix(problem: LintProblem, fix: Fix): Promise<void> {
    const line = lineOfMark(this.state.document, problem);
    const { problems } = (await this.reviewed()).reports.get(this.fileId)!;
    const current = findFixAgain(problems, this.state.fixesOf, { problem, fix }, line);
    await this.perform(stepForFix(current.problem, current.fix), cursorAfterFix(current.fix, this.fileId));
  }

  /** The analysis of the text as it is now, once the editor shows it. */
  async reviewed(): Promise<Analysis> {
    const analysis = await analysed();
    await this.review.shown;
    return analysis;
  }

  /** Lints at once, and holds nothing back for the line being typed. */
  showAllProblems(): void {
    this.review.release();
    lintNow();
  }

  moveTo(selection: Selection, focus: boolean): void {
    this.store.setState({ selection, placement: { focus }, reveal: { centre: true } });
  }

  /** Both count from 1. */
  goTo({ line, column }: { line: number; column: number }): void {
    this.moveTo(caretAt(this.state.document.offsetOf(line - 1, column - 1)), true);
  }

  private commit(change: Change, source: { typed?: string; focus?: boolean }): void {
    const { document, selection } = this.state;
    if (document.bytesAfter(change.edit) > Math.max(document.bytes, MAX_FILE_BYTES)) {
      this.store.setState({ placement: { focus: false } });
      return this.onRefusal('That would take this file past the limit of 2 MB.');
    }
    if (change.edit.text === sliceOf(document.text, change.edit)) {
      return this.store.setState({ selection: change.selection, placement: { focus: source.focus ?? false } });
    }
    this.history.record(document.text, selection, change, source.typed === undefined ? undefined : Date.now());
    this.show([change], source);
    this.review.noteTyping(document.text, change.edit);
    setText(this.fileId, this.state.document.text);
  }

  private async replay(take: () => Replay<Step>, run = (step: Step): Promise<void> => step.apply()): Promise<void> {
    const [history, { text }] = [this.history.copy(), this.state.document];
    const taken = take();
    if (Array.isArray(taken)) {
      this.review.forgetLastEdit();
      this.show(taken);
      if (taken.length > 0) setText(this.fileId, this.state.document.text);
      return;
    }
    this.runningSteps++;
    try {
      const stored = run(taken.step);
      this.showHistory();
      if (taken.selection && this.state.document.text !== text) this.moveTo(taken.selection, false);
      await stored;
      await linted();
    } catch (error) {
      // Typing that came before the refusal was measured in a text that no entry leads to any more.
      this.history = this.state.document.text === text ? history : new History();
      this.showHistory();
      throw error;
    } finally {
      this.runningSteps--;
    }
  }

  private showHistory(): void {
    this.store.setState({ canUndo: this.history.canUndo, canRedo: this.history.canRedo });
  }

  private show(changes: readonly Change[], { typed, focus = false }: { typed?: string; focus?: boolean } = {}): void {
    if (changes.length === 0) return;
    const document = changes.reduce((result, { edit }) => result.apply(edit), this.state.document);
    lastEdited.text = document.text;
    this.store.setState({
      document,
      selection: changes[changes.length - 1].selection,
      // Touching the input while it holds the right text would break composition.
      placement: typed === document.shown ? this.state.placement : { focus },
      reveal: { centre: false },
      canUndo: this.history.canUndo,
      canRedo: this.history.canRedo,
    });
  }

  /** A change that was made elsewhere is an entry too, so that those before it can still be undone. */
  private takeText(text: string | undefined): void {
    const { document, selection } = this.state;
    if (text === undefined || text === document.text) return;
    const change = followText(document.text, text, selection.end);
    if (this.runningSteps === 0) this.history.record(document.text, selection, change);
    this.review.forgetLastEdit();
    this.show([change]);
  }
}
