import type { Type } from '@/lib/game';
import { readExpression, treeOf, type LiteralNode } from '@/lib/script';
import { replacement, type Span } from '@/lib/text/edits';
import { COSTS, nameCost } from '@/lib/text/nearness';
import { isCollection, isEnumValue, isNumber, isText, typeOf, type Typed } from '@/lib/typing';
import { asGuess } from '../../fixes';
import type { DraftFix } from '../../rule';
import { around, type Source } from './source';

const NUMERAL = /^-?\d+(?:\.\d+)?$/;
const FLAGS = new Map([
  ['true', 'true'],
  ['1', 'true'],
  ['false', 'false'],
  ['0', 'false'],
]);

/** The same literal written as a value of `wanted`, when it has such a spelling. */
export function literalFix({ node }: Typed, wanted: Type, source: Source): DraftFix[] {
  if (node.kind !== 'literal' || node.value === null) return [];
  const isString = typeof node.value === 'string';
  const written = isString ? String(node.value).trim() : source.text(node);
  const rewrite = (title: string, text: string): DraftFix[] => source.fix(title, [replacement(node, text)]);
  if (isText(wanted)) return isString ? [] : rewrite('Put it in quotes', `"${written}"`);
  const plain = wanted.base === 'bool' ? FLAGS.get(written.toLowerCase()) : undefined;
  if (plain) return plain === written ? rewrite('Remove the quotes', plain) : rewrite(`Change to ${plain}`, plain);
  return isString && isNumber(wanted) && NUMERAL.test(written) ? rewrite('Remove the quotes', written) : [];
}

/** `"calm"` as `Inn.Mood.CALM`, where the enum is found beside `owner`, on its own, or in a global. */
function enumFix(literal: LiteralNode, wanted: Type, owner: Typed | undefined, source: Source): DraftFix[] {
  const { context } = source;
  const beside = owner ? [`${source.text(owner.written)}.`] : [];
  const inGlobals = [...context.names.globals.keys()].map((name) => `${name}.`);
  for (const prefix of [...beside, '', ...inGlobals]) {
    const path = prefix + wanted.name;
    const match = typeOf(treeOf(readExpression(path, false)), context)
      .members()
      .find(({ type, name }) => type === wanted && nameCost(String(literal.value), name) <= COSTS.spacing);
    const fixes = match ? source.change(literal, `${path}.${match.name}`) : [];
    if (fixes.length > 0 && !fixes[0].isGuess) return fixes;
  }
  return [];
}

export const strFix = (spans: readonly Span[], source: Source): DraftFix[] =>
  source.fix(
    'Wrap it in "str()"',
    spans.flatMap((span) => around(span, 'str(', ')')),
  );

export const sizeFix = (list: Typed, other: Typed, source: Source): DraftFix[] =>
  source.fix(
    'Use its ".size()"',
    isCollection(list.type) &&
      isNumber(other.type) &&
      list.kind !== 'missing' && [replacement(list.written, `${source.receiver(list.written)}.size()`)],
  );

/** Ways to make `value` a value of the same type as `peer`. A name of another type may well be the wrong name. */
export function conversionFixes(value: Typed, peer: Pick<Typed, 'type' | 'owner'>, source: Source): DraftFix[] {
  if (value.kind !== 'literal')
    return isText(peer.type) && isNumber(value.type) ? strFix([value.written], source).map(asGuess) : [];
  const fixes = literalFix(value, peer.type, source);
  return fixes.length === 0 && isEnumValue(peer.type) ? enumFix(value.node, peer.type, peer.owner, source) : fixes;
}
