import { gateEnding } from '@/lib/script';
import type { Rule } from '../../rule';

/** A gate is the `[if …]` that decides whether a response, or a `%` line, is offered at all. */
export const unreadGate: Rule = {
  check: 'unread-gate',
  code: 'invalid_syntax',
  on: { withConditionTag: (where) => where.line.hasUnreadGate && { where, span: where.line, refused: !where.ignored } },
  describe: (_, { version }) => ({
    message: `The game cannot find where this response's condition ends. Write it last, as in [if has_key${gateEnding(version)}.`,
    fixes: [],
  }),
};
