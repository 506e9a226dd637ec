import type { BinaryNode, ExpressionNode } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { typeOf } from '../../analysis/code/check-code';
import type { Typed, TypeFinding } from '../../analysis/code/findings';
import { isCollection, isKnown, isList, isNumber, isText } from '../../analysis/code/value-rules';
import type { Description, DraftFix } from '../handler';
import { quote } from '../../wording';
import { conversionFixes, literalFix, strFix } from './conversions';
import { asMethodCall, type Source } from './source';
import { inWords } from './type-words';

const sizeFix = (list: Typed, other: Typed, source: Source): DraftFix[] =>
  isCollection(list.type) && isNumber(other.type) && list.node.kind !== 'missing'
    ? source.fix('Use its ".size()"', [replacement(list.node, `${source.receiver(list.node)}.size()`)])
    : [];

export function unlikeComparison(
  { operator, left, right, isCase }: TypeFinding & { check: 'unlike-comparison' },
  source: Source,
): Description {
  const [first, second] = [inWords(left.type), inWords(right.type)];
  if (operator === 'in') return { message: `The game fails when it looks for ${first} in ${second}.`, fixes: [] };
  // Text is ordered by the alphabet, so quotes would not mend `title > 3`.
  const isEquality = operator === '==' || operator === '!=';
  const written = (value: Typed, peer: Typed): DraftFix[] =>
    value.node.kind === 'literal' && (isEquality || !isText(peer.type)) ? conversionFixes(value, peer, source) : [];
  const fixes = [
    ...written(right, left),
    ...written(left, right),
    ...sizeFix(left, right, source),
    ...sizeFix(right, left, source),
  ];
  if (isCase)
    return { message: `The "match" tests ${first}, so the game never takes a case that is ${second}.`, fixes };
  if (left.type.base !== right.type.base)
    return { message: `The game cannot compare ${first} with ${second}: it fails, and the test is false.`, fixes };
  if (left.type.base === 'int')
    return { message: `This compares ${first} with ${second}, so the game goes by their bare numbers.`, fixes };
  return { message: `The game fails on ${quote(operator)} with ${first} on each side.`, fixes };
}

/** In `"Day " + day + " of " + last`, what else is joined on after `join` and is not text. */
const laterNonTexts = (join: BinaryNode, source: Source): ExpressionNode[] =>
  source.operations('arithmetic').flatMap(({ start, end, operator, right }) => {
    if (start !== join.start || end <= join.end || operator.text !== '+') return [];
    const type = typeOf(right, source.context);
    return isKnown(type) && !isText(type) ? [right] : [];
  });

function arithmeticFixes(
  { node, left, right }: TypeFinding & { check: 'unlike-arithmetic' },
  source: Source,
): DraftFix[] {
  const operator = node.operator.text;
  const method = { '+=': 'append', '-=': 'erase' }[operator];
  if (method && isCollection(left.type) && !isCollection(right.type)) {
    return isList(left.type) || method === 'erase' ? source.fix(`Use ".${method}()"`, asMethodCall(node, method)) : [];
  }
  const isJoin = operator[0] === '+';
  const mend = (odd: Typed, other: Typed): DraftFix[] => {
    if (isNumber(other.type)) return [...literalFix(odd, other.type, source), ...sizeFix(odd, other, source)];
    if (!isJoin || !isText(other.type)) return [];
    const later = laterNonTexts(node, source);
    return odd.node.kind === 'literal' && later.length === 0
      ? literalFix(odd, other.type, source)
      : strFix([odd.node, ...later], source);
  };
  return [...mend(right, left), ...(node.kind === 'assignment' ? [] : mend(left, right))];
}

export const unlikeArithmetic = (
  finding: TypeFinding & { check: 'unlike-arithmetic' },
  source: Source,
): Description => {
  const { node, left, right } = finding;
  const isRemainder = node.operator.text === '%' && isNumber(left.type) && isNumber(right.type);
  return {
    message: isRemainder
      ? 'The game fails on "%" unless both sides are whole numbers.'
      : `The game fails on ${quote(node.operator.text)} between ${inWords(left.type)} and ${inWords(right.type)}.`,
    fixes: arithmeticFixes(finding, source),
  };
};
