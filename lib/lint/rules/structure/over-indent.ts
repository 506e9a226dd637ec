import type { TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, sliceOf } from '@/lib/text/edits';
import { editFix } from '../../fixes';
import { INDENT_FAULTS } from '../../recover/tree/faults';
import type { TreeSlip } from '../../recover/tree/repairs';
import type { DraftFix, Rule } from '../../rule';
import { treeFixes } from './tree-fixes';
import { onTreeSlips, type TreeFacts } from './tree-slips';

function messageFor({ fault, node, refused }: TreeSlip): string {
  const parent = node.parent?.line;
  if (!parent) return 'The first line of a script cannot be indented.';
  if (parent.kind === 'cue') return 'Lines under a cue are not indented. The game will refuse this file.';
  if (fault === 'swallowed') return 'The game will join this to the speech above, with its marker as text.';
  if (fault === 'continued-id') return 'A line that continues speech cannot have a line id. Only its first line can.';
  if (fault === 'under-speech') return 'Only plain text can be indented under speech, to continue it.';
  if (fault === 'too-deep' && refused) return 'This is indented more than one level past the line above.';
  if (parent.kind === 'response') return 'The game will never play this: the response above jumps away first.';
  const above = parent.kind === 'jump' ? 'jump' : `"${parent.text.slice(parent.head, parent.body).trim()}" line`;
  return `The game will never play this: it is indented under a ${above}.`;
}

/** Moves a continued line's id to the first line of its speech, unless that has one. */
function moveIdFixes({ line, offset, parent }: TreeNode): DraftFix[] {
  const id = line.markup!.id!;
  if (parent!.line.markup?.id || id.start === line.head) return [];
  const withSpace = { start: id.start - Number(line.text[id.start - 1] === ' '), end: id.end };
  const moved = insertion(parent!.offset + parent!.line.end, ` ${sliceOf(line.text, id)}`);
  return [editFix('Move the id to the first line', [moved, shifted(replacement(withSpace, ''), offset)])];
}

export const overIndent: Rule<TreeFacts> = {
  check: 'over-indent',
  code: 'over_indent',
  on: onTreeSlips(INDENT_FAULTS),
  describe: (facts, context) => ({
    message: messageFor(facts.slip),
    fixes: treeFixes(facts, context, facts.slip.fault === 'continued-id' ? moveIdFixes(facts.slip.node) : []),
  }),
};
