import { ungrouped, type ExpressionNode } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import type { OrderFinding } from '../../analysis/code/findings';
import { isAnd, jointsOf, operandsOf } from '../../analysis/code/order';
import type { DraftFix, HandlerContext, Handlers } from '../handler';
import { quote } from '../wording';
import { regrouped } from './regrouping';
import { around, inCode, type Source } from './source';

const CODE = 'misread_syntax';

const regroupFix = (title: string, finding: OrderFinding, source: Source, context: HandlerContext): DraftFix[] =>
  source.fix(title, regrouped(finding, finding.code, finding.spot.line, context));

/** Gives each bare value the left side and operator of the comparison before it. Null if one has none. */
function repeatedComparisons(
  { chain, values }: OrderFinding & { check: 'bare-alternative' },
  source: Source,
): TextEdit[] | null {
  const joints = jointsOf(chain);
  const operands = operandsOf(joints);
  const edits: TextEdit[] = [];
  let model: ExpressionNode | undefined;
  for (const [at, operand] of operands.entries()) {
    if (!values.includes(operand)) model = ungrouped(operand);
    else if (model?.kind !== 'comparison') return null;
    else {
      edits.push(insertion(operand.start, source.text({ start: model.start, end: model.right.start })));
      // "Is not this or that" means neither.
      const joint = joints[at - 1];
      if (model.operator.text === '!=' && !isAnd(joint))
        edits.push(replacement(joint.operator, joint.operator.text === 'or' ? 'and' : '&&'));
    }
  }
  return edits;
}

export const ORDER_HANDLERS: Handlers<OrderFinding> = {
  'not-before-comparison': inCode(CODE, (finding, source, context) => {
    const { not, comparison } = finding;
    return {
      message: `The game applies ${quote(not.operator.text)} to ${source.quoted(not.operand)} alone, before ${quote(comparison.operator.text)}.`,
      fixes: regroupFix('Bracket the comparison', finding, source, context),
    };
  }),
  'or-before-and': inCode(CODE, (finding, source, context) => ({
    message: 'The game goes from left to right here, so it works out "or" before "and". GDScript does "and" first.',
    fixes: [
      ...regroupFix('Do "and" first', finding, source, context),
      ...source.fix(
        'Do "or" first',
        finding.lateAnds.flatMap(({ left }) => around(left, '(', ')')),
      ),
    ],
  })),
  'chained-comparison': inCode(CODE, (finding, source, context) => ({
    message: `The game compares the true or false of ${source.quoted(finding.first)} with what follows, and fails.`,
    fixes: regroupFix('Split it with "and"', finding, source, context),
  })),
  'leading-sign': inCode(CODE, (finding, source, context) => {
    const { operator, operand, start } = finding.node;
    const isSwapped = /[^=!<>+\-*/]=$/.test(source.whole.slice(0, start)) && operand.start > operator.end;
    const title =
      operator.text === '+' ? 'Remove the "+"' : operand.kind === 'literal' ? 'Remove the space' : 'Multiply by -1';
    return {
      message: `The game fails on ${quote(operator.text)} with nothing before it, unless it is part of a number like -5.`,
      fixes: [
        ...(isSwapped ? source.change({ start: start - 1, end: operator.end }, `${operator.text}=`) : []),
        ...regroupFix(title, finding, source, context),
      ],
    };
  }),
  'bare-alternative': inCode(CODE, (finding, source) => {
    const { chain, values, isCase } = finding;
    if (!isCase)
      return {
        message: `The game compares ${source.quoted(values[0])} with nothing, so this part never changes.`,
        fixes: source.fix('Repeat the comparison', repeatedComparisons(finding, source)),
      };
    const joints = jointsOf(chain);
    const commas = joints.map(({ left, right }) => replacement({ start: left.end, end: right.start }, ', '));
    return {
      message: `The game turns ${source.quoted(chain)} into true or false before it looks for a match.`,
      fixes: joints.some(isAnd) ? [] : source.fix('Separate the cases with commas', commas),
    };
  }),
};
