// Whatever was linted before, and wherever that was dropped, a project gets what a newly loaded linter gives it.
import * as fc from 'fast-check';
import { Linter } from '@/lib/lint';
import { Census } from '@/lib/lint/census';
import { repeatedId } from '@/lib/lint/rules/links';
import { SURVEYS } from '@/lib/lint/walk';
import { withoutPauses } from '@/lib/pausing';
import { GLOBALS, SHORTCUTS } from './support/lint';
import { anyLine, SEEDED } from './support/scripts';

function freshLint(input) {
  let problems;
  jest.isolateModules(() => void (problems = jest.requireActual('@/lib/lint').lintProject(input)));
  return problems;
}

const plain = (problems) => JSON.parse(JSON.stringify(problems));

const projectOf = (texts, settings) => ({
  files: Object.entries(texts).map(([name, content]) => ({ id: name, path: `${name}.dialogue`, content })),
  globals: [],
  addonVersion: 4,
  ...settings,
});

const IMPORT = 'import "res://bb.dialogue" as bb';
const ASK = `${IMPORT}\nA.\n- Pay => bb/pay\n- Run => bb/run`;

test.each([
  ['the file that it imports', { aa: `${IMPORT}\n=> bb/inn`, bb: '~ inn' }, { bb: '~ pub' }],
  ['a file that imports it', { aa: IMPORT, bb: '~ pay\nA.\n~ run\nB.' }, { aa: ASK }],
  ['a cue in a file that is not linked to it', { aa: '=> cellar', bb: '~ inn' }, { bb: '~ cellar' }],
  ['a file that its import comes to find', { aa: `import "res://cc.dialogue" as bb\n${IMPORT}` }, { bb: '' }],
  ['a line id elsewhere', { aa: 'A. [ID:x]', bb: 'B. [ID:x]', cc: 'C.' }, { bb: 'B.', cc: 'C. [ID:x]' }],
  ['a speaker elsewhere', { aa: 'Junipr: A.', bb: '' }, { bb: 'Juniper: A.\n'.repeat(4) }],
  ['its own `using`', { aa: '\n~ start\nset gold = 1' }, { aa: 'using GameState\n~ start\nset gold = 1' }],
  [
    'the `match` above the same `when`',
    { aa: 'match GameState.gold\n\twhen 1\n\t\tA.' },
    { aa: 'match GameState.gold\n\twhen 1\n\t\tA.\nmatch GameState.has_key\n\twhen 1\n\t\tA.' },
  ],
])("a file's problems follow %s", (_, texts, changes) => {
  const linter = new Linter();
  const [before, after] = [texts, { ...texts, ...changes }].map((each) => projectOf(each, { globals: GLOBALS }));
  const first = plain(linter.lint(before));
  const second = plain(linter.lint(after));
  expect(second).not.toEqual(first);
  expect(second).toEqual(plain(freshLint(after)));
});

const TWO_FILES = projectOf(
  { aa: `${IMPORT}\nusing GameState\n=> bb/inn`, bb: '~ pub\nset gold = 1' },
  { globals: GLOBALS },
);

test.each([
  ['a cue that was renamed', { renamedCues: [{ fileId: 'bb', from: 'inn', to: 'pub' }] }],
  [
    'an importer that becomes a second version',
    { files: TWO_FILES.files.with(0, { ...TWO_FILES.files[0], isSecondVersion: true }) },
  ],
])('problems follow %s, though no text has changed', (_, change) => {
  const linter = new Linter();
  const first = plain(linter.lint(TWO_FILES));
  const second = plain(linter.lint({ ...TWO_FILES, ...change }));
  expect(second).not.toEqual(first);
  expect(second).toEqual(plain(freshLint({ ...TWO_FILES, ...change })));
});

test('a survey that is dropped at any pause counts nothing twice', () => {
  const index = SURVEYS.indexOf(repeatedId.survey);
  const sections = Array.from({ length: 600 }, (_, at) => ({ counts: { [index]: new Map([[`id${at}`, 1]]) } }));
  const survey = (census) => census.survey(new Map([['aa', sections]]), { names: 'same', cast: 'same' });
  const pauses = [...survey(new Census(index))].length;
  expect(pauses).toBeGreaterThan(2);
  for (let dropAt = 1; dropAt <= pauses; dropAt++) {
    const census = new Census(index);
    const dropped = survey(census);
    for (let at = 0; at < dropAt; at++) dropped.next();
    expect(withoutPauses(survey(census)).size).toBe(0);
  }
});

const anyName = fc.constantFrom('aa', 'bb', 'cc');
const linkedLine = fc.oneof(
  anyName.map((name) => `import "res://${name}.dialogue" as ${name}`),
  fc
    .tuple(fc.constantFrom('=>', '=><', '- Go =>'), anyName, fc.constantFrom('inn', 'Inn', 'yard'))
    .map(([arrow, alias, cue]) => `${arrow} ${alias}/${cue}`),
  fc.constantFrom('~ inn', '~ Inn', '~ yard', '=> inn', 'A. [ID:x]', 'Junipr: A.', 'Juniper: A.\n'.repeat(4)),
  fc.constantFrom('using GameState', 'set rank = "captain"', '- Salute [if rank == "captian" /]', 'set gold = 1'),
  anyLine,
);
const anyChange = fc.record({
  name: anyName,
  lines: fc.option(fc.array(linkedLine, { maxLength: 5 }), { freq: 10 }),
  globals: fc.constantFrom(GLOBALS, GLOBALS, GLOBALS, SHORTCUTS, []),
  cast: fc.constantFrom([], [], [], ['Juniper']),
  addonVersion: fc.constantFrom(4, 4, 4, 4, 3),
  /** After how many pauses a lint of it is dropped, if it is. */
  dropAt: fc.option(fc.nat(40), { freq: 2 }),
});

/** Lints each state that the changes lead to, and hands over those that it finishes. */
function replay(changes, take) {
  const linter = new Linter();
  const texts = {};
  let input;
  for (const { name, lines, dropAt, ...settings } of changes) {
    if (!lines) delete texts[name];
    else texts[name] = [...(texts[name]?.split('\n').slice(-4) ?? []), ...lines].join('\n');
    input = projectOf(texts, settings);
    const run = linter.run(input);
    if (dropAt === null) take?.(plain(linter.lint(input)), input);
    else for (let pauses = 0; pauses < dropAt; pauses++) run.next();
  }
  return [plain(linter.lint(input)), input];
}

const anyHistory = fc.array(anyChange, { minLength: 4, maxLength: 10 });

test('after each change to any file, lint equals that of a new linter', () => {
  const holds = (problems, input) => expect(problems).toEqual(plain(new Linter().lint(input)));
  fc.assert(
    fc.property(anyHistory, (changes) => holds(...replay(changes, holds))),
    { ...SEEDED, numRuns: 120 },
  );
});

test('and that of a newly loaded module, which shares nothing with it', () => {
  fc.assert(
    fc.property(anyHistory, (changes) => {
      const [problems, input] = replay(changes);
      expect(problems).toEqual(plain(freshLint(input)));
    }),
    { ...SEEDED, numRuns: 10 },
  );
});
