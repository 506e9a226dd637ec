import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import { treeOf, type NumberedLine, type TreeNode } from '@/lib/script';
import { insertion, type TextEdit } from '@/lib/text/edits';
import type { RollFinding } from '../../analysis/flow/rolls';
import { editFix } from '../../fixes';
import type { DraftFix, Handlers } from '../handler';
import { endOf, indentOf, jumpOnOwnLine, reindented, removal } from './edits';

function guardFix(section: Section, group: readonly TreeNode[]): DraftFix[] {
  const gates = group.map(({ line }) => line.gate!.expression);
  if (gates.some(({ fault, tokens }) => fault || tokens.some(({ type }) => type === 'comment'))) return [];
  const tests = gates.map((gate) => (treeOf(gate).kind === 'logic' ? `(${gate.source.trim()})` : gate.source.trim()));
  const [first, ...rest] = reindented(section, group[0], group[group.length - 1], 1);
  const guard = `${indentOf(group[0].depth)}if ${[...new Set(tests)].join(' or ')}\n`;
  return [editFix('Skip the group when none holds', [{ ...first, text: guard + first.text }, ...rest])];
}

/** Closes the gap between each pair of lines. Their comments go above the group of the first. */
function closingEdits(section: Section, pairs: readonly [TreeNode, NumberedLine][], first: TreeNode): TextEdit[] {
  const gaps = pairs.flatMap(([above, below]) => section.lines.slice(above.index + 1, below.index));
  const kept = gaps.flatMap(({ kind, text }) => (kind === 'blank' ? [] : `${text}\n`)).join('');
  const closings = pairs.map(([above, below]) => removal({ start: endOf(above) + 1, end: below.offset - 1 }));
  return kept ? [insertion(orderOf(section).statementOf(first)[0].offset, kept), ...closings] : closings;
}

export const ROLL_HANDLERS: Handlers<RollFinding> = {
  'random-return': {
    code: 'broken_flow',
    describe: ({ group }) => ({
      message: 'The game comes back from this "=><" to the next "%" line, and rolls the group again.',
      fixes: [
        editFix('Put each "=><" in a "%" block', group.filter(({ line }) => line.jump?.returns).flatMap(jumpOnOwnLine)),
      ],
    }),
  },
  'no-open-roll': {
    code: 'broken_flow',
    describe: ({ section, group }) => ({
      message:
        group.length > 1
          ? 'When none of these conditions holds, the game takes this first "%" line anyway.'
          : 'The game takes this "%" line even when its condition fails.',
      fixes: guardFix(section, group),
    }),
  },
  'split-roll': {
    code: 'broken_flow',
    describe: ({ section, parted }) => ({
      message:
        'A blank line or a comment ends a "%" group, so the game never picks between this line and the one above.',
      fixes: [
        editFix(
          'Join them into one group',
          closingEdits(
            section,
            parted.map((node) => [node.above!, node]),
            parted[0].previous!,
          ),
        ),
      ],
    }),
  },
  'parted-roll': {
    code: 'broken_flow',
    describe: ({ section, where, last }) => ({
      message: 'After "%" lines, a blank line or a comment makes the game show this menu on an empty balloon.',
      fixes: [editFix('Close the gap', closingEdits(section, [[last, where]], last))],
    }),
  },
};
