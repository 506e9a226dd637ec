import { replacement } from '@/lib/text/edits';
import { deleteIfRepeat, findingAt, lineFix, quote } from '../problem';
import type { Rule } from '../rule';

export const duplicateCue: Rule = {
  checkFile(file, report) {
    const nextNumber = new Map<string, number>();
    for (const cue of file.repeatedCues) {
      const { name, end } = cue.line;
      const span = { start: end - name.length, end };
      let number = nextNumber.get(name) ?? 2;
      while (file.cues.has(`${name}_${number}`)) number++;
      nextNumber.set(name, number + 1);
      const renamed = `${name}_${number}`;
      const rename = lineFix(cue, `Rename to ${quote(renamed)}`, replacement(span, renamed));
      const first = file.cues.get(name)!;
      report(
        findingAt(cue, span, {
          code: 'duplicate_cue',
          severity: 'error',
          message: `There is already a cue named ${quote(name)}, on line ${first.index + 1}.`,
          fixes: [...deleteIfRepeat(cue, first), rename],
        }),
      );
    }
  },
};
