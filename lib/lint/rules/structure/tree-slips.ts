import type { NumberedLine } from '@/lib/script';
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

function* findingsIn(section: RecoveredSection, faults: readonly string[]): Iterable<Finding<TreeFacts> | undefined> {
  for (const slip of section.treeSlips) {
    const where = blockStart(section, slip);
    const under = slip.fault === 'under-speech' ? slip.node.parent! : undefined;
    yield faults.includes(slip.fault)
      ? { where, span: where.line, refused: slip.refused, under, slip, section }
      : undefined;
  }
}

/** Finds the tree's slips that show as one of some faults. */
export const onTreeSlips = (faults: readonly TreeFault[]): Visitors<TreeFacts> => ({
  section: ({ section }) => section.treeSlips.length > 0 && findingsIn(section, faults),
});
