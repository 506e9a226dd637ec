import type { Line, NumberedLine } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { RecoveredSection } from '../../recover';
import type { TreeFault } from '../../recover/tree/faults';
import type { TreeSlip } from '../../recover/tree/repairs';
import type { Finding, Visitors } from '../../rule';

export interface TreeFacts {
  slip: TreeSlip;
  section: RecoveredSection;
}

/** A too-deep block starts at the comment on its first line, if that is indented with it. The compiler agrees. */
export function blockStart({ lines }: RecoveredSection, { fault, node }: TreeSlip): NumberedLine {
  const line = lines[node.index - 1];
  if (fault !== 'too-deep' || line?.kind !== 'comment' || line.depth !== lines[node.index].depth)
    return { line: lines[node.index], index: node.index, offset: node.offset };
  return { line, index: node.index - 1, offset: node.offset - line.text.length - 1 };
}

/** Finds the tree's slips that show as one of some faults. */
export function onTreeSlips(faults: readonly TreeFault[], spanIn = (line: Line): Span => line): Visitors<TreeFacts> {
  function* findingsIn(section: RecoveredSection): Iterable<Finding<TreeFacts> | undefined> {
    for (const slip of section.treeSlips) {
      const { fault, node, refused } = slip;
      const where = blockStart(section, slip);
      const under = fault === 'under-speech' ? node.parent! : undefined;
      yield faults.includes(fault) ? { where, span: spanIn(where.line), refused, under, slip, section } : undefined;
    }
  }
  return { faultySection: ({ section }) => section.treeSlips.length > 0 && findingsIn(section) };
}
