import { isSpoken, type Line } from '@/lib/script';
import type { ProblemCode } from '../../problem';
import type { Guess } from '../../recover/slips/guess';
import { slipsIn, type LineSlip } from '../../recover/slips/in-file';
import type { Finding, Rule } from '../../rule';
import { slipFixes } from './slip-fixes';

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
  describe: (slip, { sections }) => ({
    message: word(slip.where.line, slip.readings[0].guess),
    fixes: slipFixes(slip, sections[slip.where.part.position]),
  }),
});
