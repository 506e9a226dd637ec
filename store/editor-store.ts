import { createStore, type StoreApi } from 'zustand';
import { caretAt, isSameSpan, type Change, type Selection } from '@/lib/editing/change';
import { ScriptDocument, type Mark } from '@/lib/editing/document';
import { History } from '@/lib/editing/history';
import { EMPTY_OUTLINE, outlineOf, type Outline } from '@/lib/editing/outline';
import { readTyping } from '@/lib/editing/typing';
import { MAX_FILE_BYTES } from '@/lib/files/text';
import type { Fix, LintProblem } from '@/lib/lint';
import type { AddonVersion } from '@/lib/script';
import { applyEdits, editBetween } from '@/lib/text/edits';
import { queueSave, saveNow } from './autosave-store';
import { declare, setAddonVersion } from './project-actions';
import { currentProject, useProject } from './project-store';
import { lintNow, readFiles, setText, useScripts } from './script-store';
import { useSettings } from './settings-store';

type EditorDocument = ScriptDocument<LintProblem>;

export interface EditorState {
  document: EditorDocument;
  selection: Selection;
  /** A new object asks the input to take the store's text and selection, and perhaps the focus. */
  placement: { focus: boolean };
  /** A new object asks the view to scroll to the cursor. */
  reveal: { centre: boolean; isAtStart?: boolean };
  /** Null until the first lint. */
  problems: readonly LintProblem[] | null;
  outline: Outline;
  canUndo: boolean;
  canRedo: boolean;
}

/** The end of the selection that moved last. */
export const cursorOf = ({ selection, reveal }: EditorState): number =>
  reveal.isAtStart ? selection.start : selection.end;

const LINT_DELAY_MS = 300;

/** The text that the crash screen can still hand back. */
export const lastEdited: { name: string; text: string | null } = { name: '', text: null };

function marksFor(problems: readonly LintProblem[]): Map<number, Mark<LintProblem>[]> {
  const marks = new Map<number, Mark<LintProblem>[]>();
  for (const problem of problems) {
    if (!marks.has(problem.line - 1)) marks.set(problem.line - 1, []);
    marks.get(problem.line - 1)!.push({ start: problem.column - 1, end: problem.endColumn - 1, payload: problem });
  }
  return marks;
}

/** One open file. Its text goes out to the linter and to autosave on timers, so a key press waits for neither. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  private readonly history = new History();
  private readonly projectId = currentProject().id;
  private lintTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly fileId: string,
    name: string,
    text: string,
    private readonly onRefusal: (message: string) => void,
  ) {
    Object.assign(lastEdited, { name, text });
    this.store = createStore<EditorState>(() => ({
      document: ScriptDocument.from(text, useSettings.getState().tabWidth),
      selection: caretAt(0),
      placement: { focus: false },
      reveal: { centre: false },
      problems: null,
      outline: EMPTY_OUTLINE,
      canUndo: false,
      canRedo: false,
    }));
  }

  get state(): EditorState {
    return this.store.getState();
  }

  get version(): AddonVersion {
    return currentProject().addonVersion;
  }

  /** Starts following the linter. Gives the function that stops it and saves. */
  connect(): () => void {
    const unsubscribe = useScripts.subscribe(() => this.takeProblems());
    this.lint();
    return () => {
      unsubscribe();
      this.lint();
      void saveNow();
    };
  }

  lint(): void {
    clearTimeout(this.lintTimer);
    if (useScripts.getState().status === 'ready') lintNow();
  }

  /** `shown` is all that the input now holds. */
  type(shown: string): void {
    const { document, selection } = this.state;
    if (shown === document.shown) return;
    const change = readTyping(document, shown, selection, this.version);
    this.commit(change, { typed: shown });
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

  undo(): void {
    this.show(this.history.undo(), {});
  }

  redo(): void {
    this.show(this.history.redo(), {});
  }

  moveTo(selection: Selection, focus: boolean): void {
    this.store.setState({ selection, placement: { focus }, reveal: { centre: true } });
  }

  goTo({ line, column }: { line: number; column: number }): void {
    const { start, row } = this.state.document.placeOfLine(line - 1);
    this.moveTo(caretAt(start + Math.min(column - 1, row.text.length)), true);
  }

  async applyFix(problem: LintProblem, offered: Fix): Promise<void> {
    const fix = this.currentFix(problem, offered);
    if (fix?.kind === 'declare') return declare(fix.declarations[0]);
    if (fix?.kind === 'version') return setAddonVersion(fix.addonVersion);
    if (fix?.kind !== 'edit') return;
    const { text } = this.state.document;
    const edit = editBetween(text, applyEdits(text, fix.edits));
    const only = fix.edits.length === 1 ? fix.edits[0] : edit;
    const cursor = edit.text.includes('\n') && fix.edits.length > 1 ? edit.start : only.start + only.text.length;
    this.commit({ edit, selection: caretAt(cursor) }, {});
    this.lint();
  }

  /** A fix's offsets only hold for the text that was linted, so after more typing it is looked for again. */
  private currentFix(problem: LintProblem, fix: Fix): Fix | undefined {
    const { document, problems } = this.state;
    if (useScripts.getState().linted.get(this.fileId) === document.text && problems?.includes(problem)) return fix;
    const line =
      document.chunks
        .flatMap((chunk) => chunk.rows)
        .findIndex((row) => row.marks.some((mark) => mark.payload === problem)) + 1;
    this.lint();
    const again = this.state.problems?.filter((each) => each.line === line && each.code === problem.code) ?? [];
    return again.flatMap((each) => each.fixes).find((each) => each.title === fix.title);
  }

  private commit(change: Change, source: { typed?: string; focus?: boolean }): void {
    const { document, selection } = this.state;
    const { start, end, text } = change.edit;
    if (document.bytesAfter(change.edit) > Math.max(document.bytes, MAX_FILE_BYTES)) {
      this.store.setState({ placement: { focus: false } });
      return this.onRefusal('That would take this file past the limit of 2 MB.');
    }
    if (text === document.text.slice(start, end)) {
      return this.store.setState({ selection: change.selection, placement: { focus: source.focus ?? false } });
    }
    this.history.record(document.text, selection, change, source.typed === undefined ? undefined : Date.now());
    this.show([change], source);
  }

  private show(changes: readonly Change[], { typed, focus = false }: { typed?: string; focus?: boolean }): void {
    if (changes.length === 0) return;
    const document = changes.reduce((result, { edit }) => result.apply(edit), this.state.document);
    this.store.setState({
      document,
      selection: changes[changes.length - 1].selection,
      // Touching the input while it holds the right text would break composition.
      placement: typed === document.shown ? this.state.placement : { focus },
      reveal: { centre: false },
      canUndo: this.history.canUndo,
      canRedo: this.history.canRedo,
    });
    lastEdited.text = document.text;
    setText(this.fileId, document.text);
    queueSave(this.projectId, this.fileId, document.text);
    clearTimeout(this.lintTimer);
    this.lintTimer = setTimeout(() => this.lint(), LINT_DELAY_MS);
  }

  private takeProblems(): void {
    const found = useScripts.getState().problems.get(this.fileId);
    const { document } = this.state;
    if (!found || useScripts.getState().linted.get(this.fileId) !== document.text) return;
    const problems = useSettings.getState().warningsOn
      ? found
      : found.filter((problem) => problem.severity === 'error');
    const files = readFiles();
    const cast = useProject.getState().characters.map(({ name }) => name);
    const outline = outlineOf(files.find(({ id }) => id === this.fileId)!.lines(), files, cast);
    this.store.setState({ problems, outline, document: document.withMarks(marksFor(problems)) });
  }
}
