import { sliceOf } from '@/lib/text/edits';
import type { Code, Line, Tag } from './line';

/** False for `\[text\]` and `[[one|other]]`, which only look like tags. */
export const isRealTag = ({ text }: Line, tag: Tag): boolean =>
  text[tag.start - 1] !== '\\' && text[tag.start + 1] !== '[';

/** `[if …]`, perhaps `[else]`, and `[/if]`. */
export interface Conditional {
  code: Code;
  open: Tag;
  otherwise: Tag | undefined;
  close: Tag;
}

export interface Conditionals {
  pairs: readonly Conditional[];
  /** An `[if]` with no `[/if]`, or else the first `[else]` or `[/if]` with no `[if]`. */
  unpaired: Tag | undefined;
}

const NO_CONDITIONALS: Conditionals = { pairs: [], unpaired: undefined };

/** The game does not nest these: an `[if]` runs to the first `[/if]`. */
export function conditionalsIn(line: Line): Conditionals {
  if (!line.markup?.hasConditionTag) return NO_CONDITIONALS;
  const { tags } = line.markup;
  const pairs: Conditional[] = [];
  let open: Tag | undefined;
  let otherwise: Tag | undefined;
  let stray: Tag | undefined;
  for (let index = 0; index < tags.length; index++) {
    const tag = tags[index];
    if (tag.name === 'if') {
      if (isRealTag(line, tag)) open ??= tag;
    } else if (tag.name === 'else' && tag.end - tag.start === '[else]'.length) {
      if (open) otherwise ??= tag;
      else stray ??= tag;
    } else if (tag.name === '/if') {
      if (open) pairs.push({ code: line.code.find(({ frame }) => frame === open)!, open, otherwise, close: tag });
      else stray ??= tag;
      open = otherwise = undefined;
    }
  }
  return { pairs, unpaired: open ?? stray };
}

/** The entries of a line's `[#happy, mood=sad]`. */
export const labelsOf = (line: Line): string[] =>
  (line.markup?.labels ?? []).flatMap((label) =>
    sliceOf(line.text, label)
      .slice(2, -1)
      .split(',')
      .map((entry) => entry.trim().replace(/^#/, '')),
  );

/** Those whose condition compiles. */
export const soundConditionalsIn = (line: Line): Conditional[] =>
  conditionalsIn(line).pairs.filter(({ code }) => !code.expression.fault);
