import { withoutCuts, type Code, type Line, type Tag } from '@/lib/script';
import { sliceOf, type Span } from '@/lib/text/edits';

export interface Speech {
  speaker: string;
  text: string;
  tags: string[];
  /** The `[do …]` and `[set …]` that run while it is said. */
  mutations: string[];
}

/** `[if …]`, perhaps `[else]`, and `[/if]`. */
interface Conditional {
  code: Code;
  open: Span;
  otherwise: Tag | undefined;
  close: Tag;
}

const ESCAPED_START = /^\\(?=using|if|elif|else|while|match|when|do|set|-|~|=>|%)/;

export function conditionalsIn(line: Line): Conditional[] {
  const conditions = new Map(line.code.filter((code) => code.role === 'condition').map((code) => [code.frame, code]));
  const found: Conditional[] = [];
  let pending: Omit<Conditional, 'close'> | undefined;
  for (const tag of line.markup?.tags ?? []) {
    const code = conditions.get(tag);
    if (code) pending ??= { code, open: tag, otherwise: undefined };
    if (pending && tag.name === 'else') pending.otherwise ??= tag;
    if (pending && tag.name === '/if') {
      found.push({ ...pending, close: tag });
      pending = undefined;
    }
  }
  return found;
}

/** What the player would read. Values, `[[a|b]]` and BBCode are left as written, since only the game can fill them in. */
export function speechOf(line: Line, holds: (condition: Code) => boolean): Speech {
  const hidden = conditionalsIn(line).flatMap(({ code, open, otherwise, close }): Span[] =>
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
  const unescape = (written: string): string => written.replace(ESCAPED_START, '').replace(/\\([:[\]])/g, '$1');
  return {
    speaker: unescape(line.speaker),
    text: unescape(withoutCuts(text)).replaceAll('\\n', '\n').trim(),
    tags: (line.markup?.labels ?? []).flatMap((label) =>
      sliceOf(line.text, label)
        .slice(2, -1)
        .split(',')
        .map((tag) => tag.trim().replace(/^#/, '')),
    ),
    mutations: mutations.map((frame) => sliceOf(line.text, frame).slice(1, -1)),
  };
}
