import { topOf } from '@/lib/project/flow';
import { NEW_STRETCH } from './loop-guard';
import { Run } from './run';
import type { Answer, PlayState, Remembered, Stage } from './state';

/** Starts at a cue, or with null at the top of the file. */
export function startPlay(stage: Stage, fileId: string, cue: string | null, remembered: Remembered): PlayState {
  const script = stage.project.script(fileId)!;
  const defined = cue === null ? undefined : script.cues.get(cue);
  const at = defined ? { script, part: defined.part, node: defined.node } : topOf(script);
  const run = new Run(stage, remembered, {
    at,
    isPicked: false,
    isUnderSpeech: false,
    returns: [],
    asked: new Map(),
    stretch: NEW_STRETCH,
    transcript: [],
    path: [],
  });
  return run.finish(run.cursor.moveTo(at));
}

/** The state after an answer to `state.prompt`. */
export function answerPlay(stage: Stage, state: PlayState, answer: Answer, remembered: Remembered): PlayState {
  const run = new Run(stage, remembered, answer.type === 'continue' ? state : { ...state, stretch: NEW_STRETCH });
  return run.finish(run.answer(answer));
}

/** The state with a condition asked anew, if its prompt rests on the answer to it. `remembered` no longer has it. */
export function reopenPlay(stage: Stage, state: PlayState, wording: string, remembered: Remembered): PlayState {
  if (state.prompt.type === 'loop') return new Run(stage, remembered, { ...state, stretch: NEW_STRETCH }).finish(null);
  const asked = new Map([...state.asked].filter(([, other]) => other.wording !== wording));
  if (asked.size === state.asked.size || !['condition', 'response', 'random'].includes(state.prompt.type)) return state;
  return new Run(stage, new Map(), { ...state, asked }).finish(null);
}
