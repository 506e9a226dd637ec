import type { ComputedJumpTrap } from '@/lib/project/flow';
import { insertion } from '@/lib/text/edits';
import type { FlowFinding } from '../../analysis/flow';
import { editFix, lineFix } from '../../fixes';
import type { Handlers } from '../handler';
import { quote } from '../../wording';
import { BRANCH_HANDLERS } from './branches';
import { jumpOnOwnLine } from './edits';
import { menuAfterJump } from './menu-after-jump';
import { neverPlayed } from './never-played';
import { partedQuestion } from './parted-question';
import { ROLL_HANDLERS } from './rolls';

const COMPUTED_JUMP_MESSAGES: Record<ComputedJumpTrap, string> = {
  restarts: 'The game does not work out a jump here, and goes to the first cue instead.',
  passes: 'The game does not work out a jump here, and goes on below the block instead.',
  'one-way': 'The game never comes back from a computed "=><" that shares its line with text.',
};

export const FLOW_HANDLERS: Handlers<FlowFinding> = {
  ...BRANCH_HANDLERS,
  ...ROLL_HANDLERS,
  'never-played': neverPlayed,
  'menu-after-jump': menuAfterJump,
  'parted-question': partedQuestion,
  'computed-jump': {
    code: 'broken_flow',
    describe: ({ where, trap, isFollowed }) => ({
      message: COMPUTED_JUMP_MESSAGES[trap],
      fixes: isFollowed ? [] : [editFix('Put the jump on its own line', jumpOnOwnLine(where))],
    }),
  },
  'answer-runs-on': {
    code: 'broken_flow',
    describe: ({ where, from, into }) => ({
      message: `After ${quote(from)} the game runs on into ${quote(into)}, which is another answer of the same menu.`,
      fixes: ['END', into].map((target) =>
        lineFix(where, `Add ${quote(`=> ${target}`)}`, insertion(where.line.text.length, `\n=> ${target}`)),
      ),
    }),
  },
  'silent-loop': {
    code: 'broken_flow',
    describe: ({ isTested }) => ({
      message: isTested
        ? 'This loop shows nothing and never changes what it tests, so once in it the game crashes.'
        : 'This loop shows nothing and has no way out, so the game goes round until it crashes.',
      fixes: [],
    }),
  },
};
