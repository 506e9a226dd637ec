import { fileMisreadings } from '../../analysis/file-misreadings';
import { findingAt, lineFix, refusalSeverity } from '../legacy';
import type { Rule } from '../rule';

/** Code that the game takes for prose or ignores. It is an error only where it causes a compile error. */
export const misreadSyntax: Rule = {
  section(section, report) {
    for (const { node, misreading, refused } of section.misread.values()) {
      if (misreading.isProse && refused) continue;
      const fixes = [lineFix(node, misreading.title, misreading.edit)];
      report(
        findingAt(node, misreading.span, {
          code: 'misread_syntax',
          severity: refusalSeverity(refused),
          message: misreading.message,
          fixes,
        }),
      );
    }
  },

  file(file, report) {
    for (const { spot, guesses, refused } of fileMisreadings(file)) {
      const [{ span, message, cue: meantCue }] = guesses;
      const fixes = guesses.map(({ title, edit }) => lineFix(spot, title, edit));
      report(
        findingAt(spot, span, { code: 'misread_syntax', severity: refusalSeverity(refused), message, fixes, meantCue }),
      );
    }
  },
};
