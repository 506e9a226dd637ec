import { readLine, type AddonVersion } from '@/lib/script';
import { lineAround, writeOver, type Change, type Selection } from './change';
import { codeSiteAt, PROBE } from './code-site';
import { nameCompletions } from './name-completions';
import type { Outline } from './outline';

export interface Completion {
  label: string;
  detail: string;
  change: Change;
}

export interface Completions {
  /** The best first. */
  items: Completion[];
  /** What has been typed is a name already, so the writer may well be done with it. */
  isWhole: boolean;
}

export interface Vocabulary {
  outline: Outline;
  version: AddonVersion;
}

const MAX_LINE_LENGTH = 2000;
const NONE: Completions = { items: [], isWhole: false };

function targetCompletions(text: string, cursor: number, { outline, version }: Vocabulary, limit: number): Completions {
  const span = lineAround(text, cursor);
  const { jump } = readLine(text.slice(span.start, cursor) + PROBE, version);
  if (!jump) return NONE;
  const range = {
    start: span.start + jump.start,
    end: cursor + /^[^\s[]*/.exec(text.slice(cursor, span.end))![0].length,
  };
  const typed = text.slice(range.start, cursor);
  const prefix = typed.toLowerCase();
  const items = outline.targets
    .filter((name) => {
      const lower = name.toLowerCase();
      return name !== typed && (lower.startsWith(prefix) || lower.startsWith(prefix, lower.indexOf('/') + 1));
    })
    .slice(0, limit)
    .map((name) => ({ label: name, detail: '', change: writeOver(range, name) }));
  return { items, isWhole: outline.targets.includes(typed) };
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
  if (site === undefined) return targetCompletions(text, cursor, vocabulary, limit);
  const { scope } = vocabulary.outline;
  return site && scope ? nameCompletions(site, scope, limit) : NONE;
}
