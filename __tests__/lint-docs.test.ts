import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RULES } from '@/lib/lint/rules';
import { afterFirstFix, GLOBALS, lint, SHORTCUTS } from './support/lint';

const sections = readFileSync(join(__dirname, '../docs/lint.md'), 'utf8')
  .split(/^## /m)
  .filter((section) => section.startsWith('`'))
  .flatMap((section) =>
    [...section.matchAll(/```dialogue\n([^`]*)```[^]*?```dialogue\n([^`]*)```/g)].map(([, example, fixed]) => [
      section.split('`')[1],
      example,
      fixed,
    ]),
  );

test('the reference has an example of every code', () => {
  expect(new Set(sections.map(([code]) => code))).toEqual(new Set(RULES.map(({ code }) => code)));
});

test.each(sections)(
  'the example of %s has that problem, and its first fix gives the text shown',
  (code, example, fixed) => {
    const options = { globals: code === 'missing_using' ? GLOBALS : SHORTCUTS };
    expect(lint(example, options).map((problem) => problem.code)).toEqual([code]);
    expect(afterFirstFix(example, options)).toBe(fixed);
    expect(lint(fixed, options)).toEqual([]);
  },
);
