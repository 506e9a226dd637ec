import { isRealTag, soundConditionalsIn, type Conditional, type Line, type Tag } from '@/lib/script';
import type { Rule } from '../../rule';

/** An inline condition has one `[else]` at most, and holds no other condition. */
function extraBranch(line: Line, { open, otherwise, close }: Conditional): Tag | undefined {
  const isBranch = (tag: Tag): boolean =>
    tag.name === 'else' ? tag !== otherwise : /^(?:el(?:se)?)?if$/.test(tag.name);
  return line.markup!.tags.find(
    (tag) => tag.start > open.start && tag.start < close.start && isBranch(tag) && isRealTag(line, tag),
  );
}

export const extraInlineBranch: Rule<{ tag: Tag }> = {
  check: 'extra-inline-branch',
  code: 'misread_syntax',
  on: {
    withConditionTag: (where) =>
      where.line.markup!.tags.length > (where.line.text.includes('[else]') ? 3 : 2) &&
      soundConditionalsIn(where.line).flatMap((conditional) => {
        const tag = extraBranch(where.line, conditional);
        return tag ? { where, span: tag, tag } : [];
      }),
  },
  describe: ({ tag }) => ({
    message:
      tag.name === 'if'
        ? 'The game cannot put one inline [if] inside another, and shows this one as text.'
        : 'An inline [if] has one plain [else] at most. The game will not choose this branch.',
    fixes: [],
  }),
};
