import { fileMisreadings } from '../../analysis/file-misreadings';
import { findingAt, lineFix, refusalSeverity } from '../../problem';
import type { Rule } from '../../rule';
import { checkCode } from './code';
import { checkMenus } from './menus';
import { checkSpeech } from './speech';
import type { Warn } from './warn';

/** Code that the game takes for prose or ignores. It is an error only where it causes a compile error. */
export const misreadSyntax: Rule = {
  checkSection(section, report, { version, state }) {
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
    const warn: Warn = (spot, span, message, ...fixes) => {
      if (!section.misread.has(spot.index))
        report(findingAt(spot, span, { code: 'misread_syntax', severity: 'warning', message, fixes }));
    };
    checkCode(section, warn, report, state);
    checkSpeech(section, warn, version);
    checkMenus(section, warn, version);
  },

  checkFile(file, report) {
    for (const { spot, guesses, refused } of fileMisreadings(file)) {
      const [{ span, message }] = guesses;
      const fixes = guesses.map(({ title, edit }) => lineFix(spot, title, edit));
      report(findingAt(spot, span, { code: 'misread_syntax', severity: refusalSeverity(refused), message, fixes }));
    }
  },
};
