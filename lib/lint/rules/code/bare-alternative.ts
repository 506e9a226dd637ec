import type { BinaryNode } from '@/lib/script';
import { insertion, replacement, type Span, type TextEdit } from '@/lib/text/edits';
import type { Typed, TypedLogic } from '@/lib/typing';
import { isAnd } from './regrouping';
import { around, codeRule, type Source } from './source';

/** "Is not this or that" means neither. */
const jointFor = (joint: BinaryNode, model: BinaryNode): TextEdit[] =>
  model.operator.text === '!=' && !isAnd(joint)
    ? [replacement(joint.operator, joint.operator.text === 'or' ? 'and' : '&&')]
    : [];

const leadOf = ({ start, right }: BinaryNode): Span => ({ start, end: right.start });

/** `x == ("a" or "b")`: the comparison moves inside the brackets. */
function intoGroup({ parent, written, parts, joints }: TypedLogic, source: Source): TextEdit[] | null {
  const model = parent?.node;
  if (model?.kind !== 'comparison' || model.right !== written) return null;
  return [
    replacement(leadOf(model), ''),
    ...parts.map((operand) => insertion(operand.written.start, source.text(leadOf(model)))),
    ...joints.flatMap((joint) => jointFor(joint, model)),
  ];
}

/** Gives each lone value the rest of the comparison before it, or of an `in` after it. Null if one has neither. */
function repeatedComparisons(chain: TypedLogic, source: Source): TextEdit[] | null {
  const { parts, joints, loneValues } = chain;
  const isTest = (operand: Typed): boolean => !loneValues.includes(operand);
  if (!parts.some(isTest)) return intoGroup(chain, source);
  const edits: TextEdit[] = [];
  for (const value of loneValues) {
    const { start, end } = value.written;
    const at = parts.indexOf(value);
    const before = parts.slice(0, at).findLast(isTest);
    const model = (before ?? parts.slice(at).find(isTest))!.node;
    if (model.kind !== 'comparison') return null;
    const isMembership = model.operator.text === 'in';
    if (isMembership && model.left.kind === 'literal')
      edits.push(insertion(end, source.text({ start: model.left.end, end: model.end })));
    else if (before && !isMembership)
      edits.push(insertion(start, source.text(leadOf(model))), ...jointFor(joints[at - 1], model));
    else return null;
    // The alternatives belong together, whatever else the condition asks.
    const isLast = before && isTest(parts[at + 1]);
    if (isLast && !isAnd(joints[at - 1]) && model.operator.text !== '!=' && joints.some(isAnd))
      edits.push(...around({ start: before.written.start, end }, '(', ')'));
  }
  return edits;
}

export const bareAlternative = codeRule({
  check: 'bare-alternative',
  code: 'misread_syntax',
  onCode: { logic: (chain) => chain.loneValues.length > 0 && { span: chain.loneValues[0].written, chain } },
  describe({ chain }, source) {
    const { node, joints, loneValues, isCase } = chain;
    if (!isCase)
      return {
        message: `The game compares ${source.quoted(loneValues[0].node)} with nothing. Each side of "or" and "and" needs a whole test.`,
        fixes: source.fix('Repeat the comparison', repeatedComparisons(chain, source)),
      };
    const commas = joints.map(({ left, right }) => replacement({ start: left.end, end: right.start }, ', '));
    return {
      message: `The game turns ${source.quoted(node)} into true or false. Several cases are written "when 1, 2".`,
      fixes: source.fix('Separate the cases with commas', !joints.some(isAnd) && commas),
    };
  },
});
