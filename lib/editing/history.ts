import { sliceOf } from '@/lib/text/edits';
import type { Change, Selection } from './change';

interface Step {
  redo: Change;
  undo: Change;
}

const BURST_PAUSE_MS = 1000;
const MAX_ENTRIES = 500;

/** Undo and redo. An entry is one action, or one burst of typing, which a pause, a jump or a new line ends. */
export class History {
  private readonly past: Step[][] = [];
  private future: Step[][] = [];
  private burst: { at: number; caret: number } | null = null;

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
    const step = { redo: change, undo: { edit: inverse, selection } };
    const { burst } = this;
    const continues =
      typedAt !== undefined &&
      burst &&
      typedAt - burst.at < BURST_PAUSE_MS &&
      edit.start <= burst.caret &&
      edit.end >= burst.caret;
    if (continues) this.past[this.past.length - 1].push(step);
    else if (this.past.push([step]) > MAX_ENTRIES) this.past.shift();
    this.burst =
      typedAt === undefined || edit.text.includes('\n') ? null : { at: typedAt, caret: change.selection.end };
    this.future = [];
  }

  /** The changes to apply, in order. */
  undo(): Change[] {
    return this.move(this.past, this.future)
      .map((step) => step.undo)
      .reverse();
  }

  redo(): Change[] {
    return this.move(this.future, this.past).map((step) => step.redo);
  }

  private move(from: Step[][], to: Step[][]): Step[] {
    const entry = from.pop();
    if (entry) to.push(entry);
    this.burst = null;
    return entry ?? [];
  }
}
