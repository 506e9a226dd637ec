import { contentOf, isStatement, type Line, type NumberedLine } from '@/lib/script';
import { replacement, shifted, type TextEdit } from '@/lib/text/edits';
import { deleteRepeatFix, editFix, lineFix } from '../../fixes';
import type { RecoveredSection } from '../../recover';
import type { TreeRepair, TreeSlip } from '../../recover/tree/repairs';
import type { DraftFix, FileContext } from '../../rule';
import { quote } from '../../wording';
import { conversionOf, isCuredByTabs } from './conversion';
import { blockStart, type TreeFacts } from './tree-slips';

export const reindent = (line: Line, depth: number): TextEdit =>
  replacement({ start: 0, end: line.start }, '\t'.repeat(Math.max(0, depth)));

/** Moves the lines from `first` through the one at `lastIndex` by some levels. */
export function shiftEdits(
  { lines }: RecoveredSection,
  first: NumberedLine,
  lastIndex: number,
  by: number,
): TextEdit[] {
  const edits: TextEdit[] = [];
  for (let { index, offset } = first; index <= lastIndex; index++) {
    const line = lines[index];
    if (isStatement(line) || line.kind === 'comment') edits.push(shifted(reindent(line, line.depth + by), offset));
    offset += line.text.length + 1;
  }
  return edits;
}

function shiftFix(section: RecoveredSection, slip: TreeSlip, repair: TreeRepair): DraftFix {
  const first = section.nodes[repair.from];
  const last = section.nodes[repair.to - 1];
  const isOwn = first.index === slip.node.index;
  const edits = shiftEdits(section, isOwn ? blockStart(section, slip) : first, last.index, repair.shift);
  const single = isOwn ? 'this line' : `the line ${first.index < slip.node.index ? 'above' : 'below'}`;
  const isFar = !isOwn && first.index < (slip.node.above?.index ?? 0);
  const subject = first === last ? (isFar ? quote(contentOf(first.line)) : single) : 'the block';
  const amount = Math.abs(repair.shift) > 1 ? ` by ${Math.abs(repair.shift)}` : '';
  return editFix(`${repair.shift > 0 ? 'Indent' : 'Unindent'} ${subject}${amount}`, edits);
}

function slipFixes(section: RecoveredSection, slip: TreeSlip): DraftFix[] {
  return slip.repairs.map((repair) => {
    const node = section.nodes[repair.from];
    if (repair.type === 'shift') return shiftFix(section, slip, repair);
    if (repair.type === 'delete') return deleteRepeatFix(node);
    return lineFix(node, 'Change to "if"', replacement({ start: 0, end: node.line.text.length }, repair.line!.text));
  });
}

export const treeFixes = ({ section, slip }: TreeFacts, context: FileContext): DraftFix[] => [
  ...(isCuredByTabs(section, slip.node, context) ? [conversionOf(context)] : []),
  ...slipFixes(section, slip),
];
