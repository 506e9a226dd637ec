import { NO_ITEMS } from '@/lib/collections';
import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import { fileNode, type FileNode, type Part } from '@/lib/project';
import type { FileContext } from '../../rule';
import { evidenceFor, standing } from './evidence';
import { FileEvidence } from './file-evidence';
import { isFileEvidence, type Suspect, type Weighed } from './guess';
import { speakerSuspects } from './speaker-suspects';

/** A line that the game reads otherwise than its neighbours and its file show it to be meant. */
export interface LineSlip {
  where: FileNode;
  /** The guesses that stand, likeliest first. */
  readings: readonly Weighed[];
  refused: boolean;
}

function* settle(suspect: Suspect, file: FileEvidence): Pausing<Weighed[]> {
  const { node, guesses, shown } = suspect;
  for (const guess of guesses) yield* file.gatherFor(guess, evidenceFor(guess).filter(isFileEvidence), shown);
  return standing(
    guesses,
    (evidence, guess) => shown[evidence] ?? (isFileEvidence(evidence) && file.holds(evidence, guess, node.line)),
  );
}

/** Settles the sections' suspects, and those that only the file's speakers show. */
export const slipsIn = pausingOncePer(function* (context: FileContext): Pausing<readonly LineSlip[]> {
  const { script, sections } = context;
  const suspects: [Part, Suspect][] = [];
  for (let at = 0; at < sections.length; at++) {
    const own = sections[at].suspects;
    for (let index = 0; index < own.length; index++) suspects.push([script.parts[at], own[index]]);
    if (isPauseDue(at)) yield;
  }
  const all = suspects.concat(yield* speakerSuspects(context));
  if (all.length === 0) return NO_ITEMS;

  const file = new FileEvidence(context);
  const slips = new Map<number, LineSlip>();
  for (const [part, suspect] of all) {
    const { node } = suspect;
    const where = fileNode(part, node);
    const readings = slips.has(where.index) ? [] : yield* settle(suspect, file);
    yield;
    if (readings.length === 0) continue;
    const isRefusedCode = readings[0].guess.syntax === 'prose' && !node.ignored && node.line.code.length > 0;
    const refused = isRefusedCode || sections[part.position].misread.get(node.index)?.refused === true;
    slips.set(where.index, { where, readings, refused });
  }
  return [...slips.values()];
});
