import type { Section } from '@/lib/project';
import { followsGap, type TreeNode } from '@/lib/script';
import { editFix } from '../../fixes';
import type { Rule } from '../../rule';
import { gapsClosed } from './model/edits';

export const partedRoll: Rule<{ section: Section; where: TreeNode }> = {
  check: 'parted-roll',
  code: 'broken_flow',
  on: {
    withPercent(last, { section }) {
      const { isRandom, kind, jump } = last.line;
      const where: TreeNode | undefined = section.nodes[last.position + 1];
      const isAboveMenu = where?.line.kind === 'response' && where.previous === last && followsGap(where);
      return isAboveMenu && isRandom && kind === 'speech' && jump === null && { section, where, span: where.line };
    },
  },
  describe: ({ section, where }) => ({
    message: 'After "%" lines, a blank line or a comment makes the game show this menu on an empty balloon.',
    fixes: [editFix('Close the gap', gapsClosed(section, [where]))],
  }),
};
