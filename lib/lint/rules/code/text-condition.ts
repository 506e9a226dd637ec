import { replacement } from '@/lib/text/edits';
import { asGuess } from '../../fixes';
import { codeRule } from './source';

export const textCondition = codeRule({
  check: 'text-condition',
  code: 'misread_syntax',
  onCode: {
    condition: ({ node }) =>
      node.kind === 'literal' && typeof node.value === 'string' && { span: node, node, text: node.value },
  },
  describe: ({ node, text }, source) => ({
    message: `This condition is only text, so the game finds it always ${text === '' ? 'false' : 'true'}.`,
    fixes: source.attempt('Remove the quotes', [replacement(node, text)]).map(asGuess),
  }),
});
