import { createStore, type StoreApi } from 'zustand';
import {
  afterAnswer,
  afterForgetting,
  begin,
  replay,
  stageOf,
  type Answer,
  type Beginning,
  type Condition,
  type History,
  type Move,
  type Remembered,
  type Stage,
} from '@/lib/play';
import type { Analysis } from './workspace-store';

/** The first transcript entry that the writer has yet to read. The screen goes there only while it is new. */
export interface Unread {
  from: number;
  isNew: boolean;
  /** Differs each time that there is something to read, even from the same entry. */
  reading: number;
}

/** By each condition's wording. */
type Choices = ReadonlyMap<string, { text: string; holds: boolean }>;

export interface PlaySessionState {
  /** Empty until a start cue is chosen. */
  history: History;
  remembered: Choices;
  unread: Unread;
  /** It was taken up after an edit, and could not get as far as before. */
  isCutShort: boolean;
}

/** What it takes to come back to a play-through. */
export interface Bookmark {
  beginning: Beginning;
  moves: readonly Move[];
  remembered: Choices;
  /** The transcript entry to show. */
  entry: number;
}

let readings = 0;

/** One reading of the project on the Play screen. Remembered answers last through Back and Restart. */
export class PlaySession {
  readonly store: StoreApi<PlaySessionState> = createStore<PlaySessionState>(() => ({
    history: [],
    remembered: new Map(),
    unread: { from: 0, isNew: true, reading: 0 },
    isCutShort: false,
  }));
  readonly stage: Stage;
  private beginning: Beginning | null = null;
  /** Kept whole until the writer moves, since answers that one edit cuts off may fit again after the next. */
  private resumed: Bookmark | null = null;

  constructor(
    readonly analysis: Pick<Analysis, 'project' | 'reports' | 'names'>,
    readonly fileId: string,
    bookmark: Bookmark | null = null,
  ) {
    this.stage = stageOf(analysis.project, fileId, (id) => analysis.reports.get(id)!.problems);
    if (bookmark) this.resume(bookmark);
  }

  get isDisabled(): boolean {
    return this.stage.blocked.has(this.fileId);
  }

  private get truths(): Remembered {
    return new Map([...this.store.getState().remembered].map(([wording, { holds }]) => [wording, holds]));
  }

  /** `opened` may be an entry of the transcript, which is then the one to come back to. */
  bookmark(opened?: object): Bookmark | null {
    const { history, remembered, unread } = this.store.getState();
    const state = history.at(-1);
    const index = state?.transcript.findIndex((entry) => entry === opened) ?? -1;
    if (this.resumed) return index < 0 ? this.resumed : { ...this.resumed, entry: index };
    if (!state) return null;
    return { beginning: this.beginning!, moves: state.moves, remembered, entry: index < 0 ? unread.from : index };
  }

  start(cue: string | null): void {
    this.beginning = { script: this.stage.project.script(this.fileId)!, cue, remembered: this.truths };
    this.show(begin(this.stage, this.beginning), 0);
  }

  restart(): void {
    this.start(this.beginning!.cue);
  }

  answer(answer: Answer): void {
    this.moveOn(afterAnswer(this.stage, this.store.getState().history, answer, this.truths));
  }

  decide({ key, text, wording }: Condition, holds: boolean, remember: boolean): void {
    if (remember)
      this.store.setState(({ remembered }) => ({ remembered: new Map(remembered).set(wording, { text, holds }) }));
    this.answer({ type: 'truth', key, holds });
  }

  forget(wording: string): void {
    const { history, remembered } = this.store.getState();
    this.store.setState({ remembered: new Map([...remembered].filter(([other]) => other !== wording)) });
    this.moveOn(afterForgetting(this.stage, history, wording, this.truths));
  }

  /** From the first step, this goes back to the choice of cue. */
  back(): void {
    const history = this.store.getState().history.slice(0, -1);
    this.show(history, history.at(-1)?.transcript.length ?? 0);
  }

  private resume(bookmark: Bookmark): void {
    if (!this.isDisabled) {
      const { beginning, history, isWhole } = replay(this.stage, bookmark.beginning, bookmark.moves);
      const end = history.at(-1)?.transcript.length ?? 0;
      this.beginning = beginning;
      this.show(history, isWhole ? Math.min(bookmark.entry, end) : end);
      this.store.setState({ remembered: bookmark.remembered, isCutShort: !isWhole });
    }
    this.resumed = bookmark;
  }

  private moveOn(history: History): void {
    const { history: before, unread } = this.store.getState();
    const read = before[before.length - 1].transcript.length;
    if (history[history.length - 1].transcript.length > read) this.show(history, read);
    else this.set(history, { ...unread, isNew: false });
  }

  /** The rounds of a loop are not worth reading, so its card comes first. */
  private show(history: History, unreadFrom: number): void {
    const state = history.at(-1);
    const from = state?.prompt.type === 'loop' ? state.transcript.length : unreadFrom;
    this.set(history, { from, isNew: true, reading: ++readings });
  }

  private set(history: History, unread: Unread): void {
    this.resumed = null;
    this.store.setState({ history, unread, isCutShort: false });
  }
}

/** One visit to the Editor, in one file. */
export interface EditorVisit {
  routeKey: string | undefined;
  fileId: string;
}

let kept: (EditorVisit & { bookmark: Bookmark | null }) | undefined;

/** Play, from that visit, takes up the bookmark. From anywhere else it starts afresh. */
export function keepBookmark(visit: EditorVisit, bookmark: Bookmark | null): void {
  kept = { ...visit, bookmark };
}

export const bookmarkFor = ({ routeKey, fileId }: EditorVisit): Bookmark | null =>
  kept && kept.routeKey === routeKey && kept.fileId === fileId ? kept.bookmark : null;
