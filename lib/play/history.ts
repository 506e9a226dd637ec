import type { Script } from '@/lib/project';
import { lineNumberOf } from '@/lib/project/flow';
import { answerPlay, reopenPlay } from './engine';
import type { Answer, PlayState, Remembered, Stage } from './state';

/** An answer with the line that it was about, which is what an edit may move. */
export interface Answered {
  answer: Answer;
  script: Script;
  line: number;
  /** Which of the line's conditions. */
  nth?: number;
}

/** Something that the writer did, with what was remembered once it was done. */
export type Move = { remembered: Remembered } & (Answered | { answer?: undefined; forgotten: string });

/** The states that Back leads through, the latest last, each with the moves that led to it. */
export type History = readonly (PlayState & { moves: readonly Move[] })[];

function answered({ at, asked }: PlayState, answer: Answer): Answered {
  const { line, nth } = answer.type === 'truth' ? asked.get(answer.key)! : { line: 0, nth: undefined };
  return { answer, script: at.script, line: (answer.type === 'pick' ? answer.line : line) || lineNumberOf(at), nth };
}

export function afterAnswer(stage: Stage, history: History, answer: Answer, remembered: Remembered): History {
  const state = history[history.length - 1];
  const moves = [...state.moves, { ...answered(state, answer), remembered }];
  return [...history, { ...answerPlay(stage, state, answer, remembered), moves }];
}

const answersIn = ({ asked }: PlayState): number =>
  [...asked.values()].filter(({ holds }) => holds !== undefined).length;

const asksTheSame = (a: PlayState, b: PlayState): boolean =>
  a.path.length === b.path.length && a.isPicked === b.isPicked && answersIn(a) === answersIn(b);

/** The prompt at hand asks again, as do those that Back leads to. */
export function afterForgetting(stage: Stage, history: History, forgotten: string, remembered: Remembered): History {
  const reopened = history.map((state) => ({
    ...reopenPlay(stage, state, forgotten, remembered),
    moves: [...state.moves, { forgotten, remembered }],
  }));
  return reopened.filter((state, at) => at === 0 || !asksTheSame(reopened[at - 1], state));
}
