import type { Line } from '@/lib/script';
import type { Guess } from '../../recover/slips/guess';
import { quote } from '../../wording';
import { slipRule } from './slip-rule';

const word = (_: Line, { marker }: Guess): string =>
  `The game takes any line that starts with ${quote(marker.trim())} for an instruction. To have it spoken, put "\\" first.`;

export const proseAsCode = slipRule({
  check: 'prose-as-code',
  isOwn: ({ syntax }, refused) => syntax === 'prose' && !refused,
  word,
});

export const refusedProse = slipRule({
  check: 'refused-prose',
  code: 'invalid_syntax',
  isOwn: ({ syntax }, refused) => syntax === 'prose' && refused,
  word,
});
