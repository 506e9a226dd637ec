import {
  conditionalsIn,
  isRealTag,
  KNOWN_TAGS,
  type Code,
  type Conditional,
  type Line,
  type Tag,
  type TreeNode,
} from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import type { SectionAnalysis } from '../section';

export type BrokenCode =
  | Found<'bracket-in-inline-if', { code: Code }>
  | Found<'mutation-in-inline-else', { conditional: Conditional }>
  | Found<'extra-inline-branch', { tag: Tag }>
  | Found<'colon-in-code'>
  /** `tags` holds all the addon's tags in the speaker. */
  | Found<'tag-in-speaker', { tags: readonly Tag[] }>;

/** An inline condition has one `[else]` at most, and holds no other condition. */
function extraBranch(line: Line, { open, otherwise, close }: Conditional): Tag | undefined {
  const isBranch = (tag: Tag): boolean =>
    tag.name === 'else' ? tag !== otherwise : /^(?:el(?:se)?)?if$/.test(tag.name);
  return line.markup!.tags.find(
    (tag) => tag.start > open.start && tag.start < close.start && isBranch(tag) && isRealTag(line, tag),
  );
}

/** False for a lone `[if …]`, `[else]` and `[/if]` with no bracket in the condition, as most are. */
const mayBreakConditional = ({ markup, code }: Line): boolean =>
  markup!.hasConditionTag &&
  (code.length > 1 ||
    code[0].expression.source.includes(']') ||
    markup!.tags.length > (markup!.masked.includes('[else]') ? 3 : 2));

function checkConditionals(where: TreeNode, report: Report<BrokenCode>): void {
  const { line } = where;
  for (const conditional of conditionalsIn(line).pairs) {
    const { code, otherwise, close } = conditional;
    if (code.expression.fault) continue;
    if (code.expression.source.includes(']')) report({ check: 'bracket-in-inline-if', where, span: code, code });
    const tag = extraBranch(line, conditional);
    if (tag) report({ check: 'extra-inline-branch', where, span: tag, tag });
    const mutation =
      otherwise &&
      line.code.find(({ role, start }) => role === 'mutation' && start > otherwise.start && start < close.start);
    if (mutation) report({ check: 'mutation-in-inline-else', where, span: mutation.frame!, conditional });
  }
}

/** The `[do …]`, `{{…}}` or `[[…]]` in which the game finds the colon that ends a speaker. */
function codeRoundColon({ text, code, speechStart, speechEnd }: Line): Span | undefined {
  const tag = code.find(
    ({ role, frame }) => role !== 'stray' && frame && frame.start < speechStart && frame.end > speechStart,
  );
  if (tag) return tag.frame!;
  const between = (opener: string, closer: string): Span | undefined => {
    const start = text.lastIndexOf(opener, speechStart - 1);
    const end = text.indexOf(closer, start) + closer.length;
    return start >= 0 && end > speechStart && end <= speechEnd ? { start, end } : undefined;
  };
  return between('{{', '}}') ?? between('[[', ']]');
}

/** In a speaker's name the game fills in `{{…}}` and `[[…]]`, and acts on none of its tags. */
function addonTagsInSpeaker(line: Line): Tag[] {
  const isAddons = (tag: Tag): boolean =>
    KNOWN_TAGS.get(tag.name)?.isAddons
      ? line.text[tag.start + tag.name.length + 1] === '='
      : line.code.some(({ frame }) => frame === tag);
  return (line.markup?.tags ?? []).filter(
    (tag) => tag.start >= line.body && tag.end < line.speechStart && isRealTag(line, tag) && isAddons(tag),
  );
}

function findInSpeaker(where: TreeNode): BrokenCode | undefined {
  const span = codeRoundColon(where.line);
  if (span) return { check: 'colon-in-code', where, span };
  const tags = addonTagsInSpeaker(where.line);
  return tags.length > 0 ? { check: 'tag-in-speaker', where, span: tags[0], tags } : undefined;
}

/** Sound code that the text round it breaks. */
export function findBrokenCode({ marked }: SectionAnalysis, report: Report<BrokenCode>): void {
  for (let index = 0; index < marked.length; index++) {
    const where = marked[index];
    const { speaker, markup, code } = where.line;
    const inSpeaker = (speaker.includes('{{') || (markup !== null && speaker.includes('['))) && findInSpeaker(where);
    if (inSpeaker) report(inSpeaker);
    else if (code.length > 0 && markup !== null && mayBreakConditional(where.line)) checkConditionals(where, report);
  }
}
