import { plainText } from '@/lib/text/nearness';
import { editBetween, type TextEdit } from '@/lib/text/edits';
import type { DraftFix } from './rule';
import { quote } from './wording';

const MAX_EXCERPT = 18;

/** The writer could not tell two fixes with one title apart, so only the likelier is kept. */
export const distinctFixes = (fixes: readonly DraftFix[]): DraftFix[] =>
  fixes.filter((fix, index) => fixes.findIndex(({ title }) => title === fix.title) === index);

/** The last whole words before a place, as many as a title has room for. */
function wordsBefore(text: string, at: number): string {
  const before = text.slice(0, at).trim();
  if (before.length <= MAX_EXCERPT) return before;
  const tail = before.slice(-MAX_EXCERPT);
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

const wordAfter = (text: string, at: number): string => text.slice(at).trim().split(' ', 1)[0];

/** Grows an edit to the whole words that it touches, so that a title never shows half of one. */
function wholeWords(text: string, { start, end, text: added }: TextEdit): [string, string] {
  const before = /-?[\w=<>!&|]*$/.exec(text.slice(0, start))![0];
  const after = /^[\w=<>!&|]*/.exec(text.slice(end))![0];
  return [before + text.slice(start, end) + after, before + added + after].map((each) => each.trim()) as [
    string,
    string,
  ];
}

/** Says where text is put, by the words beside it. */
function insertionTitle(text: string, { start, text: added }: TextEdit): string {
  const name = added === ' ' ? 'a space' : added === '"' ? 'a quote' : quote(added.trim());
  const isOpener = /^[([{]/.test(added) || (added === '"' && /^$|[\s([{&]$/.test(text.slice(0, start)));
  return isOpener && wordAfter(text, start) !== ''
    ? `Add ${name} before ${quote(wordAfter(text, start))}`
    : `Add ${name} after ${quote(wordsBefore(text, start))}`;
}

/** Says what changes between a piece of code and its mended form. */
export function mendTitle(source: string, mended: string): string {
  if (plainText(source) === plainText(mended))
    return /[“”„«»‘’]/.test(source) ? 'Straighten the quotes' : 'Use plain characters';
  const edit = editBetween(source, mended);
  const removed = source.slice(edit.start, edit.end);
  if (removed === '' && /^(?:[\s()[\]{}",]+| \/\])$/.test(edit.text)) return insertionTitle(source, edit);
  if (edit.text === '' && removed === ' ') return `Remove the space after ${quote(wordsBefore(source, edit.start))}`;
  if (edit.text === '' && plainText(removed).trim() === '') return 'Remove the invisible character';
  if (edit.text === '' && /^[^\w=<>]$/.test(removed)) return `Remove the ${removed === '"' ? 'quote' : quote(removed)}`;
  if (edit.text === '' && /^ \w+$|^ ?[^\s\w]*[[\]{}]\S* ?$/.test(removed)) return `Remove ${quote(removed.trim())}`;
  const [old, fresh] = /^[()[\]{}]$/.test(edit.text) ? [removed, edit.text] : wholeWords(source, edit);
  if (fresh === '') return `Remove the ${quote(old)}`;
  return old === '' ? `Add ${quote(fresh)}` : `Change ${quote(old)} to ${quote(fresh)}`;
}
