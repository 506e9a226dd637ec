import { escapeColonEdits, readLine, type Line } from '@/lib/script';
import { applyEdits, shifted, sliceOf, type Span } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

/** The `[do …]`, `{{…}}` or `[[…]]` in which the game finds the colon that ends a speaker. */
function codeRoundColon({ text, code, speechStart, speechEnd }: Line): Span | undefined {
  const tag = code.find(
    ({ role, frame }) => role !== 'stray' && frame && frame.start < speechStart && frame.end > speechStart,
  );
  if (tag) return tag.frame!;
  const between = (opener: string, closer: string): Span | undefined => {
    const start = text.lastIndexOf(opener, speechStart - 1);
    const end = text.indexOf(closer, start) + closer.length;
    return start >= 0 && end > speechStart && end <= speechEnd ? { start, end } : undefined;
  };
  return between('{{', '}}') ?? between('[[', ']]');
}

export const colonInCode: Rule = {
  check: 'colon-in-code',
  code: 'misread_syntax',
  on: {
    withSignInSpeaker(where) {
      const span = codeRoundColon(where.line);
      return span && { where, span };
    },
  },
  describe({ where, span }, { version }) {
    const { line } = where;
    // Between a key and its value, the space can simply go.
    const spaces = [...sliceOf(line.text, span).matchAll(/"[^"]*"|'[^']*'|: +/g)]
      .filter(({ 0: found }) => found[0] === ':')
      .map(({ 0: found, index }) => shifted({ start: index, end: index + found.length, text: ':' }, span.start));
    const isEnough =
      line.text[span.start + 1] !== '[' && readLine(applyEdits(line.text, spaces), version).speechStart === line.body;
    return {
      message: 'The game takes all before the colon in this code for the name of a speaker.',
      fixes: [
        isEnough
          ? lineFix(where, 'Remove the space after ":"', ...spaces)
          : lineFix(where, 'Escape the colon', ...escapeColonEdits(line)),
      ],
    };
  },
};
