import type { Rule } from '../../rule';
import { tagFaults, type TagFault } from './model/tag-faults';
import { removeFix, shownAsText } from './model/tag-fixes';

export const needlessCloser: Rule<TagFault> = {
  check: 'needless-closer',
  code: 'misread_syntax',
  on: tagFaults('needless-closer'),
  subject: ({ use }) => use.written.name,
  describe: ({ use }) => ({ message: `${shownAsText(use)} [${use.meant}] needs no closer.`, fixes: [removeFix(use)] }),
};
