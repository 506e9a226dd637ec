import { insertion, replacement, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

export const idAfterSpeaker: Rule = {
  check: 'id-after-speaker',
  code: 'misread_syntax',
  on: {
    withId(where) {
      const { text, kind, speaker, markup, body } = where.line;
      const span = markup!.id;
      // The compiler takes out the space before an id, and with it the ": " that ends a speaker.
      const isLost =
        span &&
        kind === 'speech' &&
        speaker === '' &&
        span.start > body + 2 &&
        /[^\\]: $/.test(text.slice(0, span.start));
      return isLost && span.end < where.line.speechEnd && { where, span };
    },
  },
  describe({ where, span }) {
    const { text, speechEnd } = where.line;
    const moved = [replacement(span, ''), insertion(speechEnd, ` ${sliceOf(text, span)}`)];
    return {
      message: 'With its id straight after the colon, this line loses its speaker, whose name is shown as text.',
      fixes: [lineFix(where, 'Move the id to the end', ...moved)],
    };
  },
};
