import { isApplied, isIndexable, isList } from '@/lib/typing';
import { assignmentTo, bracketsOf } from './index-calls';
import { codeRule } from './source';

export const negativeIndex = codeRule({
  check: 'negative-index',
  code: 'wrong_type',
  onCode: {
    index(part) {
      const {
        node,
        owner: { type },
      } = part;
      const isNegative = node.key.kind === 'literal' && typeof node.key.value === 'number' && node.key.value < 0;
      return (
        isNegative &&
        isList(type) &&
        isIndexable(type) &&
        isApplied(node) &&
        !assignmentTo(part) && { span: bracketsOf(node), node }
      );
    },
  },
  describe({ node }, source) {
    const back = source.text(node.key).slice(1);
    return {
      message: 'Dialogue cannot count from the end of a list, so the game fails on a negative number here.',
      fixes: source.change(
        bracketsOf(node),
        back === '1' ? '.back()' : `[${source.text(node.target)}.size() - ${back}]`,
      ),
    };
  },
});
