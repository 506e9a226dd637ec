import { answerPlay, stageOf, startPlay } from '@/lib/play';
import { readProject } from '@/lib/project';
import { lineNumberOf } from '@/lib/project/flow';
import { conformanceRows, conformanceText, hasConformance } from './support/conformance';

const NOTHING_REMEMBERED = new Map();
const games = conformanceRows('real.jsonl');

function stageFor(script) {
  const game = games.find(({ project }) => script.startsWith(`real/${project}/`));
  const version = game?.addon ?? Number(/v(\d)-/.exec(script)[1]);
  const paths = game ? Object.keys(game.files).map((path) => `real/${game.project}/${path}`) : [script];
  const files = paths.map((path) => ({ id: path, path, content: conformanceText(path) }));
  return stageOf(readProject(files, version), script, () => []);
}

/** Plays with the answers that the addon's runtime was given, and writes down the steps in its terms. */
function walk({ script, cue, steps: recorded }) {
  const stage = stageFor(script);
  const steps = [];
  let state = startPlay(stage, script, cue, NOTHING_REMEMBERED);
  for (let seen = 0; ;) {
    for (const { type, line, isSimultaneous } of state.transcript.slice(seen))
      if (type === 'mutation' || (type === 'say' && !isSimultaneous)) steps.push({ kind: type, line });
    seen = state.transcript.length;
    const { prompt } = state;
    const given = recorded[steps.length];
    if (prompt.type === 'ended') steps.push({ kind: 'end' });
    if (!given || ['ended', 'loop', 'stuck'].includes(prompt.type)) return steps.slice(0, recorded.length);

    const line = lineNumberOf(state.at);
    const unlisted = prompt.isInline
      ? prompt.condition
      : prompt.options?.find(({ gate }) => gate && gate.holds === undefined)?.gate;
    let answer = { type: 'continue' };
    if (unlisted) {
      answer = { type: 'truth', key: unlisted.key, holds: true };
    } else if (prompt.type === 'condition') {
      answer = { type: 'truth', key: prompt.condition.key, holds: given.answer === true };
      steps.push({ kind: 'condition', line, answer: answer.holds });
    } else if (prompt.type === 'match') {
      answer = { type: 'pick', line: prompt.options[given.case - 1]?.line ?? 0 };
      steps.push({ kind: 'match', line, case: given.case });
    } else if (prompt.options) {
      const among = prompt.options.map((option) => option.line);
      answer = { type: 'pick', line: among.includes(given.line) ? given.line : among[0] };
      steps.push({ kind: prompt.type, line: answer.line, among });
    } else if (prompt.type !== 'mutation') {
      steps.push({ kind: prompt.type, line });
    }
    state = answerPlay(stage, state, answer, NOTHING_REMEMBERED);
  }
}

(hasConformance ? test : test.skip)('Play takes the same steps as the addon on every recorded walk', () => {
  const walks = conformanceRows('walks.jsonl');
  expect(walks.length).toBeGreaterThan(0);
  for (const row of walks) expect({ ...row, steps: walk(row) }).toEqual(row);
});
