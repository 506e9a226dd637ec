import { topOf } from '@/lib/project/flow';
import { NEW_STRETCH } from './loop-guard';
import { Run } from './run';
import type { Answer, PlayState, Stage, Truths } from './state';

/** Where a file can be played from: its cues, after null for any lines above them. */
export function startsOf({ project }: Stage, fileId: string): (string | null)[] {
  const script = project.script(fileId)!;
  return [...(topOf(script).node?.line.kind === 'cue' ? [] : [null]), ...script.cues.keys()];
}

/** Starts at a cue, or with null at the top of the file. */
export function startPlay(stage: Stage, fileId: string, cue: string | null, remembered: Truths): PlayState {
  const script = stage.project.script(fileId)!;
  const defined = cue === null ? undefined : script.cues.get(cue);
  const at = defined ? { script, part: defined.part, node: defined.node } : topOf(script);
  const run = new Run(stage, remembered, {
    at,
    isPicked: false,
    isUnderSpeech: false,
    returns: [],
    truths: new Map(),
    stretch: NEW_STRETCH,
    transcript: [],
    path: [],
  });
  return run.finish(run.cursor.moveTo(at));
}

/** The state after an answer to `state.prompt`. */
export function answerPlay(stage: Stage, state: PlayState, answer: Answer, remembered: Truths): PlayState {
  const run = new Run(stage, remembered, answer.type === 'continue' ? state : { ...state, stretch: NEW_STRETCH });
  return run.finish(run.answer(answer));
}

/** The state with a condition asked anew, if its prompt rests on the answer to it. `remembered` no longer has it. */
export function reopenPlay(stage: Stage, state: PlayState, key: string, remembered: Truths): PlayState {
  if (state.prompt.type === 'loop') return new Run(stage, remembered, { ...state, stretch: NEW_STRETCH }).finish(null);
  if (!state.truths.has(key) || !['condition', 'response', 'random'].includes(state.prompt.type)) return state;
  const truths = new Map([...state.truths].filter(([other]) => other !== key));
  return new Run(stage, new Map(), { ...state, truths }).finish(null);
}
