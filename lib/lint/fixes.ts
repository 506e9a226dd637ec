import type { AddonVersion, Line, NumberedLine } from '@/lib/script';
import { replacement, shifted, type Span, type TextEdit } from '@/lib/text/edits';
import type { DraftFix } from './rule';
import { quote } from './wording';

export const editFix = (title: string, edits: readonly (TextEdit & { fileId?: string })[]): DraftFix => ({
  kind: 'edit',
  title,
  edits,
});

/** The same fix, for the writer to choose: the evidence leaves other readings. */
export const asGuess = (fix: DraftFix): DraftFix => ({ ...fix, isGuess: true });

/** Different readings of one problem, likeliest first. Only the first can be sure. */
export const ranked = (fixes: readonly DraftFix[], isSure: boolean): DraftFix[] =>
  fixes.map((fix, place) => (isSure && place === 0 ? fix : asGuess(fix)));

/** Fixes that are different readings of one problem. A lone one is sure; of several, each is a guess. */
export const readings = (fixes: readonly DraftFix[]): readonly DraftFix[] =>
  fixes.length > 1 ? fixes.map(asGuess) : fixes;

/** A keyboard makes ". " of two spaces, so a final full stop goes with the space after it. */
const withTrailingSpace = ({ text, end }: Line, edit: TextEdit): TextEdit =>
  edit.start < end && edit.end === end && text[end - 1] === '.' && !edit.text.endsWith('.')
    ? { ...edit, end: text.length }
    : edit;

/** A fix made of edits measured within one line. */
export const lineFix = (where: NumberedLine, title: string, ...edits: TextEdit[]): DraftFix =>
  editFix(
    title,
    edits.map((edit) => shifted(withTrailingSpace(where.line, edit), where.offset)),
  );

export const changeFix = (where: NumberedLine, span: Span, text: string): DraftFix =>
  lineFix(where, `Change to ${quote(text)}`, replacement(span, text));

/** Removes a line that repeats its neighbour. It is never the first line, so it takes the line break before it. */
export const deleteRepeatFix = (where: NumberedLine): DraftFix =>
  lineFix(where, 'Delete the repeated line', { start: -1, end: where.line.text.length, text: '' });

/** Offered only when the line is an exact copy of `first`, directly below it. */
export const deleteIfRepeat = (where: NumberedLine, first: NumberedLine | undefined): DraftFix[] =>
  first?.index === where.index - 1 && first.line.text === where.line.text ? [deleteRepeatFix(where)] : [];

export const switchVersionFix = (from: AddonVersion): DraftFix => {
  const addonVersion = from === 4 ? 3 : 4;
  return { kind: 'version', title: `Switch project to version ${addonVersion}`, addonVersion };
};
