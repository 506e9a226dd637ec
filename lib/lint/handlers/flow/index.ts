import { insertion } from '@/lib/text/edits';
import type { FlowFinding } from '../../analysis/flow';
import { lineFix } from '../fixes';
import type { Handlers } from '../handler';
import { quote } from '../wording';
import { BRANCH_HANDLERS } from './branches';
import { GROUP_HANDLERS } from './groups';
import { menuAfterJump } from './menu-after-jump';
import { neverPlayed } from './never-played';

export const FLOW_HANDLERS: Handlers<FlowFinding> = {
  ...BRANCH_HANDLERS,
  ...GROUP_HANDLERS,
  'never-played': neverPlayed,
  'menu-after-jump': menuAfterJump,
  'answer-runs-on': {
    code: 'broken_flow',
    describe: ({ spot, from, into }) => ({
      message: `After ${quote(from)} the game runs on into ${quote(into)}, which is another answer of the same menu.`,
      fixes: ['END', into].map((target) =>
        lineFix(spot, `Add ${quote(`=> ${target}`)}`, insertion(spot.line.text.length, `\n=> ${target}`)),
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
