import { isUnfinished } from '../../recover/slips/guess';
import { slipRule } from './slip-rule';
import { misreading } from './slip-words';

export const unfinishedLine = slipRule({
  check: 'unfinished-line',
  isOwn: (guess) => isUnfinished(guess) && guess.syntax !== 'inline-jump',
  word: (line) => `${misreading(line)} This line looks unfinished.`,
});
