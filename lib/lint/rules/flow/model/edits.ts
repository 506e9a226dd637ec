import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import { skipSpaceBack, type NumberedLine, type TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';

export const endOf = ({ offset, line }: NumberedLine): number => offset + line.text.length;

export const indentOf = (depth: number): string => '\t'.repeat(depth);

/** The last line of a statement's body, or else the statement itself. */
export function lastUnder(section: Section, node: TreeNode): TreeNode {
  const child = orderOf(section).childrenOf(node).at(-1);
  return child ? lastUnder(section, child) : node;
}

/** Whole lines, from `first` to the end of `last`'s body. */
export const linesFrom = (section: Section, first: TreeNode, last = first): Span => ({
  start: first.offset,
  end: endOf(lastUnder(section, last)),
});

/** Takes out whole lines, which are never a section's first, with the line break before them. */
export const removal = ({ start, end }: Span): TextEdit => ({ start: start - 1, end, text: '' });

export const movedAbove = (section: Section, lines: Span, target: TreeNode): TextEdit[] => [
  insertion(target.offset, `${sliceOf(section.text, lines)}\n`),
  removal(lines),
];

export const movedBelow = (section: Section, lines: Span, target: TreeNode): TextEdit[] => [
  { start: lines.start, end: lines.end + 1, text: '' },
  insertion(endOf(lastUnder(section, target)), `\n${sliceOf(section.text, lines)}`),
];

/** Moves each line from `first` to the end of `last`'s body by some levels, comments too. */
export function reindented(section: Section, first: TreeNode, last: TreeNode, levels: number): TextEdit[] {
  let { offset } = first;
  return section.lines.slice(first.index, lastUnder(section, last).index + 1).flatMap((line) => {
    const indent = { start: offset, end: offset + line.start };
    offset += line.text.length + 1;
    const isFixed = line.kind === 'blank' || line.kind === 'import';
    return isFixed ? [] : replacement(indent, indentOf(Math.max(0, line.depth + levels)));
  });
}

/** Gives a line's jump a line of its own, in a block if the line is a response or has a `%`. */
export function jumpOnOwnLine({ line, offset }: NumberedLine): TextEdit[] {
  const { text, head, isRandom, kind } = line;
  const { arrow, end } = line.jump!;
  const lineBreak = `\n${indentOf(line.depth + Number(isRandom || kind === 'response'))}`;
  const edits = isRandom ? [replacement({ start: skipSpaceBack(text, head, 0), end: head }, lineBreak)] : [];
  if (kind !== 'jump') {
    const kept = text.slice(end);
    const moved = { start: skipSpaceBack(text, arrow, head), end: text.length };
    edits.push(replacement(moved, kept.trimEnd() + lineBreak + text.slice(arrow, end)));
  }
  return edits.map((edit) => shifted(edit, offset));
}

/** Closes the gap above each of these lines. Their comments go above the statement that the first gap follows. */
export function gapsClosed(section: Section, below: readonly TreeNode[]): TextEdit[] {
  const gaps = below.flatMap(({ above, index }) => section.lines.slice(above!.index + 1, index));
  const kept = gaps.flatMap(({ kind, text }) => (kind === 'blank' ? [] : `${text}\n`)).join('');
  const closings = below.map(({ above, offset }) => removal({ start: endOf(above!) + 1, end: offset - 1 }));
  return kept ? [insertion(orderOf(section).statementOf(below[0].previous!)[0].offset, kept), ...closings] : closings;
}
