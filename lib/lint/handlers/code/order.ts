import { insertion, replacement } from '@/lib/text/edits';
import type { OrderFinding } from '../../analysis/code/findings';
import { isAnd, jointsOf } from '../../analysis/code/order';
import type { Handlers } from '../handler';
import { quote } from '../../wording';
import { repeatedComparisons } from './alternatives';
import { indexCallFix } from './indexes';
import { regrouped } from './regrouping';
import { around, inCode } from './source';

const CODE = 'misread_syntax';

export const ORDER_HANDLERS: Handlers<OrderFinding> = {
  'not-before-comparison': inCode(CODE, (finding, source) => {
    const { not, comparison } = finding;
    return {
      message: `The game applies ${quote(not.operator.text)} to ${source.quoted(not.operand)} alone, before ${quote(comparison.operator.text)}.`,
      fixes: source.fix('Bracket the comparison', regrouped(finding, source)),
    };
  }),
  'or-before-and': inCode(CODE, (finding, source) => ({
    message: 'The game goes from left to right here, so it works out "or" before "and". GDScript does "and" first.',
    fixes: [
      ...source.fix('Do "and" first', regrouped(finding, source)),
      ...source.fix(
        'Do "or" first',
        finding.lateAnds.flatMap(({ left }) => around(left, '(', ')')),
      ),
    ],
  })),
  'chained-comparison': inCode(CODE, (finding, source) => ({
    message: `The game compares the true or false of ${source.quoted(finding.first)} with what follows, and fails.`,
    fixes: source.fix('Split it with "and"', regrouped(finding, source)),
  })),
  'leading-sign': inCode(CODE, (finding, source) => {
    const { operator, operand, start } = finding.node;
    const isSwapped = /[^=!<>+\-*/]=$/.test(source.whole.slice(0, start)) && operand.start > operator.end;
    const title =
      operator.text === '+' ? 'Remove the "+"' : operand.kind === 'literal' ? 'Remove the space' : 'Multiply by -1';
    return {
      message: `The game fails on ${quote(operator.text)} with nothing before it, unless it is part of a number like -5.`,
      fixes: [
        ...(isSwapped ? source.change({ start: start - 1, end: operator.end }, `${operator.text}=`) : []),
        ...source.guess(title, regrouped(finding, source)),
      ],
    };
  }),
  'useless-guard': inCode(CODE, ({ test, part, code }, source) => {
    // A list's `get` fails past its end too.
    const isEntry = part.kind === 'index' && test.kind !== 'name' && !/\b(?:size|is_empty)\(/.test(source.text(test));
    const dot = part.kind === 'call' && part.receiver && code.role !== 'mutation' ? part.receiver.end : null;
    return {
      message: `${source.context.version === 3 ? 'Version 3' : 'In an assignment the game'} works out this part too, whatever ${source.quoted(test)} gives.`,
      fixes: isEntry
        ? indexCallFix([part], source)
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
