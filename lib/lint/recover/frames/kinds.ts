import { KNOWN_TAGS, MUTATION_KEYWORDS } from '@/lib/script';
import { action, condition, type Attempt, type Fit } from '../slips/bodies';
import { isNamedLikeCode, readValue } from '../slips/code';
import { plainForm } from '@/lib/text/nearness';
import { cluesOf, type Syntax } from '../slips/guess';

/** Syntax inside speech: an opener, what stands in it, and a closer. */
export interface Frame {
  syntax: Syntax;
  open: string;
  /** Empty where the opener is all of it. */
  close: string;
  judge: (attempt: Attempt) => Fit | null;
}

export const GATE_CLOSE = ' /]';

/** Games invent tags such as `[go north_gate]` and `[dot=1]`, so inside speech it takes more to pass for code. */
function inlineAction(attempt: Attempt): Fit | null {
  const fit = action({ ...attempt, marker: attempt.marker.slice(1), written: attempt.written.slice(1) });
  if (!fit || attempt.likeness === 'folded') return fit;
  const isNear = attempt.likeness === 'edited' && !attempt.isGlued;
  if (!fit.clues!.includes('action') || (attempt.likeness !== 'edited' && !attempt.rest.includes('('))) return null;
  return isNear || attempt.rest.includes('(') ? fit : { ...fit, clues: ['action'] };
}

function label({ written, rest, likeness }: Attempt): Fit | null {
  if (likeness === 'folded') return /^[^[\]]+$/.test(rest) ? {} : null;
  const [, name] = /^([\p{L}_][\p{L}\d_]*)(?:[=,][^[\]]*)?$/u.exec(rest) ?? [];
  const isOtherTag = written === '[/' || KNOWN_TAGS.has(written.slice(1) + name);
  return name && !isOtherTag ? { name, clues: cluesOf({ code: written.includes('#') }) } : null;
}

function value({ rest }: Attempt): Fit | null {
  const reading = rest.includes('#') && !rest.includes('"') ? null : readValue(rest.trim());
  return reading && { name: reading.name };
}

function variation({ rest, likeness }: Attempt): Fit | null {
  if (/[[\]]/.test(rest)) return null;
  if (rest.includes('|')) return {};
  const inside = [...rest].map((character) => (/[|/\\]/.test(plainForm(character)) ? '|' : character)).join('');
  return inside !== rest && likeness === 'folded' ? { inside } : null;
}

export const FRAMES: readonly Frame[] = [
  { syntax: 'inline-condition', open: '[if ', close: ']', judge: condition },
  { syntax: 'inline-condition', open: '[if ', close: GATE_CLOSE, judge: condition },
  { syntax: 'inline-branch', open: '[else]', close: '', judge: () => ({}) },
  { syntax: 'inline-branch', open: '[/if]', close: '', judge: () => ({}) },
  ...MUTATION_KEYWORDS.map((keyword): Frame => ({
    syntax: 'inline-mutation',
    open: `[${keyword} `,
    close: ']',
    judge: inlineAction,
  })),
  { syntax: 'value', open: '{{', close: '}}', judge: value },
  { syntax: 'variation', open: '[[', close: ']]', judge: variation },
  { syntax: 'label', open: '[#', close: ']', judge: label },
  {
    syntax: 'line-id',
    open: '[ID:',
    close: ']',
    judge: ({ rest }) =>
      /^\w+$/.test(rest) ? { clues: cluesOf({ code: isNamedLikeCode(rest) || /\d/.test(rest) }) } : null,
  },
];
