import type { UnaryNode } from '@/lib/script';
import { replacement, type TextEdit } from '@/lib/text/edits';
import { readings } from '../../fixes';
import { quote } from '../../wording';
import { regrouped } from './regrouping';
import { codeRule } from './source';

/** The compiler refuses a sign after any operator that could bind tighter than the product. */
function unsigned({ operator, operand, start }: UnaryNode, text: string): TextEdit[] {
  const lead = operator.text === '+' ? '' : /\d/.test(text[operand.start]) ? '-' : '-1 * ';
  return [replacement({ start, end: operand.start }, lead)];
}

export const leadingSign = codeRule({
  check: 'leading-sign',
  code: 'misread_syntax',
  onCode: { sign: ({ node }) => ({ span: node, node, regroup: (text: string) => unsigned(node, text) }) },
  describe(finding, source) {
    const { operator, operand, start } = finding.node;
    const isSwapped = /[^=!<>+\-*/]=$/.test(source.whole.slice(0, start)) && operand.start > operator.end;
    const title =
      operator.text === '+' ? 'Remove the "+"' : operand.kind === 'literal' ? 'Remove the space' : 'Multiply by -1';
    return {
      message: `The game fails on ${quote(operator.text)} with nothing before it, unless it is part of a number like -5.`,
      fixes: readings([
        ...(isSwapped ? source.change({ start: start - 1, end: operator.end }, `${operator.text}=`) : []),
        ...source.attempt(title, regrouped(finding, source)),
      ]),
    };
  },
});
