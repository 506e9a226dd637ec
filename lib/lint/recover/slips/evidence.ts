import type { Evidence, Guess, Syntax, Weighed } from './guess';

/** A guess stands once the weight of its evidence reaches its doubt. */
interface Standard {
  /** For a marker that is folded, edited, replaced and missing. */
  doubts: readonly [number, number, number, number];
  weights: Partial<Record<Evidence, number>>;
}

/** Outweighs all else, so that a guess with this in its doubt cannot stand without it. */
const VITAL = 10;
const NEVER = Infinity;

const BLOCK = { code: 1, 'known-name': 1, body: 1, 'firm-body': 1, broken: -2, 'in-match': -VITAL };
const ACTION = { action: 1, code: 1, 'known-name': 1, 'lower-case': 1 };
const TARGET = {
  'known-cue': 2,
  code: 1,
  'lower-case': 1,
  'stray-space': 1,
  'closing-word': 2,
  'other-syntax': -1,
  body: -2,
};
/** Of two readings that stand, one with a name that the file knows is likelier than one that is an edit nearer. */
const NAMING: readonly Evidence[] = ['known-name', 'known-cue', 'wanted-cue', 'known-label'];
const NAMING_LEAD = 1.5;

const STANDARDS: Record<Syntax, Standard> = {
  cue: {
    doubts: [-5, -1, 2, 3],
    weights: {
      'wanted-cue': 3,
      'stray-space': 2,
      'lower-case': 1,
      'after-gap': 1,
      unreached: 1,
      'other-syntax': -1,
      'in-menu': -2,
      body: -3,
      'continues-speech': -VITAL,
    },
  },
  jump: { doubts: [0, 2, 2, 4], weights: TARGET },
  response: {
    doubts: [3, 3, 5, 3],
    weights: {
      'firm-body': 4,
      code: 4,
      'in-menu': 2,
      capital: 1,
      rare: 2,
      'other-syntax': -3,
      'in-match': -VITAL,
      'continues-speech': -VITAL,
    },
  },
  random: {
    doubts: [1, 2, 4, 4],
    weights: {
      'in-group': 3,
      'firm-body': 2,
      spoken: 1,
      'known-speaker': 1,
      'known-cue': 1,
      rare: 1,
      'lower-case': -1,
      'in-match': -VITAL,
    },
  },
  simultaneous: {
    doubts: [VITAL + 1, VITAL + 2, VITAL + 3, NEVER],
    weights: { 'after-speech': VITAL, spoken: 1, 'known-speaker': 1, rare: 1 },
  },
  comment: {
    doubts: [-3, 1, 3, 2],
    weights: { code: 1, 'beside-comment': 2, rare: 1, spoken: -1, 'continues-speech': -VITAL },
  },
  if: { doubts: [1, 2, 3, 3], weights: { ...BLOCK, 'before-branch': 2 } },
  elif: {
    doubts: [VITAL, VITAL + 1, VITAL + 3, VITAL + 3],
    weights: { ...BLOCK, 'after-branch': VITAL, 'before-branch': 2 },
  },
  else: {
    doubts: [VITAL, VITAL + 1, VITAL + 2, NEVER],
    weights: { 'after-branch': VITAL, 'in-match': VITAL + 2, code: 1, body: 1, 'firm-body': 1 },
  },
  while: { doubts: [1, 2, 3, NEVER], weights: BLOCK },
  match: { doubts: [1, 2, 3, 3], weights: { ...BLOCK, 'above-cases': 3 } },
  when: { doubts: [VITAL - 4, VITAL - 3, VITAL + 1, VITAL + 1], weights: { 'in-match': VITAL, body: 1 } },
  mutation: { doubts: [1, 2, 3, 2], weights: { ...ACTION, broken: -1, 'firm-body': -1 } },
  using: { doubts: [2, 3, NEVER, NEVER], weights: { 'above-cues': 2, code: 1, 'known-name': 1 } },
  import: { doubts: [0, 0, 0, 0], weights: {} },
  speaker: {
    doubts: [2, 2, 4, 4],
    weights: { 'known-speaker': 2, code: 2, capital: 1, 'common-word': 1, rare: 1, 'continues-speech': -1 },
  },
  'inline-jump': { doubts: [2, 2, 2, NEVER], weights: { 'known-cue': 2, code: 2 } },
  'inline-condition': { doubts: [1, 1, 2, 3], weights: { paired: 2, code: 1, 'known-name': 1 } },
  'inline-branch': { doubts: [1, 1, NEVER, NEVER], weights: { paired: 1 } },
  'inline-mutation': { doubts: [1, 2, 3, 3], weights: ACTION },
  value: { doubts: [0, 0, NEVER, NEVER], weights: { 'known-name': 0 } },
  variation: { doubts: [0, 0, NEVER, NEVER], weights: {} },
  label: { doubts: [0, 2, NEVER, NEVER], weights: { code: 2, 'known-label': 1, rare: 1 } },
  'line-id': { doubts: [1, 3, NEVER, NEVER], weights: { code: 1, 'other-ids': 2, rare: 1 } },
  prose: { doubts: [0, 0, 0, 0], weights: { code: 1, body: -1 } },
};

const COLUMNS = { folded: 0, edited: 1, begun: 1, replaced: 2, missing: 3 } as const;

/** All that bears on a guess. */
export const evidenceFor = ({ syntax }: Guess): Evidence[] => Object.keys(STANDARDS[syntax].weights) as Evidence[];

/** By how much a guess's evidence exceeds its doubt. It stands at 0 or more. */
export function marginOf(guess: Guess, holds: (evidence: Evidence) => boolean): number {
  if (guess.likeness === 'unfinished') return 0;
  const { doubts, weights } = STANDARDS[guess.syntax];
  let margin = -doubts[COLUMNS[guess.likeness]] - Number(holds('tab-off'));
  for (const [evidence, weight] of Object.entries(weights) as [Evidence, number][]) {
    if ((guess.clues as Evidence[]).includes(evidence) || holds(evidence)) margin += weight;
  }
  return margin;
}

/** The guesses that stand, likeliest first. */
export function standing(guesses: readonly Guess[], holds: (evidence: Evidence, guess: Guess) => boolean): Weighed[] {
  const leadOf = (guess: Guess): number =>
    NAMING.some((each) => each in STANDARDS[guess.syntax].weights && holds(each, guess)) ? NAMING_LEAD : 0;
  return guesses
    .map((guess) => ({ guess, margin: marginOf(guess, (evidence) => holds(evidence, guess)) }))
    .filter(({ margin }) => margin >= 0)
    .map(({ guess, margin }) => ({ guess, rank: margin + leadOf(guess) }))
    .sort((a, b) => b.rank - a.rank || a.guess.cost - b.guess.cost);
}
