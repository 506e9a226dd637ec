import { NO_ITEMS } from '@/lib/collections';
import { CUT, DRAWN_ARROWS, isCueName, readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, insertion, replacement, type Span } from '@/lib/text/edits';
import { COSTS, isSymbol, plainText } from '@/lib/text/nearness';
import { isTarget, rarityOf } from './bodies';
import { leftoverCost } from './leftover';
import { cluesOf, type Guess } from './guess';
import { spellingsBeforeName, typedAt, type Spelling, type Typed } from './spellings';

const ARROWS = ['=> ', '=>< '];
const ARROW_PART = new RegExp(`[=>＝＞》≥${DRAWN_ARROWS}]`);
const DRAWN_ARROW = new RegExp(`^(?:[${DRAWN_ARROWS}]\ufe0f?|--+>)(<?)\\s*`);
const MAX_DRAWN = 8;
const MAX_TAIL = 80;
/** How far before its first sure part an arrow can start, as in `- >`. */
const REACH = 2;

/** Where the line ends, less the id or tags that may follow a jump. */
function tailEnd({ markup, text, end }: Line): number {
  const masked = markup?.masked ?? text;
  while (masked[end - 1] === CUT || masked[end - 1] === ' ') end--;
  return end;
}

/** The arrow's slips, or the picture of one that stands in its place. */
export function arrowSpellings(typed: Typed, arrow: string): Spelling[] {
  const { text, from } = typed;
  const drawn = DRAWN_ARROW.exec(text.slice(from, from + MAX_DRAWN));
  if (!drawn) return spellingsBeforeName(typed, arrow);
  return arrow === `=>${drawn[1]} `
    ? [{ end: from + drawn[0].length, likeness: 'replaced', cost: COSTS.dropped, isGlued: false }]
    : [];
}

function guessAt(line: Line, text: string, start: number, version: AddonVersion): Guess[] {
  const from = text.slice(0, start).trimEnd().length;
  return ARROWS.flatMap((marker) =>
    arrowSpellings(typedAt(text, start), marker).flatMap(({ end, likeness, cost, initial = '' }): Guess[] => {
      const span: Span = { start, end };
      const name = initial + text.slice(end);
      const isWhole = likeness === 'folded' && from < start;
      if (name === '' ? !isWhole : !isTarget(name)) return [];
      // "Your total = {{gold}}" shows a value. Only an arrow's head points to one that is jumped to.
      if (name[0] === '{' && likeness === 'edited' && !plainText(text.slice(start, end)).includes('>')) return [];
      const edits =
        name === '' ? [insertion(end, ' END')] : [replacement({ start: from, end }, ` ${marker}${initial}`)];
      const meant = readLine(applyEdits(line.text, edits), version);
      if (!meant.jump || meant.text === line.text) return [];
      const guess = { syntax: 'inline-jump', marker, span, edits, meant, name } as const;
      if (name === '') return [{ ...guess, likeness: 'unfinished', cost, clues: [] }];
      const clues = cluesOf({ code: name[0] === '{' || (isWhole && isCueName(name) && text.startsWith('=>', start)) });
      return [{ ...guess, likeness, cost: cost + rarityOf(marker, name) + leftoverCost(text, start, -1) * 2, clues }];
    }),
  );
}

/** The ways in which the end of a spoken line may have been meant as a jump. */
export function guessArrows(line: Line, version: AddonVersion): readonly Guess[] {
  const mayJump = line.jump
    ? !isTarget(line.jump.target)
    : !'.?)'.includes(line.text[line.end - 1]) && ARROW_PART.test(line.text);
  if (!mayJump || line.isSimultaneous) return NO_ITEMS;
  const end = tailEnd(line);
  if ('.?)]'.includes(line.text[end - 1])) return [];
  const text = line.text.slice(0, end);
  const from = Math.max(line.body + 1, end - MAX_TAIL, text.lastIndexOf(' ', text.lastIndexOf(' ') - 4));
  const found = text.slice(from).search(ARROW_PART);
  if (found < 0) return [];
  const guesses: Guess[] = [];
  for (let start = Math.max(line.body + 1, from + found - REACH); start < end; start++) {
    const isInside = text[start - 1] !== ' ' && text.slice(start - REACH, start).includes('=');
    const isNear = !isInside && ARROW_PART.test(text.slice(start, start + REACH + 1));
    if (isNear && (isSymbol(text[start]) || text[start - 1] === ' ') && text[start] !== ' ')
      guesses.push(...guessAt(line, text, start, version));
  }
  return guesses;
}
