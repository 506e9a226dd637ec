import { replacement } from '@/lib/text/edits';
import { isIndexable, isKnown, isList, isText } from '@/lib/typing';
import { quote } from '../../wording';
import { bracketsOf } from './index-calls';
import { codeRule } from './source';
import { inWords } from './type-words';

export const notIndexable = codeRule({
  check: 'not-indexable',
  code: 'wrong_type',
  onCode: {
    index: ({ node, owner: { type } }) =>
      node.target.kind === 'name' && isKnown(type) && !isIndexable(type) && { span: bracketsOf(node), node, type },
  },
  describe({ node, type }, source) {
    if (isList(type)) return { message: `Dialogue cannot pick an item of ${quote(type.name)} with "[ ]".` };
    const key = node.key.kind === 'literal' ? node.key.value : null;
    const rewrite = isText(type) ? Number.isInteger(key) && `.substr(${key}, 1)` : typeof key === 'string' && `.${key}`;
    return {
      message: `${source.quoted(node.target)} is ${inWords(type)}, and "[ ]" only works on a list or a dictionary.`,
      fixes: rewrite ? source.attempt(`Change to ${quote(rewrite)}`, [replacement(bracketsOf(node), rewrite)]) : [],
    };
  },
});
