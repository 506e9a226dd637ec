import { insertion, replacement, shifted } from '@/lib/text/edits';
import { changeFix, editFix, ranked, readings } from '../../fixes';
import type { Rule } from '../../rule';
import { tagFaults, type TagFault } from './model/tag-faults';
import { closerOf, shownAsText } from './model/tag-fixes';

export const wrongCloser: Rule<TagFault> = {
  check: 'wrong-closer',
  code: 'misread_syntax',
  on: tagFaults('wrong-closer'),
  describe({ where, span, use, other, uses }) {
    const open = other!;
    const at = uses.indexOf(use);
    const surplus = uses
      .slice(0, at)
      .reduce((sum, each) => sum + (each.meant !== use.meant ? 0 : each.written.isCloser ? -1 : 1), 0);
    const crossed = uses.slice(at).find(({ written, meant }) => written.isCloser && meant === open.meant);
    const closeFirst = editFix(`Close [${open.meant}] first`, [
      insertion(where.offset + span.start, closerOf(open)),
      ...(crossed ? [shifted(replacement(crossed.span, ''), crossed.node.offset)] : []),
    ]);
    // Either of two tags that disagree may be the wrong one.
    const renames = [changeFix(where, span, closerOf(open))];
    if (open.written.value === '') renames.push(changeFix(open.node, open.span, `[${use.meant}]`));
    const isReopened = uses[uses.indexOf(open) - 1]?.written.text === open.written.text;
    const closings = isReopened ? [changeFix(open.node, open.span, closerOf(open)), closeFirst] : [closeFirst];
    return {
      message: `${shownAsText(use)} The tag that is open here is [${open.meant}].`,
      fixes: surplus > 0 ? ranked(closings, isReopened || crossed !== undefined) : readings(renames),
    };
  },
};
