import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import { isStatement, skipSpaceBack, type NumberedLine, type TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';

const endOf = ({ offset, line }: NumberedLine): number => offset + line.text.length;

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

/** Moves each line from `first` through `last` by some levels, comments too. */
export function shiftEdits({ lines }: Section, first: NumberedLine, last: NumberedLine, levels: number): TextEdit[] {
  let { offset } = first;
  return lines.slice(first.index, last.index + 1).flatMap((line) => {
    const indent = { start: offset, end: offset + line.start };
    offset += line.text.length + 1;
    return isStatement(line) || line.kind === 'comment'
      ? replacement(indent, indentOf(Math.max(0, line.depth + levels)))
      : [];
  });
}

/** Takes the jump off the end of a line, and gives it a line of its own below `last`. */
export function jumpMovedBelow({ line, offset }: NumberedLine, last: NumberedLine, depth: number): TextEdit[] {
  const { text, head, markup } = line;
  const { arrow } = line.jump!;
  // Tags and a line id may follow the target, and stay with the line.
  const end = arrow + (markup?.masked ?? text).slice(arrow).replace(/[\s\0]+$/, '').length;
  const own = replacement({ start: skipSpaceBack(text, arrow, head), end }, '');
  return [shifted(own, offset), insertion(endOf(last), `\n${indentOf(depth)}${text.slice(arrow, end)}`)];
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
