import { insertion, replacement } from '@/lib/text/edits';
import type { OrderFinding } from '../../analysis/code/findings';
import { isAnd, jointsOf } from '../../analysis/code/order';
import type { DraftFix, HandlerContext, Handlers } from '../handler';
import { quote } from '../wording';
import { repeatedComparisons } from './alternatives';
import { indexCallFix } from './indexes';
import { regrouped } from './regrouping';
import { around, inCode, type Source } from './source';

const CODE = 'misread_syntax';

const regroupFix = (title: string, finding: OrderFinding, source: Source, context: HandlerContext): DraftFix[] =>
  source.fix(title, regrouped(finding, finding.code, finding.spot.line, context));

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
  'useless-guard': inCode(CODE, ({ test, part, code }, source, { version }) => {
    // A list's `get` fails past its end too.
    const isEntry = part.kind === 'index' && !/\b(?:size|is_empty)\(/.test(source.text(test));
    const dot = part.kind === 'call' && part.receiver && code.role !== 'mutation' ? part.receiver.end : null;
    return {
      message: `${version === 3 ? 'Version 3' : 'In an assignment the game'} works out this part too, whatever ${source.quoted(test)} gives.`,
      fixes: isEntry
        ? indexCallFix([part], code, source)
        : source.fix('Use "?."', dot === null ? null : [insertion(dot, '?')]),
    };
  }),
  'skipped-call': inCode(CODE, ({ test, part }, source) => ({
    message: `${source.quoted(test)} returns nothing, so the game never gets to this call.`,
    fixes: source.fix('Separate them with a comma', [replacement({ start: test.end, end: part.start }, ', ')]),
  })),
  'bare-alternative': inCode(CODE, (finding, source) => {
    const { chain, values, isCase } = finding;
    if (!isCase)
      return {
        message: `The game takes ${source.quoted(values[0])} on its own as true or false, and compares it with nothing.`,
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
