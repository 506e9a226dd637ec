import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { Linter } from '@/lib/lint';
import { highlight, readLine } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { GLOBALS, lint } from './support/lint';
import { anyLine, anyScript, anyVersion, SEEDED } from './support/scripts';

const anyText = fc.oneof({ weight: 5, arbitrary: anyScript }, fc.string({ unit: 'binary' }));
const options = (version, linter) => ({
  version,
  linter,
  globals: GLOBALS,
  others: { 'inn.dialogue': '~ greet\nHello. [ID:a]' },
});

const sound = readFileSync(join(__dirname, 'support/inn.dialogue'), 'utf8');
const slipped = fc
  .tuple(fc.nat(sound.length - 1), fc.constantFrom('', '', '\t', ' ', '.', '(', ']', '"', '\n', 'X'), fc.nat(1))
  .map(([at, text, removed]) => applyEdits(sound, [{ start: at, end: at + removed, text }]));

test('any text is linted, and every range and edit lies within it', () => {
  fc.assert(
    fc.property(anyText, anyVersion, (text, version) => {
      const lines = text.split('\n');
      for (const { line, column, endColumn, message, fixes } of lint(text, options(version))) {
        expect(1 <= column && column <= endColumn && endColumn <= lines[line - 1].length + 1).toBe(true);
        expect(message.length).toBeGreaterThanOrEqual(15);
        expect(fixes.length).toBeLessThanOrEqual(3);
        for (const { start, end } of fixes.flatMap((fix) => fix.edits ?? []))
          expect(0 <= start && start <= end && end <= text.length).toBe(true);
      }
    }),
    SEEDED,
  );
});

test('tokens cover the line, in order and without gaps', () => {
  fc.assert(
    fc.property(fc.oneof(anyLine, fc.string({ unit: 'binary' })), anyVersion, (text, version) => {
      const pieces = highlight(readLine(text, version)).map(({ start, end }) => text.slice(start, end));
      expect(pieces.join('')).toBe(text);
      expect(pieces).not.toContain('');
    }),
    SEEDED,
  );
});

test('lint after edits equals lint from scratch', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(30), fc.oneof(anyLine, anyScript, fc.constant('\n~ start\n'))), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.oneof(anyScript, slipped), edits, anyVersion, (first, changes, version) => {
      const linter = new Linter();
      let text = first;
      lint(text, options(version, linter));
      for (const [place, length, inserted] of changes) {
        const start = place % (text.length + 1);
        text = applyEdits(text, [{ start, end: start + length, text: inserted }]);
        expect(lint(text, options(version, linter))).toEqual(lint(text, options(version)));
      }
    }),
    SEEDED,
  );
});

test('a line gets the same problems at the top level as inside a block', () => {
  const problemsOf = (text, version, indent) =>
    lint(text, options(version))
      .filter(({ code }) => code !== 'broken_flow')
      .map(({ code, severity, column }) => [code, severity, column - indent]);
  const anyStatement = anyLine.map((line) => line.trim()).filter((line) => !/import|^using /.test(line));
  fc.assert(
    fc.property(anyStatement, anyVersion, (line, version) => {
      expect(problemsOf(`~ start\nwhile true\n\t=>< start\n\t${line}`, version, 1)).toEqual(
        problemsOf(`~ start\nwhile true\n\tA.\n=>< start\n${line}`, version, 0),
      );
    }),
    SEEDED,
  );
});

test('a fix removes its problem', () => {
  fc.assert(
    fc.property(slipped, (text) => {
      const count = (script, { message }) =>
        lint(script, options(4)).filter((problem) => problem.message === message).length;
      for (const problem of lint(text, options(4))) {
        for (const { edits } of problem.fixes.filter((fix) => fix.kind === 'edit'))
          expect(count(applyEdits(text, edits), problem)).toBeLessThan(count(text, problem));
      }
    }),
    SEEDED,
  );
});
