import { NO_ITEMS } from '@/lib/collections';
import type { AddonVersion, Line } from '@/lib/script';
import { ARROW_PART, guessArrows } from './arrows';
import { isTarget } from './bodies';
import { isBareWords, mayStartOtherwise } from './first-look';
import type { Guess } from './guess';
import { guessMarkers } from './markers';
import { guessProse } from './prose';
import { guessWeight } from './weights';

export { readValue } from './code';
export { COSTS, editCost } from './costs';
export { plainExpression, type Purpose } from './expression-trials';
export { mendExpression } from './expressions';
export { marginOf, standing } from './evidence';
export { mayStartOtherwise } from './first-look';
export { fold, plainForm, plainText, withoutRepeats } from './fold';
export { guessBrokenFrames, guessFrames, syntaxIn } from './frames';
export { isFileEvidence, type Evidence, type Guess, type NeighbourEvidence, type Syntax } from './guess';
export { guessSpeaker } from './speakers';
export type { Likeness } from './spellings';

/** What a line may have been meant as, going by its start and its end. Each guess still needs its evidence. */
export function guessLine(line: Line, version: AddonVersion, hasBody: boolean): readonly Guess[] {
  let guesses: readonly Guess[] =
    mayStartOtherwise(line) && (hasBody || !isBareWords(line)) ? guessMarkers(line, version) : NO_ITEMS;
  if (line.isRandom && line.text[line.head] <= '9') guesses = guesses.concat(guessWeight(line, version));
  if (line.isPlain) return guesses;
  if (line.kind === 'speech' || line.kind === 'response') {
    const last = line.text[line.end - 1];
    const mayJump = line.jump ? !isTarget(line.jump.target) : !'.?)'.includes(last) && ARROW_PART.test(line.text);
    if (mayJump && !line.isSimultaneous) guesses = guesses.concat(guessArrows(line, version));
  } else if (line.code.length > 0 ? line.code[0].expression.fault : line.kind === 'else' || line.kind === 'elif') {
    guesses = guesses.concat(guessProse(line, version));
  }
  return guesses;
}
