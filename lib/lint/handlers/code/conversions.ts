import type { Type } from '@/lib/game';
import { readExpression, treeOf, ungrouped, type LiteralNode } from '@/lib/script';
import { replacement, type Span } from '@/lib/text/edits';
import { typeOf } from '../../analysis/code/check-code';
import type { Typed } from '../../analysis/code/findings';
import { isEnumValue, isNumber, isText } from '../../analysis/code/value-rules';
import type { DraftFix } from '../handler';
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
  const literal = ungrouped(node);
  if (literal.kind !== 'literal' || literal.value === null) return [];
  const isString = typeof literal.value === 'string';
  const written = isString ? String(literal.value).trim() : source.text(literal);
  const rewrite = (title: string, text: string): DraftFix[] => source.fix(title, [replacement(literal, text)]);
  if (isText(wanted)) return isString ? [] : rewrite('Put it in quotes', `"${written}"`);
  const plain = wanted.base === 'bool' ? FLAGS.get(written.toLowerCase()) : undefined;
  if (plain) return plain === written ? rewrite('Remove the quotes', plain) : rewrite(`Change to ${plain}`, plain);
  return isString && isNumber(wanted) && NUMERAL.test(written) ? rewrite('Remove the quotes', written) : [];
}

/** `"calm"` as `Inn.Mood.CALM`, where the enum is found beside `peer`, on its own, or in a global. */
function enumFix(literal: LiteralNode, { owner, type }: Typed, source: Source): DraftFix[] {
  const key = (name: string): string => name.toLowerCase().replace(/[ _]/g, '');
  const { context } = source;
  const beside = owner ? [`${source.text(owner.node)}.`] : [];
  const inGlobals = [...context.names.globals.keys()].map((name) => `${name}.`);
  for (const prefix of [...beside, '', ...inGlobals]) {
    const path = prefix + type.name;
    const match = typeOf(treeOf(readExpression(path, false)), context)
      .members()
      .find((member) => member.type === type && key(member.name) === key(String(literal.value)));
    const fixes = match ? source.guessChange(literal, `${path}.${match.name}`) : [];
    if (fixes.length > 0) return fixes;
  }
  return [];
}

export const strFix = (nodes: readonly Span[], source: Source): DraftFix[] =>
  source.fix(
    'Wrap it in "str()"',
    nodes.flatMap((node) => around(node, 'str(', ')')),
  );

/** Ways to make `value` a value of the same type as `peer`. */
export function conversionFixes(value: Typed, peer: Typed, source: Source): DraftFix[] {
  const { node, type } = value;
  if (node.kind !== 'literal') return isText(peer.type) && isNumber(type) ? strFix([node], source) : [];
  const fixes = literalFix(value, peer.type, source);
  return fixes.length === 0 && isEnumValue(peer.type) ? enumFix(node, peer, source) : fixes;
}
