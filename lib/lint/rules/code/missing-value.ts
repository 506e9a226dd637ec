import { expressionFixes } from '../brackets/code-fixes';
import { quote } from '../../wording';
import { codeRule } from './source';

export const missingValue = codeRule({
  check: 'missing-value',
  code: 'misread_syntax',
  // Code that is too long to read is missing as a whole, and is no fault.
  onCode: { missing: ({ node }) => (node.kind !== 'missing' || node.start === node.end) && { span: node, node } },
  describe({ node, where, code }, source) {
    const isAtEnd = source.whole.slice(node.end).trim() === '';
    const sign = /[^\w\s"')\]}]+ *$/.exec(source.whole.slice(0, node.start))?.[0].trim();
    const place = sign && node.kind === 'missing' ? `after ${quote(sign)}` : 'here';
    const swapped = source.whole.startsWith('=>', node.start - 1) && { start: node.start - 1, end: node.start + 1 };
    if (swapped && code.role === 'condition')
      return {
        message: 'The game cannot compare with "=>". "At least" is written ">=".',
        fixes: source.change(swapped, '>='),
      };
    return {
      message: `A value is missing ${place}, so the game fails.`,
      fixes: isAtEnd ? [] : expressionFixes(where, code, source.context),
    };
  },
});
