import type { Type } from '@/lib/game';
import { ungrouped, type BinaryNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Typed, Walk } from './findings';
import { canCompare, canEqual, isKnown, isList, isNumber, isText, resultOf } from './value-rules';
import { checkElement, elementOf } from './values';

const PLACEHOLDER = /%[-+\d.]*[^]?/g;

/** `value in collection`, where the collection's own type or items say what it can hold. */
function checkMembership(value: Typed, collection: Typed, walk: Walk): void {
  const { items, type } = collection;
  if (!items) return checkElement(value, elementOf(type, walk), collection, walk);
  if (items.length > 0 && !items.some((item) => canEqual(value.type, item.type)))
    walk.faults.push({ check: 'unlike-element', span: value.node, value, wanted: items[0].type, collection });
}

export function checkComparison(operator: string, left: Typed, right: Typed, span: Span, walk: Walk): void {
  const isCase = left.node.kind === 'missing';
  if (!canCompare(operator, left.type, right.type))
    walk.faults.push({ check: 'unlike-comparison', span, operator, left, right, isCase });
  else if (operator === 'in') checkMembership(isCase ? { ...left, node: right.node } : left, right, walk);
}

/** `"%s has %d" % [name, gold]` needs one value for each placeholder, and a number for `%d`. */
function checkFormat(format: string, left: Typed, right: Typed, walk: Walk): void {
  const values = right.items ?? (isKnown(right.type) && !isList(right.type) ? [right] : null);
  if (!values || format.includes('*')) return;
  const places = (format.match(PLACEHOLDER) ?? []).filter((place) => place !== '%%' && place !== '%');
  if (places.length !== values.length)
    return void walk.faults.push({
      check: 'wrong-format',
      span: left.node,
      wanted: places.length,
      given: values.length,
    });
  values.forEach((value, at) => {
    if (/[dfoxX]$/.test(places[at]) && isKnown(value.type) && !isNumber(value.type)) {
      const param = { name: places[at], type: walk.names.type('float'), isOptional: false };
      walk.faults.push({ check: 'unlike-argument', span: value.node, callee: places[at], param, value });
    }
  });
}

/** Also checks `+=` and its like. Gives the result's type. */
export function checkArithmetic(node: BinaryNode, left: Typed, right: Typed, walk: Walk): Type {
  const operator = node.operator.text[0];
  const result = resultOf(operator, left.type, right.type);
  if (result === null) {
    walk.faults.push({ check: 'unlike-arithmetic', span: node, node, left, right });
  } else if (operator === '/' || operator === '%') {
    const [first, second] = [ungrouped(left.node), ungrouped(right.node)];
    if (result === 'int' && second.kind === 'literal' && second.value === 0)
      walk.faults.push({ check: 'division-by-zero', span: node });
    else if (first.kind === 'literal' && isText(left.type) && operator === '%')
      checkFormat(String(first.value), left, right, walk);
  }
  return walk.names.type(result ?? 'Variant');
}
