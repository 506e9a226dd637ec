import { checkLines } from '../../rules/invalid-syntax/lines';
import { findingAt, type WordedFinding } from '../../rules/legacy';
import { checkDirectives } from '../../rules/misread-syntax/directives';
import { checkMenus } from '../../rules/misread-syntax/menus';
import { checkSpeech } from '../../rules/misread-syntax/speech';
import type { Warn } from '../../rules/misread-syntax/warn';
import type { Analysis } from '../analysis';

export type SyntaxFinding = never;

export const syntaxAnalysis: Analysis<SyntaxFinding | WordedFinding> = {
  section(section, report, { version }) {
    const warn: Warn = (spot, span, message, ...fixes) => {
      if (!section.misread.has(spot.index))
        report(findingAt(spot, span, { code: 'misread_syntax', severity: 'warning', message, fixes }));
    };
    checkLines(section, report);
    checkDirectives(section, warn);
    checkSpeech(section, warn, version);
    checkMenus(section, warn, version);
  },
};
