import { isLambda } from '@/lib/typing';
import { expressionFixes } from '../brackets/code-fixes';
import { codeRule, hasFaultIn } from './source';

export const strayValue = codeRule({
  check: 'stray-value',
  code: 'misread_syntax',
  onCode: {
    sequence: ({ node }, _context, earlier) =>
      !hasFaultIn(node, earlier) && { span: { start: node.items[1].start, end: node.end }, items: node.items },
  },
  describe({ items: [first, second], where, code }, source) {
    if (isLambda(first))
      return { message: 'Dialogue cannot make a function with "func". Ask for a method that does this.' };
    // A comma could stand for "and" or for "or".
    const hasComma = source.text({ start: first.end, end: second.start }).includes(',');
    return {
      message: `The game uses ${source.quoted(first)} and ignores this. Join them with "and", "or" or a sign such as "+".`,
      fixes: hasComma ? [] : expressionFixes(where, code, source.context),
    };
  },
});
