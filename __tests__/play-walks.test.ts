import { answerPlay, Program, startPlay } from '@/lib/play';
import { readLines } from '@/lib/script';
import { conformanceRows, conformanceText, hasConformance } from './support/conformance';

const NOTHING_REMEMBERED = new Map();
const games = conformanceRows('real.jsonl');

function programFor(script) {
  const game = games.find(({ project }) => script.startsWith(`real/${project}/`));
  const version = game?.addon ?? Number(/v(\d)-/.exec(script)[1]);
  const paths = game ? Object.keys(game.files).map((path) => `real/${game.project}/${path}`) : [script];
  return new Program(
    paths.map((path) => ({ id: path, path, lines: () => readLines(conformanceText(path), version) })),
    version,
  );
}

/** Plays with the answers that the addon's runtime was given, and writes down the steps in its terms. */
function walk({ script, cue, steps: recorded }) {
  const program = programFor(script);
  const steps = [];
  let state = startPlay(program, script, cue, NOTHING_REMEMBERED);
  for (let seen = 0; ;) {
    for (const entry of state.transcript.slice(seen))
      if (entry.type === 'say' && !entry.isSimultaneous) steps.push({ kind: 'say', line: entry.line });
    seen = state.transcript.length;
    const { prompt } = state;
    const given = recorded[steps.length];
    if (prompt.type === 'ended') steps.push({ kind: 'end' });
    if (!given || ['ended', 'loop', 'stuck'].includes(prompt.type)) return steps.slice(0, recorded.length);

    const line = state.at.node.index + 1;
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
    } else {
      steps.push({ kind: prompt.type, line });
    }
    state = answerPlay(program, state, answer, NOTHING_REMEMBERED);
  }
}

(hasConformance ? test : test.skip)('Play takes the same steps as the addon on every recorded walk', () => {
  const walks = conformanceRows('walks.jsonl');
  expect(walks.length).toBeGreaterThan(0);
  for (const row of walks) expect({ ...row, steps: walk(row) }).toEqual(row);
});
