import type { Line } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { isFrame, isUnfinished, type Guess, type Syntax } from '../../recover/slips/guess';
import { quote } from '../../wording';
import { slipRule } from './slip-rule';
import { lacksOnlySpaces, misreading, unseenDifference } from './slip-words';

const NOUNS: Partial<Record<Syntax, string>> = {
  cue: 'A cue',
  jump: 'A jump',
  response: 'A response',
  random: 'A random line',
  simultaneous: 'A simultaneous line',
  comment: 'A comment',
};

function adviceFor(line: Line, guess: Guess): string {
  const marker = quote(guess.marker.trim());
  const written = sliceOf(line.text, guess.span);
  const noun = NOUNS[guess.syntax];
  if (guess.likeness === 'missing') return noun ? `${noun} starts with ${marker}.` : `It lacks its ${marker}.`;
  if (lacksOnlySpaces(line, guess)) return `${marker} needs a space after it.`;
  if (written.toLowerCase() === guess.marker.slice(0, written.length))
    return `The keyword is ${marker}, in lower case.`;
  return (
    unseenDifference(written, guess.marker) || (noun ? `${noun} starts with ${marker}.` : `Did you mean ${marker}?`)
  );
}

export const misreadStart = slipRule({
  check: 'misread-start',
  isOwn: (guess) =>
    !isFrame(guess) && !isUnfinished(guess) && !['prose', 'speaker', 'inline-jump'].includes(guess.syntax),
  word: (line, guess) => `${misreading(line)} ${adviceFor(line, guess).trim()}`,
});
