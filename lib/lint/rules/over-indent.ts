import { isIndentFault } from '../analysis/tree-faults';
import { blockStart, slipFixes } from '../analysis/tree-fixes';
import type { TreeSlip } from '../analysis/structure';
import { findingAt, refusalSeverity } from './legacy';
import type { Rule } from './rule';

function messageFor({ fault, node, refused }: TreeSlip): string {
  const parent = node.parent?.line;
  if (!parent) return 'The first line of a script cannot be indented.';
  if (fault === 'under-cue' || parent.kind === 'cue')
    return 'Lines under a cue are not indented. The game will refuse this file.';
  if (fault === 'swallowed') return 'The game will join this to the speech above, with its marker as text.';
  if (fault === 'under-speech') return 'Only plain text can be indented under speech, to continue it.';
  if (fault === 'too-deep' && refused) return 'This is indented more than one level past the line above.';
  if (parent.kind === 'response') return 'The game will never play this: the response above jumps away first.';
  return `The game will never play this: it is indented under a ${parent.kind === 'jump' ? 'jump' : 'mutation'}.`;
}

export const overIndent: Rule = {
  section(section, report) {
    for (const slip of section.slips) {
      if (!isIndentFault(slip.fault)) continue;
      const spot = blockStart(section, slip);
      report(
        findingAt(spot, section.lines[spot.index], {
          code: 'over_indent',
          severity: refusalSeverity(slip.refused),
          message: messageFor(slip),
          fixes: slipFixes(section, slip),
        }),
      );
    }
  },
};
