import { nameSpan } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { nthFreeName } from '@/lib/text/words';
import type { CueFinding } from '../../analysis/links/cues';
import { deleteIfRepeat, lineFix } from '../../fixes';
import type { Handlers } from '../handler';
import { quote } from '../../wording';

export const CUE_HANDLERS: Handlers<Exclude<CueFinding, { check: 'unknown-cue' }>> = {
  'duplicate-cue': {
    code: 'duplicate_cue',
    describe({ where, span, first, repeat }, { script }) {
      const { name } = where.line;
      const renamed = nthFreeName(name, (candidate) => script.cues.has(candidate), repeat);
      return {
        message: `There is already a cue named ${quote(name)}, on line ${first.index + 1}.`,
        fixes: [
          ...deleteIfRepeat(where, first),
          lineFix(where, `Rename to ${quote(renamed)}`, replacement(span, renamed)),
        ],
      };
    },
  },
  'padded-cue': {
    code: 'unknown_jump',
    subject: ({ cue }) => cue.line.name,
    describe: ({ cue }) => ({
      message: 'The game cannot find this cue from above it, because of an extra space after its "~".',
      fixes: [
        lineFix(cue, "Remove the cue's extra space", { start: cue.line.body, end: nameSpan(cue.line).start, text: '' }),
      ],
    }),
  },
};
