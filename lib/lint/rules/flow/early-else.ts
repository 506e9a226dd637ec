import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import { editFix } from '../../fixes';
import type { Rule } from '../../rule';
import { linesFrom, movedBelow } from './model/edits';

export const earlyElse: Rule<{ section: Section; where: TreeNode }> = {
  check: 'early-else',
  code: 'broken_flow',
  on: {
    when: ({ previous: where }, { section }) =>
      where?.line.kind === 'else' && orderOf(section).failsAfter(where) && { section, where, span: where.line },
  },
  describe({ section, where }) {
    const last = orderOf(section).statementOf(where).at(-1)!;
    return {
      message: 'The game fails at the end of this "else", because a "when" comes below it.',
      fixes: [editFix('Move the "else" to the end', movedBelow(section, linesFrom(section, where), last))],
    };
  },
};
