import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import declared from './fixtures/rule-globals.json';
import { afterFirstFix, brief, lint } from './support/lint';

// The expectations are model-labelled, and were checked against Dialogue Manager 4.0.3 and 3.10.5.
const cases = readFileSync(join(__dirname, 'fixtures/rule-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((row) => JSON.parse(row));

test.each(cases)('$name', ({ text, addon, globals, files, expect: expected, fixed }) => {
  const options = { version: addon, globals: globals ? declared : [], others: files };
  // The cases are about syntax, and some of their jumps make idle loops.
  const problems = lint(text, options).filter(({ code }) => code !== 'broken_flow');
  expect(brief(problems).sort()).toEqual(brief(expected).sort());
  if (fixed !== undefined) expect(afterFirstFix(text, options)).toBe(fixed);
});
