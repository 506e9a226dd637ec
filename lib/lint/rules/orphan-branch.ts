import type { TreeSlip } from '../analysis/structure';
import { slipFixes } from '../analysis/tree-fixes';
import { findingAt } from './legacy';
import type { Rule } from './rule';

function messageFor({ fault, node }: TreeSlip): string {
  if (fault === 'stray-when') return 'This "when" is not directly inside a "match".';
  if (node.previous?.line.kind === 'else')
    return `This "${node.line.kind}" comes after the final "else", so it will never play.`;
  return `This "${node.line.kind}" has no "if" before it at the same indent.`;
}

export const orphanBranch: Rule = {
  section(section, report) {
    for (const slip of section.slips) {
      if (slip.fault !== 'orphan' && slip.fault !== 'stray-when') continue;
      report(
        findingAt(slip.node, section.lines[slip.node.index], {
          code: 'orphan_branch',
          severity: 'error',
          message: messageFor(slip),
          fixes: slipFixes(section, slip),
        }),
      );
    }
  },
};
