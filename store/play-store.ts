import { createStore, type StoreApi } from 'zustand';
import {
  answerPlay,
  reopenPlay,
  stageOf,
  startPlay,
  type Answer,
  type Condition,
  type PlayState,
  type Stage,
  type Truths,
} from '@/lib/play';
import type { Analysis } from './workspace-store';

/** The first transcript entry that the writer has yet to read. The screen goes there only while it is new. */
export interface Unread {
  from: number;
  isNew: boolean;
}

export interface PlaySessionState {
  /** Empty until a start cue is chosen. */
  history: readonly PlayState[];
  remembered: ReadonlyMap<string, { text: string; holds: boolean }>;
  unread: Unread;
}

const asksTheSame = (a: PlayState, b: PlayState): boolean =>
  a.path.length === b.path.length && a.isPicked === b.isPicked && a.truths.size === b.truths.size;

/** One visit to the Play screen. Remembered answers last through Back and Restart. */
export class PlaySession {
  readonly store: StoreApi<PlaySessionState> = createStore<PlaySessionState>(() => ({
    history: [],
    remembered: new Map(),
    unread: { from: 0, isNew: true },
  }));
  readonly stage: Stage;
  private cue: string | null = null;

  constructor(
    { project, reports }: Pick<Analysis, 'project' | 'reports'>,
    readonly fileId: string,
  ) {
    this.stage = stageOf(project, fileId, (id) => reports.get(id)!.problems);
  }

  private get truths(): Truths {
    return new Map([...this.store.getState().remembered].map(([key, { holds }]) => [key, holds]));
  }

  start(cue: string | null): void {
    this.cue = cue;
    this.restart();
  }

  restart(): void {
    this.show([startPlay(this.stage, this.fileId, this.cue, this.truths)], 0);
  }

  answer(answer: Answer): void {
    const { history } = this.store.getState();
    this.moveOn([...history, answerPlay(this.stage, history[history.length - 1], answer, this.truths)]);
  }

  decide({ key, text }: Condition, holds: boolean, remember: boolean): void {
    if (remember)
      this.store.setState(({ remembered }) => ({ remembered: new Map(remembered).set(key, { text, holds }) }));
    this.answer({ type: 'truth', key, holds });
  }

  /** The prompt on screen asks again, as do those that Back leads to. */
  forget(key: string): void {
    const { history, remembered } = this.store.getState();
    this.store.setState({ remembered: new Map([...remembered].filter(([other]) => other !== key)) });
    const { truths } = this;
    const reopened = history.map((state) => reopenPlay(this.stage, state, key, truths));
    this.moveOn(reopened.filter((state, at) => at === 0 || !asksTheSame(reopened[at - 1], state)));
  }

  /** From the first step, this goes back to the choice of cue. */
  back(): void {
    const history = this.store.getState().history.slice(0, -1);
    this.show(history, history.at(-1)?.transcript.length ?? 0);
  }

  private moveOn(history: readonly PlayState[]): void {
    const { history: before, unread } = this.store.getState();
    const read = before[before.length - 1].transcript.length;
    if (history[history.length - 1].transcript.length > read) this.show(history, read);
    else this.store.setState({ history, unread: { from: unread.from, isNew: false } });
  }

  /** The rounds of a loop are not worth reading, so its card comes first. */
  private show(history: readonly PlayState[], unreadFrom: number): void {
    const state = history.at(-1);
    this.store.setState({
      history,
      unread: { from: state?.prompt.type === 'loop' ? state.transcript.length : unreadFrom, isNew: true },
    });
  }
}
