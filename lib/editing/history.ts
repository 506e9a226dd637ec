import { applyEdits, sliceOf } from '@/lib/text/edits';
import type { Change, Selection } from './change';
import { followText } from './follow';

interface Reversible {
  redo: Change;
  undo: Change;
}

/** Edits of the text, or a step that changes more than this text and knows how to undo itself. */
type Entry<Step> = Reversible[] | { step: Step; selection: Selection };

/** The changes to apply, in order, or a step to run and perhaps the selection to end with. */
export type Replay<Step> = Change[] | { step: Step; selection?: Selection };

const BURST_PAUSE_MS = 1000;
const MAX_ENTRIES = 500;
/** More than the retyping of one name takes. */
const MAX_REWOUND = 30;

/** Undo and redo. An entry is one action, or one burst of typing, which a pause, a jump or a new line ends. */
export class History<Step = never> {
  private past: Entry<Step>[] = [];
  private future: Entry<Step>[] = [];
  private burst: { edits: Reversible[]; at: number; caret: number } | null = null;

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  /** `typedAt` is the time of a key press, and is left out for any other change. */
  record(text: string, selection: Selection, change: Change, typedAt?: number): void {
    const { edit } = change;
    const inverse = { start: edit.start, end: edit.start + edit.text.length, text: sliceOf(text, edit) };
    const { burst } = this;
    const continues =
      typedAt !== undefined &&
      burst &&
      typedAt - burst.at < BURST_PAUSE_MS &&
      edit.start <= burst.caret &&
      edit.end >= burst.caret;
    const edits = continues ? burst.edits : [];
    edits.push({ redo: change, undo: { edit: inverse, selection } });
    if (!continues) this.add(edits);
    this.burst =
      typedAt === undefined || edit.text.includes('\n') ? null : { edits, at: typedAt, caret: change.selection.end };
  }

  recordStep(step: Step, selection: Selection): void {
    this.add({ step, selection });
  }

  /**
   * Makes the history end at `earlier`, for a step that will undo to there, and gives the selection in that text. The
   * last entries go if they lead from it to `text`. Otherwise the way back is an entry of its own.
   */
  rewindTo(earlier: string, text: string, selection: Selection): Selection {
    let undone = text;
    for (let at = this.past.length - 1; at >= Math.max(0, this.past.length - MAX_REWOUND); at--) {
      const entry = this.past[at];
      if (!Array.isArray(entry)) break;
      undone = entry.reduceRight((result, { undo }) => applyEdits(result, [undo.edit]), undone);
      if (undone !== earlier) continue;
      this.past.length = at;
      return entry[0].undo.selection;
    }
    const back = followText(text, earlier, selection.end);
    this.record(text, selection, back);
    return back.selection;
  }

  undo(): Replay<Step> {
    const entry = this.move(this.past, this.future);
    return Array.isArray(entry) ? entry.map(({ undo }) => undo).reverse() : entry;
  }

  redo(): Replay<Step> {
    const entry = this.move(this.future, this.past);
    return Array.isArray(entry) ? entry.map(({ redo }) => redo) : { step: entry.step };
  }

  /** A copy to go back to, should a step fail. */
  copy(): History<Step> {
    return Object.assign(new History<Step>(), { past: [...this.past], future: [...this.future] });
  }

  private add(entry: Entry<Step>): void {
    if (this.past.push(entry) > MAX_ENTRIES) this.past.shift();
    this.future = [];
    this.burst = null;
  }

  private move(from: Entry<Step>[], to: Entry<Step>[]): Entry<Step> {
    const entry = from.pop();
    if (entry) to.push(entry);
    this.burst = null;
    return entry ?? [];
  }
}
