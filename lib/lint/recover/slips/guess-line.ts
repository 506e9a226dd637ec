import { NO_ITEMS } from '@/lib/collections';
import { isOverlong, type AddonVersion, type Line } from '@/lib/script';
import { guessArrows } from './arrows';
import { mayStartOtherwise } from './first-look';
import type { Guess } from './guess';
import { guessMarkers } from './markers';
import { guessPartedWeight } from './parted-weight';
import { guessProse } from './prose';

/** What a line may have been meant as, going by its start and its end. Each guess still needs its evidence. */
export function guessLine(line: Line, version: AddonVersion): readonly Guess[] {
  let guesses: readonly Guess[] = mayStartOtherwise(line) && !isOverlong(line) ? guessMarkers(line, version) : NO_ITEMS;
  if (line.isRandom && line.text[line.head] <= '9') guesses = guesses.concat(guessPartedWeight(line, version));
  if (line.isPlain) return guesses;
  const others =
    line.kind === 'speech' || line.kind === 'response' ? guessArrows(line, version) : guessProse(line, version);
  return others.length > 0 && !isOverlong(line) ? guesses.concat(others) : guesses;
}
