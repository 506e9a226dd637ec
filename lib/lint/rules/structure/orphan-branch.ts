import type { NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { asGuess, editFix } from '../../fixes';
import type { RecoveredSection } from '../../recover';
import type { TreeSlip } from '../../recover/tree/repairs';
import type { DraftFix, Rule } from '../../rule';
import { shiftEdits } from '../flow/model/edits';
import { treeFixes, writtenBody } from './tree-fixes';
import { onTreeSlips, type TreeFacts } from './tree-slips';

function messageFor({ fault, node }: TreeSlip): string {
  if (fault === 'stray-when') return 'This "when" is not directly inside a "match".';
  if (node.previous?.line.kind === 'else')
    return `This "${node.line.kind}" comes after the final "else", so it will never play.`;
  return `This "${node.line.kind}" has no "if" before it at the same indent.`;
}

/** For an `else` that belongs to no `if`: its lines stay, and take its place. */
function dropElseFix(section: RecoveredSection, where: NumberedLine): DraftFix {
  const { index, offset } = where;
  const { text, depth } = section.lines[index];
  const body = writtenBody(section, where);
  const isLastLine = index === section.lines.length - 1;
  const cut = { start: offset - Number(isLastLine && index > 0), end: offset + text.length + Number(!isLastLine) };
  if (body.length === 0) return editFix('Remove the "else"', [replacement(cut, '')]);
  const edits = shiftEdits(section, body[0], body.at(-1)!, depth - body[0].depth);
  return editFix('Remove the "else", and always play its lines', [replacement(cut, ''), ...edits]);
}

export const orphanBranch: Rule<TreeFacts> = {
  check: 'orphan-branch',
  code: 'orphan_branch',
  on: onTreeSlips(['orphan', 'stray-when']),
  severity: () => 'error',
  describe({ section, slip }, context) {
    const dropped = slip.node.line.kind === 'else' ? [asGuess(dropElseFix(section, slip.node))] : [];
    return { message: messageFor(slip), fixes: [...treeFixes({ section, slip }, context), ...dropped] };
  },
};
