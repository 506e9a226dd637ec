import { applyEdits, editBetween, insertion, replacement, sliceOf, type TextEdit } from '@/lib/text/edits';
import type { Fault } from '../../analysis/code/findings';
import { around, type Source } from './source';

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
      // The middle is worked out twice, which would roll a die twice.
      if (/\broll_?dice\(/i.test(middle) || first.left.kind === 'missing') return null;
      const joint = insertion(first.end, ` and ${middle}`);
      const needsBrackets = first.left.kind === 'not' || /(?:\bor|\|\|) *$/.test(text.slice(0, node.start));
      const start = first.left.kind === 'not' ? first.left.operand.start : node.start;
      return needsBrackets ? [joint, ...around({ start, end: node.end }, '(', ')')] : [joint];
    }
    case 'leading-sign': {
      const { operator, operand, start } = fault.node;
      // The compiler refuses a sign after any operator that could bind tighter than the product.
      const sign = { start, end: operand.start };
      if (operator.text === '+') return [replacement(sign, '')];
      return [replacement(sign, /^\d/.test(sliceOf(text, operand)) ? '-' : '-1 * ')];
    }
    default:
      return null;
  }
}

/** Mends `fault` and every other fault of order in its expression, so that one fix gives GDScript's result. */
export function regrouped(fault: Fault, source: Source): TextEdit[] | null {
  if (!regroupingEdits(fault, source.whole)) return null;
  let text = source.whole;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const faults = source.faultsIn(text);
    // A `not` before a chain is meant for all of it.
    const ranked = [...faults.filter(({ check }) => check === 'chained-comparison'), ...faults];
    const edits = ranked.map((each) => regroupingEdits(each, text)).find((each) => each !== null);
    if (!edits) break;
    text = applyEdits(text, edits);
  }
  return text === source.whole ? null : [editBetween(source.whole, text)];
}
