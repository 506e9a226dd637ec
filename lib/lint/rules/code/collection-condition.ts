import { replacement } from '@/lib/text/edits';
import { isCollection, isReachable } from '@/lib/typing';
import { codeRule } from './source';
import { inWords } from './type-words';

export const collectionCondition = codeRule({
  check: 'collection-condition',
  code: 'wrong_type',
  onCode: { condition: (part) => isCollection(part.type) && { span: part.written, part } },
  describe: ({ part: { node, written, type } }, source) => ({
    message: `The game fails when ${inWords(type)} is a whole condition. Ask whether it is empty.`,
    fixes: source.fix('Test that it is not empty', [
      // The addon cannot call the methods of most packed lists.
      replacement(
        written,
        isReachable(type) ? `not ${source.receiver(node)}.is_empty()` : `not (not ${source.text(node)})`,
      ),
    ]),
  }),
});
