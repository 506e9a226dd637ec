import type { Line, Spot } from '@/lib/script';
import { replacement, shifted, type TextEdit } from '@/lib/text/edits';
import { deleteRepeatFix, lineFix, type Fix } from '../rules/legacy';
import type { SectionAnalysis } from './section';
import type { TreeSlip } from './structure';
import type { TreeRepair } from './tree-repairs';

export const reindent = (line: Line, depth: number): TextEdit =>
  replacement({ start: 0, end: line.start }, '\t'.repeat(Math.max(0, depth)));

/** A too-deep block starts at the comment on its first line, if that is indented with it. The compiler agrees. */
export function blockStart(section: SectionAnalysis, { fault, node }: TreeSlip): Spot {
  const line: Line | undefined = section.lines[node.index - 1];
  if (fault !== 'too-deep' || line?.kind !== 'comment' || line.depth !== section.lines[node.index].depth) return node;
  return { line, index: node.index - 1, offset: node.offset - line.text.length - 1 };
}

function shiftFix(section: SectionAnalysis, slip: TreeSlip, repair: TreeRepair): Fix {
  const first = section.nodes[repair.from];
  const last = section.nodes[repair.to - 1];
  const isOwn = first.index === slip.node.index;
  const edits: TextEdit[] = [];
  let { index, offset } = isOwn ? blockStart(section, slip) : first;
  for (; index <= last.index; index++) {
    const line = section.lines[index];
    if (line.kind !== 'blank') edits.push(shifted(reindent(line, line.depth + repair.shift), offset));
    offset += line.text.length + 1;
  }
  const single = isOwn ? 'this line' : `the line ${first.index < slip.node.index ? 'above' : 'below'}`;
  const isFar = !isOwn && first.index < (slip.node.above?.index ?? 0);
  const subject = first === last ? (isFar ? `"${first.line.text.trim().slice(0, 12)}"` : single) : 'the block';
  const amount = Math.abs(repair.shift) > 1 ? ` by ${Math.abs(repair.shift)}` : '';
  return { kind: 'edit', title: `${repair.shift > 0 ? 'Indent' : 'Unindent'} ${subject}${amount}`, edits };
}

export function slipFixes(section: SectionAnalysis, slip: TreeSlip): Fix[] {
  return slip.repairs.map((repair) => {
    const node = section.nodes[repair.from];
    if (repair.type === 'shift') return shiftFix(section, slip, repair);
    if (repair.type === 'delete') return deleteRepeatFix(node);
    return lineFix(node, 'Change to "if"', replacement({ start: 0, end: node.line.text.length }, repair.line!.text));
  });
}
