import { ungrouped, type BinaryNode, type ExpressionNode } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import type { OrderFinding } from '../../analysis/code/findings';
import { isAnd, jointsOf, operandsOf } from '../../analysis/code/order';
import { around, type Source } from './source';

type BareAlternative = OrderFinding & { check: 'bare-alternative' };

/** "Is not this or that" means neither. */
const jointFor = (joint: BinaryNode, model: BinaryNode): TextEdit[] =>
  model.operator.text === '!=' && !isAnd(joint)
    ? [replacement(joint.operator, joint.operator.text === 'or' ? 'and' : '&&')]
    : [];

const leadOf = (model: BinaryNode, source: Source): string =>
  source.text({ start: model.start, end: model.right.start });

/** `x == ("a" or "b")`: the comparison moves inside the brackets. */
function intoGroup({ chain }: BareAlternative, source: Source): TextEdit[] | null {
  const model = source.operations('comparison').find(({ right }) => ungrouped(right) === chain);
  if (!model) return null;
  const joints = jointsOf(chain);
  return [
    replacement({ start: model.start, end: model.right.start }, ''),
    ...operandsOf(joints).map(({ start }) => insertion(start, leadOf(model, source))),
    ...joints.flatMap((joint) => jointFor(joint, model)),
  ];
}

/** Gives each bare value the rest of the comparison before it, or of an `in` after it. Null if one has neither. */
export function repeatedComparisons(finding: BareAlternative, source: Source): TextEdit[] | null {
  const { chain, values } = finding;
  const joints = jointsOf(chain);
  const operands = operandsOf(joints);
  const isTest = (operand: ExpressionNode): boolean => !values.includes(operand);
  if (!operands.some(isTest)) return intoGroup(finding, source);
  const edits: TextEdit[] = [];
  for (const value of values) {
    const at = operands.indexOf(value);
    const [before, after] = [operands.slice(0, at).findLast(isTest), operands.slice(at).find(isTest)];
    const model = ungrouped((before ?? after)!);
    if (model.kind !== 'comparison') return null;
    const isMembership = model.operator.text === 'in';
    if (isMembership && model.left.kind === 'literal')
      edits.push(insertion(value.end, source.text({ start: model.left.end, end: model.end })));
    else if (before && !isMembership)
      edits.push(insertion(value.start, leadOf(model, source)), ...jointFor(joints[at - 1], model));
    else return null;
    // The alternatives belong together, whatever else the condition asks.
    const isLast = before && !values.includes(operands[at + 1]);
    if (isLast && !isAnd(joints[at - 1]) && model.operator.text !== '!=' && joints.some(isAnd))
      edits.push(...around({ start: before.start, end: value.end }, '(', ')'));
  }
  return edits;
}
