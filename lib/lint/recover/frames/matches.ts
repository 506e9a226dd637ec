import { replacement, sliceOf, type TextEdit } from '@/lib/text/edits';
import { COSTS, plainText, shareKey } from '@/lib/text/nearness';
import { leftoverCost } from '../slips/leftover';
import type { Fit } from '../slips/bodies';
import { FRAMES, GATE_CLOSE, type Frame } from './kinds';
import {
  spellingsBeforeName,
  spellingsOf,
  typedAt,
  type Likeness,
  type Spelling,
  type Typed,
} from '../slips/spellings';

/** A stretch of text that is a frame, but for its edits. */
export interface Match {
  frame: Frame;
  end: number;
  likeness: Likeness;
  edits: TextEdit[];
  fit: Fit;
}

export const MAX_INSIDE = 200;
const INSIDE = /^[\w .]*$/;
const OTHER_WORD = /^\[(?:[A-Za-z'’]{1,9} |(?=[\w.]+[( ]))/;
/** Where a keyword is gone or replaced, nothing points to any but these. */
const USUAL_OPENERS = ['[if ', '[do ', '[set '];

/** The closers after the opener that leave the frame with at most one edit in all. */
function* closersAfter(text: string, opener: Spelling, close: string): Generator<Spelling & { start: number }> {
  const limit = Math.min(text.length, opener.end + MAX_INSIDE);
  for (let at = opener.end + 1; at < limit; at++) {
    const next = text.slice(at, at + 3);
    if (text[at] === ' ' || INSIDE.test(next) || !/[\])}/]/.test(plainText(next))) continue;
    const start = close[0] === ' ' && plainText(text[at - 1]) === ' ' ? at - 1 : at;
    for (const closer of spellingsOf(typedAt(text, at), close)) {
      // A condition with no "/" is version 3's form, and no slip of the thumb.
      const isOtherForm = close === GATE_CLOSE && closer.end === at + 1;
      const isNearKey = !/\w/.test(text[at]) || shareKey(text[at], close[0]) || start === at - 1;
      const isSlip =
        closer.likeness === 'edited' &&
        opener.likeness === 'folded' &&
        isNearKey &&
        !text.slice(at, closer.end).includes(' ');
      if ((closer.likeness === 'folded' || isSlip) && !isOtherForm) yield { ...closer, start };
    }
  }
}

function matchFrame(text: string, at: number, frame: Frame, opener: Spelling): Match | null {
  const { end, initial = '' } = opener;
  const written = text.slice(at, end - initial.length);
  const opening = replacement({ start: at, end }, frame.open + initial);
  const changed = (...edits: TextEdit[]): TextEdit[] => edits.filter((edit) => sliceOf(text, edit) !== edit.text);
  if (frame.close === '') {
    const cost = opener.cost + leftoverCost(text, end, 1);
    return written === frame.open ? null : { frame, end, likeness: opener.likeness, edits: [opening], fit: { cost } };
  }
  let best: Match | null = null;
  for (const closer of closersAfter(text, opener, frame.close)) {
    const likeness = closer.likeness === 'folded' ? opener.likeness : closer.likeness;
    const cost = opener.cost + closer.cost + (closer.cost > 0 ? leftoverCost(text, closer.end, 1) : 0);
    if (best && (closer.start > best.end || cost >= best.fit.cost!)) continue;
    const rest = initial + text.slice(end, closer.start);
    const fit = frame.judge({ ...opener, likeness, cost, marker: frame.open, written, rest });
    if (!fit) continue;
    const inside = fit.inside === undefined ? [] : [replacement({ start: end, end: closer.start }, fit.inside)];
    const edits = changed(opening, ...inside, replacement(closer, frame.close));
    best = { frame, end: closer.end, likeness, edits, fit: { cost, ...fit } };
  }
  return best;
}

/** The opener's slips, and the chances that another word stands for its keyword or none does. */
function openersOf(typed: Typed, { open }: Frame): Spelling[] {
  const { text, from } = typed;
  const spellings = spellingsBeforeName(typed, open);
  const other = USUAL_OPENERS.includes(open) && OTHER_WORD.exec(text.slice(from, from + MAX_INSIDE))?.[0];
  if (other && other !== open) {
    const likeness = other === '[' ? 'missing' : 'replaced';
    spellings.push({ end: from + other.length, likeness, cost: COSTS.whole + COSTS.rarer, isGlued: false });
  }
  return spellings;
}

/** The frames that the text at some place may have been meant as. None, where it is one already. */
export function matchesAt(text: string, at: number): readonly Match[] {
  const typed = typedAt(text, at);
  const matches = FRAMES.flatMap((frame) =>
    openersOf(typed, frame).flatMap((opener) => matchFrame(text, at, frame, opener) ?? []),
  );
  return matches.some(({ edits }) => edits.length === 0) ? [] : matches;
}
