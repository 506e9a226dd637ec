import {
  conditionalsIn,
  isRealTag,
  MUTATION_KEYWORDS,
  readLine,
  type AddonVersion,
  type Line,
  type Tag,
} from '@/lib/script';
import { applyEdits, replacement, shifted, sliceOf, type TextEdit } from '@/lib/text/edits';
import { action, condition, type Attempt, type Fit } from './bodies';
import { isNamedLikeCode, readValue } from './code';
import { isSymbol, plainForm } from './fold';
import { cluesOf, type Guess, type Syntax } from './guess';
import { spellingsOf, typedAt, type Likeness, type Spelling } from './spellings';

/** Syntax inside speech: an opener, what stands in it, and a closer. */
interface Frame {
  syntax: Syntax;
  open: string;
  /** Empty where the opener is all of it. */
  close: string;
  judge: (attempt: Attempt) => Fit | null;
}

interface Match {
  frame: Frame;
  end: number;
  likeness: Likeness;
  edits: TextEdit[];
  fit: Fit;
}

const NONE: readonly never[] = [];
const MAX_INSIDE = 200;
const MAX_OPENERS = 20;
const MAX_REMEMBERED = 500;
const OPENER = /[[({（［｛【]/g;
const FOREIGN_BRACKET = /[［］｛｝【】]/;
const GATE_CLOSE = ' /]';

const noLine = undefined as never;

/** Games invent tags such as `[go north_gate]` and `[dot=1]`, so inside speech it takes more to pass for code. */
function inlineAction(attempt: Attempt): Fit | null {
  const fit = action({ ...attempt, marker: attempt.marker.slice(1), written: attempt.written.slice(1) }, noLine);
  if (!fit || attempt.likeness === 'folded') return fit;
  if (!fit.clues!.includes('action')) return null;
  return attempt.isGlued && !attempt.rest.includes('(') ? { ...fit, clues: ['action'] } : fit;
}

const FRAMES: readonly Frame[] = [
  { syntax: 'inline-condition', open: '[if ', close: ']', judge: (attempt) => condition(attempt, noLine) },
  { syntax: 'inline-condition', open: '[if ', close: GATE_CLOSE, judge: (attempt) => condition(attempt, noLine) },
  { syntax: 'inline-branch', open: '[else]', close: '', judge: () => ({}) },
  { syntax: 'inline-branch', open: '[/if]', close: '', judge: () => ({}) },
  ...MUTATION_KEYWORDS.map((keyword): Frame => ({
    syntax: 'inline-mutation',
    open: `[${keyword} `,
    close: ']',
    judge: inlineAction,
  })),
  { syntax: 'value', open: '{{', close: '}}', judge: ({ rest }) => (readValue(rest.trim()) ? {} : null) },
  { syntax: 'variation', open: '[[', close: ']]', judge: ({ rest }) => (/^[^[\]]*\|[^[\]]*$/.test(rest) ? {} : null) },
  {
    syntax: 'label',
    open: '[#',
    close: ']',
    judge: ({ rest, likeness }) => (likeness === 'folded' && /^[^[\]]+$/.test(rest) ? {} : null),
  },
  {
    syntax: 'line-id',
    open: '[ID:',
    close: ']',
    judge: ({ rest }) =>
      /^\w+$/.test(rest) ? { clues: cluesOf({ code: isNamedLikeCode(rest) || /\d/.test(rest) }) } : null,
  },
];

/** The closers after `from` that leave the frame with at most one edit in all. */
function* closersAfter(text: string, opener: Spelling, close: string): Generator<Spelling & { start: number }> {
  const limit = Math.min(text.length, opener.end + MAX_INSIDE);
  for (let at = opener.end + 1; at < limit; at++) {
    if (!isSymbol(text[at]) || !/[\])}]/.test([...text.slice(at, at + 3)].map(plainForm).join(''))) continue;
    const start = close[0] === ' ' && text[at - 1] === ' ' ? at - 1 : at;
    for (const closer of spellingsOf(typedAt(text, at), close)) {
      // A condition with no "/" is version 3's form, and no slip of the thumb.
      const isOtherForm = close === GATE_CLOSE && closer.end === at + 1;
      const isAllowed = closer.likeness === 'folded' || (closer.likeness === 'edited' && opener.likeness === 'folded');
      if (isAllowed && !isOtherForm) yield { ...closer, start };
    }
  }
}

function matchFrame(text: string, at: number, frame: Frame, opener: Spelling): Match | null {
  const written = text.slice(at, opener.end);
  const opening = replacement({ start: at, end: opener.end }, frame.open);
  const changed = (...edits: TextEdit[]): TextEdit[] => edits.filter((edit) => sliceOf(text, edit) !== edit.text);
  if (frame.close === '') {
    const edits = changed(opening);
    return edits.length > 0
      ? { frame, end: opener.end, likeness: opener.likeness, edits, fit: { cost: opener.cost } }
      : null;
  }
  let best: Match | null = null;
  for (const closer of closersAfter(text, opener, frame.close)) {
    const likeness = closer.likeness === 'folded' ? opener.likeness : closer.likeness;
    const cost = opener.cost + closer.cost;
    if (best && (closer.start > best.end || cost >= best.fit.cost!)) continue;
    const rest = text.slice(opener.end, closer.start);
    const fit = frame.judge({ ...opener, likeness, cost, marker: frame.open, written, rest });
    if (fit)
      best = {
        frame,
        end: closer.end,
        likeness,
        edits: changed(opening, replacement(closer, frame.close)),
        fit: { cost, ...fit },
      };
  }
  return best;
}

function matchesAt(text: string, at: number): readonly Match[] {
  const typed = typedAt(text, at);
  const matches = FRAMES.flatMap((frame) =>
    spellingsOf(typed, frame.open).flatMap((opener) => matchFrame(text, at, frame, opener) ?? []),
  );
  return matches.some(({ edits }) => edits.length === 0) ? NONE : matches;
}

const remembered = new Map<string, readonly Match[]>();

/** Scripts repeat their tags, so each text is searched once. */
function matchesOfTag(written: string): readonly Match[] {
  let matches = remembered.get(written);
  if (!matches) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    remembered.set(written, (matches = matchesAt(written, 0)));
  }
  return matches;
}

/** How many of its `[if]`, `[else]` and `[/if]` tags the game pairs. */
function pairedTags(line: Line): number {
  return conditionalsIn(line).pairs.reduce((count, { otherwise }) => count + (otherwise ? 3 : 2), 0);
}

function guessOf(line: Line, start: number, offset: number, match: Match, version: AddonVersion): Guess[] {
  const { syntax, open, close } = match.frame;
  const span = { start, end: offset + match.end };
  if (syntax === 'inline-branch') {
    const closesOther = line.text[start + 1] === '/' && line.text.includes(`[${line.text.slice(start + 2, span.end)}`);
    if (closesOther || !line.text.includes('[if ')) return [];
  }
  if (close === GATE_CLOSE && version === 3) return [];
  const edits = match.edits.map((edit) => shifted(edit, offset));
  const meant = readLine(applyEdits(line.text, edits), version);
  const isPaired = pairedTags(meant) > pairedTags(line) || (close === GATE_CLOSE && meant.gate !== null);
  if (syntax === 'inline-condition' && !isPaired && !meant.gate && match.likeness !== 'folded') return [];
  const { clues = [], name = '', cost = 0 } = match.fit;
  const { likeness } = match;
  return [
    { syntax, marker: open, likeness, span, edits, meant, cost, clues: isPaired ? [...clues, 'paired'] : clues, name },
  ];
}

function hasStrayBrace(line: Line): boolean {
  for (let at = line.text.indexOf('{', line.body); at >= 0; at = line.text.indexOf('{', at + 2)) {
    if (line.text[at + 1] !== '{') return true;
  }
  return line.code.length === 0 && line.text.includes('{{');
}

function searchLine(line: Line, version: AddonVersion): Guess[] {
  const guesses: Guess[] = [];
  const text = line.text.slice(0, line.end);
  OPENER.lastIndex = line.body;
  for (let tried = 0; tried < MAX_OPENERS && OPENER.test(text); tried++) {
    const at = OPENER.lastIndex - 1;
    const sound = line.code.find(
      ({ frame, role, expression }) => frame?.start === at && role !== 'stray' && !expression.fault,
    );
    if (sound) OPENER.lastIndex = sound.frame!.end;
    else if (text[at - 1] !== '\\')
      guesses.push(...matchesAt(text, at).flatMap((match) => guessOf(line, at, 0, match, version)));
  }
  return guesses;
}

const isExact = ({ name, start, end }: Tag): boolean =>
  (name === 'else' || name === '/if') && end - start === name.length + 2;

/** The tags and values that parts of a spoken line may have been meant as. */
export function guessFrames(line: Line, version: AddonVersion, isUnbalanced: boolean): readonly Guess[] {
  if (isUnbalanced || hasStrayBrace(line) || FOREIGN_BRACKET.test(line.text)) return searchLine(line, version);
  const tags = line.markup?.tags ?? NONE;
  let guesses: readonly Guess[] = NONE;
  for (let index = 0; index < tags.length; index++) {
    const tag = tags[index];
    if (isExact(tag) || !isRealTag(line, tag) || tag.end - tag.start > MAX_INSIDE) continue;
    const matches = matchesOfTag(sliceOf(line.text, tag));
    if (matches.length > 0)
      guesses = [...guesses, ...matches.flatMap((match) => guessOf(line, tag.start, tag.start, match, version))];
  }
  return guesses;
}
