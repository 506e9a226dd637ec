import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import { UserError } from '@/lib/model/user-error';
import type { Step } from './step';

interface Entry {
  step: Step;
  title: string;
}

interface StepHistoryState {
  past: readonly Entry[];
  future: readonly Entry[];
  /** What last happened, for the writer to read. */
  news: string | null;
}

/** The steps made on one visit to a screen that has no Editor to keep them. */
export class StepHistory {
  readonly store: StoreApi<StepHistoryState> = createStore<StepHistoryState>(() => ({
    past: [],
    future: [],
    news: null,
  }));
  /** A quick second Undo waits for the first, and so takes the step before it. */
  private readonly turns = new Mutex();

  /** One with no title, as a form's plain Save, takes its turn but is not offered for Undo. */
  perform(step: Step, title?: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      await step.apply();
      if (title === undefined) return;
      this.store.setState(({ past }) => ({ past: [...past, { step, title }], future: [], news: `Done: ${title}` }));
    });
  }

  /** Words the last step's outcome more fully than its title could beforehand. */
  report(news: string): void {
    this.store.setState({ news });
  }

  undo(): Promise<void> {
    return this.move('past', 'future', 'Undone', (step) => step.undo());
  }

  redo(): Promise<void> {
    return this.move('future', 'past', 'Redone', (step) => step.apply());
  }

  /** Lets go of the steps next in line that other changes have overtaken, so that no button offers what would be refused. */
  dropOvertaken(): Promise<void> {
    return this.turns.runExclusive(() => {
      const was = this.store.getState();
      const past = was.past.slice(0, was.past.findLastIndex(({ step }) => step.canUndo) + 1);
      const future = was.future.slice(0, was.future.findLastIndex(({ step }) => step.canRedo) + 1);
      if (past.length + future.length === was.past.length + was.future.length) return;
      const [done, undone] = [past.at(-1), future.at(-1)];
      const news = done ? `Done: ${done.title}` : undone ? `Undone: ${undone.title}` : null;
      this.store.setState({ past, future, news });
    });
  }

  private move(
    from: 'past' | 'future',
    to: 'past' | 'future',
    verb: string,
    run: (step: Step) => Promise<void>,
  ): Promise<void> {
    return this.turns.runExclusive(async () => {
      const { [from]: sources, [to]: targets } = this.store.getState();
      const entry = sources.at(-1);
      if (!entry) return;
      const rest = { [from]: sources.slice(0, -1) };
      try {
        await run(entry.step);
      } catch (error) {
        // A step that later edits have overtaken would block those before it for good.
        if (error instanceof UserError)
          this.store.setState({ ...rest, news: `Not ${verb.toLowerCase()}: ${entry.title}` });
        throw error;
      }
      this.store.setState({ ...rest, [to]: [...targets, entry], news: `${verb}: ${entry.title}` });
    });
  }
}
