import { groupBy } from '@/lib/collections';
import type { Line } from '@/lib/script';
import { applyEdits, editBetween } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';
import { lineFix, ranked } from '../../fixes';
import { meantPosition, type RecoveredSection } from '../../recover/section';
import { isUnfinished, type Guess, type Weighed } from '../../recover/slips/guess';
import type { LineSlip } from '../../recover/slips/in-file';
import { likelierShift } from '../../recover/tree/trials';
import type { DraftFix } from '../../rule';
import { KEEP_AS_TEXT, quote } from '../../wording';
import { lacksOnlySpaces, mendedFor } from './slip-words';

/** A second slip on the line, a tab, is offered once the scene is this much likelier without it, and then first. */
const [TAB_OFFERED, TAB_FIRST] = [2, 5];

function titleFor(line: Line, guess: Guess): string {
  const { syntax, likeness, marker, edits } = guess;
  if (syntax === 'prose' || edits[0].text === '\\') return KEEP_AS_TEXT;
  if (isUnfinished(guess)) return syntax === 'inline-jump' ? 'Jump to END' : 'Comment it out';
  if (lacksOnlySpaces(line, guess)) return 'Add the space';
  if (likeness === 'missing') return `Add ${quote(marker.trim())}`;
  if (syntax === 'speaker') return `Change to ${quote(`${guess.name}:`)}`;
  return `Change to ${quote(mendedFor(line, guess))}`;
}

/** The readings worth offering, each with its own title and result. */
function offered(line: Line, readings: readonly Weighed[]): Weighed[] {
  const best = readings[0].guess;
  // Beside a near spelling, the markers that the writer shows less sign of are noise.
  const isNoise = ({ likeness, cost }: Guess): boolean =>
    (cost >= COSTS.unheardOf && cost > best.cost) ||
    (likeness !== best.likeness && (likeness === 'replaced' || best.likeness === 'folded'));
  const distinct = (all: readonly Weighed[], keyOf: (guess: Guess) => string): Weighed[] =>
    [...groupBy(all, ({ guess }) => keyOf(guess)).values()].map(([first]) => first);
  const likely = readings.filter(({ guess }) => !isNoise(guess));
  return distinct(
    distinct(likely, ({ edits }) => applyEdits(line.text, edits)),
    (guess) => titleFor(line, guess),
  );
}

/** Whether the evidence leaves one reading. */
function isSettled([best, ...others]: readonly Weighed[]): boolean {
  const { guess } = best;
  // Words with no trace of a "#" may be meant for the player, and a comment would take them out of the game.
  if (guess.syntax === 'comment' && guess.likeness === 'missing') return false;
  // Narration may open with a name, and nothing in a line that stops short says how it was to go on.
  if (
    isUnfinished(guess) ||
    (guess.syntax === 'speaker' && guess.likeness !== 'folded' && !guess.clues.includes('code'))
  )
    return false;
  return others.every(({ guess: { cost }, rank }) => rank < best.rank || cost > guess.cost);
}

/** `gain` is how much likelier the scene is if the line is also a tab off. */
function withTabMended(
  { where }: LineSlip,
  section: RecoveredSection,
  fix: DraftFix,
  guess: Guess,
): [DraftFix, gain: number] | [] {
  const { line, node } = where;
  const meant = section.meant[meantPosition(section, node)];
  if (
    meant?.line !== guess.meant ||
    meant.depth !== line.depth ||
    line.start > line.depth ||
    guess.span.start !== line.start
  )
    return [];
  const repair = likelierShift(section.meant, meant);
  if (!repair || -repair.cost < TAB_OFFERED) return [];
  const text = '\t'.repeat(line.depth + repair.shift) + guess.meant.text.slice(line.start);
  const title = `${fix.title}, and ${repair.shift > 0 ? 'indent' : 'unindent'}`;
  return [lineFix(where, title, editBetween(line.text, text)), -repair.cost];
}

export function slipFixes(slip: LineSlip, section: RecoveredSection): DraftFix[] {
  const { where } = slip;
  const readings = offered(where.line, slip.readings);
  // Each kind of syntax has its own remedy, though titles such as "Add the space" are shared.
  const [first, ...others] = readings.map(({ guess }) => ({
    ...lineFix(where, titleFor(where.line, guess), ...guess.edits),
    remedy: `Write ${guess.syntax} ${guess.marker}`,
  }));
  const [both, gain = 0] = withTabMended(slip, section, first, readings[0].guess);
  if (!both) return ranked([first, ...others], isSettled(readings));
  return ranked([...(gain >= TAB_FIRST ? [both, first] : [first, both]), ...others], false);
}
