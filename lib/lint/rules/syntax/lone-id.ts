import type { TreeNode } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

export const loneId: Rule<{ above: TreeNode | null }> = {
  check: 'lone-id',
  code: 'invalid_syntax',
  on: {
    withId(where, { section }, position) {
      const { line } = where;
      const { id } = line.markup!;
      if (id === null || line.kind !== 'speech' || id.start > line.head || id.end < line.end) return;
      const isContinued = section.nodes[position + 1]?.parent === where;
      return !isContinued && { where, span: line, refused: !where.ignored, above: where.above };
    },
  },
  describe({ where, above }) {
    const message = 'A line id must share its line with the speech that it names.';
    if (above?.index !== where.index - 1 || above.line.kind !== 'speech' || above.line.markup?.id)
      return { message, fixes: [] };
    const gap = { start: above.line.end - above.line.text.length - 1, end: where.line.head };
    return { message, fixes: [lineFix(where, 'Join to the line above', replacement(gap, ' '))] };
  },
};
