import { groupBy } from '@/lib/collections';
import { isSpoken, type Line } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';
import { lineFix } from '../../fixes';
import { distinctFixes } from '../../titles';
import type { ProblemCode } from '../../problem';
import type { Guess } from '../../recover/slips/guess';
import { slipsIn, type LineSlip } from '../../recover/slips/in-file';
import type { DraftFix, Finding, Rule } from '../../rule';
import { KEEP_AS_TEXT, quote } from '../../wording';
import { lacksOnlySpaces, mendedFor } from './slip-words';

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

function fixesFor({ where, readings }: LineSlip): DraftFix[] {
  const guesses = readings.map(({ guess }) => guess);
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

/** What a line has wrong apart from its slip, and keeps once that is mended. */
function outlivesSlip({ where: { line }, readings }: LineSlip, echo: Finding, check: string): boolean {
  const { meant, span } = readings[0].guess;
  if (check === 'space-indent') return span.start >= line.start;
  if (check === 'unknown-cue') return meant.jump?.target === line.jump!.target;
  return check === 'loose-bracket' && isSpoken(meant) && echo.span.start >= span.end;
}

interface SlipCheck {
  check: string;
  code?: ProblemCode;
  /** Each slip is one check's, by its likeliest reading. */
  isOwn(guess: Guess, refused: boolean): boolean;
  word(line: Line, guess: Guess): string;
}

/** The checks of slips differ only in which they report, and in their words. */
export const slipRule = ({ check, code = 'misread_syntax', isOwn, word }: SlipCheck): Rule<LineSlip> => ({
  check,
  code,
  *onFile(context) {
    for (const slip of yield* slipsIn.pausing(context)) {
      const { guess } = slip.readings[0];
      const meant = { kind: guess.meant.kind, name: guess.syntax === 'cue' ? guess.name : guess.meant.name };
      const span = guess.span.end > guess.span.start ? guess.span : slip.where.line;
      yield isOwn(guess, slip.refused) ? { ...slip, span, meant } : undefined;
    }
  },
  variety: ({ readings: [{ guess }] }) => (guess.syntax === 'speaker' ? '' : guess.marker),
  leaves: outlivesSlip,
  describe: (slip) => ({ message: word(slip.where.line, slip.readings[0].guess), fixes: fixesFor(slip) }),
});
