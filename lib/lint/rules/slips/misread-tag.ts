import { sliceOf } from '@/lib/text/edits';
import { isFrame } from '../../recover/slips/guess';
import { quote } from '../../wording';
import { slipRule } from './slip-rule';
import { mendedFor, unseenDifference } from './slip-words';

export const misreadTag = slipRule({
  check: 'misread-tag',
  isOwn: isFrame,
  word(line, guess) {
    const [written, mended] = [sliceOf(line.text, guess.span), mendedFor(line, guess)];
    return `The game will not understand ${quote(written)}.${unseenDifference(written, mended) || ` Did you mean ${quote(mended)}?`}`;
  },
});
