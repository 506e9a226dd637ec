import type { Type } from '@/lib/game';
import { readExpression, treeOf, ungrouped, type LiteralNode } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { typeOf } from '../../analysis/code/check-code';
import type { CodeContext, Typed } from '../../analysis/code/findings';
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

/** `"calm"` as `Inn.Mood.CALM`, where the enum is found beside `peer` or on its own. */
function enumFix({ value, ...span }: LiteralNode, peer: Typed, source: Source, context: CodeContext): DraftFix[] {
  const key = (name: string): string => name.toLowerCase().replace(/[ _]/g, '');
  const beside = peer.owner ? [`${source.text(peer.owner.node)}.${peer.type.name}`] : [];
  for (const path of [...beside, peer.type.name]) {
    const match = typeOf(treeOf(readExpression(path, false)), context)
      .members()
      .find(({ name, type }) => type === peer.type && key(name) === key(String(value)));
    if (match) return source.change(span, `${path}.${match.name}`);
  }
  return [];
}

export const strFix = ({ node }: Typed, source: Source): DraftFix[] =>
  source.fix('Wrap it in "str()"', around(node, 'str(', ')'));

/** Ways to make `value` a value of the same type as `peer`. */
export function conversionFixes(value: Typed, peer: Typed, source: Source, context: CodeContext): DraftFix[] {
  const { node, type } = value;
  if (node.kind !== 'literal') return isText(peer.type) && isNumber(type) ? strFix(value, source) : [];
  const fixes = literalFix(value, peer.type, source);
  return fixes.length === 0 && isEnumValue(peer.type) ? enumFix(node, peer, source, context) : fixes;
}
