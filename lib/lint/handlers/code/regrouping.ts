import { VARIANT } from '@/lib/game';
import { readExpression, type Code, type Line } from '@/lib/script';
import { applyEdits, editBetween, insertion, replacement, sliceOf, type TextEdit } from '@/lib/text/edits';
import { checkCode } from '../../analysis/code/check-code';
import type { CodeContext, Fault } from '../../analysis/code/findings';
import { around } from './source';

const MAX_ROUNDS = 20;

/** What makes the game do what GDScript would, or what a chain means in arithmetic. Null for any other fault. */
function regroupingEdits(fault: Fault, text: string): TextEdit[] | null {
  switch (fault.check) {
    case 'not-before-comparison':
      return around({ start: fault.not.operand.start, end: fault.comparison.end }, '(', ')');
    case 'or-before-and':
      return fault.runs.flatMap((run) => around(run, '(', ')'));
    case 'chained-comparison': {
      const { node, first } = fault;
      const middle = sliceOf(text, first.right);
      // A call in the middle would be made twice.
      if (/\broll_?dice\(/i.test(middle) || first.left.kind === 'missing') return null;
      const joint = insertion(first.end, ` and ${middle}`);
      const needsBrackets = first.left.kind === 'not' || /(?:\bor|\|\|) *$/.test(text.slice(0, node.start));
      const start = first.left.kind === 'not' ? first.left.operand.start : node.start;
      return needsBrackets ? [joint, ...around({ start, end: node.end }, '(', ')')] : [joint];
    }
    case 'leading-sign': {
      const { operator, operand, start } = fault.node;
      const sign = { start, end: operand.start };
      if (operator.text === '+') return [replacement(sign, '')];
      if (/^\d/.test(sliceOf(text, operand))) return [replacement(sign, '-')];
      const isDivisor = /[/%] *$/.test(text.slice(0, start));
      return isDivisor ? [replacement(sign, '(-1 * '), insertion(operand.end, ')')] : [replacement(sign, '-1 * ')];
    }
    default:
      return null;
  }
}

/** Mends `fault`, and then every other fault of order in its expression, so that one fix gives GDScript's result. */
export function regrouped(fault: Fault, code: Code, line: Line, context: CodeContext): TextEdit[] | null {
  const { source } = code.expression;
  let text = source;
  let edits = regroupingEdits(fault, text);
  for (let round = 0; edits && round < MAX_ROUNDS; round++) {
    const mended = (text = applyEdits(text, edits));
    const expression = readExpression(mended, false);
    const { faults } = checkCode({ ...code, expression }, context, line.kind === 'when' ? VARIANT : undefined);
    edits = faults.map((each) => regroupingEdits(each, mended)).find((each) => each !== null) ?? null;
  }
  return text === source ? null : [editBetween(source, text)];
}
