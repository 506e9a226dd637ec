import { conditionalsIn, type Tag, type TreeNode } from '@/lib/script';
import { checkEach, type Found, type Report } from '../analysis';
import type { SectionAnalysis } from '../section';
import type { LooseBracket } from './prose-brackets';

export type BracketFinding =
  /** `loose` holds all of the line's. */
  | Found<'loose-bracket', { bracket: LooseBracket; loose: readonly LooseBracket[] }>
  | Found<'aside-over-lines'>
  | Found<'unpaired-condition-tag', { tag: Tag }>;

/** Pairs each "(" left open with a ")" on a later line of the same cue. */
function pairAsides(section: SectionAnalysis): { opening: Set<LooseBracket>; closing: Set<LooseBracket> } {
  const asides = { opening: new Set<LooseBracket>(), closing: new Set<LooseBracket>() };
  let open: LooseBracket[] = [];
  let nextCue = 0;
  for (const [node, loose] of section.loose) {
    for (; section.cues[nextCue]?.index < node.index; nextCue++) open = [];
    for (const bracket of loose) {
      if (bracket.opener !== '(') continue;
      if (bracket.type === 'unclosed') open.push(bracket);
      if (bracket.type !== 'unopened' || open.length === 0) continue;
      asides.opening.add(open.pop()!);
      asides.closing.add(bracket);
    }
  }
  return asides;
}

function findLooseBrackets(section: SectionAnalysis, report: Report<BracketFinding>): void {
  const { opening, closing } = pairAsides(section);
  for (const [where, loose] of section.loose) {
    const bracket =
      loose.find((each) => !opening.has(each) && !closing.has(each)) ?? loose.find((each) => opening.has(each));
    if (!bracket) continue;
    const { text } = where.line;
    const span = { start: bracket.at, end: bracket.at + (text[bracket.at + 1] === text[bracket.at] ? 2 : 1) };
    if (opening.has(bracket)) report({ check: 'aside-over-lines', where, span });
    else report({ check: 'loose-bracket', where, span, bracket, loose });
  }
}

function checkConditionTags(where: TreeNode, report: Report<BracketFinding>): void {
  const tag = conditionalsIn(where.line).unpaired;
  if (tag) report({ check: 'unpaired-condition-tag', where, span: tag, tag });
}

/** What lacks its partner in speech. Expressions answer for their own brackets. */
export function findBracketFaults(section: SectionAnalysis, report: Report<BracketFinding>): void {
  if (section.loose.length > 0) findLooseBrackets(section, report);
  checkEach(section.tagged, checkConditionTags, report, section);
}
