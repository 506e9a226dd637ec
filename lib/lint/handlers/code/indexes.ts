import type { BinaryNode, IndexNode } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import type { DraftFix } from '../handler';
import type { Source } from './source';

/** Null where a call would mean something else: `get` does not count from the end, and `set` cannot add. */
function asCall(node: IndexNode, assignment: BinaryNode | undefined, source: Source): TextEdit[] | null {
  const { target, key, open, end } = node;
  if (key.kind === 'missing' || source.text(key)[0] === '-') return null;
  const opening = { start: target.end, end: open + 1 };
  if (!assignment) return [replacement(opening, '.get('), replacement({ start: end - 1, end }, ')')];
  const { operator, right } = assignment;
  if (operator.text !== '=' || right.kind === 'missing') return null;
  return [
    replacement(opening, '.set('),
    replacement({ start: end - 1, end: right.start }, ', '),
    insertion(right.end, ')'),
  ];
}

/** Rewrites indexes that the game cannot apply as calls that it can make. */
export function indexCallFix(indexes: readonly IndexNode[], source: Source): DraftFix[] {
  const assignments = source.operations('assignment');
  const assignmentTo = (node: IndexNode): BinaryNode | undefined => assignments.find(({ left }) => left === node);
  const rewrites = indexes.map((node) => asCall(node, assignmentTo(node), source));
  if (rewrites.includes(null)) return [];
  const title = indexes.some(assignmentTo) ? 'Use ".set()"' : 'Use ".get()"';
  return source.fix(
    title,
    rewrites.flatMap((edits) => edits ?? []),
  );
}
