import { isApplied, isIndexable, isKnown, isList, isNumber } from '@/lib/typing';
import { literalFix } from './conversions';
import { codeRule } from './source';
import { inWords } from './type-words';

export const wrongIndex = codeRule({
  check: 'wrong-index',
  code: 'wrong_type',
  onCode: {
    index: ({ node, owner: { type }, parts: [key] }) =>
      isList(type) &&
      isIndexable(type) &&
      isApplied(node) &&
      isKnown(key.type) &&
      !isNumber(key.type) && { span: key.written, key },
  },
  describe: ({ key }, source) => ({
    message: `A list's items are picked by number, as in "[0]", so the game fails on ${inWords(key.type)}.`,
    fixes: literalFix(key, source.context.names.type('int'), source),
  }),
});
