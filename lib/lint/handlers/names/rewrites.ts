import { pathOf, treeOf, walkExpression, type TreeNode } from '@/lib/script';
import { replacement, shiftedSpan, sliceOf } from '@/lib/text/edits';
import { subjectOf, typeOf } from '../../analysis/code/check-code';
import type { NameUseFinding } from '../../analysis/code/findings';
import { guessUse } from '../../analysis/code/name-use';
import { changeFix, lineFix } from '../../fixes';
import type { DraftFix, HandlerContext } from '../handler';

/** Whether text is what a writer would put here: as an argument, a `when` case, or on the right of `==` or `=`. */
function wantsText({ where, code, node }: NameUseFinding, context: HandlerContext): boolean {
  let isWanted = false;
  walkExpression(treeOf(code.expression), (each, parent) => {
    if (each !== node) return;
    if (!parent || parent.kind === 'sequence') {
      isWanted = where.line.kind === 'when' && subjectOf((where as TreeNode).parent?.line, context).base === 'String';
    } else {
      const isRight = (parent.kind === 'comparison' || parent.kind === 'assignment') && parent.right === node;
      isWanted = (isRight || parent.kind === 'call') && guessUse(code, node, context).type === 'String';
    }
  });
  return isWanted;
}

export const quotingFixes = (finding: NameUseFinding, context: HandlerContext): DraftFix[] =>
  finding.node.kind === 'name' && wantsText(finding, context)
    ? [lineFix(finding.where, 'Put it in quotes', replacement(finding.span, `"${finding.name}"`))]
    : [];

/** `items.size()` for `len(items)`. */
export function lengthFixes({ where, code, node, name }: NameUseFinding, context: HandlerContext): DraftFix[] {
  if (name !== 'len' || node.kind !== 'call' || node.args.length !== 1 || !pathOf(node.args[0])) return [];
  const method = typeOf(node.args[0], context).base === 'String' ? 'length' : 'size';
  const call = shiftedSpan(node, code.start);
  return [changeFix(where, call, `${sliceOf(code.expression.source, node.args[0])}.${method}()`)];
}
