import { contentOf, readExpression, type Line, type Spot } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import type { IgnoredFinding } from '../../analysis/syntax/ignored';
import { lineFix } from '../fixes';
import type { DraftFix, Handlers } from '../handler';
import { quote } from '../wording';

const restOf = (line: Line): string => line.text.slice(line.body, line.end).trim();

/** Offered when what follows the keyword would be a sound condition. */
function asElif(spot: Spot, title: string): DraftFix[] {
  const { line } = spot;
  const condition = restOf(line).replace(/^if(?=\W) */, '');
  if (readExpression(condition.replace(/:$/, ''), true).fault) return [];
  return [lineFix(spot, title, replacement({ start: line.head, end: line.end - condition.length }, 'elif '))];
}

export const IGNORED_HANDLERS: Handlers<Exclude<IgnoredFinding, { check: 'split-menu' | 'skipped-import' }>> = {
  'elif-without-condition': {
    code: 'misread_syntax',
    describe: ({ spot }) => ({
      message: 'The game finds no condition after this "elif", so it is always true.',
      fixes: asElif(spot, 'Add the space'),
    }),
  },
  'text-after-else': {
    code: 'misread_syntax',
    describe({ spot, isInMatch }) {
      const { line } = spot;
      const fixes = isInMatch ? [] : asElif(spot, 'Change to "elif"');
      return { message: `The game ignores ${quote(restOf(line))} after "else".`, fixes };
    },
  },
  'spoken-block-end': {
    code: 'misread_syntax',
    describe: ({ spot }) => ({
      message: `The game will speak ${quote(contentOf(spot.line))} aloud. A block ends where its indent does.`,
      fixes: [lineFix(spot, 'Delete this line', { start: -1, end: spot.line.text.length, text: '' })],
    }),
  },
  'ignored-random': {
    code: 'misread_syntax',
    describe({ spot }) {
      const { line } = spot;
      const split = replacement({ start: line.head - 1, end: line.head }, `\n${'\t'.repeat(line.depth + 1)}`);
      return {
        message: 'The game ignores "%" before this kind of line, so it is not random.',
        fixes: line.kind === 'mutation' ? [lineFix(spot, 'Make it a "%" block', split)] : [],
      };
    },
  },
};
