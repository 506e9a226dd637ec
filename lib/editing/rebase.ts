import { editBetween, sliceOf, type TextEdit } from '@/lib/text/edits';
import type { Selection } from './change';
import { INDENT_SPACE } from './document';
import { editAtCursor } from './typing';

/** What an input holds. */
export interface Held {
  text: string;
  selection: Selection;
}

export interface Origin {
  held: Held;
  edit: TextEdit;
}

/** iOS may report a text that has not changed. That is less likely than one key, and likelier than two. */
const NO_CHANGE = 1.5;

/** Roughly, how many keys it takes to make an edit from a selection. */
function effortOf({ start, end, text }: TextEdit, selection: Selection): number {
  const travel = Math.abs(start - selection.start) + Math.abs(end - selection.end);
  // No one key types a piece of an indent.
  return Math.max(1, travel + text.length + Number(text.includes(INDENT_SPACE)));
}

/** Which of the texts that an input may have held, oldest first, was edited into `reported`. A tie goes to the newest. */
export function findOrigin(candidates: readonly Held[], reported: string): Origin {
  const newest = candidates[candidates.length - 1];
  return candidates
    .map((held) => {
      const edit = editAtCursor(held.text, reported, held.selection);
      const unchanged = held === newest ? NO_CHANGE : Number.MAX_SAFE_INTEGER;
      return { held, edit, effort: held.text === reported ? unchanged : effortOf(edit, held.selection) };
    })
    .reverse()
    .sort((a, b) => a.effort - b.effort)[0];
}

const lastCharacter = (text: string): string => Array.from(text.slice(-2)).pop() ?? '';

/** A key at the old cursor is pressed again at the new one, as if it had come a moment later. */
function replayKey(edit: TextEdit, from: Held, onto: Held): TextEdit | undefined {
  if (edit.end !== from.selection.end || edit.start > from.selection.start) return undefined;
  const { start, end } = onto.selection;
  const erased = sliceOf(from.text, { start: edit.start, end: from.selection.start });
  const isBackspace = edit.text === '' && erased === lastCharacter(erased);
  const before = onto.text.slice(0, start);
  if (isBackspace) return { start: start === end ? start - lastCharacter(before).length : start, end, text: '' };
  return before.endsWith(erased) ? { start: start - erased.length, end, text: edit.text } : undefined;
}

/** Moves an edit of `from` to `onto`, which has changes of our own that the input never took. */
export function rebase(edit: TextEdit, from: Held, onto: Held): TextEdit {
  const replayed = replayKey(edit, from, onto);
  if (replayed) return replayed;
  const ours = editBetween(from.text, onto.text);
  const move = (offset: number): number =>
    offset <= ours.start ? offset : ours.start + ours.text.length + Math.max(0, offset - ours.end);
  return { start: move(edit.start), end: move(edit.end), text: edit.text };
}
