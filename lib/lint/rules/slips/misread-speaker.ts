import { quote } from '../../wording';
import { slipRule } from './slip-rule';

export const misreadSpeaker = slipRule({
  check: 'misread-speaker',
  isOwn: ({ syntax }) => syntax === 'speaker',
  word: (_, { name }) => `The game will not give this line to ${quote(name)}. A speaker needs ":" and a space.`,
});
