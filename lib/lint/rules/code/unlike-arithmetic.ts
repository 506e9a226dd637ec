import { isCollection, isKnown, isList, isNumber, isText, resultOf, type Typed, type TypedAs } from '@/lib/typing';
import { readings } from '../../fixes';
import type { DraftFix } from '../../rule';
import { quote } from '../../wording';
import { hindranceTo } from './assignments';
import { literalFix, sizeFix, strFix } from './conversions';
import { asMethodCall, codeRule, type Source } from './source';
import { inWords } from './type-words';

type Arithmetic = TypedAs<'arithmetic'>;

/** In `"Day " + day + " of " + last`, what else is joined on after `join` and is not text. */
function laterNonTexts(join: Typed): Typed[] {
  const { parent } = join;
  if (parent?.kind !== 'arithmetic' || parent.node.left !== join.node) return [];
  const { type } = parent.parts[1];
  return [
    ...(parent.operator === '+' && isKnown(type) && !isText(type) ? [parent.parts[1]] : []),
    ...laterNonTexts(parent),
  ];
}

function fixesFor(part: Arithmetic, source: Source): readonly DraftFix[] {
  const {
    node,
    parts: [left, right],
  } = part;
  const method = { '+=': 'append', '-=': 'erase' }[node.operator.text];
  if (method && isCollection(left.type) && !isCollection(right.type))
    return source.fix(`Use ".${method}()"`, (isList(left.type) || method === 'erase') && asMethodCall(node, method));
  const mends = (odd: Typed, other: Typed): DraftFix[] => {
    if (isNumber(other.type)) return [...literalFix(odd, other.type, source), ...sizeFix(odd, other, source)];
    if (part.operator !== '+' || !isText(other.type)) return [];
    const later = laterNonTexts(part);
    return odd.kind === 'literal' && later.length === 0
      ? literalFix(odd, other.type, source)
      : strFix(
          [odd, ...later].map(({ written }) => written),
          source,
        );
  };
  return readings([...mends(right, left), ...(node.kind === 'assignment' ? [] : mends(left, right))]);
}

export const unlikeArithmetic = codeRule({
  check: 'unlike-arithmetic',
  code: 'wrong_type',
  onCode: {
    arithmetic: (part, context) =>
      !isKnown(part.ownType) &&
      resultOf(part.operator, part.parts[0].type, part.parts[1].type) === null &&
      !(part.parent?.kind === 'assignment' && part.parent.node === part.node && hindranceTo(part.parent, context)) && {
        span: part.node,
        part,
      },
  },
  describe({ part }, source) {
    const [left, right] = part.parts.map(({ type }) => type);
    return {
      message:
        part.operator === '%' && isNumber(left) && isNumber(right)
          ? 'The game fails on "%" unless both sides are whole numbers.'
          : `The game fails on ${quote(part.node.operator.text)} between ${inWords(left)} and ${inWords(right)}.`,
      fixes: fixesFor(part, source),
    };
  },
});
