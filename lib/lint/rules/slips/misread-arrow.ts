import { quote } from '../../wording';
import { slipRule } from './slip-rule';

export const misreadArrow = slipRule({
  check: 'misread-arrow',
  isOwn: ({ syntax }) => syntax === 'inline-jump',
  word: (line, { span, likeness }) =>
    likeness === 'unfinished'
      ? 'This jump has no cue after it, so the game will show the arrow as text.'
      : `The game will not take ${quote(line.text.slice(span.start, line.end))} for a jump. Write "=>" with a space on each side.`,
});
