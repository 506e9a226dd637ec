import { readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, replacement } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';
import type { Guess } from './guess';

const PARTED_WEIGHT = /^% (\d+(?:\.\d+)?) (?=[^\sa-z\d])/;

/** In `% 2 Mira: Hello` the weight becomes a part of the speaker's name. */
export function guessPartedWeight(line: Line, version: AddonVersion): Guess[] {
  const [written, weight] = PARTED_WEIGHT.exec(line.text.slice(line.start, line.end)) ?? [];
  if (!written) return [];
  const marker = `%${weight} `;
  const span = { start: line.start, end: line.start + written.length };
  const edits = [replacement(span, marker)];
  const meant = readLine(applyEdits(line.text, edits), version);
  const name = meant.speaker || meant.jump?.target;
  return name
    ? [{ syntax: 'random', marker, likeness: 'replaced', span, edits, meant, cost: COSTS.spacing, clues: [], name }]
    : [];
}
