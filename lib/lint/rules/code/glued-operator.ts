import { insertion } from '@/lib/text/edits';
import { isWordOperator } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';

export const gluedOperator = codeRule({
  check: 'glued-operator',
  code: 'misread_syntax',
  onCode: { leading: ({ node: { name }, member }) => !member && isWordOperator(name.text) && { span: name, name } },
  describe: ({ name }, source) => ({
    message: `Without a space after it, the game reads ${quote(name.text)} as a name.`,
    fixes: source.fix('Add the space', [insertion(name.end, ' ')]),
  }),
});
