import type { IndexNode } from '@/lib/script';
import { insertion, replacement, type Span, type TextEdit } from '@/lib/text/edits';
import type { Typed, TypedAs, TypedIndex } from '@/lib/typing';
import type { DraftFix } from '../../rule';
import type { Source } from './source';

/** The assignment that stores into this part. */
export const assignmentTo = (part: Typed): TypedAs<'assignment'> | undefined =>
  part.parent?.kind === 'assignment' && part.parent.parts[0] === part ? part.parent : undefined;

export const bracketsOf = ({ open, end }: IndexNode): Span => ({ start: open, end });

/** Null where a call would mean something else: `get` does not count from the end, and `set` cannot add. */
function asCall(index: TypedIndex, source: Source): TextEdit[] | null {
  const { target, key, open, end } = index.node;
  if (key.kind === 'missing' || source.text(key)[0] === '-') return null;
  const opening = { start: target.end, end: open + 1 };
  const assignment = assignmentTo(index)?.node;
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
export function indexCallFix(indexes: readonly TypedIndex[], source: Source): DraftFix[] {
  const rewrites = indexes.map((index) => asCall(index, source));
  const title = indexes.some(assignmentTo) ? 'Use ".set()"' : 'Use ".get()"';
  return source.fix(title, !rewrites.includes(null) && rewrites.flatMap((edits) => edits!));
}
