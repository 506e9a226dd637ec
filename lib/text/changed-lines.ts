import { diffArrays, type ArrayChange } from 'diff';
import { editBetween } from './edits';
import { sharedEnds } from './shared-ends';

export interface LinePart {
  text: string;
  isChanged: boolean;
}

export interface ChangedLine {
  kind: 'removed' | 'added' | 'kept';
  /** From 1: in the old text for a removed line, and otherwise in the new. */
  number: number;
  /** The line, with the middles of its long unchanged stretches left out. */
  parts: readonly LinePart[];
  /** Lines were skipped between this one and the one listed before it. */
  followsGap: boolean;
}

export interface LineChanges {
  lines: readonly ChangedLine[];
  removed: number;
  added: number;
  /** How many of the removed and added lines are past the end of `lines`. */
  unlisted: number;
}

interface Options {
  /** How many kept lines to list on each side of a change. */
  context?: number;
  maxLines?: number;
  /** The number of the first line, where the texts are parts of longer ones. */
  firstLine?: number;
}

/** A diff's time grows with the square of this. */
const MAX_EDITS = 600;
const KEPT_BESIDE_CHANGE = 24;
/** A line can be megabytes long. */
const MAX_PART = 2000;
const WORD_OR_SIGN = /[\w\u00C0-\u1FFF]+|[^]/gu;

type Run = Pick<ArrayChange<string>, 'value' | 'added' | 'removed'>;

const run = (value: string[], kind?: 'removed' | 'added'): Run => ({
  value,
  removed: kind === 'removed',
  added: kind === 'added',
});

/** Where the two have too little in common, all between their shared ends counts as replaced. */
function runsBetween(before: string[], after: string[]): Run[] {
  const { head, tail } = sharedEnds(before, after);
  const old = before.slice(head, before.length - tail);
  const fresh = after.slice(head, after.length - tail);
  const middle = diffArrays(old, fresh, { maxEditLength: MAX_EDITS }) ?? [run(old, 'removed'), run(fresh, 'added')];
  const runs = [run(before.slice(0, head)), ...middle, run(before.slice(before.length - tail))];
  return runs.filter(({ value }) => value.length > 0);
}

const headOf = (text: string, length: number): string => text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
const tailOf = (text: string, length: number): string => text.slice(-length).replace(/^[\uDC00-\uDFFF]/, '');

/** An unchanged stretch keeps only the ends that touch a change. A line with no change keeps its start. */
function shortened({ text, isChanged }: LinePart, index: number, all: readonly LinePart[]): LinePart {
  const side = isChanged ? MAX_PART / 2 : KEPT_BESIDE_CHANGE;
  if (text.length <= 2 * side + 1) return { text, isChanged };
  if (!isChanged && all.length === 1) return { text: `${headOf(text, 2 * side)}…`, isChanged };
  const head = isChanged || index > 0 ? headOf(text, side) : '';
  const tail = isChanged || index < all.length - 1 ? tailOf(text, side) : '';
  return { text: `${head}…${tail}`, isChanged };
}

/** `text` in parts, by what `other` lacks of it. */
function partsAgainst(text: string, other: string): LinePart[] {
  if (text.length + other.length > MAX_PART) {
    const { start, end } = editBetween(text, other);
    const parts = [text.slice(0, start), text.slice(start, end), text.slice(end)];
    return parts.map((part, index) => ({ text: part, isChanged: index === 1 }));
  }
  return runsBetween(text.match(WORD_OR_SIGN) ?? [], other.match(WORD_OR_SIGN) ?? []).map(
    ({ value, added, removed }) => ({ text: added ? '' : value.join(''), isChanged: added || removed }),
  );
}

/** The lines that differ between two texts, in order, with what changed inside each line that was replaced. */
export function changedLines(
  before: string,
  after: string,
  { context = 0, maxLines = 200, firstLine = 1 }: Options = {},
): LineChanges {
  const runs = before === after ? [] : runsBetween(before.split('\n'), after.split('\n'));
  const lines: ChangedLine[] = [];
  const totals = { removed: 0, added: 0, unlisted: 0 };
  let [oldNumber, newNumber, followsGap] = [firstLine, firstLine, false];

  runs.forEach(({ value, added, removed }, at) => {
    const kind = removed ? 'removed' : added ? 'added' : 'kept';
    const beside = runs[removed ? at + 1 : at - 1];
    const others = kind !== 'kept' && beside?.[removed ? 'added' : 'removed'] ? beside.value : [];
    value.forEach((text, index) => {
      const isNear = (at > 0 && index < context) || (at < runs.length - 1 && index >= value.length - context);
      if (kind === 'kept' && !isNear) followsGap = lines.length > 0;
      else if (lines.length >= maxLines) totals.unlisted += kind === 'kept' ? 0 : 1;
      else {
        const parts =
          others.length === value.length ? partsAgainst(text, others[index]) : [{ text, isChanged: kind !== 'kept' }];
        const number = (removed ? oldNumber : newNumber) + index;
        lines.push({ kind, number, parts: parts.map(shortened).filter((part) => part.text !== ''), followsGap });
        followsGap = false;
      }
    });
    if (kind !== 'kept') totals[kind] += value.length;
    if (!added) oldNumber += value.length;
    if (!removed) newNumber += value.length;
  });
  return { lines, ...totals };
}
