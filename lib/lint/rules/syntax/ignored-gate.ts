import { gateEnding, isRealTag, type Line, type NumberedLine, type Tag } from '@/lib/script';
import { insertion, replacement, sliceOf, type Span } from '@/lib/text/edits';
import { lineFix, ranked, switchVersionFix } from '../../fixes';
import type { Description, Rule } from '../../rule';

/** An `[if …]` on a response or at the start of a `%` line, which this addon version does not read as its condition. */
export function ignoredGateOf(line: Line): Tag | undefined {
  if ((line.kind !== 'response' && !line.isRandom) || line.gate || line.text.includes('[/if]')) return undefined;
  return line.markup?.tags.find(
    (tag) => tag.name === 'if' && isRealTag(line, tag) && (line.kind === 'response' || tag.start === line.body),
  );
}

export const conditionIn = (text: string, tag: Span): string =>
  text
    .slice(tag.start + '[if'.length, tag.end - 1)
    .replace(/\/\s*$/, '')
    .trim();

function describeSpacing(where: NumberedLine, tag: Span): Description {
  const { text, kind, body, speechEnd } = where.line;
  const message = 'The game will ignore this condition, because it needs one plain space to set it apart.';
  if (kind === 'response' && tag.start === body && tag.end < speechEnd) {
    const cut = replacement({ start: tag.start, end: tag.end + Number(text[tag.end] === ' ') }, '');
    const moved = insertion(speechEnd, ` ${sliceOf(text, tag)}`);
    return { message, fixes: [lineFix(where, 'Move the condition last', cut, moved)] };
  }
  const gap = { start: text.slice(0, tag.start).replace(/[\s\p{Cf}]{1,9}$/u, '').length, end: tag.start };
  const edit = sliceOf(text, gap) === ' ' ? insertion(tag.end, ' ') : replacement(gap, ' ');
  const title = edit.start === edit.end ? 'Add the space' : 'Leave one plain space before it';
  return { message, fixes: [lineFix(where, title, edit)] };
}

/** A gate is the `[if …]` that decides whether a response, or a `%` line, is offered at all. */
export const ignoredGate: Rule = {
  check: 'ignored-gate',
  code: 'misread_syntax',
  on: {
    withConditionTag(where) {
      const span = ignoredGateOf(where.line);
      return span && { where, span };
    },
  },
  describe({ where, span }, { version }) {
    const written = sliceOf(where.line.text, span);
    const condition = conditionIn(where.line.text, span);
    const mended = `[if ${condition}${gateEnding(version)}`;
    if (written === mended) return describeSpacing(where, span);
    const isOtherVersion = version === 4 && written === `[if ${condition}]`;
    const rewrite = lineFix(where, `Rewrite for version ${version}`, replacement(span, mended));
    return {
      message: `The game will ignore this condition. Version ${version} writes it [if …${gateEnding(version)}.`,
      fixes: ranked([rewrite, ...(isOtherVersion ? [switchVersionFix(version)] : [])], true),
    };
  },
};
