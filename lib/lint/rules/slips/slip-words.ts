import { contentOf, type Line } from '@/lib/script';
import { fold, plainText } from '@/lib/text/nearness';
import type { Guess } from '../../recover/slips/guess';
import { quote } from '../../wording';

/** What stands in the guess's span once it is mended, and the rest of a name whose first letter that holds. */
export function mendedFor(line: Line, { span, meant, marker, edits }: Guess): string {
  const later = edits
    .filter(({ start }) => start > span.end)
    .reduce((sum, edit) => sum + edit.end - edit.start - edit.text.length, 0);
  const end = span.end + meant.text.length - line.text.length + later;
  const mended = meant.text.slice(span.start, end);
  const isInName = mended.length > marker.length && /^[^[{]* \w$/.test(mended);
  return (isInName ? mended + /^\w*/.exec(meant.text.slice(end))![0] : mended).trim();
}

export const lacksOnlySpaces = (line: Line, { meant }: Guess): boolean =>
  meant.text.length > line.text.length && meant.text.replaceAll(' ', '') === line.text.replaceAll(' ', '');

/** Names a difference that the writer could not see by comparing the two. */
export function unseenDifference(written: string, mended: string): string {
  if (fold(written) !== fold(mended)) return '';
  if (/[^\S ]|\p{Cf}/u.test(written)) return ' It has a special space or an invisible character.';
  return plainText(written) === written ? '' : ' It has an accent or a look-alike character.';
}

/** What the game does with a line whose start it does not recognise. */
export const misreading = (line: Line): string =>
  line.kind === 'speech'
    ? `The game will speak ${quote(contentOf(line))} aloud.`
    : `The game will misread ${quote(contentOf(line))}.`;
