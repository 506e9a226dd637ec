import { computedJumpTrap, isComputed, type ComputedJumpTrap } from '@/lib/project/flow';
import { orderOf } from '@/lib/project/flow-order';
import { editFix } from '../../fixes';
import type { Rule } from '../../rule';
import { jumpOnOwnLine } from './model/edits';

const MESSAGES: Record<ComputedJumpTrap, string> = {
  restarts: 'The game does not work out a jump here, and goes to the first cue instead.',
  passes: 'The game does not work out a jump here, and goes on below the block instead.',
  'one-way': 'The game never comes back from a "=>< {{…}}" that shares its line with text.',
};

/** `isFollowed` when `|` lines are said together with the jump's line. */
export const computedJump: Rule<{ trap: ComputedJumpTrap; isFollowed: boolean }> = {
  check: 'computed-jump',
  code: 'broken_flow',
  on: {
    withComputedJump(where, { section }) {
      const span = where.line.jump!;
      if (!isComputed(span)) return null;
      const order = orderOf(section);
      const before = where.previous?.line.kind;
      // Speech elsewhere may lead to a menu that opens a cue.
      const trap = computedJumpTrap(order, where, before === 'speech' || before === 'cue');
      return trap && { where, span, trap, isFollowed: order.simultaneousWith(where).length > 0 };
    },
  },
  describe: ({ where, trap, isFollowed }) => ({
    message: MESSAGES[trap],
    fixes: isFollowed ? [] : [editFix('Put the jump on its own line', jumpOnOwnLine(where))],
  }),
};
