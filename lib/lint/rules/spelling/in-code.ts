import { NO_ITEMS } from '@/lib/collections';
import type { Expression, TreeNode } from '@/lib/script';
import { shiftedSpan } from '@/lib/text/edits';
import { isSound } from '@/lib/typing';
import type { Survey } from '../../rule';
import type { Spelling } from './spelling-rule';

/** A survey's keys and their places, for words that stand in code. The spans of `find` count from its expression's start. */
export const spellingsInCode = (
  find: (expression: Expression, node: TreeNode) => readonly Spelling[],
): { keys: Survey['keys']; spellingsIn(node: TreeNode): Spelling[] } => ({
  keys: {
    withCode(node) {
      const { code } = node.line;
      let keys: string[] | undefined;
      for (let index = 0; index < code.length; index++) {
        const found = isSound(code[index]) ? find(code[index].expression, node) : NO_ITEMS;
        for (let at = 0; at < found.length; at++) (keys ??= []).push(found[at].key);
      }
      return keys;
    },
  },
  spellingsIn: (node) =>
    node.line.code
      .filter(isSound)
      .flatMap(({ expression, start }) =>
        find(expression, node).map(({ key, span }) => ({ key, span: shiftedSpan(span, start) })),
      ),
});
