import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { meantPosition } from '../../recover/section';
import { isContinuation } from '../../recover/tree/faults';
import type { Rule } from '../../rule';

export const continuedJump: Rule<{ speechDepth: number }> = {
  check: 'continued-jump',
  code: 'misread_syntax',
  on: {
    withJump(where, { version, section }) {
      const { line, parent } = where;
      if (line.kind !== 'speech' || version !== 4 || !isContinuation(where)) return;
      const meant = section.meant[meantPosition(section, where)];
      if (meant?.index !== where.index || !isContinuation(meant)) return;
      return { where, span: { start: line.jump!.arrow, end: line.end }, speechDepth: parent!.depth };
    },
  },
  describe({ where, span, speechDepth }) {
    const ownLine = replacement({ start: where.line.speechEnd, end: span.start }, `\n${'\t'.repeat(speechDepth)}`);
    return {
      message: 'Version 4 ignores a jump on a line that continues speech.',
      fixes: [lineFix(where, 'Give the jump its own line', ownLine)],
    };
  },
};
