import { isText, isTooNew } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';
import { inWords } from './type-words';

export const newerMember = codeRule({
  check: 'newer-member',
  code: 'unknown_member',
  onCode: {
    dotted: ({ node: { name }, member, owner: { type } }, { version }) =>
      member && isTooNew(member, type, version) && { span: name, name, type },
  },
  describe: ({ name, type }, source) => ({
    message: `Only version 4 has ${quote(name.text)} for ${inWords(type)}, so the game fails here.`,
    fixes: source.change(name, name.text === 'IsEmpty' ? 'is_empty()' : isText(type) ? 'length()' : 'size()'),
  }),
});
