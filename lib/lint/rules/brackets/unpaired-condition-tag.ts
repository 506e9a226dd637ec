import { conditionalsIn, type Tag } from '@/lib/script';
import { insertion, sliceOf } from '@/lib/text/edits';
import { changeFix, lineFix, ranked } from '../../fixes';
import { spokenEnd } from '../../recover/brackets/mend';
import type { Rule } from '../../rule';

export const unpairedConditionTag: Rule<{ tag: Tag }> = {
  check: 'unpaired-condition-tag',
  code: 'unbalanced_bracket',
  on: {
    withConditionTag(where) {
      const tag = conditionalsIn(where.line).unpaired;
      return tag && { where, span: tag, tag };
    },
  },
  describe({ where, tag }) {
    if (tag.name !== 'if') return { message: `This [${tag.name}] has no [if …] before it.`, fixes: [] };
    const { text, markup } = where.line;
    // Other languages end a condition with `[endif]` and the like.
    const foreign = markup!.tags.findLast((each) => each.start >= tag.end && /if\]$/i.test(sliceOf(text, each)));
    const close = lineFix(where, 'Add [/if]', insertion(Math.max(tag.end, spokenEnd(where.line)), '[/if]'));
    return {
      message: 'This [if] has no [/if], so the game will ignore the condition.',
      fixes: ranked(foreign ? [changeFix(where, foreign, '[/if]'), close] : [close], foreign !== undefined),
    };
  },
};
