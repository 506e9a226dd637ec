import { contentOf, isStatement, type Line, type NumberedLine, type TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, sliceOf, type TextEdit } from '@/lib/text/edits';
import { blockStart } from '../../analysis/repair';
import type { TreeSlip } from '../../analysis/repair/structure';
import type { TreeRepair } from '../../analysis/repair/tree-repairs';
import type { SectionAnalysis } from '../../analysis/section';
import { deleteRepeatFix, editFix, lineFix } from '../../fixes';
import type { DraftFix } from '../handler';
import { quote } from '../../wording';

export const reindent = (line: Line, depth: number): TextEdit =>
  replacement({ start: 0, end: line.start }, '\t'.repeat(Math.max(0, depth)));

/** Moves the lines from `first` through the one at `lastIndex` by some levels. */
function shiftEdits({ lines }: SectionAnalysis, first: NumberedLine, lastIndex: number, by: number): TextEdit[] {
  const edits: TextEdit[] = [];
  for (let { index, offset } = first; index <= lastIndex; index++) {
    const line = lines[index];
    if (isStatement(line) || line.kind === 'comment') edits.push(shifted(reindent(line, line.depth + by), offset));
    offset += line.text.length + 1;
  }
  return edits;
}

function shiftFix(section: SectionAnalysis, slip: TreeSlip, repair: TreeRepair): DraftFix {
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

export function slipFixes(section: SectionAnalysis, slip: TreeSlip): DraftFix[] {
  return slip.repairs.map((repair) => {
    const node = section.nodes[repair.from];
    if (repair.type === 'shift') return shiftFix(section, slip, repair);
    if (repair.type === 'delete') return deleteRepeatFix(node);
    return lineFix(node, 'Change to "if"', replacement({ start: 0, end: node.line.text.length }, repair.line!.text));
  });
}

/** For an `else` that belongs to no `if`: its lines stay, and take its place. */
export function dropElseFix(section: SectionAnalysis, { index, offset }: NumberedLine): DraftFix {
  const { text, depth } = section.lines[index];
  const later = section.nodes.filter((node) => node.index > index);
  const after = later.findIndex((node) => node.depth <= depth);
  const body = after < 0 ? later : later.slice(0, after);
  const isLastLine = index === section.lines.length - 1;
  const cut = { start: offset - Number(isLastLine && index > 0), end: offset + text.length + Number(!isLastLine) };
  if (body.length === 0) return editFix('Remove the "else"', [replacement(cut, '')]);
  const edits = shiftEdits(section, body[0], body.at(-1)!.index, depth - body[0].depth);
  return editFix('Remove the "else", and always play its lines', [replacement(cut, ''), ...edits]);
}

/** Moves a continued line's id to the first line of its speech, unless that has one. */
export function moveIdFixes({ line, offset, parent }: TreeNode): DraftFix[] {
  const id = line.markup!.id!;
  if (parent!.line.markup?.id || id.start === line.head) return [];
  const withSpace = { start: id.start - Number(line.text[id.start - 1] === ' '), end: id.end };
  const moved = insertion(parent!.offset + parent!.line.end, ` ${sliceOf(line.text, id)}`);
  return [editFix('Move the id to the first line', [moved, shifted(replacement(withSpace, ''), offset)])];
}
