import { insertion } from '@/lib/text/edits';
import { isText } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule, hasFaultIn } from './source';

export const droppedResult = codeRule({
  check: 'dropped-result',
  code: 'misread_syntax',
  onCode: {
    // No method of a String changes it.
    statement: (part, _context, earlier) =>
      part.kind === 'call' &&
      part.callee &&
      part.owner &&
      isText(part.owner.type) &&
      !hasFaultIn(part.node, earlier) && { span: part.node, part },
  },
  describe: ({ part: { node, type } }, source) => ({
    message: `${quote(node.name.text)} gives a new value and leaves the text as it was, so this changes nothing.`,
    fixes: source.fix(
      'Store the result',
      node.receiver?.kind === 'name' && isText(type) && [insertion(node.start, `${source.text(node.receiver)} = `)],
    ),
  }),
});
