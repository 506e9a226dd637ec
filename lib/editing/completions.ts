import { readLine, type AddonVersion, type Line } from '@/lib/script';
import { lineAround, writeOver, type Selection } from './change';
import { codeSiteAt, PROBE } from './code-site';
import { keyCompletions } from './key-completions';
import { nameCompletions } from './name-completions';
import type { Completion, Completions } from './offers';
import type { Outline } from './outline';

export type { Completion, Completions };

export interface Vocabulary {
  outline: Outline;
  version: AddonVersion;
}

/** How many are shown above the keyboard. */
export const MAX_DOCKED = 12;
const MAX_LINE_LENGTH = 2000;
const NONE: Completions = { items: [], isWhole: false };

/** Where a jump's target or a `using` line's name starts, and what it could be. */
function wordsFor(line: Line, { targets, code }: Outline): { start: number; words: readonly string[] } | null {
  if (line.jump) return { start: line.jump.start, words: targets };
  if (line.kind !== 'using' || !code) return null;
  const words = [...code.context.names.globals.keys()].filter(
    (name) => name + PROBE === line.name || !code.usings.includes(name),
  );
  return { start: line.end - line.name.length, words };
}

function wordCompletions(text: string, cursor: number, { outline, version }: Vocabulary, limit: number): Completions {
  const span = lineAround(text, cursor);
  const place = wordsFor(readLine(text.slice(span.start, cursor) + PROBE, version), outline);
  if (!place) return NONE;
  const range = {
    start: span.start + place.start,
    end: cursor + /^[^\s[]*/.exec(text.slice(cursor, span.end))![0].length,
  };
  const typed = text.slice(range.start, cursor);
  const prefix = typed.toLowerCase();
  const items = place.words
    .filter((name) => {
      const lower = name.toLowerCase();
      return name !== typed && (lower.startsWith(prefix) || lower.startsWith(prefix, lower.indexOf('/') + 1));
    })
    .slice(0, limit)
    .map((name) => ({ label: name, detail: '', change: writeOver(range, name) }));
  return { items, isWhole: place.words.includes(typed) };
}

/** What could be written at the cursor, by the reader's own idea of where expressions and jump targets stand. */
export function completionsAt(
  text: string,
  selection: Selection,
  vocabulary: Vocabulary,
  limit = Infinity,
): Completions {
  const cursor = selection.end;
  if (selection.start !== cursor || cursor - lineAround(text, cursor).start > MAX_LINE_LENGTH) return NONE;
  const site = codeSiteAt(text, cursor, vocabulary.version);
  const { code } = vocabulary.outline;
  if (site) return code ? nameCompletions(site, code.context, code.project, limit) : NONE;
  const keys = code && keyCompletions(text, cursor, code.context, code.project, limit);
  return keys ?? (site === null ? NONE : wordCompletions(text, cursor, vocabulary, limit));
}
