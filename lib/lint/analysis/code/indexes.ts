import { VARIANT } from '@/lib/game';
import type { IndexNode } from '@/lib/script';
import type { Typed, Walk } from './findings';
import { isKnown, isList, isNumber, untyped } from './value-rules';
import { checkElement, elementOf, entryOf } from './values';

/** The game applies an index only to a name, or to an index that it applies. */
const isApplied = ({ target }: IndexNode): boolean =>
  target.kind === 'name' || (target.kind === 'index' && isApplied(target));

/** Version 4's compiler breaks on `a["x"]["y"]`, which version 3 reads. An expression gets one finding for all. */
function noteChained(node: IndexNode, walk: Walk): void {
  const at = walk.faults.findIndex(({ check }) => check === 'chained-index');
  const earlier = walk.faults[at];
  if (earlier?.check === 'chained-index') walk.faults[at] = { ...earlier, later: [...earlier.later, node] };
  else walk.faults.push({ check: 'chained-index', span: { start: node.open, end: node.end }, later: [node] });
}

export function checkIndex(node: IndexNode, owner: Typed, key: Typed, isTarget: boolean, walk: Walk): Typed {
  const span = { start: node.open, end: node.end };
  const { type } = owner;
  if (!isApplied(node)) {
    if (node.target.kind !== 'index') walk.faults.push({ check: 'ignored-index', span, node });
    return untyped(node);
  }
  const isChained = node.target.kind === 'index';
  if (isChained && walk.version === 4) noteChained(node, walk);
  if (type.base === 'Dictionary') {
    checkElement(key, elementOf(type, walk), owner, walk);
  } else if (isList(type) && !type.base.startsWith('PackedVector')) {
    const isNegative = node.key.kind === 'literal' && Number(node.key.value) < 0;
    if (isKnown(key.type) && !isNumber(key.type)) walk.faults.push({ check: 'wrong-index', span: key.node, key });
    else if (isNegative && !isTarget) walk.faults.push({ check: 'negative-index', span, node });
  } else {
    if (isKnown(type) && !isChained) walk.faults.push({ check: 'not-indexable', span, node, owner: type });
    return { node, type: VARIANT };
  }
  return { node, type: entryOf(type, walk), owner };
}
