import { sliceOf } from '@/lib/text/edits';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { looseIn } from './asides';

export const asideOverLines: Rule = {
  check: 'aside-over-lines',
  code: 'unbalanced_bracket',
  on: { faultySection: ({ section }) => section.loose.length > 1 && looseIn(section, true) },
  describe: ({ where, span }) => ({
    message: `This ${quote(sliceOf(where.line.text, span))} closes on a later line. The game shows each line on its own.`,
    fixes: [],
  }),
};
