import { countLeading } from '@/lib/collections';
import { contentOf, type NumberedLine, type TreeNode } from '@/lib/script';
import { editBetween, insertion } from '@/lib/text/edits';
import { deleteRepeatFix, editFix, lineFix, ranked } from '../../fixes';
import type { RecoveredSection } from '../../recover';
import { meantPosition } from '../../recover/section';
import { endOfRun, proposeRepairs, type TreeRepair } from '../../recover/tree/repairs';
import { leadsClearly, rankRepairs } from '../../recover/tree/trials';
import type { DraftFix, FileContext } from '../../rule';
import { quote } from '../../wording';
import { jumpMovedBelow, shiftEdits } from '../flow/model/edits';
import { conversionOf, isCuredByTabs } from './conversion';
import { blockStart, type TreeFacts } from './tree-slips';

/** Where nothing is refused, the line may as well be out of order as a tab off. Only a much likelier scene settles it. */
const SURE_GAIN = 9;

/** The statements under a line, as they were written. */
export function writtenBody({ nodes, lines }: RecoveredSection, { index }: NumberedLine): TreeNode[] {
  const position = countLeading(nodes, (node) => node.index < index);
  return nodes.slice(position + 1, endOfRun(nodes, position, lines[index].depth + 1));
}

/** Names the lines of a shift, as seen from the line that has the problem. */
function subjectOf({ first, from, to }: TreeRepair, node: TreeNode): string {
  const count = to - from;
  if (from === node.position) return count > 1 ? `these ${count} lines` : 'this line';
  const lines = count > 1 ? `${count} lines` : 'line';
  if (to === node.position) return `the ${lines} above`;
  if (from > node.position) return `the ${lines} below`;
  return (count > 1 ? `${lines} from ` : '') + quote(contentOf(first.line));
}

/** `start` is where the problem is shown, which may be a comment above its node. */
function repairFix(section: RecoveredSection, repair: TreeRepair, node: TreeNode, start: NumberedLine): DraftFix {
  const { type, from, shift, first, last } = repair;
  const written = { ...first, line: section.lines[first.index] };
  if (type === 'delete') return deleteRepeatFix(written);
  if (type === 'to-if') return lineFix(written, 'Change to "if"', editBetween(written.line.text, repair.line!.text));
  if (type === 'to-response') {
    const title = `Make ${subjectOf(repair, node)} a response`;
    return { ...lineFix(written, title, insertion(written.line.start, '- ')), remedy: 'Make it a response' };
  }
  if (type === 'jump-last') {
    // The tree as meant has the first repair in it, which may be another.
    const end = writtenBody(section, first).at(-1) ?? written;
    return editFix('Jump after the reply', jumpMovedBelow(first, end, written.line.depth + 1));
  }
  const amount = Math.abs(shift) > 1 ? ` by ${Math.abs(shift)}` : '';
  const title = `${shift > 0 ? 'Indent' : 'Unindent'} ${subjectOf(repair, node)}${amount}`;
  const edits = shiftEdits(section, from === node.position ? start : first, last, shift);
  return { ...editFix(title, edits), remedy: 'Mend the indent' };
}

/** The repairs of a slip in the tree. `others` are other readings of it, which leave none of them sure. */
export function treeFixes({ section, slip }: TreeFacts, context: FileContext, others: DraftFix[] = []): DraftFix[] {
  const { repairs, node } = slip;
  if (isCuredByTabs(section, node, context)) return [conversionOf(context)];
  const fixes = [...others, ...repairs.map((repair) => repairFix(section, repair, node, blockStart(section, slip)))];
  return ranked(fixes, others.length === 0 && leadsClearly(repairs));
}

/** For a line that compiles and cannot be meant where it stands: the repairs that would make a likelier scene. */
export function indentFixes(section: RecoveredSection, where: NumberedLine): DraftFix[] {
  const { meant, version } = section;
  const node = meant[meantPosition(section, where)];
  if (!node) return [];
  const { repairs } = rankRepairs(
    { drafts: meant, placed: meant },
    node,
    null,
    proposeRepairs(meant, node, null, version),
  );
  const better = repairs.filter(({ cost }) => cost < 0);
  const fixes = better.map((repair) => repairFix(section, repair, node, node));
  return ranked(fixes, leadsClearly(better) && better[0]?.cost <= -SURE_GAIN);
}
