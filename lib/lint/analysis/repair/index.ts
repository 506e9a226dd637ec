import type { NumberedLine } from '@/lib/script';
import { checkEach, type Analysis, type Found, type Report } from '../analysis';
import type { SectionAnalysis } from '../section';
import { indentEnd } from './indents';
import type { TreeSlip } from './structure';
import { headerEnd, isIndentFault } from './tree-faults';

type TreeCheck = 'over-indent' | 'orphan-branch' | 'broken-block';

export type TreeFinding =
  | { [Check in TreeCheck]: Found<Check, { slip: TreeSlip; section: SectionAnalysis }> }[TreeCheck]
  /** Its span is the colon and space between the header and the body. */
  | Found<'one-line-block'>;

/** `refused-indent` is special spaces that the compiler does not count, and so refuses the lines around them. */
export type IndentFinding = Found<'space-indent'> | Found<'refused-indent'>;

export type RepairFinding = TreeFinding | IndentFinding;

/** A too-deep block starts at the comment on its first line, if that is indented with it. The compiler agrees. */
export function blockStart({ lines }: SectionAnalysis, { fault, node }: TreeSlip): NumberedLine {
  const line = lines[node.index - 1];
  if (fault !== 'too-deep' || line?.kind !== 'comment' || line.depth !== lines[node.index].depth)
    return { line: lines[node.index], index: node.index, offset: node.offset };
  return { line, index: node.index - 1, offset: node.offset - line.text.length - 1 };
}

function reportSlip(slip: TreeSlip, report: Report<TreeFinding>, section: SectionAnalysis): void {
  const { fault, refused } = slip;
  const where = blockStart(section, slip);
  const colon = fault === 'one-line' || fault === 'empty-loop' ? headerEnd(where.line) : undefined;
  if (colon !== undefined)
    return report({ check: 'one-line-block', where, span: { start: colon, end: colon + 2 }, refused });
  const isOrphan = fault === 'orphan' || fault === 'stray-when';
  const check = isIndentFault(fault) ? 'over-indent' : isOrphan ? 'orphan-branch' : 'broken-block';
  const under = fault === 'under-speech' ? slip.node.parent! : undefined;
  report({ check, where, span: where.line, refused, under, slip, section });
}

function reportIndent(where: NumberedLine, report: Report<IndentFinding>, section: SectionAnalysis): void {
  const span = { start: 0, end: indentEnd(where.line) };
  const misread = span.end > where.line.start ? section.misread.get(where.index) : undefined;
  const refused = misread?.refused === true;
  report({ check: refused ? 'refused-indent' : 'space-indent', where, span, refused, meant: misread?.meant });
}

/** Faults that trying small changes can explain: in the tree, in indents, in brackets and in expressions. */
export const repairAnalysis: Analysis<RepairFinding> = {
  section(section, report) {
    checkEach(section.slips, reportSlip, report, section);
    checkEach(section.spaceIndented, reportIndent, report, section);
  },
};
