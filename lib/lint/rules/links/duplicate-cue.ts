import { startsOf } from '@/lib/game';
import { nameSpan, type NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { nthFreeName } from '@/lib/text/words';
import { asGuess, deleteIfRepeat, lineFix } from '../../fixes';
import type { DraftFix, Rule } from '../../rule';
import { quote } from '../../wording';

/** `repeat` counts the repeats of this name, from 1. */
export const duplicateCue: Rule<{ first: NumberedLine; repeat: number }> = {
  check: 'duplicate-cue',
  code: 'duplicate_cue',
  *onFile({ script }) {
    const repeats = new Map<string, number>();
    for (const where of script.repeatedCues) {
      const { name } = where.line;
      const repeat = (repeats.get(name) ?? 0) + 1;
      repeats.set(name, repeat);
      yield { where, span: nameSpan(where.line), refused: true, first: script.cues.get(name)!, repeat };
    }
  },
  describe({ where, first, repeat }, { script, names }) {
    const { name } = where.line;
    const started = new Set(startsOf(names.game, script.path).map(({ cue }) => cue));
    const free = nthFreeName(name, (candidate) => script.cues.has(candidate) || started.has(candidate), repeat);
    // Whichever keeps the name gets the jumps, and the text cannot show which was there first.
    const rename = (cue: NumberedLine, title: string): DraftFix =>
      asGuess(lineFix(cue, `${title} to ${quote(free)}`, replacement(nameSpan(cue.line), free)));
    return {
      message: `There is already a cue named ${quote(name)}, on line ${first.index + 1}.`,
      fixes: [
        ...deleteIfRepeat(where, first),
        rename(where, 'Rename'),
        rename(first, `Rename the one on line ${first.index + 1}`),
      ],
    };
  },
};
