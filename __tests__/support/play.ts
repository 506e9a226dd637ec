import { Linter } from '@/lib/lint';
import { withoutPauses } from '@/lib/pausing';
import { readProject } from '@/lib/project';
import { PlaySession } from '@/store/play-store';

/** The text is that of the file `main`. */
export function analysisOf(text, { version = 4, others = {}, isLinted = false } = {}) {
  const files = Object.entries({ main: text, ...others }).map(([id, content]) => ({
    id,
    path: `${id}.dialogue`,
    content,
  }));
  const { project, problems } = isLinted
    ? withoutPauses(new Linter().run({ files, globals: [], addonVersion: version }))
    : { project: readProject(files, version), problems: new Map() };
  const reports = new Map(files.map(({ id }) => [id, { problems: problems.get(id) ?? [] }]));
  return { project, reports };
}

/** A session on the file `main`, started at its top. */
export function sessionFor(text, options) {
  const session = new PlaySession(analysisOf(text, options), 'main');
  session.start(null);
  return session;
}

export const stateOf = (session) => session.store.getState().history.at(-1);

export const openCondition = ({ prompt }) =>
  prompt.condition ?? prompt.options?.find(({ gate }) => gate && gate.holds === undefined)?.gate;

/** An answer is true or false, a line to pick, a jump's target, or null for Continue. */
export function answerAll(session, answers) {
  for (const given of answers) {
    const byType = {
      boolean: { type: 'truth', key: openCondition(stateOf(session))?.key, holds: given },
      number: { type: 'pick', line: given },
      string: { type: 'target', target: given },
    };
    session.answer(byType[typeof given] ?? { type: 'continue' });
  }
  return stateOf(session);
}

export const play = (text, answers = [], options = {}) => answerAll(sessionFor(text, options), answers);

const textsOf = (state, wanted) => state.transcript.filter(({ type }) => type === wanted).map(({ text }) => text);
export const said = (state) => textsOf(state, 'say');
export const notes = (state) => textsOf(state, 'note');
