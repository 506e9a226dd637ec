import { groupBy } from '@/lib/collections';
import { lineAt, type Script } from '@/lib/project';
import { lineNumberOf } from '@/lib/project/flow';
import { startPlay } from './engine';
import { afterAnswer, afterForgetting, type Answered, type History, type Move } from './history';
import { followThroughEdit } from './line-follower';
import type { Answer, PlayState, Remembered, Stage } from './state';

/** How a play-through began. A null `cue` is the top of the file. */
export interface Beginning {
  script: Script;
  cue: string | null;
  remembered: Remembered;
}

export interface Replayed {
  /** Null when its cue is gone. */
  beginning: Beginning | null;
  history: History;
  /** Every choice still fitted. */
  isWhole: boolean;
}

export const begin = (stage: Stage, { script, cue, remembered }: Beginning): History => [
  { ...startPlay(stage, script.id, cue, remembered), moves: [] },
];

/** Follows a cue that was renamed. */
function beginningNow({ project }: Stage, { script: before, cue, remembered }: Beginning): Beginning | null {
  const script = project.script(before.id)!;
  if (cue === null || script.cues.has(cue)) return { script, cue, remembered };
  const [line] = followThroughEdit(before, script, [before.cues.get(cue)!.index + 1]).values();
  const now = line === undefined ? undefined : lineAt(script, line);
  return now?.kind === 'cue' ? { script, cue: now.name, remembered } : null;
}

/** Gives the line that an answer is now about, unless that line is gone. */
function followerOf({ project }: Stage, moves: readonly Move[]): (move: Answered) => number | undefined {
  const answers = moves.filter((move) => move.answer !== undefined);
  const followed = new Map<Script, Map<number, number>>();
  for (const [before, own] of groupBy(answers, ({ script }) => script)) {
    const after = project.script(before.id);
    const lines = own.map(({ line }) => line);
    if (after) followed.set(before, followThroughEdit(before, after, lines));
  }
  return ({ script, line }) => followed.get(script)?.get(line);
}

/** The same answer for the prompt at hand, if that is what it asks. */
function refitted({ answer, script, nth }: Answered, line: number, { at, prompt }: PlayState): Answer | null {
  if (at.script.id !== script.id) return null;
  const options = 'options' in prompt ? prompt.options : [];
  const isHere = lineNumberOf(at) === line;
  if (answer.type === 'truth') {
    const conditions = prompt.type === 'condition' ? [prompt.condition] : options.flatMap(({ gate }) => gate ?? []);
    const same = conditions.find((condition) => condition.line === line && condition.nth === nth);
    return same ? { ...answer, key: same.key } : null;
  }
  if (answer.type === 'target')
    return isHere && prompt.type === 'target' && prompt.targets.includes(answer.target) ? answer : null;
  if (answer.type === 'pick' && answer.line === 0) return isHere && prompt.type === 'match' ? answer : null;
  const option = options.find((each) => each.line === line);
  return option && (!option.gate || option.gate.holds) ? { type: 'pick', line } : null;
}

const CONTINUE: Answer = { type: 'continue' };

/** Makes the same moves in scripts that may have been edited since, as far as they still fit. */
export function replay(stage: Stage, from: Beginning, moves: readonly Move[]): Replayed {
  const beginning = beginningNow(stage, from);
  if (!beginning) return { beginning, history: [], isWhole: false };
  const follow = followerOf(stage, moves);
  let history = begin(stage, beginning);
  let { remembered } = beginning;
  const state = (): PlayState => history[history.length - 1];
  for (const move of moves) {
    if (!move.answer) history = afterForgetting(stage, history, move.forgotten, move.remembered);
    else if (move.answer.type === 'continue') {
      if (state().prompt.type === 'mutation') history = afterAnswer(stage, history, CONTINUE, move.remembered);
    } else {
      // Continue is no choice, so a mutation that is new does not stand in the way.
      while (state().prompt.type === 'mutation') history = afterAnswer(stage, history, CONTINUE, remembered);
      const line = follow(move);
      const answer = line === undefined ? null : refitted(move, line, state());
      const isDeletedTest = line === undefined && move.answer.type === 'truth';
      if (answer) history = afterAnswer(stage, history, answer, move.remembered);
      else if (!isDeletedTest) return { beginning, history, isWhole: false };
    }
    ({ remembered } = move);
  }
  return { beginning, history, isWhole: true };
}
