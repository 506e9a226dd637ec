import { isRealTag, KNOWN_TAGS } from '@/lib/script';
import { replacement, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';

/** Words between bars, with none of the signs that a game's own tag would have. */
const OPTIONS = /^\[([^[\]|=:#/_]+)(?:\|[^[\]|=_]+)+\]$/;

export const singleVariation: Rule = {
  check: 'single-variation',
  code: 'misread_syntax',
  on: {
    withTags: (where, { names }) =>
      where.line.text.includes('|') &&
      where.line.markup!.tags.flatMap((span) => {
        const [, first] = OPTIONS.exec(sliceOf(where.line.text, span)) ?? [];
        const isTag = !first || KNOWN_TAGS.has(span.name) || names.game?.customTags.includes(first);
        const isCode = where.line.code.some(({ frame, role }) => frame === span && role !== 'stray');
        return isTag || isCode || !isRealTag(where.line, span) ? [] : { where, span };
      }),
  },
  describe({ where, span }) {
    const written = sliceOf(where.line.text, span);
    return {
      message: `The game will show ${quote(written)} as text. To pick one at random, double the brackets.`,
      fixes: [lineFix(where, 'Double the brackets', replacement(span, `[${written}]`))],
    };
  },
};
