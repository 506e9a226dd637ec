import type { BinaryNode, ExpressionNode } from '@/lib/script';
import { insertion, sliceOf, type TextEdit } from '@/lib/text/edits';
import { mayBeFlag } from '@/lib/typing';
import { isEquality, regrouped } from './regrouping';
import { around, codeRule } from './source';

function split(node: ExpressionNode, first: BinaryNode, text: string): TextEdit[] | null {
  const middle = sliceOf(text, first.right);
  // The middle is worked out twice, which would roll a die twice.
  if (/\broll_?dice\(/i.test(middle) || first.left.kind === 'missing') return null;
  const joint = insertion(first.end, ` and ${middle}`);
  const needsBrackets = first.left.kind === 'not' || /(?:\bor|\|\|) *$/.test(text.slice(0, node.start));
  const start = first.left.kind === 'not' ? first.left.operand.start : node.start;
  return needsBrackets ? [joint, ...around({ start, end: node.end }, '(', ')')] : [joint];
}

export const chainedComparison = codeRule({
  check: 'chained-comparison',
  code: 'misread_syntax',
  onCode: {
    comparison({ node, operator, parts }, _context, earlier) {
      const first = parts[0].written;
      // `a < b == c` compares a flag with `c`, which is sound when `c` is one.
      if (first.kind !== 'comparison' || (isEquality(operator) && mayBeFlag(parts[1].type))) return false;
      const isReported = earlier.some(({ check, span }) => check === 'chained-comparison' && span.start === node.start);
      return !isReported && { span: node, regroup: (text: string) => split(node, first, text) };
    },
  },
  describe: (finding, source) => ({
    message: 'The game fails on two comparisons in a row. Join them with "and", as in "1 < gold and gold < 9".',
    fixes: source.fix('Split it with "and"', regrouped(finding, source)),
  }),
});
