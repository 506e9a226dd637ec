import type { Rule } from '../../rule';
import { didYouMean } from '../../wording';
import { tagFaults, type TagFault } from './model/tag-faults';
import { meantText, rewriteFix, shownAsText } from './model/tag-fixes';

export const misspeltTag: Rule<TagFault> = {
  check: 'misspelt-tag',
  code: 'misread_syntax',
  on: tagFaults('misspelt-tag'),
  subject: ({ use }) => use.written.name,
  describe: ({ use, other }) => ({
    message: `${shownAsText(use)}${didYouMean([meantText(use)])}`,
    fixes: [other ? rewriteFix(use, other) : rewriteFix(use)],
  }),
};
