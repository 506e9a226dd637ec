import { insertion, replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { isContinuation } from '../../recover/tree/faults';
import type { Rule } from '../../rule';
import { conditionIn, ignoredGateOf } from './ignored-gate';

/** The form of a response's condition, on speech. `standsAlone` is true for speech that could be put under an `if`. */
export const misplacedGate: Rule<{ standsAlone: boolean }> = {
  check: 'misplaced-gate',
  code: 'misread_syntax',
  on: {
    withConditionTag(where, { version }) {
      const { line } = where;
      if (version === 3 && line.kind === 'speech') return;
      const span = line.markup!.tags.find(({ name, end }) => name === 'if' && line.text[end - 2] === '/');
      if (!span || ignoredGateOf(line)) return;
      const standsAlone = line.kind === 'speech' && !line.isRandom && !line.isSimultaneous && !isContinuation(where);
      return { where, span, standsAlone };
    },
  },
  describe({ where, span, standsAlone }) {
    const { text, body, start, depth } = where.line;
    const withSpace = { start: span.start - Number(span.start > body && text[span.start - 1] === ' '), end: span.end };
    const header = insertion(start, `if ${conditionIn(text, span)}\n${'\t'.repeat(depth + 1)}`);
    return {
      message: 'Only a response or "%" line can have this condition. The game will always say this.',
      fixes: standsAlone ? [lineFix(where, 'Put it under an "if"', header, replacement(withSpace, ''))] : [],
    };
  },
};
