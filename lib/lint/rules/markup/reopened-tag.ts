import { changeFix } from '../../fixes';
import type { Rule } from '../../rule';
import { tagFaults, type TagFault } from './model/tag-faults';
import { closerOf, removeFix } from './model/tag-fixes';

export const reopenedTag: Rule<TagFault> = {
  check: 'reopened-tag',
  code: 'misread_syntax',
  on: tagFaults('reopened-tag'),
  describe({ where, span, use }) {
    const isRepeat = where.line.text.endsWith(use.written.text, span.start);
    return {
      message: `[${use.meant}] is opened twice and never closed, so it runs to the end of the speech.`,
      fixes: [isRepeat ? removeFix(use) : changeFix(where, span, closerOf(use))],
    };
  },
};
