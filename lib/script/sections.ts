import type { AddonVersion, Line } from './line';
import { readLine } from './read-line';

/**
 * Cuts a script before each unindented cue. Nothing in the tree crosses such a line, so after an edit only the
 * section that changed needs reading again.
 */
export function splitSections(text: string): string[] {
  const sections: string[] = [];
  let start = 0;
  for (let cut = text.indexOf('\n~ '); cut >= 0; cut = text.indexOf('\n~ ', cut + 1)) {
    if (text[cut + 3] > ' ') {
      sections.push(text.slice(start, cut));
      start = cut + 1;
    }
  }
  sections.push(text.slice(start));
  return sections;
}

/** Up to this length, lines such as `else` and `=> END` repeat often enough to be worth looking up. */
const OFTEN_REPEATED = 28;

/** Lines already read for one addon version: all those of text that was edited, and the short ones met since. */
export interface KnownLines {
  edited: ReadonlyMap<string, Line>;
  short: Map<string, Line>;
}

export function readLines(
  text: string,
  version: AddonVersion,
  known: KnownLines = { edited: new Map(), short: new Map() },
): Line[] {
  const { edited, short } = known;
  const hasEdited = edited.size > 0;
  const texts = text.split('\n');
  const lines = new Array<Line>(texts.length);
  for (let index = 0; index < texts.length; index++) {
    const lineText = texts[index];
    const isShort = lineText.length <= OFTEN_REPEATED;
    let line = isShort ? short.get(lineText) : undefined;
    if (line === undefined) {
      line = (hasEdited && edited.get(lineText)) || readLine(lineText, version);
      if (isShort) short.set(lineText, line);
    }
    lines[index] = line;
  }
  return lines;
}
