import type { BinaryNode } from '@/lib/script';
import { applyEdits, editBetween, type Span, type TextEdit } from '@/lib/text/edits';
import type { CodeFault } from '../../code-rule';
import type { Source } from './source';

const MAX_ROUNDS = 20;

/** A fault in the order of operations, with the edits of its expression's text that give GDScript's order. */
export interface Misordered {
  span: Span;
  regroup(text: string): TextEdit[] | null;
}

export const isAnd = ({ operator }: BinaryNode): boolean => operator.text === 'and' || operator.text === '&&';

export const isEquality = (operator: string): boolean => operator === '==' || operator === '!=';

/** Mends `fault` and every other fault of order in its expression, so that one fix gives GDScript's result. */
export function regrouped(fault: Misordered, source: Source): TextEdit[] | null {
  if (!fault.regroup(source.whole)) return null;
  let text = source.whole;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const faults: readonly (CodeFault & Partial<Misordered>)[] = source.faultsIn(text);
    // A `not` before a chain is meant for all of it.
    const inOrder = [...faults.filter(({ check }) => check === 'chained-comparison'), ...faults];
    const edits = inOrder.map((each) => each.regroup?.(text)).find(Boolean);
    if (!edits) break;
    text = applyEdits(text, edits);
  }
  return text === source.whole ? null : [editBetween(source.whole, text)];
}
