import type { AddonVersion, Line, Spot } from '@/lib/script';
import { replacement, shifted, type Span, type TextEdit } from '@/lib/text/edits';
import type { DraftFix } from './handler';
import { quote } from './wording';

export const editFix = (title: string, edits: readonly (TextEdit & { fileId?: string })[]): DraftFix => ({
  kind: 'edit',
  title,
  edits,
});

/** A keyboard makes ". " of two spaces, so a final full stop goes with the space after it. */
const withTrailingSpace = ({ text, end }: Line, edit: TextEdit): TextEdit =>
  edit.start < end && edit.end === end && text[end - 1] === '.' && !edit.text.endsWith('.')
    ? { ...edit, end: text.length }
    : edit;

/** A fix made of edits measured within one line. */
export const lineFix = (spot: Spot, title: string, ...edits: TextEdit[]): DraftFix =>
  editFix(
    title,
    edits.map((edit) => shifted(withTrailingSpace(spot.line, edit), spot.offset)),
  );

export const changeFix = (spot: Spot, span: Span, text: string): DraftFix =>
  lineFix(spot, `Change to ${quote(text)}`, replacement(span, text));

/** Removes a line that repeats its neighbour. It is never the first line, so it takes the line break before it. */
export const deleteRepeatFix = (spot: Spot): DraftFix =>
  lineFix(spot, 'Delete the repeated line', { start: -1, end: spot.line.text.length, text: '' });

/** Offered only when the line is an exact copy of `first`, directly below it. */
export const deleteIfRepeat = (spot: Spot, first: Spot | undefined): DraftFix[] =>
  first?.index === spot.index - 1 && first.line.text === spot.line.text ? [deleteRepeatFix(spot)] : [];

export const switchVersionFix = (from: AddonVersion): DraftFix => {
  const addonVersion = from === 4 ? 3 : 4;
  return { kind: 'version', title: `Switch project to version ${addonVersion}`, addonVersion };
};
