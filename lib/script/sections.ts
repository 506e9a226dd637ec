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

/** `known` holds lines already read for this addon version, and gains the new ones. */
export function readLines(text: string, version: AddonVersion, known = new Map<string, Line>()): Line[] {
  const texts = text.split('\n');
  const lines: Line[] = [];
  for (let index = 0; index < texts.length; index++) {
    let line = known.get(texts[index]);
    if (line === undefined) known.set(texts[index], (line = readLine(texts[index], version)));
    lines[index] = line;
  }
  return lines;
}
