import { escapeColonEdits, isSentence } from '@/lib/script';
import { lineFix } from '../../fixes';
import { isContinuation } from '../../recover/tree/faults';
import type { Rule } from '../../rule';

export const sentenceSpeaker: Rule = {
  check: 'sentence-speaker',
  code: 'misread_syntax',
  on: {
    withLongSpeaker: (where) =>
      isSentence(where.line.speaker) &&
      !isContinuation(where) && { where, span: { start: where.line.body, end: where.line.speechStart - 1 } },
  },
  describe: ({ where }) => ({
    message: 'The game will show everything before this colon as the name of a speaker. Write "\\:" for a plain colon.',
    fixes: [lineFix(where, 'Make it a plain colon', ...escapeColonEdits(where.line))],
  }),
};
