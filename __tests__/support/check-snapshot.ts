import { rulesOf } from '@/lib/lint/rules';
import { applyEdits } from '@/lib/text/edits';
import { lint } from './lint';

const visible = (text) => text.replaceAll('\t', '→   ').replace(/[^\S \n]|\p{Cf}/gu, '·');

function diff(before, after) {
  const [old, fresh] = [before.split('\n'), after.split('\n')];
  while (old.length > 0 && old[0] === fresh[0]) [old, fresh].forEach((lines) => lines.shift());
  while (old.length > 0 && old.at(-1) === fresh.at(-1)) [old, fresh].forEach((lines) => lines.pop());
  return [...old.map((line) => `    - ${visible(line)}`), ...fresh.map((line) => `    + ${visible(line)}`)];
}

function showFix({ kind, title, isGuess, remedy: _, edits = [], ...rest }, texts) {
  const changes = Object.entries(texts).flatMap(([path, text]) => {
    const own = edits.filter(({ fileId }) => fileId === path);
    const heading = path === 'main.dialogue' ? [] : [`    in ${path}`];
    return own.length > 0 ? [...heading, ...diff(text, applyEdits(text, own))] : [];
  });
  return [
    `  ${isGuess ? 'guess' : 'fix'}: ${title}`,
    ...(kind === 'edit' ? [] : [`    ${JSON.stringify(rest)}`]),
    ...changes,
  ];
}

/** What the writer sees: the source, and then each problem's line with carets, its message, and each fix as a diff. */
export function showProblems(text, options = {}) {
  const texts = { 'main.dialogue': text, ...options.others };
  const lines = text.split('\n');
  const problems = lint(text, options).flatMap(({ line, column, endColumn, code, check, severity, message, fixes }) => {
    const source = lines[line - 1];
    const [before, marked] = [source.slice(0, column - 1), source.slice(column - 1, endColumn - 1)].map(visible);
    return [
      '',
      `${severity} ${code}/${check}, line ${line}: ${message}`,
      `  | ${visible(source)}`,
      `  | ${' '.repeat(before.length)}${'^'.repeat(marked.length || 1)}`,
      ...fixes.flatMap((fix) => showFix(fix, texts)),
    ];
  });
  return [...lines.map((line, index) => `${index + 1} | ${visible(line)}`), ...problems].join('\n');
}

/** Snapshots each `[check, source, options]`, and holds that every check of those areas has a case. */
export function snapshotChecks(areas, cases) {
  test('every check has a snapshot', () => {
    expect([...new Set(cases.map(([check]) => check))].sort()).toEqual(
      areas
        .flatMap(rulesOf)
        .map(({ check }) => check)
        .filter((check) => check !== 'long-line')
        .sort(),
    );
  });
  for (const [check, text, options] of cases) {
    test(check, () => {
      expect(lint(text, options).map((problem) => problem.check)).toContain(check);
      expect(showProblems(text, options)).toMatchSnapshot();
    });
  }
}
