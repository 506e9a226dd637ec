import { canCompare, isText, type Typed } from '@/lib/typing';
import { readings } from '../../fixes';
import type { DraftFix } from '../../rule';
import { quote } from '../../wording';
import { conversionFixes, sizeFix } from './conversions';
import { isEquality } from './regrouping';
import { codeRule } from './source';
import { inWords } from './type-words';

export const unlikeComparison = codeRule({
  check: 'unlike-comparison',
  code: 'wrong_type',
  onCode: {
    comparison: ({ written, node, operator, parts }) =>
      !canCompare(operator, parts[0].type, parts[1].type) &&
      parts[0].written.kind !== 'comparison' && { span: parts[0].kind === 'missing' ? written : node, operator, parts },
  },
  describe({ operator, parts: [left, right] }, source) {
    const [first, second] = [inWords(left.type), inWords(right.type)];
    if (operator === 'in') return { message: `The game fails when it looks for ${first} in ${second}.` };
    // Text is ordered by the alphabet, so quotes would not mend `title > 3`.
    const mends = (value: Typed, peer: Typed): DraftFix[] =>
      value.kind === 'literal' && (isEquality(operator) || !isText(peer.type))
        ? conversionFixes(value, peer, source)
        : sizeFix(value, peer, source);
    const fixes = readings([...mends(right, left), ...mends(left, right)]);
    if (left.kind === 'missing')
      return { message: `The "match" tests ${first}, so the game never takes a case that is ${second}.`, fixes };
    if (left.type.base !== right.type.base)
      return { message: `The game cannot compare ${first} with ${second}, and takes this test for false.`, fixes };
    if (left.type.base === 'int')
      return { message: `This compares ${first} with ${second}, so the game goes by their bare numbers.`, fixes };
    return { message: `The game fails on ${quote(operator)} with ${first} on each side.`, fixes };
  },
});
