import { contentOf, opensBlock } from '@/lib/script';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';

const BLOCK_END = /^end ?(?:if|while|match)$/i;

/** Other languages close a block with a word such as `endif`. */
export const spokenBlockEnd: Rule = {
  check: 'spoken-block-end',
  code: 'misread_syntax',
  on: {
    narration(where) {
      const { previous, line } = where;
      if (previous === null || previous === where.above || previous.line.kind === 'response') return;
      return opensBlock(previous.line) && BLOCK_END.test(contentOf(line)) && { where, span: line };
    },
  },
  describe: ({ where }) => ({
    message: `The game will speak ${quote(contentOf(where.line))} aloud. A block ends where its indent does.`,
    fixes: [lineFix(where, 'Delete this line', { start: -1, end: where.line.text.length, text: '' })],
  }),
};
