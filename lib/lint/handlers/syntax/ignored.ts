import { contentOf, readExpression, type Line, type NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import type { IgnoredFinding } from '../../analysis/syntax/ignored';
import { lineFix } from '../../fixes';
import type { DraftFix, Handlers } from '../handler';
import { quote } from '../../wording';

const restOf = (line: Line): string => line.text.slice(line.body, line.end).trim();

/** Offered when what follows the keyword would be a sound condition. */
function asElif(where: NumberedLine, title: string): DraftFix[] {
  const { line } = where;
  const condition = restOf(line).replace(/^if(?=\W) */, '');
  if (readExpression(condition.replace(/:$/, ''), true).fault) return [];
  return [lineFix(where, title, replacement({ start: line.head, end: line.end - condition.length }, 'elif '))];
}

export const IGNORED_HANDLERS: Handlers<Exclude<IgnoredFinding, { check: 'split-menu' | 'skipped-import' }>> = {
  'elif-without-condition': {
    code: 'misread_syntax',
    describe: ({ where }) => ({
      message: 'The game finds no condition after this "elif", so it is always true.',
      fixes: asElif(where, 'Add the space'),
    }),
  },
  'text-after-else': {
    code: 'misread_syntax',
    describe({ where, isInMatch }) {
      const { line } = where;
      const fixes = isInMatch ? [] : asElif(where, 'Change to "elif"');
      return { message: `The game ignores ${quote(restOf(line))} after "else".`, fixes };
    },
  },
  'spoken-block-end': {
    code: 'misread_syntax',
    describe: ({ where }) => ({
      message: `The game will speak ${quote(contentOf(where.line))} aloud. A block ends where its indent does.`,
      fixes: [lineFix(where, 'Delete this line', { start: -1, end: where.line.text.length, text: '' })],
    }),
  },
  'ignored-random': {
    code: 'misread_syntax',
    describe({ where }) {
      const { line } = where;
      const split = replacement({ start: line.head - 1, end: line.head }, `\n${'\t'.repeat(line.depth + 1)}`);
      return {
        message: 'The game ignores "%" before this kind of line, so it is not random.',
        fixes: line.kind === 'mutation' ? [lineFix(where, 'Make it a "%" block', split)] : [],
      };
    },
  },
};
