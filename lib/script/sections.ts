import { isPauseDue, type Pausing } from '@/lib/pausing';

/**
 * Cuts a script before each unindented cue. Nothing in the tree crosses such a line, so after an edit only the
 * section that changed needs reading again.
 */
export function* splitSections(text: string): Pausing<string[]> {
  const sections: string[] = [];
  let start = 0;
  for (let cut = text.indexOf('\n~ '), count = 0; cut >= 0; cut = text.indexOf('\n~ ', cut + 1), count++) {
    if (text[cut + 3] > ' ') {
      sections.push(text.slice(start, cut));
      start = cut + 1;
    }
    if (isPauseDue(count)) yield;
  }
  sections.push(text.slice(start));
  return sections;
}
