import { childrenOf, soundConditionalsIn, treeOf, type Code, type ExpressionNode } from '@/lib/script';
import { applyEdits, replacement, shifted, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

const hasBracket = ({ expression }: Code): boolean => expression.source.includes(']');

/** The same code with `a[key]` as a call, and `x in [a, b]` as comparisons. */
function withoutBrackets(node: ExpressionNode, source: string, isWhole = false): string {
  const rewritten = (child: ExpressionNode): string => withoutBrackets(child, source);
  // `get` does not count from the end of a list.
  if (node.kind === 'index' && source[node.key.start] !== '-')
    return `${rewritten(node.target)}.get(${rewritten(node.key)})`;
  if (
    node.kind === 'comparison' &&
    node.operator.text === 'in' &&
    node.right.kind === 'array' &&
    node.left.kind === 'name'
  ) {
    const tests = node.right.items.map((item) => `${rewritten(node.left)} == ${rewritten(item)}`).join(' or ');
    if (tests !== '') return isWhole ? tests : `(${tests})`;
  }
  const edits = childrenOf(node).map((child) =>
    shifted(replacement(child, withoutBrackets(child, source, node.kind === 'group')), -node.start),
  );
  return applyEdits(sliceOf(source, node), edits);
}

export const bracketInInlineIf: Rule<{ code: Code }> = {
  check: 'bracket-in-inline-if',
  code: 'misread_syntax',
  on: {
    withConditionTag: (where) =>
      where.line.code.some(hasBracket) &&
      soundConditionalsIn(where.line).flatMap(({ code }) => (hasBracket(code) ? { where, span: code, code } : [])),
  },
  describe({ where, code }) {
    const mended = withoutBrackets(treeOf(code.expression), code.expression.source, true);
    return {
      message: 'The game ends an inline [if] at its first "]", so this condition fails.',
      fixes: mended.includes(']') ? [] : [lineFix(where, 'Write it without "[ ]"', replacement(code, mended))],
    };
  },
};
