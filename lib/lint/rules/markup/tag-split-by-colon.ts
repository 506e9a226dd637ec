import { escapeColonEdits } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import { lineFix, readings } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { tagFaults, type TagFault } from './model/tag-faults';

export const tagSplitByColon: Rule<TagFault> = {
  check: 'tag-split-by-colon',
  code: 'misread_syntax',
  on: tagFaults('tag-split-by-colon'),
  describe({ where, use, other }) {
    const { line } = where;
    const moved = [replacement(use.span, ''), insertion(line.speechStart, use.written.text)];
    return {
      message: `The game takes all before the colon for the speaker, this tag too, and shows ${quote(other!.written.text)} as text.`,
      fixes: readings([
        lineFix(where, 'Escape the colon', ...escapeColonEdits(line)),
        lineFix(where, 'Move the tag after the speaker', ...moved),
      ]),
    };
  },
};
