import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';

export const repeatedSpeaker: Rule = {
  check: 'repeated-speaker',
  code: 'misread_syntax',
  on: {
    withSpeaker(where) {
      const { text, speaker, speechStart: start } = where.line;
      const colon = start + speaker.length;
      return (
        text[colon] === ':' && text.startsWith(`${speaker}: `, start) && { where, span: { start, end: colon + 2 } }
      );
    },
  },
  describe: ({ where, span }) => ({
    message: `The speaker is named twice, so the game will show ${quote(`${where.line.speaker}:`)} in what they say.`,
    fixes: [lineFix(where, 'Remove the second name', replacement(span, ''))],
  }),
};
