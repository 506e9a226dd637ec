import { conditionalsIn, labelsOf, unescaped, withoutCuts, type Code, type Line } from '@/lib/script';
import { sliceOf, type Span } from '@/lib/text/edits';

export interface Speech {
  speaker: string;
  text: string;
  tags: string[];
  /** The `[do …]` and `[set …]` that run while it is said. */
  mutations: string[];
}

/** What the player would read. Values, `[[a|b]]` and BBCode are left as written, since only the game can fill them in. */
export function speechOf(line: Line, holds: (condition: Code) => boolean): Speech {
  const hidden = conditionalsIn(line).pairs.flatMap(({ code, open, otherwise, close }): Span[] =>
    holds(code)
      ? [open, { start: (otherwise ?? close).start, end: close.end }]
      : [{ start: open.start, end: (otherwise ?? close).end }, close],
  );
  const isShown = (span: Span): boolean => !hidden.some(({ start, end }) => start <= span.start && span.end <= end);
  const mutations = line.code.flatMap(({ role, frame }) =>
    role === 'mutation' && frame && isShown(frame) ? [frame] : [],
  );
  const masked = line.markup?.masked ?? line.text;
  let text = '';
  let copied = line.speechStart;
  for (const { start, end } of [...hidden, ...mutations].sort((a, b) => a.start - b.start)) {
    text += masked.slice(copied, Math.min(start, line.speechEnd));
    copied = Math.max(copied, end);
  }
  text += masked.slice(copied, line.speechEnd);
  return {
    speaker: unescaped(line.speaker),
    text: unescaped(withoutCuts(text)).trim(),
    tags: labelsOf(line),
    mutations: mutations.map((frame) => sliceOf(line.text, frame).slice(1, -1)),
  };
}
