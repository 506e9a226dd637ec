import { groupBy } from '@/lib/collections';
import { contentOf, type Line } from '@/lib/script';
import { COSTS, fold, plainText, type Guess, type Syntax } from '@/lib/slips';
import { applyEdits, sliceOf } from '@/lib/text/edits';
import type { SlipFinding } from '../../analysis/slips';
import { lineFix } from '../../fixes';
import type { DraftFix, Handler, Handlers } from '../handler';
import { distinctFixes } from '../repair/titles';
import { KEEP_AS_TEXT, quote } from '../../wording';

const NOUNS: Partial<Record<Syntax, string>> = {
  cue: 'A cue',
  jump: 'A jump',
  response: 'A response',
  random: 'A random line',
  simultaneous: 'A simultaneous line',
  comment: 'A comment',
};

const writtenFor = ({ text }: Line, { span }: Guess): string => sliceOf(text, span);

/** What stands in the guess's span once it is mended, and the rest of a name whose first letter that holds. */
function mendedFor(line: Line, { span, meant, marker, edits }: Guess): string {
  const later = edits
    .filter(({ start }) => start > span.end)
    .reduce((sum, edit) => sum + edit.end - edit.start - edit.text.length, 0);
  const end = span.end + meant.text.length - line.text.length + later;
  const mended = meant.text.slice(span.start, end);
  const isInName = mended.length > marker.length && /^[^[{]* \w$/.test(mended);
  return (isInName ? mended + /^\w*/.exec(meant.text.slice(end))![0] : mended).trim();
}

const lacksOnlySpaces = (line: Line, { meant }: Guess): boolean =>
  meant.text.length > line.text.length && meant.text.replaceAll(' ', '') === line.text.replaceAll(' ', '');

/** Names a difference that the writer could not see by comparing the two. */
function unseenDifference(written: string, mended: string): string {
  if (fold(written) !== fold(mended)) return '';
  if (/[^\S ]|\p{Cf}/u.test(written)) return ' It has a special space or an invisible character.';
  return plainText(written) === written ? '' : ' It has an accent or a look-alike character.';
}

function adviceFor(line: Line, guess: Guess): string {
  const marker = quote(guess.marker.trim());
  const written = writtenFor(line, guess);
  const noun = NOUNS[guess.syntax];
  if (guess.likeness === 'missing') return noun ? `${noun} starts with ${marker}.` : `It lacks its ${marker}.`;
  if (lacksOnlySpaces(line, guess)) return `${marker} needs a space after it.`;
  if (written.toLowerCase() === guess.marker.slice(0, written.length))
    return `The keyword is ${marker}, in lower case.`;
  return (
    unseenDifference(written, guess.marker) || (noun ? `${noun} starts with ${marker}.` : `Did you mean ${marker}?`)
  );
}

function titleFor(line: Line, guess: Guess): string {
  const { syntax, likeness, marker, edits } = guess;
  if (syntax === 'prose' || edits[0].text === '\\') return KEEP_AS_TEXT;
  if (likeness === 'begun' || likeness === 'unfinished')
    return syntax === 'inline-jump' ? 'Jump to END' : 'Comment it out';
  if (lacksOnlySpaces(line, guess)) return 'Add the space';
  if (likeness === 'missing') return `Add ${quote(marker.trim())}`;
  if (syntax === 'speaker') return `Change to ${quote(`${guess.name}:`)}`;
  return `Change to ${quote(mendedFor(line, guess))}`;
}

function fixesFor({ where, guesses }: SlipFinding): DraftFix[] {
  const [best] = guesses;
  // Beside a near spelling, the markers that the writer shows less sign of are noise.
  const isNoise = ({ likeness, cost }: Guess): boolean =>
    (cost >= COSTS.unheardOf && cost > best.cost) ||
    (likeness !== best.likeness && (likeness === 'replaced' || best.likeness === 'folded'));
  const byResult = groupBy(
    guesses.filter((guess) => !isNoise(guess)),
    ({ edits }) => applyEdits(where.line.text, edits),
  );
  return distinctFixes(
    [...byResult.values()].map(([guess]) => lineFix(where, titleFor(where.line, guess), ...guess.edits)),
  );
}

const handler = (word: (line: Line, guess: Guess) => string): Handler<SlipFinding> => ({
  code: 'misread_syntax',
  variety: ({ guesses: [best] }) => (best.syntax === 'speaker' ? '' : best.marker),
  describe: (finding) => ({ message: word(finding.where.line, finding.guesses[0]), fixes: fixesFor(finding) }),
});

const reading = (line: Line): string =>
  line.kind === 'speech'
    ? `The game will speak ${quote(contentOf(line))} aloud.`
    : `The game will misread ${quote(contentOf(line))}.`;

const prose = handler(
  (_, { marker }) => `The game reads this as code, because it starts with ${quote(marker.trim())}.`,
);

export const SLIP_HANDLERS: Handlers<SlipFinding> = {
  'misread-start': handler((line, guess) => `${reading(line)} ${adviceFor(line, guess).trim()}`),
  'unfinished-line': handler((line) => `${reading(line)} This line looks unfinished.`),
  'misread-speaker': handler(
    (_, { name }) => `The game will not give this line to ${quote(name)}. A speaker needs ":" and a space.`,
  ),
  'misread-arrow': handler((line, { span, likeness }) =>
    likeness === 'unfinished'
      ? 'This jump has no cue after it, so the game will show the arrow as text.'
      : `The game will not take ${quote(line.text.slice(span.start, line.end))} for a jump. Write "=>" with a space on each side.`,
  ),
  'misread-tag': handler((line, guess) => {
    const [written, mended] = [writtenFor(line, guess), mendedFor(line, guess)];
    return `The game will not understand ${quote(written)}.${unseenDifference(written, mended) || ` Did you mean ${quote(mended)}?`}`;
  }),
  'prose-as-code': prose,
  'refused-prose': { ...prose, code: 'invalid_syntax' },
};
