import { replacement } from '@/lib/text/edits';
import { asGuess } from '../../fixes';
import { codeRule } from './source';

export const namedArgument = codeRule({
  check: 'named-argument',
  code: 'misread_syntax',
  onCode: {
    namedArgument: ({ node, param }) => ({ span: { start: node.start, end: node.operator.end }, node, param }),
  },
  describe({ node: { start, left, right }, param }, source) {
    const fixes = source.attempt('Remove the name', [replacement({ start, end: right.start }, '')]);
    return {
      message: `Values are passed in order and without names, so the game tries to set ${source.quoted(left)} here.`,
      // Otherwise the value may belong in another place.
      fixes: param?.name === source.text(left) ? fixes : fixes.map(asGuess),
    };
  },
});
