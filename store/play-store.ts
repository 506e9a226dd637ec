import { createStore, type StoreApi } from 'zustand';
import { answerPlay, Program, startPlay, type Answer, type Condition, type PlayState } from '@/lib/play';
import { currentProject } from './project-store';
import { readFiles } from './script-store';

export interface PlaySessionState {
  /** Empty until a start cue is chosen. */
  history: readonly PlayState[];
  remembered: ReadonlyMap<string, { text: string; holds: boolean }>;
}

/** One visit to the Play screen. Remembered answers last through Back and Restart. */
export class PlaySession {
  readonly store: StoreApi<PlaySessionState> = createStore<PlaySessionState>(() => ({
    history: [],
    remembered: new Map(),
  }));
  readonly program = new Program(readFiles(), currentProject().addonVersion);
  private cue: string | null = null;

  constructor(readonly fileId: string) {}

  private get truths(): Map<string, boolean> {
    return new Map([...this.store.getState().remembered].map(([key, { holds }]) => [key, holds]));
  }

  start(cue: string | null): void {
    this.cue = cue;
    this.restart();
  }

  restart(): void {
    this.store.setState({ history: [startPlay(this.program, this.fileId, this.cue, this.truths)] });
  }

  answer(answer: Answer): void {
    const { history } = this.store.getState();
    this.store.setState({
      history: [...history, answerPlay(this.program, history[history.length - 1], answer, this.truths)],
    });
  }

  decide({ key, text }: Condition, holds: boolean, remember: boolean): void {
    if (remember)
      this.store.setState(({ remembered }) => ({ remembered: new Map(remembered).set(key, { text, holds }) }));
    this.answer({ type: 'truth', key, holds });
  }

  forget(key: string): void {
    this.store.setState(({ remembered }) => ({
      remembered: new Map([...remembered].filter(([other]) => other !== key)),
    }));
  }

  /** From the first step, this goes back to the choice of cue. */
  back(): void {
    this.store.setState(({ history }) => ({ history: history.slice(0, -1) }));
  }
}
